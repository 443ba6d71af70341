import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { endSession } from '../../services/session';
import { network } from './network';
import { tray } from './tray';

jest.mock('../../config/server', () => ({ SERVER_URL: process.env.TEST_SERVER_URL }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({})
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({})
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    {
      languageTag: 'en-IN',
      regionCode: 'IN',
      currencyCode: 'INR',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
    },
  ],
  getCalendars: () => [{ timeZone: 'Asia/Kolkata' }],
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-notifications', () => jest.requireActual('./tray').expoNotifications);
jest.mock('../../services/pushGateway', () => jest.requireActual('./push'));

// Nothing is laid out here, so lists are told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(40),
  };
});

/* eslint-disable no-console -- silences two known messages */

// Replies from a real server arrive when they will, outside act().
const reportError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act(')) reportError(message, ...rest);
};

// The stack navigator touches a module that React Native has deprecated.
const reportWarning = console.warn;
console.warn = (message, ...rest) => {
  if (!String(message).startsWith('InteractionManager')) reportWarning(message, ...rest);
};

configure({ asyncUtilTimeout: 15_000 });

afterEach(async () => {
  cleanup();
  network.restore();
  await endSession();
  await AsyncStorage.clear();
  tray.reset();
});
