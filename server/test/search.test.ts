import { expect, test } from 'vitest';
import { useServer } from './support/harness';
import { dividedFlat, flat, landlordWith } from './support/records';

const server = useServer();

test('units are found by label or present tenant, whatever the case and accents', async () => {
  await landlordWith(server, [flat('Café of another account')]);
  const { owner, units, letOut, end, edit } = await landlordWith(server, [
    ...dividedFlat(),
    flat('Café'),
    flat('कोठा १'),
    flat('50%_off'),
  ]);
  const find = async (text) => (await owner.ok.get(`/search?q=${encodeURIComponent(text)}`)).items;
  const ids = async (text) => (await find(text)).map(({ unit_id }) => unit_id);
  const tenancy = await letOut(units[1], { tenant_name: 'José Núñez' });

  expect(await find('NUNEZ jose')).toMatchObject([
    {
      unit_id: units[1].id,
      unit_name: expect.stringContaining('Room 1, Flat 2C'),
      status: 'occupied',
      tenant_name: 'José Núñez',
      property_name: 'Lake View',
    },
  ]);
  expect(await ids('cafe')).toEqual([units[4].id]);
  expect(await ids('कोठा 1')).toEqual([units[5].id]);
  for (const wildcard of ['%', '_']) expect(await ids(wildcard)).toEqual([units[6].id]);
  expect(await ids('\\')).toEqual([]);

  await owner.ok.patch(`/tenancies/${tenancy.id}`, { tenant_name: 'Gita' });
  await edit(units[4], { label: 'Bakery' });
  expect([await ids('gita'), await ids('bakery')]).toEqual([[units[1].id], [units[4].id]]);
  await end(tenancy);
  await owner.ok.delete(`/units/${units[4].id}`);
  expect([await ids('gita'), await ids('bakery')]).toEqual([[], []]);
});
