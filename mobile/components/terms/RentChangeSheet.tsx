import {
  attempt,
  beforeTries,
  Refusal,
  type PropertyWithUnits,
  type RentChangePreview,
  type Unit,
} from '@landlord-tenant/domain';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormContext, useWatch } from 'react-hook-form';
import { FlatList, View } from 'react-native';
import { useField } from '../../hooks/useField';
import { useSave } from '../../hooks/useSave';
import { useUnitWrites } from '../../hooks/useUnitWrites';
import { today } from '../../utils/device';
import { fullUnitName } from '../../utils/structure';
import { showToast } from '../../utils/toast';
import { nameUnits } from '../../utils/wording';
import { AppText } from '../common/AppText';
import { Chip, ChipRow } from '../common/Chip';
import { DateField } from '../common/DateField';
import { FieldRow, IN_ROW } from '../common/FieldRow';
import { NumberField } from '../common/NumberField';
import { PillButton } from '../common/PillButton';
import { Segments } from '../common/Segments';
import { Sheet } from '../common/Sheet';
import { previewTyped, startingRentChange, type TypedRentChange } from './rentChangeForm';
import { RentChangeRow } from './RentChangeRow';
import { termsFieldFor } from './termsFieldFor';
import { TermsFields } from './TermsFields';

const WAYS = [
  { value: 'percent', label: 'By percent' },
  { value: 'amount', label: 'By amount' },
  { value: 'terms', label: 'New terms' },
] as const;

interface Subject {
  property: PropertyWithUnits;
  units: readonly Unit[];
}

interface Props extends Subject {
  onClose: () => void;
  onDone?: () => void;
}

/** Changes the rent of one unit or many, showing each one's before and after first. */
export function RentChangeSheet({
  property,
  units: latest,
  onClose,
  onDone = onClose,
}: Props): ReactElement {
  const writes = useUnitWrites(property.id);
  const [tries, setTries] = useState<RentChangePreview[]>();
  const units = useMemo(() => (tries ? beforeTries(latest, tries) : latest), [latest, tries]);
  const form = useForm({ defaultValues: startingRentChange(units) });
  const from = useWatch({ control: form.control, name: 'effective_from' });
  const scheduled = from !== null && from > today();
  const save = useSave(form, {
    send(typed) {
      const previews = previewTyped(units, typed);
      return writes.edit({ units: previews.map(({ edit }) => edit) }).catch((error) => {
        setTries((earlier = []) => [...earlier, ...previews]);
        throw error;
      });
    },
    fieldFor: termsFieldFor,
    onDone() {
      showToast({
        message: `${scheduled ? 'Scheduled new' : 'Changed the'} rent for ${nameUnits(units)}.`,
      });
      onDone();
    },
  });
  return (
    <Sheet
      title={`Change rent for ${nameUnits(units)}`}
      scroll={false}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <PillButton
          label={scheduled ? 'Schedule change' : 'Save change'}
          busy={save.busy}
          onPress={save.submit}
        />
      }>
      <FormProvider {...form}>
        <BeforeAndAfter property={property} units={units} />
      </FormProvider>
    </Sheet>
  );
}

function BeforeAndAfter({ property, units }: Subject): ReactElement {
  const typed = useDeferredValue(useWatch() as TypedRentChange);
  const previews = useMemo(() => attempt(() => previewTyped(units, typed)), [units, typed]);
  return (
    <FlatList
      tabIndex={0}
      data={previews instanceof Refusal ? [] : previews}
      keyExtractor={({ unit }) => unit.id}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-6"
      ListHeaderComponent={<RentChangeFields units={units} />}
      renderItem={({ item }) => (
        <RentChangeRow name={fullUnitName(property, item.unit)} preview={item} />
      )}
    />
  );
}

function RentChangeFields({ units }: Pick<Subject, 'units'>): ReactElement {
  const { control } = useFormContext<TypedRentChange>();
  const by = useField({ control, name: 'by' }).field;
  const direction = useField({ control, name: 'direction' }).field;
  const anyOccupied = units.some(({ tenancy }) => tenancy);
  const from = useWatch({ control, name: 'effective_from' });
  return (
    <View className="gap-3 pb-3">
      <Segments label="Kind of change" options={WAYS} value={by.value} onChange={by.onChange} />
      {by.value === 'terms' ? (
        <TermsFields name="terms" />
      ) : (
        <ChipRow label="Direction">
          <Chip
            label="Raise"
            icon="trending-up"
            selected={direction.value === 'raise'}
            onPress={() => direction.onChange('raise')}
          />
          <Chip
            label="Lower"
            icon="trending-down"
            selected={direction.value === 'lower'}
            onPress={() => direction.onChange('lower')}
          />
        </ChipRow>
      )}
      <FieldRow>
        {by.value !== 'terms' && (
          <NumberField
            control={control}
            name="value"
            kind={by.value}
            label={direction.value === 'raise' ? 'Raise by' : 'Lower by'}
            required
            currency={by.value === 'amount' ? units[0]?.currency : undefined}
            suffix={by.value === 'percent' ? '%' : undefined}
            className={IN_ROW}
          />
        )}
        <DateField
          control={control}
          name="effective_from"
          label="From"
          required={anyOccupied}
          className="grow basis-40"
        />
      </FieldRow>
      <AppText variant="detail" tone="muted">
        {anyOccupied || from
          ? 'The new rent starts with the first period from that date. Earlier periods keep theirs.'
          : 'With no date, this is the rent for every tenancy to come.'}
      </AppText>
    </View>
  );
}
