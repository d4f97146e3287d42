import type { PaintMessage, PaintReply, PaintRequest } from './types';

interface Job {
  file: Blob;
  request: PaintRequest;
  /** Lower goes first. */
  rank: number;
  signal: AbortSignal;
  onDone: (bitmap: ImageBitmap | null) => void;
}

/** How long a page that nobody is waiting for may hold up the others. */
const PATIENCE_MS = 3000;

let worker: Worker | undefined;
let openFile: Blob | undefined;
let running: Job | undefined;
let waiting: Job[] = [];

function finish(bitmap: ImageBitmap | null): void {
  if (!bitmap) {
    worker?.terminate();
    worker = openFile = undefined;
  }
  if (running?.signal.aborted) bitmap?.close();
  else running?.onDone(bitmap);
  running = undefined;
  startNext();
}

function startWorker(): Worker {
  const started = new Worker(new URL('./paintWorker', window.location.href));
  started.onmessage = ({ data }: MessageEvent<PaintReply>) => {
    if ('error' in data) console.warn(data.error);
    finish('bitmap' in data ? data.bitmap : null);
  };
  started.onerror = () => finish(null);
  return started;
}

function startNext(): void {
  if (running) return;
  waiting = waiting.filter(({ signal }) => !signal.aborted).sort((a, b) => a.rank - b.rank);
  const job = waiting.shift();
  if (!job) return;
  running = job;
  job.signal.addEventListener('abort', () => {
    if (running === job) setTimeout(() => running === job && finish(null), PATIENCE_MS);
  });
  const file = job.file === openFile ? undefined : job.file;
  openFile = job.file;
  (worker ??= startWorker()).postMessage({ ...job.request, file } satisfies PaintMessage);
}

/** Paints off the main thread. `onDone` gets `null` on failure, and no call once `signal` aborts. */
export function paintPage(job: Job): void {
  waiting.push(job);
  // After the other views of the same render have asked too, so that their ranks count.
  queueMicrotask(startNext);
}
