import { restoreUnits, unitsToDelete, type Unit, type UnitRestores } from '@landlord-tenant/domain';
import { changeProperty, changeUnit, withPropertyLocked } from '../access/changes';
import { accessTo, ownedBy, propertyAccess, type PropertyAccess } from '../access/standing';
import { inOrderOf } from '../database/batches';
import type { Database, Trx } from '../database/tables';
import type { Caller } from '../http/context';
import { found } from '../http/failures';
import { requireInProperty, requireRoom } from './batch-checks';
import { loadFamilies, loadInPlay } from './in-play';
import { loadUnitsById } from './reading';
import { selectUnits, toUnits } from './records';
import { repointed } from './repointed';
import { updateUnits } from './storing';

async function moveToDeleted(
  trx: Trx,
  caller: Caller,
  access: PropertyAccess,
  ids: string[]
): Promise<void> {
  const going = unitsToDelete(await loadFamilies(trx, access, ids), ids).map(({ id }) => id);
  if (going.length === 0) return;
  await trx
    .updateTable('units')
    .set((eb) => ({
      deleted_at: caller.now,
      deleted_with_whole: eb
        .case()
        .when('parent_unit_id', 'in', going)
        .then(eb.lit(1))
        .else(eb.lit(0))
        .end(),
    }))
    .where('id', 'in', going)
    .execute();
}

export function deleteUnits(
  db: Database,
  caller: Caller,
  propertyId: string,
  ids: string[]
): Promise<void> {
  return changeProperty(db, caller, propertyId, async (trx, access) => {
    await requireInProperty(trx, propertyId, ids);
    await moveToDeleted(trx, caller, access, ids);
  });
}

export function deleteUnit(db: Database, caller: Caller, id: string): Promise<void> {
  return changeUnit(db, caller, id, async (trx, { unit }) =>
    moveToDeleted(trx, caller, await propertyAccess(trx, caller, unit.property_id, 'manage'), [id])
  );
}

/** Gives the units asked for. One that is live already is left as it is, so a repeat is harmless. */
async function bringBack(
  trx: Trx,
  caller: Caller,
  access: PropertyAccess,
  asked: UnitRestores['units'],
  pathOf: (index: number) => string
): Promise<Unit[]> {
  const { property, today } = access;
  const ids = asked.map(({ id }) => id);
  const deleted = [...(await requireInProperty(trx, property.id, ids))];
  if (deleted.length > 0) {
    const query = selectUnits(trx).where((eb) =>
      eb('units.id', 'in', deleted).or(
        eb('parent_unit_id', 'in', deleted).and('deleted_with_whole', '=', 1)
      )
    );
    const labels = new Map(asked.map(({ id, label }) => [id, label]));
    const returning = toUnits(await query.execute(), today).map((unit) => ({
      ...unit,
      label: labels.get(unit.id) ?? unit.label,
    }));
    await requireRoom(trx, property.id, returning.length);

    const live = await loadInPlay(trx, access, returning);
    // A part that only comes along is answered for by its whole.
    const answering = returning.map((unit) =>
      labels.has(unit.id) ? unit.id : unit.parent_unit_id
    );
    const restored = repointed(
      (index) => pathOf(ids.indexOf(answering[index] ?? '')),
      () => restoreUnits(live, returning)
    );
    await updateUnits(trx, caller, restored);
  }
  return inOrderOf(asked, await loadUnitsById(trx, ids, today));
}

export function undeleteUnits(
  db: Database,
  caller: Caller,
  propertyId: string,
  { units }: UnitRestores
): Promise<Unit[]> {
  return changeProperty(db, caller, propertyId, (trx, access) =>
    bringBack(trx, caller, access, units, (index) => `units.${index}`)
  );
}

export function undeleteUnit(
  db: Database,
  caller: Caller,
  id: string,
  label?: string
): Promise<Unit> {
  return withPropertyLocked(db, { table: 'units', id }, async (trx, property) => {
    const access = await accessTo(trx, caller, ownedBy(caller, property, 'unit'), 'manage');
    return found(await bringBack(trx, caller, access, [{ id, label }], () => ''), 'unit');
  });
}
