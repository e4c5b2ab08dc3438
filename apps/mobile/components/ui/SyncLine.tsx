import { StyleSheet, View } from 'react-native';
import { useStack } from '@/hooks/use-go';
import { usePalette } from '@/hooks/use-palette';
import { useSyncSummary } from '@/hooks/use-sync-summary';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { size, space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

/** The quiet line that says "Offline" or "3 changes waiting", and opens the list of changes. */
export function SyncLine() {
  const summary = useSyncSummary();
  const stack = useStack();
  const { card: backgroundColor, hairline: borderColor } = usePalette();
  if (!summary) return null;

  const { reach, complete, attention, waiting, photos } = summary;
  const text = dotted(
    reach !== 'online' && t(`changes.line.${reach}`),
    reach === 'online' && !complete && t('changes.line.downloading'),
    attention > 0 && t('changes.line.attention', { count: attention }),
    waiting > 0 && t('changes.line.waiting', { count: waiting }),
    photos > 0 && t('changes.line.photos', { count: photos }),
  );
  const tone = attention > 0 ? 'warning' : 'muted';
  const quietIcon = reach === 'online' ? 'cloud-sync-outline' : 'cloud-off-outline';
  return (
    <View aria-live="polite" style={[styles.strip, { backgroundColor, borderColor }]}>
      <Touchable onPress={() => stack.navigate('Changes')} style={styles.line}>
        <Glyph name={attention > 0 ? 'alert-circle-outline' : quietIcon} tone={tone} size={18} />
        <AppText kind="small" tone={tone}>
          {text}
        </AppText>
        <Glyph name="chevron-right" tone={tone} size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: StyleSheet.hairlineWidth },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.target,
    paddingHorizontal: space.lg,
  },
});
