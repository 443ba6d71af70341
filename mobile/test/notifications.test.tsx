import { localInstant, plusDays } from '@landlord-tenant/domain';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { announce, scheduleReminders } from '../services/announcements';
import { beginSession, endSession } from '../services/session';
import { today } from '../utils/device';
import { createAccount, launchApp, openApp, tap } from './support/app';
import { memoryPush } from './support/push';
import { seedLetUnit, seedLinkedUnit, seedLog } from './support/seed';
import { tray } from './support/tray';

const newestPush = async ({ api }) => (await api.get('/notifications')).items[0];
const shownTitles = () => tray.shown.map(({ content }) => content.title);

async function landlordWithRentComing() {
  const landlord = await createAccount();
  await seedLetUnit(landlord, {}, { start_date: plusDays(today(), 10) });
  return landlord;
}

async function openListening(account) {
  await openApp(account);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('announced:1')).toMatch(/"heardUntil":"/)
  );
}

test('a push is shown once, refreshes the list, and a tap opens its log', async () => {
  const [landlord, tenant] = [await createAccount(), await createAccount({ role: 'tenant' })];
  const { tenancy } = await seedLinkedUnit(landlord, tenant);
  await openListening(landlord);
  await tap('Rent logs', 'tab');
  await screen.findByText('No rent logged yet');

  await seedLog(tenant, tenancy);
  const push = await newestPush(landlord);
  memoryPush.send(push);
  memoryPush.send(push);
  await screen.findByText('₹12,000.00 paid');
  expect(shownTitles()).toEqual(['Rent logged']);
  expect(tray.shown[0].trigger).toEqual(
    Platform.OS === 'android' ? { type: 'channel', channelId: tray.channels[0] } : null
  );
  act(() => tray.tap(tray.shown[0]));
  await screen.findByText('Log review');
});

test('what came while the app was closed is shown on opening it', async () => {
  const [landlord, tenant] = [await createAccount(), await createAccount({ role: 'tenant' })];
  const { tenancy } = await seedLinkedUnit(landlord, tenant);
  await openListening(landlord);
  screen.unmount();
  await seedLog(tenant, tenancy);
  launchApp();
  await waitFor(() => expect(shownTitles()).toEqual(['Rent logged']));
});

test('a tap that launches the app opens its subject, in the role that it is for', async () => {
  const [owner, both] = [await createAccount(), await createAccount()];
  const { tenancy } = await seedLinkedUnit(owner, both);
  const push = {
    kind: 'rent_due',
    key: 'k',
    title: '',
    body: '',
    role: 'tenant',
    ref_id: tenancy.id,
  };
  const link = {
    tenancy_id: tenancy.id,
    unit_id: tenancy.unit_id,
    property_id: tenancy.property_id,
  };
  tray.tap({ content: { data: { ...push, ...link } } });
  await openApp(both);
  await screen.findByRole('tab', { name: 'My unit', selected: true });
  expect(tray.lastTap).toBeNull();
});

test('reminders are scheduled for 09:00, outlive the app, and go on signing out', async () => {
  await openApp(await landlordWithRentComing());
  await waitFor(() => expect(tray.scheduled.size).toBe(4));
  expect([...tray.scheduled.values()].slice(0, 2).map(({ trigger }) => trigger.timestamp)).toEqual(
    [7, 10].map((days) => localInstant(plusDays(today(), days), 9).getTime())
  );
  screen.unmount();
  launchApp();
  await tap('Profile', 'tab');
  expect(tray.scheduled.size).toBe(4);

  await act(endSession);
  await waitFor(() => expect(tray.scheduled.size).toBe(0));
  expect(memoryPush.isListening()).toBe(false);
});

test('logging a period cancels its reminders', async () => {
  await openApp(await landlordWithRentComing());
  await waitFor(() => expect(tray.scheduled.size).toBe(4));
  await tap('Reminders', 'tab');
  await tap(/^Rent due on/);
  await screen.findByDisplayValue('12000');
  await tap('Save log');
  await screen.findByText('Nothing is due');
  await waitFor(() => expect(tray.scheduled.size).toBe(2));
});

test('switching notifications off stops pushes and local reminders, and on restores them', async () => {
  await openApp(await landlordWithRentComing());
  await waitFor(() => expect(tray.scheduled.size).toBe(4));
  await tap('Profile', 'tab');
  fireEvent(await screen.findByLabelText('Notifications'), 'valueChange', false);
  await waitFor(() => expect(tray.scheduled.size).toBe(0));
  expect(memoryPush.isListening()).toBe(false);

  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', true);
  await waitFor(() => expect(tray.scheduled.size).toBe(4));
  expect(memoryPush.isListening()).toBe(true);
});

test('denied, reminders are only in their tab, and Profile leads to the settings', async () => {
  Object.assign(tray, { status: 'undetermined', answer: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openApp(await landlordWithRentComing());
  await tap('Reminders', 'tab');
  await screen.findByText(/^Rent due on/);
  await tap('Profile', 'tab');
  await tap(/Blocked in your phone’s settings/);
  await tap('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect([tray.timesAsked, tray.scheduled.size, memoryPush.isListening()]).toEqual([1, 0, false]);

  tray.status = 'granted';
  act(() => [false, true].forEach((focused) => focusManager.setFocused(focused)));
  await waitFor(() => expect(tray.scheduled.size).toBe(4));
  expect(screen.queryByText(/Blocked in/)).toBeNull();
});

describe('the phone’s copy of a reminder and the server’s', () => {
  const reminder = (day: string) => ({ key: `rent:${day}`, title: day, body: '', day });
  const clock = jest.spyOn(Date, 'now');
  const setClock = (day: string, hour: number) =>
    clock.mockReturnValue(localInstant(day, hour).getTime());
  beforeEach(async () => {
    await beginSession(await createAccount());
    setClock('2027-07-01', 8);
    await scheduleReminders([reminder('2027-07-01')]);
  });
  afterAll(() => clock.mockRestore());

  test('show once when the phone’s is first, even if the system is late with it', async () => {
    setClock('2027-07-01', 9);
    await announce(reminder('2027-07-01'));
    await scheduleReminders([]);
    expect([tray.shown.length, tray.scheduled.size]).toEqual([0, 1]);
  });

  test('show once when the server’s is first', async () => {
    await announce(reminder('2027-07-01'));
    await scheduleReminders([reminder('2027-07-01')]);
    expect([tray.shown.length, tray.scheduled.size]).toEqual([1, 0]);
  });

  test('are scheduled only as far as iOS keeps them', async () => {
    const days = Array.from({ length: 100 }, (_, index) => plusDays('2027-06-30', index));
    await scheduleReminders(days.map(reminder));
    expect([...tray.scheduled.keys()]).toEqual(days.slice(1, 65).map((day) => `rent:${day}`));
  });
});
