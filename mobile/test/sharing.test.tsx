import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createAccount, fill, network, openApp, tap } from './support/app';
import { fileInCache } from './support/phone-files';
import { PDF, seedIssuedInvoice, seedLetUnit, seedLink } from './support/seed';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('an invite code goes to the clipboard and the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const landlord = await createAccount();
  const { tenancy } = await seedLetUnit(landlord);
  const { code } = await landlord.api.post('/invites', { tenancy_id: tenancy.id });
  await openApp(landlord);
  await tap(/Lake View/);
  await tap(/Flat 2A/);
  await tap('Generate invite code');
  await tap('Copy');
  await tap('Share');
  expect(setStringAsync).toHaveBeenCalledWith(code);
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`Flat 2A, 2nd floor, Lake View is ${code}`),
  });
});

test('linking survives a lost reply', async () => {
  const landlord = await createAccount();
  const { tenancy } = await seedLetUnit(landlord);
  const { code } = await landlord.api.post('/invites', { tenancy_id: tenancy.id });
  await openApp(await createAccount({ role: 'tenant' }));
  await tap('Link unit');
  await fill('Invite code', code);
  await tap('Find unit');
  network.failNext('POST /invites/redeem', 'lost reply');
  await tap('Confirm');
  await tap('Retry');
  expect(await screen.findByText('1–30 Jun 2026')).toBeTruthy();
});

test('an invoice is printed to a PDF named after it, again and again, also offline', async () => {
  printToFileAsync.mockImplementation(async () => ({ uri: fileInCache('random.pdf', PDF) }));
  const [landlord, tenant] = [await createAccount(), await createAccount({ role: 'tenant' })];
  const { tenancy } = await seedLetUnit(landlord);
  await seedLink(landlord, tenant, tenancy);
  await seedIssuedInvoice(landlord, tenancy, '2026-08-01');
  await openApp(tenant);
  await screen.findByRole('button', { name: /INV-0001/ });
  network.goOffline();
  await tap(/INV-0001/);
  for (const times of [1, 2]) {
    await tap('Share as PDF');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(times));
  }

  expect(printToFileAsync.mock.calls[0][0].html).toContain('1–31 Aug 2026');
  const [uri, options] = shareAsync.mock.calls[1];
  expect(uri).toMatch(/\/INV-0001\.pdf$/);
  expect(new File(uri).size).toBe(PDF.length);
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});
