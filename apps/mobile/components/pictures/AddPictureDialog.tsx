import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { Callout } from '@/components/ui/Callout';
import { COVERS_SYSTEM_SCREENS } from '@/components/ui/DialogLayer';
import { Spinner } from '@/components/ui/Signpost';
import { usePicking, type PickingOptions } from '@/hooks/use-picking';
import { t } from '@/lib/i18n';
import { pictureOrigins } from '@/lib/pictures/picked-file';
import { space } from '@/theme/tokens';

interface AddPictureDialogProps extends PickingOptions {
  title: string;
  /** What to settle before picking. */
  children?: ReactNode;
}

const ICONS = { camera: 'camera-outline', library: 'image-multiple-outline' } as const;

export function AddPictureDialog({ title, children, ...options }: AddPictureDialogProps) {
  const { pick, denied, choosing, preparing, added, problems } = usePicking(options);
  if (choosing && COVERS_SYSTEM_SCREENS) return null;
  if (preparing > 0) {
    const body = t('pictures.preparing', { count: preparing });
    return (
      <AppDialog title={title} body={body} cancelLabel={null} onClose={() => {}}>
        <Spinner />
      </AppDialog>
    );
  }
  return (
    <AppDialog
      title={title}
      body={added > 0 ? t('pictures.added', { count: added }) : undefined}
      cancelLabel={t(problems.length > 0 ? 'common.close' : 'common.cancel')}
      onClose={options.onClose}
    >
      {problems.length > 0 && (
        <Callout tone="danger" icon="alert-circle-outline" text={problems.join('\n\n')} />
      )}
      {denied.map((origin) => (
        <Callout key={origin} icon="lock-outline" text={t(`pictures.denied.${origin}`)} />
      ))}
      {children}
      <View style={styles.origins}>
        {pictureOrigins.map((origin) => (
          <ActionButton
            key={origin}
            look={
              origin === (denied.includes('camera') ? 'library' : 'camera') ? 'filled' : 'quiet'
            }
            icon={ICONS[origin]}
            label={t(`pictures.from.${origin}`)}
            onPress={() => void pick(origin)}
          />
        ))}
        {denied.length > 0 && (
          <ActionButton look="plain" label={t('pictures.openSettings')} onPress={openSettings} />
        )}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({ origins: { gap: space.sm } });
