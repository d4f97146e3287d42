import type { Rect } from '../page/types';
import { check } from './read';
import { RECT_UNITS } from './structure';

/** A picture block as it was cut from its page. */
export interface Picture {
  page: number;
  rect: Rect;
  /** WebP. */
  image: Uint8Array;
}

/** Where an image lies in its pack. `end` is not part of it. */
interface PictureSpan {
  start: number;
  end: number;
}

export type ReadBytes = (start: number, end: number) => Promise<Uint8Array>;

const NUMBER_BYTES = 4;
/** Its page, the four numbers of its rectangle, and the length of its image. */
const ENTRY_LENGTH = 6;
const MAX_PICTURES = 1_000_000;

/** A picture goes by its place, so one that was cut for another index is never shown for a block. */
const placeOf = (page: number, { x, y, w, h }: Rect): number[] => [
  page,
  ...[x, y, w, h].map((fraction) => Math.round(fraction * RECT_UNITS)),
];

export function writePack(pictures: readonly Picture[]): Uint8Array {
  const entries = pictures.flatMap(({ page, rect, image }) => [
    ...placeOf(page, rect),
    image.length,
  ]);
  const numbers = [pictures.length, ...entries];
  let end = numbers.length * NUMBER_BYTES;
  const pack = new Uint8Array(pictures.reduce((sum, { image }) => sum + image.length, end));
  const view = new DataView(pack.buffer);
  numbers.forEach((number, at) => view.setUint32(at * NUMBER_BYTES, number));
  for (const { image } of pictures) {
    pack.set(image, end);
    end += image.length;
  }
  return pack;
}

async function readNumbers(read: ReadBytes, first: number, length: number): Promise<number[]> {
  const bytes = await read(first * NUMBER_BYTES, (first + length) * NUMBER_BYTES);
  check(bytes.length === length * NUMBER_BYTES, 'pack of pictures');
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return Array.from({ length }, (_none, at) => view.getUint32(at * NUMBER_BYTES));
}

/** Gives a block's image, or nothing if the pack has none for it. */
export type PicturePack = (page: number, rect: Rect) => Promise<Uint8Array | undefined>;

/** Reads only the pack's list. Rejects with `IndexFormatError` if it does not add up to `bytes`. */
export async function openPack(read: ReadBytes, bytes: number): Promise<PicturePack> {
  const [count = 0] = await readNumbers(read, 0, 1);
  check(count <= MAX_PICTURES, 'pack of pictures');
  const entries = await readNumbers(read, 1, count * ENTRY_LENGTH);
  const spans = new Map<string, PictureSpan>();
  const pages = new Map<number | undefined, PictureSpan>();
  let end = (1 + entries.length) * NUMBER_BYTES;
  for (let at = 0; at < entries.length; at += ENTRY_LENGTH) {
    const entry = entries.slice(at, at + ENTRY_LENGTH);
    const length = entry.pop() ?? 0;
    const span = { start: end, end: (end += length) };
    spans.set(entry.join(), span);
    pages.set(entry[0], { start: pages.get(entry[0])?.start ?? span.start, end });
  }
  check(end === bytes, 'pack of pictures');

  // A page's pictures are wanted together. One read costs less, and lets them show in one frame.
  const reading = new Map<number, Promise<Uint8Array>>();
  return async (page, rect) => {
    const [span, whole] = [spans.get(placeOf(page, rect).join()), pages.get(page)];
    if (!span || !whole) return undefined;
    const images =
      reading.get(page) ?? read(whole.start, whole.end).finally(() => reading.delete(page));
    reading.set(page, images);
    return (await images).subarray(span.start - whole.start, span.end - whole.start);
  };
}
