import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useIsWide } from '@/hooks/use-is-wide';
import { usePalette } from '@/hooks/use-palette';
import { size } from '@/theme/tokens';

/** Tells the page in a detail pane whether its list is beside it, and if not how to go back there. */
export const DetailPane = createContext<{ besideList: boolean; onBack?: () => void }>({
  besideList: false,
});

interface SplitPanesProps {
  list: ReactNode;
  detail: ReactNode;
  /** Stands in the detail's place until something is chosen. False when there is nothing to choose. */
  unchosen: ReactNode;
  onCloseDetail: () => void;
}

/** A list, and on a tablet its open item beside it. Turned narrow, the item stays and covers the list. */
export function SplitPanes({ list, detail, unchosen, onCloseDetail }: SplitPanesProps) {
  const wide = useIsWide() && Boolean(detail || unchosen);
  const borderColor = usePalette().hairline;
  const insets = useSafeAreaInsets();
  useAndroidBack(!wide && detail ? onCloseDetail : null);
  const narrowList = detail ? styles.covered : styles.whole;
  return (
    <View style={styles.panes}>
      <View style={wide ? [styles.list, { borderColor }] : narrowList}>
        <SafeAreaInsetsContext value={wide ? { ...insets, right: 0 } : insets}>
          {list}
        </SafeAreaInsetsContext>
      </View>
      {(wide || Boolean(detail)) && (
        <View style={styles.whole}>
          <DetailPane value={{ besideList: wide, onBack: onCloseDetail }}>
            <SafeAreaInsetsContext value={wide ? { ...insets, left: 0 } : insets}>
              {detail || unchosen}
            </SafeAreaInsetsContext>
          </DetailPane>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '36%', minWidth: size.listPane, borderRightWidth: StyleSheet.hairlineWidth },
  covered: { display: 'none' },
  whole: { flex: 1, justifyContent: 'center' },
});
