import { periodName, periodOn, Refusal, termsPricing, type Day } from '@landlord-tenant/domain';
import type { ReactElement } from 'react';
import { useField } from '../../hooks/useField';
import type { LogFormState } from '../../hooks/useLogForm';
import { isChargedByDay } from '../../utils/logForm';
import { DayInput } from '../common/DayInput';
import { DAY_IN_ROW, FieldRow } from '../common/FieldRow';
import { PeriodPicker } from './PeriodPicker';
import { ReadingFields } from './ReadingFields';

/** The fields that decide what is due: the period, a daily range and the meter's readings. */
export function PeriodFields({ form, values, basis, priced }: LogFormState): ReactElement {
  const { control, setValue } = form;
  const { tenancy, ledger, corrects_log_id } = basis;
  const first = useField({ control, name: 'period_start' });
  const last = useField({ control, name: 'period_end' });

  const day = values.period_start;
  const { overrun } = tenancy;
  const period = overrun?.start === day ? overrun : day ? periodOn(tenancy, day) : null;
  const isWhole = period?.start === day && period.end === values.period_end;
  const terms = day ? termsPricing(tenancy, day) : null;
  // A picked day is never half typed, so its fault is shown without waiting for Save.
  const faults = priced instanceof Refusal && day ? priced.fields : undefined;
  const startError = faults?.period_start ?? first.fieldState.error?.message;
  const endError = faults?.period_end ?? last.fieldState.error?.message;
  const limits = { min: tenancy.start_date, max: overrun?.end ?? tenancy.ended_at ?? undefined };

  function choose(start: Day): void {
    setValue('by_day', isChargedByDay(tenancy, start));
    last.field.onChange(periodOn(tenancy, start)?.end ?? null);
    first.field.onChange(start);
  }

  return (
    <>
      <PeriodPicker
        tenancy={tenancy}
        logs={ledger.filter(({ id }) => id !== corrects_log_id)}
        value={period?.start}
        text={values.by_day && !isWhole ? 'The days below' : period && periodName(period)}
        error={values.by_day ? undefined : (startError ?? endError)}
        detailOf={({ isLogged }) => (isLogged ? 'Logged' : undefined)}
        onChange={choose}
      />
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
        <ReadingFields control={control} meterName={terms.meter_name} />
      )}
    </>
  );
}
