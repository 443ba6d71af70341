import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../services/accounts';
import { showToast } from '../utils/toast';
import { freshEmail, PASSWORD } from './support/accounts';
import { createAccount, fill, launchApp, network, openApp, relaunchApp, tap } from './support/app';

const heading = (name: string) => screen.findByRole('heading', { name });

async function signUpAs(email: string) {
  launchApp();
  await tap('Create an account');
  await fill('Email', email);
  await fill('Password', PASSWORD);
  await tap('Continue');
  await fill('Name', 'Mira Das');
  await tap('Sign up');
}

async function editName(name: string) {
  await tap('Profile', 'tab');
  await tap(/Name and phone/);
  await fill('Name', name);
}

test('a new account picks a role, and opens offline on its tabs next time', async () => {
  await signUpAs(freshEmail());
  await tap(/I rent/);
  await screen.findByRole('tab', { name: 'My unit', selected: true });

  network.goOffline();
  relaunchApp();
  await screen.findByRole('tab', { name: 'My unit', selected: true });
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a taken email returns to the first step with the reason', async () => {
  const { email } = await createAccount();
  await signUpAs(email);
  expect(await screen.findByRole('alert', { name: /already has an account/ })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
});

test('switching role changes the tabs, and the server learns the time zone', async () => {
  const { api } = await openApp();
  await tap('Profile', 'tab');
  await tap('Switch to tenant');
  await screen.findByRole('tab', { name: 'My unit' });
  expect(screen.queryByRole('tab', { name: 'Properties' })).toBeNull();
  await waitFor(async () =>
    expect(await api.get('/profile')).toMatchObject({
      active_role: 'tenant',
      time_zone: 'Asia/Kolkata',
    })
  );
});

test('the role switches offline, and the server hears of it at the next launch', async () => {
  const { api } = await openApp();
  await waitFor(async () => expect((await api.get('/profile')).time_zone).toBe('Asia/Kolkata'));
  network.goOffline();
  await tap('Profile', 'tab');
  await tap('Switch to tenant');
  await screen.findByRole('tab', { name: 'My unit' });
  expect((await api.get('/profile')).active_role).toBe('landlord');

  network.restore();
  relaunchApp();
  await waitFor(async () => expect((await api.get('/profile')).active_role).toBe('tenant'));
  expect(await screen.findByRole('tab', { name: 'My unit', selected: true })).toBeOnTheScreen();
});

test.each([
  ['server error', 'The server had a problem. Try again.'],
  ['full disk', 'The disk is full.'],
] as const)(
  'a %s keeps the input, and Retry sends what the form holds by then',
  async (fault, message) => {
    const { api } = await openApp();
    await waitFor(async () => expect((await api.get('/profile')).time_zone).toBe('Asia/Kolkata'));
    await editName('Asha');
    network.failNext('PATCH /profile', fault);
    await tap('Save');
    await screen.findByText(message);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');

    await fill('Name', 'Asha Gurung');
    await tap('Retry');
    await heading('Profile');
    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect((await api.get('/profile')).display_name).toBe('Asha Gurung');
  }
);

test('leaving a changed form asks first', async () => {
  await openApp();
  await editName('Someone else');
  await tap('Back');
  await tap('Keep editing');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Someone else');
  await tap('Back');
  await tap('Discard');
  expect(await screen.findByText('Asha Rai')).toBeOnTheScreen();
});

test('a session that the server has ended returns to Sign in and leaves nothing stored', async () => {
  const { api } = await openApp();
  await api.post('/auth/signout');
  relaunchApp();
  await heading('Sign in');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

test('a toast about one account is gone before the next can sign in', async () => {
  await openApp();
  act(() => showToast({ message: 'Deleted Lake View.', action: { label: 'Undo', onPress() {} } }));
  await screen.findByText('Deleted Lake View.');
  await act(signOut);
  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByText('Deleted Lake View.')).toBeNull();
});

test('a question is not covered by an earlier toast', async () => {
  await openApp();
  await tap('Profile', 'tab');
  act(() => showToast({ tone: 'danger', message: 'Something went wrong.' }));
  await screen.findByText('Something went wrong.');
  await tap('Sign out');
  await screen.findByText('Sign out?');
  expect(screen.queryByText('Something went wrong.')).toBeNull();
});
