import { seedLetUnit, seedProperty } from '../../mobile/test/support/seed';
import { expect, expectAccessible, field, openApp, tap, test } from '../fixtures';
import {
  dateField,
  floorsFromTop,
  inSheet,
  on,
  openProperty,
  seedAndOpen,
  shown,
  storedPlaces,
  unitButton,
} from './steps';

test('a house is entered unit by unit, and a tenancy assigned and ended', async ({ landlord }) => {
  const { page } = landlord;
  await seedAndOpen(landlord);
  const saveAndGet = async (next: string) => {
    await tap(page, 'Save, add next');
    await expect(field(page, 'Label')).toHaveValue(next);
  };

  await tap(page, 'Add unit');
  await field(page, 'Label').fill('Shutter 1');
  await tap(page, 'Shutter', 'radio');
  await tap(page, 'Ground', 'radio');
  await field(page, 'Rent per month').fill('Rs. 18,000/-');
  await expect(shown(page, 'Read as 18,000.00')).toBeVisible();
  await saveAndGet('Shutter 2');
  await saveAndGet('Shutter 3');

  await field(page, 'Label').fill('Flat 1A');
  await tap(page, 'Flat', 'radio');
  await tap(page, '1st floor', 'radio');
  await tap(page, 'Quarterly', 'radio');
  await field(page, 'Rent per quarter').fill('36000');
  await saveAndGet('Flat 1B');
  await saveAndGet('Flat 1C');

  await field(page, 'Label').fill('Room 9');
  await tap(page, 'Room', 'radio');
  await tap(page, 'New', 'radio');
  await field(page, 'Floor name').fill('Roof');
  await tap(page, 'Monthly', 'radio');
  await tap(page, 'Metered', 'radio');
  await field(page, 'Base per month').fill('1000');
  await field(page, 'Rate per unit').fill('8');
  await expect(shown(page, '₹1,000 + 50 × ₹8 = ₹1,400.00')).toBeVisible();
  await saveAndGet('Room 10');
  await expectAccessible(page, 'unit-editor');
  await tap(page, 'Fixed', 'radio');
  await expect(field(page, 'Rent per month')).toHaveValue('36000');
  await tap(page, 'Daily', 'radio');
  await field(page, 'Rate per day').fill('300');
  await tap(page, 'Save');

  await expect(unitButton(page, 'Shutter 2')).toContainText('₹18,000 / month');
  await expect(unitButton(page, 'Flat 1B')).toContainText('₹36,000 / quarter');
  await expect(unitButton(page, 'Room 9')).toContainText('₹1,000 + ₹8 per unit');
  await expect(unitButton(page, 'Room 10')).toContainText('₹300 / day');
  expect(await floorsFromTop(page)).toEqual(['Ground', '1st floor', 'Roof']);

  await unitButton(page, 'Flat 1A').click();
  await expectAccessible(page, 'unit-vacant');
  await tap(page, 'Assign tenant');
  await field(page, 'Name').fill('Sita Rai');
  await dateField(page, 'Start date').fill('2026-07-01');
  await dateField(page, 'Lease end').fill('2026-06-30');
  await tap(page, 'Save');
  await expect(shown(page, 'The lease can’t end before it starts.')).toBeVisible();
  await expectAccessible(page, 'tenant-editor');
  await dateField(page, 'Lease end').fill('2028-06-30');
  await tap(page, 'Save');
  await expect(shown(page, 'Since 1 Jul 2026 · lease to 30 Jun 2028')).toBeVisible();
  await tap(page, 'Back');
  await expect(unitButton(page, 'Flat 1A')).toContainText(/Occupied.*Sita Rai/);

  await tap(page, 'Property actions');
  await tap(page, 'Delete property');
  await expect(shown(page, /Flat 1A is let to Sita Rai/)).toBeVisible();

  await unitButton(page, 'Flat 1A').click();
  await tap(page, 'End tenancy');
  await dateField(page, 'Last day charged').fill('2026-12-31');
  await expectAccessible(page, 'end-tenancy');
  await inSheet(page, 'End tenancy');
  await expect(page.getByRole('button', { name: 'Assign tenant' })).toBeVisible();
  await tap(page, /^Sita Rai 1 Jul–31 Dec 2026/);
  await expect(shown(page, 'Last day charged')).toBeVisible();
  await expectAccessible(page, 'tenancy-record');
});

