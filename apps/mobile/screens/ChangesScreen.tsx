import { changesIn, isStuck } from '@dogear/client';
import { partition } from 'es-toolkit/array';
import { FailedUpload } from '@/components/changes/FailedUpload';
import { LostChange } from '@/components/changes/LostChange';
import { StuckChange } from '@/components/changes/StuckChange';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { Signpost } from '@/components/ui/Signpost';
import { useAction } from '@/hooks/use-action';
import { useLocalRescue, useRescue } from '@/hooks/use-rescue';
import { titleOf } from '@/lib/changes/describe';
import { formRouteOf } from '@/lib/changes/form-route';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes/routes';

const WAITING_SHOWN = 50;

export function ChangesScreen({ navigation }: ScreenProps<'Changes'>) {
  const { queue, notices, uploads, reach } = useRescue((state) => state);
  const send = useAction(useLocalRescue().sync);
  const [stuck, waiting] = partition(changesIn(queue), isStuck);
  const [failed, pictures] = partition(uploads, ({ failure }) => Boolean(failure));
  const unshown = waiting.length - WAITING_SHOWN;

  return (
    <Page hideSyncLine title={t('changes.title')}>
      {reach !== 'online' && (
        <Callout tone="muted" icon="cloud-off-outline" text={t(`changes.reach.${reach}`)} />
      )}
      {queue.length + notices.length + uploads.length === 0 && (
        <Signpost
          icon="cloud-check-outline"
          title={t('changes.allSent')}
          body={t('changes.allSentBody')}
        />
      )}
      <RowGroup label={t('changes.refused')} footnote={t('changes.refusedHint')}>
        {stuck.map((entry) => (
          <StuckChange key={entry.id} entry={entry} />
        ))}
      </RowGroup>
      <RowGroup label={t('changes.notices')}>
        {notices.map((notice) => (
          <LostChange key={notice.id} notice={notice} />
        ))}
      </RowGroup>
      <RowGroup label={t('changes.failedUploads')}>
        {failed.map((upload) => (
          <FailedUpload key={upload.id} upload={upload} />
        ))}
      </RowGroup>
      <RowGroup label={t('changes.waiting')} footnote={t('changes.waitingHint')}>
        {waiting.slice(-WAITING_SHOWN).map((entry) => {
          const form = formRouteOf(entry);
          return (
            <ListRow
              key={entry.id}
              title={titleOf(entry)}
              onPress={form ? () => navigation.navigate(...form) : undefined}
            />
          );
        })}
        {unshown > 0 && <ListRow tone="muted" title={t('changes.earlier', { count: unshown })} />}
        {pictures.length > 0 && (
          <ListRow title={t('changes.line.photos', { count: pictures.length })} />
        )}
      </RowGroup>
      {waiting.length + pictures.length > 0 && (
        <ActionButton
          look="filled"
          label={t('changes.sendNow')}
          busy={send.busy}
          onPress={send.run}
        />
      )}
    </Page>
  );
}
