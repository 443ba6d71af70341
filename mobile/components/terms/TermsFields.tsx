import {
  PERIOD_NOUNS,
  RENT_PERIODS,
  RENT_TYPES,
  type RentPeriod,
  type RentType,
} from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useField } from '../../hooks/useField';
import { choicesOf } from '../../utils/wording';
import { FieldFrame } from '../common/FieldFrame';
import { FieldRow, IN_ROW } from '../common/FieldRow';
import { NumberField } from '../common/NumberField';
import { PillButton } from '../common/PillButton';
import { Segments } from '../common/Segments';
import { TextField } from '../common/TextField';
import { CurrencyField } from './CurrencyField';

const RENT_TYPE_CHOICES = choicesOf(RENT_TYPES);
const PERIOD_CHOICES = choicesOf(RENT_PERIODS);

interface Props {
  /** Where the surrounding form holds the `TypedTerms`. */
  name: string;
  /** Keeps an empty deposit and a known currency behind a link, to leave room for a preview. */
  brief?: boolean;
}

export function TermsFields({ name, brief }: Props): ReactElement {
  const { control, getValues } = useFormContext();
  const typeField = useField({ name: `${name}.rent_type` }).field;
  const period = useField({ name: `${name}.period` });
  const rentType: RentType = typeField.value;
  const per = PERIOD_NOUNS[period.field.value as RentPeriod];
  const currency: string = useWatch({ name: `${name}.currency` });
  const [inFull, setInFull] = useState(!brief || !currency || getValues(`${name}.deposit`) !== '');
  const money = { control, currency, className: IN_ROW };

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
      {inFull ? (
        <FieldRow>
          <NumberField {...money} name={`${name}.deposit`} label="Deposit" />
          <CurrencyField name={`${name}.currency`} className={IN_ROW} />
        </FieldRow>
      ) : (
        <PillButton
          variant="link"
          label="Deposit and currency"
          className="-my-2.5 self-start"
          onPress={() => setInFull(true)}
        />
      )}
    </View>
  );
}
