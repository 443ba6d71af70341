import { idField } from '@landlord-tenant/domain';
import * as z from 'zod';

export const idParams = z.object({ id: idField });

/** The response of a route that has nothing to return: `reply.code(204).send()`. */
export const NO_CONTENT = { 204: z.undefined().describe('Done') };
