import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openPack, writePack } from './pictures';
import { IndexFormatError } from './read';

const fraction = fc.integer({ min: 0, max: 1024 }).map((units) => units / 1024);
const pictures = fc.uniqueArray(
  fc.record({
    page: fc.integer({ min: 1, max: 5 }),
    rect: fc.record({ x: fraction, y: fraction, w: fraction, h: fraction }),
    image: fc.uint8Array({ minLength: 1 }),
  }),
  { selector: ({ page, rect }) => JSON.stringify([page, rect]) },
);
const open = (pack: Uint8Array, bytes = pack.length) =>
  openPack(async (start, end) => pack.subarray(start, end), bytes);

test('a pack gives each image for its own place, and for no other', () =>
  fc.assert(
    fc.asyncProperty(pictures, async (written) => {
      const pack = await open(writePack(written));
      for (const { page, rect, image } of written) {
        expect(await pack(page, rect)).toEqual(image);
        expect(await pack(page + 5, rect)).toBeUndefined();
      }
    }),
    { seed: 1 },
  ));

test('a pack that is cut short, or a web page in its place, is refused', async () => {
  const rect = { x: 0, y: 0, w: 1, h: 1 };
  const pack = writePack([{ page: 1, rect, image: new Uint8Array(9) }]);
  for (const bad of [pack.subarray(0, -1), pack.subarray(0, 6), Buffer.from('<!doctype html>')])
    await expect(open(bad)).rejects.toThrow(IndexFormatError);
});
