import { resolve } from 'node:path';
import { backUp } from '../backups/back-up';
import type { Copied } from '../backups/folders';
import { restoreBackup } from '../backups/restore';
import type { Settings } from '../settings';

function sqliteFolder({ dataDir, databaseUrl }: Settings): string {
  if (!databaseUrl) return dataDir;
  throw new Error(
    'DATABASE_URL is set, and this command is for SQLite. With PostgreSQL, use pg_dump and ' +
      'pg_restore, and copy the files folder: see docs/self-hosting.md.'
  );
}

/** A file that is already lost is no reason to go without a copy of the rest, but it is a failure. */
function report({ fileCount, missing }: Copied, folder: string): void {
  const files = fileCount === 1 ? '1 file' : `${fileCount} files`;
  console.log(`Copied the database and ${files} to ${resolve(folder)}`);
  if (missing.length > 0) throw new Error(['These files were missing:', ...missing].join('\n'));
}

export async function runBackup(settings: Settings, folder: string): Promise<void> {
  report(await backUp(sqliteFolder(settings), folder), folder);
}

export async function runRestore(settings: Settings, folder: string): Promise<void> {
  report(await restoreBackup(folder, sqliteFolder(settings)), settings.dataDir);
}
