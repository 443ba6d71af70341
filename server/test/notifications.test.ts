import { expect, onTestFinished, test, vi } from 'vitest';
import { sweepReminders } from '../src/reminders/sweep';
import { useServer } from './support/harness';
import { itemsAt, kindsHeardBy, rental } from './support/rentals';

const server = useServer();

test('the history is newest first, opens its subject, and is marked read by its owner alone', async () => {
  const { owner, tenant, tenancy, unit, property, log } = await rental(server);
  server.advanceMinutes(1);
  const { id } = await log(tenant, '2027-06-01');
  const { items, unread_count } = await owner.ok.get('/notifications');
  expect(unread_count).toBe(2);
  expect(items[0]).toMatchObject({
    kind: 'log_created',
    ref_id: id,
    role: 'landlord',
    tenancy_id: tenancy.id,
    unit_id: unit.id,
    property_id: property.id,
    read: false,
    body: expect.stringMatching(
      /^Bikash Thapa logged .*12,000\.00 for 1–30 Jun 2027 at Flat 2A, Lake View\.$/
    ),
  });
  await tenant.ok.post('/notifications/read', { ids: [items[1].id] });
  const markRead = async (which?) =>
    (await owner.ok.post('/notifications/read', which)).unread_count;
  expect(await markRead({ ids: [] })).toBe(2);
  expect(await markRead({ ids: [items[0].id] })).toBe(1);
  await markRead({ role: 'tenant' });
  expect((await itemsAt(owner, '/notifications')).map(({ read }) => read)).toEqual([true, false]);
  expect(await markRead()).toBe(0);
});

test('with notifications off nothing is pushed, and the history still fills', async () => {
  const { owner, tenant, log } = await rental(server);
  await tenant.ok.patch('/profile', { notifications_enabled: false });
  await log(owner, '2027-06-01');
  server.setClock('2027-07-01T09:00:00Z');
  await sweepReminders(server.services);
  expect(await kindsHeardBy(tenant)).toEqual(['log_created', 'rent_due']);
  expect(server.push.sentTo(tenant)).toEqual([]);
});

test('a failed push loses neither the log nor the notification', async () => {
  const { owner, tenant, log } = await rental(server);
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
  server.push.onReceive(() => {
    throw new Error('The relay is down');
  });
  onTestFinished(() => {
    server.push.onReceive(() => {});
    logged.mockRestore();
  });
  await log(owner, '2027-06-01');
  expect(await kindsHeardBy(tenant)).toEqual(['log_created']);
  expect(logged).toHaveBeenCalledOnce();
});
