// Who may see or change what is decided here and nowhere else.
import { wallClock, type Day } from '@landlord-tenant/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Database, PropertyRow, Tables, TenancyRow, UnitRecord } from '../database/tables';
import type { Caller } from '../http/context';
import { forbidden, notFound } from '../http/failures';

/** Anyone else has no standing, and is told that the record does not exist. */
export type Standing = 'owner' | 'tenant' | 'former_tenant';

/** To `contribute` is to add what a tenant may add too, such as a rent log. */
export type Need = 'see' | 'contribute' | 'manage';

export interface Access {
  standing: Standing;
  /** The landlord's, whoever is asking. */
  today: Day;
}

export interface PropertyAccess extends Access {
  property: PropertyRow;
}

export interface UnitAccess extends Access {
  unit: UnitRecord;
}

export interface TenancyAccess extends Access {
  tenancy: TenancyRow;
  unit: Pick<UnitRecord, 'terms_history'>;
}

function grant(standing: Standing | undefined, need: Need, subject: string): Standing {
  if (!standing) throw notFound(subject);
  if (standing === 'owner' || need === 'see') return standing;
  if (need === 'manage') throw forbidden('Only the landlord can do this.');
  if (standing === 'former_tenant') throw forbidden('This tenancy has ended, so it is read-only.');
  return standing;
}

const todayIn = (timeZone: string, { now }: Caller): Day => wallClock(new Date(now), timeZone).day;

const tenantStanding = ({ state }: Pick<TenancyRow, 'state'>): Standing =>
  state === 'active' ? 'tenant' : 'former_tenant';

/** A landlord's deleted records are reached only through the Deleted list; a tenant keeps theirs. */
async function standingIn(
  db: Database,
  caller: Caller,
  record: { id: string; owner_id: string; isDeleted: boolean },
  column: 'property_id' | 'unit_id'
): Promise<Standing | undefined> {
  if (record.owner_id === caller.id) return record.isDeleted ? undefined : 'owner';
  const tenancy = await db
    .selectFrom('tenancies')
    .select('state')
    .where('tenant_user_id', '=', caller.id)
    .where(column, '=', record.id)
    .orderBy('state')
    .executeTakeFirst();
  return tenancy && tenantStanding(tenancy);
}

/** Judges a property that is already in hand. */
export async function accessTo(
  db: Database,
  caller: Caller,
  property: PropertyRow | undefined,
  need: Need
): Promise<PropertyAccess> {
  if (!property) throw notFound('property');
  const record = { ...property, isDeleted: property.deleted_at !== null };
  const standing = grant(await standingIn(db, caller, record, 'property_id'), need, 'property');
  return { property, standing, today: await landlordsToday(db, caller, property.owner_id) };
}

export async function landlordsToday(db: Database, caller: Caller, ownerId: string): Promise<Day> {
  if (ownerId === caller.id) return todayIn(caller.timeZone, caller);
  const { time_zone } = await db
    .selectFrom('accounts')
    .select('time_zone')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow(() => notFound('property'));
  return todayIn(time_zone, caller);
}

export async function propertyAccess(
  db: Database,
  caller: Caller,
  id: string,
  need: Need
): Promise<PropertyAccess> {
  const property = await db
    .selectFrom('properties')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return accessTo(db, caller, property, need);
}

export async function unitAccess(
  db: Database,
  caller: Caller,
  id: string,
  need: Need
): Promise<UnitAccess> {
  const { property_deleted_at, ...unit } = await db
    .selectFrom('units')
    .innerJoin('properties', 'properties.id', 'units.property_id')
    .selectAll('units')
    .select('properties.deleted_at as property_deleted_at')
    .where('units.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('unit'));
  const record = { ...unit, isDeleted: (unit.deleted_at ?? property_deleted_at) !== null };
  const standing = grant(await standingIn(db, caller, record, 'unit_id'), need, 'unit');
  return { unit, standing, today: await landlordsToday(db, caller, unit.owner_id) };
}

type TenancyTables = 'tenancies' | 'units' | 'properties';

/**
 * The filter for any list of tenancies or of what hangs on them. The query must join tenancies,
 * units and properties. With a role, it keeps only those where the caller is that party.
 */
export function tenancyVisibleTo(
  caller: Caller,
  role?: 'landlord' | 'tenant'
): (eb: ExpressionBuilder<Tables, TenancyTables>) => Expression<SqlBool> {
  return (eb) => {
    const landlord = eb('tenancies.owner_id', '=', caller.id)
      .and('units.deleted_at', 'is', null)
      .and('properties.deleted_at', 'is', null);
    const tenant = eb('tenancies.tenant_user_id', '=', caller.id);
    return role ? { landlord, tenant }[role] : eb.or([landlord, tenant]);
  };
}

/** Logs, invoices and a tenancy's files follow their tenancy: pass what to call them in a 404. */
export async function tenancyAccess(
  db: Database,
  caller: Caller,
  id: string,
  need: Need,
  subject = 'tenancy'
): Promise<TenancyAccess> {
  const { terms_history, ...tenancy } = await db
    .selectFrom('tenancies')
    .innerJoin('units', 'units.id', 'tenancies.unit_id')
    .innerJoin('properties', 'properties.id', 'tenancies.property_id')
    .selectAll('tenancies')
    .select('units.terms_history')
    .where('tenancies.id', '=', id)
    .where(tenancyVisibleTo(caller))
    .executeTakeFirstOrThrow(() => notFound(subject));
  const standing = tenancy.owner_id === caller.id ? 'owner' : tenantStanding(tenancy);
  return {
    tenancy,
    unit: { terms_history },
    standing: grant(standing, need, subject),
    today: await landlordsToday(db, caller, tenancy.owner_id),
  };
}

/** For the Deleted list, which is the owner's alone. */
export function ownedBy<Row extends { owner_id: string }>(
  caller: Caller,
  row: Row | undefined,
  subject: string
): Row {
  if (row?.owner_id !== caller.id) throw notFound(subject);
  return row;
}
