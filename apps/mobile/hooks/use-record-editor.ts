import {
  recordFormOf,
  recordFormSchema,
  type DogFile,
  type FormSetting,
  type RecordForm,
} from '@dogear/domain';
import { useMemo, useState } from 'react';
import type { EditorJob } from '@/lib/medical/editor-job';
import { spellDay } from '@/lib/wording/dates';
import { useSaveRecord } from './use-save-record';
import { useToday } from './use-today';
import { useTypedForm } from './use-typed-form';

/** `editor` stays the same while the form's state changes, so that saving redraws no field. */
export function useRecordEditor({ dog, records }: DogFile, job: EditorJob) {
  const today = useToday();
  const setting = useMemo<FormSetting>(
    () => ({ today, birthDate: dog.birthDate, records, saved: job.saved }),
    [today, dog, records, job],
  );
  const [initial] = useState(() => recordFormOf(job.start, setting, spellDay));
  const onSave = useSaveRecord(dog.id, job);
  const form = useTypedForm({ schema: recordFormSchema(setting), initial, onSave });
  const { control, getValues, setValues, trigger } = form;
  const { isSubmitted } = form.formState;

  const editor = useMemo(() => {
    /** For a choice that changes other fields with it. */
    function change(next: (values: RecordForm) => Partial<RecordForm>) {
      setValues(next(getValues()), { shouldDirty: true });
      if (isSubmitted) void trigger();
    }
    return { dog, job, setting, control, getValues, change };
  }, [dog, job, setting, control, getValues, setValues, trigger, isSubmitted]);
  return { form, editor };
}

export interface EditorProps {
  editor: ReturnType<typeof useRecordEditor>['editor'];
}
