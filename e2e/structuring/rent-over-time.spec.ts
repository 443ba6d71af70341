import { seedLetUnit } from '../../mobile/test/support/seed';
import { expect, expectAccessible, field, tap, test } from '../fixtures';
import { dateField, inSheet, openProperty, shown, unitButton } from './steps';

test('past, present and scheduled terms are shown, and a scheduled change is withdrawn', async ({
  landlord,
}) => {
  const { page } = landlord;
  await seedLetUnit(landlord, { deposit: '24000' });
  await openProperty(page);
  await unitButton(page, 'Flat 2A').click();

  await tap(page, 'Edit unit');
  await expect(dateField(page, 'Changes apply from')).toHaveValue('2026-06-01');
  await dateField(page, 'Changes apply from').fill('2026-08-01');
  await field(page, 'Rent per month').fill('13200');
  await expectAccessible(page, 'unit-editor-let');
  await tap(page, 'Save');
  await expect(shown(page, '₹13,200.00')).toBeVisible();
  await expect(shown(page, /^Until 31 Jul 2026/)).toBeVisible();

  await tap(page, 'Change rent');
  await tap(page, 'Daily', 'radio');
  await field(page, 'Rate per day').fill('500');
  await dateField(page, 'From').fill('2099-03-15');
  await expect(shown(page, '1 Apr 2099')).toBeVisible();
  await expectAccessible(page, 'new-terms');
  await tap(page, 'Schedule change');
  await expect(page.getByText('Scheduled', { exact: true })).toBeVisible();
  await expect(shown(page, '₹500 / day')).toBeVisible();
  await expectAccessible(page, 'unit-detail');

  await tap(page, 'Withdraw the change from 15 Mar 2099');
  await inSheet(page, 'Withdraw');
  await expect(shown(page, '₹500 / day')).toBeHidden();
});

test('billing switches to quarterly in mid-tenancy, but not across a logged month', async ({
  landlord,
}) => {
  const { page, api } = landlord;
  const { tenancy } = await seedLetUnit(landlord);
  const payment = {
    tenancy_id: tenancy.id,
    amount_paid: '1',
    paid_on: '2026-07-02',
    method: 'cash',
  };
  await api.post('/rent-logs', { ...payment, period_start: '2026-07-01' });
  await openProperty(page);
  await unitButton(page, 'Flat 2A').click();

  await tap(page, 'Change rent');
  await tap(page, 'Quarterly', 'radio');
  await field(page, 'Rent per quarter').fill('35000');
  await dateField(page, 'From').fill('2026-06-01');
  await tap(page, 'Save change');
  await expect(page.getByRole('alert')).toHaveText(/^1–31 Jul 2026 is already logged/);
  await dateField(page, 'From').fill('2026-08-01');
  await tap(page, 'Save change');
  await expect(shown(page, '₹35,000.00 / quarter')).toBeVisible();

  const next = await api.post('/rent-logs', { ...payment, period_start: '2026-08-01' });
  expect(next).toMatchObject({ period_end: '2026-10-31', amount_due: '35000.00' });
});
