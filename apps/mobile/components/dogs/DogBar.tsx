import type { Dog } from '@dogear/domain';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageBar } from '@/components/ui/PageBar';
import { usePalette } from '@/hooks/use-palette';
import { DogMenu } from './DogMenu';

const SOLID_AFTER = 24;

/** Floats over the photo, and takes a ground once the page has `scrolled` under it. */
export function DogBar({ dog, scrolled }: { dog: Dog; scrolled: Animated.Value }) {
  const paddingTop = useSafeAreaInsets().top;
  const { page: backgroundColor, hairline: borderColor } = usePalette();
  const opacity = scrolled.interpolate({
    inputRange: [0, SOLID_AFTER],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <View style={[styles.bar, { paddingTop }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.ground, { backgroundColor, borderColor, opacity }]}
      />
      <PageBar actions={<DogMenu dog={dog} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  ground: { borderBottomWidth: StyleSheet.hairlineWidth, pointerEvents: 'none' },
});
