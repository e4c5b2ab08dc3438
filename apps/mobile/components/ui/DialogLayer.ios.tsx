import { useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { size, space } from '@/theme/tokens';
import type { DialogLayerProps } from './DialogLayer';

export const COVERS_SYSTEM_SCREENS = true;

/** A Modal is a view controller here, which sticks if it comes or goes while another one does. */
export function DialogLayer({ children }: DialogLayerProps) {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  // Or else typing would go on in a field under the dialog.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // Paper shares these out between two nested views, where percentages would not add up.
  const bounds = {
    width: Math.min(size.dialog, width - left - right - 2 * space.lg),
    maxHeight: height - keyboard - top - bottom - 2 * space.sm,
  };
  return (
    <FullWindowOverlay>
      {/* The overlay orders its children by arrival, so it gets one, which also ends stray touches. */}
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.fill, { paddingBottom: keyboard }]}
      >
        <View style={styles.fill}>{children(bounds)}</View>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
