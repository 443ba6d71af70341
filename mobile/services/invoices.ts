import {
  invoiceSchema,
  pageOf,
  type Invoice,
  type InvoiceQuery,
  type NewInvoice,
} from '@landlord-tenant/domain';
import { request } from './client';
import { everyPage } from './paging';

export type InvoiceFilter = Pick<InvoiceQuery, 'unit_id' | 'tenancy_id'>;

const invoicePage = pageOf(invoiceSchema);

export function fetchInvoices(filter: InvoiceFilter): Promise<Invoice[]> {
  return everyPage(invoicePage, '/invoices', filter);
}

export function fetchInvoice(id: string): Promise<Invoice> {
  return request(invoiceSchema, 'GET', `/invoices/${id}`);
}

/** For a period that has an invoice, this refreshes the draft or gives the issued one. */
export function generateInvoice(data: NewInvoice): Promise<Invoice> {
  return request(invoiceSchema, 'POST', '/invoices', { data });
}

export function issueInvoice(id: string): Promise<Invoice> {
  return request(invoiceSchema, 'POST', `/invoices/${id}/issue`);
}
