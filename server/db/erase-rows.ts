import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import { isPostgres } from './portable';
import type { Db } from './schema';

const ROWS_AT_ONCE = 500;

export interface ForeignKey {
  table: string;
  column: string;
  parent: string;
  parentColumn: string;
  onDelete: string;
}

const SQLITE_KEYS = sql<ForeignKey>`
  select t.name as "table", k."from" as "column", k."table" as "parent", k."to" as "parentColumn",
    k.on_delete as "onDelete"
  from sqlite_master t, pragma_foreign_key_list(t.name) k
  where t.type = 'table' group by t.name, k.id having count(*) = 1`;

const POSTGRES_KEYS = sql<ForeignKey>`
  select t.relname as "table", c.attname as "column", p.relname as "parent", pc.attname as "parentColumn",
    case k.confdeltype when 'c' then 'CASCADE' when 'n' then 'SET NULL' else 'NO ACTION' end as "onDelete"
  from pg_constraint k
  join pg_class t on t.oid = k.conrelid
  join pg_class p on p.oid = k.confrelid
  join pg_attribute c on c.attrelid = t.oid and c.attnum = k.conkey[1]
  join pg_attribute pc on pc.attrelid = p.oid and pc.attnum = k.confkey[1]
  where k.contype = 'f' and cardinality(k.conkey) = 1 and pg_table_is_visible(t.oid)`;

/** The schema's one-column foreign keys. */
export async function foreignKeysOf(db: Db): Promise<ForeignKey[]> {
  return (await (isPostgres(db) ? POSTGRES_KEYS : SQLITE_KEYS).execute(db)).rows;
}

/**
 * Does what deleting the row would, but a few rows at a time and from the leaves up:
 * one cascade through a long history would hold SQLite's only connection for seconds.
 */
export async function eraseRowInChunks(
  db: Db,
  table: string,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  const keys = await foreignKeysOf(db);

  async function repeat(
    change: RawBuilder<unknown>,
    from: string,
    which: RawBuilder<unknown>,
  ): Promise<void> {
    const rest = sql`from ${sql.table(from)} where ${which} limit ${ROWS_AT_ONCE}`;
    const chunk = isPostgres(db)
      ? sql`ctid = any(array(select ctid ${rest}))`
      : sql`rowid in (select rowid ${rest})`;
    while ((await sql`${change} where ${chunk}`.execute(db)).numAffectedRows) {
      await letOthersRun();
      signal.throwIfAborted();
    }
  }

  async function erase(from: string, which: RawBuilder<unknown>, above: string[]): Promise<void> {
    const path = [...above, from];
    for (const key of keys.filter(({ parent, table: child }) => parent === from && !path.includes(child))) {
      const column = sql.ref(key.column);
      const children = sql`${column} in (select ${sql.ref(key.parentColumn)} from ${sql.table(from)} where ${which})`;
      if (key.onDelete === 'CASCADE') await erase(key.table, children, path);
      if (key.onDelete === 'SET NULL')
        await repeat(sql`update ${sql.table(key.table)} set ${column} = null`, key.table, children);
    }
    await repeat(sql`delete from ${sql.table(from)}`, from, which);
  }

  await erase(table, sql`"id" = ${id}`, []);
}

/** SQLite's write-ahead log still holds erased pages. Throws, without waiting, while another program reads it. */
export async function emptyWriteAheadLog(db: Db): Promise<void> {
  if (isPostgres(db)) return;
  await db.connection().execute(async (connection) => {
    const [usual] = (await sql<{ timeout: number }>`pragma busy_timeout`.execute(connection)).rows;
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(connection);
      if (rows[0]?.busy) throw new Error('Another program is using the database.');
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(usual?.timeout ?? 0)}`.execute(connection);
    }
  });
}
