import * as z from 'zod';
import { LIMITS } from '../limits';
import { roleSchema } from './accounts';
import { pageOf, pageQuerySchema } from './envelopes';
import { idField } from './fields';
import { tenancyLinkSchema, tenancyNamesSchema } from './subjects';

/** What `ref_id` names for each kind. */
export const SUBJECT_OF = {
  log_created: 'rent_log',
  log_confirmed: 'rent_log',
  log_rejected: 'rent_log',
  review_pending: 'rent_log',
  invoice_issued: 'invoice',
  rent_due: 'tenancy',
  lease_ending: 'tenancy',
  linked: 'tenancy',
} as const;
export type NotificationKind = keyof typeof SUBJECT_OF;

/** What is said, and what a tap on it opens. */
const noticeSchema = tenancyLinkSchema.extend({
  kind: z.enum(Object.keys(SUBJECT_OF) as NotificationKind[]),
  ref_id: z.string(),
  title: z.string(),
  body: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** The socket.io event that carries a `Push`. Connect with `auth: { token }`, over websocket. */
export const PUSH_EVENT = 'push';

export const pushSchema = noticeSchema.extend({
  /** The same for a reminder's push and for the phone's own copy of it, so that one is shown. */
  key: z.string(),
});
export type Push = z.infer<typeof pushSchema>;

/** A push that falls due at `REMINDER_HOUR` on a day. */
export const datedReminderSchema = pushSchema.extend({ day: z.string() });
export type DatedReminder = z.infer<typeof datedReminderSchema>;

const notificationSchema = pushSchema.extend({
  id: z.string(),
  user_id: z.string(),
  read: z.boolean(),
  created_at: z.string(),
});
export type NotificationRecord = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unread_count: z.number() });

export const notificationPageSchema = pageOf(notificationSchema).extend(unreadCountSchema.shape);
export type NotificationPage = z.infer<typeof notificationPageSchema>;

/** Without `ids`, it is all of them, or all that concern the role. */
export const readNotificationsSchema = z.object({
  ids: z.array(idField).max(LIMITS.pageSize, `Send at most ${LIMITS.pageSize} ids.`).optional(),
  role: roleSchema.optional(),
});
export type ReadNotifications = z.infer<typeof readNotificationsSchema>;

export const roleQuerySchema = pageQuerySchema.extend({ role: roleSchema.optional() });
export type RoleQuery = z.infer<typeof roleQuerySchema>;

/** Something that waits for the reader: a period to log, a log to review or a lease near its end. */
export const reminderSchema = pushSchema.extend({
  ...tenancyNamesSchema.shape,
  kind: z.enum(['review_pending', 'rent_due', 'lease_ending']),
  /** The day that the log was sent, the period starts or the lease ends. */
  day: z.string(),
  /** Null for a lease. */
  period_start: z.string().nullable(),
  period_end: z.string().nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;
