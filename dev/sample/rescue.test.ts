import { isInCare } from '@dogear/domain';
import { expect, it } from 'vitest';
import { createFakeBackend } from '../fake/index.ts';
import { playRescue, registerAs, sampleRescue } from './index.ts';

const options = { seed: 7, dogs: 300, inCare: 100, today: '2026-03-31' };

async function emptyRescue() {
  const login = { displayName: 'Ana', email: 'ana@example.org', password: 'two good dogs' };
  const api = await registerAs(createFakeBackend({ now: () => '2026-03-31T08:00:00Z' }), login);
  await api.call('createRescue', {
    body: { name: 'Ours', state: 'TX', contactEmail: login.email },
  });
  return api;
}

it('gives the same calls for one seed, and others for another', () => {
  expect(sampleRescue(options)).toEqual(sampleRescue(options));
  const names = (seed: number) => sampleRescue({ ...options, seed }).dogs.map(({ name }) => name);
  expect(names(8)).not.toEqual(names(7));
});

it('plays into a rescue of the size asked for', async () => {
  const api = await emptyRescue();
  const rescue = sampleRescue(options);
  await playRescue(api, rescue);
  const files = await Promise.all(rescue.dogs.map(({ id }) => api.call('getFile', { dogId: id })));
  expect(files).toHaveLength(300);
  expect(files.filter(({ dog }) => isInCare(dog))).toHaveLength(100);
  expect(new Set(files.map(({ records }) => records.length))).toEqual(new Set([12]));
  expect(Object.values(await api.call('counts', {}))).not.toContain(0);
  expect(await api.call('alerts', {})).not.toEqual([]);
});

it('keeps no more calls open than it is told to', async () => {
  const api = await emptyRescue();
  const open = { now: 0, most: 0 };
  async function call(name: any, request: any) {
    open.most = Math.max(open.most, ++open.now);
    return api.call(name, request).finally(() => open.now--);
  }
  await playRescue({ ...api, call }, sampleRescue({ ...options, dogs: 20 }), { concurrency: 3 });
  expect(open.most).toBe(3);
});
