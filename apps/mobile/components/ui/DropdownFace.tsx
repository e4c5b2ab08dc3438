import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { corner, size, space, type Tone } from '@/theme/tokens';
import { AppText } from './AppText';
import type { Choice } from './Chips';
import { Glyph, type GlyphName } from './Glyph';

export interface DropdownProps<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** An icon and colour for the chosen value, as a status has. */
  look?: { icon: GlyphName; tone: Tone };
}

export function DropdownFace<Value extends string>({
  choices,
  value,
  look,
  focused,
}: DropdownProps<Value> & { focused?: boolean }) {
  const palette = usePalette();
  const ring = focused && { borderColor: palette.action, boxShadow: `0 0 0 1px ${palette.action}` };
  return (
    <View
      aria-hidden
      style={[styles.face, { backgroundColor: palette.card, borderColor: palette.outline }, ring]}
    >
      {look && <Glyph name={look.icon} tone={look.tone} />}
      <AppText kind={look ? 'strong' : 'body'} tone={look?.tone} style={styles.value}>
        {choices.find((choice) => choice.value === value)?.label}
      </AppText>
      <Glyph name="unfold-more-horizontal" />
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.field,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: corner.field,
    pointerEvents: 'none',
  },
  value: { flex: 1 },
});
