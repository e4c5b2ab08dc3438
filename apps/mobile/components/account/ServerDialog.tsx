import { Platform } from 'react-native';
import { z } from 'zod';
import { AppDialog } from '@/components/ui/AppDialog';
import { FormText } from '@/components/ui/FormFields';
import { useTypedForm } from '@/hooks/use-typed-form';
import { serverAddressSchema } from '@/lib/api/server-address';
import { t } from '@/lib/i18n';
import { useSession } from '@/stores/session';
import { chooseServer } from '@/stores/session-actions';

const schema = z.object({ address: serverAddressSchema });

export function ServerDialog({ onClose }: { onClose: () => void }) {
  const current = useSession((session) => session.serverUrl);
  const { control, save } = useTypedForm({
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
    <AppDialog
      title={t('account.server.title')}
      onClose={onClose}
      confirm={{ label: t('common.save'), onPress: save }}
    >
      <FormText
        control={control}
        name="address"
        keyboard="url"
        autoFocus
        label={t('account.server.label')}
        hint={t('account.server.hint')}
        onSubmit={save}
      />
    </AppDialog>
  );
}
