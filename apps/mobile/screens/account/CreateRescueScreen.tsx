import { newRescueSchema } from '@dogear/domain';
import { RescueFields } from '@/components/account/RescueFields';
import { FormPage } from '@/components/ui/FormPage';
import { useTypedForm } from '@/hooks/use-typed-form';
import { t } from '@/lib/i18n';
import { callServer } from '@/stores/call-server';
import { useSession } from '@/stores/session';
import { enter } from '@/stores/session-actions';

export function CreateRescueScreen() {
  const contactEmail = useSession((session) => session.account?.email ?? '');
  const form = useTypedForm({
    schema: newRescueSchema,
    initial: { name: '', state: '', contactEmail },
    onSave: (body) => callServer('createRescue', { body }).then(() => enter()),
  });
  return (
    <FormPage form={form} title={t('account.first.create')} saveLabel={t('account.rescue.create')}>
      <RescueFields control={form.control} />
    </FormPage>
  );
}
