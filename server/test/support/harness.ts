import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { openDatabase } from '../../src/database/open';
import type { Database } from '../../src/database/tables';
import { buildApp } from '../../src/http/app';
import { MemoryPushGateway } from './memory-push';

export const PASSWORD = 'correct horse battery';

/** Where the clock stands at the start of every test. */
export const START = '2027-06-15T06:00:00.000Z';

async function onPostgres(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A data folder with its own SQLite file or, under TEST_DATABASE_URL, its own PostgreSQL database. */
export async function createStorage() {
  const dataDir = await mkdtemp(join(tmpdir(), 'landlord-tenant-test-'));
  await mkdir(join(dataDir, 'web'));
  const removeFolder = () => rm(dataDir, { recursive: true });
  if (!process.env.TEST_DATABASE_URL)
    return { dataDir, databaseUrl: undefined, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  const remove = () => onPostgres(`drop database ${name} with (force)`).then(removeFolder);
  return { dataDir, databaseUrl: url.href, remove };
}

export type Client = ReturnType<TestServer['client']>;
export type User = Awaited<ReturnType<TestServer['signUp']>>;

export class TestServer {
  storage!: Awaited<ReturnType<typeof createStorage>>;
  app!: Awaited<ReturnType<typeof buildApp>>;
  db!: Database;
  now = new Date(START);
  push = new MemoryPushGateway();

  get services() {
    return { db: this.db, clock: () => this.now, dataDir: this.storage.dataDir, push: this.push };
  }

  /** Takes a timestamp, or a day for 06:00 UTC on it. */
  setClock(moment: string) {
    this.now = new Date(moment.length === 10 ? `${moment}T06:00:00Z` : moment);
  }

  advanceMinutes(minutes: number) {
    this.now = new Date(this.now.getTime() + minutes * 60_000);
  }

  /** Given another server's storage, it acts as a second process. */
  async start(storage = this.storage) {
    this.storage = storage;
    this.db = await openDatabase(storage);
    this.app = await buildApp({
      ...this.services,
      webAppDir: join(storage.dataDir, 'web'),
    });
    return this;
  }

  async stop() {
    await this.app.close();
    await this.db.destroy();
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  /** Each call gives `{status, body, headers}`; those under `ok` expect success and give the body. */
  client(token?: string) {
    const send = async (method, url: string, payload?, headers = {}) => {
      const authorization = token ? { authorization: `Bearer ${token}` } : {};
      const reply = await this.app.inject({
        method,
        url,
        payload,
        headers: { ...authorization, ...headers },
      });
      const isJson = String(reply.headers['content-type']).startsWith('application/json');
      const body = isJson && reply.body ? reply.json() : reply.rawPayload;
      return { status: reply.statusCode, headers: reply.headers, body };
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

/** One server for a test file. Tests keep apart by signing up their own accounts. */
export function useServer() {
  const server = new TestServer();
  beforeAll(async () => {
    await server.start(await createStorage());
  });
  beforeEach(() => server.setClock(START));
  afterAll(async () => {
    await server.stop();
    await server.storage.remove();
  });
  return server;
}

/** For `toMatchObject` on a reply. */
export const refused = (status: number, code?: string, field?: string) => ({
  status,
  body: {
    error: {
      code: code ?? expect.any(String),
      message: expect.any(String),
      ...(field && { fields: { [field]: expect.any(String) } }),
    },
  },
});
