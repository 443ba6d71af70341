import {
  localInstant,
  REMINDER_HOUR,
  type DatedReminder,
  type NotificationRecord,
  type Push,
} from '@landlord-tenant/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { emptyTray, putInTray, SCHEDULE_ROOM, unschedule } from './notificationTray';
import { currentSession } from './session';

const STORAGE_KEY = 'announced:1';
const MOST_REMEMBERED = 400;

/** More than this, after time away, are left to the Reminders tab. */
const MOST_MISSED_SHOWN = 5;

/** A reminder comes both from the phone's own schedule and from the server, and shows once. */
interface Announced {
  /** When each push was shown, or is due to be, by its key. */
  times: Map<string, number>;
  /** The creation time of the newest notification accounted for. Null until listening starts. */
  heardUntil: string | null;
}

const inTurn = pLimit(1);

function update(work: (announced: Announced, now: number) => Promise<void>): Promise<void> {
  const token = currentSession.get()?.token;
  return inTurn(async () => {
    if (!token || currentSession.get()?.token !== token) return;
    const stored = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
    const announced: Announced = {
      times: new Map(stored.times),
      heardUntil: stored.heardUntil ?? null,
    };
    try {
      await work(announced, Date.now());
    } finally {
      const times = [...announced.times].sort(([, a], [, b]) => b - a).slice(0, MOST_REMEMBERED);
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...announced, times }));
    }
  });
}

async function showOnce({ times }: Announced, now: number, push: Push): Promise<void> {
  const time = times.get(push.key);
  if (time !== undefined && time <= now) return;
  // The server's clock is ahead of the phone's.
  if (time !== undefined) await unschedule(push.key);
  await putInTray(push);
  times.set(push.key, now);
}

// One whose time has passed is left alone: Android may still be holding it back to save power.
async function unscheduleComing({ times }: Announced, now: number): Promise<void> {
  for (const [key, time] of [...times]) {
    if (time <= now) continue;
    await unschedule(key);
    times.delete(key);
  }
}

export function announce(push: Push): Promise<void> {
  return update((announced, now) => showOnce(announced, now, push));
}

/** Shows what came while the app was closed or cut off, given the history, newest first. */
export function announceMissed(history: readonly NotificationRecord[]): Promise<void> {
  return update(async (announced, now) => {
    const { heardUntil } = announced;
    announced.heardUntil = history[0]?.created_at ?? '';
    if (heardUntil === null) return;
    const missed = history.filter(({ read, created_at }) => !read && created_at > heardUntil);
    for (const push of missed.slice(0, MOST_MISSED_SHOWN).reverse()) {
      await showOnce(announced, now, push);
    }
  });
}

/** Makes these, soonest first, the reminders that the phone shows by itself. */
export function scheduleReminders(reminders: readonly DatedReminder[]): Promise<void> {
  return update(async (announced, now) => {
    await unscheduleComing(announced, now);
    const coming = reminders
      .map(({ day, ...push }) => ({ push, time: localInstant(day, REMINDER_HOUR).getTime() }))
      .filter(({ push, time }) => time > now && !announced.times.has(push.key));
    for (const { push, time } of coming.slice(0, SCHEDULE_ROOM)) {
      await putInTray(push, time);
      announced.times.set(push.key, time);
    }
  });
}

/** For notifications that are off or denied. What comes meanwhile is not shown later either. */
export function stopAnnouncing(): Promise<void> {
  return update(async (announced, now) => {
    announced.heardUntil = null;
    await unscheduleComing(announced, now);
  });
}

// Tied to the session and not to a screen, since reminders have to outlive the app being closed.
currentSession.subscribe(() => {
  if (currentSession.get() !== null) return;
  void inTurn(() => Promise.all([emptyTray(), AsyncStorage.removeItem(STORAGE_KEY)]));
});
