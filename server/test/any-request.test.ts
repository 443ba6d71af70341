import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fullAccount } from './support/full-account';
import { requestsFor, type Known } from './support/generated-requests';
import { PASSWORD, useServer, type Client } from './support/harness';
import { upload } from './support/rentals';

const PER_ROUTE = Number(process.env.TEST_REQUESTS ?? 50);
/** Requests change what they are sent to, so they get new records now and then. */
const PER_ACCOUNT = 50;

const server = useServer();

async function readOperations() {
  const { paths } = await server.client().ok.get('/openapi.json');
  return Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => ({ path, method, operation: paths[path][method] }))
  );
}

const send = (caller: Client, { method, url, body }) =>
  caller.send(method.toUpperCase(), url, body, { 'content-type': 'application/json' });

async function knownAccount() {
  const { owner, tenant, code, records } = await fullAccount(server);
  const ids = Object.fromEntries(
    Object.entries(records).map(([kind, list]) => [kind, list.map(({ id }) => id)])
  );
  const known: Known = {
    ...ids,
    properties: [...ids.properties, ...Array(3).fill(ids.properties[0])],
    version: [1, 1, 1, 2],
    id: [...ids.units, ...ids.units, ...Object.values(ids).flat()],
    copy_of: ids.properties,
    unit_id: ids.units,
    parent_unit_id: ids.units,
    tenancy_id: ids.tenancies,
    corrects_log_id: ids['rent-logs'],
    parent_id: [ids.units[0], ids.tenancies[0], ids['rent-logs'].at(-1)],
    cursor: [[], ['a'], ['a', 'b'], ['\ud800', '1', 'c'], [1, 2]].map((position) =>
      Buffer.from(JSON.stringify(position)).toString('base64url')
    ),
    date: ['2027-09-01'],
    code: [code],
    email: [owner.email, `new.${owner.email}`],
    password: [PASSWORD],
    currency: ['NPR', 'jpy'],
    time_zone: ['Asia/Kathmandu', 'Pacific/Kiritimati'],
    floor_label: ['Ground', '2', null],
  };
  return { known, callers: [owner, owner, owner, tenant] };
}

test(
  'no request made from the API description gets a 500',
  { timeout: PER_ROUTE * 6000 },
  async () => {
    const operations = await readOperations();
    const faults: string[] = [];
    const neverAccepted = new Set(operations.map(({ method, path }) => `${method} ${path}`));
    let account = await knownAccount();

    for (let seed = 0; seed < PER_ROUTE / PER_ACCOUNT; seed++) {
      for (const { path, method, operation } of operations) {
        const requests = requestsFor(path, operation, account.known);
        const sample = fc.sample(requests, { seed, numRuns: PER_ACCOUNT, unbiased: true });
        for (const [index, { url, body }] of sample.entries()) {
          const caller = account.callers[index % account.callers.length];
          const { status } = await send(caller, { method, url, body });
          if (status >= 500) faults.push(`${method} ${url} ${body}`);
          if (status < 300) neverAccepted.delete(`${method} ${path}`);
        }
        if (method === 'get') continue;
        // What was accepted must also be readable.
        for (const list of [
          'properties',
          'tenancies',
          'rent-logs',
          'invoices',
          'reminders/schedule',
        ]) {
          const { status } = await account.callers[0].get(`/${list}`);
          if (status >= 500) faults.push(`get /${list} after ${method} ${path}, seed ${seed}`);
        }
        server.advanceMinutes(15);
        account = await knownAccount();
      }
    }
    expect(faults).toEqual([]);
    expect(neverAccepted.size, `never past its checks: ${[...neverAccepted]}`).toBeLessThan(6);
  }
);

test('nor does one among many that are sent at once', { timeout: PER_ROUTE * 6000 }, async () => {
  const operations = await readOperations();
  for (let seed = 0; seed < PER_ROUTE / 10; seed++) {
    const { known, callers } = await knownAccount();
    // Signing out, which would turn the rest away, has had its turn above.
    const requests = operations
      .filter(({ path }) => !path.startsWith('/auth') && (seed % 2 || path !== '/account'))
      .map(({ path, method, operation }) =>
        requestsFor(path, operation, known).map((request) => ({ method, ...request }))
      );
    const sample = fc.sample(fc.oneof(...requests), { seed, numRuns: 200, unbiased: true });
    const replies = await Promise.all(
      sample.map((request, index) => send(callers[index % callers.length], request))
    );
    expect(sample.filter((_, index) => replies[index].status >= 500)).toEqual([]);
    server.advanceMinutes(15);
  }
});

test('no upload form gets a 500', async () => {
  const { known, callers } = await knownAccount();
  const form = {
    type: 'object',
    required: ['parent_type', 'parent_id'],
    properties: {
      parent_type: { enum: ['unit', 'tenancy', 'rent_log'] },
      parent_id: { type: 'string', format: 'uuid' },
      id: { type: 'string', format: 'uuid' },
      shared_with_tenant: { type: 'boolean' },
      name: { type: 'string' },
      fileName: { type: 'string' },
    },
  };
  const requestBody = { content: { 'application/json': { schema: form } } };
  const statuses = new Set();
  const sample = fc.sample(requestsFor('/files', { requestBody }, known), {
    seed: 1,
    numRuns: PER_ROUTE * 2,
  });
  for (const [index, { body }] of sample.entries()) {
    const { parent_type, parent_id: id, ...fields } = { ...JSON.parse(body) };
    const { status } = await upload(callers[index % callers.length], parent_type, { id }, fields);
    expect(status, body).toBeLessThan(500);
    statuses.add(status);
  }
  expect(statuses).toContain(201);
});
