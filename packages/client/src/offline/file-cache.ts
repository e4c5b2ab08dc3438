import { isInCare, type DogFile, type DogSummary } from '@dogear/domain';
import type { Shelf, ShelfEntry } from './shelf.ts';

const keyOf = (dogId: string) => `file/${dogId}`;

// What IndexedDB, Android's SQLite and iOS's file system each say when there is no room.
export const isStorageFull = (error: unknown) => /quota|full|space/i.test(String(error));

const needsAttention = (dog: DogSummary) =>
  dog.draft || isInCare(dog) || dog.heartwormDues.length > 0;

/** Whose files are kept, as storage gets tighter. */
const KEEPING: ((dog: DogSummary) => boolean)[] = [() => true, needsAttention, (dog) => dog.draft];

interface Summaries {
  get(id: string): DogSummary | undefined;
  values(): DogSummary[];
}

/** The server's files: one stored key each, and in memory only those in use. */
export class FileCache {
  private readonly held = new Map<string, DogFile>();
  private readonly wanted = new Set<string>();
  private tightness = 0;

  constructor(
    private readonly shelf: Shelf,
    private readonly summaries: Summaries,
  ) {}

  get(dogId: string): DogFile | undefined {
    return this.held.get(dogId);
  }

  /** Brings files into memory, and keeps them current from then on. */
  async load(dogIds: string[]): Promise<void> {
    const missing = dogIds.filter((id) => !this.held.has(id) && this.summaries.get(id));
    for (const id of dogIds) this.wanted.add(id);
    if (missing.length === 0) return;
    for (const file of await this.shelf.read<DogFile>(missing.map(keyOf))) {
      if (file) this.offer(file);
    }
  }

  /** Takes a file unless a pull has brought a newer one meanwhile. */
  offer(file: DogFile): void {
    if (!this.held.has(file.dog.id)) this.held.set(file.dog.id, file);
  }

  receive(files: DogFile[], goneIds: string[]): void {
    for (const id of goneIds) this.held.delete(id);
    for (const file of files) {
      if (file.dog.draft) this.wanted.add(file.dog.id);
      if (this.wanted.has(file.dog.id)) this.held.set(file.dog.id, file);
    }
  }

  async forget(dogIds: string[]): Promise<void> {
    if (dogIds.length > 0) await this.shelf.remove(dogIds.map(keyOf));
  }

  private keeps(dogId: string): boolean {
    const dog = this.summaries.get(dogId);
    return this.wanted.has(dogId) || Boolean(dog && KEEPING[this.tightness]?.(dog));
  }

  /** Writes `entries`, and those of `files` that there is room for. Files go to make room, past dogs first. */
  async writeMakingRoom(entries: ShelfEntry[], files: DogFile[] = []): Promise<void> {
    const kept = files.filter(({ dog }) => this.keeps(dog.id));
    await this.forget(files.map(({ dog }) => dog.id).filter((id) => !this.keeps(id)));
    try {
      await this.shelf.write([
        ...kept.map((file): ShelfEntry => [keyOf(file.dog.id), file]),
        ...entries,
      ]);
    } catch (error) {
      if (!isStorageFull(error) || this.tightness >= KEEPING.length - 1) throw error;
      this.tightness += 1;
      const everyId = this.summaries.values().map(({ id }) => id);
      await this.forget(everyId.filter((id) => !this.keeps(id)));
      await this.writeMakingRoom(entries, files);
    }
  }
}
