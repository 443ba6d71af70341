import { zodResolver } from '@hookform/resolvers/zod';
import {
  moveToFloor,
  placementSchema,
  type PropertyWithUnits,
  type Unit,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useSave } from '../../hooks/useSave';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { nameUnits } from '../../utils/wording';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { FloorField } from '../floors/FloorField';

const floorForm = placementSchema.pick({ floor_label: true });

interface Props {
  property: PropertyWithUnits;
  units: readonly Unit[];
  onClose: () => void;
  onDone: () => void;
}

export function MoveToFloorSheet({ property, units, onClose, onDone }: Props): ReactElement {
  const writes = useUnitWrites(property.id);
  const form = useForm({
    resolver: zodResolver(floorForm),
    defaultValues: { floor_label: units[0]?.floor_label ?? '' },
  });
  const save = useSave(form, {
    send: ({ floor_label }) =>
      writes.edit({ units: moveToFloor(property, units, floor_label ?? null) }),
    fieldFor: () => 'floor_label',
    onDone,
  });
  return (
    <Sheet
      title={`Move ${nameUnits(units)}`}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<PillButton label="Move" busy={save.busy} onPress={save.submit} />}>
      <FormProvider {...form}>
        <FloorField floors={property.floors} />
      </FormProvider>
    </Sheet>
  );
}
