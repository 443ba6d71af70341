import type { Invoice, InvoiceQuery, Page } from '@landlord-tenant/domain';
import { recordsVisibleTo } from '../access/record-lists';
import { tenancyVisibleTo } from '../access/standing';
import type { Database, InvoiceRecord } from '../database/tables';
import type { Caller } from '../http/context';
import { notFound } from '../http/failures';
import { readPage } from '../http/paging';
import { roleOf, tenanciesInPlace, type TenancyQuery } from '../tenancies/names';

type InvoiceRow = InvoiceRecord & { property_id: string };

function invoicesWithoutOthersDrafts(
  db: Database,
  caller: Caller
): TenancyQuery<InvoiceRow, 'invoices'> {
  return tenanciesInPlace(db)
    .innerJoin('invoices', 'invoices.tenancy_id', 'tenancies.id')
    .selectAll('invoices')
    .select('tenancies.property_id')
    .where((eb) => eb('invoices.state', '=', 'issued').or('tenancies.owner_id', '=', caller.id));
}

function presentInvoice(caller: Caller, row: InvoiceRow): Invoice {
  return { ...row, role: roleOf(caller.id, row), lines: JSON.parse(row.lines) };
}

export async function readInvoice(db: Database, caller: Caller, id: string): Promise<Invoice> {
  const row = await invoicesWithoutOthersDrafts(db, caller)
    .where('invoices.id', '=', id)
    .where(tenancyVisibleTo(caller))
    .executeTakeFirstOrThrow(() => notFound('invoice'));
  return presentInvoice(caller, row);
}

export async function listInvoices(
  db: Database,
  caller: Caller,
  query: InvoiceQuery
): Promise<Page<Invoice>> {
  const visible = await recordsVisibleTo(db, caller, 'invoices', query);
  const page = await readPage(invoicesWithoutOthersDrafts(db, caller).where(visible), query, {
    by: ['invoices.period_start', 'invoices.created_at', 'invoices.number', 'invoices.id'],
    direction: 'desc',
    position: (invoice) => [invoice.period_start, invoice.created_at, invoice.number, invoice.id],
  });
  return { ...page, items: page.items.map((row) => presentInvoice(caller, row)) };
}
