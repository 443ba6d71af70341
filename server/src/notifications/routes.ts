import {
  notificationPageSchema,
  readNotificationsSchema,
  roleQuerySchema,
  unreadCountSchema,
} from '@landlord-tenant/domain';
import type { Routes } from '../http/context';
import { listNotifications, markRead } from './history';

export const notificationRoutes: Routes = async (app, { db }) => {
  app.get(
    '/notifications',
    {
      schema: {
        summary: 'List your notifications, newest first',
        querystring: roleQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    ({ caller, query }) => listNotifications(db, caller, query)
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark some or all of your notifications read',
        body: readNotificationsSchema,
        response: { 200: unreadCountSchema },
      },
    },
    ({ caller, body }) => markRead(db, caller, body)
  );
};
