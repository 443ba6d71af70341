import { findFloor, floorTitle, nextFloorName, orderFloors } from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { useField } from '../../hooks/useField';
import { Chip, ChipRow } from '../common/Chip';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { FieldFrame } from '../common/FieldFrame';
import { InputField } from '../common/InputField';

const MOST_CHIPS = 8;

/** Picks the surrounding form's `floor_label`: a floor that exists, a new one, or none (empty). */
export function FloorField({ floors }: { floors: string[] }): ReactElement {
  const { field, fieldState } = useField({ name: 'floor_label' });
  const error = fieldState.error?.message;
  const existing = findFloor({ floors }, field.value);
  // Once the new floor is saved, it is one of the chips and needs no text field.
  const [namingAmong, setNamingAmong] = useState<number | null>(null);
  const naming = namingAmong === floors.length;
  const [listing, setListing] = useState(false);
  const suggestion = nextFloorName({ floors });

  function choose(floor: string): void {
    setNamingAmong(null);
    field.onChange(floor);
  }
  const isChosen = (floor: string): boolean => !naming && (existing ?? field.value) === floor;
  const offered = floors.filter((floor, at) => at < MOST_CHIPS || floor === existing);
  const chips = orderFloors([...offered, suggestion, naming ? null : field.value], floors);

  return (
    <FieldFrame label="Floor" error={naming ? undefined : error}>
      <ChipRow label="Floor">
        <Chip label="None" selected={isChosen('')} onPress={() => choose('')} />
        {chips.map((floor) => (
          <Chip
            key={floor}
            label={floorTitle(floor)}
            selected={isChosen(floor)}
            onPress={() => choose(floor)}
          />
        ))}
        {floors.length > MOST_CHIPS && (
          <Chip dropdown label="All floors" onPress={() => setListing(true)} />
        )}
        <Chip
          icon="add"
          label="New"
          selected={naming}
          onPress={() => {
            if (!naming) field.onChange('');
            setNamingAmong(floors.length);
          }}
        />
      </ChipRow>
      {naming && (
        <InputField
          label="Floor name"
          placeholder="Basement, 2nd floor, Roof"
          autoFocus
          value={field.value}
          onChangeText={field.onChange}
          error={error}
        />
      )}
      <ChoiceSheet
        title="Floor"
        search="Floor"
        visible={listing}
        onClose={() => setListing(false)}
        options={floors.map((floor) => ({ value: floor, label: floorTitle(floor) }))}
        value={existing}
        onChange={choose}
      />
    </FieldFrame>
  );
}
