import { expect, test } from 'vitest';
import { refused, START, useServer } from './support/harness';
import { dividedFlat, flat, landlordWith, logPeriod } from './support/records';

const server = useServer();
const deletedList = async (owner) => (await owner.ok.get('/deleted')).items;

test('deleting is blocked while the unit, its whole or its parts are let', async () => {
  const { owner, url, units, letOut, end } = await landlordWith(server, dividedFlat());
  const [whole, part, sibling, spare] = units;
  const tenancy = await letOut(part);
  for (const path of [url, `/units/${whole.id}`, `/units/${part.id}`])
    expect(await owner.delete(path)).toMatchObject(refused(409));
  expect(await owner.post(`${url}/units/delete`, { ids: [spare.id, part.id] })).toMatchObject(
    refused(409)
  );
  await owner.ok.delete(`/units/${sibling.id}`);
  await end(tenancy, '2027-01-31');
  await letOut(whole, { start_date: '2027-02-01' });
  expect(await owner.delete(`/units/${spare.id}`)).toMatchObject(refused(409));
});

test('a whole goes and returns with its parts, but not with one deleted before', async () => {
  const { owner, units, labels } = await landlordWith(server, dividedFlat());
  const [whole, earlier, part] = units;
  await owner.ok.delete(`/units/${earlier.id}`);
  await owner.ok.delete(`/units/${whole.id}`);
  expect(await labels()).toEqual([]);
  expect(await owner.get(`/units/${part.id}`)).toMatchObject(refused(404));
  expect(await deletedList(owner)).toMatchObject([{ kind: 'unit', id: whole.id }]);
  expect(await owner.post(`/units/${earlier.id}/restore`)).toMatchObject(
    refused(409, 'whole_deleted')
  );
  await owner.ok.post(`/units/${whole.id}/restore`);
  expect(await labels()).toEqual(['Flat 2C', 'Room 2', 'Room 3']);
  expect(await deletedList(owner)).toMatchObject([
    { id: earlier.id, place: { label: 'Room 1', parent_unit_id: whole.id } },
  ]);
});

test('a batch is deleted and restored as one, and a repeat of either is harmless', async () => {
  const { owner, url, units, labels } = await landlordWith(server, [...dividedFlat(), flat('A')]);
  const ids = units.map(({ id }) => id);
  await Promise.all([1, 2].map(() => owner.ok.post(`${url}/units/delete`, { ids })));
  expect(await deletedList(owner)).toHaveLength(2);
  const restore = { units: ids.map((id) => ({ id })) };
  await Promise.all([1, 2].map(() => owner.ok.post(`${url}/units/restore`, restore)));
  expect(await labels()).toHaveLength(5);
});

test('a restore whose label was taken is refused, and accepts another', async () => {
  const { owner, units, add, labels } = await landlordWith(server, [flat('Flat 1')]);
  const path = `/units/${units[0].id}`;
  await owner.ok.delete(path);
  await add(flat('flat 1'));
  expect(await owner.post(`${path}/restore`)).toMatchObject(refused(409, undefined, 'label'));
  expect(await owner.ok.post(`${path}/restore`, { label: 'Flat 2' })).toMatchObject({
    id: units[0].id,
    label: 'Flat 2',
  });
  expect(await labels()).toEqual(['flat 1', 'Flat 2']);
});

test('a deleted property is out of reach until it is restored, with its history', async () => {
  const { owner, url, units, add, letOut, assign, end, labels } = await landlordWith(server, [
    flat('A'),
  ]);
  await end(await letOut(units[0]));
  await owner.ok.delete(url);
  for (const path of ['/properties', '/tenancies', '/search?q=a'])
    expect((await owner.ok.get(path)).items).toEqual([]);
  for (const reply of [await owner.get(url), await add(flat('B')), await assign(units[0])])
    expect(reply).toMatchObject(refused(404));
  expect(await owner.ok.post(`${url}/restore`)).toMatchObject({ unit_count: 1 });
  expect(await labels()).toEqual(['A']);
  expect((await owner.ok.get('/tenancies')).items).toHaveLength(1);
});

test('the list counts what would go, and deleting for good takes just that', async () => {
  const { owner, url, property, units, letOut, end, labels } = await landlordWith(server, [
    ...dividedFlat(),
    flat('A'),
  ]);
  for (const unit of [units[1], units[4]]) {
    const tenancy = await letOut(unit);
    await logPeriod(owner, tenancy, '2027-01-01', '2027-01-31');
    await end(tenancy);
  }
  const logs = () =>
    server.db.selectFrom('rent_logs').select('id').where('owner_id', '=', owner.id).execute();
  for (const path of [`units/${units[0].id}`, `properties/${property.id}`])
    expect(await owner.delete(`/deleted/${path}`)).toMatchObject(refused(404));

  await owner.ok.delete(`/units/${units[0].id}`);
  expect(await deletedList(owner)).toMatchObject([
    {
      deleted_at: START,
      unit_count: 4,
      tenancy_count: 1,
      log_count: 1,
      invoice_count: 0,
      file_count: 0,
    },
  ]);
  await owner.ok.delete(`/deleted/units/${units[0].id}`);
  expect([await labels(), (await logs()).length]).toEqual([['A'], 1]);

  await owner.ok.delete(url);
  expect(await deletedList(owner)).toMatchObject([
    {
      kind: 'property',
      name: 'Lake View',
      place: null,
      unit_count: 1,
      tenancy_count: 1,
      log_count: 1,
    },
  ]);
  await owner.ok.delete(`/deleted/properties/${property.id}`);
  expect([await deletedList(owner), await logs()]).toEqual([[], []]);
  expect(await owner.post(`${url}/restore`)).toMatchObject(refused(404));
});

test('the list is paged, latest first, across both kinds', async () => {
  const { owner, units } = await landlordWith(server, [flat('A'), flat('B')]);
  const { id } = await owner.ok.post('/properties', { name: 'Hill View' });
  for (const path of [`/units/${units[0].id}`, `/properties/${id}`, `/units/${units[1].id}`]) {
    server.advanceMinutes(1);
    await owner.ok.delete(path);
  }
  const first = await owner.ok.get('/deleted?limit=2');
  const rest = await owner.ok.get(`/deleted?cursor=${first.next_cursor}`);
  expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual(['B', 'Hill View', 'A']);
});
