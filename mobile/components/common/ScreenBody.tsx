import { createContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** True inside a body that already pads its sides. */
export const HasGutters = createContext(false);

export interface BodyProps {
  /** False for a body that is a list: it gets no padding and scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

export function ScreenBody({ scroll = true, children }: BodyProps): ReactElement {
  if (!scroll) return <View className="flex-1">{children}</View>;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3.5 px-6 pb-6 pt-4">
      <HasGutters value>{children}</HasGutters>
    </ScrollView>
  );
}
