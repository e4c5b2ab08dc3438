import { isInCare, type DogFile, type DogSummary } from '@dogear/domain';
import { compact } from 'es-toolkit/array';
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
  /** Pulled and not yet written, so storage holds an older one. */
  private readonly unsaved = new Map<string, DogFile>();
  /** The number of the pull that last removed each dog. */
  private readonly removedBy = new Map<string, number>();
  private pulls = 0;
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
    for (const id of dogIds) {
      this.wanted.add(id);
      const pulled = this.unsaved.get(id);
      if (pulled) this.held.set(id, pulled);
    }
    const missing = dogIds.filter((id) => !this.held.has(id) && this.summaries.get(id));
    if (missing.length > 0) await this.offer(this.shelf.read<DogFile>(missing.map(keyOf)));
  }

  /** Takes the files of a read under way, but for those that a pull replaces or removes meanwhile. */
  async offer(reading: Promise<(DogFile | undefined)[]>): Promise<void> {
    const pullsBefore = this.pulls;
    for (const file of compact(await reading)) {
      const { id } = file.dog;
      const removed = (this.removedBy.get(id) ?? 0) > pullsBefore;
      if (!removed && !this.held.has(id)) this.held.set(id, file);
    }
  }

  receive(files: DogFile[], goneIds: string[]): void {
    this.pulls += 1;
    for (const id of goneIds) {
      this.held.delete(id);
      this.unsaved.delete(id);
      this.removedBy.set(id, this.pulls);
    }
    for (const file of files) {
      this.unsaved.set(file.dog.id, file);
      if (file.dog.draft) this.wanted.add(file.dog.id);
      if (this.wanted.has(file.dog.id)) this.held.set(file.dog.id, file);
    }
  }

  forget(dogIds: string[]): Promise<void> {
    return this.shelf.remove(dogIds.map(keyOf));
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
      for (const { dog } of files) this.unsaved.delete(dog.id);
    } catch (error) {
      if (!isStorageFull(error) || this.tightness >= KEEPING.length - 1) throw error;
      this.tightness += 1;
      const everyId = this.summaries.values().map(({ id }) => id);
      await this.forget(everyId.filter((id) => !this.keeps(id)));
      await this.writeMakingRoom(entries, files);
    }
  }
}
