import {
  accountSummarySchema,
  profileSchema,
  sessionSchema,
  type AccountSummary,
  type Profile,
  type ProfileChanges,
  type SignInInput,
  type SignUpInput,
} from '@landlord-tenant/domain';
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

export async function changeProfile(data: ProfileChanges): Promise<Profile> {
  const profile = await request(profileSchema, 'PATCH', '/profile', { data });
  profileWrites += 1;
  await rememberProfile(profile);
  return profile;
}

/** Fetches the profile, and tells the server if the phone has moved to another time zone. */
export async function syncProfile(): Promise<Profile> {
  const writesBefore = profileWrites;
  const profile = await request(profileSchema, 'GET', '/profile');
  // A read that was overtaken by a change would undo it.
  if (profileWrites === writesBefore) await rememberProfile(profile);
  const zone = deviceTimeZone();
  return zone && zone !== profile.time_zone ? changeProfile({ time_zone: zone }) : profile;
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
