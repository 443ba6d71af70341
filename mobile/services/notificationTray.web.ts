import type { Push } from '@landlord-tenant/domain';
import { showToast } from '../utils/toast';

/** A closed page can show nothing, so here every reminder comes from the server, as a toast. */
export const SCHEDULE_ROOM = 0;

const tapHandlers = new Set<(push: Push) => void>();

export const mayNotify = async (): Promise<boolean> => true;

export const askToNotify = mayNotify;

export async function putInTray(push: Push): Promise<void> {
  showToast({
    tone: 'link',
    message: `${push.title}. ${push.body}`,
    action: { label: 'Open', onPress: () => tapHandlers.forEach((handler) => handler(push)) },
  });
}

export async function unschedule(): Promise<void> {}

export async function emptyTray(): Promise<void> {}

export function onTrayTap(handler: (push: Push) => void): () => void {
  tapHandlers.add(handler);
  return () => void tapHandlers.delete(handler);
}
