import { randomUUID } from 'node:crypto';
import { serverAt } from '@dogear/dev/sample';

/** Someone signed in, with the API as they see it. `write` adds the stamp that every write needs. */
export function personWith(
  serverUrl: string,
  login: { email: string; password: string },
  token: string,
) {
  const api = serverAt(serverUrl).connect({ token: () => token });
  const write = (name, ids, body = {}) =>
    api.call(name, { ...ids, body: { updatedAt: new Date().toISOString(), ...body } });
  return {
    ...login,
    serverUrl,
    api,
    write,
    addDog: (fields) => write('finishIntake', { dogId: randomUUID() }, fields),
  };
}
export type Person = ReturnType<typeof personWith>;

export async function newAccount(serverUrl: string, displayName: string): Promise<Person> {
  const login = { email: `${randomUUID()}@example.org`, password: randomUUID() };
  const anyone = personWith(serverUrl, login, '').api;
  const { token } = await anyone.call('register', { body: { ...login, displayName } });
  return personWith(serverUrl, login, token);
}

/** The admin of a new, empty rescue. */
export async function newRescue(serverUrl: string, name = 'Second Chance Dogs', state = 'TX') {
  const admin = await newAccount(serverUrl, 'Avery');
  await admin.api.call('createRescue', { body: { name, state, contactEmail: admin.email } });
  return admin;
}

export async function newTeammate(admin: Person, displayName = 'Sam') {
  const teammate = await newAccount(admin.serverUrl, displayName);
  const { inviteCode } = await admin.api.call('getRescue', {});
  await teammate.api.call('joinRescue', { body: { inviteCode } });
  return teammate;
}
