import { registrationSchema } from '@dogear/domain';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { FormText } from '@/components/ui/FormFields';
import { FormPage } from '@/components/ui/FormPage';
import { Panel } from '@/components/ui/Panel';
import { useTypedForm } from '@/hooks/use-typed-form';
import { t } from '@/lib/i18n';
import { signInWith } from '@/stores/session-actions';

export function NewAccountScreen() {
  const form = useTypedForm({
    schema: registrationSchema,
    initial: { displayName: '', email: '', password: '' },
    onSave: (body) => signInWith((api) => api.call('register', { body })),
  });
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={t('account.register.title')}
      saveLabel={t('account.register.submit')}
    >
      <Panel>
        <FormText
          control={control}
          name="displayName"
          keyboard="name"
          autoComplete="name"
          autoFocus
          label={t('account.displayName')}
        />
        <FormText
          control={control}
          name="email"
          keyboard="email"
          autoComplete="email"
          label={t('account.email')}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t('account.password')}
          onSubmit={form.save}
        />
      </Panel>
    </FormPage>
  );
}
