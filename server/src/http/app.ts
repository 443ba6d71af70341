import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { errorReplySchema, LIMITS } from '@landlord-tenant/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from '../accounts/routes';
import { identifyCaller } from '../accounts/sessions';
import { deletedRoutes } from '../deleted/routes';
import { fileRoutes } from '../files/routes';
import { inviteRoutes } from '../invites/routes';
import { invoiceRoutes } from '../invoices/routes';
import { notificationRoutes } from '../notifications/routes';
import { propertyRoutes } from '../properties/routes';
import { reminderRoutes } from '../reminders/routes';
import { rentLogRoutes } from '../rent-logs/routes';
import { searchRoutes } from '../search/routes';
import type { Settings } from '../settings';
import { tenancyRoutes } from '../tenancies/routes';
import { unitRoutes } from '../units/routes';
import type { Routes, Services } from './context';
import { sendError } from './error-handler';
import { skipUnchangedJson } from './etags';
import { notFound } from './failures';
import { LOGGING } from './logging';
import { addSecurityHeaders } from './security-headers';
import { serviceRoutes } from './service-routes';
import { validateWithZod } from './validation';
import { webAppRoutes } from './web-app';

const SUBJECTS: Routes[] = [
  serviceRoutes,
  accountRoutes,
  propertyRoutes,
  unitRoutes,
  tenancyRoutes,
  deletedRoutes,
  searchRoutes,
  inviteRoutes,
  rentLogRoutes,
  invoiceRoutes,
  fileRoutes,
  notificationRoutes,
  reminderRoutes,
];

/** Time enough for the largest upload over the poorest connection. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

export interface AppOptions extends Services, Pick<Settings, 'certificate' | 'trustedProxies'> {
  webAppDir: string;
}

/** Many clients label a request as JSON even when it has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text ? parseJson(request, text, done) : done(null, undefined))
  );
}

/** Builds the app without listening, so that tests can inject requests. */
export async function buildApp({
  webAppDir,
  certificate,
  trustedProxies,
  ...services
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    https: certificate ?? null,
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: LIMITS.jsonBytes,
    logger: LOGGING,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  app.addHook('onRequest', addSecurityHeaders);
  acceptEmptyJson(app);

  // Sessions are bearer tokens, never cookies, so another origin's page has nothing to ride on.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag'],
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rental records API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: ({ schema, ...route }) => {
      const response = { ...(schema?.response ?? {}), default: errorReplySchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });

  await app.register(async (api) => {
    api.decorateRequest('caller');
    api.addHook('onRequest', async (request) => {
      const isOpen = request.routeOptions.schema?.security?.length === 0;
      if (!isOpen) request.caller = await identifyCaller(services, request.headers.authorization);
    });
    api.addHook('onSend', skipUnchangedJson);
    for (const routes of SUBJECTS) await api.register(routes, services);
  });
  await app.register(webAppRoutes, { root: webAppDir });
  return app;
}
