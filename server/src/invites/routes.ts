import {
  invitePreviewSchema,
  inviteQuerySchema,
  inviteSchema,
  newInviteSchema,
  pageOf,
  tenancyDetailSchema,
  typedCodeSchema,
} from '@landlord-tenant/domain';
import type { Routes } from '../http/context';
import { readTenancy } from '../tenancies/details';
import { createInvite, listInvites } from './issuing';
import { previewInvite, redeemInvite } from './linking';

export const inviteRoutes: Routes = async (app, services) => {
  const { db } = services;

  app.get(
    '/invites',
    {
      schema: {
        summary: 'Read a tenancy’s valid code, if it has one',
        querystring: inviteQuerySchema,
        response: { 200: pageOf(inviteSchema) },
      },
    },
    ({ caller, query }) => listInvites(db, caller, query.tenancy_id)
  );

  app.post(
    '/invites',
    {
      schema: {
        summary: 'Make a code, voiding the previous one',
        body: newInviteSchema,
        response: { 201: inviteSchema },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await createInvite(db, caller, body))
  );

  app.post(
    '/invites/preview',
    {
      schema: {
        summary: 'See what a code would link you to',
        body: typedCodeSchema,
        response: { 200: invitePreviewSchema },
      },
    },
    ({ caller, body, ip }) => previewInvite(services, caller, { ...body, address: ip })
  );

  app.post(
    '/invites/redeem',
    {
      schema: {
        summary: 'Link your account to a tenancy',
        body: typedCodeSchema,
        response: { 200: tenancyDetailSchema },
      },
    },
    async ({ caller, body, ip }) =>
      readTenancy(db, caller, await redeemInvite(services, caller, { ...body, address: ip }))
  );
};
