import { seedLinkedUnit, seedLog } from '../../mobile/test/support/seed';
import { expect, expectAccessible, field, openApp, tap, test } from '../fixtures';
import { JUNE, logCard, openListening, shown } from '../rent-steps';

test('7. Rejection and resubmission', async ({ page, landlord, newPerson }) => {
  const tenant = await newPerson({ role: 'tenant', name: 'Mira Das' });
  const { tenancy } = await seedLinkedUnit(landlord, tenant);
  await seedLog(tenant, tenancy, { amount_paid: '1200' });
  await openListening(page);
  await tap(page, 'Rent logs', 'tab');
  await logCard(page, JUNE, 'Pending').click();

  await tap(page, 'Reject');
  await tap(page, 'Reject log');
  await expect(page.getByRole('alert')).toContainText('Give a reason');
  await expectAccessible(page, 'log-reject');
  await field(page, 'Reason').fill('A zero is missing');
  await tap(page, 'Reject log');
  await expect(shown(page, 'Rejected')).toBeVisible();

  await openApp(tenant.page);
  await tap(tenant.page, 'Rent logs', 'tab');
  await logCard(tenant.page, JUNE, 'Rejected').click();
  await expect(shown(tenant.page, 'Rejected: A zero is missing')).toBeVisible();
  await tap(tenant.page, 'Edit and resubmit');
  await expect(field(tenant.page, 'Amount paid')).toHaveValue('1200');
  await field(tenant.page, 'Amount paid').fill('12,000');
  await tap(tenant.page, 'Resubmit');
  await expect(shown(tenant.page, 'Pending')).toBeVisible();

  await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
  await expect(shown(page, 'Pending')).toBeVisible();
});
