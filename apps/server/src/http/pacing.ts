import { pipeline, Transform, type Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

const BYTES_IN_A_TURN = 512 * 1024;
const MIN_PAUSE_MS = 1;
const MAX_PAUSE_MS = 20;

/** A busy server still gives transfers a gigabit line between them, unless writes pile up. */
const BYTES_PER_MS = 140_000;
const MAX_BYTES_IN_A_TURN = 4 * BYTES_IN_A_TURN;
const WRITES_PILING_UP = 16;

/** The chunks of all transfers that wait for their turn, oldest first. */
const waiting: { bytes: number; release(): void }[] = [];
let room = BYTES_IN_A_TURN;
let pauseMs = MIN_PAUSE_MS;
let pausing = false;
let writesUnderWay = 0;

function releaseWhatFits(): void {
  while (room > 0) {
    const chunk = waiting.shift();
    if (!chunk) return;
    room -= chunk.bytes;
    chunk.release();
  }
  if (!pausing) void pause();
}

/** A pause that ends late, or with writes queued, shows a busy server. The next one is longer. */
async function pause(): Promise<void> {
  pausing = true;
  const pausedAt = performance.now();
  await sleep(pauseMs);
  const sleptMs = performance.now() - pausedAt;
  const lateMs = Math.max(0, sleptMs - pauseMs);
  pauseMs = Math.min(MIN_PAUSE_MS + Math.floor(2 * lateMs) + writesUnderWay, MAX_PAUSE_MS);
  pausing = false;
  const earned = writesUnderWay < WRITES_PILING_UP ? sleptMs * BYTES_PER_MS : 0;
  room = Math.min(Math.max(BYTES_IN_A_TURN, earned), MAX_BYTES_IN_A_TURN);
  releaseWhatFits();
}

/** Slows transfers until `write` is done. */
export function givingWayTo<Result>(write: Promise<Result>): Promise<Result> {
  writesUnderWay++;
  return write.finally(() => writesUnderWay--);
}

/** Resolves when a book's transfer may move on. Other requests come first, however many wait. */
export function turnToMove(bytes: number): Promise<void> {
  return new Promise((release) => {
    waiting.push({ bytes, release });
    releaseWhatFits();
  });
}

export function paced(download: Readable): Readable {
  const gate = new Transform({
    transform(chunk: Buffer, _encoding, done) {
      void turnToMove(chunk.length).then(() => done(null, chunk));
    },
  });
  // A failure at either end destroys the gate with it, which is how the reply hears of it.
  return pipeline(download, gate, () => undefined);
}
