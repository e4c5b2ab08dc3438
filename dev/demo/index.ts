import { dayOf, type Day, type DogearApi } from '@dogear/domain';
import pLimit from 'p-limit';
import { playRescue, registerAs, serverAt, type SampleDog } from '../sample/index.ts';
import { createCast } from './cast.ts';
import { drafts, litter, waitingDogs } from './dogs-in-care.ts';
import { demoFosters } from './fosters.ts';
import { heartwormDogs } from './heartworm-dogs.ts';
import { demoLogins, type DemoLogins } from './logins.ts';
import { joinNetwork, openRescue, partnerDogs, planRuns } from './network.ts';
import { pastDogs } from './past-dogs.ts';
import { addPictures } from './uploads.ts';

export { demoId } from './cast.ts';
export { demoLogins, type DemoLogins };

const PICTURES_AT_ONCE = 2;

/** Adds the demo rescue and its neighbours to a server, once. Dates count back from `today`. */
export async function seedDemo(
  serverUrl: string,
  today: Day = dayOf(new Date()),
): Promise<DemoLogins> {
  const backend = serverAt(serverUrl);
  const cast = createCast(today);
  const home = await openRescue(backend, demoLogins.admin, 'Bluebonnet Dog Rescue', 'TX');
  const partner = await openRescue(backend, demoLogins.partner, 'Ten Lakes Dog Rescue', 'MN');
  const coordinator = await registerAs(backend, demoLogins.coordinator);
  await coordinator.call('joinRescue', { body: { inviteCode: home.inviteCode ?? null } });

  async function takeIn(api: DogearApi, dogs: SampleDog[]) {
    await playRescue(api, { fosters: [], dogs });
    await pLimit(PICTURES_AT_ONCE).map(dogs, (dog) => addPictures(api, cast, dog));
  }

  await playRescue(home.api, { fosters: demoFosters(cast), dogs: [] });
  await takeIn(home.api, [...waitingDogs(cast), ...pastDogs(cast)]);
  await takeIn(coordinator, [...heartwormDogs(cast), ...litter(cast), ...drafts(cast)]);
  await takeIn(partner.api, partnerDogs(cast));
  await joinNetwork(backend, home, partner);
  await planRuns(cast, home, partner);
  return demoLogins;
}
