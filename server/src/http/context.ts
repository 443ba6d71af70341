import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../database/tables';
import type { PushGateway } from '../notifications/push-gateway';

export type Clock = () => Date;

/** What the routes are given to work with. */
export interface Services {
  db: Database;
  clock: Clock;
  dataDir: string;
  push: PushGateway;
}

export type Routes = FastifyPluginAsyncZod<Services>;

/** The signed-in account behind a request. */
export interface Caller {
  id: string;
  timeZone: string;
  /** When the request arrived, as an ISO timestamp: one instant for all that it does. */
  now: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Unset on an open route. */
    caller: Caller;
  }
}

/** Spread into a route's schema to let it be called without a session. */
export const OPEN_TO_ALL = { security: [] };
