import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuRow, type MenuEntry } from './MenuRow';
import { Sheet, type SheetProps } from './Sheet';

/** Closes itself, then runs the chosen item. */
export function MenuSheet({ items, ...sheet }: SheetProps & { items: MenuEntry[] }): ReactElement {
  return (
    <Sheet {...sheet}>
      <View className="-mx-4">
        {items.map((item) => (
          <MenuRow
            key={item.label}
            {...item}
            onPress={() => {
              sheet.onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
