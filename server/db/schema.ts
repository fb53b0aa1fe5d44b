import type { Kysely, Transaction } from 'kysely';

/**
 * Every table. Each feature's tables.ts adds its own by augmenting this interface.
 * Instants are epoch milliseconds, booleans are `Flag`s and lists are JSON text, on both databases.
 */
export interface Tables {
  serverFacts: { name: string; value: string };
}

export type Flag = 0 | 1;
export type Db = Kysely<Tables>;
/** SQLite has one connection: inside a transaction, a query on the outer `db` would wait for ever. */
export type Trx = Transaction<Tables>;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}
