import { Signpost, Spinner } from '@/components/ui/Signpost';
import { useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { isUpload, type DogPicture } from '@/lib/pictures/dog-pictures';

/** Stands where a picture has not loaded yet. */
export function AwaitedPicture({ picture }: { picture: DogPicture }) {
  const online = useRescue(({ reach }) => reach === 'online');
  if (online || isUpload(picture)) return <Spinner />;
  return (
    <Signpost
      icon="cloud-off-outline"
      title={t('pictures.notOnPhone')}
      body={t('dogs.detail.notOnPhoneBody')}
    />
  );
}
