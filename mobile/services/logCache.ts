import type { Page, RentLog } from '@landlord-tenant/domain';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

export const LOG_KEYS = {
  one: ['rent-logs', 'one'],
  ofTenancy: ['rent-logs', 'tenancy'],
  ofRole: ['rent-logs', 'role'],
};

type Pages = InfiniteData<Page<RentLog>>;

/** A log from any list at hand, so that its screen opens at once and offline. */
export function findCachedLog(queries: QueryClient, id: string): RentLog | undefined {
  const ofTenancies = queries.getQueriesData<RentLog[]>({ queryKey: LOG_KEYS.ofTenancy });
  const ofRoles = queries.getQueriesData<Pages>({ queryKey: LOG_KEYS.ofRole });
  return [
    ...ofTenancies.flatMap(([, logs]) => logs ?? []),
    ...ofRoles.flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []),
  ].find((log) => log.id === id);
}

/** Puts a saved log in its lists now, since on a poor line the refetch may never come. */
export function cacheLog(queries: QueryClient, log: RentLog): void {
  const corrected = log.status === 'confirmed' ? log.corrects_log_id : null;
  const marked = (other: RentLog): RentLog =>
    other.id === corrected ? { ...other, superseded_by: log.id } : other;
  const others = (logs: RentLog[]): RentLog[] => logs.filter(({ id }) => id !== log.id).map(marked);
  queries.setQueryData<RentLog>([...LOG_KEYS.one, corrected], (older) => older && marked(older));
  queries.setQueryData([...LOG_KEYS.one, log.id], log);
  queries.setQueryData<RentLog[]>(
    [...LOG_KEYS.ofTenancy, log.tenancy_id],
    (logs) => logs && [log, ...others(logs)]
  );
  queries.setQueriesData<Pages>(
    { queryKey: [...LOG_KEYS.ofRole, log.role] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({
          ...page,
          items: index === 0 ? [log, ...others(page.items)] : others(page.items),
        })),
      }
  );
}
