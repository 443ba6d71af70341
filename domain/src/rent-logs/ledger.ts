import { latestDay, overlaps, plusMonths, type Day, type DayRange } from '../calendar';
import { Exact, sumAmounts, toAmount, type DecimalText } from '../numbers/decimal';
import type { RentLog } from '../schemas/rent-logs';
import {
  anchorOf,
  firstPeriodFrom,
  periodAfter,
  periodOn,
  periodsIn,
  type BillingPeriod,
  type Schedule,
} from '../tenancies/periods';
import { sortByKey } from '../text';

/** All that the rules read from a tenancy's other logs. A `RentLog` is one. */
export type LedgerEntry = Pick<
  RentLog,
  | 'id'
  | 'period_start'
  | 'period_end'
  | 'status'
  | 'prev_reading'
  | 'curr_reading'
  | 'corrects_log_id'
  | 'superseded_by'
>;

/** A `TenancyDetail` is one. */
export interface MeteredSchedule extends Schedule {
  /** The unit's last confirmed reading before this tenancy. */
  opening_reading?: DecimalText | null;
}

const MONTHS_OFFERED_AHEAD = 12;

export function rangeOf(record: { period_start: Day; period_end: Day }): DayRange {
  return { start: record.period_start, end: record.period_end };
}

/** A rejected log, and one that a correction has replaced, hold no period. */
export function stillCounts(log: Pick<RentLog, 'status' | 'superseded_by'>): boolean {
  return log.status !== 'rejected' && log.superseded_by === null;
}

/** The latest period first, and within a period the latest log. */
export function byPeriod(logs: readonly RentLog[]): RentLog[] {
  return sortByKey(logs, (log) => log.period_start + log.created_at).reverse();
}

export function logsIn<Log extends LedgerEntry>(logs: readonly Log[], range: DayRange): Log[] {
  return logs.filter((log) => stillCounts(log) && overlaps(rangeOf(log), range));
}

export function isLogged(logs: readonly LedgerEntry[], range: DayRange): boolean {
  return logsIn(logs, range).length > 0;
}

/** The earliest period with no log, counting from the first one logged. Null when none is left. */
export function nextUnloggedPeriod(
  schedule: Schedule,
  logs: readonly LedgerEntry[]
): BillingPeriod | null {
  const starts = logs.filter(stillCounts).map((log) => log.period_start);
  const [from = anchorOf(schedule)] = starts.sort();
  let period = periodOn(schedule, from) ?? firstPeriodFrom(schedule, from);
  while (period && isLogged(logs, period)) period = periodAfter(schedule, period);
  return period;
}

export interface OfferedPeriod extends BillingPeriod {
  isLogged: boolean;
}

/** For a picker: from the first period to a year past today and past the last one logged. */
export function periodsToOffer(
  schedule: Schedule,
  logs: readonly LedgerEntry[],
  today: Day
): OfferedPeriod[] {
  const start = anchorOf(schedule);
  const reached = latestDay(today, start, ...logs.filter(stillCounts).map((log) => log.period_end));
  return periodsIn(schedule, { start, end: plusMonths(reached, MONTHS_OFFERED_AHEAD) }).map(
    (period) => ({ ...period, isLogged: isLogged(logs, period) })
  );
}

/**
 * The unit's last confirmed reading before a log's period, or null where it has to be asked for.
 * Given a stored log, it is what that log's previous reading is expected to be.
 */
export function defaultPreviousReading(
  { opening_reading = null }: MeteredSchedule,
  logs: readonly LedgerEntry[],
  draft: { period_start: Day; corrects_log_id?: string | null }
): DecimalText | null {
  let last: LedgerEntry | undefined;
  for (const log of logs) {
    const isRead = log.status === 'confirmed' && stillCounts(log) && log.curr_reading !== null;
    const isEarlier = log.period_start < draft.period_start && log.id !== draft.corrects_log_id;
    if (isRead && isEarlier && log.period_start > (last?.period_start ?? '')) last = log;
  }
  return last?.curr_reading ?? opening_reading;
}

/** Zero when it is paid in full, or more than in full. */
export function leftToPay(log: Pick<RentLog, 'amount_due' | 'amount_paid'>): DecimalText {
  return toAmount(Exact.max(0, new Exact(log.amount_due).minus(log.amount_paid)));
}

/** The `amount_paid` of the correction that records a further instalment. */
export function withInstalment(
  log: Pick<RentLog, 'amount_paid'>,
  instalment: DecimalText
): DecimalText {
  return sumAmounts([log.amount_paid, instalment]);
}
