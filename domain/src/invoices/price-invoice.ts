import { latestDay, type Day, type DayRange } from '../calendar';
import {
  defaultPreviousReading,
  logsIn,
  type LedgerEntry,
  type MeteredSchedule,
} from '../rent-logs/ledger';
import { priceSpan, type PricedSpan } from '../rent-logs/price-log';
import { periodStarting } from '../rent-logs/spans';
import type { NewInvoice } from '../schemas/invoices';
import { anchorOf, periodOn, type Schedule } from '../tenancies/periods';

/** "INV-0007". */
export function invoiceNumber(count: number): string {
  return `INV-${String(count).padStart(4, '0')}`;
}

/** The start of today's period, or of the tenancy's nearest. Undefined if it has none. */
export function periodToInvoice(schedule: Schedule, today: Day): Day | undefined {
  const day = latestDay(today, anchorOf(schedule));
  return (periodOn(schedule, day) ?? periodOn(schedule, schedule.ended_at ?? day))?.start;
}

/** The log whose readings a metered period's invoice takes. Without one, they are asked for. */
export function logWithReadings<Log extends LedgerEntry>(
  logs: readonly Log[],
  period: DayRange
): Log | undefined {
  const read = logsIn(logs, period).filter((log) => log.curr_reading !== null);
  return read.find((log) => log.status === 'confirmed') ?? read[0];
}

/** Throws a `Refusal` for a day that starts no period, and for missing readings. */
export function priceInvoice(
  tenancy: MeteredSchedule,
  logs: readonly LedgerEntry[],
  draft: Pick<NewInvoice, 'period_start' | 'prev_reading' | 'curr_reading'>
): PricedSpan {
  const period = periodStarting(tenancy, draft.period_start);
  return priceSpan(
    period,
    logWithReadings(logs, period) ?? {
      prev_reading: draft.prev_reading ?? defaultPreviousReading(tenancy, logs, draft),
      curr_reading: draft.curr_reading,
    }
  );
}

export function sameFigures(a: PricedSpan, b: PricedSpan): boolean {
  const figures = ({ period_end, currency, lines }: PricedSpan): string =>
    JSON.stringify([period_end, currency, lines.map(({ label, qty, rate }) => [label, qty, rate])]);
  return figures(a) === figures(b);
}
