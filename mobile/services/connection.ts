import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SERVER_URL } from '../config/server';

// "Online" means that our own server answers, whatever the rest of the internet does.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
  useNativeReachability: false,
});

NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
  // Reachability is null during a probe, which is no news.
  const online = isConnected === false ? false : isInternetReachable;
  if (typeof online === 'boolean') onlineManager.setOnline(online);
});

// Drops the browser's own online events, which know nothing of the server.
onlineManager.setEventListener(() => undefined);

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

/** Probes now, so that the banner need not wait for the next round. */
export function recheckConnection(): void {
  if (onlineManager.isOnline()) void NetInfo.refresh();
}

/** A reply while offline calls for a probe too, which then ends the offline state. */
export function noteServerAnswered(): void {
  if (!onlineManager.isOnline()) void NetInfo.refresh();
}
