import { expect, test } from 'vitest';
import { PASSWORD, refused, useServer } from './support/harness';
import { linkedTenant } from './support/records';
import { itemsAt, keysOnDisk, PNG, rental, uploaded } from './support/rentals';

const server = useServer();

async function livedIn() {
  const scene = await rental(server);
  const paid = await scene.log(scene.tenant, '2027-06-01');
  await scene.invoice('2027-06-01');
  const receipt = await uploaded(scene.tenant, 'rent_log', paid);
  const photo = await uploaded(scene.owner, 'unit', scene.unit);
  return { ...scene, paid, receipt, photo };
}

test('a landlord’s account takes all that its summary counts, on disk too, and nothing else', async () => {
  const [{ owner, tenant }, neighbour] = [await livedIn(), await livedIn()];
  expect(await owner.ok.get('/account/summary')).toEqual({
    property_count: 1,
    unit_count: 1,
    tenancy_count: 1,
    log_count: 1,
    invoice_count: 1,
    file_count: 2,
    linked_count: 0,
  });
  await owner.ok.delete('/account');
  expect(await owner.get('/profile')).toMatchObject(refused(401));
  expect(
    await server.client().post('/auth/signin', { email: owner.email, password: PASSWORD })
  ).toMatchObject(refused(401));
  for (const url of ['/tenancies', '/rent-logs', '/reminders'])
    expect(await itemsAt(tenant, url)).toEqual([]);
  expect(await keysOnDisk(server)).toEqual(
    [neighbour.receipt.object_key, neighbour.photo.object_key].sort()
  );
});

test('a tenant’s account leaves the landlord’s tenancy, logs and receipts, ready to link again', async () => {
  const { owner, tenant, tenancy, paid, receipt, read } = await livedIn();
  expect(await tenant.ok.get('/account/summary')).toMatchObject({ file_count: 0, linked_count: 1 });
  await read();
  await tenant.ok.delete('/account');
  expect((await read()).units[0].tenancy).toMatchObject({ state: 'active', tenant_user_id: null });
  expect(await owner.ok.post(`/rent-logs/${paid.id}/confirm`)).toMatchObject({
    created_by: null,
    creator_role: 'tenant',
  });
  expect(await owner.ok.get(`/files/${receipt.id}`)).toEqual(PNG);
  expect(await itemsAt(await linkedTenant(server, owner, tenancy), '/rent-logs')).toHaveLength(1);
});
