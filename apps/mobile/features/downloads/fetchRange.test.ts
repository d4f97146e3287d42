import { makeHeavyPdf } from '@textbook/book-extract/testing';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../server/src/testing';
import { School } from '../../../../tools/testing/school';
import { fetchRange } from './fetchRange';

const onTheWay = vi.hoisted(() => vi.fn());
vi.mock('expo/fetch', () => ({ fetch: onTheWay }));

let server, pdf, file, transfer;

beforeAll(async () => {
  server = await startTestServer();
  const teacher = await new School(server.url).teacher();
  // Longer than one range, and with no two stretches alike.
  pdf = await makeHeavyPdf(8_500_000);
  for (let at = 10_000; at < 8_400_000; at += 4) pdf.writeUInt32BE(at, at);
  const { id, fileKey } = await teacher.upload(pdf);
  const { email, password } = teacher;
  const { accessToken } = await teacher.call('signIn', { body: { email, password } });
  file = { key: fileKey, bytes: pdf.length };
  transfer = {
    url: `${server.url}/materials/${id}/file`,
    headers: { authorization: `Bearer ${accessToken}` },
    signal: new AbortController().signal,
    onProgress() {},
  };
});

afterAll(() => server.close());

function sinkWith(start: Uint8Array) {
  const pieces = [start];
  const sink = {
    size: start.length,
    async append(bytes: Uint8Array) {
      pieces.push(bytes);
      sink.size += bytes.length;
    },
    content: () => Buffer.concat(pieces),
  };
  return sink;
}

function cutAfter(reply: Response, bytes: number) {
  const cut = new TransformStream({
    transform(chunk, stream) {
      if (bytes <= 0) return stream.error(new Error('Connection reset'));
      stream.enqueue(chunk.subarray(0, bytes));
      bytes -= chunk.length;
    },
  });
  return new Response(reply.body!.pipeThrough(cut), reply);
}

const networks = {
  plain: fetch,
  dropsRange: (url, { headers: { range, ...headers }, signal }) => fetch(url, { headers, signal }),
  signInPage: async () => new Response('<html>Sign in to School Wi-Fi</html>'),
  blockPage: async () => new Response('<html>Blocked</html>', { status: 403 }),
};

test('whatever the network does, only the right bytes are kept, and the file ends whole', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...Object.keys(networks)), fc.nat(4_000_000)), {
        minLength: 3,
        maxLength: 5,
      }),
      async (faults) => {
        const sink = sinkWith(new Uint8Array());
        while (sink.size < file.bytes) {
          const [network, bytes] = faults.shift() ?? ['plain', Infinity];
          onTheWay.mockImplementation(async (...request) =>
            cutAfter(await networks[network](...request), bytes),
          );
          const reply = await fetchRange(transfer, file, sink).catch(() => undefined);
          expect([200, 206, undefined]).toContain(reply?.status);
        }
        expect(sink.content().equals(pdf)).toBe(true);
      },
    ),
    { seed: 16, numRuns: 6 },
  ));

test.each([
  ['plain', 206],
  ['dropsRange', 200],
])('a %s network continues a part', async (network, status) => {
  onTheWay.mockImplementation(networks[network]);
  const sink = sinkWith(pdf.subarray(0, 1_000_001));
  expect(await fetchRange(transfer, file, sink)).toMatchObject({ status });
  expect(sink.content().equals(pdf)).toBe(true);
});

test('nothing is added to the part of another file', async () => {
  onTheWay.mockImplementation(fetch);
  const sink = sinkWith(pdf.subarray(0, 1000));
  const reply = await fetchRange(transfer, { ...file, key: 'older.pdf' }, sink);
  expect([reply.status, sink.size]).toEqual([409, 1000]);
});

test('a body that neither ends nor hears the signal, as on iOS after an early break, is given up', async () => {
  const silence = new AbortController();
  const body = new ReadableStream({ pull: () => silence.abort() }, { highWaterMark: 0 });
  const headers = { 'x-contract-version': '1' };
  onTheWay.mockResolvedValue(new Response(body, { status: 206, headers }));
  const sink = sinkWith(new Uint8Array());
  await expect(fetchRange({ ...transfer, signal: silence.signal }, file, sink)).rejects.toThrow(
    'nothing new',
  );
});
