import { careReminders, summarize } from '@dogear/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startRealBackend } from '../contract/support/backends.ts';
import { User } from '../contract/support/users.ts';
import { seedDemo } from './index.ts';

const today = '2026-03-31';
let server: Awaited<ReturnType<typeof startRealBackend>>;
let admin: User;

beforeAll(async () => {
  server = await startRealBackend();
  const { admin: login } = await seedDemo(server.url, today);
  const { token } = await server.connect({ token: () => null }).call('login', { body: login });
  admin = new User(server.connect({ token: () => token }), login);
});

afterAll(() => server.stop());

it('has dogs of every status, each with a photo, beside drafts and closed files', async () => {
  const dogs = (await admin.pull()).files.map(summarize);
  expect(Object.values(await admin.read('counts'))).not.toContain(0);
  expect(dogs.filter(({ photo }) => !photo)).toMatchObject([{ draft: true }, { draft: true }]);
  expect(dogs.filter(({ closed }) => closed)).toHaveLength(3);
  expect(dogs.find(({ name }) => name === 'Tank')?.nothingScheduled).toBe(true);
  expect(careReminders(dogs, today)).not.toEqual([]);
});

it('has red and amber alerts along both plans', async () => {
  const alerts = await admin.read('alerts', { query: { today } });
  expect(alerts.map(({ dogName, level, task }) => `${dogName} ${level} ${task}`)).toEqual([
    'Otis overdue moxidectin',
    'Hank overdue injection1',
    'Dolly overdue positive',
    'Ranger dueSoon retest',
    'Maple dueSoon injection2',
    'Pearl dueSoon moxidectin',
    'Juniper dueSoon doxyFinished',
  ]);
});

it('has runs, a partner with shared dogs, and a request to answer', async () => {
  const connections = await admin.read('listConnections');
  expect(connections.map(({ status }) => status).sort()).toEqual(['accepted', 'pending']);
  const rescueId = connections.find(({ status }) => status === 'accepted')?.rescue.id;
  expect(await admin.read('listPartnerDogs', { rescueId })).toHaveLength(4);
  expect(await admin.read('listRuns')).toHaveLength(4);
});
