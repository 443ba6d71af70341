import type { ViewProps } from 'react-native';

export function behindSheet(covered: boolean): ViewProps & { inert: boolean } {
  return { 'aria-hidden': covered, inert: covered };
}
