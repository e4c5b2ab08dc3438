import { Workbox } from 'workbox-window';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';

// The browser puts a switch off for as long as the old release is being asked for files.
const FIRST_SCREEN_LOADS_MS = 700;

/** Has the browser keep the built web app, so that it opens with no signal. */
export function keepAppOnDevice(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workbox = new Workbox('/app/service-worker.js');

  function switchRelease() {
    workbox.addEventListener('controlling', () => location.reload());
    workbox.messageSkipWaiting();
  }
  // Only at the start is it certain that a reload interrupts no form.
  workbox.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
    if (wasWaitingBeforeRegister) return setTimeout(switchRelease, FIRST_SCREEN_LOADS_MS);
    toastDone(t('common.newRelease.ready'), {
      label: t('common.newRelease.reload'),
      onPress: switchRelease,
    });
  });
  workbox.register().catch((error) => console.warn('Dogear will not open offline.', error));
}
