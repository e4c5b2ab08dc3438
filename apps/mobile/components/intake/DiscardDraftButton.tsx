import { useState } from 'react';
import { AskDialog } from '@/components/ui/AskDialog';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useLocalRescue } from '@/hooks/use-rescue';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { discardWarning } from '@/lib/wording/drafts';

interface DiscardDraftButtonProps {
  draftId: string;
  /** In a list, what tells this draft from the others. */
  name?: string;
  onDiscard: () => Promise<void>;
}

export function DiscardDraftButton({ draftId, name, onDiscard }: DiscardDraftButtonProps) {
  const { store } = useLocalRescue();
  const [warning, setWarning] = useState<string | null>(null);
  return (
    <>
      <GlyphButton
        look={name ? 'plain' : 'card'}
        danger
        icon="trash-can-outline"
        label={name ? t('intake.discard.named', { name }) : t('intake.discard.button')}
        onPress={() => setWarning(discardWarning(store.getState(), draftId))}
      />
      {warning && (
        <AskDialog
          danger
          title={t('intake.discard.title')}
          body={warning}
          cancelLabel={t('intake.discard.keep')}
          confirmLabel={t('common.discard')}
          onConfirm={() => onDiscard().then(() => toastDone(t('intake.discard.done')))}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
