import type { Page } from '@landlord-tenant/domain';
import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

export interface PagedList<Item> {
  /** The items of every page so far. */
  data: Item[] | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
  hasMore: boolean;
  /** For a list's `onEndReached`. */
  loadMore: () => void;
}

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap((page) => page.items);

export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>
): PagedList<Item> {
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.next_cursor,
    select: allItems<Item>,
  });
  const loadMore = (): void => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  return { data, error, isFetching, refetch, hasMore: hasNextPage, loadMore };
}
