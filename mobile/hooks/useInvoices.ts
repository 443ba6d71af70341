import type { Invoice } from '@landlord-tenant/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchInvoice, fetchInvoices, type InvoiceFilter } from '../services/invoices';

const LISTS = ['invoices', 'list'];

export function useInvoices(filter: InvoiceFilter): UseQueryResult<Invoice[]> {
  return useQuery({ queryKey: [...LISTS, filter], queryFn: () => fetchInvoices(filter) });
}

/** Starts from any list that holds the invoice, so that it opens at once and offline. */
export function useInvoice(id: string): UseQueryResult<Invoice> {
  const lists = useQueryClient().getQueriesData<Invoice[]>({ queryKey: LISTS });
  return useQuery({
    queryKey: ['invoices', id],
    queryFn: () => fetchInvoice(id),
    initialData: () => lists.flatMap(([, list]) => list ?? []).find((other) => other.id === id),
    initialDataUpdatedAt: 0,
  });
}

/** Stores the server's reply to a change, so that the invoice never shows its older figures. */
export function useRememberInvoice(): (invoice: Invoice) => void {
  const queries = useQueryClient();
  return (invoice) => void queries.setQueryData(['invoices', invoice.id], invoice);
}
