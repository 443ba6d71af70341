import {
  capitalize,
  floorTitle,
  plural,
  UNIT_TYPES,
  type FilteredUnits,
  type UnitFilter,
  type UnitType,
} from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { chooseUnitView, type UnitView } from '../../services/unitView';
import { Chip, ChipRow } from '../common/Chip';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { SearchBox } from '../common/SearchBox';
import { Segments } from '../common/Segments';

const VIEWS = [
  { value: 'list', label: 'List view', icon: 'list' },
  { value: 'building', label: 'Building view', icon: 'business-outline' },
] as const;

/** Up to this many, scrolling to a floor is quicker than picking it. */
const FEW_FLOORS = 5;

interface Props {
  filter: UnitFilter;
  counts: FilteredUnits['counts'];
  floors: readonly string[];
  view: UnitView;
  onChange: (filter: UnitFilter) => void;
}

export function UnitFilterBar({ filter, counts, floors, view, onChange }: Props): ReactElement {
  const [choosing, setChoosing] = useState<'type' | 'floor' | null>(null);
  const onClose = (): void => setChoosing(null);
  return (
    <View className="gap-1.5 px-6 pb-1 pt-3.5">
      <View className="flex-row items-center gap-2">
        <SearchBox
          placeholder="Unit or tenant"
          value={filter.query}
          onChange={(query) => onChange({ ...filter, query })}
          className="flex-1"
        />
        <Segments label="View" options={VIEWS} value={view} onChange={chooseUnitView} />
      </View>
      <ChipRow label="Filters" scroll>
        {(floors.length > FEW_FLOORS || filter.floor !== null) && (
          <Chip
            dropdown
            label={floorTitle(filter.floor ?? 'All floors')}
            selected={filter.floor !== null}
            onPress={() => setChoosing('floor')}
          />
        )}
        {([null, 'vacant', 'occupied'] as const).map((status) => (
          <Chip
            key={status}
            label={`${capitalize(status ?? 'all')} ${counts[status ?? 'all']}`}
            selected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
        <Chip
          dropdown
          label={capitalize(filter.type ?? 'type')}
          selected={filter.type !== null}
          onPress={() => setChoosing('type')}
        />
      </ChipRow>
      {choosing === 'floor' && (
        <ChoiceSheet<string | null>
          title="Show one floor"
          search="Floor"
          onClose={onClose}
          options={[
            { value: null, label: 'All floors' },
            ...floors.map((floor) => ({ value: floor, label: floorTitle(floor) })),
          ]}
          value={filter.floor}
          onChange={(floor) => onChange({ ...filter, floor })}
        />
      )}
      {choosing === 'type' && (
        <ChoiceSheet<UnitType | null>
          title="Show one type"
          onClose={onClose}
          options={[
            { value: null, label: 'All types' },
            ...UNIT_TYPES.map((type) => ({
              value: type,
              label: capitalize(type),
              detail: plural(counts[type], 'unit'),
            })),
          ]}
          value={filter.type}
          onChange={(type) => onChange({ ...filter, type })}
        />
      )}
    </View>
  );
}
