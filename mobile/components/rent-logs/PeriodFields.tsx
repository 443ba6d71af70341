import {
  periodName,
  periodOn,
  periodsToOffer,
  Refusal,
  termsPricing,
  type Day,
} from '@landlord-tenant/domain';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { LogFormState } from '../../hooks/useLogForm';
import { today } from '../../utils/device';
import { isChargedByDay } from '../../utils/logForm';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { DayInput } from '../common/DayInput';
import { DAY_IN_ROW, FieldRow, IN_ROW } from '../common/FieldRow';
import { NumberField } from '../common/NumberField';
import { PickerField } from '../common/PickerField';

/** The fields that decide what is due: the period, a daily range and the meter's readings. */
export function PeriodFields({ form, values, basis, priced }: LogFormState): ReactElement {
  const { control, setValue } = form;
  const { tenancy, ledger, corrects_log_id } = basis;
  const [choosing, setChoosing] = useState(false);
  const first = useController({ control, name: 'period_start' });
  const last = useController({ control, name: 'period_end' });

  const day = values.period_start;
  const period = day ? periodOn(tenancy, day) : null;
  const isWhole = period?.start === day && period.end === values.period_end;
  const terms = day ? termsPricing(tenancy, day) : null;
  // A picked day is never half typed, so its fault is shown without waiting for Save.
  const faults = priced instanceof Refusal && day ? priced.fields : undefined;
  const startError = faults?.period_start ?? first.fieldState.error?.message;
  const endError = faults?.period_end ?? last.fieldState.error?.message;
  const limits = { min: tenancy.start_date, max: tenancy.ended_at ?? undefined };

  function choose(start: Day): void {
    setValue('by_day', isChargedByDay(tenancy, start));
    last.field.onChange(periodOn(tenancy, start)?.end ?? null);
    first.field.onChange(start);
  }

  return (
    <>
      <PickerField
        required
        label="Period"
        text={values.by_day && !isWhole ? 'The days below' : period && periodName(period)}
        error={values.by_day ? undefined : (startError ?? endError)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title="Period"
          search="Month or year"
          options={periodsToOffer(
            tenancy,
            ledger.filter(({ id }) => id !== corrects_log_id),
            today()
          ).map((offered) => ({
            value: offered.start,
            label: periodName(offered),
            detail: offered.isLogged ? 'Logged' : undefined,
          }))}
          value={period?.start}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
      {values.by_day && (
        <FieldRow>
          <DayInput
            required
            label="First day"
            className={DAY_IN_ROW}
            value={day}
            onChange={first.field.onChange}
            error={startError}
            {...limits}
          />
          <DayInput
            required
            label="Last day"
            className={DAY_IN_ROW}
            value={values.period_end}
            onChange={last.field.onChange}
            error={endError}
            {...limits}
          />
        </FieldRow>
      )}
      {terms?.rent_type === 'metered' && (
        <FieldRow>
          <NumberField
            required
            control={control}
            name="prev_reading"
            label="Previous reading"
            kind="reading"
            className={IN_ROW}
          />
          <NumberField
            required
            control={control}
            name="curr_reading"
            label="Current reading"
            kind="reading"
            hint={terms.meter_name ?? undefined}
            className={IN_ROW}
          />
        </FieldRow>
      )}
    </>
  );
}
