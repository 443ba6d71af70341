import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { clearDiskCache } from '../services/diskCache';
import { readQueue } from '../services/logQueue';
import * as rentLogs from '../services/rentLogs';
import { createAccount, fill, launchApp, network, openApp, tap } from './support/app';
import { DAILY, METERED, seedLetUnit, seedLinkedUnit, seedLog, storedLogs } from './support/seed';

test('My unit shows the landlord’s verdict on coming back to it, without a push', async () => {
  const [landlord, tenant] = [await createAccount(), await createAccount({ role: 'tenant' })];
  const { tenancy } = await seedLinkedUnit(landlord, tenant);
  const log = await seedLog(tenant, tenancy);
  await openApp(tenant);
  await screen.findByText('Pending');
  await tap('Profile', 'tab');
  await landlord.api.post(`/rent-logs/${log.id}/confirm`);
  await tap('My unit', 'tab');
  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('a refused log can be discarded after its tenancy has gone', async () => {
  const landlord = await createAccount();
  const { tenancy } = await seedLetUnit(landlord);
  await openApp(landlord);
  await tap('Rent logs', 'tab');
  await tap('New log');
  await screen.findByDisplayValue('12000');
  act(() => network.goOffline());
  await tap('Save log');
  await screen.findByText('Waiting to send');
  await landlord.api.delete(`/tenancies/${tenancy.id}`);
  screen.unmount();
  await clearDiskCache();
  network.restore();
  launchApp();

  await tap('Rent logs', 'tab');
  await tap(/Not saved/);
  await screen.findByText('Could not load this');
  await tap('Discard log');
  await tap('Discard');
  await waitFor(async () => expect(await readQueue(landlord.profile.id)).toEqual([]));
});

test('picking an invoice’s period again keeps the readings that were typed', async () => {
  const landlord = await createAccount();
  await seedLetUnit(landlord, METERED);
  await openApp(landlord);
  await tap(/^Lake View/);
  await tap(/^Flat 2A/);
  await tap('Invoices');
  await tap('New invoice');
  await fill('Current reading', '500');
  await tap(/^Period: /);
  fireEvent.press(await screen.findByRole('radio', { checked: true }));
  expect(await screen.findByDisplayValue('500')).toBeOnTheScreen();
});

test('a log that the phone’s lists lack is corrected, and not taken for a new one', async () => {
  const [landlord, tenant] = [await createAccount(), await createAccount({ role: 'tenant' })];
  const { tenancy } = await seedLinkedUnit(landlord, tenant);
  await openApp(tenant);
  await screen.findByText('No rent has been logged yet.');
  const log = await seedLog(landlord, tenancy, { amount_paid: '5000' });
  const fetched = jest.spyOn(rentLogs, 'fetchTenancyLogs').mockResolvedValue([]);
  await tap('Reminders', 'tab');
  await tap(/^Rent logged/);
  await tap('Add instalment');
  await screen.findByDisplayValue('7000');
  await tap('Save log');
  await screen.findByText('Sent to your landlord to confirm');
  fetched.mockRestore();
  expect(await storedLogs(landlord)).toContainEqual(
    expect.objectContaining({ corrects_log_id: log.id, amount_paid: '12000.00' })
  );
});

test('logs that run past the tenancy’s end take an instalment and a correction', async () => {
  const landlord = await createAccount();
  const { tenancy } = await seedLetUnit(landlord, DAILY);
  await seedLog(landlord, tenancy, { amount_paid: '5000' });
  await seedLog(landlord, tenancy, { period_start: '2026-07-01', amount_paid: '930' });
  await landlord.api.post(`/tenancies/${tenancy.id}/end`, { ended_at: '2026-06-10' });
  await openApp(landlord);
  await tap('Rent logs', 'tab');
  await tap(/^1–30 Jun 2026/);
  await tap('Add instalment');
  await screen.findByDisplayValue('4000');
  await tap('Save log');
  await screen.findByText(/has been corrected/);
  await tap('Back');

  await tap(/^1–31 Jul 2026/);
  await tap('Correct');
  await screen.findByText('July 2026 · 1 Jul–31 Jul');
  await fill('Amount paid', '9300');
  await tap('Save log');
  await screen.findByText(/has been corrected/);
  expect((await storedLogs(landlord)).filter((log) => log.corrects_log_id)).toMatchObject([
    { period_end: '2026-07-31', amount_due: '9300.00', amount_paid: '9300.00' },
    { period_end: '2026-06-30', amount_due: '9000.00', amount_paid: '9000.00' },
  ]);
});
