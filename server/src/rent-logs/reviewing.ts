import { conflict, WORDING, type RentLog } from '@landlord-tenant/domain';
import { withPropertyLocked } from '../access/changes';
import { tenancyAccess, type Need, type TenancyAccess } from '../access/standing';
import type { Database, RentLogRecord, Trx } from '../database/tables';
import type { Caller, Services } from '../http/context';
import { notFound } from '../http/failures';
import { notifying } from '../notifications/notify';
import { readLog } from './reading';

export type Verdict = { status: 'confirmed' } | { status: 'rejected'; reject_reason: string };

export function changeLog<Result>(
  db: Database,
  caller: Caller,
  { id, need }: { id: string; need: Need },
  work: (trx: Trx, log: RentLogRecord, access: TenancyAccess) => Promise<Result>
): Promise<Result> {
  return withPropertyLocked(db, { table: 'rent_logs', id }, async (trx) => {
    const log = await trx
      .selectFrom('rent_logs')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('rent log'));
    return work(trx, log, await tenancyAccess(trx, caller, log.tenancy_id, need, 'rent log'));
  });
}

/** Once a correction is confirmed, the log that it corrects stops counting. */
export async function supersedeCorrected(
  trx: Trx,
  { id, corrects_log_id }: Pick<RentLog, 'id' | 'corrects_log_id'>
): Promise<void> {
  if (!corrects_log_id) return;
  await trx
    .updateTable('rent_logs')
    .set({ superseded_by: id })
    .where('id', '=', corrects_log_id)
    .execute();
}

export function reviewLog(
  services: Services,
  caller: Caller,
  id: string,
  verdict: Verdict
): Promise<RentLog> {
  return notifying(services, caller, (tell) =>
    changeLog(services.db, caller, { id, need: 'manage' }, async (trx, stored, { tenancy }) => {
      // The same verdict again is a retry whose first reply was lost.
      if (stored.status === verdict.status) return readLog(trx, caller, id);
      if (stored.status !== 'pending') {
        throw conflict('already_reviewed', `This log has already been ${stored.status}.`);
      }
      await trx
        .updateTable('rent_logs')
        .set({ ...verdict, reviewed_at: caller.now })
        .where('id', '=', id)
        .execute();
      const log = await readLog(trx, caller, id);
      const isConfirmed = verdict.status === 'confirmed';
      if (isConfirmed) await supersedeCorrected(trx, log);
      await tell(
        trx,
        tenancy,
        id,
        isConfirmed ? WORDING.logConfirmed(log) : WORDING.logRejected(log)
      );
      return log;
    })
  );
}
