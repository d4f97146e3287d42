// Stands in for expo-notifications, with a tray that tests can read and tap.
import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

type Tap = { notification: { request: NotificationRequestInput } };

export const AndroidImportance = { HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted' };

const listeners = new Set<(tap: Tap) => void>();
const channels = new Set<string>();
let lastTap: Tap | null = null;

export const system = {
  /** What the user has told the system, and what they will tell it when asked. */
  permission: 'undetermined',
  answer: 'granted',
  /** Every notification that was ever shown, and those still in the tray. */
  shown: [] as NotificationRequestInput[],
  tray: [] as NotificationRequestInput[],
  tap(request: NotificationRequestInput) {
    const tap = { notification: { request } };
    lastTap = tap;
    for (const listener of listeners) listener(tap);
  },
  reset() {
    Object.assign(system, { permission: 'undetermined', answer: 'granted', shown: [], tray: [] });
    lastTap = null;
  },
};

export function setNotificationHandler() {}

export async function setNotificationChannelAsync(id: string) {
  channels.add(id);
}

export async function getPermissionsAsync() {
  const granted = system.permission === 'granted';
  // Android 13 reports a permission that was never asked for as denied.
  const status = Platform.OS === 'android' && !granted ? 'denied' : system.permission;
  return { status, granted, canAskAgain: system.permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  if (system.permission === 'undetermined') system.permission = system.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  const channel = request.trigger?.channelId ?? '';
  if (Platform.OS === 'android' && !channels.has(channel)) throw new Error('No such channel');
  if (system.permission !== 'granted') return;
  system.shown.push(request);
  system.tray.push(request);
}

export async function getPresentedNotificationsAsync() {
  return system.tray.map((request) => ({ request }));
}

export async function dismissNotificationAsync(identifier: string) {
  system.tray = system.tray.filter((request) => request.identifier !== identifier);
}

export function addNotificationResponseReceivedListener(listener: (tap: Tap) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const getLastNotificationResponse = () => lastTap;

export function clearLastNotificationResponse() {
  lastTap = null;
}
