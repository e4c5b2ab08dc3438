import type { Command, RawAnswers, SyncPage } from '@dogear/domain';
import { union } from 'es-toolkit/array';
import type { Phone } from './phone.ts';
import { dogIdsIn } from './publish.ts';
import type { LocalDraft } from './state.ts';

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
    id,
    step,
    answers: { ...draft?.answers, ...changed },
    unshared: union(draft?.unshared ?? [], Object.keys(changed)),
  });
}

/** A draft that the server would not take, as when a teammate discarded it, stays this phone's own. */
export async function takeBackDraftSave(phone: Phone, entryId: string, save: DraftSave) {
  const draft = phone.drafts.find(save.dogId);
  const carried = Object.keys(save.body.intake?.answers ?? {});
  if (draft) await keepDraft(phone, { ...draft, unshared: union(draft.unshared, carried) });
  await phone.queue.remove([entryId]);
}

/** Lets go of drafts that were finished or discarded elsewhere, unless more was typed here. */
export async function dropSettledDrafts({ drafts, queue }: Phone, page: SyncPage): Promise<void> {
  const settled = drafts
    .all()
    .filter(({ id, unshared }) => unshared.length === 0 && !dogIdsIn(queue.all()).includes(id))
    .map(({ id }) => id)
    .filter(
      (id) =>
        page.gone.some((gone) => gone.id === id) ||
        page.files.some(({ dog }) => dog.id === id && !dog.draft),
    );
  await drafts.remove(settled);
}
