import { floorTitle, orderFloors } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { RoundButton } from '../common/RoundButton';
import { Sheet } from '../common/Sheet';
import type { FloorSheetProps } from './floorForm';

export function ReorderFloorsSheet({
  property,
  onClose,
}: Omit<FloorSheetProps, 'floor'>): ReactElement {
  // Bottom to top, as it is stored. Empty stands for the usual order.
  const [ownOrder, setOwnOrder] = useState<string[] | null>(null);
  const floors = ownOrder ? orderFloors(property.floors, ownOrder) : property.floors;
  const save = useAction({ send: useUnitWrites(property.id).reorderFloors, onDone: onClose });

  function move(floor: string, steps: number): void {
    const moved = floors.filter((other) => other !== floor);
    moved.splice(floors.indexOf(floor) + steps, 0, floor);
    setOwnOrder(moved);
  }

  return (
    <Sheet
      title="Reorder floors"
      scroll={false}
      dirty={ownOrder !== null}
      onClose={onClose}
      footer={
        <>
          <PillButton variant="outline" label="Usual order" onPress={() => setOwnOrder([])} />
          <PillButton
            label="Save order"
            busy={save.busy}
            onPress={() => (ownOrder ? save.run(ownOrder) : onClose())}
          />
        </>
      }>
      <AppText variant="detail" tone="muted" className="px-6 pb-2">
        As the building stands, with the top floor first.
      </AppText>
      <FlatList
        data={[...floors].reverse()}
        keyExtractor={(floor) => floor}
        renderItem={({ item: floor, index }) => (
          <View className="mx-6 min-h-12 flex-row items-center border-t border-line">
            <AppText variant="strong" className="flex-1">
              {floorTitle(floor)}
            </AppText>
            <RoundButton
              icon="arrow-up"
              tone="link"
              label={`Move ${floorTitle(floor)} up`}
              disabled={index === 0}
              onPress={() => move(floor, 1)}
            />
            <RoundButton
              icon="arrow-down"
              tone="link"
              label={`Move ${floorTitle(floor)} down`}
              disabled={index === floors.length - 1}
              onPress={() => move(floor, -1)}
            />
          </View>
        )}
      />
    </Sheet>
  );
}
