import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { openDatabase } from '../src/database/open';
import { freshStorage, useServer } from './support/harness';
import { rental } from './support/rentals';

test('a database from a newer release is refused', async () => {
  const storage = await freshStorage();
  const db = await openDatabase(storage);
  await sql`insert into kysely_migration values ('999-later', '2199-01-01T00:00:00.000Z')`.execute(
    db
  );
  await db.destroy();
  await expect(openDatabase(storage)).rejects.toThrow(/newer release/);
});

describe.skipIf(process.env.TEST_DATABASE_URL)('SQLite', () => {
  const server = useServer();
  const rowsOf = async (query: string) => (await sql.raw(query).execute(server.db)).rows;

  test('syncs commits and enforces foreign keys', async () => {
    expect(
      await rowsOf('select * from pragma_journal_mode, pragma_synchronous, pragma_foreign_keys')
    ).toEqual([{ journal_mode: 'wal', synchronous: 2, foreign_keys: 1 }]);
  });

  test('has an index for every foreign key, so that no deletion scans a table', async () => {
    const unindexed = await rowsOf(`
      select tables.name, keys."from"
        from sqlite_schema tables, pragma_foreign_key_list(tables.name) keys
      except select indexes.tbl_name, columns.name
        from sqlite_schema indexes, pragma_index_info(indexes.name) columns where seqno = 0`);
    expect(unindexed).toEqual([]);
  });

  test('stores a property’s logs together, though others are written between them', async () => {
    const [first, second] = [await rental(server), await rental(server)];
    for (const month of ['2027-01-01', '2027-02-01']) {
      for (const { owner, log } of [first, second]) await log(owner, month);
    }
    expect(await rowsOf('select unit_id from rent_logs order by rowid')).toEqual(
      [first, first, second, second].map(({ unit }) => ({ unit_id: unit.id }))
    );
  });
});
