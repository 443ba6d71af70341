import type { AccountSummary } from '@landlord-tenant/domain';
import { lockAccount, lockProperty } from '../access/changes';
import type { Database } from '../database/tables';
import { transact } from '../database/transactions';
import { discardFiles, removeDiscarded } from '../files/store';
import type { Services } from '../http/context';

export async function summarizeAccount(db: Database, accountId: string): Promise<AccountSummary> {
  const count = db.fn.countAll<number>().as('count');
  const owned = (
    table: 'properties' | 'units' | 'tenancies' | 'rent_logs' | 'invoices' | 'files'
  ) => db.selectFrom(table).select(count).where('owner_id', '=', accountId).$asScalar();
  return db
    .selectNoFrom([
      owned('properties').as('property_count'),
      owned('units').as('unit_count'),
      owned('tenancies').as('tenancy_count'),
      owned('rent_logs').as('log_count'),
      owned('invoices').as('invoice_count'),
      owned('files').as('file_count'),
      db
        .selectFrom('tenancies')
        .select(count)
        .where('tenant_user_id', '=', accountId)
        .$asScalar()
        .as('linked_count'),
    ])
    .executeTakeFirstOrThrow();
}

/** What the account owns goes with it. Where it is a tenant, the landlord's records stay, unlinked. */
export async function deleteAccount(services: Services, accountId: string): Promise<void> {
  await transact(services.db, async (trx) => {
    await lockAccount(trx, accountId);
    const rented = trx.selectFrom('tenancies').where('tenant_user_id', '=', accountId);
    const properties = await trx
      .selectFrom('properties')
      .select('id')
      .where((eb) => eb('owner_id', '=', accountId).or('id', 'in', rented.select('property_id')))
      .orderBy('id')
      .execute();
    // Takes the locks that every other write to these properties takes first. One statement would
    // take them in any order, and two deletions at once could deadlock.
    for (const { id } of properties) {
      await lockProperty(trx, { table: 'properties', id });
    }
    await trx
      .updateTable('rent_logs')
      .set({ created_by: null })
      .where('tenancy_id', 'in', rented.select('id'))
      .where('created_by', '=', accountId)
      .execute();
    await discardFiles(trx, (eb) => eb('owner_id', '=', accountId));
    await trx.deleteFrom('accounts').where('id', '=', accountId).execute();
  });
  await services.push.dropEnded(accountId);
  await removeDiscarded(services);
}
