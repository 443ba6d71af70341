import { FILE_LIMITS, FILE_TOO_LARGE, FILE_TYPES } from '@landlord-tenant/domain';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { LocalFile } from '../utils/localFile';
import { offerSettings } from '../utils/offerSettings';
import { sizeOnDevice } from './deviceFiles';
import { Failure } from './failure';

/** Keeps a document legible at a fraction of the size. */
export const PHOTO_QUALITY = 0.5;

/** Spares a slow upload that the server would refuse. The type is the server's to judge. */
export async function checkSize(file: LocalFile): Promise<void> {
  // Android's picker reports the size before compression, so the file itself is measured.
  if ((await sizeOnDevice(file)) > FILE_LIMITS.bytes) {
    throw new Failure('too_large', FILE_TOO_LARGE);
  }
}

export async function askForCamera(): Promise<boolean> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (!granted) {
    void offerSettings('Camera access is off', 'The app needs the camera to take a photo.');
  }
  return granted;
}

export async function pickFromLibrary(): Promise<LocalFile | null> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) {
    void offerSettings('Photo access is off', 'The app needs your library to attach a photo.');
    return null;
  }
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    quality: PHOTO_QUALITY,
    // Otherwise an iPhone hands over HEIC, which other devices cannot show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const [photo] = assets ?? [];
  if (!photo) return null;
  const name = photo.fileName?.replace(/\.hei[cf]$/i, '.jpg') ?? 'Photo.jpg';
  return { uri: photo.uri, name, mime: photo.mimeType ?? 'image/jpeg' };
}

export async function pickFromFiles(): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: [...FILE_TYPES], base64: false });
  const [file] = assets ?? [];
  if (!file) return null;
  return { uri: file.uri, name: file.name, mime: file.mimeType || 'application/octet-stream' };
}
