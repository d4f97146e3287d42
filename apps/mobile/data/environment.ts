import type { Journal } from '@/platform/journal';
import type { TokenVault } from '@/platform/tokenVault.types';
import type { Connection } from './database/database';

/** All that the data layer needs from the device, so that tests can run several in one process. */
export interface Environment {
  connection: Connection;
  journal?: Journal;
  vault: TokenVault;
  defaultServer: string;
  openSocket(url: string): WebSocket;
  watchNetwork(listener: (connected: boolean) => void): () => void;
  watchResume(listener: () => void): () => void;
  /** Deletes the folder of an account's book files. */
  eraseBooks(accountKey: string): Promise<void>;
  newId(): string;
  /** The device's own clock, which may be wrong. */
  now(): number;
  /** Milliseconds to wait after this many failures in a row. */
  retryDelay(failures: number): number;
  /** For faults in background work, which has no screen to show them on. */
  report(error: unknown): void;
}
