import { unitName } from '@landlord-tenant/domain';
import type { InvoiceRecord, Trx } from '../database/tables';
import { namedTenancies } from '../tenancies/names';

type InvoiceNames = Pick<
  InvoiceRecord,
  'landlord_name' | 'tenant_name' | 'unit_name' | 'property_name' | 'property_address'
>;

/** The names as they stand now, for the invoice's own copy. */
export async function currentNames(trx: Trx, tenancyId: string): Promise<InvoiceNames> {
  const row = await namedTenancies(trx)
    .innerJoin('accounts', 'accounts.id', 'tenancies.owner_id')
    .select(['accounts.display_name', 'properties.address'])
    .where('tenancies.id', '=', tenancyId)
    .executeTakeFirstOrThrow();
  return {
    landlord_name: row.display_name,
    tenant_name: row.tenant_name,
    unit_name: unitName(row, row.whole_label),
    property_name: row.property_name,
    property_address: row.address,
  };
}
