import { Refusal, type SyncPage } from '@dogear/domain';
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

async function takePage(phone: Phone, page: SyncPage, arrived: Set<string>): Promise<void> {
  const { copy, queue, uploads, store } = phone;
  const clockOffsetMs = Date.parse(page.now) - phone.device.now().getTime();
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

/** Takes one page of what changed, and says whether there is more. */
export async function pullPage(phone: Phone): Promise<boolean> {
  const takenBefore = new Set(phone.acknowledged);
  const page = await phone.api.call('sync', { query: { since: phone.copy.position().cursor } });
  await takePage(phone, page, page.more ? new Set() : takenBefore);
  return page.more;
}
