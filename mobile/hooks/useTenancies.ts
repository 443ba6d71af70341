import type { TenancyDetail } from '@landlord-tenant/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchTenancies, fetchTenancy, type TenancyFilter } from '../services/tenancies';

const LISTS = ['tenancies', 'list'];

export function useTenancies(filter: TenancyFilter): UseQueryResult<TenancyDetail[]> {
  return useQuery({ queryKey: [...LISTS, filter], queryFn: () => fetchTenancies(filter) });
}

/** Starts from any list that holds the tenancy, so that its screens open at once and offline. */
export function useTenancy(id: string): UseQueryResult<TenancyDetail> {
  const queries = useQueryClient();
  return useQuery({
    queryKey: ['tenancies', id],
    queryFn: () => fetchTenancy(id),
    initialData: () =>
      queries
        .getQueriesData<TenancyDetail[]>({ queryKey: LISTS })
        .flatMap(([, list]) => list ?? [])
        .find((tenancy) => tenancy.id === id),
    initialDataUpdatedAt: 0,
  });
}
