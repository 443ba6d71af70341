import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';

interface Props {
  /** A pill or a link. */
  aside: ReactNode;
  /** Level with the first line, for text that often wraps. */
  top?: boolean;
  children: ReactNode;
}

/** Text with something small beside it, which goes below where large text would be squeezed. */
export function WithAside({ aside, top, children }: Props): ReactElement {
  const stacked = useLargeText();
  const beside = top ? 'flex-row items-start gap-2' : 'flex-row items-center gap-3';
  return (
    <View className={stacked ? 'items-start gap-1' : beside}>
      <View className={stacked ? 'self-stretch' : 'flex-1'}>{children}</View>
      {aside}
    </View>
  );
}
