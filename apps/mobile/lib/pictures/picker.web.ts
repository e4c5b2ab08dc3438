import type { PickedFile, PictureOrigin } from './picked-file';

// In a browser, expo-image-picker drops every picked file if one of them is no picture.

async function toPickedFile(file: File): Promise<PickedFile> {
  const uri = URL.createObjectURL(file);
  const image = new Image();
  await new Promise((settle) =>
    Object.assign(image, { onload: settle, onerror: settle, src: uri }),
  );
  return {
    name: file.name,
    uri,
    size: file.size,
    width: image.naturalWidth,
    height: image.naturalHeight,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}

export const isDenied = async () => false;

export async function pickFrom(origin: PictureOrigin, several: boolean): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: several, hidden: true });
  if (origin === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  await new Promise((settle) =>
    Object.assign(input, { onchange: settle, oncancel: settle }).click(),
  );
  input.remove();
  return Promise.all(Array.from(input.files ?? [], toPickedFile));
}

export const interruptedPick = async (): Promise<PickedFile[]> => [];
