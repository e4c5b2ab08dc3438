import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import { usePictureSource } from '@/hooks/use-picture-source';
import type { PicturePlace } from '@/lib/pictures/picture-source';

export type PictureLook = Pick<ImageProps, 'contentFit' | 'contentPosition' | 'onLoad'>;

/** Fills its parent once the picture has loaded. Until then, what lies beneath shows. */
export function PictureLayer({ place, ...look }: PictureLook & { place: PicturePlace }) {
  const { source, attempt, onError } = usePictureSource(place);
  if (!source) return null;
  return (
    <Image
      key={attempt}
      source={source}
      recyclingKey={source.uri}
      cachePolicy={'path' in place && place.cached ? 'memory-disk' : 'none'}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      draggable={false}
      onError={onError}
      style={StyleSheet.absoluteFill}
      {...look}
    />
  );
}
