import { existsSync, utimesSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { subHours } from 'date-fns';
import { expect, test, vi } from 'vitest';
import { installation } from './support/installation.ts';

vi.mock('node:fs/promises', { spy: true });

/** Leaves what a process does that dies after writing a file, and before giving it its name. */
function cutShort(store, key) {
  return new Promise((resolve) => {
    vi.mocked(rename).mockImplementationOnce((written) => new Promise(() => resolve(written)));
    void store.put(key, Buffer.from('Half a photo'));
  });
}

test.each(['media', 'backups'])(
  'what a crash left in %s is removed, and what may still be in hand is not',
  async (place) => {
    const site = installation();
    const store = site[place]();
    const [abandoned, inHand] = [
      await cutShort(store, 'a/1.jpg'),
      await cutShort(store, 'a/2.jpg'),
    ];
    await store.put('a/3.jpg', Buffer.from('A whole photo'));
    const whole = join(site.env.DATA_DIR, place, 'a/3.jpg');
    const earlier = subHours(new Date(), 2);
    for (const path of [abandoned, whole]) utimesSync(path, earlier, earlier);
    expect(await store.list('')).toEqual(['a/3.jpg']);

    await site.serve();
    await expect.poll(() => [abandoned, inHand, whole].filter(existsSync)).toEqual([inHand, whole]);
  },
);
