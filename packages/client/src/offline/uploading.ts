import { Refusal, Unreachable } from '@dogear/domain';
import type { Phone } from './phone.ts';
import { isFinalRefusal } from './sending.ts';
import { resendLabel, unsendUpload } from './uploads.ts';

const TRIES = 3;

async function countFailure(phone: Phone, id: string, error: unknown): Promise<void> {
  // Time offline is no failure, so a broken upload counts only if the server answers otherwise.
  if (error instanceof Unreachable) await phone.api.call('health', {});
  else if (!(error instanceof Refusal && (error.status >= 500 || isFinalRefusal(error))))
    throw error;
  const upload = phone.uploads.find(id);
  if (!upload) return;

  const hopeless = error instanceof Refusal && error.status < 500;
  const failures = upload.failures + 1;
  const failure = hopeless || failures >= TRIES ? error.message : undefined;
  const counted = { ...upload, failures, failure };
  await phone.uploads.put([counted]);
  if (failure) phone.onEvent({ type: 'uploadFailed', upload: counted });
}

/** Tries, once each, the pictures whose dog the server has. Says whether any went through. */
export async function sendUploads(phone: Phone): Promise<boolean> {
  let anySent = false;
  for (const { id } of phone.uploads.all()) {
    const upload = phone.uploads.find(id);
    const waiting = upload && !upload.failure && !phone.acknowledged.has(id);
    if (phone.closed || !waiting || !phone.copy.dogs.get(upload.dogId)) continue;
    const stored = await phone.api.upload(upload).catch((error) => countFailure(phone, id, error));
    if (!stored) continue;
    anySent = true;

    // It may have been removed or relabelled while it was on its way.
    const wanted = phone.uploads.find(id);
    if (wanted) phone.acknowledged.add(id);
    if (!wanted) await unsendUpload(phone, upload);
    else if (wanted.label !== stored.label) await resendLabel(phone, wanted);
  }
  return anySent;
}
