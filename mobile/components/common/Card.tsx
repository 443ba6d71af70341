import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const FRAME = 'rounded-2xl border border-line bg-card';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so put no other control inside. */
  onPress?: () => void;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  className?: string;
}

export function Card({ children, onPress, flush, className = '' }: Props): ReactElement {
  const classes = `${FRAME} ${flush ? 'overflow-hidden' : 'p-4'} ${className}`;
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`active:opacity-60 ${classes}`}>
      {children}
    </Pressable>
  );
}
