import { clamp } from 'es-toolkit/math';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { t } from '@/lib/i18n';
import type { DogPicture } from '@/lib/pictures/dog-pictures';
import { space } from '@/theme/tokens';
import { AwaitedPicture } from './AwaitedPicture';
import { LargePicture } from './LargePicture';

interface ZoomStageProps {
  picture: DogPicture;
  onSwipe: (step: 1 | -1) => void;
  /** Controls beside the zoom buttons. */
  children: ReactNode;
}

const MAX_SCALE = 8;
const NUDGE = 80;
const SWIPE = 60;
const KEYS: Record<string, [factor: number, x?: number, y?: number]> = {
  '+': [2],
  '=': [2],
  '-': [0.5],
  ArrowLeft: [1, NUDGE],
  ArrowRight: [1, -NUDGE],
  ArrowUp: [1, 0, NUDGE],
  ArrowDown: [1, 0, -NUDGE],
};

/** A picture to zoom by pinch, double tap, button or key. */
export function ZoomStage({ picture, onSwipe, children }: ZoomStageProps) {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [stage, setStage] = useState({ width: 1, height: 1 });
  const [aspects, setAspects] = useState<Record<string, number>>({});
  const aspect = aspects[picture.id];

  function move(factor: number, x = 0, y = 0) {
    const from = zoom.current?.getState();
    if (!from) return;
    const scale = clamp(from.scale * factor, 1, MAX_SCALE);
    const growth = scale / from.scale;
    const [translateX, translateY] = [from.translateX * growth + x, from.translateY * growth + y];
    zoom.current?.setTransformState({ scale, translateX, translateY });
  }

  // The library's own `onSwipe` runs on the UI thread, and takes only a flick.
  function endDrag(across: number) {
    const zoomedOut = zoom.current?.getState().scale === 1;
    if (zoomedOut && Math.abs(across) > SWIPE) onSwipe(across < 0 ? 1 : -1);
  }
  const keyboard = { onKeyDown: ({ key }: { key: string }) => KEYS[key] && move(...KEYS[key]) };

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      {...keyboard}
    >
      {!aspect && <AwaitedPicture picture={picture} />}
      <GestureHandlerRootView key={picture.id} style={StyleSheet.absoluteFill}>
        <ResumableZoom
          ref={zoom}
          extendGestures
          maxScale={MAX_SCALE}
          onPanEnd={({ translationX }) => endDrag(translationX)}
        >
          <View
            accessible
            role="img"
            aria-label={t(`pictures.label.${picture.label}`)}
            style={fitContainer(aspect ?? 1, stage)}
          >
            <LargePicture
              picture={picture}
              contentFit="contain"
              onLoad={({ source }) => setAspects({ [picture.id]: source.width / source.height })}
            />
          </View>
        </ResumableZoom>
      </GestureHandlerRootView>
      <View style={styles.controls}>
        {children}
        <GlyphButton icon="minus" label={t('pictures.zoomOut')} onPress={() => move(0.5)} />
        <GlyphButton icon="plus" label={t('pictures.zoomIn')} onPress={() => move(2)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  controls: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
