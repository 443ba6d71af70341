import { randomUUID } from 'node:crypto';
import {
  conflict,
  type Session,
  type signInSchema,
  type signUpSchema,
} from '@landlord-tenant/domain';
import type { z } from 'zod';
import { limitGuesses } from '../access/attempts';
import type { AccountRow, Database } from '../database/tables';
import { transact } from '../database/transactions';
import type { Services } from '../http/context';
import { RequestFailure } from '../http/failures';
import { hashPassword, matchesPassword } from './passwords';
import { readProfile } from './profiles';
import { startSession } from './sessions';

/** The first is tight; the others are loose, so that a stranger can't easily lock an owner out. */
const FAILURES_ALLOWED = { emailFromAddress: 10, email: 100, address: 200 };

const wrongCredentials = (): RequestFailure =>
  new RequestFailure(401, 'wrong_credentials', 'The email or the password is wrong.');

async function openSession(db: Database, accountId: string, now: string): Promise<Session> {
  return {
    token: await startSession(db, accountId, now),
    profile: await readProfile(db, accountId),
  };
}

export async function signUp(
  { db, clock }: Services,
  { password, time_zone = 'UTC', ...details }: z.output<typeof signUpSchema>
): Promise<Session> {
  const password_hash = await hashPassword(password);
  const created_at = clock().toISOString();
  return transact(db, async (trx) => {
    const { id } = await trx
      .insertInto('accounts')
      .values({
        ...details,
        id: randomUUID(),
        password_hash,
        time_zone,
        notifications_enabled: 1,
        created_at,
      })
      .onConflict((row) => row.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() =>
        conflict('email_taken', 'This email already has an account. Sign in instead.', 'email')
      );
    return openSession(trx, id, created_at);
  });
}

async function findAccount(
  db: Database,
  email: string,
  password: string
): Promise<Pick<AccountRow, 'id' | 'password_hash'> | undefined> {
  const account = await db
    .selectFrom('accounts')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (account)
    return (await matchesPassword(account.password_hash, password)) ? account : undefined;
  // An unknown email takes as long to refuse as a wrong password.
  await hashPassword(password);
  return undefined;
}

export async function signIn(
  services: Services,
  { email, password }: z.output<typeof signInSchema>,
  address: string
): Promise<Session> {
  const { db, clock } = services;
  const account = await limitGuesses(
    services,
    [
      { subject: ['sign-in', email, address], allowed: FAILURES_ALLOWED.emailFromAddress },
      { subject: ['sign-in', email], allowed: FAILURES_ALLOWED.email },
      { subject: ['sign-in', address], allowed: FAILURES_ALLOWED.address },
    ],
    () => findAccount(db, email, password)
  );
  if (!account) throw wrongCredentials();
  const { id, password_hash } = account;
  return transact(db, async (trx) => {
    // A reset while the password was being verified must not leave this session behind.
    await trx
      .updateTable('accounts')
      .set({ password_hash })
      .where((eb) => eb.and({ id, password_hash }))
      .returning('id')
      .executeTakeFirstOrThrow(wrongCredentials);
    return openSession(trx, id, clock().toISOString());
  });
}
