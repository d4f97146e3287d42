// Expo's native fetch over real HTTP. Like it, this has no time limit, reads the body whether or not
// anyone asks for it, and ends a request only when its signal aborts.
import http from 'node:http';
import { ReadableStream } from 'node:stream/web';

interface Init {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

const healthy = {
  /** Sees each request's headers, and may change them, as a proxy does. */
  onRequest: (_url: string, headers: Record<string, string>) => headers,
  /** Sees each piece of a body with its offset, and may hold it up, change it or throw. */
  onChunk: (async (chunk) => chunk) as (chunk: Buffer, offset: number) => Promise<Buffer>,
};

/** The faults that a test can set. */
export const link = { ...healthy };

afterEach(() => void Object.assign(link, healthy));

/** As OkHttp hands them over. */
const CHUNK_BYTES = 8192;

export async function fetch(url: string, { headers = {}, signal }: Init = {}) {
  const reply = await new Promise<http.IncomingMessage>((resolve, reject) => {
    const options = { headers: link.onRequest(url, headers), signal, agent: false };
    http.get(url, options, resolve).on('error', reject);
  });
  const body = new ReadableStream({
    start(controller) {
      // Failing the stream drops what has arrived and was not yet read.
      signal?.addEventListener('abort', () => controller.error(new Error('Aborted')));
      async function pump() {
        let offset = 0;
        for await (const data of reply) {
          for (let at = 0; at < data.length; at += CHUNK_BYTES) {
            const chunk = data.subarray(at, at + CHUNK_BYTES);
            controller.enqueue(new Uint8Array(await link.onChunk(chunk, offset)));
            offset += chunk.length;
          }
        }
        controller.close();
      }
      pump().catch((error) => controller.error(error));
    },
  });
  const status = reply.statusCode!;
  const get = (name: string) => reply.headers[name] ?? null;
  return { status, ok: status >= 200 && status < 300, headers: { get }, body };
}
