import { errorReplySchema } from '@landlord-tenant/domain';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import * as z from 'zod';
import { SERVER_URL } from '../config/server';
import { noteServerAnswered, recheckConnection } from './connection';
import { Failure } from './failure';
import { currentSession, endSession } from './session';

const TIMEOUT_MS = 15_000;

export const client = create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS });

type Method = 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';

/** The schema for a reply whose body does not matter. */
export const noReply = z.unknown();

export function authHeaders(): Record<string, string> {
  const token = currentSession.get()?.token;
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function toFailure(error: unknown): Failure {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) {
    recheckConnection();
    return new Failure('unreachable', 'The server can’t be reached. Check your connection.');
  }
  const { status, data } = response;
  const refusal = errorReplySchema.safeParse(data).data?.error;
  // An error in another shape comes from something in between, such as a proxy.
  if (!refusal)
    return new Failure('server_trouble', 'The server had a problem. Try again.', status);
  const code = status < 500 && status !== 408 ? refusal.code : 'server_trouble';
  return new Failure(code, refusal.message, status, refusal.fields);
}

/** Calls the server as the signed-in account and checks the reply. Throws only a `Failure`. */
export async function request<Reply>(
  schema: z.ZodType<Reply>,
  method: Method,
  url: string,
  options: AxiosRequestConfig = {}
): Promise<Reply> {
  const token = currentSession.get()?.token;
  const sameSession = (): boolean => currentSession.get()?.token === token;

  // Without a body, axios on a phone would still announce a form, which the server refuses.
  const contentType = options.data === undefined ? { 'Content-Type': false } : {};
  const headers = { ...authHeaders(), ...contentType, ...options.headers };
  const response = await client.request({ ...options, method, url, headers }).catch((error) => {
    const failure = toFailure(error);
    if (failure.status === 401 && !failure.transient && token && sameSession()) void endSession();
    throw failure;
  });
  noteServerAnswered();
  if (!sameSession()) throw new Failure('signed_out', 'Sign in to continue.', 401);

  const reply = schema.safeParse(response.data);
  if (reply.success) return reply.data;
  throw new Failure('server_trouble', 'The server’s answer could not be read. Try again.');
}
