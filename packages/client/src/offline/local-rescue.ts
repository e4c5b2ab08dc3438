import type { DocumentLabel, ProfilePatch, RawAnswers } from '@dogear/domain';
import { shareDraft } from './draft-sharing.ts';
import { dropEmptyDrafts, typeIntoDraft } from './drafts.ts';
import type { Edit } from './edit.ts';
import { loadFiles } from './load-files.ts';
import { oneAtATime } from './one-at-a-time.ts';
import { openPhone, type PhoneOptions } from './phone.ts';
import { dogIdsIn, publish } from './publish.ts';
import { discardEntry, queueEdits, retryEntry } from './queueing.ts';
import { wipeShelf } from './shelf.ts';
import { createSync, setReach } from './syncing.ts';
import {
  addUploads,
  dropUploads,
  relabelUpload,
  removeUpload,
  retryUpload,
  type NewUpload,
} from './uploads.ts';

const endedDraftIds = (edits: Edit[]) =>
  edits.flatMap((edit) =>
    edit.type === 'finishIntake' || edit.type === 'discardDraft' ? [edit.dogId] : [],
  );

/** A phone's copy of its rescue. Screens read `store`, and none of its edits waits for the network. */
export async function openLocalRescue(options: PhoneOptions) {
  const phone = await openPhone(options);
  const stored = phone.copy.dogs.values();
  const queuedIds = dogIdsIn(phone.queue.all());
  const draftIds = stored.filter((dog) => dog.draft).map(({ id }) => id);
  await phone.copy.files.load([...queuedIds, ...draftIds]);
  publish(phone, [...stored.map(({ id }) => id), ...queuedIds]);
  await dropEmptyDrafts(phone);

  const sync = createSync(phone);
  const inTurn = oneAtATime();
  async function thenSync(change: () => Promise<void>): Promise<void> {
    await inTurn(change);
    // The screen shows the change first.
    setTimeout(sync);
  }

  async function close(): Promise<void> {
    phone.closed = true;
    await phone.shelf.close();
  }

  return {
    store: phone.store,
    sync,
    markOffline: () => setReach(phone, 'offline'),

    /** Puts a dog's file in `store`. Rejects if only the server has it and cannot be reached. */
    async loadFile(dogId: string): Promise<void> {
      await loadFiles(phone, [dogId]);
      publish(phone, [dogId]);
    },

    /** Puts a dog's file in `store` if this phone has it, and never asks the server. */
    async loadStoredFile(dogId: string): Promise<void> {
      await phone.copy.files.load([dogId]);
      if (phone.copy.files.get(dogId)) publish(phone, [dogId]);
    },

    /** Queues edits, all or none, and resolves once they are on disk. Rejects with a `Refusal`. */
    submit: (edits: Edit | Edit[], replaces?: string) =>
      thenSync(async () => {
        await queueEdits(phone, [edits].flat(), replaces);
        await phone.drafts.remove(endedDraftIds([edits].flat()));
      }),
    retryEntry: (id: string) => thenSync(() => retryEntry(phone, id)),
    discardEntry: (id: string) => thenSync(() => discardEntry(phone, id)),
    dismissNotice: (id: string) => phone.notices.remove([id]),

    typeIntoDraft: (id: string, step: number, changed: RawAnswers) =>
      typeIntoDraft(phone, id, step, changed),
    shareDraft: (id: string, profile: ProfilePatch) =>
      thenSync(() => shareDraft(phone, id, profile)),
    /** Drops a draft that was never shared. A shared one ends with a `discardDraft` edit. */
    forgetDraft: (id: string) => phone.drafts.remove([id]),

    addUploads: (uploads: NewUpload[]) => thenSync(() => addUploads(phone, uploads)),
    retryUpload: (id: string) => thenSync(() => retryUpload(phone, id)),
    relabelUpload: (id: string, label: DocumentLabel) =>
      thenSync(() => relabelUpload(phone, id, label)),
    removeUpload: (id: string) => thenSync(() => removeUpload(phone, id)),

    /** Stops all work and leaves what is stored. */
    close,
    /** Stops all work and deletes what is stored, unsent work too. */
    async wipe(): Promise<void> {
      phone.closed = true;
      await dropUploads(phone, phone.uploads.all());
      await close();
      await wipeShelf(options.device.storage, options.member);
    },
  };
}

export type LocalRescue = Awaited<ReturnType<typeof openLocalRescue>>;
