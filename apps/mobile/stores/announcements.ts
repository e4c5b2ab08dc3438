import { isDraftSave, type RescueEvent } from '@dogear/client';
import { subjectNameOf } from '@/lib/changes/describe';
import { reportFailure } from '@/lib/feedback/failure';
import { toastProblem } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { rootNavigation } from '@/lib/routes/routes';
import { useSession } from './session';

const review = {
  label: t('changes.toast.review'),
  onPress: () => rootNavigation.navigate('Changes'),
};
const retry = {
  label: t('common.retry'),
  onPress: () => void useSession.getState().rescue?.sync(),
};

/** Tells the user what became of a change after its form closed. */
export function announce(event: RescueEvent): void {
  switch (event.type) {
    case 'refused': {
      const reason = event.entry.refusal?.message ?? '';
      return toastProblem(
        t('changes.toast.refused', { name: subjectNameOf(event.entry), reason }),
        review,
      );
    }
    case 'notSent':
      // Someone in the middle of an intake has not asked to save anything yet.
      if (!isDraftSave(event.entry.command))
        toastProblem(t('changes.toast.notSent'), retry, review);
      return;
    case 'notice':
      return toastProblem(t('changes.toast.notice', { name: event.notice.subjectName }), review);
    case 'uploadFailed': {
      const { fileName: name, failure: reason = '' } = event.upload;
      return toastProblem(t('changes.toast.uploadFailed', { name, reason }), review);
    }
    case 'fault':
      return reportFailure(event.error);
  }
}
