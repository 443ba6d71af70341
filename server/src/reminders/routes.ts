import {
  datedReminderSchema,
  pageOf,
  reminderSchema,
  roleQuerySchema,
} from '@landlord-tenant/domain';
import type { Routes } from '../http/context';
import { sendTenancyList } from '../tenancies/cached-lists';
import { listReminders, listScheduled, momentOf } from './agenda';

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
    (request, reply) => {
      const { caller, query } = request;
      return sendTenancyList(
        db,
        request,
        reply,
        () => listReminders(db, caller, query),
        momentOf(caller)
      );
    }
  );

  app.get(
    '/reminders/schedule',
    {
      schema: {
        summary: 'List the next dated reminders, for a phone to schedule',
        response: { 200: pageOf(datedReminderSchema) },
      },
    },
    (request, reply) => {
      const { caller } = request;
      return sendTenancyList(db, request, reply, () => listScheduled(db, caller), momentOf(caller));
    }
  );
};
