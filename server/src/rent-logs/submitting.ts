import { randomUUID } from 'node:crypto';
import {
  conflict,
  priceLog,
  spanOfLog,
  termsPricing,
  WORDING,
  type LogFields,
  type NewRentLog,
  type RentLog,
  type RentLogChanges,
} from '@landlord-tenant/domain';
import type { Insertable } from 'kysely';
import { withPropertyLocked } from '../access/changes';
import { isRepeat } from '../access/repeats';
import { tenancyAccess, type TenancyAccess } from '../access/standing';
import { prepared, type BlankRow } from '../database/prepared';
import type { RentLogRecord, Trx } from '../database/tables';
import type { Caller, Services } from '../http/context';
import { forbidden, idTaken } from '../http/failures';
import { notifying } from '../notifications/notify';
import { roleOf } from '../tenancies/names';
import { readLedger, readSchedule, scheduleOf } from './ledger';
import { placementIn } from './placement';
import { readLog } from './reading';
import { changeLog, supersedeCorrected } from './reviewing';

type CheckedColumns = Pick<
  RentLogRecord,
  | 'period_start'
  | 'period_end'
  | 'lines'
  | 'currency'
  | 'prev_reading'
  | 'curr_reading'
  | 'amount_due'
  | 'amount_paid'
  | 'paid_on'
  | 'method'
  | 'note'
  | 'corrects_log_id'
>;

type NewRow = BlankRow<Insertable<RentLogRecord> & { property_id: string }>;

const insertLog = prepared((db, { property_id, ...log }: NewRow) =>
  db
    .insertInto('rent_logs')
    .values({ ...log, ...placementIn(db, property_id) })
    .onConflict((row) => row.column('id').doNothing())
    .returning('id')
);

/** The columns that follow from what was typed, once the rules have passed it. */
async function checkedColumns(
  trx: Trx,
  access: TenancyAccess,
  fields: LogFields
): Promise<CheckedColumns> {
  const schedule = await readSchedule(trx, access, fields.corrects_log_id);
  const span = spanOfLog(schedule, fields);
  const { logs, opening_reading } = await readLedger(trx, access, {
    range: span,
    correctedId: fields.corrects_log_id,
    needsReading: span.terms.rent_type === 'metered' && !fields.prev_reading,
  });
  const { total, lines, ...priced } = priceLog({ ...schedule, opening_reading }, logs, fields);
  return {
    lines: JSON.stringify(lines),
    amount_due: total,
    amount_paid: fields.amount_paid,
    paid_on: fields.paid_on,
    method: fields.method,
    note: fields.note ?? null,
    corrects_log_id: fields.corrects_log_id ?? null,
    ...priced,
  };
}

/** A landlord's log is confirmed at once; a tenant's waits for review. */
export function createLog(services: Services, caller: Caller, input: NewRentLog): Promise<RentLog> {
  const { id = randomUUID(), tenancy_id } = input;
  return notifying(services, caller, (tell) =>
    withPropertyLocked(services.db, { table: 'tenancies', id: tenancy_id }, async (trx) => {
      // Before the access check: a queued log may be sent again after its tenancy has ended.
      if (await isRepeat(trx, caller, 'rent_logs', id)) return readLog(trx, caller, id);

      const access = await tenancyAccess(trx, caller, tenancy_id, 'contribute');
      const { tenancy } = access;

      const creator_role = roleOf(caller.id, tenancy);
      const isConfirmed = creator_role === 'landlord';
      const [inserted] = await insertLog(trx, {
        id,
        owner_id: tenancy.owner_id,
        property_id: tenancy.property_id,
        unit_id: tenancy.unit_id,
        tenancy_id,
        created_by: caller.id,
        creator_role,
        status: isConfirmed ? 'confirmed' : 'pending',
        reviewed_at: isConfirmed ? caller.now : null,
        submitted_at: caller.now,
        created_at: caller.now,
        ...(await checkedColumns(trx, access, input)),
      });
      if (!inserted) throw idTaken();
      const log = await readLog(trx, caller, id);
      if (isConfirmed) await supersedeCorrected(trx, log);
      await tell(trx, tenancy, id, WORDING.logCreated(log));
      return log;
    })
  );
}

function checkResubmittable({ status }: RentLogRecord, { standing }: TenancyAccess): void {
  if (status === 'confirmed') {
    throw conflict('log_locked', 'A confirmed log is locked. Correct it with a new log.');
  }
  if (standing === 'owner') throw forbidden('Only the tenant can edit their log.');
  if (status === 'pending')
    throw conflict('log_pending', 'This log is already waiting for review.');
}

/** The stored last day stays only where it is the tenant's own choice, and still fits. */
function keptLastDay(access: TenancyAccess, stored: RentLogRecord, start: string): string | null {
  const isDaily = termsPricing(scheduleOf(access), start).rent_type === 'daily';
  return isDaily && start <= stored.period_end ? stored.period_end : null;
}

export function resubmitLog(
  services: Services,
  caller: Caller,
  id: string,
  changes: RentLogChanges
): Promise<RentLog> {
  return notifying(services, caller, (tell) =>
    changeLog(services.db, caller, { id, need: 'contribute' }, async (trx, stored, access) => {
      checkResubmittable(stored, access);
      const period_end = keptLastDay(access, stored, changes.period_start ?? stored.period_start);
      const columns = await checkedColumns(trx, access, { ...stored, period_end, ...changes });
      await trx
        .updateTable('rent_logs')
        .set({
          ...columns,
          status: 'pending',
          reject_reason: null,
          reviewed_at: null,
          submitted_at: caller.now,
        })
        .where('id', '=', id)
        .execute();
      const log = await readLog(trx, caller, id);
      await tell(trx, access.tenancy, id, WORDING.logResubmitted(log));
      return log;
    })
  );
}
