import { describe, expect, test } from 'vitest';
import {
  adjustRent,
  changeTerms,
  chargeFor,
  defaultChangeDay,
  describeDue,
  describeRent,
  periodOn,
  previewRentChange,
  readTerms,
  termsOfTenancy,
  termsTimeline,
  withdrawTerms,
  workedExample,
  writeTerms,
} from '../src';
import { daily, fixed, history, metered, refusalOf, tenancyOf, TODAY, unitOf } from './builders';

const JUNE = { start: '2027-06-01', end: '2027-06-30' };
const MARKS = { decimal: '.', grouping: ',' };
const today = { today: TODAY };
const dated = (terms) => terms.map((it) => [it.effective_from, it.amount]);
const occupied = (tenancy = {}, more = {}) =>
  unitOf('2A', { tenancy: tenancyOf(tenancy), ...more });
const RAISED = history(fixed('12000.00'), ['2027-08-01', fixed('13200.00')]);

describe('amount due', () => {
  test('fixed rent is not prorated, and daily rent counts both ends', () => {
    expect(chargeFor(fixed('12000.00'), { ...JUNE, end: '2027-06-10' }).total).toBe('12000.00');
    expect(chargeFor(daily('300.00'), JUNE).total).toBe('9000.00');
  });

  test.each([
    ['1000.00', '8.00', '450', '500', '1400.00'],
    ['1000.00', '8.25', '450', '450.7', '1005.78'],
    ['0.00', '0.3424', '0', '1000', '342.40'],
    ['1000.00', '8.00', '520', '530', '1080.00'],
    ['0.00', '0.005', '0', '1', '0.01'],
  ])('base %s at %s, from %s to %s, is %s', (base, rate, prev_reading, curr_reading, due) => {
    expect(chargeFor(metered(base, rate), JUNE, { prev_reading, curr_reading }).total).toBe(due);
  });

  test('a reading that is missing or runs backwards is refused', () => {
    const due = (readings) =>
      refusalOf(() => chargeFor(metered('1000.00', '8.00'), JUNE, readings));
    expect(due({ prev_reading: '450', curr_reading: '440' }).fields).toHaveProperty('curr_reading');
    expect(due({ curr_reading: '440' }).fields).toHaveProperty('prev_reading');
  });

  test('a total past the largest amount is refused', () => {
    expect(refusalOf(() => chargeFor(daily('999999999999.99'), JUNE)).message).toMatch(/largest/);
  });
});

describe('changing terms', () => {
  test('a period is priced by the terms in force on its first day', () => {
    const change = { amount: '13200.00', effective_from: '2027-08-01' };
    const schedule = tenancyOf({ terms_history: changeTerms(occupied(), change, today) });
    expect(periodOn(schedule, '2027-07-31').terms.amount).toBe('12000.00');
    expect(periodOn(schedule, '2027-08-01').terms.amount).toBe('13200.00');
    expect(periodOn({ ...schedule, start_date: '2026-07-15' }, '2027-08-10').terms.amount).toBe(
      '12000.00'
    );
  });

  test('a vacant unit’s change is for every tenancy to come, and spares ended ones', () => {
    const change = (more) => dated(changeTerms(unitOf('2A', more), { amount: '15000.00' }, today));
    expect(change({ terms_history: RAISED })).toEqual([[null, '15000.00']]);
    expect(change({ last_let_on: '2026-10-31' })).toEqual([
      [null, '12000.00'],
      ['2026-11-01', '15000.00'],
    ]);
  });

  test('an occupied unit’s date is its start until something is recorded, then its next period', () => {
    const dayFor = (recorded_through) => defaultChangeDay(occupied({ recorded_through }), TODAY);
    expect(dayFor(null)).toBe('2026-07-01');
    expect(dayFor('2026-07-31')).toBe('2027-02-01');
    expect(dayFor('2027-03-31')).toBe('2027-04-01');
  });

  test('a date may be past, but not inside an ended tenancy', () => {
    const unit = occupied({}, { last_let_on: '2026-06-20' });
    const change = (effective_from) => changeTerms(unit, { amount: '1.00', effective_from }, today);
    expect(change('2026-06-21')).toHaveLength(2);
    expect(refusalOf(() => change('2026-06-20')).code).toBe('ended_tenancy');
  });

  test('a change on the same date replaces the other, and a scheduled one can be withdrawn', () => {
    const unit = occupied({}, { terms_history: RAISED });
    const replaced = changeTerms(unit, { amount: '13000.00', effective_from: '2027-08-01' }, today);
    expect(dated(replaced)).toEqual([
      [null, '12000.00'],
      ['2027-08-01', '13000.00'],
    ]);
    expect(dated(withdrawTerms(unit, '2027-08-01', today))).toEqual([[null, '12000.00']]);
    const started = { today: '2027-08-01' };
    expect(refusalOf(() => withdrawTerms(unit, '2027-08-01', started)).code).toBe('not_scheduled');
  });

  test('a switch of period may not re-cut what is recorded', () => {
    const context = { ...today, recorded: [{ start: '2026-08-01', end: '2026-08-31' }] };
    const switchOn = (effective_from) =>
      changeTerms(occupied(), { period: 'quarterly', effective_from }, context);
    expect(refusalOf(() => switchOn('2026-07-01')).code).toBe('period_recut');
    expect(refusalOf(() => switchOn('2026-08-01')).code).toBe('period_recut');
    expect(switchOn('2026-08-02')).toHaveLength(2);
  });

  test('the currency is locked once the tenancy has a record', () => {
    const change = (tenancy) => changeTerms(occupied(tenancy), { currency: 'NPR' }, today);
    expect(change({})[1].currency).toBe('NPR');
    expect(refusalOf(() => change({ recorded_through: '2026-07-31' })).code).toBe(
      'currency_locked'
    );
  });

  test('a new rent type needs its own figures and drops the old ones', () => {
    const change = (changes) => changeTerms(unitOf('2A'), changes, today);
    expect(change({ rent_type: 'daily', daily_rate: '300.00' })).toEqual(history(daily('300.00')));
    expect(refusalOf(() => change({ rent_type: 'daily' })).fields).toHaveProperty('daily_rate');
    expect(refusalOf(() => change({ daily_rate: '3.00' })).fields).toHaveProperty('daily_rate');
  });
});

