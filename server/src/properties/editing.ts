import { randomUUID } from 'node:crypto';
import {
  addUnits,
  checkNotStale,
  conflict,
  copiesOf,
  LIMITS,
  naturalKey,
  plural,
  tenancyInTheWay,
  type NewProperty,
  type Property,
  type PropertyChanges,
} from '@landlord-tenant/domain';
import { changeProperty, lockAccount, lockProperty } from '../access/changes';
import { ownedBy, propertyAccess } from '../access/standing';
import type { Database, PropertyRow, Trx } from '../database/tables';
import { transact } from '../database/transactions';
import type { Caller } from '../http/context';
import { idTaken } from '../http/failures';
import { loadLiveUnits } from '../units/reading';
import { selectUnits, toUnits } from '../units/records';
import { insertUnits } from '../units/storing';
import { summarize } from './reading';

async function requireRoomForProperty(trx: Trx, caller: Caller): Promise<void> {
  const { live } = await trx
    .selectFrom('properties')
    .select((eb) => eb.fn.countAll<number>().as('live'))
    .where('owner_id', '=', caller.id)
    .where('deleted_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (live < LIMITS.propertiesInAccount) return;
  throw conflict(
    'limit',
    `An account holds at most ${plural(LIMITS.propertiesInAccount, 'property', 'properties')}.`
  );
}

export function createProperty(
  db: Database,
  caller: Caller,
  { id = randomUUID(), copy_of, ...fields }: NewProperty
): Promise<Property> {
  return transact(db, async (trx) => {
    await lockAccount(trx, caller.id);
    const first = await trx
      .selectFrom('properties')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (first?.owner_id === caller.id) return summarize(trx, first);

    await requireRoomForProperty(trx, caller);
    const original = copy_of ? await propertyAccess(trx, caller, copy_of, 'manage') : undefined;
    const row = await trx
      .insertInto('properties')
      .values({
        ...fields,
        id,
        owner_id: caller.id,
        name_key: naturalKey(fields.name),
        floor_order: original?.property.floor_order ?? '[]',
        version: 1,
        revision: randomUUID(),
        created_at: caller.now,
      })
      .onConflict((existing) => existing.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => idTaken());
    if (original) {
      const units = await loadLiveUnits(trx, original.property.id, original.today);
      await insertUnits(
        trx,
        caller,
        addUnits([], copiesOf(units, randomUUID), { property_id: id })
      );
    }
    return summarize(trx, row);
  });
}

function saveProperty(trx: Trx, id: string, changes: Partial<PropertyRow>): Promise<PropertyRow> {
  return trx
    .updateTable('properties')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function editProperty(
  db: Database,
  caller: Caller,
  id: string,
  { version, floors, ...fields }: PropertyChanges
): Promise<Property> {
  return changeProperty(db, caller, id, async (trx, { property }) => {
    if (version) checkNotStale(property, version, property.name);
    const row = await saveProperty(trx, id, {
      ...fields,
      name_key: naturalKey(fields.name ?? property.name),
      floor_order: floors && JSON.stringify(floors),
      version: property.version + 1,
    });
    return summarize(trx, row);
  });
}

export function deleteProperty(db: Database, caller: Caller, id: string): Promise<void> {
  return changeProperty(db, caller, id, async (trx, { property, today }) => {
    const letUnitId = trx
      .selectFrom('tenancies')
      .select('unit_id')
      .where('property_id', '=', id)
      .where('state', '=', 'active')
      .limit(1);
    const [occupied] = toUnits(
      await selectUnits(trx).where('units.id', '=', letUnitId).execute(),
      today
    );
    if (occupied) throw tenancyInTheWay(occupied, `delete ${property.name}`);
    await saveProperty(trx, id, { deleted_at: caller.now });
  });
}

export function restoreProperty(db: Database, caller: Caller, id: string): Promise<Property> {
  return transact(db, async (trx) => {
    await lockAccount(trx, caller.id);
    const property = await lockProperty(trx, { table: 'properties', id });
    if (ownedBy(caller, property, 'property').deleted_at) {
      await requireRoomForProperty(trx, caller);
    }
    return summarize(trx, await saveProperty(trx, id, { deleted_at: null }));
  });
}
