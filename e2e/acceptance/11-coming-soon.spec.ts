import type { Page } from '@playwright/test';
import { seedLetUnit, seedLink } from '../../mobile/test/support/seed';
import { expect, openApp, tap, test } from '../fixtures';

async function expectOnlyAMessage(page: Page, feature: string) {
  const tile = page.getByRole('button', { name: `${feature} — coming soon` });
  await tile.waitFor();
  const fieldsBefore = await page.getByRole('textbox').count();
  const writes: string[] = [];
  page.on('request', (request) => {
    const isWrite = request.method() !== 'GET' && !/socket\.io|profile/.test(request.url());
    if (isWrite) writes.push(request.url());
  });
  await tile.click();
  await expect(page.getByRole('status')).toContainText(`${feature}: coming soon.`);
  await expect(tile).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(fieldsBefore);
  expect(writes).toEqual([]);
}

test('11. Coming-soon features', async ({ landlord, newPerson }) => {
  const tenant = await newPerson({ role: 'tenant' });
  await seedLink(landlord, tenant, (await seedLetUnit(landlord)).tenancy);

  await openApp(landlord.page);
  await tap(landlord.page, /^Lake View/);
  await expectOnlyAMessage(landlord.page, 'Reports');

  await openApp(tenant.page);
  await expectOnlyAMessage(tenant.page, 'Maintenance');
});
