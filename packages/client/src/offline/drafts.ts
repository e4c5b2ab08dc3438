import { addsToFile, type Command, type RawAnswers, type SyncPage } from '@dogear/domain';
import { union } from 'es-toolkit/array';
import type { Phone } from './phone.ts';
import { dogIdsIn } from './publish.ts';
import { isEmptyDraft } from './shown-draft.ts';
import type { LocalDraft } from './state.ts';

const EMPTY_DRAFT_KEPT_MS = 12 * 60 * 60 * 1000;

type DraftSave = Extract<Command, { type: 'createDog' }>;

export const isDraftSave = (command: Command): command is DraftSave =>
  command.type === 'createDog' && command.body.draft === true;

/** Shows the draft at once, because the next keystroke builds on it, and then writes it. */
export function keepDraft({ drafts, stamp }: Phone, draft: Omit<LocalDraft, 'at'>): Promise<void> {
  const stamped = [{ ...draft, at: stamp() }];
  drafts.show(stamped);
  return drafts.write(stamped);
}

/** Saves the wizard's step and the answers that just changed. */
export function typeIntoDraft(phone: Phone, id: string, step: number, changed: RawAnswers) {
  const draft = phone.drafts.find(id);
  return keepDraft(phone, {
    ...draft,
    id,
    step,
    answers: { ...draft?.answers, ...changed },
    unshared: union(draft?.unshared ?? [], Object.keys(changed)),
  });
}

/** The answers of a save that had no effect on the server are this phone's alone again. */
export async function unshareAnswers(phone: Phone, save: DraftSave): Promise<void> {
  const draft = phone.drafts.find(save.dogId);
  const carried = Object.keys(save.body.intake?.answers ?? {});
  if (draft) await keepDraft(phone, { ...draft, unshared: union(draft.unshared, carried) });
}

/** A draft that the server would not take, as when a teammate discarded it, stays this phone's own. */
export async function takeBackDraftSave(phone: Phone, entryId: string, save: DraftSave) {
  await unshareAnswers(phone, save);
  await phone.queue.remove([entryId]);
}

/** Lets go of drafts that were finished or discarded elsewhere, unless that would lose something. */
export async function dropSettledDrafts(phone: Phone, page: SyncPage): Promise<void> {
  const { drafts, queue, uploads } = phone;
  for (const { id } of drafts.all()) {
    const draft = drafts.find(id);
    if (!draft) continue;
    const unsent = draft.unshared.length > 0 || dogIdsIn(queue.all()).includes(id);
    const finished = page.files.find(({ dog }) => dog.id === id && !dog.draft);
    if (finished) {
      // Whoever finished it offline may never have seen what this phone shared.
      const needed = unsent || addsToFile(finished, draft.answers, phone.today());
      if (!needed) await drafts.remove([id]);
    } else if (page.gone.some((gone) => gone.id === id)) {
      const needed = unsent || uploads.all().some(({ dogId }) => dogId === id);
      await (needed ? keepDraft(phone, { ...draft, discarded: true }) : drafts.remove([id]));
    }
  }
}

/** An empty draft keeps its user's place through an interruption, and is no use the next day. */
export function dropEmptyDrafts({ drafts, store, device }: Phone): Promise<void> {
  const isStale = ({ at }: LocalDraft) =>
    device.now().getTime() - Date.parse(at) > EMPTY_DRAFT_KEPT_MS;
  const empty = drafts.all().filter((draft) => isEmptyDraft(store.getState(), draft));
  return drafts.remove(empty.filter(isStale).map(({ id }) => id));
}
