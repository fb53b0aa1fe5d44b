import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Dialect, SqliteDialectConfig, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

class WriteFirstDriver extends SqliteDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly database: Database.Database,
  ) {
    super(config);
  }

  /** On a full disk SQLite has rolled back already, and a second rollback's error would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }

  /** Takes the write lock up front: a deferred transaction fails at once if an admin command wrote meanwhile. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can roll schema changes back, so migrations run in one transaction as on PostgreSQL. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const connection = new Database(file, { timeout: 30_000 });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Without this, erased text stays readable in the file's free pages.
  connection.pragma('secure_delete = ON');
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (sql) => connection.prepare(sql) as SqliteStatement,
  });
  const config = {
    database: { prepare: (sql: string) => statements.memo(sql), close: () => connection.close() },
  };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new WriteFirstDriver(config, connection);
  dialect.createAdapter = () => new TransactionalDdlAdapter();
  return dialect;
}
