import { countBy } from 'es-toolkit/array';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startRealBackend } from '../contract/support/backends.ts';
import { newRescue, type User } from '../contract/support/users.ts';
import { loadShelterDogs, takeInShelterDog, type ShelterDog } from './index.ts';

type Move = ShelterDog['moves'][number];

const shelterDogs = loadShelterDogs();
const closures = { Reclaimed: 'returnedToOwner', Transfer: 'transferred' };

let server: Awaited<ReturnType<typeof startRealBackend>>;
let user: User;
const replayed: (ShelterDog & { dogId: string; chipRefusal?: string })[] = [];

async function replay(dogId: string, fosterId: string, { kind, on, back, why }: Move) {
  if (kind === 'Foster') {
    await user.write('placeDog', { fosterId }, { dogId, date: on });
    if (back) await user.write('removeFoster', { dogId }, { date: back });
  } else if (kind === 'Adoption') {
    await user.write('addAdopter', { dogId }, { name: `Adopter of ${on}`, applicationDate: on });
    await user.write('markAdopted', { dogId }, { adoptedDate: on });
    const leavingAdopted = { reason: 'returned', date: back, note: why };
    if (back) await user.write('updateDog', { dogId }, { status: 'Available', leavingAdopted });
  } else {
    await user.write('closeFile', { dogId }, { kind: closures[kind], date: on });
    if (back) await user.write('reopenFile', { dogId }, { date: back });
  }
}

function impliedHistory(moves: Move[]) {
  const history: { from: string; to: string; reason: string; date: string; note: string }[] = [];
  function log(reason: string, date?: string, to?: string, note = '') {
    const from = history.at(-1)?.to ?? 'OnHold';
    if (date) history.push({ from, to: to ?? from, reason, date, note });
  }
  for (const { kind, on, back, why } of moves) {
    if (kind === 'Foster') {
      log('placedWithFoster', on, 'InFoster');
      log('leftFoster', back, 'OnHold');
    } else if (kind === 'Adoption') {
      log('applied', on, 'Pending');
      log('adopted', on, 'Adopted');
      log('returned', back, 'Available', why);
    } else {
      log(closures[kind], on);
      log('reopened', back);
    }
  }
  return history;
}

beforeAll(async () => {
  server = await startRealBackend();
  user = await newRescue(server);
  const foster = await user.write('createFoster', {}, { name: 'Foster home' });
  for (const shelterDog of shelterDogs) {
    const { dog, chipRefusal } = await takeInShelterDog(user.api, shelterDog);
    for (const move of shelterDog.moves) await replay(dog.id, foster.id, move);
    replayed.push({ ...shelterDog, dogId: dog.id, chipRefusal });
  }
});

afterAll(() => server.stop());

it('takes in all 200 dogs, and refuses exactly two chips, each with its reason', () => {
  expect(replayed).toHaveLength(200);
  expect(replayed.filter(({ chipRefusal }) => chipRefusal)).toMatchObject([
    { microchip: '463825E56', chipRefusal: expect.stringMatching(/this has 9 characters/) },
    { microchip: 'OA101D5E32', chipRefusal: expect.stringMatching(/letter O/) },
  ]);
});

it('ends each dog with the history, status and adopters that its moves imply', async () => {
  for (const { dogId, name, moves } of replayed) {
    const history = impliedHistory(moves);
    const { to: status, reason, date } = history.at(-1)!;
    expect(await user.read('getFile', { dogId }), name).toMatchObject({
      history,
      dog: {
        status,
        birthDate: expect.any(String),
        fosterId: null,
        adoptedDate: reason === 'adopted' ? date : null,
        closed: Object.values(closures).includes(reason) ? { kind: reason, date } : null,
      },
      adopters: moves
        .filter(({ kind }) => kind === 'Adoption')
        .map(({ on, back = null, why = '' }) => ({
          outcome: back ? 'returned' : 'adopted',
          adoptedDate: on,
          endedDate: back,
          endNote: why,
        })),
    });
  }
});

it("logs every one of the shelter's moves", async () => {
  const { files } = await user.pull();
  expect(
    countBy(
      files.flatMap(({ history }) => history),
      ({ reason }) => reason,
    ),
  ).toEqual({
    applied: 153,
    adopted: 153,
    returned: 17,
    placedWithFoster: 36,
    leftFoster: 36,
    returnedToOwner: 68,
    transferred: 5,
    reopened: 11,
  });
});

it('has counts that equal its lists, and every other dog under Closed', async () => {
  const counts = await user.read('counts');
  expect(counts).toEqual({ Adopted: 136, Available: 1, OnHold: 1, Pending: 0, InFoster: 0 });
  for (const [status, count] of Object.entries({ ...counts, Closed: 62 })) {
    expect(await user.read('listDogs', { query: { status, limit: 1_000 } })).toHaveLength(count);
  }
});
