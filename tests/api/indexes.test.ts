import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { foreignKeysOf } from '@/server/db/erase-rows';
import { isPostgres } from '@/server/db/portable';
import { useServer } from '@/tests/support/server';

const server = useServer();

const SQLITE_LEADS = sql<{ lead: string }>`
  select t.name || '.' || c.name as "lead"
  from sqlite_master t, pragma_index_list(t.name) i, pragma_index_info(i.name) c
  where t.type = 'table' and c.seqno = 0 and not i.partial`;
const POSTGRES_LEADS = sql<{ lead: string }>`
  select t.relname || '.' || c.attname as "lead" from pg_index i
  join pg_class t on t.oid = i.indrelid
  join pg_attribute c on c.attrelid = t.oid and c.attnum = i.indkey[0]
  where i.indpred is null`;

test('every foreign key leads an index, so that no deletion reads a whole table', async () => {
  const { rows } = await (isPostgres(server.db) ? POSTGRES_LEADS : SQLITE_LEADS).execute(server.db);
  const leads = new Set(rows.map(({ lead }) => lead));
  const keys = (await foreignKeysOf(server.db)).map(({ table, column }) => `${table}.${column}`);
  expect(keys).toContain('progress.userId');
  expect(keys.filter((key) => !leads.has(key))).toEqual([]);
});
