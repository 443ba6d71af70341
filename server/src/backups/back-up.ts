import { rm } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { existingSqliteFile } from '../database/open';
import { objectPath } from '../files/store';
import { copyObjects, fillFolder, objectKeys, tally, type Copied } from './folders';

/** A busy server rarely lets go of the write lock, and SQLite keeps no queue for it. */
const LOCK_WAIT_MS = 120_000;

async function holdingWrites<Result>(path: string, work: () => Promise<Result>): Promise<Result> {
  const writer = new Sqlite(path, { timeout: LOCK_WAIT_MS });
  try {
    writer.exec('begin immediate');
    return await work();
  } finally {
    writer.close();
  }
}

/** Out of WAL mode, the copy is one file, and can be read from a disk that can't be written. */
function makeSelfContained(path: string): void {
  const copy = new Sqlite(path);
  copy.pragma('journal_mode = DELETE');
  copy.close();
}

/**
 * Copies the records as they stood at one instant, with exactly their files, while servers run.
 * A file never changes, and goes only after its record, so none can vanish while writes are held.
 */
export async function backUp(dataDir: string, folder: string): Promise<Copied> {
  const path = existingSqliteFile(dataDir);
  const reader = new Sqlite(path);
  const copied = new Set<string>();
  const catchUp = async (): Promise<string[]> => {
    const keys = objectKeys(reader);
    const fresh = keys.filter((key) => !copied.has(key));
    for (const key of await copyObjects(dataDir, folder, fresh)) copied.add(key);
    return keys;
  };

  return fillFolder(folder, async (databasePath) => {
    // The bulk, then what arrived meanwhile, so that next to nothing is left for the lock.
    await catchUp();
    await catchUp();
    const keys = await holdingWrites(path, () => {
      // From its first read, this transaction sees the same instant however long it lasts.
      reader.exec('begin');
      return catchUp();
    });
    await reader.backup(databasePath);
    makeSelfContained(databasePath);

    const kept = new Set(keys);
    for (const key of copied) if (!kept.has(key)) await rm(objectPath({ dataDir: folder }, key));
    return tally(dataDir, keys, copied);
  }).finally(() => reader.close());
}
