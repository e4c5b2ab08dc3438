import {
  summarize,
  type DogSummary,
  type Foster,
  type Run,
  type SyncPage,
  type Team,
} from '@dogear/domain';
import { FileCache } from './file-cache.ts';
import { ShardedMap } from './sharded-map.ts';
import { readFolder, type Shelf } from './shelf.ts';

const CLOCK_DRIFT_WORTH_SAVING_MS = 2_000;

interface KnownDog extends DogSummary {
  historyLength: number;
}

interface Position {
  cursor?: string;
  complete: boolean;
  /** The server's clock less this device's. */
  clockOffsetMs: number;
}

/** The rescue as the server last sent it. */
export async function openServerCopy(shelf: Shelf, keys: string[]) {
  const stored = <Item>(folder: string) => readFolder<Item[]>(shelf, keys, folder);
  const dogs = new ShardedMap('dogs', await stored<KnownDog>('dogs'));
  const fosters = new ShardedMap('fosters', await stored<Foster>('fosters'));
  const runs = new ShardedMap('runs', await stored<Run>('runs'));
  const byKind = { dog: dogs, foster: fosters, run: runs };
  const collections = Object.values(byKind);
  const files = new FileCache(shelf, dogs);
  let [team = null] = await shelf.read<Team>(['team']);
  let [position = { complete: false, clockOffsetMs: 0 }] = await shelf.read<Position>(['position']);

  return {
    dogs,
    fosters,
    runs,
    files,
    team: () => team,
    position: () => position,

    /** Takes a page into memory, and returns the ids of the dogs that it removed. */
    receive(page: SyncPage): string[] {
      const goneDogs = page.reset ? dogs.values() : page.gone.filter(({ kind }) => kind === 'dog');
      const goneIds = goneDogs.map(({ id }) => id);
      if (page.reset) for (const collection of collections) collection.clear();
      for (const { kind, id } of page.gone) byKind[kind].delete(id);
      for (const file of page.files) {
        dogs.set({ ...summarize(file), historyLength: file.history.length });
      }
      for (const foster of page.fosters) fosters.set(foster);
      for (const run of page.runs) runs.set(run);
      files.receive(page.files, [...goneIds, ...page.gone.map(({ id }) => id)]);
      team = page.team ?? team;
      return goneIds;
    },

    /** Stores a received page. The cursor moves only after it, so a failure means pulling it again. */
    async save(page: SyncPage, goneIds: string[], clockOffsetMs: number): Promise<void> {
      const drift = Math.abs(clockOffsetMs - position.clockOffsetMs);
      const changed = collections.flatMap((collection) => collection.unsavedEntries());
      if (page.team) changed.push(['team', page.team]);
      const complete = !page.more || (position.complete && !page.reset);
      const moved = page.cursor !== position.cursor || complete !== position.complete;
      if (changed.length === 0 && !moved && drift < CLOCK_DRIFT_WORTH_SAVING_MS) return;

      const next: Position = { cursor: page.cursor, complete, clockOffsetMs };
      await files.forget(goneIds);
      await files.writeMakingRoom(changed, page.files);
      for (const collection of collections) collection.markSaved();
      // By itself, because iOS goes on to a write's other keys when one of them fails.
      await files.writeMakingRoom([['position', next]]);
      position = next;
    },
  };
}

export type ServerCopy = Awaited<ReturnType<typeof openServerCopy>>;
