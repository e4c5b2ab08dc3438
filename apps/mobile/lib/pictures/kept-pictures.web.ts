import { replyOf, type FileUpload, type Reply } from '@dogear/client';
import { createStore, del, get, set } from 'idb-keyval';

// A picked `blob:` address dies on reload, so its bytes are kept.
const store = createStore('dogear-uploads', 'pictures');

export const keptBlob = async (localUri: string) =>
  (await get<Blob>(localUri, store)) ?? new Blob();

export async function keepPicture(jpeg: Blob, id: string): Promise<string> {
  const localUri = `${id}.jpg`;
  await set(localUri, jpeg, store);
  return localUri;
}

export const viewableUri = async (localUri: string) =>
  URL.createObjectURL(await keptBlob(localUri));

export const dropPicture = (localUri: string) => del(localUri, store);

export async function sendPicture({ url, headers, fields, localUri }: FileUpload): Promise<Reply> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', await keptBlob(localUri), localUri);
  return replyOf(await fetch(url, { method: 'POST', headers, body }));
}
