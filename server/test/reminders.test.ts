import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { sweepReminders } from '../src/reminders/sweep';
import { createStorage, TestServer } from './support/harness';
import { flat, landlordWith } from './support/records';
import { itemsAt, rental } from './support/rentals';

// A sweep covers every account, so each test has a database to itself.
let server: TestServer;
beforeEach(async () => {
  server = await new TestServer().start(await createStorage());
});
afterEach(async () => {
  await server.stop();
  await server.storage.remove();
});

const sweepAt = (moment: string) => {
  server.setClock(moment);
  return sweepReminders(server.services);
};

async function sweepUntil(moment: string, stepMinutes = 24 * 60) {
  for (; server.now < new Date(moment); server.advanceMinutes(stepMinutes))
    await sweepReminders(server.services);
}

/** When each reminder of a kind reached a user, oldest first. */
const heard = async (who, kind: string) =>
  (await itemsAt(who, '/notifications'))
    .filter((it) => it.kind === kind)
    .map((it) => it.created_at.slice(5, 16))
    .reverse();

describe('the sweep', () => {
  test('reminds both parties 3 days before a period and on its day, across short months', async () => {
    server.setClock('2027-02-01T09:00:00Z');
    const { owner, tenant } = await rental(server, {}, { dates: { start_date: '2027-01-31' } });
    await sweepUntil('2027-05-02');
    const days = ['02-25', '02-28', '03-28', '03-31', '04-27', '04-30'].map(
      (day) => `${day}T09:00`
    );
    expect(await heard(owner, 'rent_due')).toEqual(days);
    expect(await heard(tenant, 'rent_due')).toEqual(days);
    expect(server.push.sentTo(tenant)).toHaveLength(6);
  });

  test('goes out at 09:00 on each recipient’s own clock, through a change to summer time', async () => {
    server.setClock('2027-03-10T00:00:00Z');
    const { owner, tenant } = await rental(
      server,
      {},
      {
        dates: { start_date: '2027-03-15' },
        landlord: { time_zone: 'Asia/Kathmandu' },
        renter: { time_zone: 'America/New_York' },
      }
    );
    await sweepUntil('2027-03-16', 15);
    expect(await heard(owner, 'rent_due')).toEqual(['03-12T03:15', '03-15T03:15']);
    expect(await heard(tenant, 'rent_due')).toEqual(['03-12T14:00', '03-15T13:00']);
  });

  test('warns of a lease’s end 30 and 7 days ahead, and of a pending log for 3 days', async () => {
    server.setClock('2027-06-15T09:00:00Z');
    const { owner, tenant, log } = await rental(server, {}, { dates: { end_date: '2027-07-31' } });
    await log(tenant, '2027-01-01');
    await sweepUntil('2027-08-10');
    for (const party of [owner, tenant])
      expect(await heard(party, 'lease_ending')).toEqual(['07-01T09:00', '07-24T09:00']);
    expect(await heard(owner, 'review_pending')).toEqual([
      '06-16T09:00',
      '06-17T09:00',
      '06-18T09:00',
    ]);
    expect(await heard(tenant, 'review_pending')).toEqual([]);
  });

  test('skips a logged period, a reviewed log and an ended tenancy', async () => {
    const paid = await rental(server);
    await paid.owner.ok.post(
      `/rent-logs/${(await paid.log(paid.tenant, '2027-07-01')).id}/confirm`
    );
    const left = await rental(server, {}, { dates: { end_date: '2027-07-20' } });
    await left.log(left.tenant, '2027-06-01');
    await left.end(left.tenancy, '2027-07-20');
    server.setClock('2027-06-16T09:00:00Z');
    await sweepUntil('2027-07-21');
    for (const { owner } of [paid, left]) {
      expect((await itemsAt(owner, '/notifications')).map(({ kind }) => kind).sort()).toEqual([
        'linked',
        'log_created',
      ]);
    }
  });

  test('after downtime sends only what still matters, once, and not before 09:00', async () => {
    const { owner, tenant, log } = await rental(server, {}, { dates: { end_date: '2027-09-08' } });
    await log(tenant, '2027-06-01');
    await server.restart();
    await sweepAt('2027-09-03T03:00:00Z');
    await sweepAt('2027-09-03T15:00:00Z');
    await server.restart();
    await sweepAt('2027-09-03T15:05:00Z');
    await sweepAt('2027-09-04T09:00:00Z');
    expect((await itemsAt(tenant, '/notifications')).map(({ title }) => title).sort()).toEqual([
      'Lease ending',
      'Rent due on 1 Sep 2027',
    ]);
    expect(await heard(owner, 'rent_due')).toEqual(['09-03T15:00']);
    expect(await heard(owner, 'review_pending')).toEqual([]);
  });

  test('covers every page once when it is cut short and then run by two processes together', async () => {
    const scene = await landlordWith(
      server,
      Array.from({ length: 120 }, (_, index) => flat(`Flat ${index}`))
    );
    for (const unit of scene.units) await scene.letOut(unit);
    const stopping = new AbortController();
    server.push.onReceive(() => stopping.abort());
    server.setClock('2027-07-01T09:00:00Z');
    await sweepReminders(server.services, stopping.signal);
    expect(server.push.sentTo(scene.owner).length).toBeLessThan(120);

    const other = await new TestServer().start(server.storage);
    other.now = server.now;
    await Promise.all([server, other].map(({ services }) => sweepReminders(services))).finally(() =>
      other.stop()
    );
    const pushed = [server, other].flatMap(({ push }) =>
      push.sentTo(scene.owner).map(({ ref_id }) => ref_id)
    );
    expect(pushed).toHaveLength(120);
    expect(new Set(pushed).size).toBe(120);
  });

  test('pushes just what the phone was told to schedule, with the same keys and words', async () => {
    server.setClock('2027-06-15T10:00:00Z');
    const { owner, tenant, log } = await rental(server, {}, { dates: { end_date: '2027-07-31' } });
    await log(tenant, '2027-06-01');
    const scheduled = await itemsAt(owner, '/reminders/schedule');
    expect(scheduled.map(({ day }) => day.slice(5)).join(' ')).toBe(
      '06-16 06-17 06-18 06-28 07-01 07-01 07-24 07-29 08-01'
    );
    await sweepUntil('2027-08-16');
    const pushed = server.push.sentTo(owner).slice(2);
    expect(pushed).toHaveLength(scheduled.length);
    for (const push of scheduled)
      expect(pushed).toContainEqual({ ...push, day: undefined, userId: owner.id });
  });
});

