import {
  capitalize,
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

interface Props {
  filter: UnitFilter;
  counts: FilteredUnits['counts'];
  view: UnitView;
  onChange: (filter: UnitFilter) => void;
}

export function UnitFilterBar({ filter, counts, view, onChange }: Props): ReactElement {
  const [choosingType, setChoosingType] = useState(false);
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
          onPress={() => setChoosingType(true)}
        />
      </ChipRow>
      {choosingType && (
        <ChoiceSheet<UnitType | null>
          title="Show one type"
          onClose={() => setChoosingType(false)}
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
