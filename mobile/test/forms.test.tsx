import { zodResolver } from '@hookform/resolvers/zod';
import { conflict, dayField, invalid, typedFigureField } from '@landlord-tenant/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { DateField } from '../components/common/DateField';
import { NumberField } from '../components/common/NumberField';
import { PillButton } from '../components/common/PillButton';
import { SheetOutlet } from '../components/common/SheetOutlet';
import { ToastOutlet } from '../components/common/ToastOutlet';
import { useSave } from '../hooks/useSave';
import { Failure } from '../services/failure';
import { DEVICE_MARKS } from '../utils/device';
import { fill, pickDay, tap } from './support/app';

const schema = z.object({
  rent: typedFigureField('amount', DEVICE_MARKS),
  from: dayField.nullable(),
});

function RentForm({ send }) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { rent: '100', from: '2030-06-15' },
  });
  const save = useSave(form, { send: (values, newId) => send({ id: newId(), ...values }) });
  return (
    <>
      <NumberField control={form.control} name="rent" label="Rent" />
      <DateField control={form.control} name="from" label="From" />
      <PillButton label="Save" onPress={save.submit} />
    </>
  );
}

function showForm() {
  const send = jest.fn(async (_values) => {});
  render(
    <QueryClientProvider client={new QueryClient()}>
      <SheetOutlet>
        <RentForm send={send} />
      </SheetOutlet>
      <ToastOutlet />
    </QueryClientProvider>
  );
  return send;
}

test('a number shows how it was read, and an ambiguous one is not sent', async () => {
  const send = showForm();
  await fill('Rent', '12.000');
  await tap('Save');
  await screen.findByText(/For thousands, type 12000/);
  expect(send).not.toHaveBeenCalled();

  await fill('Rent', 'Rs. 12,000/-');
  await screen.findByText('Read as 12,000.00');
  await tap('Save');
  await waitFor(() => expect(send.mock.lastCall[0].rent).toBe('12000.00'));
});

test.each([0, 23])('a day picked at %i:00 stays that day, and can be cleared', async (hour) => {
  showForm();
  await pickDay('From', '2030-07-01', hour);
  await screen.findByText('1 Jul 2030');
  await tap('Clear From');
  expect(await screen.findByRole('button', { name: 'From: not set' })).toBeOnTheScreen();
});

test('a retry carries the same id, and the next record a new one', async () => {
  const send = showForm();
  send.mockRejectedValueOnce(new Failure('unreachable', 'No connection'));
  await tap('Save');
  await tap('Retry');
  await waitFor(() => expect(send).toHaveBeenCalledTimes(2));
  await tap('Save');
  await waitFor(() => expect(send).toHaveBeenCalledTimes(3));
  const [first, retry, next] = send.mock.calls.map(([{ id }]) => id);
  expect(retry).toBe(first);
  expect(next).not.toBe(first);
});

test('a double tap sends once', async () => {
  const send = showForm();
  send.mockReturnValue(new Promise(() => {}));
  await tap('Save');
  await tap('Save');
  await act(async () => {});
  expect(send).toHaveBeenCalledTimes(1);
});

test('a refusal goes beside its field, or else into a toast without Retry', async () => {
  const send = showForm();
  send.mockRejectedValueOnce(invalid('units.0.rent', 'Too low.'));
  await tap('Save');
  await screen.findByRole('alert', { name: 'Too low.' });
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();

  send.mockRejectedValueOnce(conflict('let', 'The unit is let.', 'unit_id'));
  await tap('Save');
  await screen.findByText('The unit is let.');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
