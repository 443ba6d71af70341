import { expect, test } from 'vitest';
import { refused, useServer } from './support/harness';
import { flat, landlordWith, logPeriod } from './support/records';

const server = useServer();

/** Flat 2A at 12000 monthly, let from 1 January 2027. */
async function letFlat(account = {}) {
  const scene = await landlordWith(server, [flat('Flat 2A')], account);
  const [unit] = scene.units;
  const tenancy = await scene.letOut(unit);
  return {
    ...scene,
    unit,
    tenancy,
    log: (start, end) => logPeriod(scene.owner, tenancy, start, end),
    history: async () =>
      (await scene.readUnit(unit)).terms_history.map((terms) => [
        terms.effective_from,
        terms.amount,
      ]),
  };
}

test('a raise from 1 August shows from that day in the landlord’s time zone', async () => {
  const { unit, edit, read, history } = await letFlat({ time_zone: 'Asia/Kathmandu' });
  await edit(unit, { amount: '13200', effective_from: '2027-08-01' });
  expect(await history()).toEqual([
    [null, '12000.00'],
    ['2027-08-01', '13200.00'],
  ]);
  server.setClock('2027-07-31T18:14:00Z');
  expect((await read()).units[0].amount).toBe('12000.00');
  server.setClock('2027-07-31T18:15:00Z');
  expect((await read()).units[0].amount).toBe('13200.00');
});

test('with no date, a change reaches back to the start until something is logged', async () => {
  const { owner, unit, tenancy, edit, log, history } = await letFlat();
  await edit(unit, { amount: '12500' });
  expect((await owner.ok.get(`/tenancies/${tenancy.id}`)).terms_history).toMatchObject([
    { amount: '12500.00' },
  ]);
  await log('2027-06-01', '2027-06-30');
  const { body } = await edit(unit, { amount: '13000' });
  expect(body.items[0]).toMatchObject({
    amount: '12500.00',
    tenancy: { recorded_through: '2027-06-30' },
  });
  expect((await history()).at(-1)).toEqual(['2027-07-01', '13000.00']);
});

test('a change on the same date replaces the other, and a scheduled one can be withdrawn', async () => {
  const { owner, unit, edit, history } = await letFlat();
  await edit(unit, { amount: '12100', effective_from: '2027-03-01' });
  await edit(unit, { amount: '13000', effective_from: '2027-08-01' });
  await edit(unit, { amount: '13200', effective_from: '2027-08-01' });
  expect((await history()).slice(2)).toEqual([['2027-08-01', '13200.00']]);
  expect((await owner.ok.delete(`/units/${unit.id}/terms/2027-08-01`)).terms_history).toHaveLength(
    2
  );
  expect((await owner.delete(`/units/${unit.id}/terms/2027-03-01`)).status).toBe(409);
  expect(await history()).toEqual([
    [null, '12000.00'],
    ['2027-03-01', '12100.00'],
  ]);
});

test('a change to a vacant unit is for the next tenancy, and never reaches an ended one', async () => {
  const { owner, unit, tenancy, edit, end, letOut } = await letFlat();
  await end(tenancy, '2027-03-31');
  expect(
    (await edit(unit, { amount: '9000', effective_from: '2027-03-31' })).body.error.fields
  ).toHaveProperty(['units.0.effective_from']);
  expect((await edit(unit, { amount: '15000' })).body.items[0]).toMatchObject({
    amount: '15000.00',
    last_let_on: '2027-03-31',
  });
  expect((await letOut(unit, { start_date: '2027-04-01' })).terms_history).toMatchObject([
    { amount: '15000.00' },
  ]);
  expect((await owner.ok.get(`/tenancies/${tenancy.id}`)).terms_history).toMatchObject([
    { amount: '12000.00' },
  ]);
});

test('a switch of period can’t re-cut a logged one', async () => {
  const { unit, edit, log } = await letFlat();
  await log('2027-05-01', '2027-05-31');
  expect(await edit(unit, { period: 'quarterly', effective_from: '2027-04-01' })).toMatchObject(
    refused(409)
  );
  expect((await edit(unit, { period: 'quarterly', effective_from: '2027-06-01' })).status).toBe(
    200
  );
});

test('withdrawing a switch of period can’t re-cut a logged one either', async () => {
  const { owner, unit, edit, log } = await letFlat();
  await edit(unit, { period: 'quarterly', effective_from: '2027-07-01' });
  await log('2027-07-01', '2027-09-30');
  expect(await owner.delete(`/units/${unit.id}/terms/2027-07-01`)).toMatchObject(refused(409));
});

test('the currency is fixed once the tenancy has a log', async () => {
  const { unit, edit, log } = await letFlat();
  expect((await edit(unit, { currency: 'INR' })).body.items[0].currency).toBe('INR');
  await log('2027-01-01', '2027-01-31');
  expect(await edit(unit, { currency: 'USD' })).toMatchObject(
    refused(409, undefined, 'units.0.currency')
  );
});

test('the rent type can switch in mid-tenancy', async () => {
  const { unit, edit } = await letFlat();
  const { body } = await edit(unit, {
    rent_type: 'daily',
    daily_rate: '300',
    effective_from: '2027-06-01',
  });
  expect(body.items[0]).toMatchObject({
    amount: null,
    daily_rate: '300.00',
    terms_history: [{ rent_type: 'fixed' }, { rent_type: 'daily' }],
  });
});
