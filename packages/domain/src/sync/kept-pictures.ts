import type { Instant } from '../common/day.ts';
import type { DogDocument } from '../documents/document.ts';
import type { DogFile } from '../dogs/dog-file.ts';

const KEPT_FOR_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * A discarded draft's pictures, out of everyone's reach. A phone that was offline may still finish
 * the draft: it sends its answers again, but has dropped each picture that it uploaded.
 */
export interface KeptPictures {
  documents: DogDocument[];
  keptUntil: Instant;
}

export function picturesToKeep({ documents }: DogFile, now: Instant): KeptPictures | undefined {
  if (documents.length === 0) return undefined;
  return { documents, keptUntil: new Date(Date.parse(now) + KEPT_FOR_MS).toISOString() };
}

export const withKeptPictures = (draft: DogFile, kept: KeptPictures | undefined, now: Instant) =>
  kept && now < kept.keptUntil ? { ...draft, documents: kept.documents } : draft;
