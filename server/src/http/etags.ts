import { createHash } from 'node:crypto';
import type { FastifyReply, FastifyRequest, onSendHookHandler } from 'fastify';

/** Tags the reply with a version of its content, and says whether the client already holds it. */
export function isUnchanged(
  request: FastifyRequest,
  reply: FastifyReply,
  version: string
): boolean {
  const tag = `"${version}"`;
  // Weak, since the same content may be sent compressed or plain.
  reply.header('etag', `W/${tag}`).header('cache-control', 'private, no-cache');
  return request.headers['if-none-match']?.includes(tag) ?? false;
}

/** Answers 304 to a read of unchanged JSON, where the route has no cheaper tag of its own. */
export const skipUnchangedJson: onSendHookHandler = (request, reply, payload, done) => {
  const isRead = request.method === 'GET' && reply.statusCode === 200;
  if (!isRead || typeof payload !== 'string' || reply.hasHeader('etag')) return done(null, payload);
  const hash = createHash('sha1').update(payload).digest('base64url');
  if (!isUnchanged(request, reply, hash)) return done(null, payload);
  reply.code(304);
  done(null, null);
};
