import { randomUUID } from 'node:crypto';
import {
  addUnits,
  editUnits,
  presentUnit,
  touchesTerms,
  withdrawTerms,
  type Day,
  type NewUnits,
  type Unit,
  type UnitEdits,
} from '@landlord-tenant/domain';
import { changeProperty, changeUnit } from '../access/changes';
import { defaultCurrency } from '../accounts/profiles';
import { inOrderOf } from '../database/batches';
import type { Database, Trx } from '../database/tables';
import type { Caller } from '../http/context';
import { idTaken, notFound } from '../http/failures';
import { recordedRanges } from '../tenancies/records';
import { locateUnits, requireRoom } from './batch-checks';
import { loadInPlay } from './in-play';
import { loadUnit, loadUnitsById } from './reading';
import { repointed } from './repointed';
import { insertUnits, updateUnits } from './storing';

async function saveFloorOrder(trx: Trx, propertyId: string, floors?: string[]): Promise<void> {
  if (!floors) return;
  await trx
    .updateTable('properties')
    .set({ floor_order: JSON.stringify(floors) })
    .where('id', '=', propertyId)
    .execute();
}

export function createUnits(
  db: Database,
  caller: Caller,
  property_id: string,
  { units, floors }: NewUnits
): Promise<Unit[]> {
  return changeProperty(db, caller, property_id, async (trx, access) => {
    const known = await locateUnits(
      trx,
      units.flatMap(({ id }) => id ?? [])
    );
    const drafts = units.map((unit, index) => ({ ...unit, id: unit.id ?? randomUUID(), index }));
    const foreign = drafts.find(
      ({ id }) => known.has(id) && known.get(id)?.property_id !== property_id
    );
    if (foreign) throw idTaken(`units.${foreign.index}.id`);

    const repeated = await loadUnitsById(trx, [...known.keys()], access.today);
    const fresh = drafts.filter(({ id }) => !known.has(id));
    if (fresh.length === 0) return inOrderOf(drafts, repeated);

    await requireRoom(trx, property_id, fresh.length);
    const live = await loadInPlay(trx, access, fresh);
    const namesCurrency = fresh.every(({ currency }) => currency);
    const context = {
      property_id,
      defaultCurrency: namesCurrency ? null : await defaultCurrency(trx, caller.id),
    };
    const added = repointed(
      (index) => `units.${fresh[index]?.index}`,
      () => addUnits(live, fresh, context)
    );
    await insertUnits(trx, caller, added);
    await saveFloorOrder(trx, property_id, floors);
    return inOrderOf(drafts, [...repeated, ...added]);
  });
}

/** Gives the edited units, then any parts that moved with them. */
export function reviseUnits(
  db: Database,
  caller: Caller,
  propertyId: string,
  { units: edits, floors }: UnitEdits
): Promise<Unit[]> {
  return changeProperty(db, caller, propertyId, async (trx, access) => {
    const ids = edits.map(({ id }) => id);
    const live = await loadInPlay(trx, access, edits, ids);
    const liveById = new Map(live.map((unit) => [unit.id, unit]));
    if (!ids.every((id) => liveById.has(id))) throw notFound('unit');

    const repriced = edits
      .filter(touchesTerms)
      .flatMap(({ id }) => liveById.get(id)?.tenancy?.id ?? []);
    const edited = editUnits(live, edits, {
      today: access.today,
      recorded: await recordedRanges(trx, repriced),
    });
    await updateUnits(trx, caller, edited);
    await saveFloorOrder(trx, propertyId, floors);
    return edited;
  });
}

export function withdrawChange(db: Database, caller: Caller, id: string, day: Day): Promise<Unit> {
  return changeUnit(db, caller, id, async (trx, { today }) => {
    const unit = await loadUnit(trx, id, today);
    const [recorded] = (await recordedRanges(trx, unit.tenancy ? [unit.tenancy.id] : [])).values();
    const terms_history = withdrawTerms(unit, day, { today, recorded });
    const changed = presentUnit({ ...unit, terms_history, version: unit.version + 1 }, today);
    await updateUnits(trx, caller, [changed]);
    return changed;
  });
}
