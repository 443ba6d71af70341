import { checkRoomForUnits } from '@landlord-tenant/domain';
import { prepared, type Blank } from '../database/prepared';
import type { Trx, UnitRecord } from '../database/tables';
import { notFound } from '../http/failures';

type Located = Pick<UnitRecord, 'id' | 'property_id' | 'deleted_at'>;

const findPlaces = prepared((db, ids: Blank[]) =>
  db.selectFrom('units').select(['id', 'property_id', 'deleted_at']).where('id', 'in', ids)
);

/** Those of the ids that exist, in any account. */
export async function locateUnits(trx: Trx, ids: string[]): Promise<Map<string, Located>> {
  if (ids.length === 0) return new Map();
  const rows = await findPlaces(trx, ids);
  return new Map(rows.map((row) => [row.id, row]));
}

/** Refuses a batch that names a unit of any other property, and gives the ids of its deleted ones. */
export async function requireInProperty(
  trx: Trx,
  propertyId: string,
  ids: string[]
): Promise<Set<string>> {
  const located = await locateUnits(trx, ids);
  if (ids.some((id) => located.get(id)?.property_id !== propertyId)) throw notFound('unit');
  return new Set(ids.filter((id) => located.get(id)?.deleted_at));
}

const countLive = prepared((db, propertyId: Blank) =>
  db
    .selectFrom('units')
    .select((eb) => eb.fn.countAll<number>().as('live'))
    .where('property_id', '=', propertyId)
    .where('deleted_at', 'is', null)
);

export async function requireRoom(trx: Trx, propertyId: string, arriving: number): Promise<void> {
  const [{ live = 0 } = {}] = await countLive(trx, propertyId);
  checkRoomForUnits(live + arriving);
}
