import { screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { signOut } from '../services/accounts';
import { discardKeptFile, keepFile, readKeptFile } from '../services/keptFiles';
import { enqueueLog, readQueue } from '../services/logQueue';
import { createAccount, network, openApp, tap } from './support/app';
import { carryFiles, fileInCache } from './support/phone-files';
import { PDF, PNG, seedFile, seedLetUnit } from './support/seed';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera becomes ready once
      useEffect(() => onCameraReady(), []);
      return null;
    },
  };
});
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const download = carryFiles();

beforeEach(() => {
  jest.clearAllMocks();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

async function openUnit(...fileNames: string[]) {
  const landlord = await createAccount();
  const { unit } = await seedLetUnit(landlord);
  for (const name of fileNames) await seedFile(landlord, unit, name);
  await openApp(landlord);
  await tap(/Lake View/);
  await tap(/Flat 2A/);
  const stored = async () =>
    (await landlord.api.get(`/files?parent_type=unit&parent_id=${unit.id}`)).items;
  return { landlord, stored };
}

async function addFrom(source: RegExp) {
  await tap('Add a photo or document');
  await tap(source);
}

test('a photo from the camera is compressed and stored, unshared', async () => {
  mockTakePicture.mockResolvedValue({ uri: fileInCache('shot', PNG) });
  const { stored } = await openUnit();
  await addFrom(/Take a photo/);
  await tap('Take photo');
  await screen.findByRole('button', { name: /^Photo \d/ });
  expect(mockTakePicture.mock.calls[0][0].quality).toBeLessThan(1);
  expect(await stored()).toMatchObject([{ kind: 'photo', shared_with_tenant: false }]);
});

test('the library is asked for the compatible form, and the size is the compressed file’s', async () => {
  const photo = { uri: fileInCache('small', PNG), fileName: 'IMG_1.HEIC', fileSize: 14_000_000 };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [photo] });
  const { stored } = await openUnit();
  await addFrom(/library/);
  await screen.findByRole('button', { name: /^IMG_1/ });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' })
  );
  expect(await stored()).toMatchObject([{ size_bytes: PNG.length }]);
});

test('a document keeps its name, and a retry after a lost reply stores it once', async () => {
  const lease = { uri: fileInCache('doc', PDF), name: 'सम्झौता 1.pdf', mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [lease] });
  const { stored } = await openUnit();
  await addFrom(/Choose a file/);
  network.failNext('POST /files', 'lost reply');
  await addFrom(/Choose a file/);
  await tap('Retry');
  await waitFor(() => expect(screen.queryByText('Uploading…')).toBeNull());
  await screen.findByRole('button', { name: lease.name });
  expect(await stored()).toMatchObject([{ name: lease.name, kind: 'document' }]);
});

test.each([
  [/Take a photo/, Camera.requestCameraPermissionsAsync, 'Camera access is off'],
  [/library/, requestMediaLibraryPermissionsAsync, 'Photo access is off'],
])('denying %s is explained, with a link to settings', async (source, permission, title) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  permission.mockResolvedValue({ granted: false });
  await openUnit();
  await addFrom(source);
  await screen.findByRole('heading', { name: title });
  await tap('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('a PDF is downloaded once with the token in a header, and leaves on signing out', async () => {
  const { landlord } = await openUnit('Plan #2, 100%.pdf');
  await tap(/^Plan #2/);
  await tap('Open PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  await tap('Open PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));

  const [uri, options] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/^file:.*\/Plan-2,-100-?\.pdf$/);
  expect(options.mimeType).toBe('application/pdf');
  expect(Buffer.from(new File(uri).bytesSync())).toEqual(PDF);
  expect(download).toHaveBeenCalledTimes(1);
  expect(download.mock.calls[0][0]).not.toContain(landlord.token);

  await signOut();
  expect(new File(uri).exists).toBe(false);
});

test('deleting the account clears what the phone held for it', async () => {
  const tenant = await openApp(await createAccount({ role: 'tenant' }));
  const picked = { uri: fileInCache('slip', PNG), name: 'Slip.png', mime: 'image/png' };
  const receipt = await keepFile(picked);
  const fields = { period_start: '2026-06-01', period_end: '2026-06-30', amount_paid: '1.00' };
  await enqueueLog(tenant.profile.id, { id: 'log', stage: 'refused', fields, receipt });
  await tap('Profile', 'tab');
  await tap(/Delete account/);
  await tap('Delete for good');
  await screen.findByText('Your account has been deleted.');
  expect(await readQueue(tenant.profile.id)).toEqual([]);
  expect(await readKeptFile(receipt)).toBeNull();
});

test('a kept file outlives the picker’s copy, until it is discarded', async () => {
  const picked = { uri: fileInCache('receipt', PNG), name: 'Receipt.png', mime: 'image/png' };
  const kept = JSON.parse(JSON.stringify(await keepFile(picked)));
  new File(picked.uri).delete();
  const { uri } = await readKeptFile(kept);
  expect(Buffer.from(new File(uri).bytesSync())).toEqual(PNG);
  await discardKeptFile(kept);
  expect(await readKeptFile(kept)).toBeNull();
});
