import {
  METERED,
  seedIssuedInvoice,
  seedLetUnit,
  seedLink,
  seedProperty,
} from '../mobile/test/support/seed';
import { expect, expectAccessible, field, openApp, tap, test } from './fixtures';
import { shown } from './rent-steps';
import { catchPrinting, generateInvoiceFor, openUnit, printedPage } from './steps';

const METER = { ...METERED, amount: null };

test('a metered invoice asks for readings, is issued, and is replaced when they change', async ({
  landlord,
  page,
  newPerson,
}) => {
  const tenant = await newPerson({ role: 'tenant' });
  await seedLink(landlord, tenant, (await seedLetUnit(landlord, METER)).tenancy);
  const total = page.getByRole('group', { name: 'Total' });
  await openUnit(page);
  await tap(page, 'Invoices');
  await generateInvoiceFor(page, 'July 2026');
  await field(page, 'Previous reading').fill('450');
  await field(page, 'Current reading').fill('440');
  await tap(page, 'Generate invoice');
  await expect(page.getByRole('alert')).toContainText('can’t be below the previous one');
  await field(page, 'Current reading').fill('500');
  await expect(total).toContainText('₹1,400.00');
  await expectAccessible(page, 'new-invoice-metered');
  await tap(page, 'Generate invoice');
  await tap(page, 'Mark issued');
  await tap(page, 'Issue invoice');
  await expect(shown(page, 'Issued on')).toBeVisible();
  await tap(page, 'Back');

  await generateInvoiceFor(page, 'July 2026');
  await expect(field(page, 'Current reading')).toHaveValue('500');
  await field(page, 'Current reading').fill('510');
  await tap(page, 'Generate invoice');
  await expect(page.getByRole('heading', { name: 'Invoice INV-0002' })).toBeVisible();
  await expect(shown(page, 'INV-0001')).toBeVisible();
  await expect(total).toContainText('₹1,480.00');

  await openApp(tenant.page);
  await expect(tenant.page.getByRole('button', { name: /INV-/ })).toHaveText([/Issued.*INV-0001/]);

  await tap(page, 'Mark issued');
  await tap(page, 'Issue invoice');
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: /Replaced.*INV-0001/ })).toBeVisible();
  await expectAccessible(page, 'invoices');
});

test('an ended tenancy is invoiced with its log’s readings', async ({ landlord, page }) => {
  const { tenancy } = await seedLetUnit(landlord, METER);
  await landlord.api.post('/rent-logs', {
    tenancy_id: tenancy.id,
    period_start: '2026-07-01',
    prev_reading: '520',
    curr_reading: '530',
    amount_paid: '1080',
    paid_on: '2026-07-15',
    method: 'cash',
  });
  await landlord.api.post(`/tenancies/${tenancy.id}/end`, { ended_at: '2026-07-15' });
  await openUnit(page);
  await tap(page, /Mira Das/);
  await tap(page, 'Invoices');
  await tap(page, 'New invoice');
  await tap(page, 'Generate invoice');
  await expect(page.getByRole('heading', { name: 'Invoice INV-0001' })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/Base rent/, /520 to 530.*₹80\.00/]);
});

test('on a vacant unit, an invoice and a code both offer Assign tenant first', async ({
  landlord,
  page,
}) => {
  await seedProperty(landlord, [{ label: 'Flat 2A' }]);
  await openUnit(page);
  await tap(page, 'Generate invite code');
  await expect(page.getByRole('dialog', { name: 'Assign a tenant first' })).toBeVisible();
  await tap(page, 'Cancel');
  await tap(page, 'Invoices');
  await tap(page, 'New invoice');
  await page.getByRole('dialog').getByRole('button', { name: 'Assign tenant' }).click();
  await expect(field(page, 'Name')).toBeVisible();
});

test('a tenant’s PDF shows names as text, in any script', async ({
  landlord,
  newPerson,
  context,
}) => {
  const name = 'मीरा दास <b>& "Sons"</b>';
  const meter = '<img src=x> बिजुली';
  const tenant = await newPerson({ role: 'tenant' });
  const { tenancy } = await seedLetUnit(
    landlord,
    { ...METER, meter_name: meter },
    { tenant_name: name }
  );
  await seedLink(landlord, tenant, tenancy);
  await seedIssuedInvoice(landlord, tenancy, '2026-06-01', {
    prev_reading: '450',
    curr_reading: '500',
  });
  await catchPrinting(tenant.page);
  await openApp(tenant.page);
  await tap(tenant.page, /INV-0001/);

  const paper = await context.newPage();
  await paper.setContent(await printedPage(tenant.page));
  await expect(paper.locator('main')).toContainText(name);
  await expect(paper.locator('tbody')).toContainText(meter);
  await expect(paper.locator('b, img')).toHaveCount(0);
  await paper.pdf({ path: 'test-results/screens/invoice.pdf', preferCSSPageSize: true });
});
