const tapListeners = new Set<(response) => void>();

const fresh = () => ({
  status: 'granted',
  /** What the person answers when the system asks. */
  answer: 'granted',
  timesAsked: 0,
  channels: [] as string[],
  shown: [],
  scheduled: new Map(),
  lastTap: null,
});

/** The phone's side of expo-notifications. */
export const tray = {
  ...fresh(),
  reset: () => void Object.assign(tray, fresh()),
  tap(request) {
    tray.lastTap = { notification: { request } };
    tapListeners.forEach((listener) => listener(tray.lastTap));
  },
};

// As on Android 13, where `granted` does not follow the switch in the settings.
const permission = () => ({ status: tray.status, granted: true, canAskAgain: true });

export const expoNotifications = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => void tray.channels.push(id),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    tray.timesAsked += 1;
    tray.status = tray.answer;
    return permission();
  },
  async scheduleNotificationAsync(request) {
    // The library's own parser refuses a malformed trigger, and gives what each platform would get.
    const { parseTrigger } = jest.requireActual(
      'expo-notifications/build/scheduleNotificationAsync'
    );
    const parsed = { ...request, trigger: parseTrigger(request.trigger) };
    if (parsed.trigger?.type === 'date') tray.scheduled.set(request.identifier, parsed);
    else tray.shown.push(parsed);
  },
  cancelScheduledNotificationAsync: async (id) => void tray.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => tray.scheduled.clear(),
  dismissAllNotificationsAsync: async () => void (tray.shown = []),
  getLastNotificationResponse: () => tray.lastTap,
  clearLastNotificationResponse: () => void (tray.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
