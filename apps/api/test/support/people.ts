import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer } from './test-server.ts';

export interface Answer {
  status: number;
  headers: Headers;
  bytes: Buffer;
  body: any;
  /** The status, and the code if it was refused: `200`, `403 forbidden`. */
  verdict: string;
}

export const stamped = <Fields extends object>(fields?: Fields, secondsAgo = 0) => ({
  ...fields,
  updatedAt: new Date(Date.now() - secondsAgo * 1000).toISOString(),
});

/** Calls the server over HTTP, with a token or with none. A route reads `GET /dogs`. */
export function visit(server: { url: string }, token?: string) {
  async function send(route: string, body?: unknown, headers = {}): Promise<Answer> {
    const [method, path] = route.split(' ');
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : (body as string),
    });
    const { status } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const gaveJson = bytes.length > 0 && response.headers.get('Content-Type')?.includes('json');
    const answer = gaveJson ? JSON.parse(bytes.toString()) : undefined;
    const verdict = `${status} ${answer?.error?.code ?? ''}`.trim();
    return { status, headers: response.headers, bytes, body: answer, verdict };
  }

  /** The body of an answer that has to be a success. */
  async function must(...request: Parameters<typeof send>) {
    const { status, body, bytes } = await send(...request);
    if (status >= 300) throw new Error(`${request[0]} answered ${status} ${bytes}`);
    return body;
  }

  const verdict = async (...request: Parameters<typeof send>) => (await send(...request)).verdict;
  return { send, must, verdict };
}

export async function signUp(server: { url: string }, displayName = 'Robin') {
  const credentials = { email: `${randomUUID()}@example.org`, password: randomUUID() };
  const registration = { ...credentials, displayName };
  const { token } = await visit(server).must('POST /auth/register', registration);
  const calls = visit(server, token);
  const { uid } = await calls.must('GET /me');
  return { ...calls, ...credentials, credentials, token, uid };
}
export type Person = Awaited<ReturnType<typeof signUp>>;

export async function foundRescue(server: { url: string }, displayName?: string) {
  const admin = await signUp(server, displayName);
  const profile = { name: 'Pine Hollow', state: 'TX', contactEmail: 'hello@example.org' };
  return { ...admin, rescue: await admin.must('POST /rescues', profile) };
}
export type Admin = Awaited<ReturnType<typeof foundRescue>>;

export async function recruit(server: { url: string }, admin: Person, displayName?: string) {
  const person = await signUp(server, displayName);
  const { inviteCode } = await admin.must('GET /rescue');
  await person.must('POST /rescues/join', { inviteCode });
  return person;
}

export async function connect(asking: Admin, asked: Admin) {
  const { id } = await asking.must('POST /connections', { toRescueId: asked.rescue.id });
  return asked.must(`PATCH /connections/${id}`, { status: 'accepted' });
}

export const takeIn = (person: Person, fields: object = {}, secondsAgo = 0) =>
  person.must('POST /dogs', stamped({ name: 'Biscuit', ...fields }, secondsAgo));

/** Every page of one pull. */
export async function pullPages(person: Person, since = '') {
  const pages = [await person.must(`GET /sync?since=${since}`)];
  while (pages.at(-1).more) pages.push(await person.must(`GET /sync?since=${pages.at(-1).cursor}`));
  return pages;
}

/** A server for the tests of one file or one `describe`. */
export function serverForSuite(options?: Parameters<typeof startTestServer>[0]): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.setPrototypeOf(server, await startTestServer(options)));
  afterAll(() => server.stop());
  return server;
}
