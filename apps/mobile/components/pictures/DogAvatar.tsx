import { photosOf, type DogSummary } from '@dogear/domain';
import { Initial } from '@/components/ui/Initial';
import { useUploadsOf } from '@/hooks/use-pictures';
import { thumbnailPlace } from '@/lib/pictures/picture-source';
import { PictureLayer } from './PictureLayer';

interface DogAvatarProps {
  dog: Pick<DogSummary, 'id' | 'name' | 'photo' | 'firstPhotoId'>;
  diameter?: number;
}

export function DogAvatar({ dog, diameter }: DogAvatarProps) {
  const uploads = useUploadsOf(dog.id);
  const stored = dog.photo ? [{ ...dog.photo, label: 'photo' as const }] : [];
  const [photo] = photosOf([...stored, ...uploads], dog.firstPhotoId);
  return (
    <Initial name={dog.name} diameter={diameter}>
      {photo && <PictureLayer key={photo.id} place={thumbnailPlace(photo)} />}
    </Initial>
  );
}
