import { Platform } from 'react-native';

export const awakeTags = new Set<string>();

/** Android's is destroyed when the user backs out of the app, and a new one is not kept on. */
export const appWindow = { open: true, keptOn: false };

afterEach(() => {
  awakeTags.clear();
  Object.assign(appWindow, { open: true, keptOn: false });
});

function needWindow() {
  if (Platform.OS === 'android' && !appWindow.open)
    throw new Error('The current activity is no longer available');
}

export async function activateKeepAwakeAsync(tag: string) {
  needWindow();
  if (awakeTags.size === 0) appWindow.keptOn = true;
  awakeTags.add(tag);
}

export async function deactivateKeepAwake(tag: string) {
  needWindow();
  if (awakeTags.delete(tag) && awakeTags.size === 0) appWindow.keptOn = false;
}
