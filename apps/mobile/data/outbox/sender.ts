import { maxCount, type RouteName } from '@textbook/contract';
import { ApiError, hasCode, mismatchOf, type FailureCode } from '../api/ApiError';
import type { AnyCall } from '../api/http';
import type { Environment } from '../environment';
import { holdsWork, isPersonal, type OutboxEntry } from './entry';
import type { Queue } from './queue';

const MAX_ATTEMPTS = 3;

/** Sends what the queue holds, a request at a time in each lane. */
export interface Sender {
  /** Starts lanes that are idle. */
  start(): void;
  /** Also starts lanes that are waiting out a failure: the server is back, or the user tapped. */
  skipBackoff(lane?: string): void;
}

export interface SenderOptions {
  queue: Queue;
  environment: Pick<Environment, 'retryDelay' | 'report'>;
  signal: AbortSignal;
  isOnline(): boolean;
  /** Whether the entry's row is written, since nothing is sent before it is saved. */
  isSaved(entry: OutboxEntry): boolean;
  /** Sends a call and stores its effect. */
  deliver(route: RouteName, call: AnyCall): Promise<unknown>;
  since(): string | undefined;
}

export function createSender(options: SenderOptions): Sender {
  const { queue, environment, signal, isOnline, isSaved, deliver, since } = options;
  const busy = new Set<string>();
  const backoffs = new Map<string, ReturnType<typeof setTimeout>>();
  signal.addEventListener('abort', () => backoffs.forEach((timer) => clearTimeout(timer)));

  const waitingIn = (lane: string): OutboxEntry[] =>
    queue.entries().filter((entry) => entry.lane === lane && entry.state !== 'refused');

  function combined(batch: OutboxEntry[]): AnyCall {
    const changes = batch.flatMap(({ body }) => (body as { changes: unknown[] }).changes);
    return { body: { changes, since: since() } };
  }

  /** An import queues hundreds of marks, and a reply to each would redraw the gradebook each time. */
  function callFor(head: OutboxEntry, batch: OutboxEntry[]): [RouteName, AnyCall] {
    if (isPersonal(head)) return [head.route, combined(batch)];
    if (batch.length === 1) return [head.route, head];
    const grades = batch.map(({ params, body }) => ({
      ...(body as object),
      studentId: params?.studentId,
    }));
    return ['putGrades', { params: { id: head.lane }, body: { grades } }];
  }

  function backOff(lane: string, failures: number): void {
    backoffs.set(
      lane,
      setTimeout(() => skipBackoff(lane), environment.retryDelay(failures)),
    );
  }

  async function refuse(refused: OutboxEntry, refusal: FailureCode): Promise<void> {
    const entries = queue.current([refused]);
    // Marking as read, or deleting, what no longer exists leaves nothing to do.
    if (refusal === 'notFound' && !holdsWork(refused)) return queue.remove(entries);
    await queue.put(entries.map((entry) => ({ ...entry, state: 'refused', refusal })));
  }

  /** The server only asks us to wait, so this does not count as a failed attempt. */
  async function slowDown(sent: OutboxEntry): Promise<void> {
    backOff(sent.lane, 2);
    const unmarked = queue.current([sent]).filter(({ refusal }) => !refusal);
    await queue.put(
      unmarked.map((entry) => ({ ...entry, state: 'sending', refusal: 'sendingTooFast' })),
    );
  }

  async function countFailure(sent: OutboxEntry): Promise<void> {
    const [head] = queue.current([sent]);
    if (!head || !isOnline()) return;
    const attempts = head.attempts + 1;
    if (head.state === 'failed' || (head.kind === 'create' && attempts >= MAX_ATTEMPTS)) {
      // It is still retried, slowly. Those behind it fail too, since they may not overtake it.
      backOff(head.lane, Infinity);
      const stuck = waitingIn(head.lane).filter(
        ({ kind, state }) => kind === 'create' && state === 'sending',
      );
      return queue.put(stuck.map((entry) => ({ ...entry, state: 'failed', refusal: undefined })));
    }
    backOff(head.lane, attempts);
    await queue.put([{ ...head, attempts, refusal: undefined }]);
  }

  async function send(batch: OutboxEntry[]): Promise<void> {
    const [head] = batch;
    if (!head) return;
    try {
      await deliver(...callFor(head, batch));
    } catch (error) {
      if (signal.aborted) return;
      // Not an attempt: it waits for the update, and goes when the link is back.
      if (mismatchOf(error)) return backOff(head.lane, Infinity);
      if (hasCode(error, 'sendingTooFast')) return slowDown(head);
      if (error instanceof ApiError && !error.transient) {
        if (batch.length === 1) return refuse(head, error.code);
        // A batch is refused whole, so it is halved until only the record at fault is left.
        const half = batch.length >> 1;
        await send(batch.slice(0, half));
        return backoffs.has(head.lane) ? undefined : send(queue.current(batch.slice(half)));
      }
      return countFailure(head);
    }
    await queue.remove(queue.current(batch));
  }

  function batchFrom(head: OutboxEntry): OutboxEntry[] {
    if (!isPersonal(head) && head.route !== 'putGrade') return [head];
    const size = isPersonal(head) ? maxCount.syncBatch : maxCount.gradeBatch;
    return waitingIn(head.lane).filter(isSaved).slice(0, size);
  }

  function start(): void {
    if (signal.aborted || !isOnline()) return;
    const seen = new Set<string>();
    for (const entry of queue.entries()) {
      const { lane, state } = entry;
      if (state === 'refused' || seen.has(lane)) continue;
      seen.add(lane);
      if (busy.has(lane) || backoffs.has(lane) || !isSaved(entry)) continue;
      busy.add(lane);
      void send(batchFrom(entry))
        .catch((error: unknown) => {
          if (signal.aborted) return;
          if (!backoffs.has(lane)) backOff(lane, MAX_ATTEMPTS);
          environment.report(error);
        })
        .finally(() => {
          busy.delete(lane);
          start();
        });
    }
  }

  function skipBackoff(only?: string): void {
    for (const [lane, timer] of backoffs) {
      if (only !== undefined && lane !== only) continue;
      clearTimeout(timer);
      backoffs.delete(lane);
    }
    start();
  }

  return { start, skipBackoff };
}
