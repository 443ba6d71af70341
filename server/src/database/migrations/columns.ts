import type { ColumnBuilderCallback, Kysely } from 'kysely';

/** A migration sees the schema as it then was, so it takes no table types. */
export type Schema = Kysely<unknown>['schema'];

export const primary: ColumnBuilderCallback = (column) => column.primaryKey().notNull();

export const required: ColumnBuilderCallback = (column) => column.notNull();

/** The row goes when the row it names does. */
export const belongsTo =
  (table: string): ColumnBuilderCallback =>
  (column) =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

export const mayBelongTo =
  (table: string): ColumnBuilderCallback =>
  (column) =>
    column.references(`${table}.id`).onDelete('cascade');

/** The row outlives the row it names. */
export const mentions =
  (table: string): ColumnBuilderCallback =>
  (column) =>
    column.references(`${table}.id`).onDelete('set null');

export async function addIndexes(
  schema: Schema,
  table: string,
  indexes: string[][]
): Promise<void> {
  for (const columns of indexes) {
    await schema
      .createIndex(`${table}_by_${columns.join('_')}`)
      .on(table)
      .columns(columns)
      .execute();
  }
}
