import { filterUnits, NO_FILTER, type PropertyWithUnits } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import {
  useDeferredValue,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { PillButton } from '../../components/common/PillButton';
import { PushedScreen } from '../../components/common/PushedScreen';
import type { IconAction } from '../../components/common/RoundButton';
import { FloorActions, type FloorTask } from '../../components/floors/FloorActions';
import { PropertyMenu } from '../../components/properties/PropertyMenu';
import { WithProperty } from '../../components/properties/WithProperty';
import { SelectionActions } from '../../components/selection/SelectionActions';
import { OutlineContext, type OutlineScope } from '../../components/structure/OutlineContext';
import { StartingPoints } from '../../components/structure/StartingPoints';
import { UnitFilterBar } from '../../components/structure/UnitFilterBar';
import { UnitOutline } from '../../components/structure/UnitOutline';
import { useSelection } from '../../hooks/useSelection';
import { unitView } from '../../services/unitView';
import type { ScreenProps } from '../../utils/routes';
import { kinIn } from '../../utils/structure';

export function PropertyDetail({ route }: ScreenProps<'PropertyDetail'>): ReactElement {
  return (
    <WithProperty title="Property" {...route.params}>
      {(property) => <PropertyUnits property={property} />}
    </WithProperty>
  );
}

function PropertyUnits({ property }: { property: PropertyWithUnits }): ReactElement {
  const navigation = useNavigation();
  const { id: propertyId, units } = property;
  const kin = kinIn(property);
  const view = useSyncExternalStore(unitView.subscribe, unitView.get);
  const { ids, toggle, stop } = useSelection();
  const [menuOpen, setMenuOpen] = useState(false);
  const [floorTask, setFloorTask] = useState<FloorTask | null>(null);

  // The search box paints each keystroke at once, and the units follow.
  const [filter, setFilter] = useState(NO_FILTER);
  // A floor that has been renamed or deleted would filter out every unit.
  if (filter.floor && !property.floors.includes(filter.floor))
    setFilter({ ...filter, floor: null });
  const applied = useDeferredValue(filter);
  const { shown, counts } = useMemo(() => filterUnits(units, kin, applied), [units, kin, applied]);
  const selected = useMemo(() => ids && units.filter(({ id }) => ids.has(id)), [units, ids]);

  const scope = useMemo(
    (): OutlineScope => ({
      kin,
      ids,
      toggle,
      openUnit: ({ id }) => navigation.navigate('UnitDetail', { propertyId, unitId: id }),
      openFloorMenu: (floor) => setFloorTask({ kind: 'menu', floor }),
    }),
    [kin, ids, toggle, navigation, propertyId]
  );

  const isEmpty = units.length === 0;
  const browsingActions: IconAction[] = [
    ...(isEmpty
      ? []
      : [{ icon: 'checkbox-outline' as const, label: 'Select units', onPress: () => toggle([]) }]),
    { icon: 'ellipsis-vertical', label: 'Property actions', onPress: () => setMenuOpen(true) },
  ];
  const addButtons = (
    <>
      <PillButton
        variant="outline"
        label="Add many"
        onPress={() => navigation.navigate('AddMany', { propertyId })}
      />
      <PillButton
        icon="add"
        label="Add unit"
        onPress={() => navigation.navigate('UnitEditor', { propertyId })}
      />
    </>
  );

  return (
    <PushedScreen
      title={selected ? `${selected.length} selected` : property.name}
      onBack={selected ? stop : undefined}
      actions={
        selected
          ? [{ icon: 'checkmark-done', label: 'Select all shown', onPress: () => toggle(shown) }]
          : browsingActions
      }
      footer={
        selected ? (
          <SelectionActions
            property={property}
            units={selected}
            onSelectAll={() => toggle(shown)}
            onDone={stop}
          />
        ) : (
          addButtons
        )
      }
      scroll={isEmpty}>
      {isEmpty ? (
        <StartingPoints propertyId={propertyId} />
      ) : (
        <OutlineContext value={scope}>
          <UnitFilterBar
            filter={filter}
            counts={counts}
            floors={property.floors}
            view={view}
            onChange={setFilter}
          />
          <UnitOutline view={view} all={units} shown={shown} />
        </OutlineContext>
      )}
      <PropertyMenu
        property={property}
        visible={menuOpen}
        onClose={() => setMenuOpen(false)}
        onReorder={() => setFloorTask({ kind: 'reorder' })}
      />
      <FloorActions property={property} task={floorTask} onTask={setFloorTask} onSelect={toggle} />
    </PushedScreen>
  );
}
