import type { LocalRescue } from '@dogear/client';
import { limits, Refusal, type UploadRequest } from '@dogear/domain';
import { newId } from '@/lib/device/device';
import { describeFailure } from '@/lib/feedback/failure';
import { t } from '@/lib/i18n';
import { isCutShort } from './cut-short';
import { dropPicture, keepPicture } from './kept-pictures';
import type { PickedFile } from './picked-file';
import { reEncode } from './re-encode';

/** Whose pictures these are, and what they show. */
export type PictureTarget = Pick<UploadRequest, 'dogId' | 'label'>;

const BOUNDS = { megabytes: limits.uploadBytes / 2 ** 20, megapixels: limits.uploadPixels / 1e6 };

function refuse(fault: 'tooHeavy' | 'tooManyPixels' | 'cutShort' | 'notAPicture'): never {
  throw new Refusal('invalid', t(`pictures.refused.${fault}`, BOUNDS));
}

/** The cheap checks come first, so that nothing oversized is ever decoded. */
async function vettedJpeg(file: PickedFile) {
  if (file.size > limits.uploadBytes) refuse('tooHeavy');
  if (file.width * file.height > limits.uploadPixels) refuse('tooManyPixels');
  if (isCutShort(await file.bytes())) refuse('cutShort');
  return reEncode(file.uri).catch(() => refuse('notAPicture'));
}

async function queuePicture(rescue: LocalRescue, target: PictureTarget, file: PickedFile) {
  const id = newId();
  const localUri = await keepPicture(await vettedJpeg(file), id);
  try {
    await rescue.addUploads([{ ...target, id, localUri, fileName: file.name }]);
  } catch (error) {
    await dropPicture(localUri);
    throw error;
  }
  return id;
}

/** Queues picked files one by one, to spare memory. A bad one holds up none of the others. */
export async function takeIn(rescue: LocalRescue, target: PictureTarget, files: PickedFile[]) {
  const addedIds: string[] = [];
  const refusals: string[] = [];
  for (const file of files) {
    try {
      addedIds.push(await queuePicture(rescue, target, file));
    } catch (error) {
      refusals.push(t('pictures.notAdded', { name: file.name, reason: describeFailure(error) }));
    }
    file.release();
  }
  return { addedIds, refusals };
}
