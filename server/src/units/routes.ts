import {
  dayField,
  newUnitsSchema,
  relabelSchema,
  unitEditsSchema,
  unitIdsSchema,
  unitListSchema,
  unitRestoresSchema,
  unitSchema,
} from '@landlord-tenant/domain';
import type { Routes } from '../http/context';
import { idParams as params, NO_CONTENT } from '../http/schemas';
import { deleteUnit, deleteUnits, undeleteUnit, undeleteUnits } from './deleting';
import { createUnits, reviseUnits, withdrawChange } from './editing';
import { readUnit } from './reading';

export const unitRoutes: Routes = async (app, { db }) => {
  const oneUnit = { 200: unitSchema };
  const manyUnits = { 200: unitListSchema };

  app.post(
    '/properties/:id/units',
    {
      schema: {
        summary: 'Add units, all or none',
        params,
        body: newUnitsSchema,
        response: { 201: unitListSchema },
      },
    },
    async ({ caller, params: { id }, body }, reply) =>
      reply.code(201).send({ items: await createUnits(db, caller, id, body) })
  );

  app.patch(
    '/properties/:id/units',
    {
      schema: {
        summary: 'Change units and their terms, all or none',
        params,
        body: unitEditsSchema,
        response: manyUnits,
      },
    },
    async ({ caller, params: { id }, body }) => ({ items: await reviseUnits(db, caller, id, body) })
  );

  app.post(
    '/properties/:id/units/delete',
    {
      schema: {
        summary: 'Move units to the Deleted list, all or none',
        params,
        body: unitIdsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, params: { id }, body }, reply) => {
      await deleteUnits(db, caller, id, body.ids);
      return reply.code(204).send();
    }
  );

  app.post(
    '/properties/:id/units/restore',
    {
      schema: {
        summary: 'Restore deleted units, all or none',
        params,
        body: unitRestoresSchema,
        response: manyUnits,
      },
    },
    async ({ caller, params: { id }, body }) => ({
      items: await undeleteUnits(db, caller, id, body),
    })
  );

  app.get(
    '/units/:id',
    { schema: { summary: 'Read a unit', params, response: oneUnit } },
    ({ caller, params: { id } }) => readUnit(db, caller, id)
  );

  app.delete(
    '/units/:id',
    { schema: { summary: 'Move a unit to the Deleted list', params, response: NO_CONTENT } },
    async ({ caller, params: { id } }, reply) => {
      await deleteUnit(db, caller, id);
      return reply.code(204).send();
    }
  );

  app.post(
    '/units/:id/restore',
    {
      schema: { summary: 'Restore a deleted unit', params, body: relabelSchema, response: oneUnit },
    },
    ({ caller, params: { id }, body }) => undeleteUnit(db, caller, id, body.label)
  );

  app.delete(
    '/units/:id/terms/:date',
    {
      schema: {
        summary: 'Withdraw a scheduled change of terms',
        params: params.extend({ date: dayField }),
        response: oneUnit,
      },
    },
    ({ caller, params: { id, date } }) => withdrawChange(db, caller, id, date)
  );
};
