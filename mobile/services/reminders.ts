import {
  datedReminderSchema,
  notificationPageSchema,
  pageOf,
  reminderSchema,
  type DatedReminder,
  type NotificationPage,
  type ReadNotifications,
  type Reminder,
  type Role,
  type RoleQuery,
} from '@landlord-tenant/domain';
import { noReply, request } from './client';
import { everyPage } from './paging';

const reminderPage = pageOf(reminderSchema);
const schedulePage = pageOf(datedReminderSchema);

export function fetchReminders(role: Role): Promise<Reminder[]> {
  return everyPage(reminderPage, '/reminders', { role });
}

/** The next dated reminders of both roles, soonest first. */
export async function fetchSchedule(): Promise<DatedReminder[]> {
  return (await request(schedulePage, 'GET', '/reminders/schedule')).items;
}

export function fetchNotifications(params: Partial<RoleQuery> = {}): Promise<NotificationPage> {
  return request(notificationPageSchema, 'GET', '/notifications', { params });
}

export function markRead(data: ReadNotifications): Promise<unknown> {
  return request(noReply, 'POST', '/notifications/read', { data });
}
