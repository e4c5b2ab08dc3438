import { derivedId, type DocumentLabel, type DogearApi } from '@dogear/domain';
import { stampOn, type SampleDog } from '../sample/calls.ts';
import { jpegUri } from '../sample/sign-up.ts';
import type { Cast } from './cast.ts';
import { drawPortrait } from './pictures/portrait.ts';
import { drawVaccineLabel } from './pictures/vaccine-label.ts';

/** These get more photos, and a label on their rabies record. */
const WELL_DOCUMENTED = ['Biscuit', 'Hank', 'Maple', 'Scout'];

export async function addPictures(api: DogearApi, cast: Cast, dog: SampleDog): Promise<void> {
  const dogId = dog.id;
  const look = cast.looks.get(dogId);
  if (!look) return;
  const upload = (slot: string, label: DocumentLabel, jpeg: Buffer) =>
    api.upload({ id: derivedId(dogId, slot), dogId, label, localUri: jpegUri(jpeg) });

  await upload('portrait', 'photo', await drawPortrait(look));
  if (!WELL_DOCUMENTED.includes(dog.name)) return;
  for (const seed of [look.seed + 1, look.seed + 2]) {
    await upload(`portrait ${seed}`, 'photo', await drawPortrait({ ...look, seed }));
  }
  const label = await upload('label', 'vaccine label', await drawVaccineLabel(look.seed));
  const body = { documentId: label.id, ...stampOn(cast.ago(0)) };
  for (const { id, name } of await api.call('listRecords', { dogId })) {
    if (name === 'Rabies') await api.call('updateRecord', { recordId: id, body });
  }
}
