import {
  newPropertySchema,
  pageOf,
  pageQuerySchema,
  propertyChangesSchema,
  propertySchema,
  propertyWithUnitsSchema,
} from '@landlord-tenant/domain';
import { propertyAccess } from '../access/standing';
import { sendVersioned } from '../http/cached-reply';
import type { Routes } from '../http/context';
import { idParams as params, NO_CONTENT } from '../http/schemas';
import { createProperty, deleteProperty, editProperty, restoreProperty } from './editing';
import { listProperties, readProperty } from './reading';

export const propertyRoutes: Routes = async (app, { db }) => {
  const response = { 200: propertySchema };

  app.get(
    '/properties',
    {
      schema: {
        summary: 'List the properties that you own, by name',
        querystring: pageQuerySchema,
        response: { 200: pageOf(propertySchema) },
      },
    },
    ({ caller, query }) => listProperties(db, caller, query)
  );

  app.post(
    '/properties',
    {
      schema: {
        summary: 'Add a property, empty or as a copy of another',
        body: newPropertySchema,
        response: { 201: propertySchema },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await createProperty(db, caller, body))
  );

  app.get(
    '/properties/:id',
    {
      schema: {
        summary: 'Read a property with its floors and units',
        params,
        response: { 200: propertyWithUnitsSchema },
      },
    },
    async (request, reply) => {
      const access = await propertyAccess(db, request.caller, request.params.id, 'see');
      const read = () => readProperty(db, request.caller, access);
      if (access.standing !== 'owner') return reply.send(await read());
      // What an owner reads depends only on the revision and the day.
      const version = `${access.property.revision}.${access.today}`;
      return sendVersioned(request, reply, version, async () => JSON.stringify(await read()));
    }
  );

  app.patch(
    '/properties/:id',
    {
      schema: {
        summary: 'Change a property or its order of floors',
        params,
        body: propertyChangesSchema,
        response,
      },
    },
    ({ caller, params: { id }, body }) => editProperty(db, caller, id, body)
  );

  app.delete(
    '/properties/:id',
    { schema: { summary: 'Move a property to the Deleted list', params, response: NO_CONTENT } },
    async ({ caller, params: { id } }, reply) => {
      await deleteProperty(db, caller, id);
      return reply.code(204).send();
    }
  );

  app.post(
    '/properties/:id/restore',
    { schema: { summary: 'Restore a deleted property', params, response } },
    ({ caller, params: { id } }) => restoreProperty(db, caller, id)
  );
};
