import {
  accountSummarySchema,
  profileSchema,
  sessionSchema,
  type AccountSummary,
  type Profile,
  type ProfileChanges,
  type Role,
  type SignInInput,
  type SignUpInput,
} from '@landlord-tenant/domain';
import { changedFields } from '../utils/changedFields';
import { deviceTimeZone } from '../utils/device';
import { authHeaders, noReply, request } from './client';
import { clearQueue } from './logQueue';
import { beginSession, currentSession, endSession, rememberProfile } from './session';

let profileWrites = 0;

export async function signIn(data: SignInInput): Promise<void> {
  await beginSession(await request(sessionSchema, 'POST', '/auth/signin', { data }));
}

export async function signUp(input: SignUpInput): Promise<void> {
  const data = { ...input, time_zone: deviceTimeZone() };
  await beginSession(await request(sessionSchema, 'POST', '/auth/signup', { data }));
}

/** Works offline: the phone forgets the session whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const headers = authHeaders();
  await endSession();
  request(noReply, 'POST', '/auth/signout', { headers }).catch(() => undefined);
}

const phonesRole = (): Role | null => currentSession.get()?.profile.active_role ?? null;

/** The role is the phone's own choice, which the server may not have heard of yet. */
function rememberFromServer(profile: Profile): Promise<void> {
  return rememberProfile({ ...profile, active_role: phonesRole() ?? profile.active_role });
}

export async function changeProfile(data: ProfileChanges): Promise<Profile> {
  const profile = await request(profileSchema, 'PATCH', '/profile', { data });
  profileWrites += 1;
  await rememberFromServer(profile);
  return profile;
}

/** Takes effect at once, offline too. If the server misses it, the next sync tells it. */
export async function switchRole(active_role: Role): Promise<void> {
  const profile = currentSession.get()?.profile;
  if (!profile) return;
  await rememberProfile({ ...profile, active_role });
  changeProfile({ active_role }).catch(() => undefined);
}

/** Fetches the profile, and tells the server of a new time zone or role on this phone. */
export async function syncProfile(): Promise<Profile> {
  const writesBefore = profileWrites;
  const profile = await request(profileSchema, 'GET', '/profile');
  // A read that was overtaken by a change would undo it.
  if (profileWrites === writesBefore) await rememberFromServer(profile);
  const news = changedFields(profile, {
    time_zone: deviceTimeZone(),
    active_role: phonesRole() ?? undefined,
  });
  return news ? changeProfile(news) : profile;
}

export function fetchAccountSummary(): Promise<AccountSummary> {
  return request(accountSummarySchema, 'GET', '/account/summary');
}

export async function deleteAccount(): Promise<void> {
  const accountId = currentSession.get()?.profile.id;
  await request(noReply, 'DELETE', '/account');
  await endSession();
  if (accountId) await clearQueue(accountId);
}
