import {
  defaultPreviousReading,
  leftToPay,
  nextUnloggedPeriod,
  periodOn,
  Refusal,
  scheduleToCorrect,
  termsPricing,
  writeNumber,
  type Day,
  type PricedSpan,
  type RentLog,
  type TenancyDetail,
} from '@landlord-tenant/domain';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { QueuedLog } from '../services/logQueue';
import { DEVICE_MARKS, today } from '../utils/device';
import {
  checkLogValues,
  isChargedByDay,
  priceValues,
  valuesOfLog,
  type CheckedLog,
  type LogBasis,
  type LogPurpose,
  type LogValues,
} from '../utils/logForm';
import { randomId } from '../utils/randomId';
import { useLedger } from './useRentLogs';

/** What a log form is opened on. */
export interface LogSubject {
  tenancy: TenancyDetail;
  /** Undefined when offline with none of them saved on the phone. */
  logs: RentLog[] | undefined;
  purpose: LogPurpose;
  /** The log to resubmit, correct or add to. */
  source?: RentLog;
  /** A queued log that the server refused. */
  refused?: QueuedLog;
  periodStart?: Day;
}

export interface LogFormState {
  id: string;
  form: UseFormReturn<LogValues, unknown, CheckedLog>;
  values: LogValues;
  basis: LogBasis;
  priced: PricedSpan | Refusal;
}

const PRICING_FIELDS = ['period_start', 'period_end', 'prev_reading', 'curr_reading'] as const;

function startingValues(subject: LogSubject, { tenancy, ledger }: LogBasis): LogValues {
  const { logs, purpose, source, refused, periodStart } = subject;
  if (refused) return { ...valuesOfLog(tenancy, refused.fields), receipt: refused.receipt };
  if (source && purpose !== 'instalment') return valuesOfLog(tenancy, source);
  const payment = { paid_on: today(), note: '' };
  if (source) {
    const amount_paid = writeNumber(leftToPay(source), DEVICE_MARKS);
    return { ...valuesOfLog(tenancy, source), ...payment, amount_paid };
  }
  const day = periodStart ?? (logs ? null : today());
  const period = day ? periodOn(tenancy, day) : nextUnloggedPeriod(tenancy, ledger);
  return {
    period_start: period?.start ?? null,
    period_end: period?.end ?? null,
    by_day: isChargedByDay(tenancy, period?.start ?? null),
    prev_reading: '',
    curr_reading: '',
    amount_paid: '',
    ...payment,
    method: 'cash',
    receipt: null,
  };
}

/** Keeps a field at its suggested text until something else is typed there. */
function useSuggestion(
  form: LogFormState['form'],
  name: 'prev_reading' | 'amount_paid',
  text: string
): void {
  const { getValues, resetField } = form;
  const suggested = useRef('');
  useEffect(() => {
    // As the field's default, a suggestion does not count as an unsaved change.
    if (getValues(name) === suggested.current) resetField(name, { defaultValue: text });
    suggested.current = text;
  }, [getValues, resetField, name, text]);
}

export function useLogForm(subject: LogSubject): LogFormState {
  const { tenancy, logs, purpose, source, refused } = subject;
  const resubmitted = purpose === 'resubmit' ? source : undefined;
  const [id] = useState(() => (refused ?? resubmitted)?.id ?? randomId());
  const ledger = useLedger(tenancy.id, logs).filter((log) => log.id !== id);
  const earlier = refused?.fields ?? resubmitted;
  const corrects_log_id = earlier ? earlier.corrects_log_id : (source?.id ?? null);
  const basis: LogBasis = {
    tenancy: scheduleToCorrect(
      // Without the tenancy's logs, its opening reading would pass for the latest.
      logs ? tenancy : { ...tenancy, opening_reading: null },
      logs?.find((log) => log.id === corrects_log_id)
    ),
    ledger,
    corrects_log_id,
    addsTo: purpose === 'instalment' ? source : undefined,
  };

  const [defaultValues] = useState(() => startingValues(subject, basis));
  const form = useForm<LogValues, unknown, CheckedLog>({
    defaultValues,
    mode: 'onTouched',
    resolver: (typed) => checkLogValues(basis, typed),
  });
  const values = useWatch({ control: form.control }) as LogValues;
  const priced = priceValues(basis, values);

  const { period_start } = values;
  const lastReading =
    period_start && termsPricing(basis.tenancy, period_start).rent_type === 'metered'
      ? defaultPreviousReading(basis.tenancy, ledger, { ...basis, period_start })
      : null;
  useSuggestion(form, 'prev_reading', writeNumber(lastReading, DEVICE_MARKS));
  // What was paid on an earlier log is a fact, and does not follow the price.
  const due = source || refused || priced instanceof Refusal ? null : priced.total;
  useSuggestion(form, 'amount_paid', writeNumber(due, DEVICE_MARKS));

  // These fields are judged together, so mending one can clear another's error.
  const problem = priced instanceof Refusal ? priced.message : null;
  const { getFieldState, trigger } = form;
  useEffect(() => {
    const faulted = PRICING_FIELDS.filter((name) => getFieldState(name).invalid);
    if (faulted.length > 0) void trigger(faulted);
  }, [problem, getFieldState, trigger]);

  return { id, form, values, basis, priced };
}
