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
import type { Database } from './tables.ts';

export interface DogSearch extends PageWanted {
  status?: DogFilter;
  q?: string;
}

type Dogs = ReturnType<typeof ownRows<'dogs'>>;

const pageByName = (dogs: Dogs, { limit, offset }: PageWanted) =>
  dogs.select('dog').orderBy('nameOrder').orderBy('id').limit(limit).offset(offset).execute();

/** Names that start with the text lead. One pass over the rescue's dogs gives page and total. */
function pageByRank(db: Database, dogs: Dogs, text: string, { limit, offset }: PageWanted) {
  const ranked = dogs.select(['id', 'nameOrder as place', startsWith('nameKey', text).as('leads')]);
  const order = sql`leads desc, place, id`;
  return db
    .with('matches', () => ranked)
    .with('page', (query) =>
      query.selectFrom('matches').selectAll().orderBy(order).limit(limit).offset(offset),
    )
    .selectFrom('page')
    .select(({ fn, selectFrom }) => [
      selectFrom('dogs').select('dog').whereRef('dogs.id', '=', 'page.id').as('dog'),
      selectFrom('matches').select(fn.countAll().as('count')).as('total'),
    ])
    .orderBy(order)
    .execute();
}

const countOf = async (dogs: Dogs) =>
  (await dogs.select(({ fn }) => fn.countAll().as('total')).executeTakeFirstOrThrow()).total;

/** The domain's `searchDogs`, in SQL. An exact name sorts before the longer ones that start with it. */
export async function searchDogsJson(scope: Scope, { status, q = '', ...page }: DogSearch) {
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

  const rows: { dog: string | null; total?: unknown }[] = await (text
    ? pageByRank(scope.db, matches, text, page)
    : pageByName(matches, page));
  const isWhole = page.offset === 0 && rows.length < page.limit;
  const total = isWhole ? rows.length : (rows[0]?.total ?? (await countOf(matches)));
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
