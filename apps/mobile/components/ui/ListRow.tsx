import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '@/theme/tokens';
import { AppText } from './AppText';
import { BadgedLine } from './BadgedLine';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'style'> {
  title: string;
  detail?: string | null;
  /** Colours the icon and the title. */
  tone?: Tone;
  icon?: GlyphName;
  leading?: ReactNode;
  /** A pill, beside the title while it fits. */
  badge?: ReactNode;
  /** Takes the place of the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Further lines, under the detail. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  tone,
  icon,
  leading,
  badge,
  trailing,
  onPress,
  children,
  style,
  ...touchable
}: ListRowProps) {
  const name = <AppText tone={tone}>{title}</AppText>;
  const content = (
    <>
      {icon && <Glyph name={icon} tone={tone} />}
      {leading}
      <View style={styles.text}>
        {badge ? (
          <BadgedLine>
            {name}
            {badge}
          </BadgedLine>
        ) : (
          name
        )}
        {detail ? (
          <AppText kind="detail" tone="muted">
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing === undefined ? onPress && <Glyph name="chevron-right" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...touchable}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1, gap: 2, alignItems: 'flex-start' },
});
