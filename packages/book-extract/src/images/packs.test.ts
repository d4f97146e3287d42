import { indexPage } from '@textbook/book-text';
import { afterEach, expect, test, vi } from 'vitest';
import { PdfRefusal } from '../refusal';
import { cutPack } from './packs';

const size = { width: 600, height: 800 };
const picture = { kind: 'picture', start: 0, end: 0, rect: { x: 0, y: 0, w: 1, h: 1 } };
const page = indexPage({ text: '', runs: [], blocks: [picture] });
const index = { sizes: Array(50).fill(size), pages: Array(50).fill(page) };
const START = { lastPage: 0, bytes: 0 };

const cut = (draw, before = START) =>
  cutPack(index, before, { run: async (_task, number) => [draw(number)] });

function hang(): never {
  throw new PdfRefusal('damaged');
}

afterEach(() => vi.useRealTimers());

test('a page that defeats its worker is left out, and a book of them is given up', async () => {
  const one = await cut((number) => (number === 1 ? hang() : new Uint8Array(1)));
  expect(one).toMatchObject({ lastPage: 50, final: true });
  expect(await cut(hang)).toMatchObject({ lastPage: 5, final: true });
});

test('a book that is slow to draw makes way for others', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const pack = await cut(() => {
    vi.advanceTimersByTime(120_000);
    return new Uint8Array(1);
  });
  expect(pack).toMatchObject({ lastPage: 3, final: false });
});

test('a small file cannot fill the disk with pictures', async () => {
  const pack = await cut(() => new Uint8Array(400_000), { lastPage: 10, bytes: 299_500_000 });
  expect(pack).toMatchObject({ lastPage: 12, final: true });
});
