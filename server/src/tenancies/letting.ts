import { randomUUID } from 'node:crypto';
import {
  checkEnding,
  checkNewTenancy,
  checkNotStale,
  checkRemovable,
  checkTenancyEdit,
  dayAfterLastLet,
  defaultLastDay,
  kinOf,
  searchText,
  type Day,
  type NewTenancy,
  type TenancyChanges,
  type TenancyDetail,
} from '@landlord-tenant/domain';
import { changeTenancy, changeUnit } from '../access/changes';
import { isRepeat } from '../access/repeats';
import { tenancyAccess } from '../access/standing';
import type { Database, TenancyRow, Trx } from '../database/tables';
import { erase } from '../deleted/erase';
import type { Caller, Services } from '../http/context';
import { idTaken, notFound } from '../http/failures';
import { familiesOf } from '../units/in-play';
import { selectUnits, toUnits } from '../units/records';
import { readTenancy } from './details';
import { recordedRanges } from './records';

export function createTenancy(
  db: Database,
  caller: Caller,
  draft: NewTenancy
): Promise<TenancyDetail> {
  const { id = randomUUID(), unit_id } = draft;
  return changeUnit(db, caller, unit_id, async (trx, { unit: { property_id }, today }) => {
    if (await isRepeat(trx, caller, 'tenancies', id)) return readTenancy(trx, caller, id);

    // Deleted parts count: they can be restored, with the days that they were let.
    const family = selectUnits(trx).where('units.id', 'in', familiesOf(trx, [unit_id]));
    const kin = kinOf(toUnits(await family.execute(), today));
    const unit = kin.byId.get(unit_id);
    if (!unit) throw notFound('unit');
    checkNewTenancy(unit, kin, draft);

    await trx
      .insertInto('tenancies')
      .values({
        ...draft,
        id,
        owner_id: caller.id,
        property_id,
        tenant_name_folded: searchText(draft.tenant_name),
        state: 'active',
        version: 1,
        created_at: caller.now,
      })
      .onConflict((row) => row.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => idTaken());
    return readTenancy(trx, caller, id);
  });
}

/** The day after the tenancy before this one, on its unit, the whole or the parts. */
async function freeBefore(trx: Trx, { unit_id, start_date }: TenancyRow): Promise<Day | null> {
  const previous = await trx
    .selectFrom('tenancies')
    .select((eb) => eb.fn.max('ended_at').as('last_let_on'))
    .where('unit_id', 'in', familiesOf(trx, [unit_id]))
    .where('start_date', '<', start_date)
    .executeTakeFirstOrThrow();
  return dayAfterLastLet(previous);
}

async function saveTenancy(
  trx: Trx,
  caller: Caller,
  { id, version }: TenancyRow,
  changes: Partial<TenancyRow>
): Promise<TenancyDetail> {
  await trx
    .updateTable('tenancies')
    .set({ ...changes, version: version + 1 })
    .where('id', '=', id)
    .execute();
  return readTenancy(trx, caller, id);
}

export function editTenancy(
  db: Database,
  caller: Caller,
  id: string,
  { version, ...changes }: TenancyChanges
): Promise<TenancyDetail> {
  return changeTenancy(db, caller, { id, need: 'manage' }, async (trx, { tenancy, unit }) => {
    if (version) checkNotStale(tenancy, version, 'This tenancy');
    const before = await readTenancy(trx, caller, id);
    const after = { ...before, ...changes };
    checkTenancyEdit(before, after, {
      freeFrom: await freeBefore(trx, tenancy),
      terms_history: JSON.parse(unit.terms_history),
      recorded: (await recordedRanges(trx, [id])).get(id) ?? [],
    });
    return saveTenancy(trx, caller, tenancy, {
      ...changes,
      tenant_name_folded: searchText(after.tenant_name),
    });
  });
}

export function endTenancy(
  db: Database,
  caller: Caller,
  id: string,
  lastDay?: Day
): Promise<TenancyDetail> {
  return changeTenancy(db, caller, { id, need: 'manage' }, async (trx, { tenancy, today }) => {
    // The same day again is a retry whose first reply was lost.
    if (tenancy.ended_at === lastDay) return readTenancy(trx, caller, id);
    const ended_at = lastDay ?? defaultLastDay(tenancy, today);
    checkEnding(tenancy, ended_at);
    return saveTenancy(trx, caller, tenancy, { state: 'ended', ended_at });
  });
}

export function removeTenancy(services: Services, caller: Caller, id: string): Promise<void> {
  return erase(services, { table: 'tenancies', id }, async (trx) => {
    const { tenancy } = await tenancyAccess(trx, caller, id, 'manage');
    const record = await trx
      .selectFrom('rent_logs')
      .select('id')
      .where('tenancy_id', '=', id)
      .unionAll(trx.selectFrom('invoices').select('id').where('tenancy_id', '=', id))
      .limit(1)
      .executeTakeFirst();
    checkRemovable(tenancy, record !== undefined);
  });
}
