import { Refusal } from '@landlord-tenant/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { notFound, RequestFailure } from './failures';
import { asOutage } from './outages';

const REFUSAL_STATUS = { invalid: 400, conflict: 409, too_large: 413 } as const;

const FRAMEWORK_FAILURES: Record<string, [code: string, message: string]> = {
  FST_ERR_CTP_BODY_TOO_LARGE: ['too_large', 'A request can hold at most 2 MB of JSON.'],
  FST_ERR_CTP_INVALID_JSON_BODY: ['invalid', 'The request is not valid JSON.'],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: ['wrong_type', 'Send the request as application/json.'],
};

/** A write that points at something just deleted, such as the caller's own account. */
const BROKEN_FOREIGN_KEY = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];

function asFailure(error: FastifyError): RequestFailure {
  if (error instanceof RequestFailure) return error;
  if (error instanceof Refusal) {
    return new RequestFailure(REFUSAL_STATUS[error.kind], error.code, error.message, error.fields);
  }
  if (BROKEN_FOREIGN_KEY.includes(error.code)) return notFound('record');
  if (error.statusCode && error.statusCode < 500) {
    const [code, message] = FRAMEWORK_FAILURES[error.code] ?? ['invalid', error.message];
    return new RequestFailure(error.statusCode, code, message);
  }
  return (
    asOutage(error) ??
    new RequestFailure(500, 'server_error', 'The server could not do that. Try again.')
  );
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fields = {} } = asFailure(error);
  // Only the stack: a database error's other fields can quote the row that it was given.
  if (status >= 500) request.log.error({ route: request.routeOptions.url }, error.stack);
  const named = Object.keys(fields).length > 0 ? fields : undefined;
  reply.code(status).send({ error: { code, message, fields: named } });
}
