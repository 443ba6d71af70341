import { prepared, type Prepared } from '../database/prepared';
import type { Database } from '../database/tables';
import type { Caller } from '../http/context';
import type { SeenBy } from './standing';

const madeBy = (
  table: 'tenancies' | 'rent_logs' | 'invoices' | 'files',
  maker: 'owner_id' | 'created_by' | 'uploaded_by'
): Prepared<SeenBy, { id: string }> =>
  prepared((db, { id, caller }: SeenBy) =>
    db.selectFrom(table).select('id').where('id', '=', id).where(maker, '=', caller.id)
  );

const FIND_OWN = {
  tenancies: madeBy('tenancies', 'owner_id'),
  invoices: madeBy('invoices', 'owner_id'),
  rent_logs: madeBy('rent_logs', 'created_by'),
  files: madeBy('files', 'uploaded_by'),
};

/** Whether the caller has already made the record with this id, and is retrying a lost reply. */
export async function isRepeat(
  db: Database,
  caller: Caller,
  table: keyof typeof FIND_OWN,
  id: string
): Promise<boolean> {
  return (await FIND_OWN[table](db, { id, caller })).length > 0;
}
