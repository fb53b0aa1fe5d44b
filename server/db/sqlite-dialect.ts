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

/** Fetches rows as lists and names their values here, which takes a third less time than the driver's objects. */
function withQuickRows(statement: Database.Statement<unknown[], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values: unknown[]): unknown {
    const row = { ...blank };
    for (let column = 0; column < names.length; column++) row[names[column]!] = values[column];
    return row;
  }
  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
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
    memoMethod: (sql) => withQuickRows(connection.prepare(sql)),
  });
  function prepare(sql: string): SqliteStatement {
    // A kept statement remembers its columns, which a migration may change.
    if (sql.startsWith('alter ') || sql.startsWith('drop ')) statements.clear();
    return statements.memo(sql);
  }
  const config = {
    database: { prepare, close: () => connection.close() },
  };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new WriteFirstDriver(config, connection);
  dialect.createAdapter = () => new TransactionalDdlAdapter();
  return dialect;
}
