import { join } from 'node:path';
import { Kysely, PostgresDialect, type Dialect } from 'kysely';
import type { Logger } from 'pino';
import type { Config } from '@/server/config';
import type { Db, Tables } from './schema';
import { sqliteDialect } from './sqlite-dialect';

export function sqliteFileOf(config: Config): string {
  return join(config.DATA_DIR, 'app.sqlite');
}

async function postgresDialect(connectionString: string, log: Logger): Promise<Dialect> {
  const { default: pg } = await import('pg');
  // Instants and counts are bigint columns, and all of them fit a double.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // Without listeners, a database restart would end this process.
  pool.on('error', (error) => log.warn({ reason: error.message }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}

/** Opens a SQLite file other than the install's own, for the length of `work`. */
export async function withSqliteFile(file: string, work: (db: Db) => Promise<void>): Promise<void> {
  const db = new Kysely<Tables>({ dialect: sqliteDialect(file) });
  try {
    await work(db);
  } finally {
    await db.destroy();
  }
}

export async function connectDatabase(config: Config, log: Logger): Promise<Db> {
  const dialect = config.DATABASE_URL
    ? await postgresDialect(config.DATABASE_URL, log)
    : sqliteDialect(sqliteFileOf(config));
  return new Kysely<Tables>({ dialect });
}
