import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/hooks/use-is-wide';
import { usePalette } from '@/hooks/use-palette';
import { size } from '@/theme/tokens';

export const InDetailPane = createContext(false);

interface SplitPanesProps {
  list: ReactNode;
  detail: ReactNode;
  /** Stands in the detail's place until something is chosen. */
  unchosen: ReactNode;
}

/** A list, and on a tablet its open item beside it. */
export function SplitPanes({ list, detail, unchosen }: SplitPanesProps) {
  const wide = useIsWide();
  const borderColor = usePalette().hairline;
  return (
    <View style={styles.panes}>
      <View style={wide ? [styles.list, { borderColor }] : styles.whole}>{list}</View>
      {wide && (
        <View style={styles.whole}>
          <InDetailPane value>{detail || unchosen}</InDetailPane>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '36%', minWidth: size.listPane, borderRightWidth: StyleSheet.hairlineWidth },
  whole: { flex: 1, justifyContent: 'center' },
});
