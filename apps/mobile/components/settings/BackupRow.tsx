import { useQuery } from '@tanstack/react-query';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useLiveRead } from '@/hooks/use-live-read';
import { describeFailure } from '@/lib/feedback/failure';
import { t } from '@/lib/i18n';
import { spellInstant } from '@/lib/wording/dates';
import { callServer } from '@/stores/call-server';

export function BackupRow() {
  const { data, error, refetch } = useQuery({
    ...useLiveRead('backupStatus'),
    queryFn: () => callServer('backupStatus', {}),
  });
  const row = { icon: 'backup-restore', title: t('settings.backup.title') } as const;
  if (error) {
    const retry = <AppText tone="action">{t('common.retry')}</AppText>;
    return (
      <ListRow
        {...row}
        detail={describeFailure(error)}
        badge={retry}
        trailing={null}
        onPress={refetch}
      />
    );
  }
  if (!data) return <ListRow {...row} detail={t('common.loading')} />;

  const lastGood = data.lastBackupAt ? spellInstant(data.lastBackupAt) : t('settings.backup.none');
  if (!data.failedAt) return <ListRow {...row} detail={lastGood} />;
  return (
    <ListRow
      icon="alert"
      tone="danger"
      title={t('settings.backup.failed')}
      detail={t('settings.backup.failedAt', { when: spellInstant(data.failedAt) })}
    >
      <AppText kind="detail" tone="muted">
        {t('settings.backup.lastGood', { when: lastGood })}
      </AppText>
    </ListRow>
  );
}
