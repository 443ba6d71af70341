// Every write inside a property goes through here. Its transaction opens by replacing the
// property's revision, which locks that row: writers take turns on PostgreSQL as they do on SQLite,
// so what a rule has read still holds when the write commits.
import { randomUUID } from 'node:crypto';
import type { Expression } from 'kysely';
import { prepared, type Blank, type Prepared } from '../database/prepared';
import type { Database, PropertyRow, Trx } from '../database/tables';
import { transact } from '../database/transactions';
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

type LockBlanks = Record<'id' | 'revision', Blank>;
type Lock = Prepared<LockBlanks, PropertyRow>;

const lockBy = (propertyIdOf: (db: Database, id: Blank) => Expression<string>): Lock =>
  prepared((db, { id, revision }: LockBlanks) =>
    db
      .updateTable('properties')
      .set({ revision })
      .where('id', '=', propertyIdOf(db, id))
      .returningAll()
  );

const propertyOf = (db: Database, table: 'units' | 'tenancies', id: Blank): Expression<string> =>
  db.selectFrom(table).select('property_id').where('id', '=', id).$asScalar();

const lockThroughUnit = (table: 'rent_logs' | 'invoices' | 'files'): Lock =>
  lockBy((db, id) =>
    propertyOf(db, 'units', db.selectFrom(table).select('unit_id').where('id', '=', id).$asScalar())
  );

const LOCKS = {
  properties: lockBy((_db, id) => id),
  units: lockBy((db, id) => propertyOf(db, 'units', id)),
  tenancies: lockBy((db, id) => propertyOf(db, 'tenancies', id)),
  rent_logs: lockThroughUnit('rent_logs'),
  invoices: lockThroughUnit('invoices'),
  files: lockThroughUnit('files'),
};

/** A record that names the property to lock. */
export interface Locator {
  table: keyof typeof LOCKS;
  id: string;
}

/** Makes changes to an account's set of properties take turns. Take it before any property's lock. */
export async function lockAccount(trx: Trx, id: string): Promise<void> {
  await trx
    .updateTable('accounts')
    .set((eb) => ({ created_at: eb.ref('created_at') }))
    .where('id', '=', id)
    .execute();
}

export async function lockProperty(
  trx: Trx,
  { table, id }: Locator
): Promise<PropertyRow | undefined> {
  // Not a counter: after a restored backup, one would repeat and validate stale copies.
  const [property] = await LOCKS[table](trx, { id, revision: randomUUID() });
  return property;
}

/** Checks no access. Prefer the guards below, which do. */
export function withPropertyLocked<Result>(
  db: Database,
  target: Locator,
  work: (trx: Trx, property: PropertyRow | undefined) => Promise<Result>
): Promise<Result> {
  return transact(db, async (trx) => work(trx, await lockProperty(trx, target)));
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
