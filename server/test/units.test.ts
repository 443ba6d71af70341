import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { refused, useServer } from './support/harness';
import { dividedFlat, flat, landlordWith, room } from './support/records';

const server = useServer();

describe('adding', () => {
  test('each rent type keeps its own figures, exactly', async () => {
    const { units } = await landlordWith(server, [
      flat('A', { amount: '999999999999.99', period: 'quarterly', deposit: '0.5' }),
      flat('B', { rent_type: 'daily', daily_rate: '300' }),
      flat('C', {
        rent_type: 'metered',
        base_amount: '0',
        meter_rate: '0.3424',
        meter_name: 'Power',
      }),
    ]);
    expect(units).toMatchObject([
      { amount: '999999999999.99', period: 'quarterly', deposit: '0.50' },
      { amount: null, daily_rate: '300.00', period: 'monthly' },
      { amount: null, base_amount: '0.00', meter_rate: '0.3424', meter_name: 'Power' },
    ]);
  });

  test.each([
    ['a third decimal place', { amount: '1.005' }, 400, 'amount'],
    ['a negative amount', { amount: '-5' }, 400, 'amount'],
    ['a missing figure', { rent_type: 'daily' }, 400, 'daily_rate'],
    ['an unknown currency', { currency: 'ABC' }, 400, 'currency'],
    ['a label of 41 characters', { label: 'x'.repeat(41) }, 400, 'label'],
    ['a label that is taken', { label: 'flat  1a' }, 409, 'label'],
    ['a label repeated in the batch', { label: 'FLAT 1B' }, 409, 'label'],
    ['an unknown whole', { type: 'room', parent_unit_id: randomUUID() }, 400, 'parent_unit_id'],
  ])('%s is pointed at, and nothing is saved', async (_fault, fields, status, field) => {
    const { add, labels } = await landlordWith(server, [flat('Flat 1A')]);
    expect(await add(flat('Flat 1B'), flat('Flat 1C', fields))).toMatchObject(
      refused(status, undefined, `units.1.${field}`)
    );
    expect(await labels()).toEqual(['Flat 1A']);
  });

  test('labels sort naturally, and may repeat on another floor or in another whole', async () => {
    const { labels } = await landlordWith(server, [
      room('Room 10', { floor_label: '1' }),
      room('Room 2', { floor_label: '1' }),
      room('Room 2', { floor_label: '2' }),
      ...dividedFlat(),
    ]);
    expect(await labels()).toEqual([
      'Room 2',
      'Room 10',
      'Flat 2C',
      'Room 1',
      'Room 2',
      'Room 3',
      'Room 2',
    ]);
  });

  test('the currency defaults to that of the latest unit', async () => {
    const { owner, add } = await landlordWith(server, [flat('A')]);
    server.advanceMinutes(1);
    await add(flat('B', { currency: 'inr' }));
    expect((await owner.ok.get('/profile')).default_currency).toBe('INR');
    expect((await add(flat('C', { currency: undefined }))).body.items[0].currency).toBe('INR');
  });

  test('a repeated batch returns what the first made, even when the two race', async () => {
    const { add, labels } = await landlordWith(server);
    const batch = ['B', 'A'].map((label) => flat(label, { id: randomUUID() }));
    const [first, second] = await Promise.all([add(...batch), add(...batch)]);
    expect(second.body).toEqual(first.body);
    expect(first.body.items.map(({ id }) => id)).toEqual(batch.map(({ id }) => id));
    expect(await labels()).toEqual(['A', 'B']);
  });

  test('an id is used once', async () => {
    const [mine, theirs] = [await landlordWith(server), await landlordWith(server, [flat('A')])];
    const id = randomUUID();
    expect(await mine.add(flat('A', { id: theirs.units[0].id }))).toMatchObject(
      refused(409, 'id_taken', 'units.0.id')
    );
    expect(await mine.add(flat('A', { id }), flat('B', { id }))).toMatchObject(
      refused(400, 'invalid', 'units')
    );
  });

  test('a property and a request hold at most 2,000 units', async () => {
    const { owner, url, add, read } = await landlordWith(server);
    const many = (count) =>
      Array.from({ length: count }, (_, n) => flat(`Flat ${n}`, { floor_label: `${n % 50}` }));
    expect(await add(...many(2001))).toMatchObject(refused(413));
    expect(await owner.post(`${url}/units`, { units: Array(900_000).fill(0) })).toMatchObject(
      refused(413)
    );
    const { items } = (await add(...many(2000))).body;
    const oneMore = await add(flat('One more'));
    expect(oneMore).toMatchObject(refused(409, 'limit'));
    expect(oneMore.body.error.message).toContain('2,000');

    await owner.ok.patch(`${url}/units`, {
      units: items.map(({ id, version }) => ({ id, version, amount: '13200' })),
    });
    expect((await read()).units.filter(({ amount }) => amount === '13200.00')).toHaveLength(2000);
    await owner.ok.delete(`/units/${items[0].id}`);
    await add(flat('One more'));
    expect(await owner.post(`/units/${items[0].id}/restore`)).toMatchObject(refused(409, 'limit'));
  });
});

