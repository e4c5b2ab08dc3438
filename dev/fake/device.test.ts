import { Unreachable } from '@dogear/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { expectRefusal, newCoordinator, newRescue, type User } from '../contract/support/users.ts';
import { createFakeBackend, type Conditions, type FakeDevice } from './index.ts';

let ana: User, ben: User, conditions: Conditions;

beforeEach(async () => {
  const backend = createFakeBackend();
  ana = await newRescue(backend);
  ben = await newCoordinator(backend, ana);
  ({ conditions } = ana.api as FakeDevice);
});

afterEach(() => vi.useRealTimers());

it.each([
  ['offline', { name: 'Unreachable' }],
  ['unauthorized', { status: 401 }],
  ['forbidden', { status: 403 }],
] as const)('carries out nothing for a device that is %s', async (condition, error) => {
  conditions[condition] = true;
  await expect(ana.addDog()).rejects.toMatchObject(error);
  expect(await ben.dogNames()).toEqual([]);
});

it('carries out a write whose reply is lost', async () => {
  conditions.loseReplies = true;
  await expect(ana.addDog()).rejects.toBeInstanceOf(Unreachable);
  expect(await ben.dogNames()).toEqual(['Biscuit']);
});

it('fails as many uploads as it is told to', async () => {
  conditions.failUploads = 2;
  const dog = await ana.addDog();
  await expectRefusal(ana.addPicture(dog, 'photo'), 'serverFault');
  await expectRefusal(ana.addPicture(dog, 'photo'), 'serverFault');
  const photo = await ana.addPicture(dog, 'photo');
  expect(await ben.read('listDocuments', dog)).toEqual([photo]);
});

it('holds a request back for its latency', async () => {
  vi.useFakeTimers();
  conditions.latencyMs = 500;
  const added = ana.addDog();
  await vi.advanceTimersByTimeAsync(499);
  expect(await ben.dogNames()).toEqual([]);
  await Promise.all([added, vi.advanceTimersByTimeAsync(1)]);
  expect(await ben.dogNames()).toEqual(['Biscuit']);
});
