import { omit } from 'es-toolkit/object';
import type { z } from 'zod';
import { createdClocks, mergeFields, writtenSince } from '../common/last-write.ts';
import { givenFields, momentOf, type Stamp, type WriteContext } from '../common/write.ts';
import { pickStatus } from '../placement/status-rules.ts';
import { alignAge, type Aged } from './age.ts';
import { withoutDeletedLinks, type DogFile, type FileChange } from './dog-file.ts';
import { profileFields, type dogPatchSchema, type ProfilePatch } from './dog-inputs.ts';
import { forEveryTrait } from './dog.ts';

export const profileIn = (body: ProfilePatch & Stamp, context: WriteContext, before?: Aged) =>
  alignAge(givenFields(body, profileFields), momentOf(body, context).day, before);

/** A new file, On Hold, with whatever of the profile the body gives. */
export function openFile(id: string, body: ProfilePatch & Stamp, context: WriteContext): DogFile {
  const { at, day } = momentOf(body, context);
  return {
    dog: {
      id,
      rescueId: context.actor.rescueId,
      name: '',
      breed: '',
      sex: 'unknown',
      birthDate: null,
      ageText: null,
      weightLb: null,
      color: '',
      microchip: null,
      intakeDate: day,
      sourceType: null,
      shelterId: '',
      sourceNotes: '',
      ...forEveryTrait('unknown'),
      behaviorNotes: '',
      firstPhotoId: null,
      sharedToNetwork: false,
      status: 'OnHold',
      fosterId: null,
      adopterId: null,
      adoptedDate: null,
      closed: null,
      draft: false,
      ...profileIn(body, context),
      ...createdClocks(at),
    },
    records: [],
    documents: [],
    adopters: [],
    history: [],
    deletedIds: [],
    mergedIds: {},
  };
}

const AGE_FIELDS = ['ageText', 'birthDate'] as const;

export function editProfile(file: DogFile, body: ProfilePatch & Stamp, context: WriteContext) {
  const { dog } = file;
  const { at } = momentOf(body, context);
  const fields = withoutDeletedLinks(file, profileIn(body, context, dog));
  // Age and birth date say one thing, so a later write of either beats both.
  const outdated = AGE_FIELDS.some((field) => writtenSince(dog, field, dog[field], at))
    ? AGE_FIELDS
    : [];
  const lostAge = outdated.filter(
    (field) => body[field] !== undefined && fields[field] !== dog[field],
  );
  const { merged, lostFields } = mergeFields(dog, omit(fields, outdated), at);
  return { file: { ...file, dog: merged }, lostFields: [...lostFields, ...lostAge] };
}

/** A PATCH of a finished dog: its profile, and its status if one was picked. */
export function updateDog(
  file: DogFile,
  body: z.output<typeof dogPatchSchema>,
  context: WriteContext,
): FileChange {
  const edited = editProfile(file, body, context);
  const picked = pickStatus(edited.file, body, context);
  return { file: picked.file, lostFields: [...edited.lostFields, ...(picked.lostFields ?? [])] };
}
