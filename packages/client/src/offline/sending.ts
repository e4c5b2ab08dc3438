import { Refusal } from '@dogear/domain';
import { isDraftSave, takeBackDraftSave, unshareAnswers } from './drafts.ts';
import { tell } from './notices.ts';
import type { Phone } from './phone.ts';
import { dogIdsIn, publish } from './publish.ts';
import { holdsUp } from './queueing.ts';
import type { QueueEntry } from './state.ts';

/** A long queue is sent in batches with a pull after each, so that its count visibly falls. */
const BATCH = 50;

/** Whether the server turned down this request itself, and would again if it were only repeated. */
export const isFinalRefusal = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  !['notSignedIn', 'noRescue', 'tooFast', 'unavailable'].includes(error.code);

export function nextToSend({ queue, acknowledged, faulted }: Phone): QueueEntry | undefined {
  const stuck: QueueEntry[] = [];
  return queue.all().find((entry) => {
    const { id, refusal } = entry;
    if (acknowledged.has(id)) return false;
    const waits = refusal || faulted.has(id) || stuck.some((earlier) => holdsUp(earlier, entry));
    // Nothing is gained by waiting on an edit to something that is gone.
    if (waits && refusal?.code !== 'deleted') stuck.push(entry);
    return !waits;
  });
}

async function setAside(phone: Phone, entry: QueueEntry, refusal: Refusal): Promise<void> {
  if (refusal.code === 'serverFault') {
    phone.faulted.add(entry.id);
    if (entry.faulted) return;
    await phone.queue.put([{ ...entry, faulted: true }]);
    phone.onEvent({ type: 'notSent', entry });
  } else if (isDraftSave(entry.command)) {
    await takeBackDraftSave(phone, entry.id, entry.command);
  } else {
    const refused = { ...entry, faulted: undefined, refusal: refusal.toJSON() };
    await phone.queue.put([refused]);
    phone.onEvent({ type: 'refused', entry: refused });
  }
  publish(phone, dogIdsIn([entry]));
}

async function sendEntry(phone: Phone, entry: QueueEntry): Promise<void> {
  const { id, at, command, subjectName } = entry;
  try {
    // A command is the request of the endpoint that it names, which the types cannot follow.
    const answer: unknown = await phone.api.call(command.type, command as never, {
      idempotencyKey: id,
    });
    const { lostFields = [], draft } = (answer ?? {}) as { lostFields?: string[]; draft?: boolean };
    // A dog that a teammate has finished took none of these answers.
    if (isDraftSave(command) && draft === false) await unshareAnswers(phone, command);
    if (lostFields.length > 0) {
      await tell(phone, [{ id, at, subjectName, kind: 'lost', command, lostFields }]);
    }
    phone.acknowledged.add(id);
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    // One that faulted before may have been discarded while it was tried again.
    if (phone.queue.find(id)) await setAside(phone, entry, error);
  }
}

export async function sendBatch(phone: Phone): Promise<void> {
  for (let sent = 0; sent < BATCH && !phone.closed; sent += 1) {
    const entry = nextToSend(phone);
    if (!entry) return;
    await sendEntry(phone, entry);
  }
}
