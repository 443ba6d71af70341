import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Sets buttons side by side, and one under the other where they would not fit. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const isFragment =
    isValidElement<{ children: ReactNode }>(children) && children.type === Fragment;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(isFragment ? children.props.children : children, (button) =>
        button ? <View className="min-w-[40%] max-w-full grow">{button}</View> : null
      )}
    </View>
  );
}
