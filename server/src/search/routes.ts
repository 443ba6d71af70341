import { pageOf, searchHitSchema, searchQuerySchema } from '@landlord-tenant/domain';
import type { Routes } from '../http/context';
import { findUnits } from './find-units';

export const searchRoutes: Routes = async (app, { db }) => {
  app.get(
    '/search',
    {
      schema: {
        summary: 'Find your units by label or by tenant',
        querystring: searchQuerySchema,
        response: { 200: pageOf(searchHitSchema) },
      },
    },
    ({ caller, query }) => findUnits(db, caller, query)
  );
};
