import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  dayCount,
  formatDayRange,
  localDay,
  localInstant,
  periodName,
  periodOn,
  periodsIn,
  plusDays,
  termsOn,
  wallClock,
} from '../src';
import { fixed, history, tenancyOf } from './builders';

const MONTHLY = fixed('12000.00');
const QUARTERLY = fixed('36000.00', { period: 'quarterly' });
const ZONES = ['Asia/Kathmandu', 'America/Sao_Paulo', 'Pacific/Apia', 'Pacific/Kiritimati', 'UTC'];

const scheduleOf = (dates, terms_history = history(MONTHLY)) =>
  tenancyOf({ ...dates, terms_history });
const cuts = (schedule, end) =>
  periodsIn(schedule, { start: '1900-01-01', end }).map((it) => `${it.start} ${it.end}`);

afterEach(() => vi.unstubAllEnvs());

test('a day that a month lacks falls on its last, and the next period returns to the anchor', () => {
  expect(cuts(scheduleOf({ start_date: '2027-01-31' }), '2027-04-01')).toEqual([
    '2027-01-31 2027-02-27',
    '2027-02-28 2027-03-30',
    '2027-03-31 2027-04-29',
  ]);
  expect(cuts(scheduleOf({ start_date: '2026-11-30' }, history(QUARTERLY)), '2027-03-01')).toEqual([
    '2026-11-30 2027-02-27',
    '2027-02-28 2027-05-29',
  ]);
});

test('periods run from the billing start and are cut at the last day', () => {
  const dates = { start_date: '2015-03-17', billing_start: '2027-01-01', ended_at: '2027-02-10' };
  expect(cuts(scheduleOf(dates), '2030-01-01')).toEqual([
    '2027-01-01 2027-01-31',
    '2027-02-01 2027-02-10',
  ]);
  expect(periodOn(scheduleOf(dates), '2026-12-31')).toBeNull();
});

test('a period takes its length from the terms in force on its first day', () => {
  const terms = history(MONTHLY, ['2027-02-15', QUARTERLY], ['2027-04-01', MONTHLY]);
  expect(cuts(scheduleOf({ start_date: '2027-01-01' }, terms), '2027-06-01')).toEqual([
    '2027-01-01 2027-01-31',
    '2027-02-01 2027-02-28',
    '2027-03-01 2027-05-31',
    '2027-06-01 2027-06-30',
  ]);
});

test('periods have no gap or overlap from any anchor in any time zone', () => {
  const changes = fc.uniqueArray(fc.integer({ min: -60, max: 900 }), { maxLength: 4 });
  fc.assert(
    fc.property(fc.nat(8000), changes, fc.constantFrom(...ZONES), (offset, changeDays, zone) => {
      vi.stubEnv('TZ', zone);
      const anchor = plusDays('2010-01-01', offset);
      const terms = history(
        MONTHLY,
        ...changeDays
          .sort((a, b) => a - b)
          .map((days, index) => [plusDays(anchor, days), index % 2 ? MONTHLY : QUARTERLY])
      );
      const schedule = scheduleOf({ start_date: anchor }, terms);
      let expectedStart = anchor;
      for (const period of periodsIn(schedule, { start: anchor, end: plusDays(anchor, 1000) })) {
        const [year, month, date] = period.start.split('-').map(Number);
        const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
        expect(period.start).toBe(expectedStart);
        expect(date).toBe(Math.min(Number(anchor.slice(8)), daysInMonth));
        expect(Math.round(dayCount(period) / 30.4)).toBe(
          termsOn(terms, period.start).period === 'monthly' ? 1 : 3
        );
        expect(periodOn(schedule, period.end)).toEqual(period);
        expectedStart = plusDays(period.end, 1);
      }
      expect(expectedStart > plusDays(anchor, 1000)).toBe(true);
    })
  );
});

test.each(ZONES)('1 July picked in %s is stored as 1 July', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(localDay(new Date(2027, 6, 1, 0, 0))).toBe('2027-07-01');
  expect(localDay(new Date(2027, 6, 1, 23, 59))).toBe('2027-07-01');
  expect(localDay(localInstant('2027-07-01'))).toBe('2027-07-01');
  expect(dayCount({ start: '2011-12-01', end: '2011-12-31' })).toBe(31);
});

test('the wall clock follows the named zone', () => {
  const instant = new Date('2027-06-30T18:20:00Z');
  expect(wallClock(instant, 'Asia/Kathmandu')).toEqual({ day: '2027-07-01', hour: 0 });
  expect(wallClock(instant, 'America/New_York')).toEqual({ day: '2027-06-30', hour: 14 });
});

test('a period is named by the month it starts in', () => {
  expect(periodName({ start: '2027-07-06', end: '2027-08-05' })).toBe('July 2027 · 6 Jul–5 Aug');
  expect(formatDayRange({ start: '2026-12-01', end: '2026-12-31' })).toBe('1–31 Dec 2026');
  expect(formatDayRange({ start: '2026-12-06', end: '2027-01-05' })).toBe('6 Dec 2026–5 Jan 2027');
});
