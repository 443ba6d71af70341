export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Several queries as one, which has its data once all of them have theirs. */
export function joinQueries<Data extends object>(queries: {
  [Name in keyof Data]: Loadable<Data[Name]>;
}): Loadable<Data> {
  const named = Object.entries<Loadable<unknown>>(queries);
  const all = named.map(([, query]) => query);
  return {
    data: all.every(({ data }) => data !== undefined)
      ? (Object.fromEntries(named.map(([name, { data }]) => [name, data])) as Data)
      : undefined,
    error: all.find(({ error }) => error)?.error ?? null,
    isFetching: all.some(({ isFetching }) => isFetching),
    refetch: () => all.forEach((query) => query.refetch()),
  };
}
