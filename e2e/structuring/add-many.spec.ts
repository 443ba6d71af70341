import { expect, expectAccessible, field, tap, test } from '../fixtures';
import { countEffort, dateField, on, seedAndOpen, shown, storedPlaces, unitButton } from './steps';

test('27 units take at most 14 actions and one write, and raising 24 at most 10', async ({
  landlord,
}) => {
  const { page, api } = landlord;
  const { property } = await seedAndOpen(landlord);
  const entering = await countEffort(page);
  await tap(page, /^Shops below, homes above/);
  await tap(page, 'Increase Per floor');
  await field(page, 'Rent per month').fill('18000');
  await tap(page, /flats Needs its rent/);
  await field(page, 'To floor').fill('4');
  await field(page, 'Per floor').fill('6');
  await field(page, 'Rent per month').fill('12000');
  await expect(page.getByRole('figure')).toContainText(/406.*101.*Shutter 3/);
  await expectAccessible(page, 'add-many');
  await tap(page, 'Create 27 units');
  await expect(page.getByRole('radio', { name: 'All 27' })).toBeVisible();
  expect(await entering.actions()).toBe(8);
  expect(entering.writes).toEqual([`/properties/${property.id}/units`]);

  const raising = await countEffort(page);
  await tap(page, 'Select units');
  await tap(page, 'Type');
  await tap(page, /^Flat/, 'radio');
  await tap(page, 'Select all shown');
  await tap(page, 'Change rent');
  await field(page, 'Raise by').fill('10');
  await dateField(page, 'From').fill('2099-04-01');
  await expect(shown(page, '₹12,000 → ₹13,200 / month').first()).toBeVisible();
  await expectAccessible(page, 'change-rent');
  await tap(page, 'Schedule change');
  await expect(shown(page, 'Scheduled new rent for 24 units.')).toBeVisible();
  expect(await raising.actions()).toBe(8);
  expect(raising.writes).toHaveLength(1);

  const { units } = await api.get(`/properties/${property.id}`);
  expect(units.map((unit) => unit.terms_history.map(({ amount }) => amount).join())).toEqual([
    ...Array(3).fill('18000.00'),
    ...Array(24).fill('12000.00,13200.00'),
  ]);
});

test('rows mix types and terms, continue the numbering, show a clash and can be undone', async ({
  landlord,
}) => {
  const { page } = landlord;
  const { property } = await seedAndOpen(landlord, [
    ...on('Level 1', ['Flat 1A']),
    ...on('B1', ['Store 2']),
  ]);
  await tap(page, 'Add many');
  await tap(page, '1A, 1B', 'radio');
  await field(page, 'To floor').fill('1');

  await tap(page, 'Add other floors or types');
  await tap(page, 'Room', 'radio');
  await field(page, 'From floor').fill('-1');
  await field(page, 'To floor').fill('-1');
  await field(page, 'Per floor').fill('2');
  await tap(page, 'Own', 'radio');
  await field(page, 'Starts with').fill('Store');
  await field(page, 'First number').fill('1');
  await expect(page.getByRole('alert')).toHaveText(/^Store 2 is already taken/);
  await expectAccessible(page, 'add-many-clash');
  await field(page, 'First number').fill('');
  await tap(page, 'Metered', 'radio');
  await field(page, 'Base per month').fill('500');
  await field(page, 'Rate per unit').fill('8.25');
  await tap(page, 'Deposit and currency');
  await field(page, 'Deposit').fill('1000');

  await tap(page, 'Create 4 units');
  await expect(page.getByRole('alert')).toHaveText('Enter the rent.');
  await field(page, 'Rent per month').fill('9000');
  await tap(page, 'Create 4 units');
  await expect(unitButton(page, 'Store 4')).toContainText('₹500 + ₹8.25 per unit');
  expect(await storedPlaces(landlord, property)).toEqual([
    ...['B1: Store 2', 'B1: Store 3', 'B1: Store 4'],
    ...['Level 1: 1B', 'Level 1: 1C', 'Level 1: Flat 1A'],
  ]);

  await tap(page, 'Undo');
  await expect(page.getByRole('radio', { name: 'All 2' })).toBeVisible();
});

for (const [start, button, places] of [
  ['A whole house', 'Create 1 unit', ['null: House 1']],
  ['Floor by floor', 'Create 3 units', ['Ground: Ground', '1st floor: 1st floor']],
  ['Flats', 'Create 4 units', ['1st floor: 101', '1st floor: 102']],
  ['Rooms', 'Create 6 units', ['Ground: Room 1', 'Ground: Room 2']],
]) {
  test(`the starting point "${start}" needs only its rent`, async ({ landlord }) => {
    const { page } = landlord;
    const { property } = await seedAndOpen(landlord);
    await tap(page, new RegExp(`^${start}`));
    await field(page, 'Rent per month').fill('5000');
    await tap(page, button);
    await expect(shown(page, /^Added/)).toBeVisible();
    expect((await storedPlaces(landlord, property)).slice(0, 2)).toEqual(places);
  });
}

test('50 floors of 40 units are entered at once and stay usable as a building', async ({
  landlord,
}) => {
  const { page } = landlord;
  await seedAndOpen(landlord);
  await tap(page, 'Add many');
  await field(page, 'To floor').fill('51');
  await field(page, 'Per floor').fill('40');
  await expect(page.getByRole('alert')).toHaveText('A property holds at most 2,000 units.');
  await field(page, 'To floor').fill('50');
  await field(page, 'Rent per month').fill('700');
  await tap(page, 'Create 2,000 units');
  await tap(page, 'Building view', 'radio');
  await expect(unitButton(page, '5001')).toBeVisible();
  await expectAccessible(page, 'building-tall');
  await tap(page, 'All floors');
  await page.getByRole('dialog').getByRole('searchbox').fill('27');
  await tap(page, '27th floor', 'radio');
  await expect(page.getByRole('radio', { name: 'All 40' })).toBeVisible();
  await page.getByRole('searchbox').fill('40');
  await unitButton(page, '2740').click();
  await expect(shown(page, 'Flat · 27th floor · Lake View')).toBeVisible();
});
