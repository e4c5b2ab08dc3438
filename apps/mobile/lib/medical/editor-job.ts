import {
  awaitsResult,
  isTreatmentRecord,
  keptRecordId,
  openRecords,
  recordAfter,
  recordTypes,
  retestAfter,
  type Command,
  type DogFile,
  type MedicalRecord,
  type RecordStart,
} from '@dogear/domain';
import type { MedicalRoutes } from '@/lib/routes/medical-routes';

/** What the record editor was opened to do. */
export interface EditorJob {
  purpose: 'add' | 'edit' | 'startPlan' | 'nextStep' | 'nextDose';
  start: RecordStart;
  /** The record being edited, as it was when the editor opened. */
  saved?: MedicalRecord;
  /** The record whose due date is being answered. */
  earlier?: MedicalRecord;
  /** The refused change that saving replaces. */
  entryId?: string;
}

/** Null when the record that the route names is gone. */
export function editorJobOf(
  file: DogFile,
  { recordId, entryId, follows, type, name }: MedicalRoutes['RecordEditor'],
  refused?: Command,
): EditorJob | null {
  if (refused?.type === 'addRecord') {
    // The step may have been answered since, which is one reason for a refusal.
    const open = openRecords(file.records).find(({ id }) => id === refused.body.followsRecordId);
    return { purpose: 'add', entryId, start: { ...refused.body, followsRecordId: open?.id } };
  }
  const id = recordId ?? follows;
  if (!id) {
    const known = recordTypes.find((candidate) => candidate === type) ?? 'vaccine';
    return { purpose: 'add', start: { type: known, name } };
  }

  const record = file.records.find((candidate) => candidate.id === keptRecordId(file, id));
  if (!record) return null;
  if (recordId || awaitsResult(record)) {
    const typed = refused?.type === 'updateRecord' && refused.body;
    return { purpose: 'edit', entryId, saved: record, start: { ...record, ...typed } };
  }
  const start = type === 'hwTest' ? retestAfter(record) : recordAfter(record);
  return { purpose: isTreatmentRecord(record) ? 'nextStep' : 'nextDose', earlier: record, start };
}
