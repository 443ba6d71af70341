import type { Database } from '../database/tables';
import { transact } from '../database/transactions';
import { hashPassword } from './passwords';

/** Sets the password and ends every session of the account. Takes values that have been checked. */
export async function resetPassword(db: Database, email: string, password: string): Promise<void> {
  const password_hash = await hashPassword(password);
  await transact(db, async (trx) => {
    const { id } = await trx
      .updateTable('accounts')
      .set({ password_hash })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error(`No account has the email ${email}.`));
    await trx.deleteFrom('sessions').where('account_id', '=', id).execute();
  });
}
