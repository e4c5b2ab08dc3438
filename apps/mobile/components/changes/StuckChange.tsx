import type { QueueEntry } from '@dogear/client';
import { useState } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AskDialog } from '@/components/ui/AskDialog';
import { useAction } from '@/hooks/use-action';
import { useStack } from '@/hooks/use-go';
import { useLocalRescue } from '@/hooks/use-rescue';
import { titleOf, typedValuesOf } from '@/lib/changes/describe';
import { formRouteOf } from '@/lib/changes/form-route';
import { t } from '@/lib/i18n';
import { ChangeCard } from './ChangeCard';

export function StuckChange({ entry }: { entry: QueueEntry }) {
  const rescue = useLocalRescue();
  const stack = useStack();
  const [discarding, setDiscarding] = useState(false);
  const retry = useAction(() => (entry.faulted ? rescue.sync() : rescue.retryEntry(entry.id)));
  const form = formRouteOf(entry);
  return (
    <>
      <ChangeCard
        title={titleOf(entry)}
        story={entry.refusal?.message ?? t('changes.faulted')}
        values={typedValuesOf(entry.command)}
      >
        <ActionButton compact label={t('common.retry')} onPress={retry.run} />
        {form && (
          <ActionButton compact label={t('common.edit')} onPress={() => stack.navigate(...form)} />
        )}
        <ActionButton
          compact
          danger
          label={t('common.discard')}
          onPress={() => setDiscarding(true)}
        />
      </ChangeCard>
      {discarding && (
        <AskDialog
          danger
          title={t('changes.discardTitle')}
          body={titleOf(entry)}
          confirmLabel={t('common.discard')}
          onConfirm={() => rescue.discardEntry(entry.id)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
