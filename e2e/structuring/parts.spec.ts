import { expect, expectAccessible, field, tap, test } from '../fixtures';
import { on, seedAndOpen, shown, storedPlaces, unitButton } from './steps';

async function assign(page, tenant: string) {
  await tap(page, 'Assign tenant');
  await field(page, 'Name').fill(tenant);
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'End tenancy' })).toBeVisible();
}

test('a flat is divided, and then let in parts or whole but never both', async ({ landlord }) => {
  const { page } = landlord;
  await seedAndOpen(landlord, on('2nd floor', ['Flat 2C']));
  await unitButton(page, 'Flat 2C').click();
  await tap(page, 'Divide');
  await field(page, 'Rent per month').fill('4500');
  await expectAccessible(page, 'divide');
  await tap(page, 'Create 3 units');

  await unitButton(page, 'Room 1').click();
  await assign(page, 'Ben Lim');
  await tap(page, 'Back');
  await expect(shown(page, /Room 1 is let to Ben Lim, so Flat 2C can’t be let/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Assign tenant' })).toBeHidden();
  await expectAccessible(page, 'unit-in-parts');
  await tap(page, 'Back');
  await expect(shown(page, '1 of 3 occupied')).toBeVisible();

  await unitButton(page, 'Room 1').click();
  await tap(page, 'Unit actions');
  await tap(page, 'Separate from Flat 2C');
  await expect(page.getByRole('heading', { name: 'Part of' })).toBeHidden();
  await tap(page, 'Back');
  await unitButton(page, 'Flat 2C').click();
  await assign(page, 'Omar Aziz');
  await tap(page, 'Back');
  await expect(shown(page, '2 of 2 occupied')).toBeVisible();
  await expect(unitButton(page, 'Room 2')).toContainText('Let whole');

  await unitButton(page, 'Room 1').click();
  await tap(page, 'Unit actions');
  await tap(page, 'Make it a part of another unit');
  await tap(page, /^Flat 2C/, 'radio');
  await expect(shown(page, /Flat 2C is let to Omar Aziz. End that tenancy/)).toBeVisible();
});

test('a house is divided into floors of its own, and takes in a unit that exists', async ({
  landlord,
}) => {
  const { page } = landlord;
  const { property } = await seedAndOpen(landlord, [
    { label: 'Cottage', type: 'house' },
    { label: 'Shed', type: 'room', floor_label: 'Ground' },
  ]);
  await unitButton(page, 'Cottage').click();
  await tap(page, 'Divide');
  await tap(page, 'Floor', 'radio');
  await field(page, 'To floor').fill('1');
  await field(page, 'Rent per month').fill('7000');
  await tap(page, 'Create 2 units');
  await expect(unitButton(page, '1st floor')).toBeVisible();
  await tap(page, 'Back');

  await unitButton(page, 'Shed').click();
  await tap(page, 'Unit actions');
  await tap(page, 'Make it a part of another unit');
  await tap(page, 'Cottage', 'radio');
  await expect(page.getByRole('heading', { name: 'Part of' })).toBeVisible();
  await tap(page, 'Back');
  await expect(unitButton(page, 'Shed')).toContainText('Room · Cottage');
  await tap(page, 'Building view', 'radio');
  await expectAccessible(page, 'building-house');
  expect(await storedPlaces(landlord, property)).toEqual([
    'Ground: Ground',
    'Ground: Shed',
    '1st floor: 1st floor',
    'null: Cottage',
  ]);
});
