import { invalid, sortByKey, type Page, type PageQuery } from '@landlord-tenant/domain';
import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import * as z from 'zod';

export interface PageOrder<Schema, Table extends keyof Schema, Row> {
  /** Text columns that are never null and together are unique: end with the id. */
  by: StringReference<Schema, Table>[];
  direction: 'asc' | 'desc';
  /** A row's values in those columns. */
  position: (row: Row) => string[];
}

function readCursor(cursor: string, length: number): string[] {
  try {
    const position = z.array(z.string().regex(/^[^\0]*$/)).length(length);
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'This cursor is not one that this list gave out.');
  }
}

/** Pages by position, so a page costs the same at any depth and writes between pages skip nothing. */
export async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, limit }: PageQuery,
  { by, direction, position }: PageOrder<Schema, Table, Row>
): Promise<Page<Row>> {
  let ordered = by.reduce((so, column) => so.orderBy(sql.ref(column), direction), query);
  if (cursor) {
    const columns = sql.join(by.map((column) => sql.ref(column)));
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    const values = sql.join(readCursor(cursor, by.length));
    ordered = ordered.where(sql<SqlBool>`(${columns}) ${beyond} (${values})`);
  }
  // SQLite plans a query afresh on every run if its limit is a parameter.
  const rows = (await ordered.limit(sql.lit(limit + 1)).execute()) as Row[];
  return cutPage(rows, limit, position);
}

/** For a list that is worked out, not read. Keys are unique, and give the order. */
export function pageInMemory<Item>(
  items: Item[],
  { cursor, limit }: PageQuery,
  keyOf: (item: Item) => string
): Page<Item> {
  const [after = ''] = cursor ? readCursor(cursor, 1) : [];
  const beyond = items.filter((item) => keyOf(item) > after);
  return cutPage(sortByKey(beyond, keyOf), limit, (item) => [keyOf(item)]);
}

function cutPage<Row>(rows: Row[], limit: number, position: (row: Row) => string[]): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next_cursor: last ? Buffer.from(JSON.stringify(position(last))).toString('base64url') : null,
  };
}
