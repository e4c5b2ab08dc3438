import { z } from 'zod';
import { readAmount } from './amount.ts';

/** A number, or a typed amount in any of `units`, each of which converts to the stored unit. */
export const measureSchema = (
  units: Map<string, (amount: number) => number>,
  howToWrite: string,
  asOneAmount = (typed: string) => typed,
) =>
  z.union([z.number(), z.string(), z.null()], howToWrite).transform((value, context) => {
    if (typeof value !== 'string') return value;
    if (!value.trim()) return null;
    const read = readAmount(asOneAmount(value));
    const measure = read && 'unit' in read ? units.get(read.unit)?.(read.amount) : undefined;
    if (measure !== undefined) return measure;
    context.addIssue(read && 'ambiguous' in read ? read.ambiguous : howToWrite);
    return z.NEVER;
  });

export const spelledAs = (spellings: string[], convert: (amount: number) => number) =>
  spellings.map((spelling) => [spelling, convert] as const);
