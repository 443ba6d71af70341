import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';

/** The class for each field of a `FieldRow`. */
export const IN_ROW = 'grow basis-[116px]';

/** A date needs more room, to show its year. */
export const DAY_IN_ROW = 'grow basis-[150px]';

/** Sets fields side by side, and one under the other on a narrow phone or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const stacked = useLargeText();
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      {stacked
        ? Children.map(
            children,
            (field) => field && <View className="w-full flex-row">{field}</View>
          )
        : children}
    </View>
  );
}
