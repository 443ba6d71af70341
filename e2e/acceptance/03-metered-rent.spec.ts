import { METERED, seedLetUnit, seedLog } from '../../mobile/test/support/seed';
import { expect, expectAccessible, field, openApp, tap, test } from '../fixtures';
import { amountDue, JULY, logCard, startLog } from '../rent-steps';

test('3. Metered rent calculation', async ({ page, landlord }) => {
  const { tenancy } = await seedLetUnit(landlord, METERED);
  await seedLog(landlord, tenancy, { prev_reading: '400', curr_reading: '450' });
  await openApp(page);
  await startLog(page);
  await expect(field(page, 'Previous reading')).toHaveValue('450');

  await field(page, 'Current reading').fill('440');
  await tap(page, 'Save log');
  await expect(page.getByRole('alert')).toHaveText(/can’t be below the previous one, 450/);

  await field(page, 'Current reading').fill('500');
  await expect(amountDue(page)).toContainText('₹1,400.00');
  await expect(page.getByRole('alert')).toBeHidden();
  await expectAccessible(page, 'log-editor-metered');
  await tap(page, 'Save log');

  await logCard(page, JULY, 'Confirmed').click();
  await expect(amountDue(page)).toContainText('₹1,400.00');
});
