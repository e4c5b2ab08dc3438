import {
  endpoints,
  parseOrRefuse,
  subjectOf,
  type ApiRequest,
  type Command,
  type CommandType,
  type Endpoint,
  type SubjectKind,
} from '@dogear/domain';
import type { Phone } from './phone.ts';
import type { Projection } from './projection.ts';
import { seenDraftOf } from './shown-draft.ts';
import type { QueueEntry } from './state.ts';

type Unstamped<Request, Known extends string> = Request extends { body: infer Body }
  ? Omit<Request, 'body'> & { body: Omit<Body, 'updatedAt' | Known> }
  : Request;

type EditOf<Kind extends SubjectKind> = {
  [Type in CommandType<Kind>]: { type: Type } & Record<`${Kind}Id`, string> &
    Unstamped<ApiRequest<Type>, `${Kind}Id`>;
}[CommandType<Kind>];

/** A command as a form writes it: values as typed, with no stamp. */
export type Edit = EditOf<'dog'> | EditOf<'foster'> | EditOf<'run'>;

const MAKES_ITS_SUBJECT: CommandType[] = ['createDog', 'createFoster', 'createRun'];

export const subjectOfEdit = (edit: Edit) => subjectOf(edit as Command);

/** What a subject is called, and the latest write to it that this phone shows. */
function glanceAt(projection: Projection, { kind, id }: ReturnType<typeof subjectOf>) {
  const slot = projection[kind](id);
  if (typeof slot !== 'object') return undefined;
  if (!('dog' in slot)) {
    return { name: 'name' in slot ? slot.name : slot.destination, latest: slot.updatedAt };
  }
  const parts = [slot.dog, ...slot.records, ...slot.adopters, ...slot.documents];
  return {
    name: slot.dog.name,
    status: slot.dog.status,
    latest: parts
      .map((part) => part.updatedAt)
      .sort()
      .at(-1),
  };
}

/** Stamps an edit and tries it on the projection, which throws the `Refusal` that the server would. */
export function toEntry(phone: Phone, projection: Projection, edit: Edit): QueueEntry {
  const subject = subjectOfEdit(edit);
  const before = glanceAt(projection, subject);
  // Whoever has seen a value outranks it, whatever the two clocks say.
  const at = phone.stamp(before?.latest);
  const today = phone.today();

  const { body: schema }: Endpoint = endpoints[edit.type];
  const body =
    schema &&
    parseOrRefuse(schema, {
      id: MAKES_ITS_SUBJECT.includes(edit.type) ? subject.id : phone.device.newId(),
      ...(edit.type === 'placeDog' && { dogId: subject.id }),
      ...(edit.type === 'finishIntake' && {
        seenDraft: seenDraftOf(phone.store.getState(), subject.id),
      }),
      ...('body' in edit && edit.body),
      updatedAt: at,
      today,
      seenStatus: before?.status,
      seenHistory: phone.copy.files.get(subject.id)?.history.length ?? 0,
    });
  const command = { ...edit, body } as Command;
  projection.apply({ command, today });

  const subjectName = (glanceAt(projection, subject) ?? before)?.name ?? '';
  return { id: phone.device.newId(), at, today, command, subjectName };
}
