// Who may see or change what is decided here and nowhere else.
import { wallClock, type Day } from '@landlord-tenant/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { prepared, type Blank, type Value } from '../database/prepared';
import type { Database, PropertyRow, Tables, TenancyRow, UnitRecord } from '../database/tables';
import type { Caller } from '../http/context';
import { forbidden, found, notFound } from '../http/failures';
import { tenanciesInPlace } from '../tenancies/names';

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
  record: { id: string; owner_id: string },
  isDeleted: boolean,
  column: 'property_id' | 'unit_id'
): Promise<Standing | undefined> {
  if (record.owner_id === caller.id) return isDeleted ? undefined : 'owner';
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
  const isDeleted = property.deleted_at !== null;
  const standing = grant(
    await standingIn(db, caller, property, isDeleted, 'property_id'),
    need,
    'property'
  );
  return { property, standing, today: await landlordsToday(db, caller, property.owner_id) };
}

const findTimeZone = prepared((db, accountId: Blank) =>
  db.selectFrom('accounts').select('time_zone').where('id', '=', accountId)
);

async function landlordsToday(db: Database, caller: Caller, ownerId: string): Promise<Day> {
  if (ownerId === caller.id) return todayIn(caller.timeZone, caller);
  return todayIn(found(await findTimeZone(db, ownerId), 'property').time_zone, caller);
}

const findProperty = prepared((db, id: Blank) =>
  db.selectFrom('properties').selectAll().where('id', '=', id)
);

export async function propertyAccess(
  db: Database,
  caller: Caller,
  id: string,
  need: Need
): Promise<PropertyAccess> {
  const [property] = await findProperty(db, id);
  return accessTo(db, caller, property, need);
}

const findUnit = prepared((db, id: Blank) =>
  db
    .selectFrom('units')
    .innerJoin('properties', 'properties.id', 'units.property_id')
    .selectAll('units')
    .select('properties.deleted_at as property_deleted_at')
    .where('units.id', '=', id)
);

export async function unitAccess(
  db: Database,
  caller: Caller,
  id: string,
  need: Need
): Promise<UnitAccess> {
  const unit = found(await findUnit(db, id), 'unit');
  const isDeleted = (unit.deleted_at ?? unit.property_deleted_at) !== null;
  const standing = grant(await standingIn(db, caller, unit, isDeleted, 'unit_id'), need, 'unit');
  return { unit, standing, today: await landlordsToday(db, caller, unit.owner_id) };
}

type TenancyTables = 'tenancies' | 'units' | 'properties';

/**
 * The filter for any list of tenancies or of what hangs on them. The query must start from
 * `tenanciesInPlace`. With a role, it keeps only those where the caller is that party.
 */
export function tenancyVisibleTo(
  caller: { id: Value },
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

/** The blanks of a query for one record, as one account sees it. */
export interface SeenBy {
  id: Blank;
  caller: { id: Blank };
}

const findTenancy = prepared((db, { id, caller }: SeenBy) =>
  tenanciesInPlace(db)
    .selectAll('tenancies')
    .select('units.terms_history')
    .where('tenancies.id', '=', id)
    .where(tenancyVisibleTo(caller))
);

/** Logs, invoices and a tenancy's files follow their tenancy: pass what to call them in a 404. */
export async function tenancyAccess(
  db: Database,
  caller: Caller,
  id: string,
  need: Need,
  subject = 'tenancy'
): Promise<TenancyAccess> {
  const tenancy = found(await findTenancy(db, { id, caller }), subject);
  const standing = tenancy.owner_id === caller.id ? 'owner' : tenantStanding(tenancy);
  return {
    tenancy,
    unit: { terms_history: tenancy.terms_history },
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
