import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A browser keeps other tabs and covered screens on the page, where the keyboard would reach them. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const inFront = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <View className={inFront ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

/** A navigator's `screenLayout`. */
export function inScene({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}
