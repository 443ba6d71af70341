// A backup is laid out as a data folder is. The database is put in place last, so a copy that was
// cut short has none and can't be taken for a whole one.
import { chmod, copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type Sqlite from 'better-sqlite3';
import { SQLITE_FILE } from '../database/open';
import { FILES_FOLDER, objectPath, syncToDisk } from '../files/store';

export interface Copied {
  fileCount: number;
  /** The paths of files that have a record but were not there to copy. */
  missing: string[];
}

export function objectKeys(database: Sqlite.Database): string[] {
  return database.prepare<[], string>('select object_key from files').pluck().all();
}

/** Copies those that exist, and returns their keys. */
export async function copyObjects(from: string, to: string, keys: string[]): Promise<string[]> {
  const copied: string[] = [];
  for (const key of keys) {
    const target = objectPath({ dataDir: to }, key);
    await mkdir(dirname(target), { recursive: true, mode: 0o700 });
    try {
      await copyFile(objectPath({ dataDir: from }, key), target);
      copied.push(key);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    }
  }
  return copied;
}

export function tally(from: string, keys: string[], copied: Set<string>): Copied {
  const missing = keys.filter((key) => !copied.has(key));
  return {
    fileCount: keys.length - missing.length,
    missing: missing.map((key) => objectPath({ dataDir: from }, key)),
  };
}

/** Has `fill` copy the files and write the database to the path given, and syncs it all. */
export async function fillFolder(
  folder: string,
  fill: (databasePath: string) => Promise<Copied>
): Promise<Copied> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = await readdir(folder);
  if (names.some((name) => name === FILES_FOLDER || name.startsWith(SQLITE_FILE))) {
    throw new Error(`${folder} already holds records, which are never overwritten.`);
  }
  const files = join(folder, FILES_FOLDER);
  const draft = join(folder, `${SQLITE_FILE}.partial`);
  // Fails for the later of two commands that were given the same folder.
  await mkdir(files, { mode: 0o700 });
  try {
    const copied = await fill(draft);
    await chmod(draft, 0o600);
    const objects = (await readdir(files, { recursive: true })).map((name) => join(files, name));
    for (const path of [...objects, files, draft]) await syncToDisk(path);
    await rename(draft, join(folder, SQLITE_FILE));
    await syncToDisk(folder);
    return copied;
  } catch (error) {
    await Promise.all([files, draft].map((path) => rm(path, { recursive: true, force: true })));
    throw error;
  }
}
