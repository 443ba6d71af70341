import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/database/open';
import { transact } from '../src/database/transactions';
import { freshStorage } from './support/harness';

async function emptyDatabase() {
  const storage = await freshStorage();
  const [db, onlooker] = [await openDatabase(storage), await openDatabase(storage)];
  onTestFinished(async () => void (await Promise.all([db.destroy(), onlooker.destroy()])));
  const stored = async () =>
    (await onlooker.selectFrom('loose_files').selectAll().orderBy('object_key').execute()).map(
      ({ object_key }) => object_key
    );
  return { db, stored };
}

const add = (trx, object_key: string, remove_after = '') =>
  trx.insertInto('loose_files').values({ object_key, remove_after }).execute();

test('of transactions made together, one that fails undoes only itself', async () => {
  const { db, stored } = await emptyDatabase();
  const outcomes = await Promise.allSettled([
    transact(db, (trx) => add(trx, 'a').then(() => 'first')),
    transact(db, (trx) => add(trx, 'b').then(() => Promise.reject(new Error('refused')))),
    transact(db, (trx) => add(trx, 'c').then(() => add(trx, 'c'))),
    transact(db, (trx) => add(trx, 'd').then(() => 'last')),
  ]);
  expect(outcomes).toMatchObject([
    { value: 'first' },
    { reason: { message: 'refused' } },
    { reason: { message: expect.stringMatching(/unique/i) } },
    { value: 'last' },
  ]);
  expect(await stored()).toEqual(['a', 'd']);
});

describe.skipIf(process.env.TEST_DATABASE_URL)('on SQLite', () => {
  test('they share one commit, and none returns before it', async () => {
    const { db, stored } = await emptyDatabase();
    const seen = await Promise.all([
      transact(db, (trx) => add(trx, 'a')).then(stored),
      transact(db, (trx) => add(trx, 'b').then(stored)),
    ]);
    expect(seen).toEqual([['a', 'b'], []]);
  });

  test('a read never sees a write that is later undone', async () => {
    const { db } = await emptyDatabase();
    let reading;
    const writing = transact(db, async (trx) => {
      await add(trx, 'a');
      reading = db.selectFrom('loose_files').selectAll().execute();
      throw new Error('refused');
    });
    await expect(writing).rejects.toThrow('refused');
    expect(await reading).toEqual([]);
  });

  test('when the disk fills, none is acknowledged that is not stored', async () => {
    const { db, stored } = await emptyDatabase();
    await sql`pragma max_page_count = 1`.execute(db);
    const outcomes = await Promise.allSettled([
      transact(db, (trx) => add(trx, 'a')),
      transact(db, (trx) => add(trx, 'a')),
      transact(db, (trx) => add(trx, 'b', 'x'.repeat(100_000))),
      transact(db, (trx) => add(trx, 'c')),
    ]);
    // The second clashed only with the first, which was never kept.
    expect(outcomes).toMatchObject(Array(4).fill({ reason: { code: 'SQLITE_FULL' } }));
    expect(await stored()).toEqual([]);
    await transact(db, (trx) => add(trx, 'd'));
    expect(await stored()).toEqual(['d']);
  });
});
