import { AccountCard } from '@/components/settings/AccountCard';
import { BackupRow } from '@/components/settings/BackupRow';
import { InviteCodeCard } from '@/components/settings/InviteCodeCard';
import { SignOutCard } from '@/components/settings/SignOutCard';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsAdmin, useRescue } from '@/hooks/use-rescue';
import { useUnsentWork } from '@/hooks/use-unsent-work';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes/routes';

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>) {
  const team = useRescue((state) => state.team);
  const isAdmin = useIsAdmin();
  const work = useUnsentWork();
  return (
    <Page title={t('settings.title')}>
      <AccountCard />
      <RowGroup
        label={t('settings.rescue.group')}
        footnote={isAdmin ? undefined : t('settings.invite.askAdmin')}
      >
        <ListRow
          icon="home-heart"
          title={t('settings.rescue.profile')}
          detail={team?.rescue.name}
          onPress={() => navigate('RescueProfile')}
        />
        <ListRow
          icon="account-multiple-outline"
          title={t('settings.members.title')}
          detail={team && t('settings.members.count', { count: team.members.length })}
          onPress={() => navigate('Members')}
        />
      </RowGroup>
      {isAdmin && <InviteCodeCard />}
      <RowGroup label={t('settings.records')}>
        <ListRow
          icon="cloud-sync-outline"
          title={t('settings.changes.title')}
          detail={work ? t('settings.changes.unsent', { work }) : t('changes.allSent')}
          onPress={() => navigate('Changes')}
        />
        {isAdmin && <BackupRow />}
      </RowGroup>
      <RowGroup label={t('settings.account')}>
        <ListRow
          icon="lock-outline"
          title={t('settings.password.title')}
          onPress={() => navigate('ChangePassword')}
        />
        <ListRow
          icon="door-open"
          title={t('settings.leave.title')}
          onPress={() => navigate('LeaveRescue')}
        />
        <ListRow
          icon="account-remove-outline"
          title={t('settings.deleteAccount.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </RowGroup>
      <SignOutCard />
    </Page>
  );
}
