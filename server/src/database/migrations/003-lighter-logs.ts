// A log goes with its tenancy, so it needs no foreign key to its unit, and deleting an account clears
// `created_by`. Each key took an index, and the two were a fifth of the cost of writing a log.
import { sql, type Migration } from 'kysely';
import { isSqlite } from '../dialect';
import type { Database } from '../tables';

const DROPPED_REFERENCES =
  / references ("units" \("id"\) on delete cascade|"accounts" \("id"\) on delete set null)/g;

/** SQLite can't drop a foreign key. The copy also gathers each property's logs in one place. */
async function rebuildOnSqlite(db: Database): Promise<void> {
  const { rows: definitions } = await sql<{ type: string; text: string }>`
    select type, sql as text from sqlite_schema where tbl_name = 'rent_logs' and sql is not null
  `.execute(db);
  const define = (wanted: string): string[] =>
    definitions.flatMap(({ type, text }) =>
      type === wanted ? text.replace(DROPPED_REFERENCES, '') : []
    );
  const { rows: columns } = await sql<{ name: string }>`pragma table_info(rent_logs)`.execute(db);

  for (const statement of [
    'alter table rent_logs rename to old_logs',
    ...define('table'),
    `insert into rent_logs (rowid, ${columns.map(({ name }) => name).join()})
      select old_logs.rowid + (
        select properties.rowid << 32 from properties join tenancies on property_id = properties.id
        where tenancies.id = old_logs.tenancy_id
      ) as place, * from old_logs order by place`,
    'drop table old_logs',
    ...define('index'),
  ]) {
    await sql.raw(statement).execute(db);
  }
}

export const lighterLogs: Migration = {
  async up(db) {
    await db.schema.dropIndex('rent_logs_by_unit_id_period_end').execute();
    await db.schema.dropIndex('rent_logs_by_created_by').execute();
    if (isSqlite(db)) return rebuildOnSqlite(db);
    await db.schema.alterTable('rent_logs').dropConstraint('rent_logs_unit_id_fkey').execute();
    await db.schema.alterTable('rent_logs').dropConstraint('rent_logs_created_by_fkey').execute();
  },
};
