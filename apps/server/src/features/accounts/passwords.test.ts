import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { expect, test } from 'vitest';
import { hashPassword } from './passwords';

test('a burst of passwords leaves worker threads free for pages', async () => {
  let hashed = 0;
  const burst = Array.from({ length: 40 }, () =>
    hashPassword('correct horse').then(() => hashed++),
  );
  await promisify(gzip)('A page');
  // In one queue with the passwords, the page would come after nearly all of them.
  expect(hashed).toBeLessThan(20);
  await Promise.all(burst);
});
