import { photosOf, type Dog } from '@dogear/domain';
import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { WithDogFile } from '@/components/dogs/WithDogFile';
import { DeletePictureButton } from '@/components/pictures/DeletePictureButton';
import { PictureActions } from '@/components/pictures/PictureActions';
import { Stepper } from '@/components/pictures/Stepper';
import { UploadBadge } from '@/components/pictures/UploadBadge';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Page } from '@/components/ui/Page';
import { PageBar } from '@/components/ui/PageBar';
import { PageFrame } from '@/components/ui/PageFrame';
import { Signpost, Spinner } from '@/components/ui/Signpost';
import { useStack } from '@/hooks/use-go';
import { usePictures } from '@/hooks/use-pictures';
import { t } from '@/lib/i18n';
import { isUpload, paperworkOf } from '@/lib/pictures/dog-pictures';
import type { ScreenProps } from '@/lib/routes/routes';
import { spellInstant } from '@/lib/wording/dates';
import { dotted } from '@/lib/wording/dogs';
import { space } from '@/theme/tokens';

// The gesture and animation libraries are heavy, and no other screen needs them.
const ZoomStage = lazy(async () => ({
  default: (await import('@/components/pictures/ZoomStage')).ZoomStage,
}));

function PicturePage({ dog, documentId }: { dog: Dog; documentId: string }) {
  const stack = useStack();
  const pictures = usePictures(dog.id);
  const picture = pictures.find(({ id }) => id === documentId);
  if (!picture) {
    return (
      <Page title={dog.name}>
        <Signpost
          icon="image-off-outline"
          title={t('pictures.gone')}
          body={t('pictures.goneBody')}
        />
      </Page>
    );
  }
  const alike =
    picture.label === 'photo' ? photosOf(pictures, dog.firstPhotoId) : paperworkOf(pictures);
  const index = alike.indexOf(picture);
  const turnTo = (next: number) => stack.setParams({ documentId: (alike[next] ?? picture).id });

  return (
    <PageFrame hideSyncLine>
      <PageBar
        title={t(`pictures.label.${picture.label}`)}
        actions={<DeletePictureButton picture={picture} />}
      />
      <View style={styles.stage}>
        <Suspense fallback={<Spinner />}>
          <ZoomStage picture={picture} onSwipe={(step) => turnTo(index + step)}>
            <Stepper index={index} total={alike.length} onStep={turnTo} />
          </ZoomStage>
        </Suspense>
        <View style={styles.badge}>{isUpload(picture) && <UploadBadge upload={picture} />}</View>
      </View>
      <Column style={styles.foot}>
        <AppText kind="small" tone="muted" centered>
          {isUpload(picture)
            ? dotted(dog.name, spellInstant(picture.at), picture.failure)
            : dotted(dog.name, spellInstant(picture.uploadedAt))}
        </AppText>
        <PictureActions picture={picture} isFirst={index === 0} />
      </Column>
    </PageFrame>
  );
}

export const PictureScreen = ({ route: { params } }: ScreenProps<'Picture'>) => (
  <WithDogFile dogId={params.dogId}>
    {({ dog }) => <PicturePage dog={dog} documentId={params.documentId} />}
  </WithDogFile>
);

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  badge: { position: 'absolute', top: space.sm, alignSelf: 'center' },
  foot: { gap: space.sm, paddingVertical: space.sm },
});
