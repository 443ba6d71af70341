import {
  datedReminders,
  plusDays,
  REMINDER_HORIZON_DAYS,
  REMINDER_HOUR,
  remindersIn,
  sortByKey,
  wallClock,
  type DatedReminder,
  type Day,
  type Page,
  type RemindedLog,
  type RemindedTenancy,
  type Reminder,
  type Role,
  type RoleQuery,
} from '@landlord-tenant/domain';
import { tenancyVisibleTo } from '../access/standing';
import type { Database } from '../database/tables';
import type { Caller } from '../http/context';
import { pageInMemory } from '../http/paging';
import { IS_PENDING } from '../rent-logs/ledger';
import { asSeenBy, readRecentLogs, reminderSubjects } from './subjects';

/** iOS keeps 64 scheduled notifications for an app. */
const MOST_SCHEDULED = 60;

interface Moment {
  timeZone: string;
  today: Day;
  /** The first day whose reminders have yet to go out. */
  nextSendDay: Day;
}

/** All that these lists take from the clock. */
export function momentOf({ now, timeZone }: Caller): Moment {
  const { day: today, hour } = wallClock(new Date(now), timeZone);
  return { timeZone, today, nextSendDay: hour < REMINDER_HOUR ? today : plusDays(today, 1) };
}

/** The caller's active tenancies, and the ended ones that still have a log to review. */
async function readSubjects(
  db: Database,
  caller: Caller,
  today: Day,
  role?: Role
): Promise<[RemindedTenancy, RemindedLog[]][]> {
  const rows = await reminderSubjects(db)
    .where(tenancyVisibleTo(caller, role))
    .where((eb) =>
      eb('tenancies.state', '=', 'active').or(
        eb.exists(
          eb
            .selectFrom('rent_logs')
            .select('rent_logs.id')
            .whereRef('rent_logs.tenancy_id', '=', 'tenancies.id')
            .where(IS_PENDING)
        )
      )
    )
    .execute();
  const logs = await readRecentLogs(db, rows, today);
  return rows.map((row) => asSeenBy(caller, row, logs));
}

/** Reviews come first, since someone is waiting on them; the rest go by date. */
export async function listReminders(
  db: Database,
  caller: Caller,
  query: RoleQuery
): Promise<Page<Reminder>> {
  const { today } = momentOf(caller);
  const days = { start: today, end: plusDays(today, REMINDER_HORIZON_DAYS) };
  const subjects = await readSubjects(db, caller, today, query.role);
  return pageInMemory(
    subjects.flatMap(([tenancy, logs]) => remindersIn(tenancy, logs, days)),
    query,
    ({ kind, day, key }) => `${kind === 'review_pending' ? 0 : 1} ${day} ${key}`
  );
}

/** The soonest reminders still to go out, for the phone to schedule so that they fire while it is closed. */
export async function listScheduled(db: Database, caller: Caller): Promise<Page<DatedReminder>> {
  const { today, nextSendDay: start } = momentOf(caller);
  const days = { start, end: plusDays(start, 2 * REMINDER_HORIZON_DAYS) };
  const dated = (await readSubjects(db, caller, today))
    .flatMap(([tenancy, logs]) => datedReminders(tenancy, logs, days))
    .filter(({ day }) => day >= start);
  const items = sortByKey(dated, ({ day, key }) => `${day} ${key}`).slice(0, MOST_SCHEDULED);
  return { items, next_cursor: null };
}
