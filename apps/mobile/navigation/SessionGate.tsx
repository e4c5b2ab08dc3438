import { Breakdown } from '@/components/app/Breakdown';
import { AppDialog } from '@/components/ui/AppDialog';
import { t } from '@/lib/i18n';
import { CreateRescueScreen } from '@/screens/account/CreateRescueScreen';
import { JoinRescueScreen } from '@/screens/account/JoinRescueScreen';
import { NewAccountScreen } from '@/screens/account/NewAccountScreen';
import { ResetPasswordScreen } from '@/screens/account/ResetPasswordScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { useSession } from '@/stores/session';
import { resumeSession } from '@/stores/session-actions';
import { MemberNavigation } from './MemberNavigation';
import type { ScreenTable } from './screen-table';
import { ScreenStack } from './ScreenStack';

const signedOutScreens: ScreenTable = {
  SignIn: { component: SignInScreen },
  NewAccount: { component: NewAccountScreen },
  ResetPassword: { component: ResetPasswordScreen },
};

const newcomerScreens: ScreenTable = {
  Welcome: { component: WelcomeScreen },
  CreateRescue: { component: CreateRescueScreen },
  JoinRescue: { component: JoinRescueScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};

/** Shows the part of the app that this device's session has reached. */
export function SessionGate() {
  const { token, rescue, startFailure, displaced } = useSession();
  if (startFailure) return <Breakdown error={startFailure} onRestart={resumeSession} />;
  return (
    <>
      {rescue && <MemberNavigation rescue={rescue} />}
      {!rescue && token !== null && <ScreenStack screens={newcomerScreens} />}
      {token === null && <ScreenStack screens={signedOutScreens} />}
      {displaced && (
        <AppDialog
          title={t('common.otherTab.title')}
          body={t('common.otherTab.body')}
          cancelLabel={null}
          confirm={{ label: t('common.otherTab.useHere'), onPress: resumeSession }}
          onClose={resumeSession}
        />
      )}
    </>
  );
}
