import { useAction } from '@/hooks/use-action';
import { AppDialog, type AppDialogProps } from './AppDialog';

interface AskDialogProps extends Omit<AppDialogProps, 'confirm'> {
  confirmLabel: string;
  danger?: boolean;
  onConfirm: () => unknown;
}

/** A yes-or-no question. It closes once `onConfirm` is over, so that a toast about it can be seen. */
export function AskDialog({ confirmLabel, danger, onConfirm, ...dialog }: AskDialogProps) {
  const { run, busy } = useAction(async () => {
    try {
      await onConfirm();
    } finally {
      dialog.onClose();
    }
  });
  return <AppDialog {...dialog} confirm={{ label: confirmLabel, danger, busy, onPress: run }} />;
}
