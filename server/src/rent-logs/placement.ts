// SQLite stores rows in the order of their rowids. Left to count up, those would scatter a
// property's logs among everyone else's, and reading them would slow as the database grew. So each
// property takes them from a range of its own. Nothing but speed depends on where a row lies.
import { sql } from 'kysely';
import { isSqlite } from '../database/dialect';
import type { Blank } from '../database/prepared';
import type { Database } from '../database/tables';

const RANGE = 2 ** 32;
const RANGE_START = `properties.rowid * ${RANGE}`;

/** Selected from `properties`. */
export const NEXT_LOG_ROWID = `(
  select coalesce(max(rowid), ${RANGE_START}) + 1 from rent_logs
  where rowid >= ${RANGE_START} and rowid < ${RANGE_START} + ${RANGE})`;

/** What to insert with a log's columns, so that it is stored after its property's others. */
export function placementIn(db: Database, propertyId: Blank): object {
  if (!isSqlite(db)) return {};
  const property = db.selectFrom('properties').where('id', '=', propertyId);
  return { rowid: property.select(sql.raw(NEXT_LOG_ROWID).as('next')) };
}
