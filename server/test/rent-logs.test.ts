import { randomUUID } from 'node:crypto';
import { rentLogSchema } from '@landlord-tenant/domain';
import { describe, expect, test } from 'vitest';
import { refused, useServer } from './support/harness';
import { flat, landlordWith, linkedTenant, paymentFor } from './support/records';
import { DAILY, itemsAt, kindsHeardBy, METERED, rental } from './support/rentals';

const server = useServer();

describe('the amount due', () => {
  test('is the server’s own, and the log names its unit and tenant', async () => {
    const { owner, log } = await rental(server, { floor_label: '2nd floor' });
    expect(
      await log(owner, '2027-07-01', { amount_due: '1', status: 'pending', curr_reading: '9' })
    ).toMatchObject({
      period_end: '2027-07-31',
      amount_due: '12000.00',
      currency: 'NPR',
      status: 'confirmed',
      curr_reading: null,
      role: 'landlord',
      unit_name: 'Flat 2A, 2nd floor',
      property_name: 'Lake View',
      tenant_name: 'Bikash Thapa',
    });
  });

  test('for 1–30 June at 300 a day is 9000.00', async () => {
    const { owner, log } = await rental(server, DAILY);
    expect(await log(owner, '2027-06-01', { period_end: '2027-06-30' })).toMatchObject({
      amount_due: '9000.00',
    });
  });

  test('on a meter starts from the last confirmed reading, and asks where there is none', async () => {
    const { owner, tenant, log, tryLog } = await rental(server, METERED);
    expect(await tryLog(owner, '2027-01-01', { curr_reading: '450' })).toMatchObject(
      refused(400, 'invalid', 'prev_reading')
    );
    await log(owner, '2027-01-01', { prev_reading: '0', curr_reading: '450' });
    await log(owner, '2027-05-01', { prev_reading: '800', curr_reading: '900' });
    await log(tenant, '2027-02-01', { curr_reading: '470' });
    expect(await tryLog(owner, '2027-03-01', { curr_reading: '440' })).toMatchObject(
      refused(400, 'invalid', 'curr_reading')
    );
    expect(await log(owner, '2027-03-01', { curr_reading: '500' })).toMatchObject({
      prev_reading: '450',
      amount_due: '1400.00',
    });
  });

  test('a new tenant opens at the last one’s reading, or at their own', async () => {
    const { owner, unit, tenancy, log, end, letOut } = await rental(server, METERED);
    await log(owner, '2027-01-01', { prev_reading: '450', curr_reading: '500' });
    await end(tenancy, '2027-01-31');
    const next = await letOut(unit, { start_date: '2027-02-01' });
    expect(next.opening_reading).toBe('500');
    expect((await owner.ok.get(`/tenancies/${tenancy.id}`)).opening_reading).toBeNull();
    const pay = (start, fields) => owner.ok.post('/rent-logs', paymentFor(next, start, fields));
    expect(await pay('2027-03-01', { curr_reading: '540' })).toMatchObject({ prev_reading: '500' });
    expect(await pay('2027-02-01', { prev_reading: '520', curr_reading: '530' })).toMatchObject({
      amount_due: '1080.00',
    });
  });

  test('follows the terms of the period’s first day, and no later change alters it', async () => {
    const { owner, unit, edit, log } = await rental(server);
    await edit(unit, { amount: '13200', effective_from: '2027-08-01' });
    server.setClock('2027-09-10');
    const july = await log(owner, '2027-07-01');
    expect(july.amount_due).toBe('12000.00');
    expect((await log(owner, '2027-08-01')).amount_due).toBe('13200.00');
    await edit(unit, { amount: '11000', effective_from: '2027-01-01' });
    expect(await owner.ok.get(`/rent-logs/${july.id}`)).toEqual(july);
  });
});

describe('a period', () => {
  test('is logged once, though a rejected log frees it', async () => {
    const { owner, tenant, log, tryLog } = await rental(server);
    const pending = await log(tenant, '2027-07-01');
    const second = await tryLog(owner, '2027-07-01');
    expect(second).toMatchObject(refused(409, 'duplicate_period', 'period_start'));
    expect(second.body.error.message).toMatch(/log already exists for that period/);
    await owner.ok.post(`/rent-logs/${pending.id}/reject`, { reason: 'Not received' });
    await log(owner, '2027-07-01');
    expect(await tenant.patch(`/rent-logs/${pending.id}`, {})).toMatchObject(
      refused(409, 'duplicate_period')
    );
  });

  test('is the same as another if they share one day', async () => {
    const { owner, log, tryLog } = await rental(server, DAILY);
    await log(owner, '2027-06-05', { period_end: '2027-06-10' });
    for (const [start, period_end] of [
      ['2027-06-01', '2027-06-05'],
      ['2027-06-10', '2027-06-12'],
      ['2027-05-01', '2027-07-01'],
    ]) {
      expect(await tryLog(owner, start, { period_end })).toMatchObject(
        refused(409, 'duplicate_period')
      );
    }
    expect(await log(owner, '2027-06-11')).toMatchObject({
      period_end: '2027-06-30',
      amount_due: '6000.00',
    });
  });

  test('must be one of the tenancy’s', async () => {
    const { owner, tryLog } = await rental(server);
    for (const start of ['2026-12-01', '2027-07-02', '2027-02-30']) {
      expect(await tryLog(owner, start)).toMatchObject(refused(400, 'invalid', 'period_start'));
    }
  });
});

