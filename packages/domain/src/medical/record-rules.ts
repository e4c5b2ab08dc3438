import { omit, omitBy, pickBy } from 'es-toolkit/object';
import type { z } from 'zod';
import { createdClocks, mergeFields, writtenSince } from '../common/last-write.ts';
import { limits } from '../common/limits.ts';
import { invalidFields, Refusal } from '../common/refusal.ts';
import { authorOf, givenFields, momentOf, type WriteContext } from '../common/write.ts';
import {
  appendWithin,
  findPart,
  refuseIfDeleted,
  replaceById,
  withoutDeletedLinks,
  type DogFile,
  type FileChange,
} from '../dogs/dog-file.ts';
import { isTreatmentRecord } from './heartworm.ts';
import { productKey } from './products.ts';
import {
  dueBeforeDateMessage,
  recordFields,
  type newRecordSchema,
  type recordPatchSchema,
} from './record-inputs.ts';
import { recordKinds, typeFields } from './record-kinds.ts';
import type { MedicalRecord } from './record.ts';

type RecordPatch = z.output<typeof recordPatchSchema>;

/** The id under which the file holds a record that may have been merged into another. */
export const keptRecordId = (file: DogFile, id: string) => file.mergedIds[id] ?? id;

/** A step that arrives after the one before it was deleted follows what that one followed. */
function survivingStepId(file: DogFile, id: string): string {
  const kept = keptRecordId(file, id);
  const earlier = file.deletedLinks?.[kept];
  return earlier ? survivingStepId(file, earlier) : kept;
}

function fieldsIn(file: DogFile, body: RecordPatch) {
  const fields = givenFields(body, recordFields);
  if (fields.followsRecordId)
    fields.followsRecordId = survivingStepId(file, fields.followsRecordId);
  return withoutDeletedLinks(file, fields);
}

function checkRecord({ records }: DogFile, record: MedicalRecord): void {
  if (record.nextDue && !record.dateUnknown && record.nextDue < record.date) {
    throw invalidFields({ nextDue: dueBeforeDateMessage });
  }
  for (let id = record.followsRecordId; id;) {
    const earlier = records.find((other) => other.id === id && other.id !== record.id);
    if (!earlier) {
      throw invalidFields({ followsRecordId: "Choose one of this dog's earlier records." });
    }
    id = earlier.followsRecordId;
  }
}

const otherAnswersTo = ({ records }: DogFile, { id, followsRecordId }: MedicalRecord) =>
  followsRecordId
    ? records.filter((other) => other.followsRecordId === followsRecordId && other.id !== id)
    : [];

const isSameStep = (a: MedicalRecord, b: MedicalRecord) =>
  a.type === b.type &&
  a.step === b.step &&
  productKey(a.name) === productKey(b.name) &&
  (a.result === b.result || !a.result || !b.result);

function refuseSecondNextStep(file: DogFile, record: MedicalRecord): void {
  const setsNextStep = (step: MedicalRecord) => step.nextDue !== null && isTreatmentRecord(step);
  const rival = setsNextStep(record) && otherAnswersTo(file, record).find(setsNextStep);
  if (rival) {
    throw new Refusal(
      'stepAlreadyDone',
      `${rival.enteredBy.displayName} already recorded what followed this step. Check the dog's heartworm timeline.`,
    );
  }
}

/** Two phones marked one step done: the first record stays, with whatever only the second knew. */
function mergeRepeat(file: DogFile, kept: MedicalRecord, repeat: MedicalRecord): FileChange {
  const differing = omitBy(
    givenFields(repeat, recordFields),
    (value, field) => field === 'notes' || value === null || value === kept[field],
  );
  const additions = pickBy(
    differing,
    (_, field) => kept[field] === null && !kept.editedAt?.[field],
  );
  const notes = kept.notes.includes(repeat.notes) ? kept.notes : `${kept.notes}\n${repeat.notes}`;
  const merged = { ...kept, ...additions, notes: notes.trim() };
  refuseSecondNextStep(file, merged);
  return {
    file: {
      ...file,
      records: replaceById(file.records, merged),
      mergedIds: { ...file.mergedIds, [repeat.id]: kept.id },
    },
    lostFields: Object.keys(differing).filter((field) => !(field in additions)),
  };
}

export function addRecord(
  file: DogFile,
  body: z.output<typeof newRecordSchema>,
  context: WriteContext,
): FileChange {
  const id = keptRecordId(file, body.id ?? context.newId());
  refuseIfDeleted(file, id, 'record');
  if (file.records.some((record) => record.id === id)) return { file };

  const { at, day } = momentOf(body, context);
  const record: MedicalRecord = {
    id,
    rescueId: file.dog.rescueId,
    dogId: file.dog.id,
    type: body.type,
    name: null,
    date: day,
    dateUnknown: false,
    nextDue: null,
    result: null,
    doseMg: null,
    frequency: null,
    tagNumber: null,
    clinic: null,
    notes: '',
    documentId: null,
    followsRecordId: null,
    plan: null,
    step: null,
    ...fieldsIn(file, body),
    enteredBy: authorOf(context),
    ...createdClocks(at),
  };
  checkRecord(file, record);
  const twin = otherAnswersTo(file, record).find((other) => isSameStep(other, record));
  if (twin) return mergeRepeat(file, twin, record);
  refuseSecondNextStep(file, record);
  const records = appendWithin(file.records, record, limits.recordsPerDog, 'medical records');
  return { file: { ...file, records } };
}

/** A change of type clears what the new type has no place for. A step belongs to one type. */
function clearedByType(record: MedicalRecord, { type = record.type }: RecordPatch) {
  if (type === record.type) return {};
  const { fields } = recordKinds[type];
  const cleared = typeFields.filter((field) => field === 'step' || !fields.includes(field));
  return Object.fromEntries(cleared.map((field) => [field, null]));
}

export function updateRecord(
  file: DogFile,
  id: string,
  body: RecordPatch,
  context: WriteContext,
): FileChange {
  const record = findPart(file, file.records, keptRecordId(file, id), 'record');
  const { at } = momentOf(body, context);
  const fields = fieldsIn(file, body);
  // What was written for a type that lost to a later one means nothing under that one.
  const typeLost =
    writtenSince(record, 'type', record.type, at) && (body.type ?? record.type) !== record.type;
  const patch = typeLost ? omit(fields, typeFields) : { ...clearedByType(record, body), ...fields };
  const { merged, lostFields } = mergeFields(record, patch, at);
  checkRecord(file, merged);
  refuseSecondNextStep(file, merged);
  return { file: { ...file, records: replaceById(file.records, merged) }, lostFields };
}

export function deleteRecord(file: DogFile, givenId: string): FileChange {
  // Whoever deletes a repeat means their own entry, not the teammate's that it was merged into.
  if (file.deletedIds.includes(givenId) || givenId in file.mergedIds) return { file };
  const gone = findPart(file, file.records, givenId, 'record');
  const records = file.records
    .filter((record) => record !== gone)
    // Later steps move up, so that a gap in the middle of a course reopens nothing.
    .map((record) =>
      record.followsRecordId === gone.id
        ? { ...record, followsRecordId: gone.followsRecordId }
        : record,
    );
  const links = gone.followsRecordId && {
    deletedLinks: { ...file.deletedLinks, [gone.id]: gone.followsRecordId },
  };
  return { file: { ...file, ...links, records, deletedIds: [...file.deletedIds, gone.id] } };
}
