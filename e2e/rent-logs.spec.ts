import {
  METERED,
  seedLetUnit,
  seedLinkedUnit,
  seedLog,
  seedProperty,
  seedTenancy,
  storedLogs,
} from '../mobile/test/support/seed';
import { expect, expectAccessible, field, openApp, tap, test } from './fixtures';
import { amountDue, JULY, JUNE, logCard, shown, startLog, toast } from './rent-steps';

test('an instalment is added up, and the earlier log stays as corrected', async ({
  page,
  landlord,
}) => {
  const { tenancy } = await seedLetUnit(landlord);
  await seedLog(landlord, tenancy, { amount_paid: '5000' });
  await openApp(page);
  await tap(page, 'Rent logs', 'tab');
  await logCard(page, JUNE, 'Confirmed .* ₹7,000.00 left').click();
  await expectAccessible(page, 'rent-log');

  await tap(page, 'Add instalment');
  await expect(field(page, 'Amount paid now')).toHaveValue('7000');
  await field(page, 'Amount paid now').fill('4,000');
  await expect(page.getByText('that makes ₹9,000.00. ₹3,000.00 is left to pay.')).toBeVisible();
  await expectAccessible(page, 'log-instalment');
  await tap(page, 'Save log');

  await expect(shown(page, 'Corrected')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Correct', exact: true })).toBeHidden();
  await tap(page, 'See the correction');
  await expect(shown(page, '₹3,000.00')).toBeVisible();
});

test('a tenant’s correction waits for review, which points out a changed reading', async ({
  page,
  landlord,
  newPerson,
}) => {
  const tenant = await newPerson({ role: 'tenant' });
  const { tenancy } = await seedLinkedUnit(landlord, tenant, METERED);
  await seedLog(landlord, tenancy, {
    prev_reading: '400',
    curr_reading: '450',
    amount_paid: '1400',
  });
  await seedLog(landlord, tenancy, {
    period_start: '2026-07-01',
    curr_reading: '500',
    amount_paid: '1400',
  });
  await openApp(tenant.page);
  await tap(tenant.page, 'Rent logs', 'tab');
  await logCard(tenant.page, JULY).click();
  await tap(tenant.page, 'Correct');
  await field(tenant.page, 'Previous reading').fill('460');
  await expect(amountDue(tenant.page)).toContainText('₹1,320.00');
  await expect(field(tenant.page, 'Amount paid')).toHaveValue('1400');
  await tap(tenant.page, 'Save log');
  await expect(shown(tenant.page, 'A correction is waiting for review.')).toBeVisible();

  await openApp(page);
  await tap(page, 'Rent logs', 'tab');
  await tap(page, 'Pending', 'radio');
  await expect(logCard(page, JUNE)).toBeHidden();
  await logCard(page, JULY, 'Pending').click();
  await expect(page.getByText('460, differs from the last confirmed reading, 450')).toBeVisible();
  await expectAccessible(page, 'log-review-correction');
  await tap(page, 'Confirm');
  await expect(toast(page)).toContainText('Log confirmed');
  await tap(page, 'Back');
  await expect(page.getByText('No pending logs')).toBeVisible();
  await tap(page, 'Show all logs');
  await expect(logCard(page, JULY, 'Corrected')).toBeVisible();
  await expectAccessible(page, 'rent-logs');
});

test('with several tenancies the add button asks which, and a receipt goes with the log', async ({
  page,
  landlord,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const { units } = await seedProperty(landlord, [
    { label: 'Flat 1A' },
    { label: 'पूर्वतर्फको ठूलो कोठा', ...METERED },
  ]);
  await seedTenancy(landlord, units[0]);
  await seedTenancy(landlord, units[1], { tenant_name: 'सीता कुमारी श्रेष्ठ राजभण्डारी' });
  await openApp(page);
  await tap(page, 'Rent logs', 'tab');
  await expect(page.getByText('No rent logged yet')).toBeVisible();
  await expectAccessible(page, 'rent-logs-empty');
  await tap(page, 'New log');
  await page.getByPlaceholder('Tenant, unit or property').fill('सीता');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await tap(page, /^सीता/, 'radio');

  await field(page, 'Current reading').fill('530');
  await tap(page, 'Save log');
  await expect(page.getByRole('alert')).toHaveText('Enter the previous meter reading.');
  await field(page, 'Previous reading').fill('520');
  await expect(field(page, 'Amount paid')).toHaveValue('1080');
  await expectAccessible(page, 'log-editor-narrow');
  await tap(page, 'Attach a receipt');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose from library');
  await (await chooser).setFiles('mobile/assets/favicon.png');
  await expect(page.getByText('favicon.png')).toBeVisible();
  await tap(page, 'Save log');

  await logCard(page, JUNE, 'Confirmed').click();
  await expect(page.getByRole('img', { name: 'Photo of the receipt' }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Attach a receipt' })).toBeHidden();
  await expectAccessible(page, 'rent-log-narrow');
});

test('a queued log that is refused keeps what was typed', async ({ landlord, newPerson }) => {
  const tenant = await newPerson({ role: 'tenant' });
  const { page } = tenant;
  const { tenancy } = await seedLinkedUnit(landlord, tenant);
  await openApp(page);
  await startLog(page);
  await field(page, 'Note').fill('Left with the caretaker');
  await page.context().setOffline(true);
  await tap(page, 'Save log');
  await expect(logCard(page, JUNE, 'Waiting to send')).toBeVisible();

  await seedLog(landlord, tenancy);
  await page.context().setOffline(false);
  await logCard(page, JUNE, 'Not saved .* A log already exists').click({ timeout: 40_000 });
  await expect(field(page, 'Note')).toHaveValue('Left with the caretaker');
  await expectAccessible(page, 'log-editor-refused');
  await tap(page, /^Period: /);
  await tap(page, /^July 2026/, 'radio');
  await tap(page, 'Save log');
  await expect(logCard(page, JULY, 'Pending')).toBeVisible();
  await expect(logCard(page, JUNE)).toHaveCount(1);
  expect((await storedLogs(landlord))[0].note).toBe('Left with the caretaker');
});

test('a former tenant can read their logs and change nothing', async ({ landlord, newPerson }) => {
  const tenant = await newPerson({ role: 'tenant' });
  const { page } = tenant;
  const { tenancy } = await seedLinkedUnit(landlord, tenant);
  await seedLog(landlord, tenancy, { amount_paid: '5000' });
  await landlord.api.post(`/tenancies/${tenancy.id}/end`, { ended_at: '2026-07-31' });
  await openApp(page);
  await tap(page, 'Rent logs', 'tab');
  await expect(logCard(page, JUNE)).toBeVisible();
  await expect(page.getByRole('button', { name: 'New log' })).toBeHidden();
  await logCard(page, JUNE).click();
  await expect(page.getByText('its logs can only be read')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/^.$/]);
});

test('a unit lists its latest logs, and its button opens the next period', async ({
  page,
  landlord,
}) => {
  const { tenancy } = await seedLetUnit(landlord, {}, { start_date: '2021-01-01' });
  for (const month of ['04', '05', '06', '07']) {
    await seedLog(landlord, tenancy, { period_start: `2026-${month}-01` });
  }
  await openApp(page);
  await tap(page, /^Lake View/);
  await tap(page, /^Flat 2A/);
  await expect(logCard(page, JULY)).toBeVisible();
  await page.getByRole('button', { name: 'See all 4 logs' }).scrollIntoViewIfNeeded();
  await expectAccessible(page, 'unit-logs');
  await tap(page, 'See all 4 logs');
  await expect(logCard(page, '1–30 Apr 2026')).toBeVisible();
  await expectAccessible(page, 'tenancy-logs');
  await tap(page, 'Back');

  await tap(page, 'Log rent for August');
  await tap(page, /^Period: August 2026/);
  await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toBeInViewport();
  await expectAccessible(page, 'period-picker');
  await tap(page, /^August 2026/, 'radio');
  await tap(page, 'Save log');
  await expect(page.getByRole('button', { name: 'Log rent for September' })).toBeVisible();
});