describe('editing', () => {
  test('two labels can swap', async () => {
    const { owner, url, units } = await landlordWith(server, [flat('A'), flat('B')]);
    const swap = units.map(({ id, version }, index) => ({
      id,
      version,
      label: units[1 - index].label,
    }));
    expect((await owner.ok.patch(`${url}/units`, { units: swap })).items).toMatchObject([
      { id: units[0].id, label: 'B', version: 2 },
      { id: units[1].id, label: 'A', version: 2 },
    ]);
  });

  test('one stale unit stops the batch', async () => {
    const { owner, url, units, edit, labels } = await landlordWith(server, [flat('A'), flat('B')]);
    await edit(units[1], { label: 'C' });
    const late = units.map(({ id, version, label }) => ({ id, version, label: `${label}2` }));
    expect(await owner.patch(`${url}/units`, { units: late })).toMatchObject(refused(409, 'stale'));
    expect(await labels()).toEqual(['A', 'C']);
  });

  test('a move is checked against the floor it goes to', async () => {
    const { units, edit } = await landlordWith(server, [
      flat('A', { floor_label: '1' }),
      flat('a', { floor_label: 'Roof' }),
    ]);
    expect(await edit(units[0], { floor_label: 'roof' })).toMatchObject(
      refused(409, undefined, 'units.0.label')
    );
    expect(
      (await edit(units[0], { floor_label: 'roof', label: 'B' })).body.items[0].floor_label
    ).toBe('Roof');
  });

  test('a floor is respelt by editing all its units, and by no fewer', async () => {
    const { owner, url, edit, read, units } = await landlordWith(
      server,
      ['A', 'B', 'C'].map((label) => flat(label, { floor_label: 'annex' }))
    );
    await edit(units[0], { floor_label: 'Annex' });
    const before = await read();
    expect(before.units.map((unit) => unit.floor_label)).toEqual(['annex', 'annex', 'annex']);
    await owner.ok.patch(`${url}/units`, {
      units: before.units.map(({ id, version }) => ({ id, version, floor_label: 'Annex' })),
    });
    expect((await read()).floors).toEqual(['Annex']);
  });
});

describe('parts', () => {
  test('go one level deep, in the wholes that can hold them', async () => {
    const { add, edit, units } = await landlordWith(server, [
      ...dividedFlat(),
      flat('Home', { type: 'house' }),
    ]);
    const [whole, part, , , house] = units;
    for (const reply of [
      await add(flat('X', { parent_unit_id: whole.id })),
      await add(room('X', { parent_unit_id: part.id })),
      await edit(whole, { parent_unit_id: house.id }),
      await edit(whole, { type: 'shutter' }),
      await edit(house, { parent_unit_id: house.id }),
    ]) {
      expect([400, 409]).toContain(reply.status);
    }
  });

  test('of a flat follow it to another floor; those of a house have their own', async () => {
    const { add, edit, units, readUnit } = await landlordWith(server, [
      ...dividedFlat(),
      flat('Home', { type: 'house' }),
    ]);
    expect(units[1].floor_label).toBe('2');
    await edit(units[0], { floor_label: '3' });
    expect((await readUnit(units[1])).floor_label).toBe('3');
    const { body } = await add(room('Attic', { parent_unit_id: units[4].id, floor_label: 'Roof' }));
    expect(body.items[0].floor_label).toBe('Roof');
  });

  test('may come before their whole in a large batch', async () => {
    const [whole, part] = dividedFlat();
    const others = Array.from({ length: 600 }, (_, n) => flat(`Flat ${n}`));
    const { read } = await landlordWith(server, [part, ...others, whole]);
    expect((await read()).unit_count).toBe(601);
  });

  test('can be separated, but a let unit can’t join a let whole', async () => {
    const { edit, units, letOut, read } = await landlordWith(server, dividedFlat());
    const [whole, part] = units;
    await edit(part, { parent_unit_id: null });
    await letOut(part);
    await letOut(whole, { tenant_name: 'Gita' });
    expect(await edit(part, { parent_unit_id: whole.id })).toMatchObject(refused(409));
    expect(await read()).toMatchObject({ unit_count: 2, occupied_count: 2 });
  });

  test('can’t belong to a whole in another property', async () => {
    const theirs = await landlordWith(server, [flat('A')]);
    const { add } = await landlordWith(server);
    expect(await add(room('R', { parent_unit_id: theirs.units[0].id }))).toMatchObject(
      refused(400, undefined, 'units.0.parent_unit_id')
    );
  });
});
