import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePaint } from '@/hooks/use-palette';
import { textStyles, type TextKind, type Tone } from '@/theme/tokens';

interface AppTextProps extends TextProps {
  kind?: TextKind;
  tone?: Tone;
  centered?: boolean;
  /** Makes this a heading of that level. */
  heading?: 1 | 2 | 3;
}

export function AppText({
  kind = 'body',
  tone = 'text',
  centered,
  heading,
  style,
  ...text
}: AppTextProps) {
  const { ink } = usePaint();
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...text}
      style={[styles.wraps, styles[kind], centered && styles.centered, ink[tone], style]}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  wraps: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
