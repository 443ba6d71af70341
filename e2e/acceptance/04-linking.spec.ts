import { seedLetUnit } from '../../mobile/test/support/seed';
import { expect, expectAccessible, tap, test } from '../fixtures';
import { shown } from '../rent-steps';
import { enterCode, openUnit } from '../steps';

test('4. Linking with an invite code', async ({ landlord, newPerson }) => {
  await seedLetUnit(landlord, { deposit: '24000' }, { end_date: '2040-05-31' });
  await openUnit(landlord.page);
  await tap(landlord.page, 'Generate invite code');
  const code = await landlord.page.getByText(/^[A-Z2-9]{8}$/).innerText();
  await expectAccessible(landlord.page, 'invite-code');
  await tap(landlord.page, 'Close');

  const { page } = await newPerson({ role: 'tenant', name: 'Mira Das' });
  await enterCode(page, `${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  await expect(page.getByRole('heading', { name: 'Flat 2A, 2nd floor' })).toBeVisible();
  await expect(shown(page, 'Asha Rai')).toBeVisible();
  await expectAccessible(page, 'link-unit');
  await tap(page, 'Confirm');

  await expect(page.getByRole('tab', { name: 'My unit', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Flat 2A, 2nd floor' })).toBeVisible();
  await expect(shown(page, '₹12,000.00 / month')).toBeVisible();
  await expect(shown(page, '31 May 2040')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Next due period' })).toContainText('1–30 Jun 2026');
  await expectAccessible(page, 'my-unit');

  await tap(landlord.page, 'Back');
  await tap(landlord.page, 'Back');
  await tap(landlord.page, /^Reminders/, 'tab');
  await expect(
    landlord.page.getByRole('button', { name: /Mira Das linked their account to Flat 2A/ })
  ).toBeVisible();
});
