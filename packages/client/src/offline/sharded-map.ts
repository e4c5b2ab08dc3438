import type { ShelfEntry } from './shelf.ts';

const ITEMS_PER_SHARD = 24;

interface Shard<Item> {
  number: number;
  items: Map<string, Item>;
}

/**
 * Items stored a few to a key, so that one edit rewrites one small key. New ones fill the last
 * shard, so a page of a first pull leaves the earlier pages' keys alone.
 */
export class ShardedMap<Item extends { id: string }> {
  private readonly shards: Shard<Item>[] = [];
  /** Kept for deleted items too, so that a half-failed write cannot leave one under two keys. */
  private readonly homes = new Map<string, Shard<Item>>();
  private readonly unsaved = new Set<Shard<Item>>();

  constructor(
    private readonly folder: string,
    stored: Map<string, Item[]>,
  ) {
    for (const [name, items] of stored) {
      const shard: Shard<Item> = { number: Number(name), items: new Map() };
      for (const item of items) this.place(item, shard);
      this.shards.push(shard);
    }
    this.shards.sort((a, b) => a.number - b.number);
  }

  private place(item: Item, shard: Shard<Item>): void {
    shard.items.set(item.id, item);
    this.homes.set(item.id, shard);
  }

  private shardWithRoom(): Shard<Item> {
    const last = this.shards.at(-1);
    if (last && last.items.size < ITEMS_PER_SHARD) return last;
    const next = { number: last ? last.number + 1 : 0, items: new Map<string, Item>() };
    this.shards.push(next);
    return next;
  }

  get(id: string): Item | undefined {
    return this.homes.get(id)?.items.get(id);
  }

  values(): Item[] {
    return this.shards.flatMap(({ items }) => [...items.values()]);
  }

  set(item: Item): void {
    const shard = this.homes.get(item.id) ?? this.shardWithRoom();
    this.place(item, shard);
    this.unsaved.add(shard);
  }

  delete(id: string): void {
    const shard = this.homes.get(id);
    if (shard?.items.delete(id)) this.unsaved.add(shard);
  }

  clear(): void {
    for (const id of this.homes.keys()) this.delete(id);
  }

  unsavedEntries(): ShelfEntry[] {
    return [...this.unsaved].map(({ number, items }) => [
      `${this.folder}/${number}`,
      [...items.values()],
    ]);
  }

  markSaved(): void {
    this.unsaved.clear();
  }
}
