import { credentialsSchema } from '@dogear/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ServerDialog } from '@/components/account/ServerDialog';
import { StoredAccounts } from '@/components/account/StoredAccounts';
import { Wordmark } from '@/components/account/Wordmark';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { FormPassword, FormText } from '@/components/ui/FormFields';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { useTypedForm } from '@/hooks/use-typed-form';
import { hostOf } from '@/lib/api/server-address';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes/routes';
import { useSession } from '@/stores/session';
import { signInWith } from '@/stores/session-actions';
import { size, space } from '@/theme/tokens';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { account: lapsed, serverUrl } = useSession();
  const [choosingServer, setChoosingServer] = useState(!serverUrl);
  const { control, save, saving, setFocus } = useTypedForm({
    schema: credentialsSchema,
    initial: { email: lapsed?.email ?? '', password: '' },
    onSave: (body) => signInWith((api) => api.call('login', { body })),
  });
  const host = hostOf(serverUrl);

  return (
    <Page header="none">
      <View style={styles.centre}>
        <Wordmark />
        {lapsed && <Callout text={t('account.expired')} />}
        <Panel>
          <FormText
            control={control}
            name="email"
            keyboard="email"
            autoComplete="email"
            returnKeyType="next"
            label={t('account.email')}
            onSubmit={() => setFocus('password')}
          />
          <FormPassword
            control={control}
            name="password"
            autoComplete="current-password"
            returnKeyType="go"
            label={t('account.password')}
            onSubmit={save}
          />
        </Panel>
        <ActionButton look="filled" label={t('account.signIn')} busy={saving} onPress={save} />
        <View>
          <ActionButton
            look="plain"
            label={t('account.register.open')}
            onPress={() => navigation.navigate('NewAccount')}
          />
          <ActionButton
            look="plain"
            compact
            label={t('account.reset.open')}
            onPress={() => navigation.navigate('ResetPassword')}
          />
          <ActionButton
            look="plain"
            compact
            icon="server-outline"
            label={host ? t('account.server.current', { host }) : t('account.server.none')}
            onPress={() => setChoosingServer(true)}
          />
        </View>
        <StoredAccounts />
      </View>
      {choosingServer && <ServerDialog onClose={() => setChoosingServer(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  centre: { alignSelf: 'center', width: '100%', maxWidth: size.dialog, gap: space.lg },
});
