import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { newId } from './ids';

/** Android refuses while the app has no window, and then there is no screen to keep on. */
const ignore = (): void => undefined;

/** It then keeps a tag that it was asked to drop, and with one held keeps no new window on. */
const stuck = new Set<string>();

function release(tag: string): void {
  stuck.delete(tag);
  deactivateKeepAwake(tag).catch(() => Platform.OS === 'android' && stuck.add(tag));
}

/** Keeps the screen on meanwhile. A phone that locks suspends the app, and its transfers fail. */
export async function keepingAwake<Result>(transfer: Promise<Result>): Promise<Result> {
  const tag = newId();
  [...stuck].forEach(release);
  activateKeepAwakeAsync(tag).catch(ignore);
  try {
    return await transfer;
  } finally {
    release(tag);
  }
}
