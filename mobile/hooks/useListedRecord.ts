import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

/** One record, which starts from any list of its subject, so that it opens at once and offline. */
export function useListedRecord<Item extends { id: string }>(
  subject: string,
  id: string,
  fetchRecord: (id: string) => Promise<Item>
): UseQueryResult<Item> {
  const queries = useQueryClient();
  return useQuery({
    queryKey: [subject, id],
    queryFn: () => fetchRecord(id),
    initialData: () =>
      queries
        .getQueriesData<Item[]>({ queryKey: [subject, 'list'] })
        .flatMap(([, list]) => list ?? [])
        .find((item) => item.id === id),
    initialDataUpdatedAt: 0,
  });
}
