import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { propertyWithUnitsSchema } from '@landlord-tenant/domain';
import { describe, expect, test } from 'vitest';
import { refused, TestServer, useServer } from './support/harness';
import { dividedFlat, flat, landlordWith } from './support/records';

const server = useServer();

test('Lake View with Flat 2A shows 1 unit, vacant, also after a restart', async () => {
  const { owner, read } = await landlordWith(server, [flat('Flat 2A')]);
  await server.restart();
  expect((await owner.ok.get('/properties')).items).toMatchObject([
    { name: 'Lake View', unit_count: 1, occupied_count: 0, unit_types: ['flat'] },
  ]);
  expect((await read()).units).toMatchObject([
    { label: 'Flat 2A', status: 'vacant', amount: '12000.00', period: 'monthly', tenancy: null },
  ]);
});

test('the list is paged in natural order of names', async () => {
  const owner = await server.signUp();
  for (const name of ['Block 10', 'block 2', 'Annex', 'Block 2', 'Zen'])
    await owner.ok.post('/properties', { name });
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await owner.ok.get(`/properties?limit=2&cursor=${cursor}`);
    names.push(...page.items.map(({ name }) => name.toLowerCase()));
    cursor = page.next_cursor;
  }
  expect(names).toEqual(['annex', 'block 2', 'block 2', 'block 10', 'zen']);
  expect(await owner.get('/properties?cursor=made-up')).toMatchObject(
    refused(400, 'invalid', 'cursor')
  );
});

test('a repeated create makes one property, even when the two race', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const property = { id: randomUUID(), name: 'Lake View' };
  const [first, second] = await Promise.all(
    [1, 2].map(() => owner.ok.post('/properties', property))
  );
  expect(second).toEqual(first);
  expect((await owner.ok.get('/properties')).items).toHaveLength(1);
  expect(await other.post('/properties', property)).toMatchObject(refused(409, 'id_taken'));
});

test('an edit changes only what it carries, and a stale one is refused', async () => {
  const { owner, url, property, add } = await landlordWith(server);
  await add(flat('1A'));
  const { version } = property;
  expect(await owner.ok.patch(url, { version, address: 'Lakeside' })).toMatchObject({
    name: 'Lake View',
    notes: 'Roof leaks',
    address: 'Lakeside',
    unit_count: 1,
  });
  expect(await owner.patch(url, { version, name: 'Late' })).toMatchObject(refused(409, 'stale'));
});

test('an account holds at most 1,000 properties, restored ones included', async () => {
  const { owner, url, property } = await landlordWith(server);
  await owner.ok.delete(url);
  const row = await server.db
    .selectFrom('properties')
    .selectAll()
    .where('id', '=', property.id)
    .executeTakeFirstOrThrow();
  const rows = Array.from({ length: 999 }, () => ({ ...row, id: randomUUID(), deleted_at: null }));
  await server.db.insertInto('properties').values(rows).execute();
  const replies = await Promise.all(
    [1, 2, 3].map(() => owner.post('/properties', { name: 'Last' }))
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect((await owner.post(`${url}/restore`)).body.error.message).toContain('1,000');
});

describe('floors', () => {
  const onFloors = (floors) => floors.map((floor_label) => flat('A', { floor_label }));

  test('stand in their default order, with units that have none last', async () => {
    const { read } = await landlordWith(
      server,
      onFloors(['Roof', '10', null, 'Annex', '2nd floor', 'Basement', '1', 'Ground'])
    );
    const { floors, units } = await read();
    expect(floors).toEqual(['Basement', 'Ground', '1', '2nd floor', '10', 'Annex', 'Roof']);
    expect(units.map((unit) => unit.floor_label)).toEqual([...floors, null]);
  });

  test('keep their first spelling', async () => {
    const { add, read } = await landlordWith(server, onFloors(['Ground floor']));
    expect(
      (await add(flat('B', { floor_label: ' GROUND  floor' }))).body.items[0].floor_label
    ).toBe('Ground floor');
    expect((await read()).floors).toEqual(['Ground floor']);
  });

  test('take the landlord’s order, until it is cleared', async () => {
    const { owner, url, read } = await landlordWith(server, onFloors(['1', '2']));
    await owner.ok.patch(url, { floors: ['2', '1'] });
    expect((await read()).floors).toEqual(['2', '1']);
    await owner.ok.post(`${url}/units`, { units: onFloors(['भुइँ']), floors: ['भुइँ', '2', '1'] });
    expect((await read()).floors).toEqual(['भुइँ', '2', '1']);
    await owner.ok.patch(url, { floors: [] });
    expect((await read()).floors).toEqual(['1', '2', 'भुइँ']);
  });
});

test('a copy has the floors, units, parts and terms, and no tenants', async () => {
  const { owner, url, property, units, letOut } = await landlordWith(server, [
    ...dividedFlat(),
    flat('1A', { floor_label: '1' }),
  ]);
  await owner.ok.patch(url, { floors: ['2', '1'] });
  await letOut(units[1]);
  const body = { id: randomUUID(), name: 'Hill View', copy_of: property.id };
  await owner.ok.post('/properties', body);
  expect(await owner.ok.post('/properties', body)).toMatchObject({
    unit_count: 4,
    occupied_count: 0,
    notes: null,
  });
  const copy = await owner.ok.get(`/properties/${body.id}`);
  expect(copy.floors).toEqual(['2', '1']);
  expect(copy.units).toHaveLength(5);
  expect(copy.units[1]).toMatchObject({
    label: 'Room 1',
    amount: '4000.00',
    parent_unit_id: copy.units[0].id,
    tenancy: null,
  });
});

test('a large reply is compressed for a client that accepts it', async () => {
  const { owner, url, read } = await landlordWith(server, dividedFlat());
  const headers = { authorization: `Bearer ${owner.token}`, 'accept-encoding': 'gzip' };
  const { rawPayload } = await server.app.inject({ url, headers });
  expect(JSON.parse(String(gunzipSync(rawPayload)))).toStrictEqual(
    propertyWithUnitsSchema.parse(await read())
  );
});

describe('reading again', () => {
  test('costs a 304 until something changes', async () => {
    const { owner, url, add } = await landlordWith(server);
    for (const path of [url, '/properties']) {
      const held = { 'if-none-match': (await owner.get(path)).headers.etag };
      expect((await owner.send('GET', path, undefined, held)).status).toBe(304);
      await add(flat(randomUUID()));
      expect((await owner.send('GET', path, undefined, held)).status).toBe(200);
    }
  });

  test('shows what another process wrote', async () => {
    const { owner, url, labels } = await landlordWith(server, [flat('1A')]);
    await labels();
    await owner.ok.get('/properties');
    const other = await new TestServer().start(server.storage);
    await other.client(owner.token).ok.post(`${url}/units`, { units: [flat('1B')] });
    await other.stop();
    expect(await labels()).toEqual(['1A', '1B']);
    expect((await owner.ok.get('/properties')).items[0].unit_count).toBe(2);
  });
});
