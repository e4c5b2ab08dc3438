import { passwordChangeSchema } from '@dogear/domain';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { FormPassword } from '@/components/ui/FormFields';
import { FormPage } from '@/components/ui/FormPage';
import { Group } from '@/components/ui/Group';
import { Panel } from '@/components/ui/Panel';
import { useTypedForm } from '@/hooks/use-typed-form';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes/routes';
import { callServer } from '@/stores/call-server';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const form = useTypedForm({
    schema: passwordChangeSchema,
    initial: { currentPassword: '', newPassword: '' },
    async onSave(body) {
      await callServer('changePassword', { body });
      toastDone(t('settings.password.changed'));
      navigation.goBack();
    },
  });
  const title = t('settings.password.title');
  return (
    <FormPage form={form} title={title} saveLabel={title}>
      <Group footnote={t('settings.password.others')}>
        <Panel>
          <FormPassword
            control={form.control}
            name="currentPassword"
            autoComplete="current-password"
            returnKeyType="next"
            label={t('settings.password.current')}
            onSubmit={() => form.setFocus('newPassword')}
          />
          <NewPasswordField
            control={form.control}
            name="newPassword"
            label={t('account.newPassword')}
            onSubmit={form.save}
          />
        </Panel>
      </Group>
    </FormPage>
  );
}
