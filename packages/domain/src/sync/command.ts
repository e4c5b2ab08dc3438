import type { EndpointName, ParsedRequest } from '../api/api.ts';
import type { SubjectKind } from './sync-page.ts';

/** The endpoints that a phone can queue, by the kind of thing that each one changes. */
export const commandTypes = {
  dog: [
    'createDog',
    'updateDog',
    'deleteDog',
    'finishIntake',
    'discardDraft',
    'addRecord',
    'updateRecord',
    'deleteRecord',
    'addAdopter',
    'updateAdopter',
    'markAdopted',
    'endApplication',
    'placeDog',
    'removeFoster',
    'closeFile',
    'reopenFile',
    'updateDocument',
    'deleteDocument',
  ],
  foster: ['createFoster', 'updateFoster', 'deleteFoster'],
  run: ['createRun', 'updateRun', 'joinRun', 'addRunDog', 'removeRunDog'],
} as const satisfies Record<SubjectKind, readonly EndpointName[]>;

export type CommandType<Kind extends SubjectKind = SubjectKind> =
  (typeof commandTypes)[Kind][number];

/** An endpoint's request, with the id of what it changes even where its path has none. */
type CommandOn<Kind extends SubjectKind> = {
  [Type in CommandType<Kind>]: { type: Type } & Record<`${Kind}Id`, string> & ParsedRequest<Type>;
}[CommandType<Kind>];

export type DogCommand = CommandOn<'dog'>;
export type FosterCommand = CommandOn<'foster'>;
export type RunCommand = CommandOn<'run'>;
export type Command = DogCommand | FosterCommand | RunCommand;

const changes = (kind: SubjectKind, { type }: { type: CommandType }) =>
  (commandTypes[kind] as readonly CommandType[]).includes(type);

export const isDogCommand = (command: Command): command is DogCommand => changes('dog', command);
export const isFosterCommand = (command: Command): command is FosterCommand =>
  changes('foster', command);

/** The dog, foster or run that a command changes. */
export function subjectOf(command: Command): { kind: SubjectKind; id: string } {
  if (isDogCommand(command)) return { kind: 'dog', id: command.dogId };
  if (isFosterCommand(command)) return { kind: 'foster', id: command.fosterId };
  return { kind: 'run', id: command.runId };
}
