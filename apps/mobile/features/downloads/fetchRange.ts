import { contractVersionHeader } from '@textbook/contract';
import { fetch } from 'expo/fetch';
import type { Transfer, TransferReply } from '@/platform/transfer';

/** A phone's fetch reads ahead without limit, so this is the most that can pile up in memory. */
const RANGE_BYTES = 8 * 1024 * 1024;
/** Bytes are gathered into writes of this size, which is also the most that a kill loses. */
const WRITE_BYTES = 256 * 1024;

/** A file on the server. Its key is its ETag, and never stands for other bytes. */
export interface RemoteFile {
  key: string;
  bytes: number;
}

/** The start of that file, on this device. */
export interface Sink {
  size: number;
  append(bytes: Uint8Array): Promise<void>;
}

/**
 * Our server names its version in every reply. One without is from something on the way: a proxy
 * that says the server is down, or else a Wi-Fi sign-in page, which is as good as no reply.
 */
export function checkSender(status: number, version: unknown): void {
  if (!version && ![502, 503, 504].includes(status)) throw new Error('The server did not answer');
}

/** Appends the bytes from `start` on that the sink lacks, up to `end`, also if the body breaks off. */
async function receive(
  body: ReadableStreamDefaultReader<Uint8Array>,
  { start, end }: { start: number; end: number },
  sink: Sink,
  onProgress: Transfer['onProgress'],
): Promise<void> {
  const buffer = new Uint8Array(WRITE_BYTES);
  let [position, buffered] = [start, 0];
  async function flush(): Promise<void> {
    const bytes = buffer.slice(0, buffered);
    buffered = 0;
    if (bytes.length > 0) await sink.append(bytes);
  }

  try {
    for (let read = await body.read(); !read.done; read = await body.read()) {
      const chunk = read.value.subarray(0, Math.max(0, end - position));
      for (let at; (at = sink.size + buffered - position) < chunk.length;) {
        const piece = chunk.subarray(at, at + WRITE_BYTES - buffered);
        buffer.set(piece, buffered);
        buffered += piece.length;
        if (buffered === WRITE_BYTES) await flush();
      }
      onProgress((position += chunk.length));
    }
  } finally {
    await flush();
  }
}

/** Asks for the next range of a file, and appends it. Rejects if that brought nothing or broke off. */
export async function fetchRange(
  { url, headers, signal, onProgress }: Transfer,
  { key, bytes }: RemoteFile,
  sink: Sink,
): Promise<TransferReply> {
  const from = sink.size;
  const range = `bytes=${from}-${Math.min(from + RANGE_BYTES, bytes) - 1}`;
  const request = new AbortController();
  const stop = (): void => request.abort();
  signal.addEventListener('abort', stop);
  if (signal.aborted) stop();
  try {
    const reply = await fetch(url, {
      headers: { ...headers, range, 'if-range': `"${key}"` },
      signal: request.signal,
    });
    const { status } = reply;
    checkSender(status, reply.headers.get(contractVersionHeader));
    if (!reply.ok || !reply.body) return { status, body: '' };
    // A server that was restored from a backup can hold another file as the same version.
    const another = status === 200 && reply.headers.get('etag')?.includes(key) === false;
    if (another && from > 0) return { status: 409, body: '' };

    // Behind a proxy that drops Range the whole file comes, and what is already here is skipped.
    const start = Number(/^bytes (\d+)-/.exec(reply.headers.get('content-range') ?? '')?.[1] ?? 0);
    const body = reply.body.getReader();
    // On phones, a body that broke off before its first read neither ends nor hears the signal.
    request.signal.addEventListener('abort', () => void body.cancel().catch(() => undefined));
    if (start <= from) await receive(body, { start, end: bytes }, sink, onProgress);
    if (sink.size === from) throw new Error('The reply brought nothing new');
    return { status, body: '' };
  } finally {
    signal.removeEventListener('abort', stop);
    // Only this ends the request on phones. Cancelling the body leaves it running.
    stop();
  }
}
