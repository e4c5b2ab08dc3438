import type { Upload } from '@dogear/client';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { useAction } from '@/hooks/use-action';
import { usePalette } from '@/hooks/use-palette';
import { useLocalRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { corner, space } from '@/theme/tokens';

/** Says that a picture is only on this device. It has a ground of its own, to read over a photo. */
export function UploadBadge({ upload: { id, failure } }: { upload: Upload }) {
  const rescue = useLocalRescue();
  const retry = useAction(() => rescue.retryUpload(id));
  const tone = failure ? 'danger' : 'text';
  return (
    <View
      style={[styles.badge, !failure && styles.passive, { backgroundColor: usePalette().card }]}
    >
      <View style={styles.line}>
        <Glyph name={failure ? 'alert-circle' : 'cloud-upload-outline'} tone={tone} size={14} />
        <AppText kind="badge" tone={tone} maxFontSizeMultiplier={1.3}>
          {t(failure ? 'pictures.failed' : 'pictures.waiting')}
        </AppText>
      </View>
      {failure ? (
        <ActionButton
          compact
          look="plain"
          label={t('common.retry')}
          onPress={retry.run}
          style={styles.retry}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: corner.field,
  },
  retry: { flexGrow: 1, paddingHorizontal: space.sm },
  passive: { pointerEvents: 'none' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: space.xs,
  },
});
