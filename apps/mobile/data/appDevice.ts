import { openBookFolder } from '@/platform/bookFolder';
import { reportCrash } from '@/platform/crashReports';
import { openDeviceDatabase } from '@/platform/database';
import { defaultServer } from '@/platform/defaultServer';
import { newId } from '@/platform/ids';
import { journal } from '@/platform/journal';
import { watchResume } from '@/platform/lifecycle';
import { watchNetwork } from '@/platform/network';
import { tokenVault } from '@/platform/tokenVault';
import { backoff } from './backoff';
import { openDevice, type Device } from './device';

let opening: Promise<Device> | undefined;

async function open(): Promise<Device> {
  return openDevice({
    connection: await openDeviceDatabase(),
    journal,
    vault: tokenVault,
    defaultServer,
    openSocket: (url) => new WebSocket(url),
    watchNetwork,
    watchResume,
    eraseBooks: (accountKey) => openBookFolder(accountKey).erase(),
    newId,
    now: () => Date.now(),
    retryDelay: backoff,
    report: reportCrash,
  });
}

/** The real device. Screens and the background task share it, as they share its database. */
export function openAppDevice(): Promise<Device> {
  return (opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  }));
}

/** Stops its socket and timers. The next `openAppDevice` starts from what is stored. */
export async function closeAppDevice(): Promise<void> {
  const closing = opening;
  opening = undefined;
  (await closing)?.close();
}
