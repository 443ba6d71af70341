import { QueryClient, type Query } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { readFromDisk, renewOnDisk, writeToDisk } from './diskCache';
import { describeFailure } from './failure';
import { currentSession } from './session';

const FRESH_MS = 10_000;

/** Long enough for a screen to finish opening before its data is serialised. */
const WRITE_DELAY_MS = 500;

// Another version of the app may expect data of another shape, or write it in another form.
const FORMAT = Constants.expoConfig?.version;

const isPersisted = (query: Query): boolean => query.meta?.persist !== false;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_MS,
        // A query with nothing cached must fail and offer Retry, not wait unseen for a connection.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && describeFailure(error).transient,
      },
    },
  });
}

/**
 * Keeps an account's queries on disk. Each is read back when a screen first asks for it, so the
 * size of the cache does not slow the launch. Returns a function that stops it.
 */
export function persistQueries(client: QueryClient, accountId: string): () => void {
  const cache = client.getQueryCache();
  const unwritten = new Set<Query>();
  const onDisk = new WeakMap<Query, unknown>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const keyOf = (query: Query): string => `${FORMAT}:${accountId}:${query.queryHash}`;

  async function restore(query: Query): Promise<void> {
    if (query.state.data !== undefined) return;
    const data = await readFromDisk(keyOf(query));
    if (data === undefined || query.state.data !== undefined) return;
    onDisk.set(query, data);
    // Dated 0, it is shown at once and still counts as stale.
    query.setState({ data, dataUpdatedAt: 0, status: query.state.error ? 'error' : 'success' });
  }

  async function flush(): Promise<void> {
    timer = undefined;
    const settled = [...unwritten];
    unwritten.clear();
    // What seldom changes, such as a property, must outlast the many small records opened after it.
    const inUse = [...settled, ...cache.findAll({ type: 'active' })];
    const stored = await renewOnDisk(new Set(inUse.map(keyOf)));
    if (currentSession.get()?.profile.id !== accountId) return;
    for (const query of settled) {
      const { data, error } = query.state;
      const wanted = error && describeFailure(error).withheld ? undefined : data;
      const isStored = stored?.includes(keyOf(query));
      const isCurrent = isStored ? wanted === onDisk.get(query) : wanted === undefined;
      if (!isCurrent) void writeToDisk(keyOf(query), wanted);
      onDisk.set(query, wanted);
    }
  }

  const unsubscribe = cache.subscribe((event) => {
    if (!isPersisted(event.query)) return;
    if (event.type === 'added') void restore(event.query);
    if (event.type === 'updated' && ['success', 'error'].includes(event.action.type)) {
      unwritten.add(event.query);
      timer ??= setTimeout(flush, WRITE_DELAY_MS);
    }
  });
  // Screens that rendered before this ran have added their queries already.
  cache.getAll().filter(isPersisted).forEach(restore);

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
