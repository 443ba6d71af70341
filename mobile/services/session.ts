import { sessionSchema, type Profile, type Session } from '@landlord-tenant/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../utils/store';
import { hideToast } from '../utils/toast';
import { clearCopies } from './deviceFiles';
import { clearDiskCache } from './diskCache';
import { tokenVault } from './tokenVault';

const PROFILE_KEY = 'profile';

/** Undefined until storage has been read, and null when nobody is signed in. */
export const currentSession = createStore<Session | null | undefined>(undefined);

/** Reads only the phone's storage, so that the app opens without a connection. */
export async function restoreSession(): Promise<void> {
  try {
    const [token, profile] = await Promise.all([
      tokenVault.read(),
      AsyncStorage.getItem(PROFILE_KEY),
    ]);
    currentSession.set(sessionSchema.parse({ token, profile: JSON.parse(profile ?? 'null') }));
  } catch {
    currentSession.set(null);
  }
}

export async function beginSession(session: Session): Promise<void> {
  await tokenVault.write(session.token);
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(session.profile));
  currentSession.set(session);
}

export async function rememberProfile(profile: Profile): Promise<void> {
  const session = currentSession.get();
  if (session?.profile.id !== profile.id) return;
  currentSession.set({ ...session, profile });
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

/** Forgets the account on this phone, with all that was cached for it or said to it. */
export async function endSession(): Promise<void> {
  currentSession.set(null);
  hideToast();
  await Promise.all([tokenVault.clear(), AsyncStorage.removeItem(PROFILE_KEY), clearDiskCache()]);
  clearCopies();
}
