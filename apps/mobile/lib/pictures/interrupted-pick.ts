import type { LocalRescue } from '@dogear/client';
import { deviceStorage } from '@/lib/device/storage';
import { toastDone, toastProblem } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { interruptedPick } from './picker';
import { takeIn, type PictureTarget } from './take-in';

const LAST_TARGET = 'picture-target';

/** Android may shut the app down while the camera is open, so whose picture it is goes to disk. */
export const notePickTarget = (target: PictureTarget) =>
  deviceStorage.setMany([[LAST_TARGET, JSON.stringify(target)]]);

export async function resumeInterruptedPick(rescue: LocalRescue): Promise<void> {
  const files = await interruptedPick();
  if (files.length === 0) return;
  const [target] = await deviceStorage.getMany([LAST_TARGET]);
  if (!target) return;
  const { addedIds, refusals } = await takeIn(rescue, JSON.parse(target), files);
  if (refusals.length > 0) toastProblem(refusals.join('\n'));
  else toastDone(t('pictures.added', { count: addedIds.length }));
}
