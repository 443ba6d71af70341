import { seedLetUnit } from '../mobile/test/support/seed';
import { expect, expectAccessible, tap, test } from './fixtures';
import { openUnit } from './steps';

test.use({
  permissions: ['camera'],
  launchOptions: ({ launchOptions }, use) =>
    use({ ...launchOptions, args: ['--use-fake-device-for-media-stream'] }),
});

test('a photo taken in the browser joins the gallery', async ({ landlord, page }) => {
  await seedLetUnit(landlord);
  await openUnit(page);
  await tap(page, 'Add a photo or document');
  await expectAccessible(page, 'file-sources');
  await tap(page, 'Take a photo');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await expectAccessible(page, 'camera');
  await tap(page, 'Take photo');
  await expect(page.getByRole('button', { name: /^Photo \d.*\.jpg$/ })).toBeVisible();
});
