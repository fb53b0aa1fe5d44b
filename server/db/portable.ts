import { PostgresAdapter, sql, type Compilable, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from './schema';

export function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** Holds the selected rows until commit. A SQLite transaction is already the only writer. */
export function locked<Table extends keyof Tables, Row>(
  db: Db,
  query: SelectQueryBuilder<Tables, Table, Row>,
): SelectQueryBuilder<Tables, Table, Row> {
  return isPostgres(db) ? query.forNoKeyUpdate() : query;
}

/** A text column compared byte by byte, as SQLite does, whatever the locale of a PostgreSQL database. */
export function bytewise(db: Db, column: string): RawBuilder<string> {
  return isPostgres(db) ? sql`${sql.ref(column)} collate "C"` : sql`${sql.ref(column)}`;
}

/** For start-up work that servers starting together must not do twice. A killed holder's lock lifts itself. */
export async function oneServerAtATime(db: Db, work: () => Promise<void>): Promise<void> {
  if (!isPostgres(db)) return work();
  await db.transaction().execute(async (holder) => {
    await sql`select pg_advisory_xact_lock(hashtext('anime-watching-social start-up'))`.execute(holder);
    await work();
  });
}

export function isUniqueViolation(error: unknown): boolean {
  const code = (error as { code?: string } | null)?.code ?? '';
  return ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(code);
}

/** Compiles a hot query once. Callers pass its values in the order that they appear in the SQL. */
export function precompiled<Row>(query: Compilable<Row>): (db: Db, ...values: unknown[]) => Promise<Row[]> {
  const compiled = query.compile();
  return async (db, ...parameters) => (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
}

const PRECOMPILED_ROWS = 25;

/** Like `precompiled`, for a statement over a list of rows. It is compiled once for each number of them. */
export function precompiledForRows<Row>(
  queryFor: (rowCount: number) => Compilable<Row>,
): (db: Db, rows: unknown[][]) => Promise<Row[]> {
  const byRowCount: ReturnType<typeof precompiled<Row>>[] = [];
  return async (db, rows) => {
    const found: Row[] = [];
    for (const chunk of inChunks(rows, PRECOMPILED_ROWS)) {
      const run = (byRowCount[chunk.length] ??= precompiled(queryFor(chunk.length)));
      found.push(...(await run(db, ...([] as unknown[]).concat(...chunk))));
    }
    return found;
  };
}

/** Splits work so that one statement stays within both databases' limits on values. */
export function* inChunks<Item>(items: readonly Item[], size = 500): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
