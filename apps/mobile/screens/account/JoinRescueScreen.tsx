import { joinRescueSchema } from '@dogear/domain';
import { FormText } from '@/components/ui/FormFields';
import { FormPage } from '@/components/ui/FormPage';
import { Panel } from '@/components/ui/Panel';
import { useTypedForm } from '@/hooks/use-typed-form';
import { t } from '@/lib/i18n';
import { callServer } from '@/stores/call-server';
import { enter } from '@/stores/session-actions';

export function JoinRescueScreen() {
  const form = useTypedForm({
    schema: joinRescueSchema,
    initial: { inviteCode: '' },
    onSave: (body) => callServer('joinRescue', { body }).then(() => enter()),
  });
  return (
    <FormPage
      form={form}
      title={t('account.rescue.joinTitle')}
      saveLabel={t('account.rescue.join')}
    >
      <Panel>
        <FormText
          control={form.control}
          name="inviteCode"
          keyboard="code"
          autoFocus
          label={t('account.rescue.inviteCode')}
          hint={t('account.first.joinDetail')}
          onSubmit={form.save}
        />
      </Panel>
    </FormPage>
  );
}
