import { Refusal } from '@dogear/domain';
import type { Phone } from './phone.ts';

/** Brings files into memory: from storage, or from the server where the phone has none of its own. */
export async function loadFiles({ api, copy, store }: Phone, dogIds: string[]): Promise<void> {
  await copy.files.load(dogIds);
  const { complete, drafts, files } = store.getState();
  const mayBeOnServer = (id: string) =>
    copy.dogs.get(id) ?? !(complete || files.has(id) || drafts.some((draft) => draft.id === id));

  for (const dogId of dogIds.filter((id) => !copy.files.get(id) && mayBeOnServer(id))) {
    try {
      await copy.files.offer(api.call('getFile', { dogId }).then((file) => [file]));
    } catch (error) {
      const isGone = error instanceof Refusal && ['notFound', 'deleted'].includes(error.code);
      if (!isGone) throw error;
    }
  }
}
