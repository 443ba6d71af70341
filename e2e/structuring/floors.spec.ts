import { expect, expectAccessible, field, tap, test } from '../fixtures';
import {
  floorsFromTop,
  inSheet,
  on,
  openProperty,
  seedAndOpen,
  shown,
  storedPlaces,
  unitButton,
} from './steps';

const HOUSE = [
  ...on('Ground', ['Shop 1'], { type: 'shutter' }),
  ...on('1st floor', ['Flat 1A', 'Flat 1B'], { amount: '9000' }),
  ...on('Annex', ['Store'], { type: 'room' }),
];

async function floorAction(page, floor: string, action: string) {
  await tap(page, `Actions for ${floor}`);
  await tap(page, action);
}

test('a floor is renamed in its place, or merged after asking', async ({ landlord }) => {
  const { page } = landlord;
  const { property } = await seedAndOpen(landlord, HOUSE);
  await floorAction(page, 'Ground', 'Rename floor');
  await field(page, 'Floor name').fill('भुइँ तल्ला');
  await expectAccessible(page, 'rename-floor');
  await tap(page, 'Rename');
  await expect.poll(() => floorsFromTop(page)).toEqual(['भुइँ तल्ला', '1st floor', 'Annex']);

  await floorAction(page, 'Annex', 'Rename floor');
  await field(page, 'Floor name').fill('1ST  floor');
  await tap(page, 'Rename');
  await expect(page.getByRole('heading', { name: 'Merge into 1st floor?' })).toBeVisible();
  await tap(page, 'Merge');
  await expect.poll(() => floorsFromTop(page)).toEqual(['भुइँ तल्ला', '1st floor']);
  expect(await storedPlaces(landlord, property)).toContain('1st floor: Store');
});

test('floors are reordered, and the building shows them as they stand', async ({ landlord }) => {
  const { page } = landlord;
  await seedAndOpen(landlord, HOUSE);
  await tap(page, 'Actions for Annex');
  await expectAccessible(page, 'floor-menu');
  await tap(page, 'Reorder floors');
  await tap(page, 'Move Annex down');
  await expectAccessible(page, 'reorder-floors');
  await tap(page, 'Save order');
  await tap(page, 'Building view', 'radio');
  await expect.poll(() => floorsFromTop(page)).toEqual(['1st floor', 'Annex', 'Ground']);

  await openProperty(page);
  await expect(page.getByRole('radio', { name: 'Building view' })).toBeChecked();
  await floorAction(page, 'Annex', 'Reorder floors');
  await tap(page, 'Usual order');
  await tap(page, 'Save order');
  await expect.poll(() => floorsFromTop(page)).toEqual(['Annex', '1st floor', 'Ground']);
});

test('a floor is copied with its terms, added to, deleted and brought back', async ({
  landlord,
}) => {
  const { page } = landlord;
  const { property } = await seedAndOpen(landlord, HOUSE);
  await floorAction(page, '1st floor', 'Copy floor');
  await expect(field(page, 'To the floor')).toHaveValue('2nd floor');
  await expect(shown(page, 'Flat 2A, Flat 2B')).toBeVisible();
  await expectAccessible(page, 'copy-floor');
  await inSheet(page, 'Copy 2 units');
  await expect(unitButton(page, 'Flat 2B')).toContainText('₹9,000 / month');

  await floorAction(page, 'Ground', 'Add many here');
  await tap(page, 'Shutter', 'radio');
  await field(page, 'Rent per month').fill('100');
  await tap(page, 'Create 2 units');
  await expect(unitButton(page, 'Shutter 2')).toBeVisible();

  await floorAction(page, '1st floor', 'Delete floor');
  await expect(unitButton(page, 'Flat 1A')).toBeHidden();
  await tap(page, 'Undo');
  await expect(unitButton(page, 'Flat 1A')).toBeVisible();
  expect(await storedPlaces(landlord, property)).toHaveLength(8);
});
