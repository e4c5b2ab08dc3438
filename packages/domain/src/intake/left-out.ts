import type { Day } from '../common/day.ts';
import { isBlank, isUnwritten, type Clocked } from '../common/last-write.ts';
import type { DogFile } from '../dogs/dog-file.ts';
import type { ProfilePatch } from '../dogs/dog-inputs.ts';
import type { RecordEntry } from '../medical/record-inputs.ts';
import { keptRecordId } from '../medical/record-rules.ts';
import { answersOfHistory } from './history-answers.ts';
import type { RawAnswers } from './progress.ts';
import { secondAnswerId, staysBeside } from './unseen-answers.ts';
import { readIntake } from './wizard.ts';

/** A phone may hold only a part of a record's answers, such as its date. The file gives the rest. */
const readBeside = ({ dog, records }: DogFile, answers: RawAnswers, today: Day) =>
  readIntake(dog.id, { ...answersOfHistory(dog.id, records), ...answers }, today);

const recordIn = (file: DogFile, id = '') =>
  file.records.find((record) => record.id === keptRecordId(file, id));

const answeredFields = (profile: ProfilePatch) =>
  (Object.keys(profile) as (keyof ProfilePatch)[]).filter(
    (field) => field !== 'firstPhotoId' && !isBlank(profile[field]),
  );

/** Whether a draft knows something that a second finish could add to the file of its dog. */
export function addsToFile(file: DogFile, answers: RawAnswers, today: Day): boolean {
  const { dog } = file;
  const { profile, records, errors } = readBeside(file, answers, today);
  const mistyped = Object.keys(errors).filter((key): key is keyof ProfilePatch => key in dog);
  const fillsField = (field: keyof ProfilePatch) =>
    field !== 'ageText' && isUnwritten(dog, field, dog[field]);
  function isMissing({ id = '', ...entry }: RecordEntry) {
    if (!recordIn(file, id)) return !file.deletedIds.includes(id);
    return [id, secondAnswerId(id)].every((heldId) => staysBeside(entry, recordIn(file, heldId)));
  }
  return [...answeredFields(profile), ...mistyped].some(fillsField) || records.some(isMissing);
}

/** An edit made since the finish is no answer of the finish's. */
const differing = <Field extends string>(
  fields: Field[],
  own: Partial<Record<NoInfer<Field>, unknown>>,
  held: Clocked & Record<NoInfer<Field>, unknown>,
) =>
  fields.filter(
    (field) => !isBlank(own[field]) && own[field] !== held[field] && !held.editedAt?.[field],
  );

/** The values of a draft in whose place its dog was finished with others. */
export function overruledAnswers(file: DogFile, answers: RawAnswers, today: Day) {
  const { profile, records } = readBeside(file, answers, today);
  const filled = answeredFields(profile).filter(
    (field) => field === 'ageText' || !isBlank(file.dog[field]),
  );
  const lostRecords = records.flatMap((entry, position) => {
    const held = recordIn(file, entry.id);
    if (!held || entry.type === 'note' || staysBeside(entry, held)) return [];
    const typed = { ...entry, date: entry.dateUnknown ? null : entry.date };
    const lost = differing(['date', 'name', 'result', 'plan', 'step'], typed, held);
    return lost.length > 0 ? `records.${position}` : [];
  });
  return {
    values: { ...profile, records },
    lostFields: [...differing(filled, profile, file.dog), ...lostRecords],
  };
}
