import { createHash } from 'node:crypto';
import type { Database } from '../database/tables';
import { transact } from '../database/transactions';
import type { Services } from '../http/context';
import { RequestFailure } from '../http/failures';

const WINDOW_MINUTES = 15;
const MINUTE_MS = 60_000;

export interface AttemptLimit {
  /** What is being counted, such as `['sign-in', email]`. */
  subject: string[];
  /** Failures allowed in a window. */
  allowed: number;
}

interface Counter {
  key: string;
  allowed: number;
}

async function refuseIfSpent(db: Database, counters: Counter[], now: Date): Promise<void> {
  const spent = await db
    .selectFrom('attempts')
    .select('expires_at')
    .where('expires_at', '>', now.toISOString())
    .where((eb) =>
      eb.or(counters.map(({ key, allowed }) => eb('key', '=', key).and('failures', '>=', allowed)))
    )
    .orderBy('expires_at', 'desc')
    .executeTakeFirst();
  if (!spent) return;
  const minutes = Math.ceil((Date.parse(spent.expires_at) - now.getTime()) / MINUTE_MS);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  throw new RequestFailure(429, 'too_many_attempts', `Too many attempts. Try again in ${wait}.`);
}

/**
 * Guesses sent together all pass the first check. Here they take turns, under a lock on their
 * counters, and the late ones get no verdict, right or wrong.
 */
async function settle(
  db: Database,
  counters: Counter[],
  isWrong: boolean,
  now: Date
): Promise<void> {
  const keys = counters.map(({ key }) => key);
  const expires_at = new Date(now.getTime() + WINDOW_MINUTES * MINUTE_MS).toISOString();
  await db.deleteFrom('attempts').where('expires_at', '<=', now.toISOString()).execute();
  await transact(db, async (trx) => {
    await trx
      .insertInto('attempts')
      .values(keys.map((key) => ({ key, failures: 0, expires_at })))
      .onConflict((row) =>
        row.column('key').doUpdateSet((eb) => ({ failures: eb.ref('attempts.failures') }))
      )
      .execute();
    await refuseIfSpent(trx, counters, now);
    const change = isWrong
      ? trx
          .updateTable('attempts')
          .set((eb) => ({ failures: eb('failures', '+', 1) }))
          .where('key', 'in', keys)
      : trx.deleteFrom('attempts').where('key', 'in', keys).where('failures', '=', 0);
    await change.execute();
  });
}

/**
 * Runs a guess at a secret, which yields undefined when it is wrong. Only wrong guesses count, and
 * they count in the database, so a limit holds across processes. Call it outside a transaction.
 */
export async function limitGuesses<Found>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  limits: AttemptLimit[],
  guess: () => Promise<Found | undefined>
): Promise<Found | undefined> {
  const counters = limits.map(({ subject, allowed }) => ({
    key: createHash('sha256').update(JSON.stringify(subject)).digest('base64url'),
    allowed,
  }));
  await refuseIfSpent(db, counters, clock());
  const found = await guess();
  await settle(db, counters, found === undefined, clock());
  return found;
}
