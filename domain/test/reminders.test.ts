import { expect, test } from 'vitest';
import { datedReminders } from '../src';
import { fixed, history, logOf, scheduleOf } from './builders';

const tenancy = (more = {}) =>
  scheduleOf(history(fixed('12000.00')), {
    role: 'landlord',
    unit_id: 'unit',
    property_id: 'property',
    unit_name: 'Flat 2A',
    property_name: 'Lake View',
    ...more,
  });

const dated = (subject, logs, start, end = start) =>
  datedReminders(subject, logs, { start, end }).map(({ kind, day }) => `${kind} ${day.slice(5)}`);

test('a quarter is announced 3 days ahead and on its day, unless it is logged', () => {
  const quarterly = tenancy({
    start_date: '2026-11-30',
    terms_history: history(fixed('1.00', { period: 'quarterly' })),
  });
  expect(dated(quarterly, [logOf('2026-11-30', '2027-02-27')], '2026-11-01', '2027-05-28')).toEqual(
    ['rent_due 02-25', 'rent_due 02-28', 'rent_due 05-27']
  );
});

test('of the reminders already past, only each subject’s latest remains, while it matters', () => {
  const leaving = tenancy({ end_date: '2026-09-08' });
  expect(dated(leaving, [], '2026-08-30')).toEqual([
    'rent_due 08-01',
    'rent_due 08-29',
    'lease_ending 08-09',
  ]);
  expect(dated(leaving, [], '2026-09-01')).toEqual(['rent_due 09-01', 'lease_ending 09-01']);
  expect(dated(leaving, [], '2026-09-09')).toEqual(['rent_due 09-01']);
  expect(dated({ ...leaving, state: 'ended', ended_at: '2026-09-30' }, [], '2026-09-01')).toEqual(
    []
  );
});

test('a pending log reminds the landlord alone, on the next three days', () => {
  const logs = [
    logOf('2026-07-01', '2026-07-31', { status: 'pending', submitted_on: '2026-07-10' }),
  ];
  expect(dated(tenancy(), logs, '2026-07-10', '2026-07-20')).toEqual(
    ['11', '12', '13'].map((day) => `review_pending 07-${day}`)
  );
  expect(dated(tenancy(), logs, '2026-07-14')).toEqual([]);
  expect(dated(tenancy({ role: 'tenant' }), logs, '2026-07-11')).toEqual([]);
});

test('a reminder has the same key and words whenever it is worked out', () => {
  const ahead = datedReminders(tenancy(), [], { start: '2026-06-01', end: '2026-07-01' });
  const [late] = datedReminders(tenancy(), [], { start: '2026-07-04', end: '2026-07-04' });
  expect(late).toEqual(ahead[1]);
  expect(ahead[0].key).not.toBe(ahead[1].key);
  expect(late.body).toBe('Mira Das at Flat 2A, Lake View: rent is due for 1–31 Jul 2026.');
});
