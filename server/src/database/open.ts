import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import { badSetting, type Settings } from '../settings';
import { migrate } from './migrate';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

export const SQLITE_FILE = 'records.sqlite';

/** For commands that must not start an empty database in a mistyped folder. */
export function existingSqliteFile(dataDir: string): string {
  const path = join(dataDir, SQLITE_FILE);
  if (existsSync(path)) return path;
  throw new Error(`Check DATA_DIR: ${dataDir} holds no records.`);
}

type Storage = Pick<Settings, 'dataDir' | 'databaseUrl'>;

async function connect(
  { dataDir, databaseUrl }: Storage,
  { isPatient = false } = {}
): Promise<Database> {
  const dialect = databaseUrl
    ? (await import('./postgres')).postgresDialect(databaseUrl, isPatient)
    : sqliteDialect(join(dataDir, SQLITE_FILE));
  return new Kysely<Tables>({ dialect });
}

/** Opens the configured database, creating it or bringing it up to date. */
export async function openDatabase(storage: Storage): Promise<Database> {
  const { dataDir, databaseUrl } = storage;
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => access(dataDir, constants.W_OK))
    .catch((error) => Promise.reject(badSetting('DATA_DIR', error)));
  // Indexing years of records can take far longer than any request may.
  const migrating = await connect(storage, { isPatient: true });
  try {
    await migrate(migrating);
  } catch (error) {
    throw badSetting(databaseUrl ? 'DATABASE_URL' : `DATA_DIR (${dataDir})`, error);
  } finally {
    await migrating.destroy();
  }
  return connect(storage);
}
