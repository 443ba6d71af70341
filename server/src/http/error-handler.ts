import { Refusal } from '@landlord-tenant/domain';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { notFound, RequestFailure } from './failures';

const REFUSAL_STATUS = { invalid: 400, conflict: 409, too_large: 413 } as const;

/** A wholly wrong batch is answered with its first faults, not with thousands. */
const MOST_FIELDS_NAMED = 100;

const FRAMEWORK_FAILURES: Record<string, [code: string, message: string]> = {
  FST_ERR_CTP_BODY_TOO_LARGE: ['too_large', 'A request can hold at most 2 MB of JSON.'],
  FST_ERR_CTP_INVALID_JSON_BODY: ['invalid', 'The request is not valid JSON.'],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: ['wrong_type', 'Send the request as application/json.'],
};

function invalidInput(issues: z.core.$ZodIssue[]): RequestFailure {
  const fields = new Map<string, string>();
  for (const { path, message } of issues.slice(0, MOST_FIELDS_NAMED)) {
    const name = path.join('.');
    if (name && !fields.has(name)) fields.set(name, message);
  }
  const overLimit = issues.find((issue) => issue.code === 'too_big' && issue.origin === 'array');
  const { message = 'The request is not valid.' } = overLimit ?? issues[0] ?? {};
  const [status, code] = overLimit ? [413, 'too_large'] : [400, 'invalid'];
  return new RequestFailure(status, code, message, Object.fromEntries(fields));
}

/** An absent body is an empty one, which passes wherever every field is optional. */
export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    return { error: httpPart === 'params' ? notFound('record') : invalidInput(error.issues) };
  };

function asFailure(error: FastifyError): RequestFailure {
  if (error instanceof RequestFailure) return error;
  if (error instanceof Refusal) {
    return new RequestFailure(REFUSAL_STATUS[error.kind], error.code, error.message, error.fields);
  }
  if (error.statusCode && error.statusCode < 500) {
    const [code, message] = FRAMEWORK_FAILURES[error.code] ?? ['invalid', error.message];
    return new RequestFailure(error.statusCode, code, message);
  }
  return new RequestFailure(500, 'server_error', 'The server could not do that. Try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fields = {} } = asFailure(error);
  // Only the stack: a database error's other fields can quote the row that it was given.
  if (status >= 500) request.log.error({ route: request.routeOptions.url }, error.stack);
  const named = Object.keys(fields).length > 0 ? fields : undefined;
  reply.code(status).send({ error: { code, message, fields: named } });
}
