import { photosOf, type DogFile } from '@dogear/domain';
import { withTimeout } from 'es-toolkit/promise';
import { queryClient } from '@/lib/api/query-client';
import type { DogPicture } from '@/lib/pictures/dog-pictures';
import { thumbnailPlace } from '@/lib/pictures/picture-source';
import { printableUri } from '@/lib/pictures/re-encode';
import { summaryPage } from '@/lib/summary/summary-page';
import { pictureQuery } from '@/stores/picture-query';
import { usePictures } from './use-pictures';
import { useRescue } from './use-rescue';
import { useToday } from './use-today';

const PHOTO_WAIT_MS = 3_000;

const printable = (photo: DogPicture) =>
  withTimeout(
    () => queryClient.fetchQuery(pictureQuery(thumbnailPlace(photo))).then(printableUri),
    PHOTO_WAIT_MS,
  );

/** Makes the medical summary on demand. A photo that is out of reach is left out. */
export function useSummaryPage(file: DogFile) {
  const today = useToday();
  const rescueName = useRescue(({ team }) => team?.rescue.name);
  const [photo] = photosOf(usePictures(file.dog.id), file.dog.firstPhotoId);
  return async () => {
    const photoUri = photo ? await printable(photo).catch(() => null) : null;
    return summaryPage({ file, today, rescueName, photoUri });
  };
}
