import { passwordResetSchema } from '@dogear/domain';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { Callout } from '@/components/ui/Callout';
import { FormText } from '@/components/ui/FormFields';
import { FormPage } from '@/components/ui/FormPage';
import { Panel } from '@/components/ui/Panel';
import { useTypedForm } from '@/hooks/use-typed-form';
import { t } from '@/lib/i18n';
import { signInWith } from '@/stores/session-actions';

export function ResetPasswordScreen() {
  const form = useTypedForm({
    schema: passwordResetSchema,
    initial: { email: '', code: '', newPassword: '' },
    onSave: (body) => signInWith((api) => api.call('resetPassword', { body })),
  });
  const { control } = form;
  return (
    <FormPage form={form} title={t('account.reset.title')} saveLabel={t('account.reset.submit')}>
      <Callout text={t('account.reset.how')} />
      <Panel>
        <FormText
          control={control}
          name="email"
          keyboard="email"
          autoComplete="email"
          label={t('account.email')}
        />
        <FormText
          control={control}
          name="code"
          keyboard="code"
          autoComplete="one-time-code"
          label={t('account.reset.code')}
        />
        <NewPasswordField
          control={control}
          name="newPassword"
          label={t('account.newPassword')}
          onSubmit={form.save}
        />
      </Panel>
    </FormPage>
  );
}
