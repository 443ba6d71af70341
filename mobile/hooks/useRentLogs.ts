import {
  byPeriod,
  type LedgerEntry,
  type LogStatus,
  type RentLog,
  type Role,
} from '@landlord-tenant/domain';
import {
  queryOptions,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { findCachedLog, LOG_KEYS } from '../services/logCache';
import type { QueuedLog } from '../services/logQueue';
import { fetchLog, fetchLogs, fetchTenancyLogs } from '../services/rentLogs';
import { useQueuedLogs } from './useLogQueue';
import { usePagedList, type PagedList } from './usePagedList';
import { useTenancies } from './useTenancies';

const tenancyLogs = (tenancyId: string): UseQueryOptions<RentLog[]> =>
  queryOptions({
    queryKey: [...LOG_KEYS.ofTenancy, tenancyId] as readonly unknown[],
    queryFn: () => fetchTenancyLogs(tenancyId),
  });

export function useTenancyLogs(tenancyId: string): UseQueryResult<RentLog[]> {
  return useQuery(tenancyLogs(tenancyId));
}

function useLogPages(role: Role, status?: LogStatus): PagedList<RentLog> {
  return usePagedList([...LOG_KEYS.ofRole, role, status ?? 'all'], (cursor) =>
    fetchLogs({ role, status, cursor })
  );
}

/** Until a filter's own list is here, as when offline, it sifts the unfiltered one. */
export function useRoleLogs(role: Role, status?: LogStatus): PagedList<RentLog> {
  const all = useLogPages(role).data;
  const list = useLogPages(role, status);
  const data = useMemo(() => {
    const logs = (list.data ?? all)?.filter((log) => !status || log.status === status);
    // A part of the whole can't show that there are none.
    return logs && (list.data || logs.length > 0) ? byPeriod(logs) : undefined;
  }, [list.data, all, status]);
  return { ...list, data };
}

export function useRentLog(id: string): UseQueryResult<RentLog> {
  const queries = useQueryClient();
  return useQuery({
    queryKey: [...LOG_KEYS.one, id],
    queryFn: () => fetchLog(id),
    initialData: () => findCachedLog(queries, id),
    initialDataUpdatedAt: 0,
  });
}

/** The queued logs that the server has not taken. After a lost reply, `stored` may hold one. */
export function useUnsentLogs(
  stored: readonly RentLog[] | undefined,
  tenancyId?: string
): QueuedLog[] {
  return useQueuedLogs()
    .filter(({ tenancy_id }) => !tenancyId || tenancy_id === tenancyId)
    .filter(({ id, stage }) => stage !== 'receipt' && !stored?.some((log) => log.id === id));
}

/** A tenancy's logs as the rules will see them once the waiting ones have been sent. */
export function useLedger(
  tenancyId: string,
  stored: readonly RentLog[] | undefined
): LedgerEntry[] {
  const waiting = useUnsentLogs(stored, tenancyId)
    .filter(({ stage }) => stage === 'waiting')
    .map(({ id, role, fields }): LedgerEntry => {
      // A waiting correction has not replaced its log yet, whoever made it.
      const status = role === 'landlord' && !fields.corrects_log_id ? 'confirmed' : 'pending';
      return { ...fields, id, status, superseded_by: null };
    });
  return [...(stored ?? []), ...waiting];
}

/** Keeps the list and what the form needs at hand for going offline, but not a landlord's many ledgers. */
export function usePrefetchLogForm(role: Role): void {
  useLogPages(role);
  const { data: tenancies = [] } = useTenancies({ role });
  useQueries({ queries: role === 'tenant' ? tenancies.map(({ id }) => tenancyLogs(id)) : [] });
}
