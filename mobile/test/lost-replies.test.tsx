import { notifyManager, QueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { createAccount, fill, openApp, tap } from './support/app';
import { network } from './support/network';
import { seedProperty } from './support/seed';

const mounting = jest.spyOn(QueryClient.prototype, 'mount');

async function openLakeView() {
  const landlord = await createAccount();
  const { property } = await seedProperty(landlord, [{ label: '101', floor_label: '1st floor' }]);
  await openApp(landlord);
  await tap(/^Lake View/);
  return async () => {
    const { units } = await landlord.api.get(`/properties/${property.id}`);
    return units.map(({ label, amount }) => `${label} at ${amount}`);
  };
}

/** The server does the work, and the app then sees the result without knowing it for its own. */
async function tapAndLoseReply(name: string, method = 'POST') {
  network.failNext(`${method} /properties`, 'lost reply');
  await tap(name);
  await screen.findByRole('button', { name: 'Retry' });
  await act(async () => {
    await mounting.mock.contexts.at(-1).refetchQueries();
    await new Promise((screensTold) => notifyManager.schedule(screensTold));
  });
}

async function retry() {
  await tap('Retry');
  await screen.findByRole('button', { name: 'Undo' });
}

test('Add many, changed before its retry, leaves just the plan as it was last typed', async () => {
  const stored = await openLakeView();
  await tap('Add many');
  await fill('To floor', '2');
  await fill('Per floor', '2');
  await fill('Rent per month', '900');
  await tapAndLoseReply('Create 4 units');
  await fill('Per floor', '1');
  await fill('Rent per month', '9000');
  await retry();
  expect(await stored()).toEqual(['101 at 12000.00', '102 at 9000.00', '201 at 9000.00']);
});

test.each([
  ['shrunk and grown again', 1, 2, ['101', '102', '103', '201', '202']],
  ['grown and then shrunk', 3, 1, ['101', '102', '201']],
])(
  'a plan that is %s between failed tries is saved as last typed',
  async (_, second, last, labels) => {
    const stored = await openLakeView();
    await tap('Add many');
    await fill('To floor', '2');
    await fill('Per floor', '2');
    await fill('Rent per month', '12000');
    await tapAndLoseReply('Create 4 units');

    await fill('Per floor', String(second));
    network.failNext(/^POST .*units$/, 'server error');
    await tap('Retry');
    await screen.findByText('The server had a problem. Try again.');
    await fill('Per floor', String(last));
    await retry();
    expect(await stored()).toEqual(labels.map((label) => `${label} at 12000.00`));
  }
);

test('a copied floor ends up on the floor that was typed last', async () => {
  const stored = await openLakeView();
  await tap('Actions for 1st floor');
  await tap('Copy floor');
  await tapAndLoseReply('Copy 1 unit');
  await fill('To the floor', '3rd floor');
  await retry();
  expect(await stored()).toEqual(['101 at 12000.00', '301 at 12000.00']);
});

test('a duplicate that is retried does not make way for itself', async () => {
  const stored = await openLakeView();
  await tap(/^101/);
  await tap('Unit actions');
  await tapAndLoseReply('Duplicate');
  await retry();
  expect(await stored()).toEqual(['101 at 12000.00', '102 at 12000.00']);
});

test('a raise that is saved again is applied once', async () => {
  const stored = await openLakeView();
  await tap(/^101/);
  await tap('Change rent');
  await tap('By percent', 'radio');
  await fill('Raise by', '10');
  await tapAndLoseReply('Save change', 'PATCH');
  await tap('Save change');
  await screen.findByText('Changed the rent for 101.');
  expect(await stored()).toEqual(['101 at 13200.00']);
});
