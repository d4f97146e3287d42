import type { Frame } from '@textbook/contract';
import type { Db } from '../db/schema';

export type BusEvent =
  { to: string[]; frame: Frame } | { disconnect: { userId: string; sessionId?: string } };

export interface BusListener {
  deliver(events: BusEvent[]): void;
  /** Events may have been missed. */
  interrupted(): void;
}

/** Carries the events of committed writes, in order, to the listener of every server process. */
export interface Bus {
  /** Call it inside the write's transaction, and call what it gives after the commit. */
  publish(transaction: Db, events: BusEvent[]): Promise<() => void>;
  close(): Promise<void>;
}

export function localBus(listener: BusListener): Bus {
  return {
    publish: async (_transaction, events) => () => listener.deliver(events),
    close: async () => undefined,
  };
}
