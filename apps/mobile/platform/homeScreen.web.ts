import { useSyncExternalStore } from 'react';
import { isInstalled, isIos, isPhone } from './browserKind';
import type { InstallMethod } from './homeScreen';

type InstallOffer = Event & { prompt(): Promise<unknown> };

const listeners = new Set<() => void>();
let offer: InstallOffer | undefined;

function setOffer(next: InstallOffer | undefined): void {
  offer = next;
  for (const listener of listeners) listener();
}

addEventListener('beforeinstallprompt', (event) => {
  // Or Chrome shows a bar of its own, over the sign-in form.
  event.preventDefault();
  setOffer(event as InstallOffer);
});

addEventListener('appinstalled', () => {
  setOffer(undefined);
  void navigator.storage.persist();
});

function installMethod(): InstallMethod | undefined {
  if (isInstalled()) return undefined;
  if (isIos) return 'share';
  if (offer) return 'prompt';
  // A browser that can make the offer, and has not, has the app already or cannot install it.
  return isPhone && !('onbeforeinstallprompt' in window) ? 'menu' : undefined;
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useInstallMethod = (): InstallMethod | undefined =>
  useSyncExternalStore(subscribe, installMethod);

export async function promptToInstall(): Promise<void> {
  const current = offer;
  // An offer works once. If it is declined, the browser makes another.
  setOffer(undefined);
  await current?.prompt();
}

/** Browsers grant an installed app lasting storage. In a tab, it is asked for with a download. */
export function keepStorageOnceInstalled(): void {
  if (isInstalled()) void navigator.storage.persist();
}
