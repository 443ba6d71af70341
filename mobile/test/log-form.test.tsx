import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount, fill, network, openApp, pickDay, tap } from './support/app';
import {
  DAILY,
  METERED,
  seedLetUnit,
  seedLinkedUnit,
  seedLog,
  seedProperty,
  seedTenancy,
  storedLogs,
} from './support/seed';

async function startLog(account) {
  await openApp(account);
  await tap('Rent logs', 'tab');
  await tap('New log');
  await screen.findByText('Amount due');
}

const valueOf = (label: string) => screen.getByLabelText(label).props.value;

test('a daily range is priced as it is picked, and a typed amount is left alone', async () => {
  const landlord = await createAccount();
  await seedLetUnit(landlord, DAILY);
  await startLog(landlord);
  await waitFor(() => expect(valueOf('Amount paid')).toBe('9000'));

  await pickDay('Last day', '2026-06-10', 23);
  await waitFor(() => expect(valueOf('Amount paid')).toBe('3000'));
  await fill('Amount paid', 'Rs. 2,500/-');
  await pickDay('First day', '2026-06-02', 0);
  await screen.findByText('₹2,700.00');
  await screen.findByText('₹200.00 is left to pay.');
  await tap('Bank', 'radio');
  await tap('Save log');

  await screen.findByText('2–10 Jun 2026');
  expect(await storedLogs(landlord)).toMatchObject([
    {
      period_start: '2026-06-02',
      period_end: '2026-06-10',
      amount_due: '2700.00',
      amount_paid: '2500.00',
      method: 'bank',
    },
  ]);
});

test('a new tenant starts from the last tenant’s reading, and can change it', async () => {
  const landlord = await createAccount();
  const { units } = await seedProperty(landlord, [{ label: 'Flat 2A', ...METERED }]);
  const former = await seedTenancy(landlord, units[0]);
  await seedLog(landlord, former, { prev_reading: '450', curr_reading: '500' });
  await landlord.api.post(`/tenancies/${former.id}/end`, { ended_at: '2026-06-30' });
  await seedTenancy(landlord, units[0], { tenant_name: 'Ben Lim', start_date: '2026-07-01' });
  await openApp(landlord);
  await tap('Rent logs', 'tab');
  await tap('New log');
  await tap(/^Ben Lim/, 'radio');
  await screen.findByDisplayValue('500');

  await fill('Previous reading', '520');
  await fill('Current reading', '510');
  await tap('Save log');
  await screen.findByText(/can’t be below the previous one, 520/);
  await fill('Current reading', '530');
  await screen.findByText('₹1,080.00');
  await tap('Save log');
  await screen.findByText('₹1,080.00 paid');
});

test('an untouched form is left without a question, and a changed one asks', async () => {
  const landlord = await createAccount();
  await seedLetUnit(landlord);
  await startLog(landlord);
  await screen.findByDisplayValue('12000');
  await tap('Back');
  await tap('New log');
  await fill('Note', 'Paid at the door');
  await tap('Back');
  await tap('Keep editing');
  expect(valueOf('Note')).toBe('Paid at the door');
});

test('a period logged meanwhile is refused beside its field, and nothing is queued', async () => {
  const landlord = await createAccount();
  const { tenancy } = await seedLetUnit(landlord);
  await startLog(landlord);
  await fill('Note', 'Mine');
  await seedLog(landlord, tenancy);
  await tap('Save log');
  await screen.findByText(/A log already exists for that period/);
  expect(valueOf('Note')).toBe('Mine');

  await tap('Back');
  await tap('Discard');
  await screen.findByText('₹12,000.00 paid');
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('a resubmission that fails offers Retry and keeps the edit', async () => {
  const [landlord, tenant] = [await createAccount(), await createAccount({ role: 'tenant' })];
  const { tenancy } = await seedLinkedUnit(landlord, tenant);
  const log = await seedLog(tenant, tenancy, { amount_paid: '1200' });
  await landlord.api.post(`/rent-logs/${log.id}/reject`, { reason: 'Too little' });
  await openApp(tenant);
  await tap('Rent logs', 'tab');
  await tap(/Rejected/);
  await tap('Edit and resubmit');
  await fill('Amount paid', '12000');
  network.failNext('PATCH /rent-logs', 'server error');
  await tap('Resubmit');
  await tap('Retry');
  await screen.findByText('Sent to your landlord to confirm');
  expect(await storedLogs(landlord)).toMatchObject([
    { id: log.id, status: 'pending', amount_paid: '12000.00' },
  ]);
});

test('offline, a tenancy never opened warns, asks for the previous reading, and is logged later', async () => {
  const landlord = await createAccount();
  const { units } = await seedProperty(landlord, [{ label: 'Flat 2A', ...METERED }]);
  const former = await seedTenancy(landlord, units[0], { start_date: '2026-05-01' });
  const readings = (prev_reading, curr_reading) => ({ prev_reading, curr_reading });
  await seedLog(landlord, former, { period_start: '2026-05-01', ...readings('400', '450') });
  await landlord.api.post(`/tenancies/${former.id}/end`, { ended_at: '2026-05-31' });
  const tenancy = await seedTenancy(landlord, units[0], { tenant_name: 'Ben Lim' });
  await seedLog(landlord, tenancy, readings('450', '500'));
  await openApp(landlord);
  await tap('Rent logs', 'tab');
  await tap('New log');
  network.goOffline();
  await tap(/^Ben Lim/, 'radio');

  await screen.findByText(/earlier logs could not be loaded/);
  // The tenancy opened at 450, which is no longer the last reading.
  expect(valueOf('Previous reading')).toBe('');
  await tap(/^Period: /);
  fireEvent.changeText(await screen.findByPlaceholderText('Month or year'), 'July 2026');
  await tap(/^July 2026/, 'radio');
  await fill('Current reading', '530');
  await tap('Save log');
  await screen.findByText('Enter the previous meter reading.');
  await fill('Previous reading', '500');
  await screen.findByDisplayValue('1240');
  await tap('Save log');
  await screen.findByText('Waiting to send');

  network.restore();
  await waitFor(async () =>
    expect((await storedLogs(landlord))[0]).toMatchObject({
      period_start: '2026-07-01',
      amount_due: '1240.00',
      status: 'confirmed',
    })
  );
});
