import type { ColumnBuilderCallback } from 'kysely';

export const primary: ColumnBuilderCallback = (column) => column.primaryKey().notNull();
export const required: ColumnBuilderCallback = (column) => column.notNull();

export function defaulting(value: string | number): ColumnBuilderCallback {
  return (column) => column.notNull().defaultTo(value);
}

/** The row goes when the row that it belongs to goes. */
export function belongsTo(table: string): ColumnBuilderCallback {
  return (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
}

/** The row stays, with null here, when the row that it points at goes. */
export function pointsAt(table: string): ColumnBuilderCallback {
  return (column) => column.references(`${table}.id`).onDelete('set null');
}
