import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { usePalette } from '@/hooks/use-palette';
import { space } from '@/theme/tokens';
import type { Look } from '../looks';

export interface MilestoneProps extends Look {
  title: string;
  detail?: string;
  when: 'past' | 'next' | 'later';
  last?: boolean;
  children?: ReactNode;
}

/** One stop on the timeline, with the line that leads to the next. */
export function Milestone({ icon, tone, title, detail, when, last, children }: MilestoneProps) {
  const backgroundColor = usePalette().hairline;
  return (
    <View role="listitem" style={styles.milestone}>
      <View style={styles.rail}>
        <Glyph name={icon} tone={tone} />
        {!last && <View style={[styles.line, { backgroundColor }]} />}
      </View>
      <View style={[styles.text, !last && styles.spaced]}>
        <AppText
          kind={when === 'next' ? 'strong' : 'body'}
          tone={when === 'later' ? 'muted' : 'text'}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText kind="detail" tone="muted">
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  milestone: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1 },
  text: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.md },
});
