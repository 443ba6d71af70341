import {
  capitalize,
  currencySymbol,
  PERIOD_NOUNS,
  RENT_PERIODS,
  RENT_TYPES,
  type RentPeriod,
  type RentType,
} from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from '../common/FieldFrame';
import { FieldRow, IN_ROW } from '../common/FieldRow';
import { NumberField } from '../common/NumberField';
import { Segments } from '../common/Segments';
import { TextField } from '../common/TextField';
import { CurrencyField } from './CurrencyField';

const RENT_TYPE_CHOICES = RENT_TYPES.map((value) => ({ value, label: capitalize(value) }));
const PERIOD_CHOICES = RENT_PERIODS.map((value) => ({ value, label: capitalize(value) }));

/** The fields of the `TypedTerms` at `name` in the surrounding form. */
export function TermsFields({ name }: { name: string }): ReactElement {
  const { control } = useFormContext();
  const typeField = useController({ name: `${name}.rent_type` }).field;
  const period = useController({ name: `${name}.period` });
  const rentType: RentType = typeField.value;
  const per = PERIOD_NOUNS[period.field.value as RentPeriod];
  const currency: string = useWatch({ name: `${name}.currency` });
  const money = { control, prefix: currency && currencySymbol(currency), className: IN_ROW };

  return (
    <View className="gap-3">
      <Segments
        label="Rent type"
        options={RENT_TYPE_CHOICES}
        value={rentType}
        onChange={typeField.onChange}
      />
      <FieldRow>
        {rentType === 'fixed' && (
          <NumberField {...money} name={`${name}.amount`} label={`Rent per ${per}`} required />
        )}
        {rentType === 'daily' && (
          <NumberField {...money} name={`${name}.daily_rate`} label="Rate per day" required />
        )}
        {rentType === 'metered' && (
          <NumberField {...money} name={`${name}.base_amount`} label={`Base per ${per}`} required />
        )}
        <FieldFrame
          label="Billed"
          error={period.fieldState.error?.message}
          className="grow basis-[164px]">
          <Segments
            label="Billed"
            options={PERIOD_CHOICES}
            value={period.field.value}
            onChange={period.field.onChange}
          />
        </FieldFrame>
      </FieldRow>
      {rentType === 'metered' && (
        <FieldRow>
          <NumberField
            {...money}
            name={`${name}.meter_rate`}
            kind="rate"
            label="Rate per unit"
            required
          />
          <TextField
            control={control}
            name={`${name}.meter_name`}
            label="Meter name"
            required
            className={IN_ROW}
          />
        </FieldRow>
      )}
      <FieldRow>
        <NumberField {...money} name={`${name}.deposit`} label="Deposit" />
        <CurrencyField name={`${name}.currency`} className={IN_ROW} />
      </FieldRow>
    </View>
  );
}
