import { setImmediate as nextTurn } from 'node:timers/promises';
import { datedReminders, REMINDER_HOUR, wallClock, type Day } from '@landlord-tenant/domain';
import type { Database, Flag } from '../database/tables';
import type { Services } from '../http/context';
import { recordNotifications, sendPushes, type Delivery } from '../notifications/notify';
import {
  asSeenBy,
  readRecentLogs,
  reminderSubjects,
  type LogsByTenancy,
  type SubjectRow,
} from './subjects';

/** Small, because requests wait while a page is worked on. */
const TENANCIES_PER_PAGE = 50;

/** Today, in each zone where it is past the hour and today's reminders have yet to go out. */
type DueZones = Map<string, Day>;

interface Recipient {
  id: string;
  timeZone: string;
  pushes: Flag | null;
}

async function findDueZones(db: Database, now: Date): Promise<DueZones> {
  const zones = await db
    .selectFrom(db.selectFrom('accounts').select('time_zone').distinct().as('zones'))
    .leftJoin('reminder_sweeps', 'reminder_sweeps.time_zone', 'zones.time_zone')
    .select(['zones.time_zone', 'reminder_sweeps.day as swept'])
    .execute();
  const due: DueZones = new Map();
  for (const { time_zone, swept } of zones) {
    const { day, hour } = wallClock(now, time_zone);
    if (hour >= REMINDER_HOUR && day !== swept) due.set(time_zone, day);
  }
  return due;
}

interface SweptRow extends SubjectRow {
  created_at: string;
  tenant_user_id: string | null;
  landlord_zone: string;
  landlord_pushes: Flag;
  tenant_zone: string | null;
  tenant_pushes: Flag | null;
}

function pageAfter(db: Database, tenancyId: string): Promise<SweptRow[]> {
  return reminderSubjects(db)
    .innerJoin('accounts as landlords', 'landlords.id', 'tenancies.owner_id')
    .leftJoin('accounts as tenants', 'tenants.id', 'tenancies.tenant_user_id')
    .select(['tenancies.created_at', 'tenancies.tenant_user_id'])
    .select([
      'landlords.time_zone as landlord_zone',
      'landlords.notifications_enabled as landlord_pushes',
    ])
    .select(['tenants.time_zone as tenant_zone', 'tenants.notifications_enabled as tenant_pushes'])
    .where('tenancies.state', '=', 'active')
    .where('tenancies.id', '>', tenancyId)
    .orderBy('tenancies.id')
    .limit(TENANCIES_PER_PAGE)
    .execute();
}

function recipientsOf(row: SweptRow): Recipient[] {
  const landlord = { id: row.owner_id, timeZone: row.landlord_zone, pushes: row.landlord_pushes };
  if (!row.tenant_user_id || !row.tenant_zone) return [landlord];
  return [
    landlord,
    { id: row.tenant_user_id, timeZone: row.tenant_zone, pushes: row.tenant_pushes },
  ];
}

function deliveriesFor(row: SweptRow, logs: LogsByTenancy, zones: DueZones): Delivery[] {
  return recipientsOf(row).flatMap((recipient) => {
    const today = zones.get(recipient.timeZone);
    if (!today) return [];
    return (
      datedReminders(...asSeenBy(recipient, row, logs), { start: today, end: today })
        // A reminder from before the tenancy was entered was never missed.
        .filter(({ day }) => day >= wallClock(new Date(row.created_at), recipient.timeZone).day)
        .map(({ day, ...push }) => ({
          userId: recipient.id,
          wantsPush: recipient.pushes === 1,
          push,
        }))
    );
  });
}

async function sweepPage(services: Services, page: SweptRow[], zones: DueZones): Promise<void> {
  const { db, clock } = services;
  const due = page.filter((row) => recipientsOf(row).some(({ timeZone }) => zones.has(timeZone)));
  const [earliestDay = ''] = [...zones.values()].sort();
  const logs = await readRecentLogs(db, due, earliestDay);
  const deliveries = due.flatMap((row) => deliveriesFor(row, logs, zones));
  await sendPushes(services, await recordNotifications(db, deliveries, clock().toISOString()));
}

/**
 * Sends each zone's reminders once a day, with any that were missed and still matter. A reminder's
 * key is unique in the database, so a sweep that is repeated, cut short or run by two processes at
 * once sends nothing twice.
 */
export async function sweepReminders(services: Services, stop?: AbortSignal): Promise<void> {
  const { db, clock } = services;
  const zones = await findDueZones(db, clock());
  if (zones.size === 0) return;
  for (let after: string | undefined = ''; after !== undefined;) {
    if (stop?.aborted) return;
    const page: SweptRow[] = await pageAfter(db, after);
    await sweepPage(services, page, zones);
    after = page.at(-1)?.tenancy_id;
    await nextTurn();
  }
  await db
    .insertInto('reminder_sweeps')
    .values([...zones].sort().map(([time_zone, day]) => ({ time_zone, day })))
    .onConflict((row) =>
      row.column('time_zone').doUpdateSet((eb) => ({ day: eb.ref('excluded.day') }))
    )
    .execute();
}
