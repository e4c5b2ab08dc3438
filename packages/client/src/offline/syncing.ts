import { Refusal, Unreachable } from '@dogear/domain';
import { oneAtATime } from './one-at-a-time.ts';
import type { Phone } from './phone.ts';
import { pull, requireSameRescue } from './pulling.ts';
import { nextToSend, sendBatch } from './sending.ts';
import type { ServerReach } from './state.ts';
import { sendUploads } from './uploading.ts';
import { dropOrphanedUploads } from './uploads.ts';

/** Runs `work` once at a time. Calls made during a run share the one run that follows it. */
function lane<Result>(work: () => Promise<Result>): () => Promise<Result> {
  const inTurn = oneAtATime();
  let next: Promise<Result> | undefined;
  return () =>
    (next ??= inTurn(() => {
      next = undefined;
      return work();
    }));
}

export function setReach({ store }: Phone, reach: ServerReach): void {
  if (store.getState().reach !== reach) store.setState({ reach });
}

/** Makes the function that sends the queue, pulls and uploads. It never rejects: trouble is state. */
export function createSync(phone: Phone): () => Promise<void> {
  let membershipChecked = false;
  let restUntil = 0;

  function lostReach(reach: ServerReach): void {
    const entry = nextToSend(phone);
    const wasOnline = membershipChecked && phone.store.getState().reach === 'online';
    if (entry && wasOnline) phone.onEvent({ type: 'notSent', entry });
    membershipChecked = false;
    setReach(phone, reach);
  }

  function takeTrouble(error: unknown): false {
    if (phone.closed) return false;
    if (error instanceof Unreachable) lostReach('offline');
    else if (!(error instanceof Refusal)) phone.onEvent({ type: 'fault', error });
    else if (error.code === 'notSignedIn') phone.onEvent({ type: 'signedOut' });
    else if (error.code === 'noRescue') phone.onEvent({ type: 'removed' });
    else if (error.code !== 'tooFast') lostReach('troubled');
    else restUntil = performance.now() + (error.retryAfterSeconds ?? 1) * 1000;
    return false;
  }

  const exchangeEdits = lane(async () => {
    if (phone.closed || performance.now() < restUntil) return false;
    phone.faulted.clear();
    if (!membershipChecked && nextToSend(phone)) {
      requireSameRescue(phone, (await phone.api.call('me', {})).rescueId);
    }
    do {
      await sendBatch(phone);
      await pull(phone, () => setReach(phone, 'online'));
      membershipChecked = true;
      setReach(phone, 'online');
    } while (nextToSend(phone) && !phone.closed);
    await dropOrphanedUploads(phone);
    return true;
  });
  // Pictures have a lane of their own, so that one never holds up an edit.
  const exchangePictures = lane(() => sendUploads(phone));

  return async () => {
    const reached = await exchangeEdits().catch(takeTrouble);
    const sentPictures = reached && (await exchangePictures().catch(takeTrouble));
    if (sentPictures) await exchangeEdits().catch(takeTrouble);
  };
}
