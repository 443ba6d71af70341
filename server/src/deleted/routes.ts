import { deletedItemSchema, pageOf, pageQuerySchema } from '@landlord-tenant/domain';
import type { Routes } from '../http/context';
import { idParams, NO_CONTENT } from '../http/schemas';
import { eraseDeleted } from './erase';
import { listDeleted } from './listing';

export const deletedRoutes: Routes = async (app, services) => {
  app.get(
    '/deleted',
    {
      schema: {
        summary: 'List your deleted properties and units, latest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(deletedItemSchema) },
      },
    },
    ({ caller, query }) => listDeleted(services.db, caller, query)
  );

  for (const table of ['properties', 'units'] as const) {
    app.delete(
      `/deleted/${table}/:id`,
      {
        schema: {
          summary: `Delete one of the deleted ${table} for good`,
          params: idParams,
          response: NO_CONTENT,
        },
      },
      async ({ caller, params }, reply) => {
        await eraseDeleted(services, caller, table, params.id);
        return reply.code(204).send();
      }
    );
  }
};
