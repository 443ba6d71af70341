import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PASSWORD, useServer } from './support/harness';
import { flat, linkedTenant, paymentFor, tenancyOn } from './support/records';
import { rental, uploaded, uploadForm } from './support/rentals';

const server = useServer();

/**
 * Every record belongs to one tenancy, of `tenant`. `former` had the unit before it. The scene is
 * also played after that tenancy has ended, with its tenant as `left` and a new one as `next`.
 */
const PEOPLE = ['owner', 'tenant', 'former', 'left', 'next', 'stranger', 'nobody'] as const;

async function buildScene(hasEnded: boolean) {
  const {
    owner,
    tenant: former,
    tenancy: past,
    unit,
    property,
    url,
    ...act
  } = await rental(server, {}, { dates: { start_date: '2026-01-01' } });
  await act.end(past, '2026-12-31');
  const tenancy = await act.letOut(unit, {
    tenant_name: 'Secret Name',
    id_note: 'Secret passport',
  });
  const tenant = await linkedTenant(server, owner, tenancy);
  const pay = (start) =>
    tenant.ok.post('/rent-logs', paymentFor(tenancy, start, { note: 'Secret note' }));
  const [pending, rejected] = [await pay('2027-01-01'), await pay('2027-02-01')];
  await owner.ok.post(`/rent-logs/${rejected.id}/reject`, { reason: 'Short' });
  const invoice = await owner.ok.post('/invoices', {
    tenancy_id: tenancy.id,
    period_start: '2027-01-01',
  });
  await owner.ok.post(`/invoices/${invoice.id}/issue`);
  const file = await uploaded(owner, 'tenancy', tenancy, { shared_with_tenant: true });
  const receipt = await uploaded(tenant, 'rent_log', pending);
  const [spare, binned, unlinked] = (await act.add(flat('Spare'), flat('Binned'), flat('Unlinked')))
    .body.items;
  await owner.ok.delete(`/units/${binned.id}`);
  const mistake = await act.letOut(unlinked);
  const { code } = await owner.ok.post('/invites', { tenancy_id: mistake.id });
  const binnedProperty = await owner.ok.post('/properties', { name: 'Binned' });
  await owner.ok.delete(`/properties/${binnedProperty.id}`);
  const records = {
    property,
    url,
    unit,
    tenancy,
    pending,
    rejected,
    invoice,
    file,
    receipt,
    spare,
    binned,
    binnedProperty,
    mistake,
    code,
    email: owner.email,
  };
  if (!hasEnded)
    return {
      ...records,
      people: { owner, tenant, former, stranger: await server.signUp(), nobody: server.client() },
    };
  await act.end(tenancy);
  const next = await linkedTenant(
    server,
    owner,
    await act.letOut(unit, { start_date: '2027-07-01' })
  );
  return { ...records, people: { left: tenant, next } };
}

type Scene = Awaited<ReturnType<typeof buildScene>>;

// Statuses in the order of PEOPLE. Every success is written as 200.
const ANYONE = '200 200 200 200 200 200 200';
const SIGNED_IN = '200 200 200 200 200 200 401';
const READS_UNIT = '200 200 200 200 200 404 401';
const CHANGES_UNIT = '200 403 403 403 403 404 401';
const READS_TENANCY = '200 200 404 200 404 404 401';
const ADDS_TO_TENANCY = '200 200 404 403 404 404 401';
const CHANGES_TENANCY = '200 403 404 403 404 404 401';
const TENANT_ALONE = '403 200 404 403 404 404 401';
const OWNER_ALONE = '200 404 404 404 404 404 401';

/** For when the owner passes the guard, and a rule then says no. */
const ownerGets = (status: number, row: string) => `${status}${row.slice(3)}`;

const at = (path: string) => (): [string] => [path];