test('a unit shows today’s terms, or those of a tenancy that can only begin later', () => {
  expect(occupied({}, { terms_history: RAISED }).amount).toBe('12000.00');
  expect(occupied({ start_date: '2027-09-01' }, { terms_history: RAISED }).amount).toBe('13200.00');
  expect(unitOf('2A', { terms_history: RAISED, last_let_on: '2027-07-31' }).amount).toBe(
    '13200.00'
  );
  const timeline = termsTimeline(occupied({}, { terms_history: RAISED }), TODAY);
  expect(timeline.map(({ when, until }) => [when, until])).toEqual([
    ['present', '2027-07-31'],
    ['scheduled', null],
  ]);
});

test('a tenancy sees only its own terms', () => {
  const seen = (start_date, ended_at) => dated(termsOfTenancy(RAISED, { start_date, ended_at }));
  expect(seen('2027-01-01', '2027-07-31')).toEqual([[null, '12000.00']]);
  expect(seen('2027-08-01', null)).toEqual([[null, '13200.00']]);
});

describe('raising and lowering', () => {
  const percent = (value) => ({ direction: 'raise', by: 'percent', value });

  test('rounds half-up once, and leaves the meter’s rate and the deposit', () => {
    expect(adjustRent(fixed('12345.67'), percent('7.5')).amount).toBe('13271.60');
    expect(adjustRent(metered('1000.00', '8.00', { deposit: '5.00' }), percent('10'))).toEqual(
      metered('1100.00', '8.00', { deposit: '5.00' })
    );
  });

  test('starts from the rent on that date, and from each unit’s next period', () => {
    const units = [occupied({ start_date: '2026-07-15' }), unitOf('2B', { terms_history: RAISED })];
    const preview = (day) =>
      previewRentChange(units, { adjustment: percent('10') }, { day, ...today }).map((it) => [
        it.after.amount,
        it.takesHoldOn,
        it.overtakenOn,
      ]);
    expect(preview('2027-04-01')).toEqual([
      ['13200.00', '2027-04-15', null],
      ['13200.00', '2027-04-01', '2027-08-01'],
    ]);
    expect(preview('2027-09-01')[1]).toEqual(['14520.00', '2027-09-01', null]);
  });

  test('names the unit that would go below zero, and never mixes currencies', () => {
    const lower = { adjustment: { direction: 'lower', by: 'amount', value: '500.00' } };
    const refusal = (terms) =>
      refusalOf(() =>
        previewRentChange([unitOf('2A'), unitOf('2B', { terms_history: history(terms) })], lower, {
          day: null,
          ...today,
        })
      );
    expect(refusal(daily('300.00')).message).toMatch(/^2B: .*below zero/);
    expect(refusal(fixed('900.00', { currency: 'USD' })).message).toMatch(/INR and USD/);
  });
});

test('a form reads only the chosen type’s figures and reports each fault', () => {
  const typed = { ...writeTerms({ currency: 'INR' }, MARKS), amount: '₹12,000', daily_rate: 'x' };
  expect(readTerms(typed, MARKS).terms).toEqual(fixed('12000.00'));
  const { problems } = readTerms({ ...typed, rent_type: 'metered', deposit: '-1' }, MARKS);
  expect(Object.keys(problems)).toEqual(['base_amount', 'meter_rate', 'deposit']);
  const terms = metered('1000.00', '0.342', { period: 'quarterly', deposit: '5000.50' });
  expect(readTerms(writeTerms(terms, MARKS), MARKS)).toEqual({ terms });
});

test('terms are put in words', () => {
  expect(
    [fixed('12000.00'), daily('300.00'), metered('9000.00', '8.00')].map(describeRent)
  ).toEqual(['₹12,000 / month', '₹300 / day', '₹9,000 + ₹8 per unit']);
  expect(workedExample(metered('1000.00', '8.00')).sum).toBe('₹1,000 + 50 × ₹8 = ₹1,400.00');
  expect(workedExample(daily('300.00')).sum).toBe('30 × ₹300 = ₹9,000.00');
});

test('what is due falls back on the terms where no total can be given', () => {
  const due = (terms) => describeDue({ start: '2026-06-01', end: '2026-06-30', terms });
  expect(due(daily('300.00'))).toBe('₹9,000.00');
  expect(due(metered('1000.00', '8.00'))).toBe('₹1,000 + ₹8 per unit');
  expect(due(daily('999999999999.00'))).toBe('₹9,99,99,99,99,999 / day');
});
