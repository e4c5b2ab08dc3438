import { accountDeletionSchema } from '@dogear/domain';
import { DepartureTerms } from '@/components/settings/DepartureTerms';
import { UnlessLastAdmin } from '@/components/settings/UnlessLastAdmin';
import { AppText } from '@/components/ui/AppText';
import { FormPassword } from '@/components/ui/FormFields';
import { FormPage } from '@/components/ui/FormPage';
import { Panel } from '@/components/ui/Panel';
import { useTypedForm } from '@/hooks/use-typed-form';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { callServer } from '@/stores/call-server';
import { useSession } from '@/stores/session';
import { signOut } from '@/stores/session-actions';

export function DeleteAccountScreen() {
  const { account, rescue } = useSession();
  const form = useTypedForm({
    schema: accountDeletionSchema,
    initial: { rescueName: '', password: '' },
    async onSave(body) {
      await callServer('deleteAccount', { body });
      await signOut();
      toastDone(t('settings.deleteAccount.done'));
    },
  });
  const title = t('settings.deleteAccount.title');
  const page = (
    <FormPage danger form={form} title={title} saveLabel={title}>
      <AppText>{t('settings.deleteAccount.body', { email: account?.email })}</AppText>
      {rescue && <DepartureTerms control={form.control} name="rescueName" />}
      <Panel>
        <FormPassword
          control={form.control}
          name="password"
          autoComplete="current-password"
          label={t('account.password')}
        />
      </Panel>
    </FormPage>
  );
  return rescue ? <UnlessLastAdmin title={title}>{page}</UnlessLastAdmin> : page;
}
