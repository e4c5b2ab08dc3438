import { limits, noLongerNeededSchema } from '@dogear/domain';
import { AppDialog } from '@/components/ui/AppDialog';
import { FormText } from '@/components/ui/FormFields';
import { useLocalRescue } from '@/hooks/use-rescue';
import { useTypedForm } from '@/hooks/use-typed-form';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import type { DueDialogProps } from './due-item';

export function NoLongerNeededDialog({ due, onClose, onSaved }: DueDialogProps) {
  const { dogId, recordId: followsRecordId, what, dogName } = due;
  const rescue = useLocalRescue();
  const { control, save, saving } = useTypedForm({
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
    <AppDialog
      title={t('medical.action.stop')}
      body={t('medical.stop.body', { what, name: dogName })}
      onClose={onClose}
      confirm={{ label: t('common.save'), busy: saving, onPress: save }}
    >
      <FormText
        autoFocus
        control={control}
        name="notes"
        label={t('medical.stop.reason')}
        hint={t('medical.stop.hint')}
        keyboard="notes"
      />
    </AppDialog>
  );
}
