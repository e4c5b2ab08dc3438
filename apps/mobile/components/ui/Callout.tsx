import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { corner, space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

const grounds = { action: 'notice', muted: 'fill', warning: 'dueSoon', danger: 'overdue' } as const;

interface CalloutProps {
  text: string;
  tone?: keyof typeof grounds;
  icon?: GlyphName;
  /** Buttons that act on it. */
  children?: ReactNode;
}

/** Something worth knowing that blocks nothing. */
export function Callout({
  text,
  tone = 'action',
  icon = 'information-outline',
  children,
}: CalloutProps) {
  const backgroundColor = usePalette()[grounds[tone]];
  return (
    <View style={[styles.callout, { backgroundColor }]}>
      <View role="status" style={styles.line}>
        <Glyph name={icon} tone={tone} size={20} />
        <AppText kind="detail">{text}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: space.sm, padding: space.md, borderRadius: corner.field },
  line: { flexDirection: 'row', gap: space.sm },
});
