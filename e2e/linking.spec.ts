import {
  METERED,
  seedFile,
  seedIssuedInvoice,
  seedLetUnit,
  seedLink,
  seedProperty,
  seedTenancy,
} from '../mobile/test/support/seed';
import { expect, expectAccessible, field, openApp, tap, test } from './fixtures';
import { shown } from './rent-steps';
import { enterCode, openUnit } from './steps';

test('reopening shows the current code, and regenerating voids it', async ({
  landlord,
  page,
  newPerson,
}) => {
  await seedLetUnit(landlord);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const code = page.getByText(/^[A-Z2-9]{8}$/);
  await openUnit(page);
  await tap(page, 'Generate invite code');
  const first = await code.innerText();
  await tap(page, 'Close');
  await tap(page, 'Generate invite code');
  await expect(code).toHaveText(first);
  await tap(page, 'Regenerate');
  await expect(code).not.toHaveText(first);
  await tap(page, 'Copy');
  await expect(shown(page, 'Code copied.')).toBeVisible();
  const second = await page.evaluate(() => navigator.clipboard.readText());

  const tenant = await newPerson({ role: 'tenant' });
  await enterCode(tenant.page, second);
  const confirm = tenant.page.getByRole('button', { name: 'Confirm' });
  await expect(confirm).toBeVisible();
  await field(tenant.page, 'Invite code').fill(first);
  await expect(confirm).toBeHidden();
  await tap(tenant.page, 'Find unit');
  await expect(tenant.page.getByRole('alert')).toHaveText('Code expired');
});

test('a tenant switches between units, and reads an ended tenancy’s history', async ({
  landlord,
  newPerson,
}) => {
  const tenant = await newPerson({ role: 'tenant' });
  const { page } = tenant;
  const old = await seedLetUnit(landlord);
  await seedLink(landlord, tenant, old.tenancy);
  await seedIssuedInvoice(landlord, old.tenancy, '2026-06-01');
  await landlord.api.post(`/tenancies/${old.tenancy.id}/end`, { ended_at: '2026-08-31' });
  const shutter = { label: 'पसल नम्बर १२, मूल सडकतर्फको कुना', type: 'shutter', ...METERED };
  const { units } = await seedProperty(landlord, [{ ...shutter, amount: null }], 'Market Block');
  await seedLink(landlord, tenant, await seedTenancy(landlord, units[0]));
  await seedFile(landlord, units[0], 'Shop front.png', { shared: true });

  await page.setViewportSize({ width: 320, height: 1400 });
  await openApp(page);
  await expect(page.getByRole('heading', { name: shutter.label })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Log rent/ })).toBeVisible();
  await expectAccessible(page, 'my-unit-narrow');

  await tap(page, /^Switch unit/);
  await tap(page, /^Flat 2A.*Ended 31 Aug 2026/, 'radio');
  await expect(page.getByText('last day is 31 Aug 2026')).toBeVisible();
  await expect(page.getByRole('button', { name: /INV-0001/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Log rent|Shop front/ })).toHaveCount(0);
  await expectAccessible(page, 'my-unit-ended');
});

test('deleting a landlord’s account counts what goes, and unlinks the tenant', async ({
  landlord,
  page,
  newPerson,
}) => {
  const tenant = await newPerson({ role: 'tenant' });
  const { unit, tenancy } = await seedLetUnit(landlord);
  await seedLink(landlord, tenant, tenancy);
  await seedFile(landlord, unit, 'Plan.pdf');
  await seedFile(landlord, tenancy, 'Lease.pdf');
  await openApp(page);
  await tap(page, 'Profile', 'tab');
  await tap(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText(
    '1 property, 1 unit, 1 tenancy, 0 rent logs, 0 invoices and 2 files'
  );
  await expectAccessible(page, 'delete-account');
  await tap(page, 'Cancel');
  await landlord.api.get('/profile');

  await tap(page, 'Delete account');
  await tap(page, 'Delete for good');
  await expect(field(page, 'Email')).toBeVisible();
  await expect(landlord.api.get('/profile')).rejects.toThrow('401');
  await openApp(tenant.page);
  await expect(tenant.page.getByRole('heading', { name: 'Link your unit' })).toBeVisible();
  await expectAccessible(tenant.page, 'my-unit-empty');
});

test('deleting a tenant’s account leaves the landlord’s tenancy, ready for a new code', async ({
  landlord,
  page,
  newPerson,
}) => {
  const tenant = await newPerson({ role: 'tenant' });
  await seedLink(landlord, tenant, (await seedLetUnit(landlord)).tenancy);
  await openApp(tenant.page);
  await tap(tenant.page, 'Profile', 'tab');
  await tap(tenant.page, 'Delete account');
  await expect(tenant.page.getByRole('dialog')).toContainText('unlinked from 1 rented unit');
  await tap(tenant.page, 'Delete for good');
  await expect(field(tenant.page, 'Email')).toBeVisible();

  await openUnit(page);
  await tap(page, 'Generate invite code');
  await expect(page.getByRole('dialog')).toContainText('Mira Das enters this code');
});
