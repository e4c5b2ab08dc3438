import type { DogearApi, RunStatus } from '@dogear/domain';
import { stampOn } from '../sample/calls.ts';
import { registerAs, type Backend, type Login } from '../sample/sign-up.ts';
import { demoId, type Cast } from './cast.ts';
import { demoLogin } from './logins.ts';

export async function openRescue(backend: Backend, admin: Login, name: string, state: string) {
  const api = await registerAs(backend, admin);
  const body = { name, state, contactEmail: admin.email };
  return { api, ...(await api.call('createRescue', { body })) };
}

interface Side {
  id: string;
  api: DogearApi;
}

const ask = (from: Side, to: Side) =>
  from.api.call('requestConnection', { body: { toRescueId: to.id } });

/** Connects the partner, leaves one request waiting, and gives the directory a few more rescues. */
export async function joinNetwork(backend: Backend, home: Side, partner: Side): Promise<void> {
  await ask(home, partner);
  await ask(partner, home);
  const open = (mailbox: string, name: string, state: string) =>
    openRescue(backend, demoLogin(name, mailbox), name, state);
  await ask(await open('bayou', 'Bayou Hound Haven', 'LA'), home);
  await open('frontrange', 'Front Range Second Chance', 'CO');
  await open('pineywoods', 'Piney Woods Pups', 'TX');
}

export const partnerDogs = ({ arrives }: Cast) =>
  [
    arrives(40, ['Aspen', 'F', 'Siberian Husky', 'white', '3 years', 46]),
    arrives(35, ['Gus', 'M', 'Boxer mix', 'patched', '5 years', 63]),
    arrives(28, ['Hazel', 'F', 'Labrador Retriever', 'red', '2 years', 57]),
    arrives(22, ['Mochi', 'M', 'Chihuahua', 'blackAndTan', '4 years', 8]),
  ].map((story) => story.becomes(14, 'Available'));

/** A run at each stage, one of them shared with the partner, and an invitation from the partner. */
export async function planRuns({ ago }: Cast, home: Side, partner: Side): Promise<void> {
  const stamp = stampOn(ago(0));

  async function plan(
    { api }: Side,
    [partnerName, pickup, destination]: string[],
    run: { daysAgo: number; dogs: string[]; status?: RunStatus; invited?: Side },
  ) {
    const invitedRescueIds = run.invited ? [run.invited.id] : [];
    const route = { partnerName, pickup, destination, date: ago(run.daysAgo) };
    const body = { ...route, dogIds: run.dogs.map(demoId), invitedRescueIds, ...stamp };
    const { id: runId } = await api.call('createRun', { body });
    if (run.status) await api.call('updateRun', { runId, body: { status: run.status, ...stamp } });
    return runId;
  }

  const runId = await plan(home, ['Northbound Paws Transport', 'Austin, TX', 'Minneapolis, MN'], {
    daysAgo: -6,
    dogs: ['Scout', 'Roxy', 'Archie'],
    invited: partner,
  });
  await partner.api.call('joinRun', { runId });
  await partner.api.call('addRunDog', { runId, body: { dogId: demoId('Gus') } });
  await plan(home, ['Volunteer relay', 'San Marcos, TX', 'Dallas, TX'], {
    daysAgo: 0,
    dogs: ['Frankie'],
    status: 'inTransit',
  });
  await plan(home, ['Volunteer relay', 'Austin, TX', 'Denver, CO'], {
    daysAgo: 23,
    dogs: ['Stella'],
    status: 'completed',
  });
  await plan(partner, ['Northbound Paws Transport', 'Waco, TX', 'Duluth, MN'], {
    daysAgo: -20,
    dogs: ['Hazel'],
    invited: home,
  });
}
