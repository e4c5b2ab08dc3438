import type { Connection } from './connection.ts';

export type Relation = 'stranger' | 'weAsked' | 'theyAsked' | 'theyDeclined' | 'partner';

/** How the other rescue stands to the caller's. One that the caller declined is a stranger again. */
export function relationOf(connection: Connection | undefined): Relation {
  if (!connection) return 'stranger';
  if (connection.status === 'accepted') return 'partner';
  const theyAsked = connection.fromRescueId === connection.rescue.id;
  if (connection.status === 'pending') return theyAsked ? 'theyAsked' : 'weAsked';
  return theyAsked ? 'stranger' : 'theyDeclined';
}
