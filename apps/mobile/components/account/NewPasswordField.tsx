import { limits } from '@dogear/domain';
import { FormPassword } from '@/components/ui/FormFields';
import { t } from '@/lib/i18n';

export const NewPasswordField: typeof FormPassword = (field) => (
  <FormPassword
    autoComplete="new-password"
    hint={t('account.passwordHint', { count: limits.minPassword })}
    {...field}
  />
);
