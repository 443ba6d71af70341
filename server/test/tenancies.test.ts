import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { refused, useServer } from './support/harness';
import { dividedFlat, flat, landlordWith, linkedTenant, logPeriod } from './support/records';

const server = useServer();

test('a tenancy occupies its unit until it is ended, by default on the landlord’s today', async () => {
  const { units, letOut, end, readUnit } = await landlordWith(server, [flat('A')], {
    time_zone: 'Pacific/Honolulu',
  });
  const tenancy = await letOut(units[0], { end_date: '2027-03-31' });
  expect(await readUnit(units[0])).toMatchObject({
    status: 'occupied',
    tenancy: { id: tenancy.id, state: 'active' },
  });
  const ended = await end(tenancy);
  expect(ended).toMatchObject({ state: 'ended', ended_at: '2027-06-14' });
  expect(await end(tenancy, '2027-06-14')).toEqual(ended);
  expect(await readUnit(units[0])).toMatchObject({ status: 'vacant', tenancy: null });
});

test('a repeated create returns the first tenancy', async () => {
  const { units, letOut } = await landlordWith(server, [flat('A')]);
  const theirs = await landlordWith(server, [flat('A')]);
  const id = randomUUID();
  const [first, second] = await Promise.all([1, 2].map(() => letOut(units[0], { id })));
  expect(second).toEqual(first);
  expect(await theirs.assign(theirs.units[0], { id })).toMatchObject(refused(409, 'id_taken'));
});

describe('a divided flat', () => {
  test('with one room let is 3 units, 1 occupied, and can’t be assigned', async () => {
    const { units, letOut, assign, read } = await landlordWith(server, dividedFlat());
    await letOut(units[1], { tenant_name: 'Gita Lama' });
    expect(await read()).toMatchObject({ unit_count: 3, occupied_count: 1 });
    const { status, body } = await assign(units[0]);
    expect([status, body.error.message]).toEqual([409, expect.stringContaining('Gita Lama')]);
  });

  test('let whole is 1 unit, 1 occupied, and no room can be assigned', async () => {
    const { units, letOut, assign, read } = await landlordWith(server, dividedFlat());
    await letOut(units[0]);
    expect(await read()).toMatchObject({ unit_count: 1, occupied_count: 1 });
    for (const unit of units) expect(await assign(unit)).toMatchObject(refused(409));
  });

  test('has one winner when it and a room are assigned at once', async () => {
    for (let round = 0; round < 10; round++) {
      const { units, assign } = await landlordWith(server, dividedFlat());
      const [whole, part] = units;
      const replies = await Promise.all([whole, part, whole, part].map((unit) => assign(unit)));
      expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    }
  });
});

describe('dates', () => {
  test('a tenancy starts after the last day of the one before, on its whole too', async () => {
    const { owner, units, letOut, assign, end } = await landlordWith(server, dividedFlat());
    await end(await letOut(units[0]), '2027-03-31');
    expect((await assign(units[1], { start_date: '2027-03-31' })).body.error.fields).toHaveProperty(
      'start_date'
    );
    const next = await letOut(units[1], { start_date: '2027-04-01' });
    expect(
      (await owner.patch(`/tenancies/${next.id}`, { start_date: '2027-03-15' })).body.error.fields
    ).toHaveProperty('start_date');
  });

  test('the lease end, the billing start and the last day are not before the start', async () => {
    const { owner, units, letOut, assign } = await landlordWith(server, [flat('A')]);
    for (const field of ['end_date', 'billing_start']) {
      expect(await assign(units[0], { [field]: '2026-12-31' })).toMatchObject(
        refused(400, 'invalid', field)
      );
    }
    expect(await assign(units[0], { start_date: '2027-02-30' })).toMatchObject(
      refused(400, 'invalid', 'start_date')
    );
    const { id } = await letOut(units[0]);
    expect(await owner.post(`/tenancies/${id}/end`, { ended_at: '2026-12-31' })).toMatchObject(
      refused(400, 'invalid', 'ended_at')
    );
  });

  test('moving the start can’t re-cut a logged period', async () => {
    const { owner, units, letOut } = await landlordWith(server, [flat('A')]);
    const tenancy = await letOut(units[0]);
    await logPeriod(owner, tenancy, '2027-02-01', '2027-02-28');
    expect(
      await owner.patch(`/tenancies/${tenancy.id}`, { start_date: '2027-01-10' })
    ).toMatchObject(refused(409));
  });
});

test('an edit changes only what it carries, also after the end, and a stale one is refused', async () => {
  const { owner, units, letOut, end } = await landlordWith(server, [flat('A')]);
  const { id, version } = await end(
    await letOut(units[0], { id_note: 'Passport 123' }),
    '2027-03-31'
  );
  await letOut(units[0], { start_date: '2027-04-01' });
  expect(await owner.ok.patch(`/tenancies/${id}`, { version, tenant_name: 'Gita' })).toMatchObject({
    tenant_name: 'Gita',
    id_note: 'Passport 123',
  });
  expect(await owner.patch(`/tenancies/${id}`, { version, tenant_name: 'Late' })).toMatchObject(
    refused(409, 'stale')
  );
});

test('a tenancy entered by mistake can be removed, unless it has a log or a link', async () => {
  const { owner, units, letOut, read } = await landlordWith(
    server,
    ['A', 'B', 'C'].map((label) => flat(label))
  );
  const [mistake, logged, linked] = await Promise.all(units.map((unit) => letOut(unit)));
  await logPeriod(owner, logged, '2027-01-01', '2027-01-31');
  await linkedTenant(server, owner, linked);
  await owner.ok.delete(`/tenancies/${mistake.id}`);
  for (const { id } of [logged, linked])
    expect(await owner.delete(`/tenancies/${id}`)).toMatchObject(refused(409));
  expect((await read()).occupied_count).toBe(2);
});

test('the list is newest first, paged and filtered, and names each unit in full', async () => {
  const { owner, units, letOut, end } = await landlordWith(server, dividedFlat());
  const old = await end(await letOut(units[1]), '2027-01-31');
  const next = await letOut(units[1], { start_date: '2027-02-01' });
  const other = await letOut(units[2], { start_date: '2027-03-01' });
  const ids = async (query) =>
    (await owner.ok.get(`/tenancies?${query}`)).items.map(({ id }) => id);
  const { next_cursor } = await owner.ok.get('/tenancies?limit=1');
  expect(await ids('')).toEqual([other.id, next.id, old.id]);
  expect(await ids(`cursor=${next_cursor}`)).toEqual([next.id, old.id]);
  expect(await ids(`unit_id=${units[1].id}&state=ended`)).toEqual([old.id]);
  expect(await ids('role=tenant')).toEqual([]);
  expect(next).toMatchObject({
    role: 'landlord',
    property_name: 'Lake View',
    unit_name: expect.stringMatching(/^Room 1, Flat 2C, .*2/),
  });
});
