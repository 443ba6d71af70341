import {
  capitalize,
  floorCode,
  floorLevel,
  LABEL_PATTERNS,
  PLAN_LIMITS,
  usesFloorRange,
  usualRow,
  type LabelPattern,
  type PlanRow,
  type PlanTarget,
  type UnitType,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FieldRow, IN_ROW } from '../common/FieldRow';
import { Segments } from '../common/Segments';
import { Stepper } from '../common/Stepper';
import { TextField } from '../common/TextField';
import { UnitTypePicker } from '../units/UnitTypePicker';
import type { TypedPlan } from './typedPlan';

const STEPPER_WIDTH = 'grow basis-24';

const FLOOR_STEPPER = {
  min: PLAN_LIMITS.lowestLevel,
  max: PLAN_LIMITS.highestLevel,
  notation: { write: floorCode, read: (text: string) => floorLevel(text) ?? NaN },
  className: STEPPER_WIDTH,
};

function patternName(pattern: LabelPattern, type: UnitType): string {
  return { numbered: '101, 102', lettered: '1A, 1B', running: `${capitalize(type)} 1`, own: 'Own' }[
    pattern
  ];
}

interface Props {
  index: number;
  target: PlanTarget;
  types: readonly UnitType[];
}

/** What a row builds: the type, the floors, how many on each, and how they are labelled. */
export function LayoutFields({ index, target, types }: Props): ReactElement {
  const { control, getValues, setValue } = useFormContext<TypedPlan>();
  const name = `rows.${index}.layout` as const;
  const row = useWatch({ control, name });
  const change = (changes: Partial<PlanRow>): void =>
    setValue(name, { ...getValues(name), ...changes }, { shouldDirty: true });

  /** What the landlord has not set follows the new type, so that shutters go to the ground. */
  function changeType(type: UnitType): void {
    const before = getValues('rows')
      .slice(0, index)
      .map(({ layout }) => layout);
    const [was, usual] = [usualRow(row.type, before), usualRow(type, before)];
    const sameFloors = row.from_level === was.from_level && row.to_level === was.to_level;
    change({
      type,
      ...(sameFloors && { from_level: usual.from_level, to_level: usual.to_level }),
      ...(row.count === was.count && { count: usual.count }),
      ...(row.pattern === was.pattern && { pattern: usual.pattern }),
    });
  }

  const ranged = usesFloorRange(row, target);
  const counted = row.type !== 'floor';
  return (
    <>
      <UnitTypePicker value={row.type} onChange={changeType} types={types} />
      <FieldRow>
        {ranged && (
          <Stepper
            {...FLOOR_STEPPER}
            label="From floor"
            value={row.from_level}
            onChange={(from_level) =>
              change({ from_level, to_level: Math.max(from_level, row.to_level) })
            }
          />
        )}
        {ranged && (
          <Stepper
            {...FLOOR_STEPPER}
            label="To floor"
            value={row.to_level}
            onChange={(to_level) => change({ to_level })}
          />
        )}
        {counted && (
          <Stepper
            label={ranged ? 'Per floor' : 'How many'}
            min={1}
            max={PLAN_LIMITS.perFloor}
            value={row.count}
            onChange={(count) => change({ count })}
            className={STEPPER_WIDTH}
          />
        )}
      </FieldRow>
      {counted && (
        <Segments
          label="Labels"
          options={LABEL_PATTERNS.map((value) => ({ value, label: patternName(value, row.type) }))}
          value={row.pattern}
          onChange={(pattern) => change({ pattern })}
        />
      )}
      {counted && row.pattern === 'own' && (
        <FieldRow>
          <TextField
            control={control}
            name={`${name}.prefix`}
            label="Starts with"
            placeholder="Shop"
            autoCorrect={false}
            className={IN_ROW}
          />
          <TextField
            control={control}
            name={`${name}.first_number`}
            label="First number"
            placeholder="Next free"
            inputMode="numeric"
            className={IN_ROW}
          />
        </FieldRow>
      )}
    </>
  );
}
