import { formatDay, formatDayRange, plusDays, type Day, type DayRange } from '../calendar';
import { invalid } from '../refusal';
import type { LogFields, RentLog } from '../schemas/rent-logs';
import type { DatedTerms } from '../schemas/terms';
import {
  anchorOf,
  firstPeriodFrom,
  periodOn,
  type BillingPeriod,
  type Schedule,
} from '../tenancies/periods';
import { termsOfTenancy, termsOn } from '../terms/history';
import { termsCharged } from '../terms/pricing';
import { rangeOf } from './ledger';

export interface LogSchedule extends Schedule {
  /** The days of the log being corrected, where they run past the tenancy's last. */
  overrun?: DayRange;
}

type CorrectedLog = Pick<RentLog, 'period_start' | 'period_end' | 'lines' | 'currency'>;

/** A log made before its tenancy was ended may run past the last day. Its correction may too. */
export function scheduleToCorrect<Known extends Schedule>(
  schedule: Known,
  corrected: CorrectedLog | undefined
): Known & LogSchedule {
  const { ended_at } = schedule;
  if (!corrected || !ended_at || corrected.period_end <= ended_at) return schedule;
  const overrun = rangeOf(corrected);
  if (overrun.start <= ended_at) return { ...schedule, overrun };
  // The unit's terms for those days are the next tenant's, so the log's own figures stand.
  const own = { ...termsCharged(corrected), effective_from: overrun.start };
  const terms_history = [...termsOfTenancy(schedule.terms_history, schedule), own];
  return { ...schedule, terms_history, overrun };
}

function checkInTenancy({ start_date, ended_at }: Schedule, day: Day, field: string): void {
  if (day < start_date) throw invalid(field, `This tenancy starts on ${formatDay(start_date)}.`);
  if (ended_at && day > ended_at) {
    throw invalid(field, `This tenancy’s last day is ${formatDay(ended_at)}.`);
  }
}

/** The period of the tenancy's schedule that starts on a day. Any other day is refused. */
export function periodStarting(schedule: Schedule, day: Day): BillingPeriod {
  checkInTenancy(schedule, day, 'period_start');
  const period = periodOn(schedule, day);
  if (period?.start === day) return period;
  throw invalid(
    'period_start',
    period
      ? `No period starts on that day. It falls in ${formatDayRange(period)}.`
      : `Billing starts on ${formatDay(anchorOf(schedule))}.`
  );
}

/** Days before billing starts are in no period, so the terms of the day itself price them. */
export function termsPricing(schedule: Schedule, day: Day): DatedTerms {
  return periodOn(schedule, day)?.terms ?? termsOn(schedule.terms_history, day);
}

/** The first day of a daily range that has another price than the range's first day. */
function dayToSplitAt(schedule: Schedule, { start, end, terms }: BillingPeriod): Day | undefined {
  return schedule.terms_history
    .map(({ effective_from: from }) =>
      from && from > anchorOf(schedule) ? firstPeriodFrom(schedule, from)?.start : from
    )
    .filter((day): day is Day => !!day && day > start && day <= end)
    .find((day) => {
      const { daily_rate, currency } = termsPricing(schedule, day);
      return daily_rate !== terms.daily_rate || currency !== terms.currency;
    });
}

function defaultLastDayLogged(schedule: Schedule, start: Day): Day {
  const period = periodOn(schedule, start);
  if (period) return period.end;
  const beforeBilling = plusDays(anchorOf(schedule), -1);
  return schedule.ended_at && schedule.ended_at < beforeBilling ? schedule.ended_at : beforeBilling;
}

/** The days that a log covers, and the terms that price them. */
export function spanOfLog(
  schedule: LogSchedule,
  { period_start: start, period_end }: Pick<LogFields, 'period_start' | 'period_end'>
): BillingPeriod {
  const terms = termsPricing(schedule, start);
  const isDaily = terms.rent_type === 'daily';
  const { overrun } = schedule;
  if (overrun?.start === start && (period_end ? period_end === overrun.end : !isDaily)) {
    return { ...overrun, terms };
  }
  if (!isDaily) {
    const period = periodStarting(schedule, start);
    if (!period_end || period_end === period.end) return period;
    throw invalid('period_end', `This period ends on ${formatDay(period.end)}.`);
  }

  checkInTenancy(schedule, start, 'period_start');
  const span = { start, end: period_end ?? defaultLastDayLogged(schedule, start), terms };
  if (span.end < start) throw invalid('period_end', 'The last day can’t be before the first.');
  checkInTenancy(schedule, span.end, 'period_end');
  const split = dayToSplitAt(schedule, span);
  if (!split) return span;
  throw invalid(
    'period_end',
    `The rent changes on ${formatDay(split)}. End this log the day before, and start another on that day.`
  );
}
