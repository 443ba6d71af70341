import { formatDayRange, type DayRange } from '../calendar';
import { conflict, invalid } from '../refusal';
import type { LogFields, RentLog } from '../schemas/rent-logs';
import type { BillingPeriod } from '../tenancies/periods';
import { chargeFor, type Readings } from '../terms/pricing';
import {
  defaultPreviousReading,
  logsIn,
  rangeOf,
  type LedgerEntry,
  type MeteredSchedule,
} from './ledger';
import { spanOfLog, type LogSchedule } from './spans';

/** The part of a log that decides what is due. */
export type LogDraft = Pick<
  LogFields,
  'period_start' | 'period_end' | 'prev_reading' | 'curr_reading' | 'corrects_log_id'
>;

/** What a log or an invoice keeps of its pricing. */
export type PricedSpan = Pick<
  RentLog,
  'period_start' | 'period_end' | 'prev_reading' | 'curr_reading' | 'lines' | 'currency'
> & { total: string };

export function priceSpan(span: BillingPeriod, readings: Readings): PricedSpan {
  const isMetered = span.terms.rent_type === 'metered';
  return {
    period_start: span.start,
    period_end: span.end,
    prev_reading: (isMetered && readings.prev_reading) || null,
    curr_reading: (isMetered && readings.curr_reading) || null,
    currency: span.terms.currency,
    ...chargeFor(span.terms, span, readings),
  };
}

/** The correction of a log that waits for the landlord's review. */
export function openCorrection<Log extends LedgerEntry>(
  logs: readonly Log[],
  logId: string
): Log | undefined {
  return logs.find((log) => log.corrects_log_id === logId && log.status === 'pending');
}

function checkCorrectable(logs: readonly LedgerEntry[], logId: string): void {
  const field = 'corrects_log_id';
  const log = logs.find(({ id }) => id === logId);
  if (!log) throw invalid(field, 'The log to correct is not one of this tenancy’s.');
  if (log.status !== 'confirmed') {
    throw conflict('not_confirmed', 'Only a confirmed log can be corrected.', field);
  }
  if (log.superseded_by) {
    throw conflict('already_corrected', 'This log has been corrected. Use the newer one.', field);
  }
  if (openCorrection(logs, logId)) {
    throw conflict('correction_open', 'A correction of this log is waiting for review.', field);
  }
}

function checkUnlogged(logs: readonly LedgerEntry[], range: DayRange, draft: LogDraft): void {
  const other = logsIn(logs, range).find(({ id }) => id !== draft.corrects_log_id);
  if (!other) return;
  throw conflict(
    'duplicate_period',
    `A log already exists for that period (${formatDayRange(rangeOf(other))}).`,
    'period_start'
  );
}

/** Checks a new or resubmitted log against its tenancy's logs, and prices it. Throws a `Refusal`. */
export function priceLog(
  tenancy: MeteredSchedule & LogSchedule,
  logs: readonly LedgerEntry[],
  draft: LogDraft
): PricedSpan {
  if (draft.corrects_log_id) checkCorrectable(logs, draft.corrects_log_id);
  const span = spanOfLog(tenancy, draft);
  checkUnlogged(logs, span, draft);
  return priceSpan(span, {
    prev_reading: draft.prev_reading ?? defaultPreviousReading(tenancy, logs, draft),
    curr_reading: draft.curr_reading,
  });
}
