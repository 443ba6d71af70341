import { DAILY, seedLetUnit } from '../../mobile/test/support/seed';
import { expect, expectAccessible, field, openApp, tap, test } from '../fixtures';
import { amountDue, JUNE, logCard, startLog } from '../rent-steps';

test('2. Daily rent calculation', async ({ page, landlord }) => {
  await seedLetUnit(landlord, DAILY, { start_date: '2026-05-20' });
  await openApp(page);
  await startLog(page);
  await expect(amountDue(page)).toContainText('₹9,300.00');

  await page.getByLabel('First day').fill('2026-06-01');
  await page.getByLabel('Last day').fill('2026-06-30');
  await expect(amountDue(page)).toContainText('₹9,000.00');
  await expect(field(page, 'Amount paid')).toHaveValue('9000');
  await expectAccessible(page, 'log-editor-daily');
  await tap(page, 'Save log');

  await logCard(page, JUNE, 'Confirmed').click();
  await expect(amountDue(page)).toContainText('₹9,000.00');
});
