import {
  attempt,
  dayField,
  invalid,
  logFieldsSchema,
  priceLog,
  readField,
  Refusal,
  termsPricing,
  withInstalment,
  writeNumber,
  type Day,
  type DecimalText,
  type FieldMessages,
  type LedgerEntry,
  type LogFields,
  type LogSchedule,
  type MeteredSchedule,
  type PaymentMethod,
  type PricedSpan,
  type RentLog,
} from '@landlord-tenant/domain';
import type { ResolverResult } from 'react-hook-form';
import { DEVICE_MARKS } from './device';
import type { KeptFile, LocalFile } from './localFile';

export type LogPurpose = 'new' | 'resubmit' | 'correct' | 'instalment';

type FilledLog = Pick<RentLog, keyof LogFields>;

/** The log form as typed. */
export interface LogValues {
  period_start: Day | null;
  period_end: Day | null;
  /** Whether the first and last day are free to choose, as they are for daily rent. */
  by_day: boolean;
  prev_reading: string;
  curr_reading: string;
  amount_paid: string;
  paid_on: Day | null;
  method: PaymentMethod;
  note: string;
  receipt: LocalFile | KeptFile | null;
}

/** What the form is checked against. */
export interface LogBasis {
  tenancy: MeteredSchedule & LogSchedule;
  /** The tenancy's other logs. */
  ledger: readonly LedgerEntry[];
  corrects_log_id: string | null;
  /** For a further instalment: the log that it adds to. */
  addsTo?: Pick<RentLog, 'amount_paid'>;
}

export interface CheckedLog {
  fields: FilledLog;
  priced: PricedSpan;
  receipt: LogValues['receipt'];
}

export function isChargedByDay(tenancy: MeteredSchedule, day: Day | null): boolean {
  return day !== null && termsPricing(tenancy, day).rent_type === 'daily';
}

export function valuesOfLog(tenancy: MeteredSchedule, log: FilledLog): LogValues {
  return {
    period_start: log.period_start,
    period_end: log.period_end,
    by_day: isChargedByDay(tenancy, log.period_start),
    prev_reading: writeNumber(log.prev_reading, DEVICE_MARKS),
    curr_reading: writeNumber(log.curr_reading, DEVICE_MARKS),
    amount_paid: writeNumber(log.amount_paid, DEVICE_MARKS),
    paid_on: log.paid_on,
    method: log.method,
    note: log.note ?? '',
    receipt: null,
  };
}

function readDay(values: LogValues, field: 'period_start' | 'period_end' | 'paid_on'): Day {
  const missing =
    field === 'period_start' && !values.by_day ? 'Choose a period.' : 'Choose a date.';
  if (!values[field]) throw invalid(field, missing);
  const { data, error } = dayField.safeParse(values[field]);
  if (data === undefined) throw invalid(field, error?.issues[0]?.message ?? missing);
  return data;
}

function readFigure(
  values: LogValues,
  field: 'prev_reading' | 'curr_reading' | 'amount_paid'
): DecimalText {
  const kind = field === 'amount_paid' ? 'amount' : 'reading';
  return readField(field, values[field], kind, DEVICE_MARKS);
}

/** What is due for the form as it stands, or what keeps that from being known. */
export function priceValues(basis: LogBasis, values: LogValues): PricedSpan | Refusal {
  return attempt(() => {
    const period_start = readDay(values, 'period_start');
    const isMetered = termsPricing(basis.tenancy, period_start).rent_type === 'metered';
    const reading = (field: 'prev_reading' | 'curr_reading'): DecimalText | null =>
      isMetered && values[field].trim() ? readFigure(values, field) : null;
    return priceLog(basis.tenancy, basis.ledger, {
      period_start,
      period_end: values.by_day ? readDay(values, 'period_end') : null,
      prev_reading: reading('prev_reading'),
      curr_reading: reading('curr_reading'),
      corrects_log_id: basis.corrects_log_id,
    });
  });
}

/** The log's `amount_paid`, which for an instalment includes what was paid before. */
export function totalPaid({ addsTo }: LogBasis, values: LogValues): DecimalText | Refusal {
  return attempt(() => {
    const paid = readFigure(values, 'amount_paid');
    return addsTo ? withInstalment(addsTo, paid) : paid;
  });
}

/** The form's resolver. */
export function checkLogValues(
  basis: LogBasis,
  values: LogValues
): ResolverResult<LogValues, CheckedLog> {
  const priced = priceValues(basis, values);
  const amount_paid = totalPaid(basis, values);
  const paid_on = attempt(() => readDay(values, 'paid_on'));
  const note = logFieldsSchema.shape.note.safeParse(values.note);

  if (
    priced instanceof Refusal ||
    amount_paid instanceof Refusal ||
    paid_on instanceof Refusal ||
    !note.success
  ) {
    const messages: FieldMessages = Object.assign(
      {},
      ...[priced, amount_paid, paid_on].map(
        (part) => part instanceof Refusal && (part.fields ?? { period_start: part.message })
      ),
      note.error && { note: note.error.issues[0]?.message }
    );
    // The amount follows what is due, so while that is unknown a blank one is no fault of its own.
    if (priced instanceof Refusal && !values.amount_paid) delete messages.amount_paid;
    const errors = Object.entries(messages).map(([name, message]) => [
      name,
      { type: 'rule', message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  }

  const { period_start, period_end, prev_reading, curr_reading } = priced;
  const fields = {
    ...{ period_start, period_end, prev_reading, curr_reading, amount_paid, paid_on },
    method: values.method,
    note: note.data ?? null,
    corrects_log_id: basis.corrects_log_id,
  };
  return { values: { fields, priced, receipt: values.receipt }, errors: {} };
}
