import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  use,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { behindSheet } from '../../utils/behindSheet';
import { createStore } from '../../utils/store';

// Sheets are drawn over the app rather than in native modals. On iOS a modal cannot open while
// another closes, nor can a photo picker, and on every platform a modal would cover the toasts.
const layers = createStore<ReadonlyMap<string, ReactNode>>(new Map());

/** Draws its children in the outlet, keeping the screen's navigation and route. */
export function SheetPortal({ children }: { children: ReactNode }): null {
  const id = useId();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  useLayoutEffect(() => {
    layers.set(
      new Map(layers.get()).set(
        id,
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
        </NavigationContext>
      )
    );
  }, [id, navigation, route, children]);
  useLayoutEffect(
    () => () => layers.set(new Map([...layers.get()].filter(([key]) => key !== id))),
    [id]
  );
  return null;
}

export function SheetOutlet({ children }: { children: ReactNode }): ReactElement {
  const open = [...useSyncExternalStore(layers.subscribe, layers.get)];
  return (
    <>
      <View className="flex-1" {...behindSheet(open.length > 0)}>
        {children}
      </View>
      {open.map(([id, sheet], index) => (
        <View key={id} style={StyleSheet.absoluteFill} {...behindSheet(index < open.length - 1)}>
          {sheet}
        </View>
      ))}
    </>
  );
}
