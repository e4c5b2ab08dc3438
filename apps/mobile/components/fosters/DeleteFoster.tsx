import type { Foster } from '@dogear/domain';
import { useState } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AskDialog } from '@/components/ui/AskDialog';
import { useLocalRescue } from '@/hooks/use-rescue';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';

export function DeleteFoster({ foster, onDeleted }: { foster: Foster; onDeleted: () => void }) {
  const rescue = useLocalRescue();
  const [asking, setAsking] = useState(false);
  const { id: fosterId, name } = foster;

  async function deleteFoster() {
    await rescue.submit({ type: 'deleteFoster', fosterId });
    onDeleted();
    toastDone(t('fosters.delete.done', { name }));
  }

  return (
    <>
      <ActionButton
        danger
        look="plain"
        label={t('fosters.delete.action')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <AskDialog
          danger
          title={t('fosters.delete.title', { name })}
          body={t('fosters.delete.body')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteFoster}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
