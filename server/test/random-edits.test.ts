import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from './support/harness';
import { dividedFlat, flat, landlordWith } from './support/records';

const server = useServer();

const step = fc.record({
  action: fc.constantFrom(
    'add',
    'divide',
    'rename',
    'move',
    'join',
    'separate',
    'retype',
    'let',
    'let',
    'end',
    'delete',
    'restore'
  ),
  target: fc.nat(50),
  other: fc.nat(50),
  label: fc.constantFrom('A', 'a', 'Room 1', 'room1', 'B'),
  floor_label: fc.constantFrom('2', 'Roof', 'ROOF', null),
  type: fc.constantFrom('room', 'room', 'flat', 'floor', 'house', 'shutter'),
});

async function perform(scene, { action, target, other, label, floor_label, type }, day) {
  const { owner, units, add, assign } = scene;
  const [unit, whole] = [units[target % units.length], units[other % units.length]];
  const current = await owner.get(`/units/${unit.id}`);
  const edit = (changes) =>
    owner.patch(`${scene.url}/units`, {
      units: [{ id: unit.id, version: current.body.version ?? 1, ...changes }],
    });
  const reply = await {
    add: () => add(flat(label, { type, floor_label })),
    divide: () => add(flat(label, { type, floor_label, parent_unit_id: whole.id })),
    rename: () => edit({ label }),
    move: () => edit({ floor_label }),
    join: () => edit({ parent_unit_id: whole.id }),
    separate: () => edit({ parent_unit_id: null }),
    retype: () => edit({ type }),
    let: () => assign(unit, { start_date: day }),
    end: () => owner.post(`/tenancies/${current.body.tenancy?.id}/end`, { ended_at: day }),
    delete: () => owner.delete(`/units/${unit.id}`),
    restore: () => owner.post(`/units/${unit.id}/restore`),
  }[action]();
  expect(reply.status).toBeLessThan(500);
  if (reply.status === 201 && reply.body.items) units.push(...reply.body.items);
}

function checkStructure(units, listed) {
  const key = (text) => text?.toLowerCase().replaceAll(' ', '');
  const wholeOf = (unit) => units.find(({ id }) => id === unit.parent_unit_id);
  for (const part of units.filter((unit) => unit.parent_unit_id)) {
    const whole = wholeOf(part);
    expect(whole.parent_unit_id).toBeNull();
    expect(Boolean(whole.tenancy && part.tenancy)).toBe(false);
    if (whole.type !== 'house') expect(part.floor_label).toBe(whole.floor_label);
  }
  const places = units.map((unit) =>
    [key(unit.floor_label), unit.parent_unit_id, key(unit.label)].join()
  );
  expect(new Set(places).size).toBe(units.length);
  const floors = [...new Set(units.map((unit) => unit.floor_label))];
  expect(new Set(floors.map(key)).size).toBe(floors.length);

  const isDivided = (unit) => units.some((part) => part.parent_unit_id === unit.id);
  const counted = units.filter(
    (unit) => unit.tenancy || !(isDivided(unit) || wholeOf(unit)?.tenancy)
  );
  expect(listed).toMatchObject({
    unit_count: counted.length,
    occupied_count: units.filter((unit) => unit.tenancy).length,
  });
}

test('after any edits, nothing is let twice, labels are unique and the counts agree', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 40, maxLength: 40 }),
    async (steps) => {
      const scene = await landlordWith(server, [...dividedFlat(), flat('Home', { type: 'house' })]);
      for (const [index, next] of steps.entries()) {
        await perform(scene, next, `${2030 + index}-01-01`);
        checkStructure(
          (await scene.read()).units,
          (await scene.owner.ok.get('/properties')).items[0]
        );
      }
    }
  );
  await fc.assert(property, { seed: 2027, numRuns: 15, endOnFailure: true });
});
