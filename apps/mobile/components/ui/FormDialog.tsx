import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { t } from '@/lib/i18n';
import { AppDialog, type AppDialogProps } from './AppDialog';
import { Callout } from './Callout';
import { DiscardDialog } from './DiscardDialog';

interface FormDialogProps extends Omit<AppDialogProps, 'confirm'> {
  /** From `useDialogForm`. */
  form: { save: () => void; saving: boolean; mayLeave: () => boolean; failure: string | null };
  saveLabel?: string;
  /** What the user has written in their own words, which closing asks about. */
  writing?: () => string | null;
}

export function FormDialog({
  form,
  saveLabel = t('common.save'),
  writing,
  onClose,
  children,
  ...dialog
}: FormDialogProps) {
  const [leaving, setLeaving] = useState(false);
  const hasWriting = () => Boolean(writing?.()?.trim());
  useLeaveGuard(
    Boolean(writing),
    () => hasWriting() && !form.mayLeave(),
    () => setLeaving(true),
  );

  function save() {
    // With the keyboard up, a message at the top would be scrolled out of sight.
    Keyboard.dismiss();
    form.save();
  }

  return (
    <AppDialog
      {...dialog}
      onClose={() => (hasWriting() ? setLeaving(true) : onClose())}
      confirm={{ label: saveLabel, busy: form.saving, onPress: save }}
    >
      {form.failure && <Callout tone="danger" icon="alert-circle-outline" text={form.failure} />}
      {children}
      {leaving && <DiscardDialog onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </AppDialog>
  );
}
