import type { Upload } from '@dogear/client';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAction } from '@/hooks/use-action';
import { useLocalRescue, useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { ChangeCard } from './ChangeCard';

export function FailedUpload({ upload }: { upload: Upload }) {
  const rescue = useLocalRescue();
  const dogName = useRescue(({ dogsById }) => dogsById.get(upload.dogId)?.name);
  const retry = useAction(() => rescue.retryUpload(upload.id));
  const remove = useAction(() => rescue.removeUpload(upload.id));
  return (
    <ChangeCard title={dotted(dogName, upload.fileName)} story={upload.failure ?? ''}>
      <ActionButton compact label={t('common.retry')} onPress={retry.run} />
      <ActionButton compact danger label={t('common.remove')} onPress={remove.run} />
    </ChangeCard>
  );
}
