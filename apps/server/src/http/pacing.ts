import { pipeline, Transform, type Readable } from 'node:stream';

/** About a megabyte, and a millisecond. */
const CHUNKS_IN_A_TURN = 4;

/** The chunks of all downloads that wait for a turn of the event loop, oldest first. */
const waiting: (() => void)[] = [];

function releaseNext(): void {
  const released = waiting.splice(0, CHUNKS_IN_A_TURN);
  if (waiting.length > 0) setImmediate(releaseNext);
  for (const release of released) release();
}

/**
 * Lets a few chunks, of all downloads, out in each turn of the event loop. An idle server turns as fast
 * as it can send, and a busy one answers other requests first, however many pupils download.
 */
export function paced(download: Readable): Readable {
  const gate = new Transform({
    transform(chunk, _encoding, done) {
      if (waiting.push(() => done(null, chunk)) === 1) setImmediate(releaseNext);
    },
  });
  // A failure at either end destroys the gate with it, which is how the reply hears of it.
  return pipeline(download, gate, () => undefined);
}
