import { formatDay, formatDayRange, type Day, type DayRange } from '../calendar';
import { formatMoney } from '../numbers/format';
import { rangeOf } from '../rent-logs/ledger';
import type { Role } from '../schemas/accounts';
import type { Invoice } from '../schemas/invoices';
import type { Notice, Reminder } from '../schemas/notifications';
import type { RentLog } from '../schemas/rent-logs';
import { unitWithProperty, type TenancyNames } from '../schemas/subjects';

export type Wording = Pick<Notice, 'kind' | 'title' | 'body'>;

export type ReminderWording = Pick<Reminder, keyof Wording>;

type Named = TenancyNames & { role: Role };

const subjectFor = (named: Named): string =>
  named.role === 'landlord'
    ? `${named.tenant_name} at ${unitWithProperty(named)}`
    : unitWithProperty(named);

const payment = (log: RentLog): string =>
  `${formatMoney(log.amount_paid, log.currency)} for ${formatDayRange(rangeOf(log))}`;

// Reminders name their dates, not "in 3 days", so that one which arrives late is still true.
export const WORDING = {
  rentDue: (named: Named, period: DayRange): ReminderWording => ({
    kind: 'rent_due',
    title: `Rent due on ${formatDay(period.start)}`,
    body: `${subjectFor(named)}: rent is due for ${formatDayRange(period)}.`,
  }),
  leaseEnding: (named: Named, endDate: Day): ReminderWording => ({
    kind: 'lease_ending',
    title: 'Lease ending',
    body: `${subjectFor(named)}: the lease ends on ${formatDay(endDate)}.`,
  }),
  reviewPending: (named: Named, period: DayRange): ReminderWording => ({
    kind: 'review_pending',
    title: named.role === 'landlord' ? 'Payment to review' : 'Waiting for your landlord',
    body: `${subjectFor(named)}: the log for ${formatDayRange(period)} is waiting for review.`,
  }),
  logCreated: (log: RentLog): Wording => ({
    kind: 'log_created',
    title: log.corrects_log_id ? 'Rent log corrected' : 'Rent logged',
    body: `${log.creator_role === 'tenant' ? log.tenant_name : 'Your landlord'} logged ${payment(log)} at ${unitWithProperty(log)}.`,
  }),
  logResubmitted: (log: RentLog): Wording => ({
    kind: 'log_created',
    title: 'Rent log resubmitted',
    body: `${log.tenant_name} resubmitted ${payment(log)} at ${unitWithProperty(log)}.`,
  }),
  logConfirmed: (log: RentLog): Wording => ({
    kind: 'log_confirmed',
    title: 'Payment confirmed',
    body: `Your landlord confirmed ${payment(log)} at ${unitWithProperty(log)}.`,
  }),
  logRejected: (log: RentLog): Wording => ({
    kind: 'log_rejected',
    title: 'Rent log rejected',
    body: `Your landlord rejected ${payment(log)} at ${unitWithProperty(log)}: ${log.reject_reason}`,
  }),
  invoiceIssued: (invoice: Invoice): Wording => ({
    kind: 'invoice_issued',
    title: `Invoice ${invoice.number}`,
    body: `${invoice.landlord_name} invoiced ${formatMoney(invoice.total, invoice.currency)} for ${formatDayRange(rangeOf(invoice))} at ${unitWithProperty(invoice)}.`,
  }),
  linked: (names: TenancyNames, accountName: string): Wording => ({
    kind: 'linked',
    title: 'Tenant linked',
    body: `${accountName} linked their account to ${unitWithProperty(names)}.`,
  }),
};
