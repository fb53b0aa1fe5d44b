import { sql, type Kysely } from 'kysely';
import { isPostgres } from '@/server/db/portable';
import type { Db } from '@/server/db/schema';

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

/** Within both databases' limit on the values of one statement, for tables of up to 60 columns. */
const ROWS_AT_ONCE = 500;

/** Every table of a SQLite database, each after the tables that it refers to. */
export async function tablesInOrder(sqlite: Db): Promise<string[]> {
  const ordered = new Set<string>();
  const seen = new Set<string>();
  async function visit(table: string): Promise<void> {
    if (seen.has(table)) return;
    seen.add(table);
    const parents = await sql<{
      table: string;
    }>`select "table" from pragma_foreign_key_list(${table})`.execute(sqlite);
    for (const parent of parents.rows) await visit(parent.table);
    ordered.add(table);
  }
  for (const { name } of await sqlite.introspection.getTables()) await visit(name);
  return [...ordered];
}

async function* batchesOf(source: Db, table: string): AsyncGenerator<Row[]> {
  if (isPostgres(source)) {
    await sql`declare copied no scroll cursor for select * from ${sql.table(table)}`.execute(source);
    const next = sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from copied`;
    for (let { rows } = await next.execute(source); rows.length > 0; { rows } = await next.execute(source))
      yield rows;
    await sql`close copied`.execute(source);
    return;
  }
  let batch: Row[] = [];
  for await (const row of (source as unknown as AnyDb).selectFrom(table).selectAll().stream()) {
    if (batch.push(row) < ROWS_AT_ONCE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Replaces the target's rows with the source's, all or nothing. A PostgreSQL source must be a transaction. */
export async function copyTables(source: Db, target: Db, tables: string[]): Promise<void> {
  await (target as unknown as AnyDb).transaction().execute(async (trx) => {
    if (isPostgres(target)) await sql`truncate ${sql.join(tables.map(sql.table))}`.execute(trx);
    else for (const table of [...tables].reverse()) await trx.deleteFrom(table).execute();
    for (const table of tables) {
      for await (const rows of batchesOf(source, table)) await trx.insertInto(table).values(rows).execute();
    }
  });
}
