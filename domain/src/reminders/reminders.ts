import { plusDays, type Day, type DayRange } from '../calendar';
import { isLogged, rangeOf, type LedgerEntry } from '../rent-logs/ledger';
import { pushSchema, type DatedReminder, type Reminder } from '../schemas/notifications';
import type { TenancyDetail } from '../schemas/tenancies';
import { periodsIn, type Schedule } from '../tenancies/periods';
import { WORDING, type ReminderWording } from './wording';

/** On the recipient's own clock. */
export const REMINDER_HOUR = 9;

export const REMINDER_HORIZON_DAYS = 30;

/** The days on which each kind goes out, counted from the day that it is about. */
const DAYS_AFTER: Record<Reminder['kind'], number[]> = {
  rent_due: [-3, 0],
  lease_ending: [-30, -7],
  review_pending: [1, 2, 3],
};

/** A tenancy as one of its parties sees it. A `TenancyDetail` is one. */
export type RemindedTenancy = Schedule &
  Pick<
    TenancyDetail,
    | 'id'
    | 'role'
    | 'unit_id'
    | 'property_id'
    | 'unit_name'
    | 'property_name'
    | 'tenant_name'
    | 'state'
    | 'end_date'
  >;

export interface RemindedLog extends LedgerEntry {
  /** The day, in the recipient's zone, that a pending log was last sent for review. */
  submitted_on?: Day;
}

/** What waits for a party within some days: logs to review, periods to log and the lease's end. */
export function remindersIn(
  tenancy: RemindedTenancy,
  logs: readonly RemindedLog[],
  days: DayRange
): Reminder[] {
  const { id, role, unit_id, property_id, unit_name, property_name, tenant_name } = tenancy;
  const reminder = (
    { kind, title, body }: ReminderWording,
    ref_id: string,
    day: Day,
    period?: DayRange
  ): Reminder => ({
    kind,
    title,
    body,
    key: `${kind}:${ref_id}:${day}`,
    ref_id,
    day,
    period_start: period?.start ?? null,
    period_end: period?.end ?? null,
    role,
    tenancy_id: id,
    unit_id,
    property_id,
    unit_name,
    property_name,
    tenant_name,
  });

  const reviews = logs.flatMap((log) => {
    if (log.status !== 'pending' || !log.submitted_on) return [];
    const range = rangeOf(log);
    return reminder(WORDING.reviewPending(tenancy, range), log.id, log.submitted_on, range);
  });
  if (tenancy.state === 'ended') return reviews;

  const periods = periodsIn(tenancy, days)
    .filter((period) => !isLogged(logs, period))
    .map((period) => reminder(WORDING.rentDue(tenancy, period), id, period.start, period));
  const { end_date } = tenancy;
  const leases =
    end_date && end_date >= days.start && end_date <= days.end
      ? [reminder(WORDING.leaseEnding(tenancy, end_date), id, end_date)]
      : [];
  return [...reviews, ...periods, ...leases];
}

/**
 * The reminders that go out on some days, for the server to send and the phone to schedule. With
 * them comes each subject's latest earlier one, if it still matters on the first of those days.
 */
export function datedReminders(
  tenancy: RemindedTenancy,
  logs: readonly RemindedLog[],
  days: DayRange
): DatedReminder[] {
  if (tenancy.state === 'ended') return [];
  const reach = { start: days.start, end: plusDays(days.end, REMINDER_HORIZON_DAYS) };
  return remindersIn(tenancy, logs, reach).flatMap((subject) => {
    const sendDays = DAYS_AFTER[subject.kind].map((offset) => plusDays(subject.day, offset));
    if (subject.kind === 'review_pending') {
      if (tenancy.role === 'tenant' || sendDays.every((day) => day < days.start)) return [];
    }
    return sendDays
      .filter((day, index) => {
        const next = sendDays[index + 1];
        return day <= days.end && (next === undefined || next > days.start);
      })
      .map((day) => ({ ...pushSchema.parse(subject), key: `${subject.key}:${day}`, day }));
  });
}
