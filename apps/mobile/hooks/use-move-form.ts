import type { Edit } from '@dogear/client';
import { limits, plainText, Refusal, typedDay, type Day } from '@dogear/domain';
import { useState } from 'react';
import { z } from 'zod';
import { describeFailure } from '@/lib/feedback/failure';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { useLocalRescue } from './use-rescue';
import { useToday } from './use-today';
import { useTypedForm } from './use-typed-form';

export interface MoveFormOptions<Answer extends string> {
  editsOf: (told: { answer: Answer; date: Day; note: string }) => Edit | Edit[];
  /** What the toast says afterwards. */
  done: string;
  onClose: () => void;
}

/** What a move in a dog's story asks for: its day, a note and, if `asks`, one answer of a few. */
export function useMoveForm<Answer extends string>(
  { editsOf, done, onClose }: MoveFormOptions<Answer>,
  asks: boolean,
) {
  const rescue = useLocalRescue();
  const today = useToday();
  // A toast would be drawn under the dialog.
  const [failure, setFailure] = useState<string | null>(null);
  const form = useTypedForm({
    schema: z.object({
      answer: z
        .string()
        .pipe(z.custom<Answer>((given) => !asks || given, t('placement.chooseOne'))),
      date: typedDay(today),
      note: plainText(limits.notes),
    }),
    initial: { answer: '', date: spellDay(today), note: '' },
    async onSave({ answer, date, note }) {
      setFailure(null);
      try {
        await rescue.submit(editsOf({ answer, date, note }));
      } catch (error) {
        const fields = Object.keys((error instanceof Refusal && error.fields) || {});
        if (fields.some((path) => path.endsWith('date'))) throw error;
        return setFailure(describeFailure(error));
      }
      onClose();
      toastDone(done);
    },
  });
  return { ...form, failure };
}
