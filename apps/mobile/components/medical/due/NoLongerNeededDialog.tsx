import { limits, noLongerNeededSchema } from '@dogear/domain';
import { FormDialog } from '@/components/ui/FormDialog';
import { FormText } from '@/components/ui/FormFields';
import { useDialogForm } from '@/hooks/use-dialog-form';
import { useLocalRescue } from '@/hooks/use-rescue';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import type { DueDialogProps } from './due-item';

export function NoLongerNeededDialog({ due, onClose, onSaved }: DueDialogProps) {
  const { dogId, recordId: followsRecordId, what, dogName } = due;
  const rescue = useLocalRescue();
  const form = useDialogForm({
    schema: noLongerNeededSchema,
    initial: { notes: '' },
    async onSave({ notes }) {
      const name = [...t('medical.stop.record', { what })].slice(0, limits.shortText).join('');
      const body = { type: 'note' as const, name, notes, followsRecordId };
      await rescue.submit({ type: 'addRecord', dogId, body });
      onSaved();
      toastDone(t('medical.stop.done'));
    },
  });
  return (
    <FormDialog
      title={t('medical.action.stop')}
      body={t('medical.stop.body', { what, name: dogName })}
      onClose={onClose}
      form={form}
      writing={() => form.getValues('notes')}
    >
      <FormText
        autoFocus
        control={form.control}
        name="notes"
        label={t('medical.stop.reason')}
        hint={t('medical.stop.hint')}
        keyboard="notes"
      />
    </FormDialog>
  );
}
