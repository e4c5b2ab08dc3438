import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { corner, size, space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `filled` button. */
  look?: 'filled' | 'quiet' | 'plain';
  danger?: boolean;
  /** For buttons inside a card or beside a heading. */
  compact?: boolean;
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
  /** Where several buttons share a label, this one's fuller name. It must contain the label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's button cuts its label off at one line, which large text cannot afford. */
export function ActionButton({
  label,
  onPress,
  look = 'quiet',
  danger,
  compact,
  icon,
  busy,
  disabled,
  spokenLabel,
  style,
}: ActionButtonProps) {
  const palette = usePalette();
  const accent = danger ? 'danger' : 'action';
  const tone = look === 'filled' ? 'inverse' : accent;
  const backgroundColor = { filled: palette[accent], quiet: palette.fill, plain: undefined }[look];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, compact && styles.compact, { backgroundColor }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !busy && <Glyph name={icon} tone={tone} size={compact ? 18 : 20} />}
      <AppText kind={compact ? 'detailStrong' : 'strong'} tone={tone} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.card,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md, borderRadius: corner.field },
});
