import sharp from 'sharp';
import type { Person } from './people.ts';

export const plainPicture = (width = 64, height = 48, background = 'tan') =>
  sharp({ create: { width, height, channels: 3, background } });

export function uploadForm(bytes: Uint8Array | string, fields: object = {}, name = 'dog.jpg') {
  const form = new FormData();
  for (const [field, value] of Object.entries({ label: 'photo', ...fields }))
    form.set(field, value);
  form.set('file', new Blob([Buffer.from(bytes)]), name);
  return form;
}

export const photoForm = async (fields?: object) =>
  uploadForm(await plainPicture().jpeg().toBuffer(), fields);

export const addPhoto = async (person: Person, dogId: string, fields?: object) =>
  person.must(`POST /dogs/${dogId}/documents`, await photoForm(fields));
