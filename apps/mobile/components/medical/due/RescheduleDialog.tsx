import { rescheduleSchema } from '@dogear/domain';
import { FormDialog } from '@/components/ui/FormDialog';
import { FormDate } from '@/components/ui/FormFields';
import { useDialogForm } from '@/hooks/use-dialog-form';
import { useLocalRescue } from '@/hooks/use-rescue';
import { useToday } from '@/hooks/use-today';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import type { DueDialogProps } from './due-item';

export function RescheduleDialog({ due, onClose, onSaved }: DueDialogProps) {
  const { dogId, recordId, what, dogName: name } = due;
  const rescue = useLocalRescue();
  const form = useDialogForm({
    schema: rescheduleSchema(useToday()),
    initial: { nextDue: spellDay(due.dueDate) },
    async onSave(body) {
      await rescue.submit({ type: 'updateRecord', dogId, recordId, body });
      onSaved();
      toastDone(t('medical.reschedule.done', { day: spellDay(body.nextDue) }));
    },
  });
  return (
    <FormDialog
      title={t('medical.action.reschedule')}
      body={t('medical.reschedule.body', { what, name, day: spellDay(due.dueDate) })}
      onClose={onClose}
      form={form}
    >
      <FormDate
        allowFuture
        control={form.control}
        name="nextDue"
        label={t('medical.reschedule.date')}
        onSubmit={form.save}
      />
    </FormDialog>
  );
}
