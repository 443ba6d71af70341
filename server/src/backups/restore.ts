import { existsSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SQLITE_FILE } from '../database/open';
import { copyObjects, fillFolder, objectKeys, tally, type Copied } from './folders';

function checkIntact(backup: Sqlite.Database): void {
  try {
    const verdict = backup.pragma('quick_check', { simple: true });
    if (verdict !== 'ok') throw new Error(String(verdict));
  } catch (cause) {
    throw new Error(`${backup.name} is damaged: ${(cause as Error).message}`, { cause });
  }
}

export async function restoreBackup(folder: string, dataDir: string): Promise<Copied> {
  const path = join(folder, SQLITE_FILE);
  if (!existsSync(path)) throw new Error(`${folder} is not a finished backup: it has no database.`);
  const backup = new Sqlite(path, { readonly: true });
  return fillFolder(dataDir, async (databasePath) => {
    checkIntact(backup);
    const keys = objectKeys(backup);
    const copied = new Set(await copyObjects(folder, dataDir, keys));
    await backup.backup(databasePath);
    return tally(folder, keys, copied);
  }).finally(() => backup.close());
}
