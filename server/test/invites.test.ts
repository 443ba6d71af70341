import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refused, TestServer, useServer } from './support/harness';
import { flat, landlordWith } from './support/records';
import { itemsAt, kindsHeardBy } from './support/rentals';

const server = useServer();

async function invited() {
  const scene = await landlordWith(server, [flat('Flat 2A')]);
  const tenancy = await scene.letOut(scene.units[0], { id_note: 'Passport 1' });
  const invite = (fields = {}) =>
    scene.owner.post('/invites', { tenancy_id: tenancy.id, ...fields });
  const current = () => itemsAt(scene.owner, `/invites?tenancy_id=${tenancy.id}`);
  const { body } = await invite();
  return {
    ...scene,
    tenancy,
    invite,
    current,
    first: body,
    code: body.code,
    tenant: await server.signUp(),
  };
}

async function expectBothToRefuse(who, code, status, errorCode, message?) {
  for (const step of ['preview', 'redeem']) {
    expect(await who.post(`/invites/${step}`, { code })).toMatchObject({
      status,
      body: { error: { code: errorCode, ...(message && { message }) } },
    });
  }
}

test('a code previews the unit, then links the tenant and tells the landlord', async () => {
  const { owner, tenant, tenancy, code, first, current } = await invited();
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(first.expires_at).toBe('2027-06-22T06:00:00.000Z');
  const typed = ` ${code.slice(0, 4).toLowerCase()} – ${code.slice(4, 6)}-${code.slice(6)}\n`;
  expect(await tenant.ok.post('/invites/preview', { code: typed })).toEqual({
    unit_name: 'Flat 2A',
    unit_label: 'Flat 2A',
    unit_type: 'flat',
    property_name: 'Lake View',
    landlord_name: 'Asha Rai',
  });
  expect(await current()).toEqual([first]);
  expect(await tenant.ok.post('/invites/redeem', { code: typed })).toMatchObject({
    id: tenancy.id,
    role: 'tenant',
    tenant_user_id: tenant.id,
    id_note: null,
  });
  expect(await kindsHeardBy(owner)).toEqual(['linked']);
  expect(await current()).toEqual([]);
});

test('a used code is “already linked” even after its expiry, except to its own user', async () => {
  const { owner, tenant, code, invite } = await invited();
  await tenant.ok.post('/invites/redeem', { code });
  server.setClock('2027-07-15');
  await expectBothToRefuse(
    await server.signUp(),
    code,
    409,
    'already_linked',
    'Unit already linked'
  );
  await tenant.ok.post('/invites/redeem', { code });
  expect(await kindsHeardBy(owner)).toEqual(['linked']);
  expect(await invite()).toMatchObject(refused(409, 'already_linked'));
});

test('a code expires after seven days', async () => {
  const { tenant, code, current } = await invited();
  server.advanceMinutes(7 * 24 * 60 - 1);
  await tenant.ok.post('/invites/preview', { code });
  server.advanceMinutes(1);
  await expectBothToRefuse(tenant, code, 410, 'expired', 'Code expired');
  expect(await current()).toEqual([]);
});

test('a new code voids the last, unless it repeats a request; ending the tenancy voids them all', async () => {
  const { tenant, tenancy, code, invite, current, end } = await invited();
  const id = randomUUID();
  const { body: second } = await invite({ id });
  expect((await invite({ id })).body).toEqual(second);
  expect(await current()).toEqual([second]);
  await expectBothToRefuse(tenant, code, 410, 'expired');
  await end(tenancy);
  await expectBothToRefuse(tenant, second.code, 410, 'expired');
  expect(await current()).toEqual([]);
  expect(await invite()).toMatchObject(refused(409, 'already_ended'));
});

test('a landlord’s own code is refused, and stays good', async () => {
  const { owner, tenant, code } = await invited();
  await expectBothToRefuse(owner, code, 409, 'own_code');
  await tenant.ok.post('/invites/redeem', { code });
});

test('ten wrong codes, previews included, stop an account for a while on every process', async () => {
  const { tenant, code } = await invited();
  for (const wrong of ['AAAAAAAA', 'O0O0I1I1', 'short', 'BBBBBBBB', '-']) {
    await expectBothToRefuse(tenant, wrong, 404, 'not_found', 'Code not found');
  }
  const other = await new TestServer().start(server.storage);
  await expectBothToRefuse(other.client(tenant.token), code, 429, 'too_many_attempts').finally(() =>
    other.stop()
  );
  await (await server.signUp()).ok.post('/invites/preview', { code });
  server.advanceMinutes(15);
  await tenant.ok.post('/invites/redeem', { code });
});
