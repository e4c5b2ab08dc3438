import { photosOf, type Dog } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/ui/ActionButton';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { usePictures } from '@/hooks/use-pictures';
import { corner, size, space } from '@/theme/tokens';
import { AddPhoto } from './AddPhoto';
import { PhotoPager } from './PhotoPager';

/** The top of a dog's page. Without a photo it is as high as the bar that floats over it. */
export function PhotoCarousel({ id, firstPhotoId }: Pick<Dog, 'id' | 'firstPhotoId'>) {
  const { top } = useSafeAreaInsets();
  const photos = photosOf(usePictures(id), firstPhotoId);
  return (
    <AddPhoto dogId={id}>
      {(add) =>
        photos[0] ? (
          <PhotoPager key={photos[0].id} photos={photos}>
            <GlyphButton icon="camera-plus-outline" {...add} />
          </PhotoPager>
        ) : (
          <View style={[styles.bare, { marginTop: top }]}>
            <ActionButton compact icon="camera-plus-outline" style={styles.add} {...add} />
          </View>
        )
      }
    </AddPhoto>
  );
}

const styles = StyleSheet.create({
  bare: {
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.lg,
    paddingHorizontal: size.target + space.xl,
  },
  add: { paddingHorizontal: space.lg, borderRadius: corner.pill },
});
