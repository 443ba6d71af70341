import { setImmediate as endOfTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { isSqlite } from './dialect';
import type { Database, Trx } from './tables';

const MARK = CompiledQuery.raw('savepoint work');
const UNDO = CompiledQuery.raw('rollback to work');
const UNMARK = CompiledQuery.raw('release work');

/** The transactions that were asked for in one turn of the event loop. */
interface Group {
  members: ((trx: Trx) => Promise<void>)[];
  committed: Promise<void>;
}

const gathering = new WeakMap<Database, Group>();

function startGroup(db: Database): Group {
  const members: Group['members'] = [];
  const committed = endOfTurn().then(() => {
    gathering.delete(db);
    return db.transaction().execute(async (trx) => {
      for (const member of members) await member(trx);
    });
  });
  const group = { members, committed };
  gathering.set(db, group);
  return group;
}

/** Runs work under a savepoint, and gives what replays its outcome. */
async function attempt<Result>(
  trx: Trx,
  work: (trx: Trx) => Promise<Result>
): Promise<() => Result> {
  await trx.executeQuery(MARK);
  let outcome: () => Result;
  try {
    const result = await work(trx);
    outcome = () => result;
  } catch (error) {
    // On a full disk SQLite has undone the whole group, which must then fail for the same cause.
    await trx.executeQuery(UNDO).catch(() => Promise.reject(error));
    outcome = () => {
      throw error;
    };
  }
  await trx.executeQuery(UNMARK);
  return outcome;
}

/**
 * Runs work all or none. On SQLite, transactions that arrive together run one after another and
 * share one synced commit, as PostgreSQL's do by themselves. Each can fail alone, and none returns
 * or is refused before that commit, since its outcome may rest on another's write.
 */
export async function transact<Result>(
  db: Database,
  work: (trx: Trx) => Promise<Result>
): Promise<Result> {
  if (!isSqlite(db)) return db.transaction().execute(work);
  const { members, committed } = gathering.get(db) ?? startGroup(db);
  let outcome!: () => Result;
  members.push(async (trx) => {
    outcome = await attempt(trx, work);
  });
  await committed;
  return outcome();
}
