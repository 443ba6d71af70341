import {
  datedReminderSchema,
  pageOf,
  reminderSchema,
  roleQuerySchema,
} from '@landlord-tenant/domain';
import type { Routes } from '../http/context';
import { listReminders, listScheduled } from './agenda';

export const reminderRoutes: Routes = async (app, { db }) => {
  app.get(
    '/reminders',
    {
      schema: {
        summary: 'List logs to review, and periods due and leases ending within 30 days',
        querystring: roleQuerySchema,
        response: { 200: pageOf(reminderSchema) },
      },
    },
    ({ caller, query }) => listReminders(db, caller, query)
  );

  app.get(
    '/reminders/schedule',
    {
      schema: {
        summary: 'List the next dated reminders, for a phone to schedule',
        response: { 200: pageOf(datedReminderSchema) },
      },
    },
    ({ caller }) => listScheduled(db, caller)
  );
};
