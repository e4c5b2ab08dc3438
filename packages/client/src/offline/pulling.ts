import { Refusal, type SyncPage } from '@dogear/domain';
import { noop } from 'es-toolkit/function';
import { dropSettledDrafts } from './drafts.ts';
import { overridesIn, overruledIn, tell } from './notices.ts';
import type { Phone } from './phone.ts';
import { dogIdsIn, publish } from './publish.ts';
import { dropUploads } from './uploads.ts';

/** The account may have left this rescue for another, which must get none of this one's edits. */
export function requireSameRescue({ store }: Phone, rescueId: string | null): void {
  if (rescueId !== store.getState().member.rescueId) {
    throw new Refusal('noRescue', 'You are no longer a member of this rescue.');
  }
}

const isEmpty = (page: SyncPage) =>
  !page.reset && !page.team && [page.files, page.fosters, page.runs, page.gone].flat().length === 0;

interface Answer {
  page: SyncPage;
  clockOffsetMs: number;
  /** The entries and uploads whose results the copy holds once it has this page. */
  arrived: Set<string>;
}

async function askForPage({ api, acknowledged, device }: Phone, since?: string): Promise<Answer> {
  const takenBefore = [...acknowledged];
  const page = await api.call('sync', { query: { since } });
  const clockOffsetMs = Date.parse(page.now) - device.now().getTime();
  return { page, clockOffsetMs, arrived: new Set(page.more ? [] : takenBefore) };
}

async function takePage(phone: Phone, { page, clockOffsetMs, arrived }: Answer): Promise<void> {
  const { copy, queue, uploads, store } = phone;
  if (page.team) requireSameRescue(phone, page.team.rescue.id);
  await tell(phone, [...overridesIn(phone, page), ...overruledIn(phone, page)]);

  const settled = queue.all().filter(({ id }) => arrived.has(id));
  const goneIds = copy.receive(page);
  if (page.reset) store.setState({ complete: false });
  if (!isEmpty(page) || settled.length > 0) {
    const dogIds = [...goneIds, ...page.files.map(({ dog }) => dog.id), ...dogIdsIn(settled)];
    publish(
      phone,
      dogIds,
      queue.all().filter(({ id }) => !arrived.has(id)),
    );
  }
  await copy.save(page, goneIds, clockOffsetMs);
  const { complete } = copy.position();
  if (complete !== store.getState().complete) store.setState({ complete });

  // An entry leaves only now that the stored copy holds its result.
  await queue.remove(settled.map(({ id }) => id));
  if (settled.length > 0) publish(phone, dogIdsIn(settled));
  await dropUploads(
    phone,
    uploads.all().filter(({ id }) => arrived.has(id)),
  );
  for (const id of arrived) phone.acknowledged.delete(id);
  await dropSettledDrafts(phone, page);
}

/** Takes all that changed, page by page. The next page downloads while this one is stored. */
export async function pull(phone: Phone, onProgress: () => void): Promise<void> {
  let answer = await askForPage(phone, phone.copy.position().cursor);
  while (answer.page.more) {
    const next = askForPage(phone, answer.page.cursor);
    // Its failure is thrown below, once this page is stored.
    next.catch(noop);
    await takePage(phone, answer);
    onProgress();
    answer = await next;
  }
  await takePage(phone, answer);
}
