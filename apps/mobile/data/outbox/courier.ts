import { maxCount, type ErrorCode, type RouteName } from '@textbook/contract';
import { ApiError } from '../api/ApiError';
import type { AnyCall } from '../api/http';
import type { Environment } from '../environment';
import { isPersonal, type OutboxEntry } from './entry';
import type { Ledger } from './ledger';

const ATTEMPTS = 3;

/** Sends what the ledger holds, a request at a time in each lane. */
export interface Courier {
  /** Starts lanes that are idle. */
  dispatch(): void;
  /** Also starts lanes that are waiting out a failure: the server is back, or the user tapped. */
  hurry(lane?: string): void;
}

export interface CourierOptions {
  ledger: Ledger;
  environment: Pick<Environment, 'retryDelay' | 'report'>;
  signal: AbortSignal;
  isOnline(): boolean;
  /** Whether the entry's row is written, since nothing is sent before it is saved. */
  isSaved(entry: OutboxEntry): boolean;
  /** Sends a call and stores its effect. */
  deliver(route: RouteName, call: AnyCall): Promise<unknown>;
  since(): string | undefined;
}

export function createCourier(options: CourierOptions): Courier {
  const { ledger, environment, signal, isOnline, isSaved, deliver, since } = options;
  const busy = new Set<string>();
  const resting = new Map<string, ReturnType<typeof setTimeout>>();
  signal.addEventListener('abort', () => resting.forEach((timer) => clearTimeout(timer)));

  const waitingIn = (lane: string): OutboxEntry[] =>
    ledger.entries().filter((entry) => entry.lane === lane && entry.state === 'sending');

  function combined(batch: OutboxEntry[]): AnyCall {
    const changes = batch.flatMap(({ body }) => (body as { changes: unknown[] }).changes);
    return { body: { changes, since: since() } };
  }

  function rest(lane: string, failures: number): void {
    resting.set(
      lane,
      setTimeout(() => hurry(lane), environment.retryDelay(failures)),
    );
  }

  async function refuse(batch: OutboxEntry[], refusal: ErrorCode): Promise<void> {
    const entries = ledger.current(batch);
    // An edit to something that no longer exists has no screen left to be shown on.
    if (refusal === 'notFound' && batch[0]?.kind === 'edit') return ledger.remove(entries);
    await ledger.put(entries.map((entry) => ({ ...entry, state: 'refused', refusal })));
  }

  async function countFailure(sent: OutboxEntry): Promise<void> {
    const [head] = ledger.current([sent]);
    if (!head || !isOnline()) return;
    const attempts = head.attempts + 1;
    if (head.kind === 'create' && attempts >= ATTEMPTS) {
      // Those behind it fail with it, or they would overtake it.
      return ledger.put(waitingIn(head.lane).map((entry) => ({ ...entry, state: 'failed' })));
    }
    rest(head.lane, attempts);
    await ledger.put([{ ...head, attempts }]);
  }

  async function sendFrom(head: OutboxEntry): Promise<void> {
    const batch = isPersonal(head)
      ? waitingIn(head.lane).filter(isSaved).slice(0, maxCount.syncBatch)
      : [head];
    try {
      await deliver(head.route, isPersonal(head) ? combined(batch) : head);
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof ApiError && error.code !== 'noConnection' && !error.transient) {
        return refuse(batch, error.code);
      }
      return countFailure(head);
    }
    await ledger.remove(ledger.current(batch));
  }

  function dispatch(): void {
    if (signal.aborted || !isOnline()) return;
    const seen = new Set<string>();
    for (const entry of ledger.entries()) {
      const { lane, state } = entry;
      if (state !== 'sending' || seen.has(lane)) continue;
      seen.add(lane);
      if (busy.has(lane) || resting.has(lane) || !isSaved(entry)) continue;
      busy.add(lane);
      void sendFrom(entry)
        .catch((error: unknown) => {
          if (signal.aborted) return;
          if (!resting.has(lane)) rest(lane, ATTEMPTS);
          environment.report(error);
        })
        .finally(() => {
          busy.delete(lane);
          dispatch();
        });
    }
  }

  function hurry(only?: string): void {
    for (const [lane, timer] of resting) {
      if (only !== undefined && lane !== only) continue;
      clearTimeout(timer);
      resting.delete(lane);
    }
    dispatch();
  }

  return { dispatch, hurry };
}
