import { showToast } from './toast';

/** A page cannot open the browser's settings, so it says where they are. */
export async function offerSettings(title: string, reason: string): Promise<void> {
  showToast({
    tone: 'danger',
    message: `${title}. ${reason} You can allow it in the site settings, beside the address bar.`,
  });
}
