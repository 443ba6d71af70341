import { seedFile, seedLetUnit, seedLink } from '../../mobile/test/support/seed';
import { expect, openApp, tap, test } from '../fixtures';
import { openUnit } from '../steps';

test('12. Tenant visibility', async ({ landlord, newPerson }) => {
  const { unit, tenancy } = await seedLetUnit(landlord);
  const tenant = await newPerson({ role: 'tenant' });
  await seedLink(landlord, tenant, tenancy);
  await seedFile(landlord, unit, 'Title deed.pdf');
  await seedFile(landlord, unit, 'House rules.pdf', { shared: true });
  await seedFile(landlord, tenancy, 'Reference.pdf');
  await seedFile(landlord, tenancy, 'Lease.pdf', { shared: true });
  const documents = tenant.page.getByRole('button', { name: /\.pdf/ });

  await openApp(tenant.page);
  await expect(documents).toHaveText([/House rules\.pdf/, /Lease\.pdf/]);

  await openUnit(landlord.page);
  await tap(landlord.page, 'House rules.pdf, shared with tenant');
  await landlord.page.getByRole('switch', { name: 'Shared with tenant' }).click();
  await expect(landlord.page.getByText('Only you can see it.')).toBeVisible();

  await tap(tenant.page, 'Profile', 'tab');
  await tap(tenant.page, 'My unit', 'tab');
  await expect(documents).toHaveText([/Lease\.pdf/]);
});
