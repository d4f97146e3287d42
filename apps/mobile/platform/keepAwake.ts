import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { newId } from './ids';

/** Android refuses while the app has no window, and then there is no screen to keep on. */
const ignore = (): void => undefined;

/** Keeps the screen on meanwhile. A phone that locks suspends the app, and its transfers fail. */
export async function keepingAwake<Result>(transfer: Promise<Result>): Promise<Result> {
  const tag = newId();
  activateKeepAwakeAsync(tag).catch(ignore);
  try {
    return await transfer;
  } finally {
    deactivateKeepAwake(tag).catch(ignore);
  }
}
