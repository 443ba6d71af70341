import { pushSchema, type Push } from '@landlord-tenant/domain';
import * as Notifications from 'expo-notifications';

const CHANNEL = 'rent';

/** iOS keeps no more scheduled notifications than this. */
export const SCHEDULE_ROOM: number = 64;

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android's `granted` stays true when notifications are blocked in the app's settings.
const isAllowed = ({ status }: Notifications.NotificationPermissionsStatus): boolean =>
  status === 'granted';

export async function mayNotify(): Promise<boolean> {
  return isAllowed(await Notifications.getPermissionsAsync());
}

/** Shows the system's question, for as long as the system is willing to ask it. */
export async function askToNotify(): Promise<boolean> {
  // Android 13 asks only on behalf of an app that has a channel. iOS ignores this.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Rent and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await mayNotify()) || isAllowed(await Notifications.requestPermissionsAsync());
}

/** Shows a push at an instant, or now. It replaces any other with the same key. */
export async function putInTray(push: Push, date?: number): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: push.key,
    content: { title: push.title, body: push.body, sound: true, data: push },
    trigger: date
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL }
      : { channelId: CHANNEL },
  });
}

export function unschedule(key: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(key);
}

export async function emptyTray(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Reports each tap once, the one that launched the app included. Returns what stops it. */
export function onTrayTap(handler: (push: Push) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const push = pushSchema.safeParse(response.notification.request.content.data).data;
    if (push) handler(push);
  }
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
