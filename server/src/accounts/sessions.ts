import { createHash, randomBytes } from 'node:crypto';
import { prepared, type Blank } from '../database/prepared';
import type { Database } from '../database/tables';
import type { Caller, Services } from '../http/context';
import { RequestFailure } from '../http/failures';

const TOKEN_BYTES = 32;

/** Only the hash is stored, so a copy of the database signs no one in. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

const bearerToken = (authorization = ''): string =>
  /^bearer +(\S+)$/i.exec(authorization)?.[1] ?? '';

export async function startSession(db: Database, accountId: string, now: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), account_id: accountId, created_at: now })
    .execute();
  return token;
}

export async function endSession(db: Database, authorization?: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('token_hash', '=', hashToken(bearerToken(authorization)))
    .execute();
}

const findSessions = prepared((db, accountId: Blank) =>
  db.selectFrom('sessions').select('token_hash').where('account_id', '=', accountId)
);

export async function sessionKeysOf(db: Database, accountId: string): Promise<string[]> {
  return (await findSessions(db, accountId)).map(({ token_hash }) => token_hash);
}

const findHolder = prepared((db, tokenHash: Blank) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
    .select(['accounts.id', 'accounts.time_zone'])
    .where('token_hash', '=', tokenHash)
);

/** Takes the value of an Authorization header. */
export async function identifyCaller(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  authorization?: string
): Promise<Caller> {
  const [account] = await findHolder(db, hashToken(bearerToken(authorization)));
  if (!account) throw new RequestFailure(401, 'no_session', 'Sign in to continue.');
  return { id: account.id, timeZone: account.time_zone, now: clock().toISOString() };
}
