import { seedLetUnit } from '../../mobile/test/support/seed';
import { expect, expectAccessible, tap, test } from '../fixtures';
import { catchPrinting, generateInvoiceFor, openUnit, printedPage } from '../steps';

test('9. Invoice', async ({ landlord, page, context }) => {
  await seedLetUnit(landlord);
  await catchPrinting(page);
  await openUnit(page);
  await tap(page, 'Invoices');
  await generateInvoiceFor(page, 'August 2026');
  await expectAccessible(page, 'new-invoice');
  await tap(page, 'Generate invoice');

  await expect(page.getByRole('heading', { name: 'Invoice INV-0001' })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/^Rent.*₹12,000\.00$/]);
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('₹12,000.00');
  await expectAccessible(page, 'invoice');

  const paper = await context.newPage();
  await paper.setContent(await printedPage(page));
  for (const words of ['INV-0001', 'Asha Rai', 'Mira Das', 'Flat 2A', '1–31 Aug 2026']) {
    await expect(paper.locator('body')).toContainText(words);
  }
  await expect(paper.locator('tfoot')).toContainText('₹12,000.00');
});
