import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './schema';

/**
 * For the queries that nearly every request makes, where building the SQL costs more than running
 * it. `build` is called once, with stand-ins for the ids, so it must not look at them.
 */
export function precompiled<Ids extends string[], Found>(
  build: (db: Db, ...ids: Ids) => Compilable<Found>,
): (db: Db, ...ids: Ids) => Promise<Found[]> {
  // One process can have databases of both kinds open, and their SQL differs.
  const byDialect = new WeakMap<object, CompiledQuery<Found>>();

  return async (db, ...ids) => {
    const standIns = ids.map((_, index) => `\0${index}`) as Ids;
    const { adapter } = db.getExecutor();
    const query = byDialect.get(adapter) ?? build(db, ...standIns).compile();
    byDialect.set(adapter, query);
    const parameters = query.parameters.map(
      (value) => ids[standIns.indexOf(value as string)] ?? value,
    );
    return (await db.executeQuery<Found>({ ...query, parameters })).rows;
  };
}
