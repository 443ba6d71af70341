import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { version as release } from '../../../package.json';
import { isUnchanged } from './etags';

const CACHE_BYTES = 16 * 1024 * 1024;
const CACHED_REPLIES = 1000;

/** The latest reply to each account at each address. */
const replies = new LRUCache<string, { version: string; json: Buffer }>({
  max: CACHED_REPLIES,
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ json }) => json.length,
});

/**
 * Builds a reply once for each version, and not at all for a client that holds it. The version is
 * read from the database first, on every request, so a write by any process is seen at once.
 */
export async function sendVersioned(
  request: FastifyRequest,
  reply: FastifyReply,
  version: string,
  buildJson: () => Promise<string>
): Promise<void> {
  // Another release may word or shape the same records differently.
  if (isUnchanged(request, reply, `${release}.${version}`)) return reply.code(304).send();

  const key = `${request.caller.id} ${request.url}`;
  let cached = replies.get(key);
  if (cached?.version !== version) {
    cached = { version, json: Buffer.from(await buildJson()) };
    replies.set(key, cached);
  }
  return reply.type('application/json; charset=utf-8').send(cached.json);
}
