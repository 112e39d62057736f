import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

class Slot {
  constructor(readonly index: number) {}
}

/**
 * A query that is built and compiled once for each number of arguments, not on every call. `build` gets
 * stand-ins for the arguments, so it may only pass them on as values.
 */
export function prepared<Args extends (string | number | null)[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>[]>();
  return async (db, ...args) => {
    const executor = db.getExecutor();
    if (!byDialect.has(executor.adapter)) byDialect.set(executor.adapter, []);
    const slots = (): Args => args.map((_, index) => new Slot(index)) as unknown as Args;
    const query = (byDialect.get(executor.adapter)![args.length] ??= build(db, ...slots()).compile());
    const parameters = query.parameters.map((value) => (value instanceof Slot ? args[value.index] : value));
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

export function recordsOf<T>(rows: { record: string | null }[]): T[] {
  return rows.flatMap(({ record }) => (record === null ? [] : [JSON.parse(record) as T]));
}

export function recordOf<T>(rows: { record: string | null }[]): T | undefined {
  return recordsOf<T>(rows)[0];
}
