import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { profileSchema } from '@landlord-tenant/domain';
import { request } from '../services/client';
import { BUDGET_BYTES, readFromDisk, writeToDisk } from '../services/diskCache';
import { Failure } from '../services/failure';
import { createQueryClient, persistQueries } from '../services/queryCache';
import { beginSession, endSession } from '../services/session';
import { createAccount } from './support/app';

const cacheKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache:'));
const storedRows = async () =>
  (await AsyncStorage.multiGet(await cacheKeys())).map(([, row]) => row);

test('a large value is split into rows that Android can read, with no character cut in two', async () => {
  const value = 'क'.repeat(399_998) + '🏠'.repeat(200_000);
  await writeToDisk('large', value);
  for (const row of await storedRows()) {
    expect(Buffer.byteLength(row)).toBeLessThan(1_500_000);
    expect(Buffer.from(row).toString() === row).toBe(true);
  }
  expect((await readFromDisk('large')) === value).toBe(true);
});

test('the oldest entries make room, and one that can never fit evicts nothing', async () => {
  for (const key of ['first', 'second', 'third']) await writeToDisk(key, 'x'.repeat(1_500_000));
  await writeToDisk('huge', 'x'.repeat(BUDGET_BYTES));
  const found = await Promise.all(['first', 'second', 'third', 'huge'].map(readFromDisk));
  expect(found.map(Boolean)).toEqual([false, true, true, false]);
  expect((await storedRows()).join('').length).toBeLessThan(BUDGET_BYTES);
});

describe('queries', () => {
  const stops = [];
  afterEach(() => stops.splice(0).forEach((stop) => stop()));

  function watch(accountId, queryFn) {
    const client = createQueryClient();
    const stopPersisting = persistQueries(client, accountId);
    const observer = new QueryObserver(client, { queryKey: ['things'], queryFn, retry: false });
    stops.push(
      stopPersisting,
      observer.subscribe(() => {}),
      () => client.clear()
    );
    return observer;
  }

  const failing = (failure) => () => Promise.reject(failure);

  async function cachedAccount() {
    const account = await createAccount();
    await beginSession(account);
    watch(account.profile.id, async () => ['Lake View']);
    await waitFor(async () => expect(await storedRows()).toContain('["Lake View"]'));
    return account.profile.id;
  }

  test('come back from disk when the server is out of reach, for their own account only', async () => {
    const id = await cachedAccount();
    const unreachable = failing(new Failure('unreachable', 'No connection'));
    const other = watch('another account', unreachable);
    const own = watch(id, unreachable);
    await waitFor(() => expect(own.getCurrentResult().data).toEqual(['Lake View']));
    expect(other.getCurrentResult().data).toBeUndefined();
  });

  test('leave the disk once the server withholds them', async () => {
    watch(await cachedAccount(), failing(new Failure('not_found', 'Gone', 404)));
    await waitFor(async () => expect(await storedRows()).not.toContain('["Lake View"]'));
  });

  test('are cleared by signing out, and a late reply is dropped', async () => {
    await cachedAccount();
    const late = request(profileSchema, 'GET', '/profile').catch((failure) => failure.code);
    await endSession();
    expect(await late).toBe('signed_out');
    expect(await cacheKeys()).toEqual([]);
  });
});