test('the editor names each fault beside its field, finds a currency and asks before leaving', async ({
  landlord,
}) => {
  const { page } = landlord;
  await seedAndOpen(landlord, on('Ground', ['Shop 1']));
  await tap(page, 'Actions for Ground');
  await tap(page, 'Add a unit here');
  await field(page, 'Rent per month').fill('12.000');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(['Enter a label.', /For thousands, type 12000/]);

  await field(page, 'Label').fill('SHOP1');
  await field(page, 'Rent per month').fill('१२०००');
  await tap(page, 'Currency: INR');
  await page.getByRole('searchbox').fill('nepal');
  await expectAccessible(page, 'currency');
  await tap(page, /^NPR/, 'radio');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Ground already has a unit labelled SHOP1.');

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await field(page, 'Label').fill('Shop 2');
  await tap(page, 'Save');
  await expect(unitButton(page, 'Shop 2')).toContainText('Rs 12,000 / month');
  await tap(page, 'Add unit');
  await expect(page.getByRole('button', { name: 'Currency: NPR' })).toBeVisible();
});

test('a save whose reply is lost makes one unit, with what was typed last', async ({
  landlord,
}) => {
  const { page } = landlord;
  const { property } = await seedAndOpen(landlord);
  await tap(page, 'Add unit');
  await field(page, 'Label').fill('Flat 1');
  await field(page, 'Rent per month').fill('1200');
  await page.route('**/units', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await field(page, 'Rent per month').fill('12000');
  await tap(page, 'Retry');
  await expect(unitButton(page, 'Flat 1')).toContainText('₹12,000 / month');
  expect(await storedPlaces(landlord, property)).toEqual(['null: Flat 1']);
});

test('an edit from a stale copy is refused with the input kept, and spares the other change', async ({
  landlord,
}) => {
  const { page, api } = landlord;
  const { property, units } = await seedAndOpen(landlord, on('1', ['Flat 1']));
  await unitButton(page, 'Flat 1').click();
  await tap(page, 'Edit unit');
  await field(page, 'Label').fill('Garden flat');
  await api.patch(`/properties/${property.id}/units`, {
    units: [{ id: units[0].id, version: 1, amount: '15000' }],
  });

  const refreshed = page.waitForResponse(`**/properties/${property.id}`);
  await tap(page, 'Save');
  await expect(shown(page, /changed on another device/)).toBeVisible();
  await expect(field(page, 'Label')).toHaveValue('Garden flat');
  await (await refreshed).finished();
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Garden flat' })).toBeVisible();
  await expect(shown(page, '₹15,000.00')).toBeVisible();
});

test('a tenancy is edited, and one entered by mistake removed', async ({ landlord }) => {
  const { page } = landlord;
  await seedLetUnit(landlord);
  await openProperty(page);
  await unitButton(page, 'Flat 2A').click();
  await tap(page, /^Mira Das/);
  await tap(page, 'Edit tenant');
  await field(page, 'Phone').fill('+977 980 111 2222');
  await tap(page, 'Save');
  await expect(shown(page, '+977 980 111 2222')).toBeVisible();
  await tap(page, /Remove it$/);
  await inSheet(page, 'Remove');
  await expect(page.getByRole('button', { name: 'Assign tenant' })).toBeVisible();
});

test('offline, properties and units open from the cache under a banner', async ({ landlord }) => {
  const { page } = landlord;
  await seedProperty(landlord, on('1', ['Flat 1']));
  await openApp(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Flat 1');
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort()
  );
  await openProperty(page);
  await unitButton(page, 'Flat 1').click();
  await expect(shown(page, '₹12,000.00')).toBeVisible();
  await expect(shown(page, /^Offline/)).toBeVisible();
});

test('a server error shows Retry, never an empty list', async ({ landlord }) => {
  const { page } = landlord;
  await seedProperty(landlord);
  await page.route('**/properties?*', (route) => route.fulfill({ status: 500 }));
  await openApp(page);
  await expect(shown(page, 'Could not load this')).toBeVisible();
  await page.unrouteAll();
  await tap(page, 'Retry');
  await expect(page.getByRole('button', { name: /^Lake View/ })).toBeVisible();
});
