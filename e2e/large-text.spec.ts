import {
  DAILY,
  METERED,
  seedFile,
  seedIssuedInvoice,
  seedLinkedUnit,
  seedLog,
  seedProperty,
  seedTenancy,
} from '../mobile/test/support/seed';
import { expect, field, openApp, tap, test } from './fixtures';
import { brokenWords, scaleText } from './large-text';
import { on, unitButton } from './structuring/steps';

/** Leaves a picture of the screen, and another of each screenful that it scrolls to. */
async function check(page, name: string) {
  await expect
    .configure({ soft: true })
    .poll(() => brokenWords(page), { message: name, timeout: 2000 })
    .toEqual([]);
  // A sheet takes this long to rise.
  await page.waitForTimeout(200);
  for (let part = 1; part <= 4; part++) {
    await page.screenshot({ path: `test-results/screens/large-${name}-${part}.png` });
    const hasMore = await page.evaluate(() => {
      const body = document
        .elementsFromPoint(12, innerHeight * 0.6)
        .find((node) => getComputedStyle(node).overflowY === 'auto');
      const before = body?.scrollTop;
      body?.scrollBy(0, body.clientHeight - 40);
      return body?.scrollTop !== before;
    });
    if (!hasMore) return;
  }
}

test.beforeEach(({ page }) => scaleText(page, 2));

test('a building is entered with doubled text', async ({ landlord: { page } }) => {
  await openApp(page);
  await check(page, 'first');
  await tap(page, 'Add property');
  await field(page, 'Name').fill('Lake View');
  await tap(page, 'Save');
  await page.getByText('How do you let it?').waitFor();
  await check(page, 'starting-points');
  await tap(page, /^Shops below/);
  await field(page, 'Rent per month').fill('18000');
  await check(page, 'plan');
  await tap(page, /Needs its rent/);
  await field(page, 'Rent per month').fill('12000');
  await tap(page, 'Create 6 units');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await check(page, 'added');
  await tap(page, 'Add unit');
  await tap(page, 'Metered', 'radio');
  await field(page, 'Base per month').fill('1000');
  await field(page, 'Rate per unit').fill('8');
  await check(page, 'unit-editor');
});

test('a building is browsed and changed with doubled text', async ({ landlord }) => {
  const { page } = landlord;
  const { units } = await seedProperty(landlord, [
    ...on('Ground', ['Shutter 1', 'Shutter 2'], { type: 'shutter', amount: '125000' }),
    ...on('1st floor', ['Flat 1A', 'Flat 1B'], METERED),
  ]);
  await seedTenancy(landlord, units[0]);
  await seedFile(landlord, units[0], 'Agreement.pdf');
  await openApp(page);
  await page.getByText('Lake View').waitFor();
  await check(page, 'properties');
  await page.getByRole('searchbox').fill('mira');
  await page.getByText(/^Shutter 1/).waitFor();
  await check(page, 'search');
  await tap(page, /^Shutter 1/);
  await page.getByText('Agreement.pdf').waitFor();
  await check(page, 'unit');
  await tap(page, 'Generate invite code');
  await page.getByRole('dialog').waitFor();
  await check(page, 'invite');
  await tap(page, 'Close');
  await tap(page, 'End tenancy');
  await check(page, 'ending');
  await tap(page, 'Close');
  await tap(page, /^Mira Das/);
  await check(page, 'tenancy');
  await tap(page, 'Edit tenant');
  await check(page, 'tenant-editor');

  await openApp(page);
  await tap(page, /^Lake View/);
  await unitButton(page, 'Shutter 1').waitFor();
  await check(page, 'list');
  await tap(page, 'Building view', 'radio');
  await check(page, 'building');
  await tap(page, 'Actions for Ground');
  await check(page, 'floor-menu');
  await tap(page, 'Select its units');
  await check(page, 'selection');
  await tap(page, 'Change rent');
  await field(page, 'Raise by').fill('10');
  await check(page, 'raise');
});

test('rent is logged, reviewed and invoiced with doubled text', async ({ landlord, newPerson }) => {
  const tenant = await newPerson({ role: 'tenant', name: 'Mira Das' });
  const { tenancy } = await seedLinkedUnit(landlord, tenant, { ...DAILY, daily_rate: '4500' });
  await seedLog(tenant, tenancy);
  await seedIssuedInvoice(landlord, tenancy, '2026-06-01');
  const { page } = landlord;
  await openApp(page);
  await tap(page, 'Rent logs', 'tab');
  await page.getByText('Pending').last().waitFor();
  await check(page, 'logs');
  await tap(page, /^1–30 Jun 2026/);
  await check(page, 'review');
  await tap(page, 'Back');
  await tap(page, 'New log');
  await field(page, 'Amount paid').waitFor();
  await check(page, 'log-form');
  await tap(page, 'Back');
  await tap(page, 'Reminders', 'tab');
  await page.getByText('Pending reviews').waitFor();
  await check(page, 'reminders');
  await tap(page, 'Profile', 'tab');
  await check(page, 'profile');

  await scaleText(tenant.page, 2);
  await openApp(tenant.page);
  await tenant.page.getByText(/INV-0001/).waitFor();
  await check(tenant.page, 'my-unit');
  await tap(tenant.page, /INV-0001/);
  await check(tenant.page, 'invoice');
});

test('an account is made with doubled text', async ({ page }) => {
  await openApp(page);
  await check(page, 'sign-in');
  await tap(page, 'Create an account');
  await check(page, 'sign-up');
});
