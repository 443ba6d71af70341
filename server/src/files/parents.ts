import { latestDay, plusDays, type Day, type FileParent } from '@landlord-tenant/domain';
import type { Locator } from '../access/changes';
import { tenancyAccess, unitAccess, type Access } from '../access/standing';
import type { Database, Filter, Query, RentLogRecord } from '../database/tables';
import type { Caller } from '../http/context';
import { notFound } from '../http/failures';

const PARENT_TABLES = { unit: 'units', tenancy: 'tenancies', rent_log: 'rent_logs' } as const;

export interface ParentAccess extends Access {
  owner_id: string;
  unit_id: string;
  tenancy_id: string | null;
  /** Set where the file is a receipt. */
  log?: Pick<RentLogRecord, 'id' | 'status' | 'receipt_file_id'>;
}

export function locateParent({ parent_type, parent_id }: FileParent): Locator {
  return { table: PARENT_TABLES[parent_type], id: parent_id };
}

/** A receipt is for either party to write; other files are the landlord's. */
export async function parentAccess(
  db: Database,
  caller: Caller,
  { parent_type, parent_id }: FileParent,
  intent: 'read' | 'write'
): Promise<ParentAccess> {
  const need = intent === 'read' ? 'see' : parent_type === 'rent_log' ? 'contribute' : 'manage';
  if (parent_type === 'unit') {
    const { unit, ...access } = await unitAccess(db, caller, parent_id, need);
    return { ...access, owner_id: unit.owner_id, unit_id: unit.id, tenancy_id: null };
  }
  const log =
    parent_type === 'rent_log'
      ? await db
          .selectFrom('rent_logs')
          .select(['id', 'tenancy_id', 'status', 'receipt_file_id'])
          .where('id', '=', parent_id)
          .executeTakeFirstOrThrow(() => notFound('rent log'))
      : undefined;
  const tenancyId = log?.tenancy_id ?? parent_id;
  const { tenancy, standing, today } = await tenancyAccess(
    db,
    caller,
    tenancyId,
    need,
    log && 'rent log'
  );
  return {
    standing,
    today,
    log,
    owner_id: tenancy.owner_id,
    unit_id: tenancy.unit_id,
    tenancy_id: tenancy.id,
  };
}

/** The latest last day among the ended tenancies that a file of this parent could reach. */
function lastDayLet(
  db: Database,
  { unit_id, tenancy_id }: ParentAccess
): Query<'tenancies', { last_day: Day | null }> {
  return db
    .selectFrom('tenancies')
    .select((eb) => eb.fn.max('ended_at').as('last_day'))
    .where((eb) => eb.and({ unit_id, id: tenancy_id ?? undefined }));
}

/** Today, but never within a tenancy that has already been ended, even on its last day. */
export async function sharingDay(db: Database, parent: ParentAccess): Promise<Day> {
  const { last_day } = await lastDayLet(db, parent).executeTakeFirstOrThrow();
  return latestDay(parent.today, last_day && plusDays(last_day, 1));
}

/** Which of a parent's files the caller sees. */
export function filesVisibleTo(
  db: Database,
  caller: Caller,
  parent: ParentAccess
): Filter<'files'> {
  return (eb) => {
    if (parent.standing === 'owner' || parent.log) return eb.and([]);
    if (parent.standing === 'tenant') return eb('shared_from', 'is not', null);
    return eb('shared_from', '<=', lastDayLet(db, parent).where('tenant_user_id', '=', caller.id));
  };
}
