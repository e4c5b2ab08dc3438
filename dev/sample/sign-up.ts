import { createHttpApi, replyOf, type FileUpload } from '@dogear/client';
import type { DogearApi } from '@dogear/domain';

/** The fake, or a real server. */
export interface Backend {
  connect(device: { token: () => string | null }): DogearApi;
}

export interface Login {
  displayName: string;
  email: string;
  password: string;
}

/** A picture in memory, as the `localUri` of an upload. */
export const jpegUri = (jpeg: Buffer) => `data:image/jpeg;base64,${jpeg.toString('base64')}`;

async function sendFile({ url, headers, fields, localUri }: FileUpload) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.set(name, value);
  body.set('file', await (await fetch(localUri)).blob(), 'picture.jpg');
  return replyOf(await fetch(url, { method: 'POST', headers, body }));
}

export const serverAt = (serverUrl: string): Backend => ({
  connect: ({ token }) => createHttpApi({ serverUrl, token, sendFile }),
});

/** Makes an account, and gives the API as that account. */
export async function registerAs(backend: Backend, login: Login): Promise<DogearApi> {
  const { token } = await backend.connect({ token: () => null }).call('register', { body: login });
  return backend.connect({ token: () => token });
}