test('the list has reviews first, then unlogged periods and leases ending within 30 days', async () => {
  const { owner, tenant, tenancy, log, end } = await rental(
    server,
    {},
    { dates: { end_date: '2027-07-15' } }
  );
  const pending = await log(tenant, '2027-01-01');
  const listed = async (who, query = '') =>
    (await itemsAt(who, `/reminders?${query}`)).map(({ kind, day }) => `${kind} ${day.slice(5)}`);
  const all = ['review_pending 06-15', 'rent_due 06-01', 'rent_due 07-01', 'lease_ending 07-15'];
  expect(await listed(owner)).toEqual(all);
  expect(await listed(tenant, 'role=tenant')).toEqual(all);
  expect(await listed(tenant, 'role=landlord')).toEqual([]);
  const { items, next_cursor } = await owner.ok.get('/reminders?limit=1');
  expect(items).toMatchObject([
    { ref_id: pending.id, tenancy_id: tenancy.id, unit_name: 'Flat 2A' },
  ]);
  expect(await listed(owner, `cursor=${next_cursor}`)).toEqual(all.slice(1));

  server.setClock('2027-06-14');
  await log(owner, '2027-06-01');
  expect(await listed(owner)).toEqual(['review_pending 06-15', 'rent_due 07-01']);
  await end(tenancy);
  expect(await listed(owner)).toEqual(['review_pending 06-15']);
});

test('the list and the schedule follow the clock, the time zone and new logs', async () => {
  server.setClock('2027-06-28T08:00:00Z');
  const { owner, tenant, log } = await rental(server, {}, { dates: { start_date: '2027-07-01' } });
  const firstDay = async (list: string) => (await itemsAt(tenant, list))[0]?.day;
  expect(await firstDay('/reminders/schedule')).toBe('2027-06-28');
  server.setClock('2027-06-28T09:00:00Z');
  expect(await firstDay('/reminders/schedule')).toBe('2027-07-01');
  await tenant.ok.patch('/profile', { time_zone: 'America/New_York' });
  expect(await firstDay('/reminders/schedule')).toBe('2027-06-28');

  expect(await firstDay('/reminders')).toBe('2027-07-01');
  await log(owner, '2027-07-01');
  expect(await firstDay('/reminders')).toBeUndefined();
  server.setClock('2027-07-10');
  expect(await firstDay('/reminders')).toBe('2027-08-01');
});
