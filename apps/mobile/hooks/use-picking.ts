import { useQuery } from '@tanstack/react-query';
import { filterAsync } from 'es-toolkit/array';
import { useState } from 'react';
import { describeFailure } from '@/lib/feedback/failure';
import { notePickTarget } from '@/lib/pictures/interrupted-pick';
import { pictureOrigins, type PictureOrigin } from '@/lib/pictures/picked-file';
import { isDenied, pickFrom } from '@/lib/pictures/picker';
import { takeIn, type PictureTarget } from '@/lib/pictures/take-in';
import { useAction } from './use-action';
import { useLocalRescue } from './use-rescue';

export interface PickingOptions {
  target: PictureTarget;
  /** Allows one picture only, and is told its id. */
  onlyOne?: (documentId: string) => void;
  onClose: () => void;
}

const IDLE = { choosing: false, preparing: 0, added: 0, problems: [] as string[] };

/** Takes pictures from the camera or the library, and closes unless there is something to explain. */
export function usePicking({ target, onlyOne, onClose }: PickingOptions) {
  const rescue = useLocalRescue();
  const [progress, setProgress] = useState(IDLE);
  const { data: denied = [], refetch: checkAccess } = useQuery({
    queryKey: ['deniedOrigins'],
    queryFn: () => filterAsync(pictureOrigins, isDenied),
  });

  async function pick(origin: PictureOrigin) {
    setProgress({ ...progress, choosing: true });
    // A browser opens its picker only straight from the tap, so nothing is awaited before it.
    const [, files] = await Promise.all([notePickTarget(target), pickFrom(origin, !onlyOne)]);
    if (files === 'denied' || files.length === 0) {
      setProgress({ ...progress, choosing: false });
      return checkAccess();
    }
    setProgress({ ...IDLE, preparing: files.length });
    const { addedIds, refusals } = await takeIn(rescue, target, files);
    if (addedIds[0]) onlyOne?.(addedIds[0]);
    if (refusals.length === 0) return onClose();
    setProgress({ ...IDLE, added: addedIds.length, problems: refusals });
  }

  const { run } = useAction(pick, (error) => {
    setProgress({ ...IDLE, problems: [describeFailure(error)] });
    return true;
  });
  return { ...progress, denied, pick: run };
}
