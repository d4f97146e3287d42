import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { s3Store } from './s3Store';
import { openScratch } from './scratch';

/** A store that answers uploads with these statuses, which a real one cannot be made to do. */
async function storeAnswering(statuses) {
  const received = [];
  const server = createServer(async (request, response) => {
    if (request.method === 'PUT') {
      response.statusCode = statuses[received.length];
      received.push(await text(request));
    }
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const folder = await mkdtemp(join(tmpdir(), 'textbook-scratch-'));
  onTestFinished(() => (server.close(), rm(folder, { recursive: true })));

  const endpoint = `http://127.0.0.1:${server.address().port}`;
  const settings = { endpoint, bucket: 'books', accessKeyId: 'id', secretAccessKey: 'key' };
  const files = await s3Store(settings, await openScratch(folder));
  return { received, upload: () => files.create('a.pdf', (path) => writeFile(path, 'abc')) };
}

test('an upload is sent again, whole, when the store asks for that', async () => {
  const { received, upload } = await storeAnswering([500, 503, 200]);
  await upload();
  expect(received).toEqual(['abc', 'abc', 'abc']);
});

test.each([
  ['unavailable', [500, 500, 500]],
  ['serverFull', [507]],
])('a store that keeps failing is reported as %s', async (code, statuses) => {
  const { received, upload } = await storeAnswering(statuses);
  await expect(upload()).rejects.toMatchObject({ code });
  expect(received).toHaveLength(statuses.length);
});
