import { zodResolver } from '@hookform/resolvers/zod';
import {
  clashRefusal,
  likeliestType,
  plannedCount,
  planUnits,
  plural,
  surveySite,
  usualRow,
  writeTerms,
  type PlanTarget,
  type PropertyWithUnits,
  type UnitType,
} from '@landlord-tenant/domain';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FormProvider, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { useUndoableWrites } from '../../hooks/useUndoableWrites';
import { DEVICE_MARKS } from '../../utils/device';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { PushedScreen } from '../common/PushedScreen';
import { planFormSchema, type TypedPlan } from './typedPlan';
import { PlanPicture } from './PlanPicture';
import { previewPlan } from './previewPlan';
import { ClosedPlanRow, OpenPlanRow } from './PlanRowCard';

interface Props {
  title: string;
  property: PropertyWithUnits;
  target: PlanTarget;
  /** The types of the rows to start with. */
  start: readonly UnitType[];
  /** The types that the target can hold. */
  types: readonly UnitType[];
}

export function PlanForm({ title, property: latest, target, start, types }: Props): ReactElement {
  const navigation = useNavigation();
  const { add, beforeAdding: property } = useUndoableWrites(latest);
  const currency = useDefaultCurrency();
  const site = useMemo(() => surveySite(property, target), [property, target]);
  const form = useForm({
    resolver: zodResolver(planFormSchema),
    defaultValues: {
      rows: start.map((type) => ({
        layout: usualRow(type),
        terms: writeTerms({ currency }, DEVICE_MARKS),
      })),
    },
  });
  const { control } = form;
  const rows = useFieldArray({ control, name: 'rows' });
  const [open, setOpen] = useState(0);
  useLeaveGuard(form);

  // Only the layout is watched, so typing a rent redraws nothing here.
  const layouts = useWatch({
    control,
    compute: (plan: TypedPlan) => plan.rows.map(({ layout }) => ({ ...layout })),
  });
  const drawn = useDeferredValue(layouts);
  const preview = useMemo(() => previewPlan(property, site, drawn), [property, site, drawn]);
  const total = layouts.reduce((sum, layout) => sum + plannedCount(layout, target), 0);

  const save = useSave(form, {
    send(plan, newId) {
      const planned = planUnits(
        site,
        plan.rows.map(({ layout }) => layout)
      );
      const clash = clashRefusal(planned);
      if (clash) throw clash;
      const units = plan.rows.flatMap(({ terms }, index) =>
        planned
          .filter(({ row }) => row === index)
          .map(({ row, clashes, ...place }) => ({ ...place, ...terms }))
      );
      return add({ units: units.map((unit, slot) => ({ ...unit, id: newId(slot) })) });
    },
    onDone: () => navigation.goBack(),
  });

  async function submit(): Promise<void> {
    if (await form.trigger('rows', { shouldFocus: true })) return save.submit();
    // The fault may be in a closed row, where its message would go unseen.
    setOpen(rows.fields.findIndex((_, index) => form.getFieldState(`rows.${index}`).invalid));
  }

  function addRow(): void {
    const { terms } = form.getValues(`rows.${open}`);
    rows.append(
      {
        layout: usualRow(likeliestType(types), layouts),
        terms: writeTerms({ currency: terms.currency }, DEVICE_MARKS),
      },
      { shouldFocus: false }
    );
    setOpen(rows.fields.length);
  }

  function removeRow(): void {
    rows.remove(open);
    setOpen(Math.max(0, open - 1));
  }

  return (
    <PushedScreen
      title={title}
      footer={
        <View className="gap-2">
          {preview.refusal && (
            <AppText role="alert" variant="detail" tone="danger">
              {preview.refusal.message}
            </AppText>
          )}
          <PillButton label={`Create ${plural(total, 'unit')}`} busy={save.busy} onPress={submit} />
        </View>
      }>
      <FormProvider {...form}>
        {rows.fields.map(({ id }, index) =>
          index === open ? (
            <OpenPlanRow key={id} {...{ index, target, types }} />
          ) : (
            <ClosedPlanRow key={id} {...{ index, target }} onOpen={() => setOpen(index)} />
          )
        )}
      </FormProvider>
      <View className="-my-2.5 flex-row flex-wrap justify-between gap-x-3">
        <PillButton
          variant="link"
          icon="add-circle-outline"
          label="Add other floors or types"
          onPress={addRow}
        />
        {rows.fields.length > 1 && (
          <PillButton variant="dangerLink" label="Remove" onPress={removeRow} />
        )}
      </View>
      <PlanPicture floors={preview.floors} />
    </PushedScreen>
  );
}
