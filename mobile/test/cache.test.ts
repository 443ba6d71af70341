import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { LIMITS, profileSchema } from '@landlord-tenant/domain';
import { request } from '../services/client';
import { BUDGET_BYTES, MOST_ENTRIES, readFromDisk, writeToDisk } from '../services/diskCache';
import { Failure } from '../services/failure';
import { cacheLog, LOG_KEYS } from '../services/logCache';
import { createQueryClient, persistQueries } from '../services/queryCache';
import { beginSession, endSession } from '../services/session';
import { createAccount } from './support/app';
import { seedLetUnit } from './support/seed';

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

test('data comes back as JSON would return it', async () => {
  const records = [
    { a: 1, b: undefined },
    { b: [0, [-1], {}], a: null },
    { 'a","b': '' },
    { a: false },
  ];
  const value = { records, none: [], 7: -1.5 };
  await writeToDisk('mixed', value);
  expect(await readFromDisk('mixed')).toStrictEqual(JSON.parse(JSON.stringify(value)));
});

test('the largest property fits with every unit let, beside its tenancies and reminders', async () => {
  const landlord = await createAccount();
  const contact = { tenant_phone: '+91 98765 43210', tenant_email: 'mira.das@example.com' };
  const { property } = await seedLetUnit(landlord, {}, { tenant_name: 'मीरा दास', ...contact });
  const { api } = landlord;
  const many = (item) =>
    Array.from({ length: LIMITS.unitsInProperty }, () => ({ ...item, id: randomUUID() }));
  const stored = {
    units: many((await api.get(`/properties/${property.id}`)).units[0]),
    tenancies: many((await api.get('/tenancies')).items[0]),
    reminders: many((await api.get('/reminders?role=landlord')).items[0]),
  };
  for (const [key, value] of Object.entries(stored)) await writeToDisk(key, value);
  for (const [key, value] of Object.entries(stored)) expect(await readFromDisk(key)).toEqual(value);
});

describe('queries', () => {
  const stops = [];
  afterEach(() => stops.splice(0).forEach((stop) => stop()));

  function watch(accountId, queryFn, client = createQueryClient()) {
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

  const storedText = async () => (await storedRows()).join();
  const untilStored = (text) => waitFor(async () => expect(await storedText()).toContain(text));

  async function cachedAccount(client?) {
    const account = await createAccount();
    await beginSession(account);
    watch(account.profile.id, async () => ['Lake View'], client);
    await untilStored('Lake View');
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
    await waitFor(async () => expect(await storedText()).not.toContain('Lake View'));
  });

  test('in use outlast any number of later ones, though they never change', async () => {
    const client = createQueryClient();
    await cachedAccount(client);
    for (const batch of ['early', 'late']) {
      const count = MOST_ENTRIES * 0.6;
      for (let at = 1; at <= count; at++) client.setQueryData([batch, at], `${batch} ${at}`);
      await untilStored(`${batch} ${count}`);
    }
    expect(await storedText()).not.toContain('"early 1"');
    expect(await storedText()).toContain('Lake View');
  });

  test('that were evicted are stored again by their next fetch', async () => {
    const client = createQueryClient();
    await cachedAccount(client);
    await writeToDisk('large', 'x'.repeat(BUDGET_BYTES - 10));
    expect((await storedText()).includes('Lake View')).toBe(false);
    await client.refetchQueries();
    await untilStored('Lake View');
  });

  test('that another version stored are not read', async () => {
    const { profile } = await createAccount();
    const key = `0.1.0:${profile.id}:["things"]`;
    await AsyncStorage.multiSet([
      ['cache:index', JSON.stringify([{ key, bytes: 9, rows: 1 }])],
      [`cache:0:${key}`, '["a","b"]'],
    ]);
    const observer = watch(profile.id, failing(new Failure('unreachable', 'No connection')));
    await readFromDisk('after the read of the query');
    expect(observer.getCurrentResult().data).toBeUndefined();
  });

  test('are cleared by signing out, and a late reply is dropped', async () => {
    await cachedAccount();
    const late = request(profileSchema, 'GET', '/profile').catch((failure) => failure.code);
    await endSession();
    expect(await late).toBe('signed_out');
    expect(await cacheKeys()).toEqual([]);
  });
});

test('a confirmed correction marks the log that it corrects, with no fetch', () => {
  const queries = createQueryClient();
  const older = { id: 'older', tenancy_id: 't', status: 'confirmed', superseded_by: null };
  const correction = { ...older, id: 'newer', corrects_log_id: 'older' };
  const marks = () =>
    queries.getQueryData([...LOG_KEYS.ofTenancy, 't']).map((it) => it.superseded_by);
  queries.setQueryData([...LOG_KEYS.ofTenancy, 't'], [older]);

  cacheLog(queries, { ...correction, status: 'pending' });
  expect(marks()).toEqual([null, null]);
  cacheLog(queries, correction);
  expect(marks()).toEqual([null, 'newer']);
  queries.clear();
});
