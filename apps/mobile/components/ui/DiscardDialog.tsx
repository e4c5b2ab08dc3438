import { t } from '@/lib/i18n';
import { AskDialog } from './AskDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before dropping what was typed. */
export const DiscardDialog = ({ onDiscard, onClose }: DiscardDialogProps) => (
  <AskDialog
    danger
    title={t('common.unsaved.title')}
    body={t('common.unsaved.body')}
    cancelLabel={t('common.unsaved.keep')}
    confirmLabel={t('common.discard')}
    onConfirm={onDiscard}
    onClose={onClose}
  />
);
