import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator } from 'kysely';
import { MIGRATIONS } from '../../src/database/migrate';
import { SQLITE_FILE } from '../../src/database/open';
import { postgresDialect } from '../../src/database/postgres';

/** Makes an empty PostgreSQL database what the release that wrote the SQLite file would have left. */
export async function moveToPostgres({ dataDir, databaseUrl }) {
  const source = new Sqlite(join(dataDir, SQLITE_FILE));
  const namesIn = (table: string) =>
    source.prepare<[], string>(`select name from ${table}`).pluck().all();
  const db = new Kysely<Record<string, object>>({ dialect: postgresDialect(databaseUrl, true) });
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db, provider }).migrateTo(namesIn('kysely_migration').sort().at(-1));

  for (const table of namesIn(`sqlite_schema where type = 'table' and name not like 'kysely%'`)) {
    const rows = source.prepare(`select * from ${table}`).all();
    if (rows.length > 0) await db.insertInto(table).values(rows).execute();
  }
  source.close();
  await db.destroy();
}
