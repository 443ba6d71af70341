import type { ReactElement } from 'react';
import { describeFailure } from '../../services/failure';
import type { Loadable } from '../../utils/joinQueries';
import { PushedScreen } from './PushedScreen';
import { QueryView } from './QueryView';

interface Props<Data> {
  /** Shown until the screen itself can be drawn. */
  title: string;
  query: Loadable<Data>;
  children: (data: Data) => ReactElement;
}

/** `QueryView` for a whole pushed screen, whose title, buttons or form depend on the data. */
export function WithData<Data>({ title, query, children }: Props<Data>): ReactElement {
  const withheld = query.error && describeFailure(query.error).withheld;
  if (query.data !== undefined && !withheld) return children(query.data);
  return (
    <PushedScreen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </PushedScreen>
  );
}
