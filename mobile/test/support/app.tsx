import { localInstant, type Day } from '@landlord-tenant/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../App';
import { SERVER_URL } from '../../config/server';
import { beginSession, currentSession } from '../../services/session';
import { createAccountOn, type Account, type AccountOptions } from './accounts';

export { network } from './network';

export const createAccount = (options?: AccountOptions) => createAccountOn(SERVER_URL, options);

/** Launches the app on whatever the phone's storage holds. */
export function launchApp() {
  currentSession.set(undefined);
  render(<App />);
}

export function relaunchApp() {
  screen.unmount();
  launchApp();
}

/** Launches the app signed in, as a fresh landlord unless given an account. */
export async function openApp(account?: Account) {
  account ??= await createAccount();
  await beginSession({ token: account.token, profile: account.profile });
  launchApp();
  await screen.findAllByRole('heading');
  return account;
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Answers the platform's date picker, which reports an instant within the day. */
export async function pickDay(label: string, day: Day, hour = 12) {
  const instant = localInstant(day, hour);
  const dialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await tap(new RegExp(`^${label}: `));
  if (Platform.OS === 'android') {
    await act(async () => dialog.mock.lastCall[0].onValueChange({}, instant));
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, instant);
    await tap('Done');
  }
}
