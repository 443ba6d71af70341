import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openDatabase } from '../src/database/open';
import { freshStorage } from './support/harness';

test('a database from a newer release is refused', async () => {
  const storage = await freshStorage();
  const db = await openDatabase(storage);
  await sql`insert into kysely_migration values ('999-later', '2199-01-01T00:00:00.000Z')`.execute(
    db
  );
  await db.destroy();
  await expect(openDatabase(storage)).rejects.toThrow(/newer release/);
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  'SQLite syncs commits and enforces foreign keys',
  async () => {
    const db = await openDatabase(await freshStorage());
    const { rows } =
      await sql`select * from pragma_journal_mode, pragma_synchronous, pragma_foreign_keys`.execute(
        db
      );
    await db.destroy();
    expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2, foreign_keys: 1 }]);
  }
);
