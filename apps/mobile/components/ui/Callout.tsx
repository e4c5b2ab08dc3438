import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { alertGrounds, corner, space, tintOf, type Tone } from '@/theme/tokens';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface CalloutProps {
  text: string;
  tone?: Tone;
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
  const tint = tintOf(usePalette()[tone]);
  const backgroundColor = tone === 'warning' ? alertGrounds.dueSoon : tint;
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
