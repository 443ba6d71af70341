import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

export const SQLITE_FILE = 'records.sqlite';

/** Opens the configured database, creating it or bringing it up to date. */
export async function openDatabase({
  dataDir,
  databaseUrl,
}: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<Database> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl
    ? (await import('./postgres')).postgresDialect(databaseUrl)
    : sqliteDialect(join(dataDir, SQLITE_FILE));
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
