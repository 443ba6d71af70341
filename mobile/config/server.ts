import Constants from 'expo-constants';

function findServer(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');
  if (__DEV__) {
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return configured || `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}`;
  }
  if (!configured?.startsWith('https://')) {
    throw new Error(
      'Build the app with EXPO_PUBLIC_SERVER_URL set to the https:// server address.'
    );
  }
  return configured;
}

/** In development, the machine that serves the app's code. In a release, the configured address. */
export const SERVER_URL = findServer();
