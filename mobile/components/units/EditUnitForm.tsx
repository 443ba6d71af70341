import { zodResolver } from '@hookform/resolvers/zod';
import {
  checkChangeDated,
  editedTerms,
  proposedChangeDay,
  sameTerms,
  type PropertyWithUnits,
  type Unit,
  type UnitEdit,
} from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useReadVersion } from '../../hooks/useReadVersion';
import { useSave } from '../../hooks/useSave';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { changedFields } from '../../utils/changedFields';
import { today } from '../../utils/device';
import { kinIn } from '../../utils/structure';
import { PillButton } from '../common/PillButton';
import { PushedScreen } from '../common/PushedScreen';
import { termsFieldFor } from '../terms/termsFieldFor';
import { NewRentDate } from './NewRentDate';
import { UnitFields } from './UnitFields';
import { unitFormSchema, writeUnit, type ReadUnit } from './unitForm';

/** Only what the landlord changed, so that saving leaves another device's changes alone. */
function changesTo(
  opened: Unit,
  { terms, effective_from, ...placement }: ReadUnit
): Partial<UnitEdit> {
  const moved = changedFields(opened, placement);
  if (sameTerms(opened, terms)) return { ...moved };
  checkChangeDated([opened], effective_from);
  return { ...moved, ...editedTerms(opened, terms), effective_from };
}

export function EditUnitForm({
  property,
  unit,
}: {
  property: PropertyWithUnits;
  unit: Unit;
}): ReactElement {
  const navigation = useNavigation();
  const writes = useUnitWrites(property.id);
  const [opened] = useState(unit);
  const withVersion = useReadVersion(unit.version);
  const form = useForm({
    resolver: zodResolver(unitFormSchema),
    defaultValues: {
      ...writeUnit(opened),
      effective_from: proposedChangeDay([opened], today()),
    },
  });
  useLeaveGuard(form);
  const save = useSave(form, {
    send: (values) =>
      withVersion((version) =>
        writes.edit({ units: [{ ...changesTo(opened, values), id: unit.id, version }] })
      ),
    fieldFor: termsFieldFor,
    onDone: () => navigation.goBack(),
  });

  return (
    <PushedScreen
      title="Edit unit"
      footer={<PillButton label="Save" busy={save.busy} onPress={save.submit} />}>
      <FormProvider {...form}>
        <UnitFields floors={property.floors} whole={kinIn(property).wholeOf(unit)}>
          <NewRentDate unit={opened} />
        </UnitFields>
      </FormProvider>
    </PushedScreen>
  );
}