describe('review', () => {
  test('a tenant’s log waits, and each step tells the other party once', async () => {
    const { owner, tenant, log } = await rental(server);
    const { id, status } = await log(tenant, '2027-07-01');
    expect(status).toBe('pending');
    expect(server.push.sentTo(owner).at(-1)).toMatchObject({
      kind: 'log_created',
      ref_id: id,
      role: 'landlord',
    });
    const confirm = () => owner.ok.post(`/rent-logs/${id}/confirm`);
    expect(await confirm()).toMatchObject({
      status: 'confirmed',
      reviewed_at: server.now.toISOString(),
    });
    await confirm();
    expect(await kindsHeardBy(tenant)).toEqual(['log_confirmed']);
    expect(await owner.post(`/rent-logs/${id}/reject`, { reason: 'No' })).toMatchObject(
      refused(409, 'already_reviewed')
    );
    expect(await tenant.patch(`/rent-logs/${id}`, { amount_paid: '1' })).toMatchObject(
      refused(409, 'log_locked')
    );
  });

  test('a rejection needs a reason, and an edit resubmits the log', async () => {
    const { owner, tenant, log } = await rental(server, DAILY);
    const url = `/rent-logs/${(await log(tenant, '2027-07-01', { period_end: '2027-07-10', note: 'By hand' })).id}`;
    expect(await tenant.patch(url, {})).toMatchObject(refused(409, 'log_pending'));
    for (const reason of [undefined, '  ']) {
      expect(await owner.post(`${url}/reject`, { reason })).toMatchObject(
        refused(400, 'invalid', 'reason')
      );
    }
    expect(await owner.ok.post(`${url}/reject`, { reason: 'You came on the 3rd' })).toMatchObject({
      status: 'rejected',
    });
    expect(server.push.sentTo(tenant).at(-1)?.body).toContain('You came on the 3rd');
    expect(await owner.post(`${url}/confirm`)).toMatchObject(refused(409, 'already_reviewed'));
    expect(await tenant.ok.patch(url, { period_start: '2027-07-03' })).toMatchObject({
      status: 'pending',
      period_end: '2027-07-10',
      amount_due: '2400.00',
      note: 'By hand',
      reject_reason: null,
      reviewed_at: null,
    });
    expect(await kindsHeardBy(owner)).toEqual(['linked', 'log_created', 'log_created']);
  });
});

describe('a correction', () => {
  test('replaces the older log once it is confirmed, and only one is open at a time', async () => {
    const { owner, tenant, log, tryLog } = await rental(server);
    const first = await log(owner, '2027-07-01', { amount_paid: '5000' });
    const fix = { corrects_log_id: first.id };
    const correction = await log(tenant, '2027-07-01', fix);
    const reread = () => owner.ok.get(`/rent-logs/${first.id}`);
    expect(await reread()).toEqual(first);
    expect(await tryLog(owner, '2027-09-01', fix)).toMatchObject(refused(409, 'correction_open'));
    expect(await tryLog(owner, '2027-07-01', { corrects_log_id: correction.id })).toMatchObject(
      refused(409, 'not_confirmed')
    );
    await owner.ok.post(`/rent-logs/${correction.id}/confirm`);
    expect(await reread()).toEqual({ ...first, superseded_by: correction.id });
    expect(await tryLog(owner, '2027-07-01', fix)).toMatchObject(refused(409, 'already_corrected'));
  });

  test('overlaps no other log, and frees the period that it leaves', async () => {
    const { owner, log, tryLog } = await rental(server);
    const fix = { corrects_log_id: (await log(owner, '2027-07-01')).id };
    await log(owner, '2027-08-01');
    expect(await tryLog(owner, '2027-08-01', fix)).toMatchObject(refused(409, 'duplicate_period'));
    await log(owner, '2027-06-01', fix);
    expect(await tryLog(owner, '2027-07-01')).toMatchObject({ status: 201 });
  });

  test('sets the reading that the next period starts from', async () => {
    const { owner, log } = await rental(server, METERED);
    const { id } = await log(owner, '2027-01-01', { prev_reading: '400', curr_reading: '540' });
    await log(owner, '2027-01-01', {
      prev_reading: '400',
      curr_reading: '450',
      corrects_log_id: id,
    });
    expect(await log(owner, '2027-02-01', { curr_reading: '500' })).toMatchObject({
      amount_due: '1400.00',
    });
  });

  test('can’t name another tenancy’s log', async () => {
    const [ours, theirs] = [await rental(server), await rental(server)];
    const { id } = await theirs.log(theirs.owner, '2027-07-01');
    expect(await ours.tryLog(ours.owner, '2027-07-01', { corrects_log_id: id })).toMatchObject(
      refused(400, 'invalid', 'corrects_log_id')
    );
  });
});

