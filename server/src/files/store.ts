// The bytes on disk. A file is synced before its record is written and removed after its record is
// gone, so no record lacks its file. In between, `loose_files` lists it, so no crash strands it.
import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import type { Filter, Trx } from '../database/tables';
import { reportingFaults } from '../faults';
import type { Services } from '../http/context';

export const FILES_FOLDER = 'files';

/** Far longer than any upload lasts. */
const UPLOAD_GRACE_MS = 86_400_000;
/** Sorts before every timestamp. */
const AT_ONCE = '0';
const REMOVALS_PER_ROUND = 200;

type Store = Pick<Services, 'db' | 'dataDir' | 'clock'>;

export function objectPath({ dataDir }: Pick<Store, 'dataDir'>, key: string): string {
  return join(dataDir, FILES_FOLDER, key.slice(0, 2), key);
}

export async function syncToDisk(path: string): Promise<void> {
  // Windows can sync neither a folder nor a file that is open only for reading.
  if (process.platform === 'win32') return;
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** Returns the size in bytes. */
export async function writeObject(
  store: Store,
  key: string,
  bytes: AsyncIterable<Buffer>
): Promise<number> {
  const path = objectPath(store, key);
  const folder = dirname(path);
  const isNewFolder = await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(path, bytes, { flag: 'wx', mode: 0o600, flush: true });
  const changed = isNewFolder ? [folder, dirname(folder), store.dataDir] : [folder];
  await Promise.all(changed.map(syncToDisk));
  return (await stat(path)).size;
}

/** Lends a new key. Whatever is written under it is removed, unless `keepObject` commits. */
export async function withNewObject<Result>(
  store: Store,
  work: (key: string) => Promise<Result>
): Promise<Result> {
  const object_key = randomUUID();
  const remove_after = new Date(store.clock().getTime() + UPLOAD_GRACE_MS).toISOString();
  await store.db.insertInto('loose_files').values({ object_key, remove_after }).execute();
  try {
    return await work(object_key);
  } finally {
    await reportingFaults('Removing an upload', () =>
      removeLoose(store, (eb) => eb('object_key', '=', object_key))
    );
  }
}

export async function keepObject(trx: Trx, key: string): Promise<void> {
  await trx.deleteFrom('loose_files').where('object_key', '=', key).execute();
}

/** Call it in the transaction that deletes these files' records, and `removeDiscarded` after it. */
export async function discardFiles(trx: Trx, which: Filter<'files'>): Promise<void> {
  await trx
    .insertInto('loose_files')
    .columns(['object_key', 'remove_after'])
    .expression(
      trx
        .selectFrom('files')
        .select(['object_key', sql.lit(AT_ONCE).as('remove_after')])
        .where(which)
    )
    .onConflict((row) => row.doNothing())
    .execute();
}

async function removeLoose(store: Store, which: Filter<'loose_files'>): Promise<void> {
  for (;;) {
    const loose = await store.db
      .selectFrom('loose_files')
      .select('object_key')
      .where(which)
      .limit(REMOVALS_PER_ROUND)
      .execute();
    const keys = loose.map(({ object_key }) => object_key);
    if (keys.length === 0) return;
    await Promise.all(keys.map((key) => rm(objectPath(store, key), { force: true })));
    await store.db.deleteFrom('loose_files').where('object_key', 'in', keys).execute();
  }
}

/** Never fails: what can't be removed now stays listed for the next time. */
export function removeDiscarded(store: Store): Promise<void> {
  const now = store.clock().toISOString();
  return reportingFaults('Removing deleted files', () =>
    removeLoose(store, (eb) => eb('remove_after', '<=', now))
  );
}
