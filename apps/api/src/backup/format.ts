import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { OperatorError } from '../config/operator-error.ts';
import type { ObjectStore } from '../storage/object-store.ts';
import { getPacked, putPacked, sha256Of } from './packed.ts';

const BACKUP_FORMAT = 1;

export const folders = { manifests: 'manifests/', parts: 'parts/', photos: 'photos/' };
export const manifestKey = (name: string) => `${folders.manifests}${name}.json.gz`;
export const photoKey = (mediaKey: string) => `${folders.photos}${mediaKey}.gz`;

export type Reason = 'daily' | 'manual' | 'before-upgrade' | 'before-restore' | 'before-move';

export interface Backup {
  name: string;
  takenAt: Date;
  reason: string;
}

export const backupName = (takenAt: Date, reason: Reason) =>
  `${takenAt.toISOString().replaceAll(':', '-')}-${reason}`;

const MANIFEST_KEY = /^manifests\/((\d{4}-\d\d-\d\dT\d\d)-(\d\d)-([\d.]+Z)-([a-z-]+))\.json\.gz$/;

/** Newest first. A backup exists once its manifest does, which is written last. */
export async function listBackups(store: ObjectStore): Promise<Backup[]> {
  const keys = await store.list(folders.manifests);
  return keys.reverse().flatMap((key) => {
    const [, name, hour, minute, second, reason] = MANIFEST_KEY.exec(key) ?? [];
    return name && reason ? { name, reason, takenAt: new Date(`${hour}:${minute}:${second}`) } : [];
  });
}

const storedFileSchema = z.object({ key: z.string(), sha256: z.string() });
export type StoredFile = z.infer<typeof storedFileSchema>;

const manifestSchema = z.object({
  databaseVersion: z.number(),
  /** In an order that they can be filled in. A part is a JSON array of rows. */
  tables: z.array(z.object({ name: z.string(), parts: z.array(storedFileSchema) })),
  /** A part is a JSON array of media keys with their hashes. */
  photoLists: z.array(storedFileSchema),
  counts: z.object({ rows: z.number(), photos: z.number(), lostPhotos: z.number() }),
});
export type Manifest = z.infer<typeof manifestSchema>;

const damaged = (key: string) =>
  new OperatorError(`The backup is damaged: ${key} is missing or has changed.`);

const jsonBytes = (value: unknown) => Buffer.from(JSON.stringify(value));

export const writeManifest = (store: ObjectStore, name: string, manifest: Manifest) =>
  putPacked(store, manifestKey(name), jsonBytes({ format: BACKUP_FORMAT, ...manifest }));

export const fromNewerRelease = (name: string) =>
  new OperatorError(`${name} was made by a newer Dogear. Upgrade Dogear to restore it.`);

export async function readManifest(store: ObjectStore, name: string): Promise<Manifest> {
  const bytes = await getPacked(store, manifestKey(name));
  const [, json] = attempt(() => JSON.parse(`${bytes}`) as { format: number } | null);
  if (json && json.format > BACKUP_FORMAT) throw fromNewerRelease(name);
  const { data } = manifestSchema.safeParse(json);
  if (!data) throw damaged(manifestKey(name));
  return data;
}

export async function readStored(store: ObjectStore, { key, sha256 }: StoredFile): Promise<Buffer> {
  const bytes = await getPacked(store, key);
  if (!bytes || sha256Of(bytes) !== sha256) throw damaged(key);
  return bytes;
}

/** Small enough that filling one does not hold up requests. */
const PART_CHARACTERS = 512 * 1024;

export async function writeParts(
  store: ObjectStore,
  stem: string,
  items: AsyncIterable<unknown> | Iterable<unknown>,
) {
  const parts: StoredFile[] = [];
  let count = 0;
  let text = '';
  async function finishPart() {
    const key = `${folders.parts}${stem}-${parts.length + 1}.json.gz`;
    parts.push({ key, sha256: await putPacked(store, key, Buffer.from(`${text}]`)) });
    text = '';
  }
  for await (const item of items) {
    count += 1;
    text += `${text ? ',\n' : '['}${JSON.stringify(item)}`;
    if (text.length >= PART_CHARACTERS) await finishPart();
  }
  if (text) await finishPart();
  return { parts, count };
}

export const readPart = async <Item>(store: ObjectStore, part: StoredFile): Promise<Item[]> =>
  JSON.parse((await readStored(store, part)).toString());

/** Each photo of a backup, by its key among the media. */
export async function photosIn(store: ObjectStore, manifest: Manifest): Promise<StoredFile[]> {
  const lists = [];
  for (const part of manifest.photoLists) lists.push(await readPart<StoredFile>(store, part));
  return lists.flat();
}
