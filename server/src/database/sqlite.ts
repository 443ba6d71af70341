import { dirname } from 'node:path';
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
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const BUSY_TIMEOUT_MS = 10_000;
const BUSY_RETRY_MS = 25;
/** Eight times the default: a page that many writes touch is copied to the database once. */
const LOG_PAGES_PER_CHECKPOINT = 8_000;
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

/** Rows cross from C++ as arrays and are named here, which is far quicker for a wide row. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (values: unknown[]): object => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  };
  return {
    reader: true,
    all: (parameters) => (statement.raw(true).all(parameters) as unknown[][]).map(toRow),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

async function openFile(path: string): Promise<SqliteDatabase> {
  // Savepoints spill copies of records to a scratch file, which belongs beside them.
  process.env.SQLITE_TMPDIR ??= dirname(path);
  const database = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  await switchToWal(database);
  // In WAL mode, anything less leaves commits unsynced.
  database.pragma('synchronous = FULL');
  database.pragma(`wal_autocheckpoint = ${LOG_PAGES_PER_CHECKPOINT}`);
  database.pragma('foreign_keys = ON');

  const statements = new LRUCache<string, SqliteStatement>({
    max: CACHED_STATEMENTS,
    maxEntrySize: LONGEST_CACHED_SQL,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => withQuickRows(database.prepare(sql)),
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
