import { range } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { derivedId } from '../common/ids.ts';
import type { DogFile } from '../dogs/dog-file.ts';
import { profileFields } from '../dogs/dog-inputs.ts';
import { sexes } from '../dogs/dog.ts';
import { openRecords } from '../medical/record.ts';
import { answerReader, chosenFrom } from './answers.ts';
import type { RawAnswers } from './progress.ts';

export const LITTERMATES_AT_ONCE = 24;

const ROW_FIELDS = ['name', 'sex', 'weightLb', 'color', 'microchip'] as const;

export const littermateKey = (row: number, field: (typeof ROW_FIELDS)[number]) => `${field}_${row}`;

/** The id of the draft in which a phone keeps the rows typed for a dog's littermates. */
export const litterDraftId = (dogId: string) => derivedId(dogId, 'litter');

export const filledRows = (answers: RawAnswers) =>
  range(LITTERMATES_AT_ONCE).filter((row) =>
    ROW_FIELDS.some((field) => field !== 'sex' && answers[littermateKey(row, field)]?.trim()),
  );

export function readLittermates(answers: RawAnswers) {
  const { read, errors } = answerReader(answers);
  const rows = filledRows(answers).map((row) => ({
    row,
    name: read(littermateKey(row, 'name'), profileFields.name),
    sex: chosenFrom(sexes, answers[littermateKey(row, 'sex')]),
    weightLb: read(littermateKey(row, 'weightLb'), profileFields.weightLb),
    color: read(littermateKey(row, 'color'), profileFields.color),
    microchip: read(littermateKey(row, 'microchip'), profileFields.microchip),
  }));
  return { rows, errors };
}

/** Whether several rows were given this microchip, as when one puppy is scanned twice. */
export const isChipRepeated = (answers: RawAnswers, microchip: string) =>
  readLittermates(answers).rows.filter((row) => row.microchip === microchip).length > 1;

/** What a litter is given together. A test result belongs to one dog alone. */
export const litterRecords = ({ records }: DogFile) =>
  records.filter(({ type }) => type === 'vaccine' || type === 'wormer');

/** An intake for each row. Ids come from `batchId`, so that saving the same rows twice adds them once. */
export function littermateIntakes(file: DogFile, answers: RawAnswers, batchId: string) {
  const shared = pick(file.dog, [
    'breed',
    'birthDate',
    'ageText',
    'intakeDate',
    'sourceType',
    'sourceNotes',
  ]);
  const stillDue = new Set(openRecords(file.records).map(({ id }) => id));
  return readLittermates(answers).rows.map(({ row, ...own }) => {
    const dogId = derivedId(batchId, `littermate ${row}`);
    const records = litterRecords(file).map((record) => ({
      // A dose goes by weight and a tag by dog, so neither is copied.
      ...pick(record, ['type', 'name', 'date', 'dateUnknown', 'clinic']),
      nextDue: stillDue.has(record.id) ? record.nextDue : null,
      id: derivedId(dogId, record.id),
    }));
    return { dogId, body: { ...shared, ...own, records } };
  });
}
