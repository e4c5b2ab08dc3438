import { isStorageFull } from '@dogear/client';
import { Refusal, Unreachable } from '@dogear/domain';
import { t } from '@/lib/i18n';
import { toastProblem } from './toast';

/** What went wrong, in words for the user. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof Unreachable) return t('common.offline');
  if (isStorageFull(error)) return t('common.storageFull');
  console.error(error);
  return t('common.failed');
}

/** Says what went wrong, and offers Retry where trying again could help. */
export function reportFailure(error: unknown, retry?: () => void): void {
  const final = error instanceof Refusal && error.status < 429;
  const actions = retry && !final ? [{ label: t('common.retry'), onPress: retry }] : [];
  toastProblem(describeFailure(error), ...actions);
}
