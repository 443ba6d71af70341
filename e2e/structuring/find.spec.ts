import { randomUUID } from 'node:crypto';
import { METERED, seedProperty, seedTenancy } from '../../mobile/test/support/seed';
import { expect, expectAccessible, openApp, tap, test } from '../fixtures';
import { on, openProperty, shown, unitButton } from './steps';

async function seedHouse(landlord) {
  const divided = randomUUID();
  const { units } = await seedProperty(landlord, [
    ...on('Ground', ['Shutter 1', 'Shutter 2', 'Shutter 3'], { type: 'shutter', amount: '18000' }),
    ...on('1st floor', ['Flat 1A', 'Flat 1B']),
    ...on('1st floor', ['Flat 1C'], { ...METERED, base_amount: '9000' }),
    ...on('2nd floor', ['Flat 2A', 'Flat 2B']),
    { id: divided, label: 'Flat 2C', floor_label: '2nd floor' },
    ...on('2nd floor', ['Room 1', 'Room 2'], {
      type: 'room',
      amount: '4500',
      parent_unit_id: divided,
    }),
    ...on('Roof', ['Guest room'], { type: 'room', amount: '3000' }),
  ]);
  const tenants = {
    0: 'City Meds',
    1: 'Café Olé',
    3: 'Sita Rai',
    5: 'Anil K.',
    6: 'Mira Das',
    7: 'Omar Aziz',
    9: 'Ben Lim',
  };
  for (const [index, tenant_name] of Object.entries(tenants))
    await seedTenancy(landlord, units[index], { tenant_name });
}

test('a property is searched and filtered, with counts, in both views', async ({ landlord }) => {
  const { page } = landlord;
  await seedHouse(landlord);
  await openProperty(page);
  await expectAccessible(page, 'property-list');
  await tap(page, 'Building view', 'radio');
  await expect(unitButton(page, 'Room 1')).toContainText('Ben Lim');
  await expectAccessible(page, 'property-building');

  await tap(page, 'Vacant 4', 'radio');
  await expect(unitButton(page, 'Shutter 1')).toBeHidden();
  await tap(page, 'Type');
  await tap(page, 'Room 2 units', 'radio');
  await expect(unitButton(page, 'Shutter 3')).toBeHidden();
  await expect(unitButton(page, 'Guest room')).toBeVisible();
  await tap(page, 'Occupied 1', 'radio');
  await expect(unitButton(page, 'Room 1')).toBeVisible();

  await page.getByRole('searchbox').fill('CAFE ole');
  await expect(shown(page, /^No unit matches/)).toBeVisible();
  await tap(page, 'Room');
  await tap(page, 'All types', 'radio');
  await expect(unitButton(page, 'Shutter 2')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'All 1' })).toBeVisible();
});

test('Properties finds a property, a unit or a tenant, whatever the case and accents', async ({
  landlord,
}) => {
  const { page } = landlord;
  await seedHouse(landlord);
  await seedProperty(landlord, [{ label: 'Cottage', type: 'house' }], 'Château Hill');
  await openApp(page);
  await expect(shown(page, '2 properties · 12 units')).toBeVisible();
  await expectAccessible(page, 'properties');

  const search = page.getByRole('searchbox');
  await search.fill('chateau');
  await expect(page.getByRole('button', { name: /^Lake View/ })).toBeHidden();
  await expect(page.getByRole('button', { name: /^Château Hill/ })).toBeVisible();
  await search.fill('room 2');
  await expect(shown(page, 'Room 2, Flat 2C, 2nd floor')).toBeVisible();
  await expectAccessible(page, 'properties-search');
  await search.fill('cafe');
  await tap(page, /^Shutter 2, Ground/);
  await expect(page.getByRole('heading', { name: 'Shutter 2' })).toBeVisible();
});
