import { randomUUID } from 'node:crypto';
import type { ApiAnswer, DocumentLabel, DogearApi, EndpointName, SyncPage } from '@dogear/domain';
import sharp from 'sharp';
import { expect } from 'vitest';
import { jpegUri, registerAs, type Backend, type Login } from '../../sample/sign-up.ts';

export const minutesAgo = (minutes: number) => ({
  updatedAt: new Date(Date.now() - minutes * 60_000).toISOString(),
});

/** Expects a call to be refused with this code, and with a message under `field` if one is named. */
export const expectRefusal = (call: Promise<unknown>, code: string, field?: string) =>
  expect(call).rejects.toMatchObject({
    code,
    ...(field && { fields: { [field]: expect.any(String) } }),
  });

/** An account on one device. Requests are untyped, so that tests can send wrong ones. */
export class User {
  constructor(
    readonly api: DogearApi,
    readonly login: Login,
  ) {}

  read<Name extends EndpointName>(name: Name, request = {}): Promise<ApiAnswer<Name>> {
    return this.api.call(name, request as never);
  }

  /** A body is stamped now, unless it brings its own `updatedAt`. */
  write<Name extends EndpointName>(name: Name, ids = {}, fields?: object, idempotencyKey?: string) {
    const body = fields && { ...minutesAgo(0), ...fields };
    return this.api.call<Name>(name, { ...ids, body } as never, { idempotencyKey });
  }

  /** A dog made an hour ago, so that edits can be dated between then and now. */
  async addDog(fields = {}) {
    const dog = await this.write(
      'createDog',
      {},
      { name: 'Biscuit', ...minutesAgo(60), ...fields },
    );
    return { dogId: dog.id };
  }

  async addPicture({ dogId }: { dogId: string }, label: DocumentLabel, id: string = randomUUID()) {
    const picture = sharp({ create: { width: 40, height: 30, channels: 3, background: 'tan' } });
    return this.api.upload({
      id,
      dogId,
      label,
      localUri: jpegUri(await picture.jpeg().toBuffer()),
    });
  }

  async dogNames(query = {}) {
    return (await this.read('listDogs', { query })).map(({ name }) => name);
  }

  async rescueId() {
    return (await this.read('getRescue')).id;
  }

  /** Every page of sync since a cursor, put together. */
  async pull(since?: string) {
    const pages: SyncPage[] = [];
    let cursor = since;
    do {
      pages.push(await this.read('sync', { query: { since: cursor } }));
      cursor = pages.at(-1)?.cursor;
    } while (pages.at(-1)?.more);
    return {
      pages,
      cursor,
      files: pages.flatMap(({ files }) => files),
      fosters: pages.flatMap(({ fosters }) => fosters),
      runs: pages.flatMap(({ runs }) => runs),
      gone: pages.flatMap(({ gone }) => gone),
      team: pages.findLast(({ team }) => team)?.team,
    };
  }
}

export async function newAccount(backend: Backend, displayName = 'Ana'): Promise<User> {
  const login = { displayName, email: `${randomUUID()}@example.org`, password: 'two good dogs' };
  return new User(await registerAs(backend, login), login);
}

/** The admin of a new rescue. */
export async function newRescue(backend: Backend, profile = {}): Promise<User> {
  const admin = await newAccount(backend);
  const usual = { name: 'Happy Tails', state: 'TX', contactEmail: 'hello@example.org' };
  await admin.write('createRescue', {}, { ...usual, ...profile });
  return admin;
}

export async function newCoordinator(backend: Backend, admin: User): Promise<User> {
  const coordinator = await newAccount(backend, 'Ben');
  const { inviteCode } = await admin.read('getRescue');
  await coordinator.write('joinRescue', {}, { inviteCode });
  return coordinator;
}

/** The admin of a new rescue that is connected with `admin`'s. */
export async function newPartner(backend: Backend, admin: User) {
  const partner = await newRescue(backend, { name: 'Partner Pups' });
  const { id } = await partner.write(
    'requestConnection',
    {},
    { toRescueId: await admin.rescueId() },
  );
  await admin.write('answerConnection', { connectionId: id }, { status: 'accepted' });
  return { partner, connectionId: id };
}
