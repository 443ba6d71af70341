import type { Invoice } from '@landlord-tenant/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchInvoice, fetchInvoices, type InvoiceFilter } from '../services/invoices';
import { useListedRecord } from './useListedRecord';

export function useInvoices(filter: InvoiceFilter): UseQueryResult<Invoice[]> {
  return useQuery({ queryKey: ['invoices', 'list', filter], queryFn: () => fetchInvoices(filter) });
}

export function useInvoice(id: string): UseQueryResult<Invoice> {
  return useListedRecord('invoices', id, fetchInvoice);
}

/** Stores the server's reply to a change, so that the invoice never shows its older figures. */
export function useRememberInvoice(): (invoice: Invoice) => void {
  const queries = useQueryClient();
  return (invoice) => void queries.setQueryData(['invoices', invoice.id], invoice);
}
