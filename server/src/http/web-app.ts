import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './failures';
import { WEB_APP_POLICY } from './security-headers';

const BASE = '/app';

/** The bundler puts a hash of the content in these files' names. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export async function webAppRoutes(
  app: FastifyInstance,
  { root }: { root: string }
): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect(`${BASE}/`));

  await app.register(
    async (web) => {
      web.addHook('onRequest', async (_request, reply) => {
        reply.header('content-security-policy', WEB_APP_POLICY);
      });
      await web.register(fastifyStatic, {
        root,
        dotfiles: 'ignore',
        cacheControl: false,
        setHeaders: (response, path) =>
          response.setHeader(
            'cache-control',
            HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'
          ),
      });
      // An address that is no file is one of the app's screens.
      web.setNotFoundHandler((request, reply) => {
        if (extname(request.url.split('?')[0] ?? '')) throw notFound('file');
        return reply.sendFile('index.html');
      });
    },
    { prefix: BASE }
  );
}
