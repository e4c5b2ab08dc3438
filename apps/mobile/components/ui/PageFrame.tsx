import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/use-palette';
import { RescueContext } from '@/hooks/use-rescue';
import { SyncLine } from './SyncLine';

interface PageFrameProps {
  children: ReactNode;
  /** The content runs under the status bar, as a dog's photo does. */
  underStatusBar?: boolean;
  hideSyncLine?: boolean;
}

/** Keeps a page clear of the status bar, the home bar and the keyboard. */
export function PageFrame({ children, underStatusBar, hideSyncLine }: PageFrameProps) {
  const insets = useSafeAreaInsets();
  // The tab bar brings its own sync line, and covers the home bar.
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const inRescue = useContext(RescueContext) !== null;
  const clearance = {
    backgroundColor: usePalette().page,
    paddingTop: underStatusBar ? 0 : insets.top,
    paddingBottom: inTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.fill, clearance]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
      {inRescue && !inTab && !hideSyncLine && <SyncLine />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
