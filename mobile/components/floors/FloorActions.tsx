import {
  floorTitle,
  unitsOnFloor,
  type PropertyWithUnits,
  type Unit,
} from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useUndoableWrites } from '../../hooks/useUndoableWrites';
import { MenuSheet } from '../common/MenuSheet';
import { CopyFloorSheet } from './CopyFloorSheet';
import { RenameFloorSheet } from './RenameFloorSheet';
import { ReorderFloorsSheet } from './ReorderFloorsSheet';

export type FloorTask = { kind: 'menu' | 'rename' | 'copy'; floor: string } | { kind: 'reorder' };

interface Props {
  property: PropertyWithUnits;
  task: FloorTask | null;
  onTask: (task: FloorTask | null) => void;
  onSelect: (units: Unit[]) => void;
}

/** A floor's menu, and the sheets that it leads to. */
export function FloorActions({ property, task, onTask, onSelect }: Props): ReactElement | null {
  const navigation = useNavigation();
  const remove = useAction({ send: useUndoableWrites(property).remove });
  if (!task) return null;

  const sheet = { property, onClose: () => onTask(null) };
  if (task.kind === 'reorder') return <ReorderFloorsSheet {...sheet} />;
  const { kind, floor } = task;
  if (kind === 'rename') return <RenameFloorSheet {...sheet} floor={floor} />;
  if (kind === 'copy') return <CopyFloorSheet {...sheet} floor={floor} />;

  const params = { propertyId: property.id, floor };
  const units = unitsOnFloor(property, floor);
  return (
    <MenuSheet
      title={floorTitle(floor)}
      onClose={sheet.onClose}
      items={[
        {
          icon: 'add',
          label: 'Add a unit here',
          onPress: () => navigation.navigate('UnitEditor', params),
        },
        {
          icon: 'grid-outline',
          label: 'Add many here',
          onPress: () => navigation.navigate('AddMany', params),
        },
        { icon: 'checkbox-outline', label: 'Select its units', onPress: () => onSelect(units) },
        {
          icon: 'copy-outline',
          label: 'Copy floor',
          onPress: () => onTask({ kind: 'copy', floor }),
        },
        {
          icon: 'create-outline',
          label: 'Rename floor',
          onPress: () => onTask({ kind: 'rename', floor }),
        },
        {
          icon: 'swap-vertical',
          label: 'Reorder floors',
          disabled: property.floors.length < 2,
          onPress: () => onTask({ kind: 'reorder' }),
        },
        {
          icon: 'trash-outline',
          label: 'Delete floor',
          danger: true,
          onPress: () => remove.run(units),
        },
      ]}
    />
  );
}
