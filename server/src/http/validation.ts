import { LIMITS } from '@landlord-tenant/domain';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { notFound, RequestFailure } from './failures';

/** A wholly wrong batch is answered with its first faults, not with thousands. */
const MOST_FIELDS_NAMED = 100;

/** One more than any list in a request may hold. */
const LONGEST_LIST_JUDGED = LIMITS.unitsInProperty + 1;

/** zod judges every item before a list's length, and 2 MB can hold a million bad ones. */
function shortenLists(input: object): void {
  for (const value of Object.values(input)) {
    if (Array.isArray(value)) value.splice(LONGEST_LIST_JUDGED);
  }
}

export function invalidInput(issues: z.core.$ZodIssue[]): RequestFailure {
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
    if (typeof input === 'object' && input) shortenLists(input);
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    return { error: httpPart === 'params' ? notFound('record') : invalidInput(error.issues) };
  };
