import { PDF, PNG, seedLinkedUnit } from '../mobile/test/support/seed';
import { expect, tap, test } from './fixtures';
import { JUNE, logCard, openListening, startLog, toast } from './rent-steps';
import { addFile, catchPrinting, generateInvoiceFor, openUnit, printedPage } from './steps';

test.use({ baseURL: ({ serverUrl }, use) => use(serverUrl.replace('127.0.0.1', 'office.test')) });

test('over plain HTTP, the app saves, hears, shows and prints within its security policy', async ({
  landlord,
  newPerson,
  page,
}) => {
  const blocked: string[] = [];
  await page.exposeFunction('reportBlocked', (what: string) => blocked.push(what));
  await page.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', (event) =>
      window['reportBlocked'](`${event.effectiveDirective} ${event.blockedURI}`)
    )
  );
  await catchPrinting(page);
  const tenant = await newPerson({ role: 'tenant', name: 'Mira Das' });
  await seedLinkedUnit(landlord, tenant);
  await openListening(page);
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);

  await openListening(tenant.page);
  await startLog(tenant.page);
  await tap(tenant.page, 'Save log');
  await expect(logCard(tenant.page, JUNE, 'Pending')).toBeVisible();
  await expect(toast(page)).toContainText('Mira Das logged');

  await openUnit(page);
  await addFile(page, 'Door.png', PNG, /library/);
  await addFile(page, 'Floor plan.pdf', PDF);
  await tap(page, 'Door.png');
  const photo = page.getByRole('dialog').locator('img');
  await expect.poll(() => photo.evaluate((image) => image['naturalWidth'])).toBeGreaterThan(0);
  await tap(page, 'Close');
  await tap(page, 'Floor plan.pdf');
  await Promise.all([page.waitForEvent('download'), tap(page, 'Open PDF')]);

  await openUnit(page);
  await tap(page, 'Invoices');
  await generateInvoiceFor(page, 'August 2026');
  await tap(page, 'Generate invoice');
  expect(await printedPage(page)).toContain('INV-0001');
  // zod tries `eval` once, and does without.
  expect(blocked.filter((what) => what !== 'script-src eval')).toEqual([]);
});
