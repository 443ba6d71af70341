import { plusDays, plusMonths } from '@landlord-tenant/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { deleteAccount } from '../services/accounts';
import { client } from '../services/client';
import { clearDiskCache } from '../services/diskCache';
import { keepFile, readKeptFile } from '../services/keptFiles';
import { enqueueLog, readQueue } from '../services/logQueue';
import { sendLogs } from '../services/logSender';
import { beginSession, currentSession, endSession } from '../services/session';
import { PASSWORD } from './support/accounts';
import { createAccount, fill, network, openApp, relaunchApp, tap } from './support/app';
import { carryFiles, fileInCache } from './support/phone-files';
import { seedLinkedUnit, seedLog, storedLogs } from './support/seed';

async function linkedPair() {
  const [landlord, tenant] = [await createAccount(), await createAccount({ role: 'tenant' })];
  const { tenancy } = await seedLinkedUnit(landlord, tenant);
  await beginSession(tenant);
  const queue = (period_start = '2026-06-01', receipt = null) =>
    enqueueLog(tenant.profile.id, {
      id: randomUUID(),
      tenancy_id: tenancy.id,
      role: 'tenant',
      ...{ unit_name: 'Flat 2A', property_name: 'Lake View', tenant_name: 'Mira Das' },
      ...{ currency: 'INR', amount_due: '12000.00', receipt, stage: 'waiting' },
      fields: {
        period_start,
        period_end: plusDays(plusMonths(period_start, 1), -1),
        amount_paid: '12000.00',
        paid_on: '2026-06-03',
        method: 'cash',
      },
    });
  const sent = [];
  const send = () =>
    sendLogs(tenant.profile.id, { onSent: (log) => sent.push(log.period_start), onRefused() {} });
  const stages = async () => (await readQueue(tenant.profile.id)).map(({ stage }) => stage);
  return { landlord, tenant, tenancy, queue, send, sent, stages };
}

function answerNextWith(status: number, data: unknown) {
  const config = { headers: {} };
  const error = new AxiosError('No', 'ERR_BAD_REQUEST', config, null, { status, data, config });
  jest.spyOn(client, 'request').mockRejectedValueOnce(error);
}

const refusal = { error: { code: 'no', message: 'Not now.' } };

test.each([
  [401, refusal],
  [408, refusal],
  [429, refusal],
  [500, refusal],
  [403, '<html>Sign in to this Wi-Fi</html>'],
])('a %i is no verdict: the log stays, and none overtakes it', async (status, body) => {
  const { tenant, queue, send, sent, stages } = await linkedPair();
  await queue('2026-07-01');
  await queue('2026-06-01');
  answerNextWith(status, body);
  await send();
  expect(await stages()).toEqual(['waiting', 'waiting']);

  await beginSession(tenant);
  await send();
  expect(sent).toEqual(['2026-07-01', '2026-06-01']);
  expect(await stages()).toEqual([]);
});

test('a lost reply makes no second log', async () => {
  const { landlord, queue, send, stages } = await linkedPair();
  await queue();
  network.failNext('POST /rent-logs', 'lost reply');
  await send();
  expect(await stages()).toEqual(['waiting']);
  await Promise.all([send(), send()]);
  expect(await stages()).toEqual([]);
  expect(await storedLogs(landlord)).toHaveLength(1);
});

test('a refused log is kept but not sent again, and holds up no other', async () => {
  const { landlord, tenant, tenancy, queue, send, sent } = await linkedPair();
  await seedLog(landlord, tenancy);
  await queue('2026-06-01');
  await queue('2026-07-01');
  await send();
  expect(sent).toEqual(['2026-07-01']);
  expect(await readQueue(tenant.profile.id)).toMatchObject([
    { stage: 'refused', refusal: { code: 'duplicate_period' }, fields: { paid_on: '2026-06-03' } },
  ]);
});

test('the next person sees and sends none of it, and its owner finds it again', async () => {
  const { landlord, tenant, queue, send, stages } = await linkedPair();
  await queue();
  await endSession();
  await openApp(await createAccount({ role: 'tenant' }));
  await tap('Rent logs', 'tab');
  await screen.findByText('No rent logged yet');
  await send();
  expect(await stages()).toEqual(['waiting']);
  expect(await storedLogs(landlord)).toEqual([]);

  await act(() => beginSession(tenant));
  await screen.findByText('1 waiting log sent');
});

test('logs made offline survive an expired session, and go after signing in', async () => {
  const { landlord, tenant } = await linkedPair();
  await openApp(tenant);
  await tap('Rent logs', 'tab');
  await tap('New log');
  await screen.findByDisplayValue('12000');
  network.goOffline();
  await tap('Save log');
  await screen.findByText('Waiting to send');
  await tap('New log');
  await screen.findByText(/^July 2026/);
  await tap('Save log');
  await waitFor(() => expect(screen.getAllByText('Waiting to send')).toHaveLength(2));

  await tenant.api.post('/auth/signout');
  network.restore();
  await waitFor(() => expect(currentSession.get()).toBeNull());
  await fill('Email', tenant.email);
  await fill('Password', PASSWORD);
  await tap('Sign in');
  await screen.findByText('2 waiting logs sent');
  expect(await storedLogs(landlord)).toHaveLength(2);
});

test('deleting the account takes its queue along', async () => {
  const { queue, stages } = await linkedPair();
  await queue();
  await deleteAccount();
  expect(await stages()).toEqual([]);
});

describe('a receipt', () => {
  beforeAll(() => void carryFiles());
  const keep = (bytes) =>
    keepFile({ uri: fileInCache('receipt.png', bytes), name: 'receipt.png', mime: 'image/png' });

  test('survives a restart and an emptied cache, and is attached once', async () => {
    const { landlord, tenant, queue, stages } = await linkedPair();
    const receipt = await keep(new Uint8Array(readFileSync(`${__dirname}/../assets/favicon.png`)));
    await queue('2026-06-01', receipt);
    network.goOffline();
    await openApp(tenant);
    await clearDiskCache();
    relaunchApp();
    await tap('Rent logs', 'tab');
    await screen.findByText('Waiting to send');

    network.restore();
    network.failNext('POST /files', 'lost reply');
    await waitFor(async () =>
      expect((await storedLogs(landlord))[0].receipt_file_id).toBe(receipt.key)
    );
    expect(await stages()).toEqual(['receipt']);
    relaunchApp();
    await waitFor(async () => expect(await stages()).toEqual([]));
    expect(await readKeptFile(receipt)).toBeNull();
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain('log-queue');
  });

  test('that is refused leaves its log saved, and says so', async () => {
    const { landlord, tenant, queue } = await linkedPair();
    await queue('2026-06-01', await keep(new Uint8Array([1, 2, 3])));
    await openApp(tenant);
    await screen.findByText(/The log is saved, but not its receipt/);
    expect(await storedLogs(landlord)).toMatchObject([{ receipt_file_id: null }]);
  });
});
