import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/use-action';
import { useRescueJoinedElsewhere } from '@/hooks/use-rescue-joined-elsewhere';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes/routes';
import { useSession } from '@/stores/session';
import { signOut } from '@/stores/session-actions';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const account = useSession((session) => session.account);
  const leave = useAction(signOut);
  useRescueJoinedElsewhere();
  if (!account) return null;

  return (
    <Page header="large" title={t('account.first.title', { name: account.displayName })}>
      <AppText tone="muted">{t('account.first.body')}</AppText>
      <RowGroup>
        <ListRow
          icon="home-plus-outline"
          title={t('account.first.create')}
          detail={t('account.first.createDetail')}
          onPress={() => navigation.navigate('CreateRescue')}
        />
        <ListRow
          icon="account-group-outline"
          title={t('account.first.join')}
          detail={t('account.first.joinDetail')}
          onPress={() => navigation.navigate('JoinRescue')}
        />
      </RowGroup>
      <RowGroup footnote={t('account.first.signedInAs', { email: account.email })}>
        <ListRow
          icon="account-remove-outline"
          title={t('settings.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        <ListRow
          icon="logout"
          tone="danger"
          trailing={null}
          title={t('account.signOut')}
          onPress={leave.run}
        />
      </RowGroup>
    </Page>
  );
}
