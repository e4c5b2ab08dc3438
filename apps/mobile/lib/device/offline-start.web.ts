import { Workbox } from 'workbox-window';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';

/** Has the browser keep the built web app, so that it opens with no signal. */
export function keepAppOnDevice(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workbox = new Workbox('/app/service-worker.js');

  function switchRelease() {
    workbox.addEventListener('controlling', () => location.reload());
    workbox.messageSkipWaiting();
  }
  // A reload could interrupt a form. Unasked, the browser switches once the app is closed.
  workbox.addEventListener('waiting', () => {
    toastDone(t('common.newRelease.ready'), {
      label: t('common.newRelease.reload'),
      onPress: switchRelease,
    });
  });
  workbox.register().catch((error) => console.warn('Dogear will not open offline.', error));
}
