import { describe, expect, test } from 'vitest';
import {
  addUnits,
  checkEnding,
  checkNewTenancy,
  checkTenancyEdit,
  countUnits,
  duplicateUnit,
  editUnits,
  filterUnits,
  firstFreeDay,
  kinOf,
  NO_FILTER,
  restoreUnits,
  unitsToDelete,
} from '../src';
import { draftOf, fixed, history, idMaker, refusalOf, tenancyOf, TODAY, unitOf } from './builders';

const add = (live, ...drafts) => addUnits(live, drafts, { property_id: 'property' });
const edit = (live, ...edits) =>
  editUnits(
    live,
    edits.map((it) => ({ version: 1, ...it })),
    { today: TODAY }
  );
const LET = { tenancy: tenancyOf() };

/** Flat 2C on the 2nd floor with three rooms. */
const dividedFlat = ({ whole = {}, firstRoom = {} } = {}) => [
  unitOf('2C', { floor_label: '2nd', ...whole }),
  ...[1, 2, 3].map((number) =>
    unitOf(`Room ${number}`, {
      type: 'room',
      floor_label: '2nd',
      parent_unit_id: '2C',
      ...(number === 1 && firstRoom),
    })
  ),
];

describe('labels', () => {
  const live = [
    unitOf('Flat 1', { floor_label: 'Ground' }),
    unitOf('Flat 2', { floor_label: 'Ground' }),
  ];

  test('are unique on a floor, ignoring case and spacing, and a clash points at its unit', () => {
    const clash = draftOf('FLAT1', { floor_label: 'ground' });
    const { code, fields } = refusalOf(() => add(live, draftOf('Flat 3'), clash));
    expect([code, Object.keys(fields)]).toEqual(['label_taken', ['units.1.label']]);
  });

  test('may repeat on another floor or in another whole', () => {
    const part = { id: 'b', type: 'room', parent_unit_id: 'Flat 2' };
    expect(add(live, draftOf('Flat 1', { id: 'a' }), draftOf('Flat 1', part))).toHaveLength(2);
  });

  test('can swap in one batch', () => {
    const swapped = edit(
      live,
      { id: 'Flat 1', label: 'Flat 2' },
      { id: 'Flat 2', label: 'Flat 1' }
    );
    expect(swapped.map(({ label }) => label)).toEqual(['Flat 2', 'Flat 1']);
  });

  test('of floors keep their first spelling until the whole floor is renamed', () => {
    expect(add(live, draftOf('3', { floor_label: 'GROUND' }))[0].floor_label).toBe('Ground');
    const renamed = edit(live, ...live.map(({ id }) => ({ id, floor_label: 'GROUND' })));
    expect(renamed.map(({ floor_label }) => floor_label)).toEqual(['GROUND', 'GROUND']);
  });

  test('are not changed from a stale copy', () => {
    expect(refusalOf(() => edit(live, { id: 'Flat 1', version: 7, label: 'x' })).code).toBe(
      'stale'
    );
  });
});

describe('parts', () => {
  test('count in place of their whole, except while it is let whole', () => {
    expect(countUnits(dividedFlat({ firstRoom: LET }))).toEqual({
      unit_count: 3,
      occupied_count: 1,
      unit_types: ['room'],
    });
    expect(countUnits(dividedFlat({ whole: LET }))).toMatchObject({
      unit_count: 1,
      occupied_count: 1,
    });
  });

  test('are let, or their whole is, and the refusal names the tenancy in the way', () => {
    const assign = (units, index) =>
      checkNewTenancy(units[index], kinOf(units), { start_date: TODAY });
    expect(refusalOf(() => assign(dividedFlat({ firstRoom: LET }), 0)).message).toMatch(
      /Room 1 is let to Mira Das/
    );
    expect(refusalOf(() => assign(dividedFlat({ whole: LET }), 2)).message).toMatch(
      /2C is let to Mira Das/
    );
    expect(() => assign(dividedFlat({ firstRoom: LET }), 2)).not.toThrow();
  });

  test('are smaller than their whole, and one level deep', () => {
    const part = (type, parent_unit_id) => draftOf('New', { type, parent_unit_id });
    expect(refusalOf(() => add(dividedFlat(), part('shutter', '2C'))).message).toMatch(
      /can’t be part/
    );
    expect(refusalOf(() => add(dividedFlat(), part('room', 'Room 1'))).message).toMatch(
      /itself a part/
    );
    expect(refusalOf(() => add(dividedFlat(), part('room', 'elsewhere'))).kind).toBe('invalid');
    expect(refusalOf(() => edit(dividedFlat(), { id: '2C', type: 'room' })).kind).toBe('invalid');
    expect(refusalOf(() => edit([unitOf('A')], { id: 'A', parent_unit_id: 'A' })).kind).toBe(
      'invalid'
    );
  });

  test('of a flat follow it to another floor, and can’t leave alone', () => {
    const moved = edit(dividedFlat(), { id: '2C', floor_label: '3rd' });
    expect(moved.map(({ floor_label }) => floor_label)).toEqual(['3rd', '3rd', '3rd', '3rd']);
    const alone = refusalOf(() => edit(dividedFlat(), { id: 'Room 1', floor_label: '3rd' }));
    expect(alone.fields).toHaveProperty(['units.0.floor_label']);
  });

  test('of a house have floors of their own', () => {
    const house = unitOf('Cottage', { type: 'house' });
    const [part] = add([house], draftOf('Top', { parent_unit_id: 'Cottage', floor_label: '1' }));
    expect(part.floor_label).toBe('1');
  });

  test('can’t be made of a let unit inside a let whole', () => {
    const live = [...dividedFlat({ whole: LET }), unitOf('Box', { type: 'room', ...LET })];
    expect(refusalOf(() => edit(live, { id: 'Box', parent_unit_id: '2C' })).code).toBe(
      'active_tenancy'
    );
  });

  test('are duplicated with their whole', () => {
    const live = dividedFlat({ whole: LET });
    const copies = add(live, ...duplicateUnit(live, live[0], idMaker()));
    expect(copies.map((it) => [it.label, it.parent_unit_id, it.status])).toEqual([
      ['2D', null, 'vacant'],
      ...[1, 2, 3].map((number) => [`Room ${number}`, 'new-1', 'vacant']),
    ]);
  });
});

