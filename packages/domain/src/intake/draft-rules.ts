import { omit, pickBy } from 'es-toolkit/object';
import type { z } from 'zod';
import type { Instant } from '../common/day.ts';
import { derivedId } from '../common/ids.ts';
import {
  createdClocks,
  isBlank,
  isUnwritten,
  stampField,
  writtenSince,
} from '../common/last-write.ts';
import { invalidFields, nestFaults } from '../common/refusal.ts';
import { momentOf, type WriteContext } from '../common/write.ts';
import type { DogFile, FileChange } from '../dogs/dog-file.ts';
import { missingDogName, type dogPatchSchema, type FinishBody } from '../dogs/dog-inputs.ts';
import type { Dog } from '../dogs/dog.ts';
import { editProfile, profileIn } from '../dogs/profile-rules.ts';
import type { RecordEntry } from '../medical/record-inputs.ts';
import { addRecord } from '../medical/record-rules.ts';
import { fitsInDraft, tooManyAnswers, type IntakeProgress } from './progress.ts';
import { secondAnswerId, staysBeside, withUnseenAnswers } from './unseen-answers.ts';

function mergeProgress(draft: Dog, progress: IntakeProgress, at: Instant): Dog {
  let dog = draft;
  const wins = (clock: string) => {
    const won = !writtenSince(dog, clock, null, at);
    if (won) dog = stampField(dog, clock, at);
    return won;
  };
  const newer = pickBy(progress.answers, (_, answer) => wins(`answers.${answer}`));
  const answers = { ...draft.intake?.answers, ...newer } as IntakeProgress['answers'];
  if (!fitsInDraft(answers)) throw invalidFields({ 'intake.answers': tooManyAnswers });
  const step = wins('step') ? progress.step : (draft.intake?.step ?? progress.step);
  return { ...dog, intake: { step, answers } };
}

/** A late save changes nothing once the dog is finished. */
export function saveDraft(
  file: DogFile,
  body: z.output<typeof dogPatchSchema>,
  context: WriteContext,
): FileChange {
  if (!file.dog.draft) return { file };
  const { dog } = editProfile(file, body, context).file;
  const { at } = momentOf(body, context);
  return { file: { ...file, dog: body.intake ? mergeProgress(dog, body.intake, at) : dog } };
}

/** Two finishes that disagree about a test or a note both count, so that neither is dropped. */
function intakeRecordId(file: DogFile, entry: RecordEntry, position: number): string {
  const id = entry.id ?? derivedId(file.dog.id, `record ${position}`);
  const held = file.records.find((record) => record.id === id);
  if (!held || held.editedAt?.[entry.result ? 'result' : 'notes']) return id;
  const disputed = entry.result ? held.result !== entry.result : staysBeside(entry, held);
  return disputed ? secondAnswerId(id) : id;
}

const twinOf = ({ records }: DogFile, entry: RecordEntry) =>
  records.find(
    (record) =>
      record.type === entry.type &&
      record.date === entry.date &&
      record.name === (entry.name ?? null) &&
      record.result === (entry.result ?? null) &&
      record.notes.includes(entry.notes ?? ''),
  );

function addIntakeRecords(file: DogFile, body: FinishBody, context: WriteContext): DogFile {
  const { updatedAt, today, records = [] } = body;
  return records.reduce((grown, entry, position) => {
    const id = intakeRecordId(file, entry, position);
    if (file.deletedIds.includes(id) || file.records.some((held) => held.id === id)) return grown;
    const twin = twinOf(file, entry);
    if (twin) return { ...grown, mergedIds: { [id]: twin.id, ...grown.mergedIds } };
    return nestFaults(
      `records.${position}`,
      () => addRecord(grown, { ...entry, id, updatedAt, today }, context).file,
    );
  }, file);
}

const RECORD_FACTS = ['name', 'date', 'nextDue', 'step'] as const;

const contradicts = ({ records }: DogFile, entry: RecordEntry) =>
  records.some(
    (held) =>
      held.id === entry.id &&
      RECORD_FACTS.some((fact) => entry[fact] && entry[fact] !== held[fact]),
  );

/** The first finish stands. A second adds only what the first left out, and hears what differed. */
function finishAgain(file: DogFile, body: FinishBody, context: WriteContext): FileChange {
  const { dog } = file;
  const differing = pickBy(
    profileIn(body, context, dog),
    (value, field) => value !== dog[field] && !isBlank(value),
  );
  const isFree = (field: keyof typeof differing) => isUnwritten(dog, field, dog[field]);
  const additions = pickBy(differing, (_, field) =>
    // Half of one finish's age beside half of the other's would mix up real and estimated.
    field === 'ageText' || field === 'birthDate'
      ? isFree('ageText') && isFree('birthDate')
      : isFree(field),
  );
  const lostFields = Object.keys(differing).filter((field) => !(field in additions));
  for (const [position, entry] of (body.records ?? []).entries()) {
    if (contradicts(file, entry)) lostFields.push(`records.${position}`);
  }
  return {
    file: addIntakeRecords({ ...file, dog: { ...dog, ...additions } }, body, context),
    lostFields,
  };
}

export function finishIntake(file: DogFile, sent: FinishBody, context: WriteContext): FileChange {
  if (!file.dog.draft) return finishAgain(file, sent, context);
  const { body, lostFields } = withUnseenAnswers(file.dog, sent, context);
  const dog: Dog = {
    ...omit(file.dog, ['intake', 'editedAt']),
    ...profileIn(body, context, file.dog),
    ...createdClocks(momentOf(body, context).at),
    draft: false,
  };
  if (!dog.name) throw invalidFields({ name: missingDogName });
  // What was cleared in the draft stays cleared, whatever an older finish still holds.
  const cleared = pickBy(
    file.dog.editedAt ?? {},
    (_, field) => field in dog && isBlank(dog[field as keyof Dog]),
  );
  if (Object.keys(cleared).length > 0) dog.editedAt = cleared as Dog['editedAt'];
  return { file: addIntakeRecords({ ...file, dog }, body, context), lostFields };
}
