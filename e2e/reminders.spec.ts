import { seedLinkedUnit, seedLog } from '../mobile/test/support/seed';
import { expect, expectAccessible, openApp, tap, test } from './fixtures';
import { openListening, toast } from './rent-steps';

const inDays = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

test('each reminder opens its subject, and the history marks what is new', async ({
  page,
  landlord,
  newPerson,
}) => {
  await openApp(page);
  await tap(page, 'Reminders', 'tab');
  await expect(page.getByText('Nothing is due')).toBeVisible();

  const tenant = await newPerson({ role: 'tenant', name: 'Mira Das' });
  const dates = { start_date: inDays(-45), end_date: inDays(25) };
  const { tenancy } = await seedLinkedUnit(landlord, tenant, {}, dates);
  await seedLog(tenant, tenancy, { period_start: dates.start_date });
  await expect(toast(page)).toContainText('Rent logged');
  await tap(page, 'Dismiss');
  await expect(page.getByRole('heading', { name: 'Pending reviews' })).toBeVisible();
  await expectAccessible(page, 'reminders');

  for (const [reminder, title] of [
    [/^Payment to review/, 'Log review'],
    [/^Rent due on/, 'New log'],
    [/^Lease ending/, 'Mira Das'],
    [/^Rent logged New/, 'Log review'],
  ] as const) {
    await page.getByRole('button', { name: reminder }).first().click();
    await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
    await tap(page, 'Back');
  }
  await expect(page.getByText('New', { exact: true })).toHaveCount(1);
  await tap(page, 'Mark all read');
  await expect(page.getByText('New', { exact: true })).toBeHidden();
});

test('a push for the other role switches to it when opened', async ({
  page,
  landlord,
  newPerson,
}) => {
  const owner = await newPerson({ name: 'Omar Aziz' });
  const { tenancy } = await seedLinkedUnit(owner, landlord);
  await openListening(page);
  await seedLog(owner, tenancy);
  await tap(page, 'Open');
  await expect(page.getByRole('heading', { name: 'Rent log', exact: true })).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByRole('tab', { name: 'My unit' })).toBeVisible();
});

test('with notifications off, the socket closes and the Reminders tab still has it all', async ({
  page,
  landlord,
  newPerson,
}) => {
  const tenant = await newPerson({ role: 'tenant' });
  const { tenancy } = await seedLinkedUnit(landlord, tenant);
  const opened = page.waitForEvent('websocket');
  await openListening(page);
  const closed = (await opened).waitForEvent('close');
  await tap(page, 'Profile', 'tab');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await closed;
  await expectAccessible(page, 'profile-notifications-off');

  await seedLog(tenant, tenancy);
  await tap(page, 'Reminders', 'tab');
  await expect(page.getByRole('button', { name: /^Payment to review/ })).toBeVisible();
  await expect(toast(page)).toBeHidden();
});
