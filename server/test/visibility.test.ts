import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refused, useServer } from './support/harness';
import { flat, landlordWith, linkedTenant, tenancyOn } from './support/records';

const server = useServer();

/** Flat A was let to one tenant at 12000 and is now let to the next at 15000. Flat B is Gita's. */
async function building() {
  const scene = await landlordWith(server, [
    flat('A', { floor_label: '1' }),
    flat('B', { floor_label: '2', amount: '7777' }),
  ]);
  const [unit, neighbour] = scene.units;
  const past = await scene.letOut(unit, { tenant_name: 'Former Name', id_note: 'Passport 1' });
  const former = await linkedTenant(server, scene.owner, past);
  await scene.end(past, '2027-03-31');
  await scene.edit(unit, { amount: '15000' });
  const tenancy = await scene.letOut(unit, {
    tenant_name: 'Present Name',
    id_note: 'Passport 2',
    start_date: '2027-05-01',
  });
  await scene.letOut(neighbour, { tenant_name: 'Gita' });
  return {
    ...scene,
    unit,
    neighbour,
    past,
    former,
    tenancy,
    tenant: await linkedTenant(server, scene.owner, tenancy),
  };
}

const reads = (property, unit, tenancy) => [
  `/properties/${property.id}`,
  `/units/${unit.id}`,
  `/tenancies/${tenancy.id}`,
];

const writes = (property, unit, tenancy) => [
  ['POST', '/properties', { name: 'Copy', copy_of: property.id }],
  ['PATCH', `/properties/${property.id}`, { name: 'Mine' }],
  ['DELETE', `/properties/${property.id}`],
  ['POST', `/properties/${property.id}/units`, { units: [flat('C')] }],
  [
    'PATCH',
    `/properties/${property.id}/units`,
    { units: [{ id: unit.id, version: 2, amount: '1' }] },
  ],
  ['POST', `/properties/${property.id}/units/delete`, { ids: [unit.id] }],
  ['POST', `/properties/${property.id}/units/restore`, { units: [{ id: unit.id }] }],
  ['DELETE', `/units/${unit.id}`],
  ['DELETE', `/units/${unit.id}/terms/2027-08-01`],
  ['POST', '/tenancies', tenancyOn(unit)],
  ['PATCH', `/tenancies/${tenancy.id}`, { tenant_name: 'Me' }],
  ['POST', `/tenancies/${tenancy.id}/end`],
  ['DELETE', `/tenancies/${tenancy.id}`],
];

const deletedListWrites = (property, unit) => [
  ['POST', `/properties/${property.id}/restore`],
  ['POST', `/units/${unit.id}/restore`],
  ['DELETE', `/deleted/properties/${property.id}`],
  ['DELETE', `/deleted/units/${unit.id}`],
];

const everything = (property, unit, tenancy) => [
  ...reads(property, unit, tenancy).map((url) => ['GET', url]),
  ...writes(property, unit, tenancy),
  ...deletedListWrites(property, unit),
];

const answers = (client, calls) =>
  Promise.all(
    calls.map((call) => client.send(...call).then(({ status, body }) => ({ status, body })))
  );

test('another account gets the same 404 as for a missing record, and nobody gets 401', async () => {
  const { property, unit, tenancy, read } = await building();
  const before = await read();
  const stranger = await server.signUp();
  const calls = everything(property, unit, tenancy);
  const missing = { id: randomUUID() };
  const replies = await answers(stranger, calls);
  expect(replies).toMatchObject(calls.map(() => refused(404)));
  expect(replies).toEqual(await answers(stranger, everything(missing, missing, missing)));
  expect(await answers(server.client(), calls)).toMatchObject(calls.map(() => refused(401)));
  for (const list of ['/properties', '/tenancies', '/deleted', '/search?q=a'])
    expect((await stranger.ok.get(list)).items).toEqual([]);
  expect(await read()).toEqual(before);
});

test('another account’s unit is out of reach through one’s own property', async () => {
  const theirs = await landlordWith(server, [flat('A')]);
  const { owner, property } = await landlordWith(server);
  const calls = writes(property, theirs.units[0], {}).filter(([, , body]) =>
    /"ids?"/.test(JSON.stringify(body))
  );
  expect(await answers(owner, calls)).toMatchObject([refused(404), refused(404), refused(404)]);
});

test('another account can’t restore or purge what is deleted', async () => {
  const { owner, url, property, units } = await landlordWith(server, [flat('A')]);
  await owner.ok.delete(`/units/${units[0].id}`);
  await owner.ok.delete(url);
  const calls = deletedListWrites(property, units[0]);
  expect(await answers(await server.signUp(), calls)).toMatchObject(calls.map(() => refused(404)));
});

test('a tenant, present or former, changes nothing', async () => {
  const { property, unit, tenancy, tenant, past, former } = await building();
  for (const [user, own] of [
    [tenant, tenancy],
    [former, past],
  ]) {
    const calls = writes(property, unit, own);
    expect(await answers(user, calls)).toMatchObject(calls.map(() => refused(403)));
  }
});

test('a tenant reads their own share and nothing else', async () => {
  const { property, unit, neighbour, tenancy, tenant, past, former, read } = await building();
  await read();
  for (const [user, own, other, amount, hidden] of [
    [tenant, tenancy, past, '15000.00', /Former|12000|2027-03-31|2027-04-01/],
    [former, past, tenancy, '12000.00', /Present|15000|2027-05-01|"status":"occupied"/],
  ]) {
    const replies = await Promise.all(
      [...reads(property, unit, own), '/tenancies'].map(user.ok.get)
    );
    expect(replies).toMatchObject([
      { name: 'Lake View', floors: ['1'], unit_count: 1, units: [{ id: unit.id }] },
      { amount, terms_history: [{ amount }] },
      { role: 'tenant', landlord_name: 'Asha Rai', terms_history: [{ amount }] },
      { items: [{ id: own.id }] },
    ]);
    expect(JSON.stringify(replies)).not.toMatch(/Passport|Roof leaks|Gita|7777\.00/);
    expect(JSON.stringify(replies)).not.toMatch(hidden);
    for (const url of [`/units/${neighbour.id}`, `/tenancies/${other.id}`])
      expect(await user.get(url)).toMatchObject(refused(404));
  }
});

test('a former tenant keeps their history while the unit and property are in the Deleted list', async () => {
  const { owner, url, property, units, letOut, end } = await landlordWith(server, [flat('A')]);
  const tenancy = await letOut(units[0]);
  const former = await linkedTenant(server, owner, tenancy);
  await end(tenancy);
  await owner.ok.delete(`/units/${units[0].id}`);
  await owner.ok.delete(url);
  for (const path of reads(property, units[0], tenancy))
    expect((await former.get(path)).status).toBe(200);
  expect((await former.ok.get('/tenancies')).items).toMatchObject([{ unit_label: 'A' }]);
});
