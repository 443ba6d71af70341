import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const BUSY_TIMEOUT_MS = 10_000;
const BUSY_RETRY_MS = 25;
const CACHED_STATEMENTS = 300;
/** Longer statements are batches, whose text differs with every size. */
const LONGEST_CACHED_SQL = 4_000;

/** Takes the write lock at once, so that racing processes wait their turn and do not fail. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Without this, a failed migration would stay half applied. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** The switch ignores the busy timeout, so it can fail when two processes start together. */
async function switchToWal(database: Sqlite.Database): Promise<void> {
  for (let waited = 0; ; waited += BUSY_RETRY_MS) {
    try {
      database.pragma('journal_mode = WAL');
      return;
    } catch (error) {
      const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!busy || waited >= BUSY_TIMEOUT_MS) throw error;
      await sleep(BUSY_RETRY_MS);
    }
  }
}

async function openFile(path: string): Promise<SqliteDatabase> {
  const database = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  await switchToWal(database);
  // In WAL mode, anything less leaves commits unsynced.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: CACHED_STATEMENTS,
    maxEntrySize: LONGEST_CACHED_SQL,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => database.prepare(sql),
  });
  return {
    prepare: (sql) => statements.memo(sql),
    close: () => database.close(),
    // Kysely reads this to learn that SQLite has rolled back by itself, as on a full disk.
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

export function sqliteDialect(path: string): Dialect {
  const config = { database: () => openFile(path) };
  return new (class extends SqliteDialect {
    override createDriver = () => new ImmediateDriver(config);
    override createAdapter = () => new TransactionalDdlAdapter();
  })(config);
}
