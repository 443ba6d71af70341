import { sql } from 'kysely';
import * as z from 'zod';
import { OPEN_TO_ALL, type Routes } from './context';

export const serviceRoutes: Routes = async (app, { db }) => {
  app.get(
    '/health',
    {
      schema: {
        ...OPEN_TO_ALL,
        summary: 'Check that the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    }
  );

  app.get(
    '/openapi.json',
    {
      schema: {
        ...OPEN_TO_ALL,
        summary: 'Read this description of the API',
        response: { 200: z.unknown() },
      },
    },
    async () => app.swagger()
  );
};
