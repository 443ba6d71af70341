import { expect, expectAccessible, field, openApp, tap, test } from '../fixtures';
import { shown, unitButton } from '../structuring/steps';

test('1. Creating a property and unit', async ({ landlord: { page } }) => {
  await openApp(page);
  await expect(page.getByRole('heading', { name: 'Add your first property' })).toBeVisible();
  await expectAccessible(page, 'properties-empty');

  await tap(page, 'Add property');
  await field(page, 'Name').fill('Lake View');
  await expectAccessible(page, 'property-editor');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'How do you let it?' })).toBeVisible();
  await expectAccessible(page, 'property-empty');

  await tap(page, 'Add unit');
  await field(page, 'Label').fill('Flat 2A');
  await field(page, 'Rent per month').fill('12000');
  await tap(page, 'Save');
  await expect(unitButton(page, 'Flat 2A')).toContainText(/Vacant.*₹12,000 \/ month/);

  await tap(page, 'Back');
  await expect(shown(page, '1 unit · 0 occupied')).toBeVisible();
  await openApp(page);
  await expect(page.getByRole('button', { name: /^Lake View/ })).toContainText('1 vacant');
});
