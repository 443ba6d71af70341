import { screen, waitFor } from '@testing-library/react-native';
import { createAccount, fill, openApp, relaunchApp, tap } from './support/app';
import { seedLetUnit, seedLog, seedProperty } from './support/seed';

async function openLakeView(units = []) {
  const landlord = await createAccount();
  const { property } = await seedProperty(landlord, units);
  await openApp(landlord);
  await tap(/^Lake View/);
  return () => landlord.api.get(`/properties/${property.id}`);
}

async function saveAndGet(nextLabel: string) {
  await tap('Save, add next');
  await screen.findByDisplayValue(nextLabel);
}

test('a new landlord adds a property and a unit, and finds them after a restart', async () => {
  await openApp();
  await screen.findByText('Add your first property');
  await tap('Add property');
  await fill('Name', 'Lake View');
  await tap('Save');
  await tap('Add unit');
  await fill('Label', 'Flat 2A');
  await fill('Rent per month', '12000');
  await tap('Save');
  expect(await screen.findByRole('button', { name: /^Flat 2A/ })).toHaveTextContent(
    /Vacant.*12,000 \/ month/
  );

  relaunchApp();
  // The copy on disk comes first, and may be from before the unit was added.
  await waitFor(() =>
    expect(screen.getByRole('button', { name: /^Lake View/ })).toHaveTextContent(
      /1 vacant.*1 unit · 0 occupied/
    )
  );
});

test('a house with shutters, flats, a metered and a daily room is entered, let and vacated', async () => {
  const stored = await openLakeView();
  await tap('Add unit');
  await fill('Label', 'Shutter 1');
  await tap('Shutter', 'radio');
  await tap('Ground', 'radio');
  await fill('Rent per month', '18,000');
  await saveAndGet('Shutter 2');
  await saveAndGet('Shutter 3');

  await fill('Label', 'Flat 1A');
  await tap('Flat', 'radio');
  await tap('1st floor', 'radio');
  await fill('Rent per month', '12000');
  await saveAndGet('Flat 1B');
  await saveAndGet('Flat 1C');

  await fill('Label', 'Room 9');
  await tap('Room', 'radio');
  await tap('2nd floor', 'radio');
  await tap('Metered', 'radio');
  await fill('Base per month', '1000');
  await fill('Rate per unit', '8');
  await saveAndGet('Room 10');
  await tap('Daily', 'radio');
  await fill('Rate per day', '300');
  await tap('Save');

  await tap(/^Flat 1A/);
  await tap('Assign tenant');
  await fill('Name', 'Sita Rai');
  await tap('Save');
  await screen.findByRole('button', { name: 'End tenancy' });
  expect(await stored()).toMatchObject({
    floors: ['Ground', '1st floor', '2nd floor'],
    occupied_count: 1,
    units: [
      { label: 'Shutter 1', type: 'shutter', amount: '18000.00' },
      { label: 'Shutter 2' },
      { label: 'Flat 1A', amount: '12000.00', tenancy: { tenant_name: 'Sita Rai' } },
      { label: 'Flat 1B' },
      { label: 'Room 9', base_amount: '1000.00', meter_rate: '8.00', amount: null },
      { label: 'Room 10', daily_rate: '300.00' },
    ],
  });

  await tap('End tenancy');
  await screen.findByText('Last day charged', { exact: false });
  await tap('End tenancy');
  await screen.findByRole('button', { name: 'Assign tenant' });
  expect((await stored()).occupied_count).toBe(0);
});

test('a building is entered at once, seen as it stands, and its rents raised', async () => {
  const stored = await openLakeView();
  await tap(/^Shops below/);
  await fill('Rent per month', '18000');
  await tap(/Needs its rent/);
  await fill('Rent per month', '12000');
  await screen.findByText('202');
  await tap('Create 6 units');

  await tap('Building view', 'radio');
  await screen.findByRole('button', { name: '201, Vacant' });
  await tap('Select units');
  await tap('Select 2nd floor', 'checkbox');
  await tap('Change rent');
  await fill('Raise by', '10');
  await tap('Save change');
  await screen.findByText('Changed the rent for 2 units.');
  expect((await stored()).units.map(({ amount }) => Number(amount))).toEqual([
    18000, 18000, 12000, 12000, 13200, 13200,
  ]);
});

test('a new deposit leaves alone the rent that is scheduled for the same day', async () => {
  const landlord = await createAccount();
  const { property, unit, tenancy } = await seedLetUnit(landlord);
  await seedLog(landlord, tenancy);
  const { version } = await landlord.api.get(`/units/${unit.id}`);
  await landlord.api.patch(`/properties/${property.id}/units`, {
    units: [{ id: unit.id, version, amount: '13200' }],
  });
  await openApp(landlord);
  await tap(/^Lake View/);
  await tap(/^Flat 2A/);
  await tap('Edit unit');
  await fill('Deposit', '20000');
  await tap('Save');
  await screen.findByText(/deposit ₹20,000/);
  expect((await landlord.api.get(`/units/${unit.id}`)).terms_history).toMatchObject([
    { amount: '12000.00', deposit: null },
    { amount: '13200.00', deposit: '20000.00' },
  ]);
});

test('a floor with a bare number is called Floor 2, and a typed name is not lost unasked', async () => {
  await openLakeView([{ label: 'Flat 2A', floor_label: '2' }]);
  await tap('Actions for Floor 2');
  await screen.findByLabelText('Floor 2');
  await tap('Select its units');
  await tap('More');
  await tap('Move to a floor');
  await tap('New', 'radio');
  await fill('Floor name', 'Annex');
  await tap('Close');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Annex')).toBeOnTheScreen();
});

test('renaming the one floor that is shown does not hide its units', async () => {
  await openLakeView([1, 2, 3, 4, 5, 6].map((n) => ({ label: `${n}01`, floor_label: `${n}` })));
  await tap('All floors');
  await tap('Floor 2', 'radio');
  await tap('Actions for Floor 2');
  await tap('Rename floor');
  await fill('Floor name', 'Annex');
  await tap('Rename');
  expect(await screen.findByRole('button', { name: 'Actions for Annex' })).toBeOnTheScreen();
});
