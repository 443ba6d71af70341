// Every write inside a property goes through here. Its transaction opens by replacing the
// property's revision, which locks that row: writers take turns on PostgreSQL as they do on SQLite,
// so what a rule has read still holds when the write commits.
import { randomUUID } from 'node:crypto';
import type { Database, PropertyRow, Trx } from '../database/tables';
import type { Caller } from '../http/context';
import {
  accessTo,
  tenancyAccess,
  unitAccess,
  type Need,
  type PropertyAccess,
  type TenancyAccess,
  type UnitAccess,
} from './standing';

/** A record that names the property to lock. */
export interface Locator {
  table: 'properties' | 'units' | 'tenancies' | 'rent_logs' | 'invoices' | 'files';
  id: string;
}

function propertyIdOf(trx: Trx, { table, id }: Locator) {
  if (table === 'properties') return id;
  if (table === 'units' || table === 'tenancies') {
    return trx.selectFrom(table).select('property_id').where('id', '=', id);
  }
  const unitId = trx.selectFrom(table).select('unit_id').where('id', '=', id);
  return trx.selectFrom('units').select('property_id').where('id', '=', unitId);
}

/** Makes changes to an account's set of properties take turns. Take it before any property's lock. */
export async function lockAccount(trx: Trx, id: string): Promise<void> {
  await trx
    .updateTable('accounts')
    .set((eb) => ({ created_at: eb.ref('created_at') }))
    .where('id', '=', id)
    .execute();
}

export function lockProperty(trx: Trx, target: Locator): Promise<PropertyRow | undefined> {
  return (
    trx
      .updateTable('properties')
      // Not a counter: after a restored backup, one would repeat and validate stale copies.
      .set({ revision: randomUUID() })
      .where('id', '=', propertyIdOf(trx, target))
      .returningAll()
      .executeTakeFirst()
  );
}

/** Checks no access. Prefer the guards below, which do. */
export function withPropertyLocked<Result>(
  db: Database,
  target: Locator,
  work: (trx: Trx, property: PropertyRow | undefined) => Promise<Result>
): Promise<Result> {
  return db.transaction().execute(async (trx) => work(trx, await lockProperty(trx, target)));
}

/** For the owner only. */
export function changeProperty<Result>(
  db: Database,
  caller: Caller,
  id: string,
  work: (trx: Trx, access: PropertyAccess) => Promise<Result>
): Promise<Result> {
  return withPropertyLocked(db, { table: 'properties', id }, async (trx, property) =>
    work(trx, await accessTo(trx, caller, property, 'manage'))
  );
}

/** For the owner only. */
export function changeUnit<Result>(
  db: Database,
  caller: Caller,
  id: string,
  work: (trx: Trx, access: UnitAccess) => Promise<Result>
): Promise<Result> {
  return withPropertyLocked(db, { table: 'units', id }, async (trx) =>
    work(trx, await unitAccess(trx, caller, id, 'manage'))
  );
}

export function changeTenancy<Result>(
  db: Database,
  caller: Caller,
  { id, need, subject }: { id: string; need: Exclude<Need, 'see'>; subject?: string },
  work: (trx: Trx, access: TenancyAccess) => Promise<Result>
): Promise<Result> {
  return withPropertyLocked(db, { table: 'tenancies', id }, async (trx) =>
    work(trx, await tenancyAccess(trx, caller, id, need, subject))
  );
}
