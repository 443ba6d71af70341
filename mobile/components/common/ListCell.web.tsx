import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * A browser reports a row's size a tick late. If the list has shrunk by then, FlashList's old
 * handler would throw, so the report goes to the row's present handler or to none.
 */
export function ListCell({ onLayout, ...cell }: ComponentPropsWithRef<typeof View>): ReactElement {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => void (handler.current = undefined);
  }, [onLayout]);
  return <View {...cell} onLayout={(event) => handler.current?.(event)} />;
}
