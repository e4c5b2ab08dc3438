import { z } from 'zod';
import { photosOf } from '../documents/document.ts';
import type { DogFile } from '../dogs/dog-file.ts';
import { dogSchema, isCounted, type Dog } from '../dogs/dog.ts';

/** All that a partner ever gets of a dog. */
export const partnerDogSchema = dogSchema
  .pick({
    id: true,
    name: true,
    breed: true,
    sex: true,
    birthDate: true,
    ageText: true,
    weightLb: true,
    color: true,
  })
  .extend({ photoUrl: z.string().nullable() });
export type PartnerDog = z.infer<typeof partnerDogSchema>;

export const isShownToPartners = (dog: Dog) =>
  isCounted(dog) && dog.sharedToNetwork && dog.status === 'Available';

/** The one picture of a dog that a partner may read, if any. */
export const partnerPhotoOf = ({ dog, documents }: DogFile) =>
  isShownToPartners(dog) ? photosOf(documents, dog.firstPhotoId)[0] : undefined;

// Parsing drops every field that the schema does not name.
export const partnerViewOf = (file: DogFile): PartnerDog =>
  partnerDogSchema.parse({ ...file.dog, photoUrl: partnerPhotoOf(file)?.url ?? null });