describe('deleting', () => {
  test('takes parts along, and is blocked by a tenancy of the unit, its whole or its parts', () => {
    expect(unitsToDelete(dividedFlat(), ['2C', 'Room 1'])).toHaveLength(4);
    expect(unitsToDelete(dividedFlat({ firstRoom: LET }), ['Room 2'])).toHaveLength(1);
    expect(refusalOf(() => unitsToDelete(dividedFlat({ firstRoom: LET }), ['2C'])).code).toBe(
      'active_tenancy'
    );
    expect(refusalOf(() => unitsToDelete(dividedFlat({ whole: LET }), ['Room 2'])).code).toBe(
      'active_tenancy'
    );
  });

  test('is undone unless the label is taken or the whole is gone', () => {
    const [flat, room] = dividedFlat();
    expect(restoreUnits([{ ...flat, floor_label: '5th' }], [room])[0].floor_label).toBe('5th');
    expect(restoreUnits([{ ...flat, type: 'shutter' }], [room])[0].parent_unit_id).toBeNull();
    expect(refusalOf(() => restoreUnits([{ ...flat, id: 'other' }], [flat])).code).toBe(
      'label_taken'
    );
    expect(refusalOf(() => restoreUnits([], [room])).code).toBe('whole_deleted');
  });
});

describe('tenancy dates', () => {
  const units = dividedFlat({ firstRoom: { last_let_on: '2027-01-31' } });
  const kin = kinOf(units);
  const faultOf = (dates) =>
    Object.keys(refusalOf(() => checkNewTenancy(units[0], kin, dates)).fields);

  test('start after the last day of the unit, its whole or its parts', () => {
    expect(units.map((unit) => firstFreeDay(unit, kin))).toEqual([
      '2027-02-01',
      '2027-02-01',
      null,
      null,
    ]);
    expect(faultOf({ start_date: '2027-01-31' })).toEqual(['start_date']);
  });

  test('have no lease end, billing start or last day before the start', () => {
    expect(faultOf({ start_date: '2027-03-01', end_date: '2027-02-28' })).toEqual(['end_date']);
    expect(faultOf({ start_date: '2027-03-01', billing_start: '2027-02-28' })).toEqual([
      'billing_start',
    ]);
    expect(refusalOf(() => checkEnding(tenancyOf(), '2026-06-30')).fields).toHaveProperty(
      'ended_at'
    );
  });

  test('can be mended as long as recorded periods stay as they are', () => {
    const context = {
      freeFrom: null,
      terms_history: history(fixed('1.00')),
      recorded: [{ start: '2026-08-01', end: '2026-08-31' }],
    };
    const move = (start_date) => checkTenancyEdit(tenancyOf(), tenancyOf({ start_date }), context);
    expect(() => move('2026-05-01')).not.toThrow();
    expect(refusalOf(() => move('2026-07-02')).code).toBe('period_recut');
    expect(refusalOf(() => move('2026-09-01')).code).toBe('period_recut');
  });
});

test('a filter finds by label, whole or tenant without case or accents, and counts each choice', () => {
  const units = [
    ...dividedFlat({ firstRoom: { tenancy: tenancyOf({ tenant_name: 'José Müller' }) } }),
    unitOf('पसल १', { type: 'shutter' }),
  ];
  const filter = (more) => filterUnits(units, kinOf(units), { ...NO_FILTER, ...more });
  const labels = (more) => filter(more).shown.map(({ label }) => label);
  expect(labels({ query: 'muller JOSE' })).toEqual(['Room 1']);
  expect(labels({ query: '2c room3' })).toEqual(['Room 3']);
  expect(labels({ query: 'पसल 1' })).toEqual(['पसल १']);
  expect(labels({ status: 'vacant' })).toEqual(['Room 2', 'Room 3', 'पसल १']);
  expect(filter({ type: 'room' }).counts).toMatchObject({
    all: 3,
    vacant: 2,
    occupied: 1,
    shutter: 1,
  });
});
