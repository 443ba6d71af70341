import { use, type ReactElement, type ReactNode } from 'react';
import { describeFailure } from '../../services/failure';
import type { Loadable } from '../../utils/joinQueries';
import { BlankSlate } from './BlankSlate';
import { LoadingCards } from './LoadingCards';
import { HasGutters } from './ScreenBody';

interface Props<Data> {
  query: Loadable<Data>;
  /** Shown in place of a list with no items. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Saved data at once, else a skeleton, else the failure with Retry. */
export function QueryView<Data>({ query, empty, children }: Props<Data>): ReactElement {
  const { data, error } = query;
  const failure = error && describeFailure(error);
  // What the server now withholds, such as a deleted unit, must not linger from the cache.
  if (data !== undefined && !failure?.withheld) {
    return <>{empty && Array.isArray(data) && data.length === 0 ? empty : children(data)}</>;
  }
  if (!failure) return <LoadingCards className={use(HasGutters) ? '' : 'px-6 pt-4'} />;
  return (
    <BlankSlate
      icon={failure.transient ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title="Could not load this"
      message={failure.message}
      action={{ label: 'Retry', onPress: query.refetch, busy: query.isFetching }}
    />
  );
}
