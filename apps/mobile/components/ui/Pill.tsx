import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { corner, space, tintOf, type Tone } from '@/theme/tokens';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

export function Pill({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: GlyphName;
}) {
  const backgroundColor = tintOf(usePalette()[tone]);
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Glyph name={icon} tone={tone} size={14} />}
      <AppText kind="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.field,
  },
});
