import { seedLetUnit } from '../../mobile/test/support/seed';
import { expect, expectAccessible, tap, test } from '../fixtures';
import { inSheet, on, openProperty, seedAndOpen, shown, storedPlaces, unitButton } from './steps';

test('a deleted unit whose label has been taken is restored under another', async ({
  landlord,
}) => {
  const { page, api } = landlord;
  const { property, units } = await seedAndOpen(landlord, on('1', ['Room 1', 'Room 2', 'Store']));
  await unitButton(page, 'Room 1').click();
  await tap(page, 'Unit actions');
  await tap(page, 'Delete unit');
  await expect(page.getByRole('radio', { name: 'All 2' })).toBeVisible();
  await api.patch(`/properties/${property.id}/units`, {
    units: [{ id: units[2].id, version: 1, label: 'room 1' }],
  });

  await tap(page, 'Property actions');
  await tap(page, 'Restore deleted units');
  await expect(shown(page, /^Unit in Lake View/)).toBeVisible();
  await expectAccessible(page, 'deleted');
  await tap(page, 'Restore');
  await expect(page.getByRole('heading', { name: 'That label is taken' })).toBeVisible();
  await tap(page, 'Restore as Room 3');
  await expect(shown(page, 'Nothing is deleted')).toBeVisible();
  expect(await storedPlaces(landlord, property)).toEqual(['1: room 1', '1: Room 2', '1: Room 3']);
});

test('a property is deleted, undone, restored, and deleted for good after a count', async ({
  landlord,
}) => {
  const { page, api } = landlord;
  const { tenancy } = await seedLetUnit(landlord);
  await api.post(`/tenancies/${tenancy.id}/end`, { ended_at: '2026-06-30' });
  const deleteProperty = async () => {
    await openProperty(page);
    await tap(page, 'Property actions');
    await tap(page, 'Delete property');
    await inSheet(page, 'Delete');
    await expect(shown(page, 'Add your first property')).toBeVisible();
  };

  await deleteProperty();
  await tap(page, 'Undo');
  await expect(page.getByRole('button', { name: /^Lake View/ })).toBeVisible();

  await deleteProperty();
  await tap(page, 'Deleted');
  await tap(page, 'Restore');
  await expect(shown(page, 'Restored Lake View.')).toBeVisible();

  await deleteProperty();
  await tap(page, 'Deleted');
  await tap(page, 'Delete for good');
  await expect(
    shown(page, /^1 tenancy, 0 rent logs, 0 invoices and 0 files go with it/)
  ).toBeVisible();
  await inSheet(page, 'Delete for good');
  await expect(shown(page, 'Nothing is deleted')).toBeVisible();
});
