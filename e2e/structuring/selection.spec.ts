import { METERED } from '../../mobile/test/support/seed';
import { expect, expectAccessible, field, tap, test } from '../fixtures';
import { inSheet, on, seedAndOpen, shown, storedPlaces, unitButton } from './steps';

const UNITS = [...on('1', ['101', '102']), ...on('2', ['201'], { ...METERED, deposit: '5000' })];

test('a selection is lowered by an amount, sparing meter rate and deposit, or given new terms', async ({
  landlord,
}) => {
  const { page, api } = landlord;
  const { units } = await seedAndOpen(landlord, UNITS);
  await tap(page, 'Select units');
  await tap(page, 'Select Floor 1', 'checkbox');
  await unitButton(page, '102', 'checkbox').click();
  await unitButton(page, '201', 'checkbox').click();
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  await expectAccessible(page, 'selection');

  await tap(page, 'Change rent');
  await tap(page, 'By amount', 'radio');
  await tap(page, 'Lower', 'radio');
  await field(page, 'Lower by').fill('2000');
  await tap(page, 'Save change');
  await expect(page.getByRole('alert')).toHaveText('201: That would take the rent below zero.');
  await field(page, 'Lower by').fill('200');
  await tap(page, 'Save change');
  await expect(unitButton(page, '101')).toContainText('₹11,800');
  await expect(unitButton(page, '102')).toContainText('₹12,000');
  expect(await api.get(`/units/${units[2].id}`)).toMatchObject({
    base_amount: '800.00',
    meter_rate: '8.00',
    deposit: '5000.00',
  });

  await tap(page, 'Actions for Floor 1');
  await tap(page, 'Select its units');
  await tap(page, 'Change rent');
  await tap(page, 'New terms', 'radio');
  await tap(page, 'Daily', 'radio');
  await field(page, 'Rate per day').fill('450');
  await tap(page, 'Save change');
  await expect(unitButton(page, '102')).toContainText('₹450 / day');
});

test('a selection is moved, retyped and deleted', async ({ landlord }) => {
  const { page } = landlord;
  const { property } = await seedAndOpen(landlord, UNITS);
  await tap(page, 'Building view', 'radio');
  const withBoth = async (action: string) => {
    await unitButton(page, '101').click({ delay: 700 });
    await unitButton(page, '102', 'checkbox').click();
    await tap(page, 'More');
    await tap(page, action);
  };

  await withBoth('Move to a floor');
  await tap(page, 'Floor 3', 'radio');
  await expectAccessible(page, 'move-to-floor');
  await inSheet(page, 'Move');
  await expect(page.getByRole('button', { name: 'Actions for Floor 3' })).toBeVisible();

  await withBoth('Change type');
  await tap(page, 'Room', 'radio');
  await tap(page, 'List view', 'radio');
  await expect(unitButton(page, '102')).toContainText('Room');

  await withBoth('Delete');
  await expect(shown(page, 'Deleted 2 units.')).toBeVisible();
  expect(await storedPlaces(landlord, property)).toEqual(['2: 201']);
});

test('a unit is duplicated, and a property’s structure copied', async ({ landlord }) => {
  const { page } = landlord;
  await seedAndOpen(landlord, UNITS);
  await unitButton(page, '101').click();
  await tap(page, 'Unit actions');
  await tap(page, 'Duplicate');
  await expect(page.getByRole('heading', { name: '103' })).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Property actions');
  await tap(page, 'Copy to a new property');
  await field(page, 'Name').fill('Hill View');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Hill View' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'All 4' })).toBeVisible();
  await expect(unitButton(page, '201')).toContainText('₹1,000 + ₹8 per unit');

  await tap(page, 'Property actions');
  await tap(page, 'Edit property');
  await field(page, 'Name').fill('Hill Top');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Hill Top' })).toBeVisible();
});
