import {
  floorTitle,
  likeliestType,
  PART_TYPES,
  sharesFloorWithParts,
  STARTING_POINTS,
  UNIT_TYPES,
  type PlanTarget,
  type PropertyWithUnits,
} from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { PlanForm } from '../../components/add-many/PlanForm';
import { WithProperty } from '../../components/properties/WithProperty';
import type { Routes, ScreenProps } from '../../utils/routes';
import { kinIn } from '../../utils/structure';

export function AddMany({ route: { params } }: ScreenProps<'AddMany'>): ReactElement {
  return (
    <WithProperty title="Add many units" propertyId={params.propertyId}>
      {(property) => <PlanFor property={property} {...params} />}
    </WithProperty>
  );
}

/** Builds across the property, on one of its floors, or inside a whole. */
function PlanFor({
  property,
  wholeId,
  floor,
  start,
}: Routes['AddMany'] & { property: PropertyWithUnits }): ReactElement {
  const whole = kinIn(property).byId.get(wholeId ?? '');
  const [target] = useState<PlanTarget>({
    parent_unit_id: wholeId ?? null,
    floor_label: whole && sharesFloorWithParts(whole) ? whole.floor_label : floor,
  });
  const types = whole ? PART_TYPES[whole.type] : UNIT_TYPES;
  return (
    <PlanForm
      title={
        whole
          ? `Divide ${whole.label}`
          : floor
            ? `Add many to ${floorTitle(floor)}`
            : 'Add many units'
      }
      property={property}
      target={target}
      types={types}
      start={start ? STARTING_POINTS[start] : [likeliestType(types)]}
    />
  );
}
