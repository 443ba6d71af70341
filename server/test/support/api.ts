import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

export const PASSWORD = 'correct horse battery';

export type Client = ReturnType<Api['client']>;
export type User = Awaited<ReturnType<Api['signUp']>>;

export interface Call {
  method;
  url: string;
  payload?;
  headers: Record<string, string>;
}

export interface Answer {
  statusCode: number;
  headers;
  rawPayload: Buffer;
}

/** Calls to a server, however it is reached. */
export abstract class Api {
  protected abstract deliver(call: Call): Promise<Answer>;

  /** Each call gives `{status, body, headers}`; those under `ok` expect success and give the body. */
  client(token?: string) {
    const send = async (method, url: string, payload?, extra = {}) => {
      const authorization = token ? { authorization: `Bearer ${token}` } : {};
      const call = { method, url, payload, headers: { ...authorization, ...extra } };
      const { statusCode, headers, rawPayload } = await this.deliver(call);
      const isJson = String(headers['content-type']).startsWith('application/json');
      const body = isJson && rawPayload.length > 0 ? JSON.parse(String(rawPayload)) : rawPayload;
      return { status: statusCode, headers, body };
    };
    const succeed = async (method, url: string, payload?) => {
      const { status, body } = await send(method, url, payload);
      expect(status, `${method} ${url}: ${JSON.stringify(body.error)}`).toBeLessThan(300);
      return body;
    };
    const verbs = <Reply>(call: (method, url: string, payload?) => Reply) => ({
      get: (url: string) => call('GET', url),
      post: (url: string, payload?) => call('POST', url, payload),
      patch: (url: string, payload?) => call('PATCH', url, payload),
      delete: (url: string) => call('DELETE', url),
    });
    return { ...verbs(send), send, ok: verbs(succeed) };
  }

  async signUp(details = {}) {
    const { token, profile } = await this.client().ok.post('/auth/signup', {
      email: `${randomUUID()}@example.com`,
      password: PASSWORD,
      display_name: 'Asha Rai',
      ...details,
    });
    return {
      ...this.client(token),
      token,
      id: profile.id as string,
      email: profile.email as string,
    };
  }
}

export async function fetchAnswer(origin: string, { method, url, payload, headers }: Call) {
  const isJson = typeof payload === 'object' && !(payload instanceof FormData);
  const reply = await fetch(origin + url, {
    method,
    body: isJson ? JSON.stringify(payload) : payload,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    redirect: 'manual',
  });
  return {
    statusCode: reply.status,
    headers: Object.fromEntries(reply.headers),
    rawPayload: Buffer.from(await reply.arrayBuffer()),
  };
}
