import { omitBy } from 'es-toolkit/object';
import { z } from 'zod';
import { Refusal } from '../common/refusal.ts';
import { dogDocumentSchema } from '../documents/document.ts';
import { medicalRecordSchema } from '../medical/record.ts';
import { adopterSchema } from '../placement/adopter.ts';
import { historyEntrySchema } from '../placement/history.ts';
import { dogSchema } from './dog.ts';

/** Everything about one dog: the unit of rules, sync and storage. */
export const dogFileSchema = z.object({
  dog: dogSchema,
  records: z.array(medicalRecordSchema),
  documents: z.array(dogDocumentSchema),
  adopters: z.array(adopterSchema),
  history: z.array(historyEntrySchema),
  deletedIds: z.array(z.string()).describe('Records and documents that no late write may revive.'),
  deletedLinks: z
    .record(z.string(), z.string())
    .optional()
    .describe('For a deleted record that followed another, the id of that other.'),
  mergedIds: z
    .record(z.string(), z.string())
    .describe('For a record that repeated one already here, the id of the one that was kept.'),
});
export type DogFile = z.infer<typeof dogFileSchema>;

export interface FileChange {
  file: DogFile;
  /** What a teammate's later write beat: names of fields, or `placement`. */
  lostFields?: string[];
}

export const replaceById = <Item extends { id: string }>(items: Item[], next: Item): Item[] =>
  items.map((item) => (item.id === next.id ? next : item));

export function refuseIfDeleted(file: DogFile, id: string, noun: string): void {
  if (file.deletedIds.includes(id)) throw new Refusal('deleted', `This ${noun} was deleted.`);
}

/** A write without its links to records and pictures that a teammate has deleted meanwhile. */
export const withoutDeletedLinks = <Fields extends object>(file: DogFile, fields: Fields) =>
  omitBy(fields, (value) => file.deletedIds.some((id) => id === value));

export function findPart<Part extends { id: string }>(
  file: DogFile,
  parts: Part[],
  id: string,
  noun: string,
): Part {
  refuseIfDeleted(file, id, noun);
  const part = parts.find((candidate) => candidate.id === id);
  if (!part) throw new Refusal('notFound', `This dog has no such ${noun}.`);
  return part;
}

export function appendWithin<Item>(items: Item[], item: Item, limit: number, plural: string) {
  if (items.length >= limit) {
    throw new Refusal('tooLarge', `A dog's file holds at most ${limit} ${plural}.`);
  }
  return [...items, item];
}
