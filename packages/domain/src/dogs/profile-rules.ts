import type { z } from 'zod';
import { createdClocks, mergeFields } from '../common/last-write.ts';
import { givenFields, momentOf, type Stamp, type WriteContext } from '../common/write.ts';
import { pickStatus } from '../placement/status-rules.ts';
import { alignAge } from './age.ts';
import type { DogFile, FileChange } from './dog-file.ts';
import { profileFields, type dogPatchSchema, type ProfilePatch } from './dog-inputs.ts';
import { forEveryTrait } from './dog.ts';

export const profileIn = (body: ProfilePatch & Stamp, context: WriteContext) =>
  alignAge(givenFields(body, profileFields), momentOf(body, context).day);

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

export function editProfile(file: DogFile, body: ProfilePatch & Stamp, context: WriteContext) {
  const { at } = momentOf(body, context);
  const { merged, lostFields } = mergeFields(file.dog, profileIn(body, context), at);
  return { file: { ...file, dog: merged }, lostFields };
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
