import { Linking } from 'react-native';
import { confirm } from './confirm';

/** Explains a denied permission, with a way to the place where it can be given. */
export async function offerSettings(title: string, reason: string): Promise<void> {
  const wanted = await confirm({
    title,
    message: `${reason} You can allow it in your phone’s settings.`,
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (wanted) await Linking.openSettings();
}
