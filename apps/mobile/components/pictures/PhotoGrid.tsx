import { photosOf } from '@dogear/domain';
import { useState } from 'react';
import { MenuDialog } from '@/components/ui/MenuDialog';
import { useAction } from '@/hooks/use-action';
import { usePictures } from '@/hooks/use-pictures';
import { useLocalRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { isUpload, type DogPicture } from '@/lib/pictures/dog-pictures';
import { deletePicture } from '@/lib/pictures/picture-edits';
import { AddPhoto } from './AddPhoto';
import { AddTile, PictureTile, TileGrid } from './Tiles';

interface PhotoGridProps {
  dogId: string;
  firstPhotoId: string | null;
  onMakeFirst: (documentId: string) => void;
}

export function PhotoGrid({ dogId, firstPhotoId, onMakeFirst }: PhotoGridProps) {
  const rescue = useLocalRescue();
  const photos = photosOf(usePictures(dogId), firstPhotoId);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = photos.find(({ id }) => id === chosenId);
  const remove = useAction((photo: DogPicture) => deletePicture(rescue, photo));
  const nameOf = (photo: DogPicture) =>
    t('pictures.photoAt', { number: photos.indexOf(photo) + 1, total: photos.length });

  return (
    <TileGrid>
      {photos.map((photo, position) => (
        <PictureTile
          key={photo.id}
          picture={photo}
          label={nameOf(photo)}
          tag={position === 0 ? t('pictures.first') : undefined}
          onPress={() => setChosenId(photo.id)}
        />
      ))}
      <AddPhoto dogId={dogId}>{(add) => <AddTile alone={photos.length === 0} {...add} />}</AddPhoto>
      {chosen && (
        <MenuDialog
          title={nameOf(chosen)}
          body={isUpload(chosen) ? chosen.failure : undefined}
          onClose={() => setChosenId(null)}
          choices={[
            chosen !== photos[0] && {
              icon: 'star-outline',
              label: t('pictures.makeFirst'),
              onPress: () => onMakeFirst(chosen.id),
            },
            {
              icon: 'trash-can-outline',
              label: t('pictures.removePhoto'),
              danger: true,
              onPress: () => remove.run(chosen),
            },
          ]}
        />
      )}
    </TileGrid>
  );
}
