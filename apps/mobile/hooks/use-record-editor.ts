import {
  recordFormOf,
  recordFormSchema,
  type DogFile,
  type FormSetting,
  type RecordForm,
} from '@dogear/domain';
import { useState } from 'react';
import type { EditorJob } from '@/lib/medical/editor-job';
import { spellDay } from '@/lib/wording/dates';
import { useSaveRecord } from './use-save-record';
import { useToday } from './use-today';
import { useTypedForm } from './use-typed-form';

export function useRecordEditor({ dog, records }: DogFile, job: EditorJob) {
  const today = useToday();
  const setting: FormSetting = { today, birthDate: dog.birthDate, records, saved: job.saved };
  const [initial] = useState(() => recordFormOf(job.start, setting, spellDay));
  const onSave = useSaveRecord(dog.id, job);
  const form = useTypedForm({ schema: recordFormSchema(setting), initial, onSave });
  const { isSubmitted } = form.formState;

  /** For a choice that changes other fields with it. */
  function change(next: (values: RecordForm) => Partial<RecordForm>) {
    form.setValues(next(form.getValues()), { shouldDirty: true });
    if (isSubmitted) void form.trigger();
  }
  return { dog, job, setting, form, control: form.control, change };
}

export interface EditorProps {
  editor: ReturnType<typeof useRecordEditor>;
}
