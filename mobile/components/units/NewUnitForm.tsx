import { zodResolver } from '@hookform/resolvers/zod';
import { findFloor, freeLabel, type PropertyWithUnits, type Unit } from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { NewId } from '../../hooks/useAction';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { showToast } from '../../utils/toast';
import { PillButton } from '../common/PillButton';
import { PushedScreen } from '../common/PushedScreen';
import { termsFieldFor } from '../terms/termsFieldFor';
import { UnitFields } from './UnitFields';
import { unitFormSchema, writeUnit, type ReadUnit } from './unitForm';

interface Props {
  property: PropertyWithUnits;
  floor?: string;
}

export function NewUnitForm({ property, floor }: Props): ReactElement {
  const navigation = useNavigation();
  const writes = useUnitWrites(property.id);
  const currency = useDefaultCurrency();
  const addsNext = useRef(false);
  const form = useForm({
    resolver: zodResolver(unitFormSchema),
    defaultValues: writeUnit({ label: '', type: 'flat', floor_label: floor ?? null, currency }),
  });
  useLeaveGuard(form);

  function create({ label, type, floor_label, terms }: ReadUnit, newId: NewId): Promise<Unit[]> {
    const floorAsSpelt = floor_label && (findFloor(property, floor_label) ?? floor_label);
    const draft = { id: newId(), label, type, floor_label: floorAsSpelt, ...terms };
    return writes.add({ units: [draft] });
  }

  const save = useSave(form, {
    send: create,
    fieldFor: termsFieldFor,
    onDone([saved]) {
      if (!saved || !addsNext.current) return navigation.goBack();
      const label = freeLabel([...property.units, saved], saved);
      showToast({ message: `Added ${saved.label}. Next is ${label}.` });
      form.reset({ ...form.getValues(), label });
    },
  });

  function submit(andAddNext: boolean): void {
    addsNext.current = andAddNext;
    void save.submit();
  }

  return (
    <PushedScreen
      title="New unit"
      footer={
        <>
          <PillButton
            variant="outline"
            label="Save, add next"
            disabled={save.busy}
            onPress={() => submit(true)}
          />
          <PillButton label="Save" busy={save.busy} onPress={() => submit(false)} />
        </>
      }>
      <FormProvider {...form}>
        <UnitFields floors={property.floors} />
      </FormProvider>
    </PushedScreen>
  );
}
