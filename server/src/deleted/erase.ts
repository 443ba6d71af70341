import { withPropertyLocked, type Locator } from '../access/changes';
import { ownedBy } from '../access/standing';
import type { Filter, Trx } from '../database/tables';
import { discardFiles, removeDiscarded } from '../files/store';
import type { Caller, Services } from '../http/context';
import { notFound } from '../http/failures';

type Erasable = Locator & { table: 'properties' | 'units' | 'tenancies' };

function filesWithin(trx: Trx, { table, id }: Erasable): Filter<'files'> {
  if (table === 'tenancies') return (eb) => eb('tenancy_id', '=', id);
  const units = trx
    .selectFrom('units')
    .select('id')
    .where((eb) => eb.or(table === 'units' ? { id, parent_unit_id: id } : { property_id: id }));
  return (eb) => eb('unit_id', 'in', units);
}

/**
 * The one place where a property, unit or tenancy is removed for good. The foreign keys take all
 * that belongs to it. `check` runs under the property's lock, and throws to refuse.
 */
export async function erase(
  services: Services,
  target: Erasable,
  check: (trx: Trx) => Promise<void>
): Promise<void> {
  await withPropertyLocked(services.db, target, async (trx) => {
    await check(trx);
    await discardFiles(trx, filesWithin(trx, target));
    await trx.deleteFrom(target.table).where('id', '=', target.id).execute();
  });
  await removeDiscarded(services);
}

const SUBJECT_OF = { properties: 'property', units: 'unit' } as const;

/** Only what is in the Deleted list can be deleted for good. */
export function eraseDeleted(
  services: Services,
  caller: Caller,
  table: keyof typeof SUBJECT_OF,
  id: string
): Promise<void> {
  return erase(services, { table, id }, async (trx) => {
    const row = await trx
      .selectFrom(table)
      .select(['owner_id', 'deleted_at'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!ownedBy(caller, row, SUBJECT_OF[table]).deleted_at) throw notFound(SUBJECT_OF[table]);
  });
}
