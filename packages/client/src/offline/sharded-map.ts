import type { ShelfEntry } from './shelf.ts';

/** Items stored across several keys, so that one edit rewrites one small key and none grows too large. */
export class ShardedMap<Item extends { id: string }> {
  private readonly shards: Map<string, Item>[];
  private readonly unsaved = new Set<number>();

  constructor(
    private readonly folder: string,
    shardCount: number,
    stored: Item[][],
  ) {
    this.shards = Array.from({ length: shardCount }, () => new Map());
    for (const item of stored.flat()) this.set(item);
    this.markSaved();
  }

  private positionOf(id: string): number {
    return parseInt(id.slice(-4), 16) % this.shards.length;
  }

  get(id: string): Item | undefined {
    return this.shards[this.positionOf(id)]?.get(id);
  }

  values(): Item[] {
    return this.shards.flatMap((shard) => [...shard.values()]);
  }

  set(item: Item): void {
    const position = this.positionOf(item.id);
    this.shards[position]?.set(item.id, item);
    this.unsaved.add(position);
  }

  delete(id: string): void {
    const position = this.positionOf(id);
    if (this.shards[position]?.delete(id)) this.unsaved.add(position);
  }

  clear(): void {
    for (const { id } of this.values()) this.delete(id);
  }

  unsavedEntries(): ShelfEntry[] {
    return [...this.unsaved].map((position) => [
      `${this.folder}/${position}`,
      [...(this.shards[position]?.values() ?? [])],
    ]);
  }

  markSaved(): void {
    this.unsaved.clear();
  }
}
