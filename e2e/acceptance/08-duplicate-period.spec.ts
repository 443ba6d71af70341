import { seedLetUnit, seedLog } from '../../mobile/test/support/seed';
import { expect, openApp, tap, test } from '../fixtures';
import { choosePeriod, JULY, logCard, startLog } from '../rent-steps';

test('8. Duplicate period', async ({ page, landlord }) => {
  const { tenancy } = await seedLetUnit(landlord);
  await seedLog(landlord, tenancy, { period_start: '2026-07-01' });
  await openApp(page);
  await startLog(page);
  await expect(page.getByRole('button', { name: /^Period: August 2026/ })).toBeVisible();

  await choosePeriod(page, 'July 2026');
  await tap(page, 'Save log');
  await expect(page.getByRole('alert')).toHaveText(/A log already exists for that period/);

  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(logCard(page, JULY)).toHaveCount(1);
});
