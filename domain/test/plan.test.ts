import { describe, expect, test } from 'vitest';
import {
  copyFloor,
  editUnits,
  nextFloorName,
  planUnits,
  renameFloor,
  surveySite,
  usualRow,
} from '../src';
import { idMaker, propertyOf, refusalOf, TODAY, unitOf } from './builders';

const row = (type, from_level, to_level, count, more = {}) => ({
  ...usualRow(type),
  from_level,
  to_level,
  count,
  ...more,
});
const on = (floor_label, ...labels) =>
  labels.map((label) => unitOf(label, { id: `${floor_label}/${label}`, floor_label }));
const plan = (units, rows, target = {}) =>
  planUnits(surveySite(propertyOf(...units), { parent_unit_id: null, ...target }), rows);
const labelsOf = (units) => units.map(({ label }) => label).join(' | ');

describe('adding many', () => {
  test.each([
    [{ pattern: 'numbered' }, 'B101 | B102 | G01 | G02 | 101 | 102'],
    [{ pattern: 'lettered' }, 'B1A | B1B | GA | GB | 1A | 1B'],
    [{ pattern: 'running' }, 'Flat 1 | Flat 2 | Flat 3 | Flat 4 | Flat 5 | Flat 6'],
    [
      { pattern: 'own', prefix: 'A-', first_number: '08' },
      'A-08 | A-09 | A-10 | A-11 | A-12 | A-13',
    ],
    [
      { pattern: 'own', prefix: 'घर', first_number: '५' },
      'घर ५ | घर ६ | घर ७ | घर ८ | घर ९ | घर १०',
    ],
  ])('%j labels a basement, the ground and a floor above', (pattern, labels) => {
    const units = plan([], [row('flat', -1, 1, 2, pattern)]);
    expect(labelsOf(units)).toBe(labels);
    expect([...new Set(units.map((it) => it.floor_label))]).toEqual([
      'Basement',
      'Ground',
      '1st floor',
    ]);
  });

  test('continues from what exists and from earlier rows, on the floors as they are spelt', () => {
    const units = plan(
      [...on('GF', 'shutter 7'), ...on('Level 1', 'Flat 103', 'Flat 1B')],
      [
        row('shutter', 0, 0, 1),
        row('shutter', 0, 0, 1),
        row('flat', 1, 2, 1),
        row('room', 1, 1, 1, { pattern: 'numbered' }),
        row('flat', 1, 1, 1, { pattern: 'lettered' }),
      ]
    );
    expect(units.map((it) => `${it.floor_label}: ${it.label}`)).toEqual([
      'GF: Shutter 8',
      'GF: Shutter 9',
      'Level 1: 104',
      '2nd floor: 201',
      'Level 1: 105',
      'Level 1: 1C',
    ]);
    expect(units.some(({ clashes }) => clashes)).toBe(false);
  });

  test('marks a clash with a unit that exists', () => {
    const own = { pattern: 'own', prefix: 'shop', first_number: '1' };
    const units = plan(on('Ground', 'Shop 2'), [row('shutter', 0, 0, 3, own)]);
    expect(units.map(({ clashes }) => clashes)).toEqual([false, true, false]);
  });

  test('names a let floor after itself, and puts a house on none', () => {
    expect(labelsOf(plan([], [row('floor', 0, 1, 5)]))).toBe('Ground | 1st floor');
    expect(plan([], [usualRow('house')])).toMatchObject([{ label: 'House 1', floor_label: null }]);
  });

  test('numbers parts within their whole', () => {
    const target = { parent_unit_id: 'Annex/2C', floor_label: 'Annex' };
    const parts = plan(on('Annex', '2C', 'Room 9'), [row('room', 0, 5, 2)], target);
    expect(parts).toMatchObject([
      { label: 'Room 1', ...target },
      { label: 'Room 2', ...target },
    ]);
  });

  test('refuses more than a property holds, and a first number that is none', () => {
    expect(refusalOf(() => plan([], [row('flat', 0, 50, 40)])).message).toMatch(/2,000 units/);
    const own = row('flat', 0, 0, 1, { pattern: 'own', first_number: '1.5' });
    expect(refusalOf(() => plan([], [own])).fields).toHaveProperty(['rows.0.first_number']);
  });
});

describe('copying a floor', () => {
  const copy = (units, from, to) => copyFloor(propertyOf(...units), { from, to }, idMaker()).units;

  test.each([
    [on('2nd', '201', '202'), '3rd', '301 | 302'],
    [on('2nd', 'Flat 2A', 'A-201'), '10', 'A-1001 | Flat 10A'],
    [
      on('Ground', 'G01', 'Shutter 1', 'Shutter 2', 'Store'),
      'B1',
      'B101 | Shutter 3 | Shutter 4 | Store',
    ],
    [on('Ground', 'Parking 12', 'Garage'), '1', 'Garage | Parking 13'],
    [on('1st floor', '1st floor'), '2nd floor', '2nd floor'],
    [[...on('1', 'Room 1'), ...on('2', 'Room 1')], '3', 'Room 1'],
    [[...on('1', '101'), ...on('2', '201')], '2', '202'],
  ])('gives fitting labels (%#)', (units, to, labels) => {
    expect(labelsOf(copy(units, units[0].floor_label, to))).toBe(labels);
  });

  test('keeps terms, and parts with their labels', () => {
    const room = unitOf('Room 1', { type: 'room', floor_label: '2', parent_unit_id: '2/2C' });
    expect(copy([...on('2', '2C'), room], '2', '3')).toMatchObject([
      { id: 'new-1', label: '3C', floor_label: '3', amount: '12000.00' },
      { label: 'Room 1', floor_label: '3', parent_unit_id: 'new-1' },
    ]);
  });

  test.each([
    [[], 'Ground'],
    [['Ground', 'Roof'], '1st floor'],
    [['G', 'Level 1', 'Level 2'], 'Level 3'],
    [['First floor'], '2nd floor'],
  ])('above %j comes %s', (floors, name) => {
    expect(nextFloorName({ floors })).toBe(name);
  });
});

describe('renaming a floor', () => {
  const property = propertyOf(
    ...on('Ground', 'Ground'),
    ...on('1', '101'),
    ...on('Annex', 'Store')
  );

  test('keeps its place under a name in any language, and renames a unit named after it', () => {
    const { units, floors } = renameFloor(property, 'Ground', 'भुइँ');
    expect(floors).toEqual(['भुइँ', '1', 'Annex']);
    expect(units).toMatchObject([{ label: 'भुइँ', floor_label: 'भुइँ' }]);
  });

  test('merges into a floor that has the name', () => {
    const { units } = renameFloor(property, 'Annex', 'ground');
    expect(editUnits(property.units, units, { today: TODAY })).toMatchObject([
      { label: 'Store', floor_label: 'Ground' },
    ]);
  });
});
