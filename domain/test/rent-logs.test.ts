import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  attempt,
  dayCount,
  defaultPreviousReading,
  leftToPay,
  logActions,
  nextUnloggedPeriod,
  periodName,
  periodOn,
  periodsToOffer,
  plusDays,
  priceInvoice,
  priceLog,
  Refusal,
  scheduleToCorrect,
  termsPricing,
  withInstalment,
} from '../src';
import { daily, fixed, history, logOf, metered, refusalOf, scheduleOf } from './builders';

const monthly = scheduleOf(history(fixed('12000.00')));
const meter = scheduleOf(history(metered('1000.00', '8.00')));
const [july, august, september] = [
  logOf('2026-07-01', '2026-07-31'),
  logOf('2026-08-01', '2026-08-31'),
  logOf('2026-09-01', '2026-09-30'),
];

describe('the default period', () => {
  test.each([
    ['the first, with no logs', [], '2026-07-01'],
    ['counted from the first one logged', [august], '2026-09-01'],
    ['the earliest gap', [september, july], '2026-08-01'],
    ['past a pending log', [july, { ...august, status: 'pending' }], '2026-09-01'],
    ['one whose log was rejected', [july, { ...august, status: 'rejected' }], '2026-08-01'],
    [
      'one whose log was moved',
      [july, { ...august, superseded_by: september.id }, september],
      '2026-08-01',
    ],
  ])('is %s', (_case, logs, start) => {
    expect(nextUnloggedPeriod(monthly, logs)?.start).toBe(start);
  });

  test('starts with billing, and runs out with the tenancy', () => {
    expect(nextUnloggedPeriod({ ...monthly, billing_start: '2026-12-05' }, [july])?.start).toBe(
      '2026-12-05'
    );
    expect(nextUnloggedPeriod({ ...monthly, ended_at: '2026-07-20' }, [july])).toBeNull();
  });
});

test('the picker runs from the first period to a year ahead, and marks those logged', () => {
  const offered = periodsToOffer(
    { ...monthly, start_date: '2027-07-06' },
    [logOf('2027-08-06', '2027-09-05')],
    '2027-10-10'
  );
  expect(periodName(offered[0])).toBe('July 2027 · 6 Jul–5 Aug');
  expect(offered.at(-1)?.start).toBe('2028-10-06');
  expect(offered.filter((period) => period.isLogged)).toMatchObject([{ start: '2027-08-06' }]);
});

test('the last period is cut at the tenancy’s end, and fixed rent is not prorated', () => {
  const ended = { ...monthly, ended_at: '2026-08-10' };
  expect(priceLog(ended, [], { period_start: '2026-08-01' })).toMatchObject({
    period_end: '2026-08-10',
    total: '12000.00',
  });
  expect(refusalOf(() => priceLog(ended, [], { period_start: '2026-09-01' })).message).toContain(
    '10 Aug 2026'
  );
  expect(
    refusalOf(() => priceLog(monthly, [], { period_start: '2026-08-01', period_end: '2026-09-30' }))
      .fields
  ).toHaveProperty('period_end');
});

describe('a correction of a log that runs past the tenancy’s end', () => {
  /** Logs some days, ends the tenancy on 10 August, and gives the next tenant another rent. */
  function correcting(terms, draft) {
    const made = priceLog(scheduleOf(terms), [], draft);
    const log = { ...logOf(made.period_start, made.period_end), ...made };
    const next = history(terms[0], ['2026-08-11', fixed('99999.00', { currency: 'USD' })]);
    const schedule = scheduleToCorrect(scheduleOf(next, { ended_at: '2026-08-10' }), log);
    const correct = (changes = {}) =>
      priceLog(schedule, [log], { ...draft, corrects_log_id: log.id, ...changes });
    return { made, correct };
  }
  const readings = { prev_reading: '450', curr_reading: '500' };

  test.each([
    ['daily', daily('300.00'), {}],
    ['fixed', fixed('12000.00'), {}],
    ['quarterly', fixed('36000.00', { period: 'quarterly' }), {}],
    ['metered', metered('1000.00', '8.25', { meter_name: 'Water (tank)' }), readings],
  ])('keeps the days and price of a %s log', (_kind, terms, more) => {
    for (const period_start of ['2026-07-01', '2026-08-01', '2026-10-01']) {
      const period = periodOn(scheduleOf(history(terms)), period_start);
      const draft = { period_start: period.start, period_end: period.end, ...more };
      const { made, correct } = correcting(history(terms), draft);
      expect(correct()).toEqual(made);
    }
  });

  test('keeps a raise that was prepaid, and prices new readings by it', () => {
    const terms = history(fixed('12000.00'), ['2026-09-01', metered('1000.00', '8.00')]);
    const { correct } = correcting(terms, { period_start: '2026-09-01', ...readings });
    expect(correct({ curr_reading: '460' })).toMatchObject({
      period_end: '2026-09-30',
      total: '1080.00',
    });
  });

  test('can be cut to the last day, and takes no other days past it', () => {
    const draft = { period_start: '2026-08-01', period_end: '2026-08-31' };
    const { correct } = correcting(history(daily('300.00')), draft);
    expect(correct({ period_end: '2026-08-10' }).total).toBe('3000.00');
    expect(correct({ period_end: null }).total).toBe('3000.00');
    for (const other of [{ period_end: '2026-09-01' }, { period_start: '2026-08-02' }]) {
      expect(refusalOf(() => correct(other)).message).toContain('last day is 10 Aug 2026');
    }
  });
});

