import { freshEmail, PASSWORD } from '../mobile/test/support/accounts';
import { expect, expectAccessible, field, openApp, tap, test } from './fixtures';

test('sign up, choose a role, switch it, sign out and sign in again', async ({ page }) => {
  const email = freshEmail();
  await openApp(page);
  await expectAccessible(page, 'sign-in');
  await tap(page, 'Create an account');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('short');
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');
  await expectAccessible(page, 'sign-up');
  await field(page, 'Password').fill(PASSWORD);
  await tap(page, 'Continue');
  await field(page, 'Name').fill('सीता राई');
  await tap(page, 'Sign up');

  await expect(page.getByText('What brings you here?')).toBeVisible();
  await expectAccessible(page, 'role-choice');
  await tap(page, /I manage property/);
  await tap(page, 'Profile', 'tab');
  await expectAccessible(page, 'profile');
  await tap(page, 'Switch to tenant');
  await expect(page.getByRole('tab', { name: 'My unit' })).toBeVisible();

  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await field(page, 'Email').fill(email.toUpperCase());
  await field(page, 'Password').fill('not the password');
  await tap(page, 'Sign in');
  await expect(page.getByRole('status').or(page.getByRole('alert'))).toContainText(/password/i);
  await field(page, 'Password').fill(PASSWORD);
  await tap(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'My unit', selected: true })).toBeVisible();
});

test('an unreachable server shows the banner and Retry, and loses nothing', async ({
  page,
  landlord,
}) => {
  await openApp(page);
  await tap(page, 'Profile', 'tab');
  await tap(page, /Name and phone/);
  await field(page, 'Phone').fill('980 000 0000');

  await page.route(/\/(health|profile)$/, (route) => route.abort());
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Offline');
  await tap(page, 'Back');
  await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
  await expectAccessible(page, 'discard');
  await page.keyboard.press('Escape');

  await tap(page, 'Save');
  await expectAccessible(page, 'retry');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.unrouteAll();
  await tap(page, 'Retry');
  await expect(page.getByRole('button', { name: /980 000 0000/ })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  expect((await landlord.api.get('/profile')).phone).toBe('980 000 0000');
});

test('two people each see their own account', async ({ page, landlord, newPerson }) => {
  const tenant = await newPerson({ role: 'tenant', name: 'Ben Lim' });
  for (const person of [landlord, tenant]) {
    await openApp(person.page);
    await tap(person.page, 'Profile', 'tab');
    await expect(person.page.getByText(person.email)).toBeVisible();
  }
  await expect(page.getByText('Ben Lim')).toBeHidden();
});
