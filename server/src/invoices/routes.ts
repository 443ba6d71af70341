import {
  invoiceQuerySchema,
  invoiceSchema,
  newInvoiceSchema,
  pageOf,
} from '@landlord-tenant/domain';
import type { Routes } from '../http/context';
import { idParams } from '../http/schemas';
import { sendTenancyList } from '../tenancies/cached-lists';
import { generateInvoice } from './drafting';
import { issueInvoice } from './issuing';
import { listInvoices, readInvoice } from './reading';

const ONE_INVOICE = { params: idParams, response: { 200: invoiceSchema } };

export const invoiceRoutes: Routes = async (app, services) => {
  const { db } = services;

  app.get(
    '/invoices',
    {
      schema: {
        summary: 'List invoices, latest period first',
        querystring: invoiceQuerySchema,
        response: { 200: pageOf(invoiceSchema) },
      },
    },
    (request, reply) =>
      sendTenancyList(db, request, reply, () => listInvoices(db, request.caller, request.query))
  );

  app.post(
    '/invoices',
    {
      schema: {
        summary: 'Generate the invoice for a period',
        body: newInvoiceSchema,
        response: { 201: invoiceSchema },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await generateInvoice(db, caller, body))
  );

  app.get(
    '/invoices/:id',
    { schema: { ...ONE_INVOICE, summary: 'Read an invoice' } },
    ({ caller, params }) => readInvoice(db, caller, params.id)
  );

  app.post(
    '/invoices/:id/issue',
    { schema: { ...ONE_INVOICE, summary: 'Mark a draft issued' } },
    ({ caller, params }) => issueInvoice(services, caller, params.id)
  );
};
