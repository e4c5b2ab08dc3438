import { useShallow } from 'zustand/react/shallow';
import { picturesOf } from '@/lib/pictures/dog-pictures';
import { useRescue } from './use-rescue';

export const useUploadsOf = (dogId: string) =>
  useRescue(useShallow(({ uploads }) => uploads.filter((upload) => upload.dogId === dogId)));

/** A dog's photos and documents, those waiting to upload too. A draft may have no file yet. */
export function usePictures(dogId: string) {
  const file = useRescue(({ files }) => files.get(dogId));
  return picturesOf(file, useUploadsOf(dogId));
}
