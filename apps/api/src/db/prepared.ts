import { mapValues } from 'es-toolkit/object';
import type { Compilable, CompiledQuery } from 'kysely';
import { isPostgres, type Database } from './tables.ts';

/** By their SQL. PostgreSQL plans a named statement once for each connection. */
export const statementNames = new Map<string, string>();

/**
 * For the queries of almost every request, which take longer to build than to run. `build` is
 * called once for each `shape`, with stand-ins for the values, so it must not look at them.
 */
export function prepared<Values extends object, Row, Shape extends unknown[]>(
  build: (db: Database, values: Values, ...shape: Shape) => Compilable<Row>,
) {
  const queries = new Map<string, CompiledQuery<Row>>();

  return (db: Database, values: Values, ...shape: Shape) => {
    const key = `${isPostgres(db)} ${Object.keys(values)} ${shape}`;
    let query = queries.get(key);
    if (!query) {
      const standIns = mapValues(values, (_, name) => Symbol(String(name)));
      query = build(db, standIns as Values, ...shape).compile();
      queries.set(key, query);
      if (!statementNames.has(query.sql)) statementNames.set(query.sql, `s${statementNames.size}`);
    }
    const parameters = query.parameters.map((given) =>
      typeof given === 'symbol' ? values[given.description as keyof Values] : given,
    );
    return db.executeQuery<Row>({ ...query, parameters });
  };
}
