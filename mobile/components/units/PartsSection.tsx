import { floorTitle, PART_TYPES, sharesFloorWithParts } from '@landlord-tenant/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { kinIn } from '../../utils/structure';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PillButton } from '../common/PillButton';
import { SectionHeading } from '../common/SectionHeading';
import type { UnitInProperty } from '../properties/WithProperty';
import { UnitSummary } from './UnitSummary';

const PARTS_AT_ONCE = 12;

/** A whole's parts and the way to divide it, or the whole that a part belongs to. */
export function PartsSection({ property, unit }: UnitInProperty): ReactElement | null {
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PARTS_AT_ONCE);
  const kin = kinIn(property);
  const whole = kin.wholeOf(unit);
  if (!whole && PART_TYPES[unit.type].length === 0) return null;

  const relatives = whole ? [whole] : kin.partsOf(unit);
  const divide = {
    label: relatives.length > 0 ? 'Add parts' : 'Divide',
    onPress: () => navigation.navigate('AddMany', { propertyId: property.id, wholeId: unit.id }),
  };
  return (
    <>
      <SectionHeading title={whole ? 'Part of' : 'Parts'} link={whole ? undefined : divide} />
      {relatives.length === 0 ? (
        <AppText variant="detail" tone="muted" className="-mt-3">
          Divide this {unit.type} to let it whole or in parts.
        </AppText>
      ) : (
        <Card flush>
          {relatives.slice(0, limit).map((relative, index) => (
            <Pressable
              key={relative.id}
              role="button"
              onPress={() =>
                navigation.dispatch(
                  StackActions.push('UnitDetail', { propertyId: property.id, unitId: relative.id })
                )
              }
              className={`mx-4 min-h-14 flex-row items-center gap-3 border-line py-2.5 active:opacity-60 ${index > 0 ? 'border-t' : ''}`}>
              <UnitSummary
                unit={relative}
                kin={kin}
                place={sharesFloorWithParts(unit) ? null : floorTitle(relative.floor_label ?? '')}
              />
            </Pressable>
          ))}
          {relatives.length > limit && (
            <PillButton variant="link" label="Show more" onPress={() => setLimit(limit * 2)} />
          )}
        </Card>
      )}
    </>
  );
}
