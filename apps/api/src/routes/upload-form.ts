import { invalidFields, limits, parseOrRefuse, Refusal, uploadFieldsSchema } from '@dogear/domain';
import { mapValues } from 'es-toolkit/object';
import type { FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage.ts';
import { refusePicture } from '../media/prepare-picture.ts';
import type { MemberCaller } from '../services/caller.ts';
import { refuseOtherOwners } from '../services/stated-owners.ts';

/** Room for the form's text parts and boundaries. */
const FORM_OVERHEAD_BYTES = 64 * 1024;

export const formLimits = {
  fileSize: limits.uploadBytes,
  files: 1,
  fields: 20,
  fieldSize: 1024,
};

const tooHeavy = (name = '') =>
  refusePicture('tooLarge', name, `is over ${limits.uploadBytes >> 20} MB. Send a smaller copy.`);

function refuseForm(error: Error & { code?: string; part?: { filename?: string } }): never {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooHeavy(error.part?.filename);
  if (isOutage(error)) throw error;
  throw new Refusal('invalid', 'Send a whole multipart form, with a label and one file.');
}

/** Spools the file to disk, so that uploads waiting for their turn hold no memory. */
export async function readUploadForm(request: FastifyRequest, caller: MemberCaller) {
  if (Number(request.headers['content-length']) > limits.uploadBytes + FORM_OVERHEAD_BYTES) {
    throw tooHeavy();
  }
  const { files, values } = await request
    .saveRequestFiles()
    .catch(refuseForm)
    // A form that failed part-way is still arriving, and its sender listens only once it is sent.
    .finally(() => request.raw.resume());
  const fields = mapValues(values as Record<string, { value?: unknown }>, ({ value }) => value);
  await refuseOtherOwners(caller, fields);

  const part = files.find(({ fieldname }) => fieldname === 'file');
  if (!part) throw invalidFields({ file: 'Attach the picture as the part named file.' });
  if (part.file.truncated) throw tooHeavy(part.filename);
  const file = { path: part.filepath, name: part.filename };
  return { ...parseOrRefuse(uploadFieldsSchema, fields), file };
}
