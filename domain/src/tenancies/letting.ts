import { formatDay, formatDayRange, latestDay, type Day, type DayRange } from '../calendar';
import { conflict, invalid } from '../refusal';
import type { Tenancy, TenancyFields } from '../schemas/tenancies';
import type { TermsHistory } from '../schemas/terms';
import type { Unit } from '../schemas/units';
import { letRelative, tenancyInTheWay, type Kin } from '../structure/parts';
import { dayAfterLastLet } from '../terms/history';
import { firstRecut } from './periods';

type TenancyDates = Pick<TenancyFields, 'start_date' | 'billing_start' | 'end_date'>;

/** The day after the last tenancy of the unit, its whole or its parts. Null if there was none. */
export function firstFreeDay(unit: Unit, kin: Kin<Unit>): Day | null {
  return latestDay('', ...kin.familyOf(unit).map(dayAfterLastLet)) || null;
}

/** A unit has one tenancy at a time, and a divided one is let whole or in parts. */
export function checkLettable(unit: Unit, kin: Kin<Unit>): void {
  const occupied = letRelative(unit, kin);
  if (!occupied) return;
  const action = occupied === unit ? 'assign another tenant' : `let ${unit.label}`;
  throw tenancyInTheWay(occupied, action);
}

function checkDates(dates: TenancyDates, freeFrom: Day | null): void {
  const { start_date, billing_start, end_date } = dates;
  if (end_date && end_date < start_date) {
    throw invalid('end_date', 'The lease can’t end before it starts.');
  }
  if (billing_start && billing_start < start_date) {
    throw invalid('billing_start', 'Billing can’t start before the tenancy does.');
  }
  if (freeFrom && start_date < freeFrom) {
    throw conflict(
      'tenancy_overlap',
      `The tenancy before runs into that day. Start on ${formatDay(freeFrom)} or later.`,
      'start_date'
    );
  }
}

export function checkNewTenancy(unit: Unit, kin: Kin<Unit>, dates: TenancyDates): void {
  checkLettable(unit, kin);
  checkDates(dates, firstFreeDay(unit, kin));
}

export interface TenancyEditContext {
  /** The day after the last tenancy before this one, on its unit, the whole or the parts. */
  freeFrom: Day | null;
  terms_history: TermsHistory;
  recorded: readonly DayRange[];
}

export function checkTenancyEdit(
  before: Tenancy,
  after: Tenancy,
  context: TenancyEditContext
): void {
  const { freeFrom, terms_history, recorded } = context;
  checkDates(after, after.start_date < before.start_date ? freeFrom : null);
  if (after.ended_at && after.ended_at < after.start_date) {
    throw invalid('start_date', `This tenancy ended on ${formatDay(after.ended_at)}, before that.`);
  }
  const upset =
    recorded.find(({ start }) => start < after.start_date) ??
    firstRecut({ ...before, terms_history }, { ...after, terms_history }, recorded);
  if (!upset) return;
  throw conflict(
    'period_recut',
    `${formatDayRange(upset)} is already logged or invoiced, and this date would move its period.`,
    after.billing_start === before.billing_start ? 'start_date' : 'billing_start'
  );
}

/** Today, or the start date of a tenancy that has yet to begin. */
export function defaultLastDay(tenancy: Pick<Tenancy, 'start_date'>, today: Day): Day {
  return latestDay(today, tenancy.start_date);
}

export function checkEnding(tenancy: Pick<Tenancy, 'start_date' | 'state'>, lastDay: Day): void {
  if (tenancy.state === 'ended') throw conflict('already_ended', 'This tenancy has already ended.');
  if (lastDay < tenancy.start_date) {
    throw invalid(
      'ended_at',
      `The last day can’t be before the start, ${formatDay(tenancy.start_date)}.`
    );
  }
}

/** Only a tenancy that nothing rests on can be removed as a mistake. */
export function checkRemovable(
  tenancy: Pick<Tenancy, 'tenant_user_id'>,
  hasRecords: boolean
): void {
  if (!hasRecords && !tenancy.tenant_user_id) return;
  const reason = hasRecords ? 'has rent logs or invoices' : 'is linked to the tenant’s account';
  throw conflict('tenancy_in_use', `This tenancy ${reason}, so it can be ended but not removed.`);
}