const TABLE: [
  route: string,
  statuses: string,
  request: (scene: Scene) => [url: string, body?: unknown],
][] = [
  ['GET /health', ANYONE, at('/health')],
  ['GET /openapi.json', ANYONE, at('/openapi.json')],
  [
    'POST /auth/signup',
    ANYONE,
    () => [
      '/auth/signup',
      { email: `${randomUUID()}@example.com`, password: PASSWORD, display_name: 'New' },
    ],
  ],
  ['POST /auth/signin', ANYONE, ({ email }) => ['/auth/signin', { email, password: PASSWORD }]],
  ['POST /auth/signout', SIGNED_IN, at('/auth/signout')],
  ['GET /profile', SIGNED_IN, at('/profile')],
  ['PATCH /profile', SIGNED_IN, () => ['/profile', { active_role: 'tenant' }]],
  ['GET /account/summary', SIGNED_IN, at('/account/summary')],
  ['DELETE /account', SIGNED_IN, at('/account')],

  ['GET /properties', SIGNED_IN, at('/properties')],
  ['POST /properties', SIGNED_IN, () => ['/properties', { name: 'New' }]],
  [
    'POST /properties',
    CHANGES_UNIT,
    (s) => ['/properties', { name: 'Copy', copy_of: s.property.id }],
  ],
  ['GET /properties/{id}', READS_UNIT, (s) => [s.url]],
  ['PATCH /properties/{id}', CHANGES_UNIT, (s) => [s.url, { name: 'Renamed' }]],
  ['DELETE /properties/{id}', ownerGets(409, CHANGES_UNIT), (s) => [s.url]],
  [
    'POST /properties/{id}/restore',
    OWNER_ALONE,
    (s) => [`/properties/${s.binnedProperty.id}/restore`],
  ],
  [
    'POST /properties/{id}/units',
    CHANGES_UNIT,
    (s) => [`${s.url}/units`, { units: [flat('New')] }],
  ],
  [
    'PATCH /properties/{id}/units',
    CHANGES_UNIT,
    (s) => [`${s.url}/units`, { units: [{ id: s.unit.id, version: 1, label: 'New' }] }],
  ],
  [
    'POST /properties/{id}/units/delete',
    CHANGES_UNIT,
    (s) => [`${s.url}/units/delete`, { ids: [s.spare.id] }],
  ],
  [
    'POST /properties/{id}/units/restore',
    CHANGES_UNIT,
    (s) => [`${s.url}/units/restore`, { units: [{ id: s.binned.id }] }],
  ],
  ['GET /units/{id}', READS_UNIT, (s) => [`/units/${s.unit.id}`]],
  ['GET /units/{id}', OWNER_ALONE, (s) => [`/units/${s.spare.id}`]],
  ['DELETE /units/{id}', ownerGets(409, CHANGES_UNIT), (s) => [`/units/${s.unit.id}`]],
  [
    'DELETE /units/{id}/terms/{date}',
    ownerGets(409, CHANGES_UNIT),
    (s) => [`/units/${s.unit.id}/terms/2028-01-01`],
  ],
  ['POST /units/{id}/restore', OWNER_ALONE, (s) => [`/units/${s.binned.id}/restore`]],
  ['GET /search', SIGNED_IN, at('/search?q=flat')],
  ['GET /deleted', SIGNED_IN, at('/deleted')],
  [
    'DELETE /deleted/properties/{id}',
    OWNER_ALONE,
    (s) => [`/deleted/properties/${s.binnedProperty.id}`],
  ],
  ['DELETE /deleted/units/{id}', OWNER_ALONE, (s) => [`/deleted/units/${s.binned.id}`]],

  ['GET /tenancies', SIGNED_IN, at('/tenancies')],
  ['POST /tenancies', ownerGets(409, CHANGES_UNIT), (s) => ['/tenancies', tenancyOn(s.unit)]],
  ['GET /tenancies/{id}', READS_TENANCY, (s) => [`/tenancies/${s.tenancy.id}`]],
  [
    'PATCH /tenancies/{id}',
    CHANGES_TENANCY,
    (s) => [`/tenancies/${s.tenancy.id}`, { end_date: '2028-01-01' }],
  ],
  ['POST /tenancies/{id}/end', CHANGES_TENANCY, (s) => [`/tenancies/${s.tenancy.id}/end`]],
  [
    'DELETE /tenancies/{id}',
    ownerGets(409, CHANGES_TENANCY),
    (s) => [`/tenancies/${s.tenancy.id}`],
  ],

  ['GET /invites', CHANGES_TENANCY, (s) => [`/invites?tenancy_id=${s.tenancy.id}`]],
  [
    'POST /invites',
    ownerGets(409, CHANGES_TENANCY),
    (s) => ['/invites', { tenancy_id: s.tenancy.id }],
  ],
  ['POST /invites', OWNER_ALONE, (s) => ['/invites', { tenancy_id: s.mistake.id }]],
  [
    'POST /invites/preview',
    ownerGets(409, SIGNED_IN),
    ({ code }) => ['/invites/preview', { code }],
  ],
  ['POST /invites/redeem', ownerGets(409, SIGNED_IN), ({ code }) => ['/invites/redeem', { code }]],

  ...['/rent-logs', '/invoices'].flatMap((path): typeof TABLE => [
    [`GET ${path}`, SIGNED_IN, at(path)],
    [`GET ${path}`, READS_UNIT, (s) => [`${path}?unit_id=${s.unit.id}`]],
    [`GET ${path}`, READS_TENANCY, (s) => [`${path}?tenancy_id=${s.tenancy.id}`]],
  ]),
  ['POST /rent-logs', ADDS_TO_TENANCY, (s) => ['/rent-logs', paymentFor(s.tenancy, '2027-03-01')]],
  ['GET /rent-logs/{id}', READS_TENANCY, (s) => [`/rent-logs/${s.pending.id}`]],
  [
    'PATCH /rent-logs/{id}',
    TENANT_ALONE,
    (s) => [`/rent-logs/${s.rejected.id}`, { amount_paid: '1' }],
  ],
  ['POST /rent-logs/{id}/confirm', CHANGES_TENANCY, (s) => [`/rent-logs/${s.pending.id}/confirm`]],
  [
    'POST /rent-logs/{id}/reject',
    CHANGES_TENANCY,
    (s) => [`/rent-logs/${s.pending.id}/reject`, { reason: 'No' }],
  ],
  [
    'POST /invoices',
    CHANGES_TENANCY,
    (s) => ['/invoices', { tenancy_id: s.tenancy.id, period_start: '2027-03-01' }],
  ],
  ['GET /invoices/{id}', READS_TENANCY, (s) => [`/invoices/${s.invoice.id}`]],
  ['POST /invoices/{id}/issue', CHANGES_TENANCY, (s) => [`/invoices/${s.invoice.id}/issue`]],

  ['GET /files', READS_UNIT, (s) => [`/files?parent_type=unit&parent_id=${s.unit.id}`]],
  ['GET /files', READS_TENANCY, (s) => [`/files?parent_type=tenancy&parent_id=${s.tenancy.id}`]],
  ['GET /files', READS_TENANCY, (s) => [`/files?parent_type=rent_log&parent_id=${s.pending.id}`]],
  ['POST /files', CHANGES_UNIT, (s) => ['/files', uploadForm('unit', s.unit)]],
  ['POST /files', CHANGES_TENANCY, (s) => ['/files', uploadForm('tenancy', s.tenancy)]],
  ['POST /files', ADDS_TO_TENANCY, (s) => ['/files', uploadForm('rent_log', s.rejected)]],
  ['GET /files/{id}', READS_TENANCY, (s) => [`/files/${s.file.id}`]],
  ['GET /files/{id}', READS_TENANCY, (s) => [`/files/${s.receipt.id}`]],
  [
    'PATCH /files/{id}',
    CHANGES_TENANCY,
    (s) => [`/files/${s.file.id}`, { shared_with_tenant: false }],
  ],
  ['DELETE /files/{id}', CHANGES_TENANCY, (s) => [`/files/${s.file.id}`]],
  ['DELETE /files/{id}', TENANT_ALONE, (s) => [`/files/${s.receipt.id}`]],

  ['GET /reminders', SIGNED_IN, at('/reminders')],
  ['GET /reminders/schedule', SIGNED_IN, at('/reminders/schedule')],
  ['GET /notifications', SIGNED_IN, at('/notifications')],
  ['POST /notifications/read', SIGNED_IN, at('/notifications/read')],
];

