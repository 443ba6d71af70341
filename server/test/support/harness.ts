import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished } from 'vitest';
import { openDatabase } from '../../src/database/open';
import type { Database } from '../../src/database/tables';
import { buildApp } from '../../src/http/app';
import { Api, type Call } from './api';
import { MemoryPushGateway } from './memory-push';
import { startTwin } from './twin';

export { PASSWORD, type Client, type User } from './api';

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

/** Storage that is removed when the test ends. */
export async function freshStorage() {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  return storage;
}

/** Under TEST_PROCESSES=2, every second request goes to another process. */
export class TestServer extends Api {
  storage!: Awaited<ReturnType<typeof createStorage>>;
  app!: Awaited<ReturnType<typeof buildApp>>;
  db!: Database;
  now = new Date(START);
  push = new MemoryPushGateway();
  private twin?: Awaited<ReturnType<typeof startTwin>>;
  private calls = 0;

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
    if (process.env.TEST_PROCESSES === '2') this.twin = await startTwin(this);
    return this;
  }

  async stop() {
    await this.twin?.stop();
    await this.app.close();
    await this.db.destroy();
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  protected deliver(call: Call) {
    return this.twin && this.calls++ % 2 ? this.twin.deliver(call) : this.app.inject(call);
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
