import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { PropertyAccess } from '../access/standing';
import type { Database } from '../database/tables';
import { isUnchanged } from '../http/etags';
import { readProperty } from './reading';

const CACHE_BYTES = 24 * 1024 * 1024;

/** The latest reply for each property. Its version is checked against the database on every use. */
const replies = new LRUCache<string, { version: string; json: Buffer }>({
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ json }) => json.length,
});

/** What an owner reads depends only on the revision and the day, so it is built once for each. */
export async function sendOwnersProperty(
  db: Database,
  request: FastifyRequest,
  reply: FastifyReply,
  access: PropertyAccess
): Promise<void> {
  const { id, revision } = access.property;
  const version = `${revision}.${access.today}`;
  if (isUnchanged(request, reply, version)) return reply.code(304).send();

  let cached = replies.get(id);
  if (cached?.version !== version) {
    const json = Buffer.from(JSON.stringify(await readProperty(db, request.caller, access)));
    cached = { version, json };
    replies.set(id, cached);
  }
  return reply.type('application/json; charset=utf-8').send(cached.json);
}
