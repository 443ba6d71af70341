import { DEFAULT_MIGRATION_TABLE, Migrator, type Migration } from 'kysely';
import { firstRelease } from './migrations/001-first-release';
import { unconfirmedLogs } from './migrations/002-unconfirmed-logs';
import { lighterLogs } from './migrations/003-lighter-logs';
import type { Database } from './tables';

/** Run in the order of their names. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-first-release': firstRelease,
  '002-unconfirmed-logs': unconfirmedLogs,
  '003-lighter-logs': lighterLogs,
};

async function isFromNewerRelease(db: Database): Promise<boolean> {
  const applied = await db
    .withTables<{ [DEFAULT_MIGRATION_TABLE]: { name: string } }>()
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select('name')
    .execute()
    .catch(() => []);
  return applied.some(({ name }) => !(name in MIGRATIONS));
}

export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  if (await isFromNewerRelease(db)) {
    throw new Error('This database was written by a newer release. Upgrade the server to open it.');
  }
  throw error;
}
