import type { Upload } from '@dogear/client';
import { useState } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AskDialog } from '@/components/ui/AskDialog';
import { useAction } from '@/hooks/use-action';
import { useLocalRescue, useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { ChangeCard } from './ChangeCard';

export function FailedUpload({ upload }: { upload: Upload }) {
  const rescue = useLocalRescue();
  const dogName = useRescue(({ dogsById }) => dogsById.get(upload.dogId)?.name);
  const retry = useAction(() => rescue.retryUpload(upload.id));
  const [removing, setRemoving] = useState(false);
  return (
    <>
      <ChangeCard title={dotted(dogName, upload.fileName)} story={upload.failure ?? ''}>
        <ActionButton compact label={t('common.retry')} onPress={retry.run} />
        <ActionButton compact danger label={t('common.remove')} onPress={() => setRemoving(true)} />
      </ChangeCard>
      {removing && (
        <AskDialog
          danger
          title={t('changes.removeUpload.title')}
          body={t('changes.removeUpload.body')}
          confirmLabel={t('common.remove')}
          onConfirm={() => rescue.removeUpload(upload.id)}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
