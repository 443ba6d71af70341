import { PUSH_EVENT, pushSchema } from '@landlord-tenant/domain';
import { sql } from 'kysely';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startSession } from '../src/accounts/sessions';
import { startServer, type RunningServer } from '../src/server';
import { PASSWORD, START, useServer } from './support/harness';
import { paymentFor } from './support/records';
import { rental } from './support/rentals';

const server = useServer();
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
const start = () => startServer({ ...server.storage, port: 0, host: '127.0.0.1' });

// Sockets connect to `near` and requests go to `far`, which on PostgreSQL is another server.
let near: RunningServer;
let far: RunningServer;
beforeAll(async () => {
  near = await start();
  far = onPostgres ? await start() : near;
});
afterAll(async () => {
  for (const running of new Set([near, far])) await running.close();
});

async function call({ token }, method: string, path: string, body = {}) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const reply = await fetch(far.url + path, { method, headers, body: JSON.stringify(body) });
  expect(reply.ok).toBe(true);
}

async function connect({ token }, { url } = near) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const pushes = [];
  socket.on(PUSH_EVENT, (push) => pushes.push(pushSchema.parse(push)));
  const closed = new Promise((resolve) => socket.on('disconnect', resolve));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject)
  );
  return { socket, pushes, closed };
}

const secondSession = ({ email }) =>
  server.client().ok.post('/auth/signin', { email, password: PASSWORD });
const receives = (device, count = 1) =>
  vi.waitFor(() => expect(device.pushes).toHaveLength(count), 20_000);

test('a push reaches each of its user’s devices, and no one else’s', async () => {
  const { owner, tenant, tenancy } = await rental(server);
  const devices = [await connect(owner), await connect(await secondSession(owner))];
  const tenantsPhone = await connect(tenant);
  await call(tenant, 'POST', '/rent-logs', paymentFor(tenancy, '2027-06-01'));
  await call(owner, 'POST', '/rent-logs', paymentFor(tenancy, '2027-07-01'));
  for (const device of [...devices, tenantsPhone]) await receives(device);
  expect(devices[0].pushes).toMatchObject([
    { kind: 'log_created', role: 'landlord', tenancy_id: tenancy.id },
  ]);
  expect(tenantsPhone.pushes).toMatchObject([{ role: 'tenant' }]);
});

test('a push reaches a user who has signed in hundreds of times', async () => {
  const { owner, tenant, tenancy } = await rental(server);
  await Promise.all(Array.from({ length: 300 }, () => startSession(server.db, owner.id, START)));
  const phone = await connect(owner);
  await call(tenant, 'POST', '/rent-logs', paymentFor(tenancy, '2027-06-01'));
  await receives(phone);
});

test('a socket needs a session', async () => {
  for (const token of [undefined, 'made-up', { not: 'text' }])
    await expect(connect({ token })).rejects.toThrow('no_session');
});

test('signing out closes that session’s socket, and deleting the account closes the rest', async () => {
  const { owner, tenant, tenancy } = await rental(server);
  const session = await secondSession(owner);
  const [phone, tablet] = [await connect(owner), await connect(session)];
  await call(owner, 'POST', '/auth/signout');
  expect(await phone.closed).toBe('io server disconnect');
  await call(tenant, 'POST', '/rent-logs', paymentFor(tenancy, '2027-06-01'));
  await receives(tablet);
  await call(session, 'DELETE', '/account');
  expect(await tablet.closed).toBe('io server disconnect');
});

test('a push for a user with no session goes to no one', async () => {
  const { owner, tenant, tenancy } = await rental(server);
  const phone = await connect(tenant);
  const session = await secondSession(owner);
  await server.db.deleteFrom('sessions').where('account_id', '=', session.profile.id).execute();
  await call(tenant, 'POST', '/rent-logs', paymentFor(tenancy, '2027-06-01'));
  await call(await secondSession(owner), 'POST', '/rent-logs', paymentFor(tenancy, '2027-07-01'));
  await receives(phone);
  expect(phone.pushes).toMatchObject([{ role: 'tenant' }]);
});

test('a server stops with sockets open, and lets their apps reconnect', async () => {
  const running = await start();
  const phone = await connect(await server.signUp(), running);
  await running.close();
  expect(await phone.closed).toBe('transport close');
});

test.runIf(onPostgres)('pushes cross between servers again after their link is cut', async () => {
  const listeners = sql`from pg_stat_activity where datname = current_database() and application_name = 'push-relay'`;
  const { owner, tenant, tenancy } = await rental(server);
  const phone = await connect(owner);
  await sql`select pg_terminate_backend(pid) ${listeners}`.execute(server.db);
  let year = 2030;
  await vi.waitFor(
    async () => {
      await call(tenant, 'POST', '/rent-logs', paymentFor(tenancy, `${year++}-01-01`));
      expect(phone.pushes).not.toEqual([]);
    },
    { timeout: 30_000, interval: 300 }
  );
});
