import type { FileUpload, Reply } from '@dogear/client';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

const FOLDER = 'uploads';

// A picture is known by its name alone, because iOS moves the app's folder on each update.
const keptFile = (localUri: string) => new File(Paths.document, FOLDER, localUri);

/** Moves a picture out of the cache, which the system may empty, and returns its lasting address. */
export async function keepPicture(cacheUri: string, id: string): Promise<string> {
  const localUri = `${id}.jpg`;
  new Directory(Paths.document, FOLDER).create({ idempotent: true });
  await new File(cacheUri).move(keptFile(localUri));
  return localUri;
}

/** An address that an image view can show. */
export const viewableUri = async (localUri: string) => keptFile(localUri).uri;

export async function dropPicture(localUri: string): Promise<void> {
  const file = keptFile(localUri);
  if (file.exists) file.delete();
}

export async function sendPicture({ url, headers, fields, localUri }: FileUpload): Promise<Reply> {
  const { status, body } = await keptFile(localUri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'image/jpeg',
    parameters: fields,
    headers,
    sessionType: 'foreground',
  });
  return { status, text: body };
}