describe('a daily log', () => {
  const raised = scheduleOf(
    history(daily('300.00'), ['2026-08-15', daily('350.00')], ['2026-10-01', fixed('9000.00')])
  );
  const price = (period_start, period_end?, schedule = raised) =>
    priceLog(schedule, [], { period_start, period_end });

  test('takes any days that share a price', () => {
    expect(price('2026-07-20', '2026-08-31').total).toBe('12900.00');
    expect(price('2026-09-30', '2026-09-30').total).toBe('350.00');
    const depositRaised = scheduleOf(
      history(daily('300.00'), ['2026-08-01', daily('300.00', { deposit: '1.00' })])
    );
    expect(price('2026-07-31', '2026-08-01', depositRaised).total).toBe('600.00');
  });

  test('names the day to split at, which is where a period starts', () => {
    expect(refusalOf(() => price('2026-08-20', '2026-12-01')).message).toContain('1 Sep 2026');
    expect(refusalOf(() => price('2026-09-20', '2026-10-01')).message).toContain('1 Oct 2026');
  });

  test('stays inside the tenancy, where the days before billing starts also are', () => {
    const schedule = { ...raised, billing_start: '2026-07-11', ended_at: '2026-08-05' };
    expect(price('2026-07-01', null, schedule)).toMatchObject({
      period_end: '2026-07-10',
      total: '3000.00',
    });
    for (const [start, end, field] of [
      ['2026-06-30', '2026-07-05', 'period_start'],
      ['2026-08-01', '2026-08-06', 'period_end'],
      ['2026-07-09', '2026-07-08', 'period_end'],
    ]) {
      expect(refusalOf(() => price(start, end, schedule)).fields).toHaveProperty(field);
    }
  });

  test('is accepted exactly when every day of it has one rate', () => {
    const day = (most) =>
      fc.integer({ min: 0, max: most }).map((days) => plusDays('2026-07-01', days));
    fc.assert(
      fc.property(
        day(60),
        day(150),
        day(150),
        fc.nat(90),
        (billing_start, change, start, length) => {
          const schedule = scheduleOf(
            history(daily('1.00'), [change, daily('2.00', { period: 'quarterly' })]),
            { billing_start }
          );
          const end = plusDays(start, length);
          const rates = Array.from({ length: dayCount({ start, end }) }, (_, index) =>
            Number(termsPricing(schedule, plusDays(start, index)).daily_rate)
          );
          const priced = attempt(() => price(start, end, schedule));
          expect(priced instanceof Refusal ? null : Number(priced.total)).toBe(
            new Set(rates).size > 1 ? null : rates.reduce((a, b) => a + b)
          );
        }
      )
    );
  });
});

describe('the previous reading', () => {
  const logs = [
    { ...july, curr_reading: '450' },
    { ...august, curr_reading: '470', status: 'pending' },
    logOf('2026-11-01', '2026-11-30', { curr_reading: '900' }),
  ];

  test('is the last one confirmed before the period', () => {
    const price = (curr_reading) =>
      priceLog(meter, logs, { period_start: '2026-09-01', curr_reading });
    expect(price('500')).toMatchObject({ prev_reading: '450', total: '1400.00' });
    expect(refusalOf(() => price('440')).fields).toHaveProperty('curr_reading');
  });

  test('is the last tenant’s, or what is typed, and never an assumed 0', () => {
    const opened = { ...meter, opening_reading: '500' };
    expect(defaultPreviousReading(opened, logs, july)).toBe('500');
    const draft = { period_start: '2026-07-01', curr_reading: '530' };
    expect(priceLog(opened, [], { ...draft, prev_reading: '520' }).total).toBe('1080.00');
    expect(priceLog(opened, [], { ...draft, prev_reading: '0' }).total).toBe('5240.00');
    expect(refusalOf(() => priceLog(meter, [], draft)).fields).toHaveProperty('prev_reading');
  });

  test('of an invoice is its confirmed log’s, not an unreviewed correction’s', () => {
    const confirmed = { ...july, prev_reading: '400', curr_reading: '450' };
    const correction = {
      ...confirmed,
      id: 'new',
      status: 'pending',
      curr_reading: '401',
      corrects_log_id: july.id,
    };
    expect(priceInvoice(meter, [correction, confirmed], july).total).toBe('1400.00');
  });
});

test('instalments add up exactly, and an overpayment leaves nothing to pay', () => {
  const log = { amount_due: '12000.00', amount_paid: '5000.10' };
  expect(leftToPay(log)).toBe('6999.90');
  expect(withInstalment(log, '0.20')).toBe('5000.30');
  expect(leftToPay({ ...log, amount_paid: '13000.00' })).toBe('0.00');
});

test.each([
  ['landlord', 'active', { status: 'pending' }, 'review attachReceipt'],
  ['landlord', 'ended', { amount_paid: '1.00' }, 'correct addInstalment attachReceipt'],
  ['landlord', 'active', { status: 'rejected', receipt_file_id: 'file' }, ''],
  ['tenant', 'active', { status: 'rejected', receipt_file_id: 'file' }, 'resubmit removeReceipt'],
  ['tenant', 'active', { receipt_file_id: 'file' }, 'correct'],
  ['tenant', 'active', { superseded_by: 'newer' }, 'attachReceipt'],
  ['tenant', 'ended', { status: 'rejected' }, ''],
])('a %s of an %s tenancy, given %o, may: %s', (role, tenancy_state, fields, allowed) => {
  const actions = logActions({
    ...july,
    amount_due: '12000.00',
    amount_paid: '12000.00',
    role,
    tenancy_state,
    ...fields,
  });
  expect(
    Object.keys(actions)
      .filter((name) => actions[name])
      .join(' ')
  ).toBe(allowed);
});