test('a repeated id returns the first log, even after the tenancy ends, and only to its author', async () => {
  const { owner, tenant, tenancy, end, log, tryLog } = await rental(server);
  const id = randomUUID();
  await log(tenant, '2027-06-01', { id });
  await end(tenancy);
  expect(await log(tenant, '2027-06-01', { id, amount_paid: '1' })).toMatchObject({
    id,
    amount_paid: '12000.00',
  });
  expect(await tryLog(owner, '2027-05-01', { id })).toMatchObject(refused(409, 'id_taken'));
  expect(await kindsHeardBy(owner)).toEqual(['linked', 'log_created']);
});

test('the landlord still reviews and logs an ended tenancy, up to its last day', async () => {
  const { owner, tenant, tenancy, end, log, tryLog } = await rental(server, DAILY);
  const pending = await log(tenant, '2027-05-01');
  await end(tenancy, '2027-06-10');
  await owner.ok.post(`/rent-logs/${pending.id}/confirm`);
  expect(await log(owner, '2027-06-01')).toMatchObject({
    period_end: '2027-06-10',
    amount_due: '3000.00',
  });
  expect(await tryLog(owner, '2027-06-11')).toMatchObject(refused(400, 'invalid', 'period_start'));
});

test('a log that runs past the tenancy’s end is corrected for its own days and rate', async () => {
  const { owner, property, unit, tenancy, end, log, tryLog } = await rental(server, DAILY);
  const made = [await log(owner, '2027-06-01'), await log(owner, '2027-07-01')];
  await end(tenancy, '2027-06-10');
  const { version } = await owner.ok.get(`/units/${unit.id}`);
  await owner.ok.patch(`/properties/${property.id}/units`, {
    units: [{ id: unit.id, version, daily_rate: '999' }],
  });
  for (const { id, period_start, period_end, amount_due } of made) {
    const correction = { corrects_log_id: id, period_end };
    expect(
      await tryLog(owner, period_start, { ...correction, period_end: '2027-08-01' })
    ).toMatchObject(refused(400, 'invalid'));
    expect(await log(owner, period_start, correction)).toMatchObject({ period_end, amount_due });
  }
});

test('the list filters by role, unit and status, and pages latest period first', async () => {
  const { owner, tenant, unit, log } = await rental(server);
  const elsewhere = await landlordWith(server, [flat('B')]);
  const rented = await elsewhere.letOut(elsewhere.units[0]);
  await owner.ok.post(
    '/invites/redeem',
    await elsewhere.owner.ok.post('/invites', { tenancy_id: rented.id })
  );
  await log(owner, '2027-01-01');
  await log(tenant, '2027-03-01');
  await owner.ok.post('/rent-logs', paymentFor(rented, '2027-02-01'));

  const months = async (query) =>
    (await itemsAt(owner, `/rent-logs?${query}`)).map((it) => it.period_start.slice(5, 7)).join();
  expect(await months('')).toBe('03,02,01');
  expect(await months('role=landlord')).toBe('03,01');
  expect(await months('role=tenant')).toBe('02');
  expect(await months('status=pending')).toBe('03,02');
  expect(await months(`unit_id=${unit.id}&status=confirmed`)).toBe('01');
  const { items, next_cursor } = await owner.ok.get('/rent-logs?limit=2');
  expect(items[0], 'a listed log holds its schema’s fields and no others').toEqual(
    rentLogSchema.parse(items[0])
  );
  expect(await months(`cursor=${next_cursor}`)).toBe('01');
});

test('the next tenant sees none of the last one’s logs or invoices', async () => {
  const { owner, tenant, unit, tenancy, end, letOut, log, invoice } = await rental(server);
  await log(owner, '2027-01-01');
  await owner.ok.post(`/invoices/${(await invoice('2027-01-01')).id}/issue`);
  await end(tenancy, '2027-01-31');
  const next = await linkedTenant(server, owner, await letOut(unit, { start_date: '2027-02-01' }));
  for (const url of ['/rent-logs', '/invoices'].flatMap((path) => [
    path,
    `${path}?unit_id=${unit.id}`,
  ])) {
    expect(await itemsAt(next, url)).toEqual([]);
    expect(await itemsAt(tenant, url)).toHaveLength(1);
  }
});
