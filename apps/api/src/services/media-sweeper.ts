import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { takeLapsedPictures } from '../db/kept-pictures.ts';
import { deleteMediaObjects, mediaDueForRemoval, setMediaRemoval } from '../db/media-objects.ts';
import type { Database } from '../db/tables.ts';
import { objectKeysOf } from '../media/renditions.ts';
import type { Resources } from './caller.ts';
import { thisInstant } from './clock.ts';

const SWEEP_EVERY_MS = 60_000;
const REQUEST_WAITS_MS = 2_000;
const AT_ONCE = 20;

/** Lets go of the pictures of discarded drafts that nobody finished in time. */
async function releaseLapsedPictures(database: Database): Promise<void> {
  const now = thisInstant();
  await database.transaction().execute(async (db) => {
    for (const { rescueId, documents } of await takeLapsedPictures(db, now)) {
      await setMediaRemoval({ db, rescueId }, objectKeysOf(documents), now);
    }
  });
}

/** Removes unused objects from the store. Each stays listed until it is gone, whatever fails. */
export function startMediaSweeper(
  { db, media }: Pick<Resources, 'db' | 'media'>,
  onFailure: (error: unknown) => void,
) {
  const inTurn = pLimit(1);
  let stopped = false;
  let latest = Promise.resolve();

  async function removeDue(): Promise<void> {
    await releaseLapsedPictures(db);
    while (!stopped) {
      const keys = await mediaDueForRemoval(db, thisInstant(), AT_ONCE);
      if (keys.length === 0) break;
      await Promise.all(keys.map((key) => media.remove(key)));
      await deleteMediaObjects(db, keys);
    }
    await media.removeUnfinished();
  }

  function sweep(): Promise<void> {
    if (inTurn.pendingCount === 0) latest = inTurn(removeDue).catch(onFailure);
    return latest;
  }

  const timer = setInterval(sweep, SWEEP_EVERY_MS).unref();
  void sweep();
  return {
    /** A slow store does not hold up the request that deleted a picture. */
    sweepMedia: () =>
      Promise.race([sweep(), setTimeout(REQUEST_WAITS_MS, undefined, { ref: false })]),
    async stop() {
      stopped = true;
      clearInterval(timer);
      await latest;
    },
  };
}
