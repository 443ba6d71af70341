import type { TenancyDetail } from '@landlord-tenant/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchTenancies, fetchTenancy, type TenancyFilter } from '../services/tenancies';
import { useListedRecord } from './useListedRecord';

export function useTenancies(filter: TenancyFilter): UseQueryResult<TenancyDetail[]> {
  return useQuery({
    queryKey: ['tenancies', 'list', filter],
    queryFn: () => fetchTenancies(filter),
  });
}

export function useTenancy(id: string): UseQueryResult<TenancyDetail> {
  return useListedRecord('tenancies', id, fetchTenancy);
}
