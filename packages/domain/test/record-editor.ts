import {
  recordChanges,
  recordFormOf,
  recordFormSchema,
  type RecordForm,
  type RecordStart,
} from '../src/index.ts';
import { TODAY, type Desk } from './desk.ts';

/** The record editor, open on a desk's dog. Given a name, it edits the record of that name. */
export function openEditor(desk: Desk, start: RecordStart | string, today = TODAY) {
  const saved = typeof start === 'string' ? desk.record(start) : undefined;
  const setting = { today, saved, birthDate: desk.dog.birthDate, records: desk.file.records };
  const form = recordFormOf(saved ?? (start as RecordStart), setting, (day) => day);
  const parse = (typed: Partial<RecordForm>) =>
    recordFormSchema(setting).safeParse({ ...form, ...typed });

  function read(typed: Partial<RecordForm> = {}) {
    const { data, error } = parse(typed);
    if (error) throw error;
    return data;
  }
  return {
    form,
    setting,
    read,
    problems: (typed: Partial<RecordForm> = {}) =>
      Object.fromEntries(parse(typed).error?.issues.map((it) => [it.path[0], it.message]) ?? []),
    saveAs: (name: string, typed?: Partial<RecordForm>) => desk.addRecord(name, read(typed).entry),
    save: (typed: Partial<RecordForm>) =>
      desk.send('updateRecord', recordChanges(read(typed), saved!), { recordId: saved!.id }),
  };
}
