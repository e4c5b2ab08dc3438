import { rescheduleSchema } from '@dogear/domain';
import { AppDialog } from '@/components/ui/AppDialog';
import { FormDate } from '@/components/ui/FormFields';
import { useLocalRescue } from '@/hooks/use-rescue';
import { useToday } from '@/hooks/use-today';
import { useTypedForm } from '@/hooks/use-typed-form';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import type { DueDialogProps } from './due-item';

export function RescheduleDialog({ due, onClose, onSaved }: DueDialogProps) {
  const { dogId, recordId, what, dogName: name } = due;
  const rescue = useLocalRescue();
  const { control, save, saving } = useTypedForm({
    schema: rescheduleSchema(useToday()),
    initial: { nextDue: spellDay(due.dueDate) },
    async onSave(body) {
      await rescue.submit({ type: 'updateRecord', dogId, recordId, body });
      onSaved();
      toastDone(t('medical.reschedule.done', { day: spellDay(body.nextDue) }));
    },
  });
  return (
    <AppDialog
      title={t('medical.action.reschedule')}
      body={t('medical.reschedule.body', { what, name, day: spellDay(due.dueDate) })}
      onClose={onClose}
      confirm={{ label: t('common.save'), busy: saving, onPress: save }}
    >
      <FormDate
        allowFuture
        control={control}
        name="nextDue"
        label={t('medical.reschedule.date')}
        onSubmit={save}
      />
    </AppDialog>
  );
}
