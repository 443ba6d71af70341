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

/** Opens the configured database, creating it or bringing it up to date. */
export async function openDatabase({
  dataDir,
  databaseUrl,
}: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<Database> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => access(dataDir, constants.W_OK))
    .catch((error) => Promise.reject(badSetting('DATA_DIR', error)));
  const dialect = databaseUrl
    ? (await import('./postgres')).postgresDialect(databaseUrl)
    : sqliteDialect(join(dataDir, SQLITE_FILE));
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw badSetting(databaseUrl ? 'DATABASE_URL' : `DATA_DIR (${dataDir})`, error);
  }
  return db;
}
