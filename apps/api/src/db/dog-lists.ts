import {
  countStatuses,
  dogStatuses,
  searchTermsOf,
  type AlertSource,
  type DogFilter,
  type DogStatus,
  type StatusCounts,
} from '@dogear/domain';
import { sql } from 'kysely';
import { ownRows, type Scope } from './scope.ts';
import { contains, jsonArray, startsWith, type PageWanted } from './stored-text.ts';

export interface DogSearch extends PageWanted {
  status?: DogFilter;
  q?: string;
}

/** The domain's `searchDogs`, in SQL. An exact name sorts before the longer ones that start with it. */
export async function searchDogsJson(scope: Scope, { status, q = '', limit, offset }: DogSearch) {
  const { text, chip } = searchTermsOf(q);
  const matches = ownRows(scope, 'dogs')
    .$if(text !== '', (dogs) =>
      dogs.where(({ or }) =>
        or([
          contains('nameKey', text),
          contains('breedKey', text),
          ...(chip ? [contains('chipKey', chip)] : []),
        ]),
      ),
    )
    .where('listing', 'in', status ? [status] : dogStatuses);
  const byName = sql`"nameOrder", id`;
  const order = text ? sql`${startsWith('nameKey', text)} desc, ${byName}` : byName;

  const rows = await matches.select('dog').orderBy(order).limit(limit).offset(offset).execute();
  const { total } =
    offset === 0 && rows.length < limit
      ? { total: rows.length }
      : await matches.select(({ fn }) => fn.countAll().as('total')).executeTakeFirstOrThrow();
  return { json: jsonArray(rows.map(({ dog }) => dog)), total: Number(total) };
}

const inNameOrder = (scope: Scope) => ownRows(scope, 'dogs').orderBy('nameOrder').orderBy('id');

export async function draftsJson(scope: Scope): Promise<string[]> {
  const rows = await inNameOrder(scope).select('dog').where('listing', '=', 'draft').execute();
  return jsonArray(rows.map(({ dog }) => dog));
}

export async function partnerViewsJson(scope: Scope): Promise<string[]> {
  const rows = await inNameOrder(scope)
    .select('partnerView')
    .where('partnerView', 'is not', null)
    .execute();
  return jsonArray(rows.map(({ partnerView }) => partnerView));
}

export async function statusCountsOf(scope: Scope): Promise<StatusCounts> {
  const rows = await ownRows(scope, 'dogs')
    .select(({ fn }) => ['listing', fn.countAll().as('count')])
    .where('listing', 'in', dogStatuses)
    .$narrowType<{ listing: DogStatus }>()
    .groupBy('listing')
    .execute();
  const counts = countStatuses([]);
  for (const { listing, count } of rows) counts[listing] = Number(count);
  return counts;
}

export async function alertSourcesOf(scope: Scope): Promise<AlertSource[]> {
  const rows = await ownRows(scope, 'dogs')
    .select('alertSource')
    .where('alertSource', 'is not', null)
    .execute();
  return JSON.parse(jsonArray(rows.map(({ alertSource }) => alertSource)).join(''));
}
