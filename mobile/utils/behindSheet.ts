import type { ViewProps } from 'react-native';

/** Props that take a view out of a screen reader's reach while a sheet covers it. */
export function behindSheet(covered: boolean): ViewProps {
  return { 'aria-hidden': covered, collapsable: false };
}
