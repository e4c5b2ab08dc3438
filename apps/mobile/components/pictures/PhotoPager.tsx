import { clamp } from 'es-toolkit/math';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '@/components/ui/Glyph';
import { Touchable } from '@/components/ui/Touchable';
import { useStack } from '@/hooks/use-go';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/lib/i18n';
import { isUpload, type DogPicture } from '@/lib/pictures/dog-pictures';
import { size, space } from '@/theme/tokens';
import { LargePicture } from './LargePicture';
import { Stepper } from './Stepper';
import { UploadBadge } from './UploadBadge';

const HEIGHT = { least: 300, most: 420 };
/** A tall photo is cropped mostly from below, since a dog's head is near its top. */
const TOWARD_THE_HEAD = { top: '25%', left: '50%' };

/** Photos side by side, fading into the page. `children` sit in the lower right corner. */
export function PhotoPager({ photos, children }: { photos: DogPicture[]; children: ReactNode }) {
  const stack = useStack();
  const { page, fill } = usePalette();
  const { top } = useSafeAreaInsets();
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [scrolledTo, setScrolledTo] = useState(0);
  const index = clamp(scrolledTo, 0, photos.length - 1);
  const shown = photos[index];
  const height = clamp(width * 0.6, HEIGHT.least, HEIGHT.most) + top;
  const turnTo = (next: number, animated = true) =>
    strip.current?.scrollTo({ x: next * width, animated });

  return (
    <View
      style={[styles.pager, { height, backgroundColor: fill }]}
      // A page that is hidden under another measures nothing.
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
    >
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrolledTo(Math.round(nativeEvent.contentOffset.x / width) || 0)
        }
        onContentSizeChange={() => turnTo(index, false)}
      >
        {photos.map((photo, position) => (
          <Touchable
            key={photo.id}
            aria-label={t('pictures.photoAt', { number: position + 1, total: photos.length })}
            tabIndex={position === index ? 0 : -1}
            onPress={() => stack.navigate('Picture', { dogId: photo.dogId, documentId: photo.id })}
            style={[styles.slide, { width, height }]}
          >
            <Glyph name="dog" size={48} />
            {Math.abs(position - index) <= 1 && (
              <LargePicture picture={photo} contentPosition={TOWARD_THE_HEAD} />
            )}
          </Touchable>
        ))}
      </ScrollView>
      <LinearGradient
        colors={[`${page}cc`, `${page}00`]}
        style={[styles.veil, { top: 0, height: top * 1.5 }]}
      />
      <LinearGradient
        colors={[`${page}00`, `${page}66`, page]}
        style={[styles.veil, styles.fade]}
      />
      <View style={styles.foot}>
        {shown && isUpload(shown) && <UploadBadge upload={shown} />}
        <View style={styles.controls}>
          <Stepper index={index} total={photos.length} onStep={turnTo} />
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { alignSelf: 'center', width: '100%', maxWidth: size.tablet },
  slide: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', outlineOffset: -3 },
  veil: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  fade: { bottom: 0, height: 72 },
  foot: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.form,
    paddingHorizontal: space.lg,
    bottom: space.lg,
    alignItems: 'flex-start',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  controls: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
