import { pick } from 'es-toolkit/object';
import { photosOf } from '../documents/document.ts';
import { careDuesOf, type CareDue } from '../medical/care.ts';
import { heartwormDuesOf, hasNothingScheduled, type HeartwormDue } from '../medical/heartworm.ts';
import { currentAdopter, type Adopter } from '../placement/adopter.ts';
import type { DogFile } from './dog-file.ts';
import { isCounted, isInCare, type Dog } from './dog.ts';
import { searchKeysOf, type SearchKeys } from './search.ts';

const LISTED_FIELDS = [
  'id',
  'name',
  'breed',
  'sex',
  'birthDate',
  'ageText',
  'color',
  'intakeDate',
  'status',
  'fosterId',
  'adoptedDate',
  'firstPhotoId',
  'closed',
  'draft',
] as const;

/** What lists, counts and alerts need of a file. It holds on any day, so it is made once per edit. */
export interface DogSummary extends Pick<Dog, (typeof LISTED_FIELDS)[number]> {
  keys: SearchKeys;
  photo: { id: string; thumbUrl: string } | null;
  adopterName: string | null;
  /** Enough of every applicant, past ones too, to recognise one who comes back. */
  applicants: Pick<Adopter, 'phone' | 'email'>[];
  heartwormDues: HeartwormDue[];
  nothingScheduled: boolean;
  careDues: CareDue[];
}

export function summarize(file: DogFile): DogSummary {
  const { dog, records } = file;
  const [photo] = photosOf(file.documents, dog.firstPhotoId);
  return {
    ...pick(dog, LISTED_FIELDS),
    keys: searchKeysOf(dog),
    photo: photo ? { id: photo.id, thumbUrl: photo.thumbUrl } : null,
    adopterName: currentAdopter(file)?.name ?? null,
    applicants: file.adopters.map(({ phone, email }) => ({ phone, email })),
    heartwormDues: isCounted(dog) ? heartwormDuesOf(records) : [],
    nothingScheduled: isCounted(dog) && hasNothingScheduled(records),
    careDues: isInCare(dog) ? careDuesOf(records) : [],
  };
}
