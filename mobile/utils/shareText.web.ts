import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toast';

/** Most desktop browsers have no share sheet, and none has it on a plain HTTP page. */
export async function shareText(text: string): Promise<void> {
  // Closing the sheet rejects.
  if (navigator.share) return navigator.share({ text }).catch(() => undefined);
  await setStringAsync(text);
  showToast({ message: 'Invitation copied. Paste it into a message.' });
}
