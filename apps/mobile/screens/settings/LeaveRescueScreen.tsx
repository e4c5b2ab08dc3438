import { leaveRescueSchema } from '@dogear/domain';
import { DepartureTerms } from '@/components/settings/DepartureTerms';
import { UnlessLastAdmin } from '@/components/settings/UnlessLastAdmin';
import { FormPage } from '@/components/ui/FormPage';
import { useTypedForm } from '@/hooks/use-typed-form';
import { t } from '@/lib/i18n';
import { callServer } from '@/stores/call-server';
import { forgetRescue } from '@/stores/session-actions';

export function LeaveRescueScreen() {
  const form = useTypedForm({
    schema: leaveRescueSchema,
    initial: { rescueName: '' },
    onSave: (body) => callServer('leaveRescue', { body }).then(forgetRescue),
  });
  const title = t('settings.leave.title');
  return (
    <UnlessLastAdmin title={title}>
      <FormPage danger form={form} title={title} saveLabel={title}>
        <DepartureTerms control={form.control} name="rescueName" />
      </FormPage>
    </UnlessLastAdmin>
  );
}
