import { Platform } from 'react-native';
import { z } from 'zod';
import { FormDialog } from '@/components/ui/FormDialog';
import { FormText } from '@/components/ui/FormFields';
import { useDialogForm } from '@/hooks/use-dialog-form';
import { serverAddressSchema } from '@/lib/api/server-address';
import { t } from '@/lib/i18n';
import { useSession } from '@/stores/session';
import { chooseServer } from '@/stores/session-actions';

const schema = z.object({ address: serverAddressSchema });

export function ServerDialog({ onClose }: { onClose: () => void }) {
  const current = useSession((session) => session.serverUrl);
  const form = useDialogForm({
    schema,
    initial: { address: current },
    async onSave({ address }) {
      // A server answers only its own web app, so a browser goes there.
      if (Platform.OS === 'web' && address !== current) window.location.assign(address);
      else await chooseServer(address);
      onClose();
    },
  });
  return (
    <FormDialog title={t('account.server.title')} onClose={onClose} form={form}>
      <FormText
        control={form.control}
        name="address"
        keyboard="url"
        autoFocus
        label={t('account.server.label')}
        hint={t('account.server.hint')}
        onSubmit={form.save}
      />
    </FormDialog>
  );
}
