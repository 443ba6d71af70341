import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addUnits,
  arrangeUnits,
  attempt,
  checkNewTenancy,
  copyFloor,
  countUnits,
  editUnits,
  filterUnits,
  kinOf,
  NO_FILTER,
  periodsIn,
  plusDays,
  presentUnit,
  Refusal,
  renameFloor,
  restoreUnits,
  UNIT_TYPES,
  unitsToDelete,
} from '../src';
import { draftOf, idMaker, tenancyOf, TODAY } from './builders';

const labels = fc.constantFrom('A', 'a', 'Room 1', 'room1', 'Room 2', '101', '1B');
const floors = fc.constantFrom('Ground', 'ground', '1', '2', 'Annex');
const types = fc.constantFrom(...UNIT_TYPES, 'room', 'flat');
const days = fc.integer({ min: -200, max: 200 }).map((offset) => plusDays(TODAY, offset));

/** A property in memory, changed only through the domain's rules. */
class World {
  live = [];
  deleted = [];
  tenancies = [];
  newId = idMaker();

  pick = (index) => this.live[index % this.live.length];
  write(units) {
    this.live = [...this.live.filter((old) => !units.some(({ id }) => id === old.id)), ...units];
  }
  add = (drafts) => this.write(addUnits(this.live, drafts, { property_id: 'property' }));
  edit = (edits) => this.write(editUnits(this.live, edits, { today: TODAY }));
  change = ({ id, version }, changes) => this.edit([{ id, version, ...changes }]);
}

const STEPS = {
  add: (world, { label, type, floor }) =>
    world.add([draftOf(label, { id: world.newId(), type, floor_label: floor })]),
  divide: (world, { label }, unit) =>
    world.add([draftOf(label, { id: world.newId(), type: 'room', parent_unit_id: unit.id })]),
  relabel: (world, { label }, unit) => world.change(unit, { label }),
  retype: (world, { type }, unit) => world.change(unit, { type }),
  move: (world, { floor }, unit) => world.change(unit, { floor_label: floor }),
  join: (world, { other }, unit) => world.change(unit, { parent_unit_id: world.pick(other).id }),
  separate: (world, _, unit) => world.change(unit, { parent_unit_id: null }),
  renameFloor: (world, { floor }, unit) =>
    unit.floor_label &&
    world.edit(renameFloor(arrangeUnits(world.live), unit.floor_label, floor).units),
  copyFloor(world, { floor }, unit) {
    if (!unit.floor_label || world.live.length > 30) return;
    const { units } = copyFloor(
      arrangeUnits(world.live),
      { from: unit.floor_label, to: floor },
      world.newId
    );
    expect(attempt(() => world.add(units))).not.toBeInstanceOf(Refusal);
  },
  remove(world, _, unit) {
    const going = unitsToDelete(world.live, [unit.id]);
    world.deleted.push(going);
    world.live = world.live.filter((it) => !going.includes(it));
  },
  restore(world) {
    world.write(restoreUnits(world.live, world.deleted.at(-1) ?? []));
    world.deleted.pop();
  },
  assign(world, { day }, unit) {
    checkNewTenancy(unit, kinOf(world.live), { start_date: day });
    const tenancy = tenancyOf({ id: world.newId(), unit_id: unit.id, start_date: day });
    world.tenancies.push(tenancy);
    world.write([presentUnit({ ...unit, tenancy }, TODAY)]);
  },
  end(world, { other }, unit) {
    if (!unit.tenancy) return;
    const last_let_on = plusDays(unit.tenancy.start_date, other % 90);
    unit.tenancy.ended_at = last_let_on;
    world.write([presentUnit({ ...unit, tenancy: null, last_let_on }, TODAY)]);
  },
  reprice(world, { day, other }, unit) {
    const effective_from = unit.tenancy || other % 3 ? day : undefined;
    // An undated change to a vacant unit must leave all of its past tenancies alone.
    const spared = { start: '2000-01-01', end: plusDays(effective_from ?? '2100-01-01', -1) };
    const priced = () =>
      world.tenancies
        .filter(({ unit_id }) => unit_id === unit.id)
        .map((tenancy) => {
          const { terms_history } = world.live.find(({ id }) => id === unit.id);
          return periodsIn({ ...tenancy, terms_history }, spared);
        });
    const before = priced();
    const period = other % 2 ? 'monthly' : 'quarterly';
    world.change(unit, { amount: `${other}.00`, period, effective_from });
    expect(priced()).toEqual(before);
  },
};

function expectSound({ live, tenancies }) {
  const fold = (text) => text?.toLowerCase().replaceAll(' ', '');
  const places = live.map((it) => [fold(it.floor_label), it.parent_unit_id, fold(it.label)].join());
  expect(new Set(places).size).toBe(live.length);

  for (const part of live.filter((it) => it.parent_unit_id)) {
    const whole = live.find(({ id }) => id === part.parent_unit_id);
    expect(whole.parent_unit_id).toBeNull();
    expect(Boolean(whole.tenancy && part.tenancy)).toBe(false);
    if (whole.type !== 'house') expect(part.floor_label).toBe(whole.floor_label);
  }
  tenancies.forEach((tenancy, index) => {
    const before = tenancies.slice(0, index).findLast((it) => it.unit_id === tenancy.unit_id);
    if (before) expect(before.ended_at < tenancy.start_date).toBe(true);
  });

  const { units, floors: listedFloors } = arrangeUnits(live);
  expect([...new Set(units.flatMap((it) => it.floor_label ?? []))]).toEqual(listedFloors);
  const listed = (status) =>
    filterUnits(units, kinOf(units), { ...NO_FILTER, status }).shown.length;
  expect(countUnits(live)).toMatchObject({
    unit_count: listed('vacant') + listed('occupied'),
    occupied_count: live.filter(({ tenancy }) => tenancy).length,
  });
}

test('random edits never let a unit twice, repeat a label, miscount or reprice the past', () => {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), 'add', 'assign'),
    target: fc.nat(1000),
    other: fc.nat(1000),
    label: labels,
    floor: floors,
    type: types,
    day: days,
  });
  const accepted = new Set();
  fc.assert(
    fc.property(fc.array(step, { minLength: 40, maxLength: 80 }), (steps) => {
      const world = new World();
      for (const input of steps) {
        const name = world.live.length ? input.name : 'add';
        const outcome = attempt(() => STEPS[name](world, input, world.pick(input.target)));
        if (!(outcome instanceof Refusal)) accepted.add(name);
        expectSound(world);
      }
    }),
    { numRuns: 150 }
  );
  expect(accepted.size).toBe(Object.keys(STEPS).length);
});
