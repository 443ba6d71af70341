import { seedLinkedUnit } from '../../mobile/test/support/seed';
import { expect, expectAccessible, tap, test } from '../fixtures';
import { JUNE, logCard, openListening, shown, startLog, toast } from '../rent-steps';

test('6. Tenant log and landlord confirmation', async ({ page, landlord, newPerson }) => {
  const tenant = await newPerson({ role: 'tenant', name: 'Mira Das' });
  await seedLinkedUnit(landlord, tenant);
  const frames = await openListening(page);
  await openListening(tenant.page);

  await startLog(tenant.page);
  await tap(tenant.page, 'Save log');
  await expect(logCard(tenant.page, JUNE, 'Pending')).toBeVisible();

  await expect(toast(page)).toContainText(`Mira Das logged ₹12,000.00 for ${JUNE}`);
  expect(frames.filter((frame) => frame.includes('"log_created"'))).toHaveLength(1);
  await tap(page, 'Open');
  await expect(page.getByRole('heading', { name: 'Log review' })).toBeVisible();
  await expectAccessible(page, 'log-review');
  await tap(page, 'Confirm');
  await expect(shown(page, 'Confirmed')).toBeVisible();

  await expect(toast(tenant.page)).toContainText('Your landlord confirmed ₹12,000.00');
  await expect(logCard(tenant.page, JUNE, 'Confirmed')).toBeVisible();
  await tap(tenant.page, 'Reminders', 'tab');
  await expect(tenant.page.getByRole('button', { name: /^Payment confirmed New/ })).toBeVisible();
});
