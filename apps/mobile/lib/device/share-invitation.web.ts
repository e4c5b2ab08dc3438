import { setStringAsync } from 'expo-clipboard';
import { toastDone, toastProblem } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';

/** Not every browser has a share sheet, and all have a clipboard. */
export async function shareInvitation(message: string): Promise<void> {
  if (await setStringAsync(message)) toastDone(t('settings.invite.copied'));
  else toastProblem(t('settings.invite.notCopied'));
}
