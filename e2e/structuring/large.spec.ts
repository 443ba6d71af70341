import { expect, tap, test } from '../fixtures';
import { on, seedAndOpen, unitButton } from './steps';

test('a long list draws few rows while another screen covers it, and keeps its place', async ({
  landlord,
}) => {
  const { page } = landlord;
  const labels = Array.from({ length: 300 }, (_, index) => `Flat ${index + 1}`);
  await seedAndOpen(landlord, on('Ground', labels));
  await unitButton(page, 'Flat 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(unitButton(page, 'Flat 30')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await unitButton(page, 'Flat 30').click();
  await expect(page.getByText('No one rents this unit.')).toBeVisible();
  await tap(page, 'Edit unit');
  await tap(page, 'Back');
  expect(await page.getByText(/^Flat \d+ · Flat$/).count()).toBeLessThan(60);
  await tap(page, 'Back');
  await expect(unitButton(page, 'Flat 30')).toBeInViewport();
});