test('the table has every route', async () => {
  const { paths } = await server.client().ok.get('/openapi.json');
  const served = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
  );
  expect(new Set(TABLE.map(([route]) => route))).toEqual(new Set(served));
});

// A scene serves until a request changes it.
const scenes = new Map<boolean, Scene>();

const withOtherIds = (text: string) => text.replace(/[\da-f]{8}-[\da-f-]{27}/g, () => randomUUID());

async function tryAs(
  person: (typeof PEOPLE)[number],
  method: string,
  request: (typeof TABLE)[number][2]
) {
  const hasEnded = person === 'left' || person === 'next';
  const scene = scenes.get(hasEnded) ?? (await buildScene(hasEnded));
  const [url, payload] = request(scene);
  const { status, body } = await scene.people[person].send(method, url, payload);
  if (method !== 'GET' && status < 300) scenes.delete(hasEnded);
  else scenes.set(hasEnded, scene);

  const text = JSON.stringify(body);
  if (person !== 'owner')
    expect(text, person).not.toMatch(/Secret passport|Roof leaks|Spare|Binned/);
  const isParty = ['owner', 'tenant', 'left'].includes(person);
  if (!isParty) expect(text, person).not.toMatch(new RegExp(`Secret|${scene.tenancy.id}`));
  if (status === 404 && !(payload instanceof FormData)) {
    const missing = await scene.people[person].send(
      method,
      withOtherIds(url),
      payload && JSON.parse(withOtherIds(JSON.stringify(payload)))
    );
    expect(body, `${person} can’t tell it from a missing record`).toEqual(missing.body);
  }
  return `${person} ${status < 300 ? 200 : status}`;
}

test.each(TABLE)('%s answers %s', async (route, statuses, request) => {
  const answers = [];
  for (const person of PEOPLE) answers.push(await tryAs(person, route.split(' ')[0], request));
  expect(answers).toEqual(statuses.split(' ').map((status, index) => `${PEOPLE[index]} ${status}`));
});
