import { readFileSync } from 'node:fs';
import {
  PDF,
  PNG,
  seedFile,
  seedLetUnit,
  seedLink,
  seedProperty,
} from '../mobile/test/support/seed';
import { expect, expectAccessible, field, openApp, tap, test } from './fixtures';
import { shown, toast } from './rent-steps';
import { addFile, openUnit } from './steps';

test('the gallery adds, opens, shares and deletes, with no token in any address', async ({
  landlord,
  page,
}) => {
  await seedLetUnit(landlord);
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url()));
  await openUnit(page);
  await addFile(page, 'बैठक कोठा.png', readFileSync('mobile/assets/icon.png'), /library/);
  await addFile(page, 'Floor plan.pdf', PDF);

  await tap(page, 'बैठक कोठा.png');
  const photo = page.getByRole('dialog').locator('img');
  await expect.poll(() => photo.evaluate((image) => image['naturalWidth'])).toBeGreaterThan(0);
  await page.getByRole('switch', { name: 'Shared with tenant' }).click();
  await expect(page.getByText('A linked tenant can open it.')).toBeVisible();
  await expectAccessible(page, 'file-sheet');
  await tap(page, 'Close');
  await page.getByRole('button', { name: 'बैठक कोठा.png, shared with tenant' }).hover();
  await expectAccessible(page, 'gallery');

  await tap(page, 'Floor plan.pdf');
  const downloading = page.waitForEvent('download');
  await tap(page, 'Open PDF');
  expect(readFileSync(await (await downloading).path())).toEqual(PDF);
  await tap(page, 'Delete');
  await tap(page, 'Delete file');
  await expect(page.getByText('Floor plan.pdf')).toHaveCount(0);
  expect(addresses.filter((address) => address.includes(landlord.token))).toEqual([]);
});

test('each refusal names its cause', async ({ landlord, page }) => {
  const { unit } = await seedLetUnit(landlord);
  await openUnit(page);

  await addFile(page, 'Scan.pdf', Buffer.concat([PDF, Buffer.alloc(10 * 1024 * 1024)]));
  await expect(page.getByText('This file is over 10 MB.')).toBeVisible();
  await tap(page, 'Dismiss');

  await addFile(page, 'Notes.pdf', Buffer.from('Only text, whatever its name says.'));
  await expect(page.getByText(/^Only images .* and PDFs can be added/)).toBeVisible();
  await expectAccessible(page, 'gallery-refusal');
  await tap(page, 'Dismiss');
  await tap(page, 'Remove Notes.pdf');
  await expect(page.getByText('Notes.pdf')).toHaveCount(0);

  for (let count = 0; count < 30; count++) await seedFile(landlord, unit, `Page ${count}.pdf`);
  await addFile(page, 'One more.pdf', PDF);
  await expect(toast(page)).toContainText('A unit holds at most 30 files.');
});

test('a new tenant’s documents go up after saving, and a failed one can be retried', async ({
  landlord,
  page,
}) => {
  await seedProperty(landlord, [{ label: 'Flat 2A' }]);
  await openUnit(page);
  await tap(page, 'Assign tenant');
  await field(page, 'Name').fill('Mira Das');
  await addFile(page, 'Wrong.png', PNG);
  await addFile(page, 'Lease.pdf', PDF);
  await addFile(page, 'Passport.png', PNG);
  await tap(page, 'Remove Wrong.png');
  await expectAccessible(page, 'tenant-documents');

  // The server stores the first file, but its reply is lost.
  await page.route(
    '**/files',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  await tap(page, 'Save');
  await expect(toast(page)).toContainText('Lease.pdf was not uploaded.');
  await tap(page, 'Retry');
  await expect(shown(page, 'Lease.pdf')).toBeHidden();

  await tap(page, /Mira Das/);
  await expect(page.getByRole('button', { name: /\.(pdf|png)$/ })).toHaveText([
    /Lease\.pdf/,
    /Passport\.png/,
  ]);
});

test('a tenant opens a shared photo, and cannot change it', async ({ landlord, newPerson }) => {
  const { unit, tenancy } = await seedLetUnit(landlord);
  const tenant = await newPerson({ role: 'tenant' });
  await seedLink(landlord, tenant, tenancy);
  await seedFile(landlord, unit, 'Kitchen.png', { shared: true });
  await openApp(tenant.page);
  await tap(tenant.page, 'Kitchen.png');
  const sheet = tenant.page.getByRole('dialog');
  await expect(sheet.locator('img')).toHaveAttribute('src', /^blob:/);
  await expect(sheet.getByRole('switch')).toHaveCount(0);
  await expect(sheet.getByRole('button')).toHaveCount(1);
});
