import { changesIn, isStuck } from '@dogear/client';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/shallow';
import { useRescue } from './use-rescue';

const QUIET_MS = 1_500;

/** How this phone stands with the server. Changes that go through at once are never counted. */
export function useSyncSummary() {
  const summary = useRescue(
    useShallow(({ reach, complete, queue, uploads, notices }) => {
      const stuck = queue.filter(isStuck).length;
      const failed = uploads.filter(({ failure }) => failure).length;
      const attention = stuck + failed + notices.length;
      return {
        reach,
        complete,
        attention,
        waiting: changesIn(queue).length - stuck,
        photos: uploads.length - failed,
      };
    }),
  );
  const busy = summary.waiting + summary.photos > 0 || !summary.complete;
  const [lingering, setLingering] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLingering(busy), busy ? QUIET_MS : 0);
    return () => clearTimeout(timer);
  }, [busy]);

  const worthSaying = summary.reach !== 'online' || summary.attention > 0 || (busy && lingering);
  return worthSaying ? summary : null;
}
