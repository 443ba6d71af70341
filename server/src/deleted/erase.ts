import { withPropertyLocked, type Locator } from '../access/changes';
import { ownedBy } from '../access/standing';
import type { Trx } from '../database/tables';
import type { Caller, Services } from '../http/context';
import { notFound } from '../http/failures';

/**
 * The one place where a property, unit or tenancy is removed for good. The foreign keys take all
 * that belongs to it. `check` runs under the property's lock, and throws to refuse.
 */
export function erase(
  { db }: Services,
  target: Locator,
  check: (trx: Trx) => Promise<void>
): Promise<void> {
  return withPropertyLocked(db, target, async (trx) => {
    await check(trx);
    await trx.deleteFrom(target.table).where('id', '=', target.id).execute();
  });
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
