import {
  logRejectionSchema,
  newRentLogSchema,
  pageOf,
  rentLogChangesSchema,
  rentLogQuerySchema,
  rentLogSchema,
} from '@landlord-tenant/domain';
import type { Routes } from '../http/context';
import { idParams } from '../http/schemas';
import { sendTenancyList } from '../tenancies/cached-lists';
import { listLogs, readLog } from './reading';
import { reviewLog } from './reviewing';
import { createLog, resubmitLog } from './submitting';

const ONE_LOG = { params: idParams, response: { 200: rentLogSchema } };

export const rentLogRoutes: Routes = async (app, services) => {
  const { db } = services;

  app.get(
    '/rent-logs',
    {
      schema: {
        summary: 'List rent logs, latest period first',
        querystring: rentLogQuerySchema,
        response: { 200: pageOf(rentLogSchema) },
      },
      serializerCompiler: () => JSON.stringify,
    },
    (request, reply) =>
      sendTenancyList(db, request, reply, () => listLogs(db, request.caller, request.query))
  );

  app.post(
    '/rent-logs',
    {
      schema: {
        summary: 'Log a payment, or correct a confirmed log',
        body: newRentLogSchema,
        response: { 201: rentLogSchema },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await createLog(services, caller, body))
  );

  app.get(
    '/rent-logs/:id',
    { schema: { ...ONE_LOG, summary: 'Read a rent log' } },
    ({ caller, params }) => readLog(db, caller, params.id)
  );

  app.patch(
    '/rent-logs/:id',
    { schema: { ...ONE_LOG, summary: 'Resubmit a rejected log', body: rentLogChangesSchema } },
    ({ caller, params, body }) => resubmitLog(services, caller, params.id, body)
  );

  app.post(
    '/rent-logs/:id/confirm',
    { schema: { ...ONE_LOG, summary: 'Confirm a pending log' } },
    ({ caller, params }) => reviewLog(services, caller, params.id, { status: 'confirmed' })
  );

  app.post(
    '/rent-logs/:id/reject',
    { schema: { ...ONE_LOG, summary: 'Reject a pending log', body: logRejectionSchema } },
    ({ caller, params, body }) =>
      reviewLog(services, caller, params.id, { status: 'rejected', reject_reason: body.reason })
  );
};
