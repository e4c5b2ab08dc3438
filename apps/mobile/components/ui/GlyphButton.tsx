import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { corner, size } from '@/theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface GlyphButtonProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  /** `card` stays readable over a photo. */
  look?: 'filled' | 'card' | 'plain';
  danger?: boolean;
}

export function GlyphButton({ icon, label, onPress, look = 'card', danger }: GlyphButtonProps) {
  const palette = usePalette();
  const backgroundColor = { filled: palette.action, card: palette.card, plain: undefined }[look];
  const accent = danger ? 'danger' : 'action';
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { backgroundColor }]}>
      <Glyph name={icon} tone={look === 'filled' ? 'inverse' : accent} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
