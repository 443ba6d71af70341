import {
  newTenancySchema,
  pageOf,
  tenancyChangesSchema,
  tenancyDetailSchema,
  tenancyEndingSchema,
  tenancyQuerySchema,
} from '@landlord-tenant/domain';
import type { Routes } from '../http/context';
import { idParams as params, NO_CONTENT } from '../http/schemas';
import { sendTenancyList } from './cached-lists';
import { listTenancies, readTenancy } from './details';
import { createTenancy, editTenancy, endTenancy, removeTenancy } from './letting';

export const tenancyRoutes: Routes = async (app, services) => {
  const { db } = services;
  const response = { 200: tenancyDetailSchema };

  app.get(
    '/tenancies',
    {
      schema: {
        summary: 'List the tenancies that you are a party to, latest first',
        querystring: tenancyQuerySchema,
        response: { 200: pageOf(tenancyDetailSchema) },
      },
    },
    (request, reply) =>
      sendTenancyList(db, request, reply, () => listTenancies(db, request.caller, request.query))
  );

  app.post(
    '/tenancies',
    {
      schema: {
        summary: 'Assign a tenant to a unit',
        body: newTenancySchema,
        response: { 201: tenancyDetailSchema },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await createTenancy(db, caller, body))
  );

  app.get(
    '/tenancies/:id',
    { schema: { summary: 'Read a tenancy', params, response } },
    ({ caller, params: { id } }) => readTenancy(db, caller, id)
  );

  app.patch(
    '/tenancies/:id',
    { schema: { summary: 'Change a tenancy', params, body: tenancyChangesSchema, response } },
    ({ caller, params: { id }, body }) => editTenancy(db, caller, id, body)
  );

  app.post(
    '/tenancies/:id/end',
    { schema: { summary: 'End a tenancy', params, body: tenancyEndingSchema, response } },
    ({ caller, params: { id }, body }) => endTenancy(db, caller, id, body.ended_at)
  );

  app.delete(
    '/tenancies/:id',
    { schema: { summary: 'Remove a tenancy entered by mistake', params, response: NO_CONTENT } },
    async ({ caller, params: { id } }, reply) => {
      await removeTenancy(services, caller, id);
      return reply.code(204).send();
    }
  );
};
