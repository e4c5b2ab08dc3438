import type { Edit } from '@dogear/client';
import { limits, plainText, typedDay, type Day } from '@dogear/domain';
import { z } from 'zod';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { useDialogForm } from './use-dialog-form';
import { useLocalRescue } from './use-rescue';
import { useToday } from './use-today';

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
  return useDialogForm({
    schema: z.object({
      answer: z
        .string()
        .pipe(z.custom<Answer>((given) => !asks || given, t('placement.chooseOne'))),
      date: typedDay(today),
      note: plainText(limits.notes),
    }),
    initial: { answer: '', date: spellDay(today), note: '' },
    async onSave({ answer, date, note }) {
      await rescue.submit(editsOf({ answer, date, note }));
      onClose();
      toastDone(done);
    },
  });
}
