import { describe, expect, test } from 'vitest';
import { floorLevel, freeLabel, nextLabel, orderFloors, unitName } from '../src';
import { propertyOf, unitOf } from './builders';

describe('floors', () => {
  test.each([
    [['Basement', 'Ground', '1', '2nd floor', '10', 'Annex', 'Roof']],
    [
      [
        'B3',
        'Basement 2',
        'B1',
        'Lower ground',
        'GF',
        'Mezzanine',
        'First',
        'Wing 2',
        'Wing 10',
        'Terrace',
      ],
    ],
  ])('stand in the order %j', (floors) => {
    expect(orderFloors([...floors].reverse())).toEqual(floors);
  });

  test.each([
    [2, ['2', '2nd', 'Second floor', 'Floor 2', 'Level 2', '2ND FLOOR', '2F', 'Floor-2', '२']],
    [0, ['G', 'GF', 'Ground', 'ground floor', 'G.F.', 'Level 0']],
    [-1, ['B1', 'Basement', 'b-1', '-1']],
    [-2, ['B2', 'Basement 2', 'Second basement']],
    [21, ['Twenty-first floor', '21st']],
    [null, ['Annex', 'Roof', 'Mezzanine', 'भुइँ तल्ला', 'Block 2']],
  ])('level %s is %j', (level, labels) => {
    expect(labels.map(floorLevel)).toEqual(labels.map(() => level));
  });

  test('that differ in case or spacing are one, spelt as at first', () => {
    expect(orderFloors(['First Floor', 'first  floor', 'FIRSTFLOOR', null])).toEqual([
      'First Floor',
    ]);
  });

  test('keep the landlord’s order, and new ones find their place in it', () => {
    const own = ['भुइँ', 'पहिलो', 'Gone', 'Roof'];
    expect(orderFloors(['Roof', '2nd', 'पहिलो', 'Basement', 'भुइँ', 'तेस्रो'], own)).toEqual([
      'Basement',
      'भुइँ',
      'पहिलो',
      '2nd',
      'तेस्रो',
      'Roof',
    ]);
  });
});

test('units are listed by floor, in natural order, with parts under their whole', () => {
  const { floors, units } = propertyOf(
    unitOf('Cottage', { type: 'house' }),
    unitOf('Room 10', { floor_label: '1' }),
    unitOf('A', { floor_label: '1', parent_unit_id: 'Room 2' }),
    unitOf('Room 2', { floor_label: '1' }),
    unitOf('Shop', { floor_label: 'Ground', parent_unit_id: 'Cottage' })
  );
  expect(floors).toEqual(['Ground', '1']);
  expect(units.map(({ label }) => label)).toEqual(['Shop', 'Room 2', 'A', 'Room 10', 'Cottage']);
});

test.each([
  ['Flat 2A', 'Flat 2B'],
  ['Room 9', 'Room 10'],
  ['Room 09', 'Room 10'],
  ['A-101', 'A-102'],
  ['Shop b', 'Shop c'],
  ['2Z', '2AA'],
  ['2AA', '2AB'],
  ['1st floor', '2nd floor'],
  ['12 Hill Road', '13 Hill Road'],
  ['कोठा ९', 'कोठा १०'],
  ['फ्ल्याट २क', 'फ्ल्याट २ख'],
  ['Shop', 'Shop 2'],
  ['x'.repeat(40), `${'x'.repeat(38)} 2`],
])('after %s comes %s', (label, next) => {
  expect(nextLabel(label)).toBe(next);
});

test('a free label skips those taken on the same floor', () => {
  const units = ['Room 1', 'room2'].map((label) => unitOf(label, { floor_label: 'G' }));
  expect(freeLabel(units, units[0])).toBe('Room 3');
  expect(freeLabel(units, { ...units[0], floor_label: '1' })).toBe('Room 1');
});

test('a unit is named with its whole and floor, without saying either twice', () => {
  expect(unitName({ label: 'Room 1', floor_label: '2nd floor' }, 'Flat 2C')).toBe(
    'Room 1, Flat 2C, 2nd floor'
  );
  expect(unitName({ label: 'Room 1', floor_label: 'Ground' }, 'Ground')).toBe('Room 1, Ground');
  expect(unitName({ label: '101', floor_label: '1' })).toBe('101, Floor 1');
  expect(unitName({ label: 'Cottage', floor_label: null })).toBe('Cottage');
});
