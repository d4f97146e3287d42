import { readPage, writePack, type IndexContent, type Picture } from '@textbook/book-text';
import { setImmediate as turn } from 'node:timers/promises';
import { DEFAULT_LIMITS, MAX_FAILED_PAGES } from '../limits';
import { PdfRefusal } from '../refusal';
import type { PdfWorker } from '../workers/pdf-worker';
import type { Cut } from './draw';

/** What the packs of a book hold so far. */
export interface PackProgress {
  lastPage: number;
  bytes: number;
}

/** The pictures of the pages after the pack before, up to `lastPage`. */
export interface Pack {
  content: Uint8Array;
  lastPage: number;
  /** Whether no pack follows: the book has no more pictures, or the rest are given up. */
  final: boolean;
}

/** What all of a book's pictures may take, for each of its pages, short of being unreadable. */
export const PICTURE_BYTES_PER_PAGE = 30_000;
/** Room for the packs' lists, and for the last picture to run over. */
const USABLE_SHARE = 0.97;
/** A restart, or a broken download, loses at most one pack. */
const MAX_PACK_BYTES = 2_000_000;
const MAX_PACK_PAGES = 100;
/** Other books wait while one is cut. */
const MAX_PACK_MS = 300_000;
/** The budget of the longest book. A small file can show one dense picture on every page. */
const MAX_BOOK_BYTES = DEFAULT_LIMITS.pages * PICTURE_BYTES_PER_PAGE;
/** A picture's allowance goes by its area, as a share of the page, plus this much. */
const MIN_WEIGHT = 0.01;

type Wanted = Omit<Cut, 'allowance'>;

const weightOf = ({ rect }: Wanted): number => rect.w * rect.h + MIN_WEIGHT;
const weightOfAll = (cuts: Wanted[]): number => cuts.reduce((sum, cut) => sum + weightOf(cut), 0);

/** The picture blocks of each page after `lastPage` that has any. */
async function picturesAfter(
  index: IndexContent,
  lastPage: number,
): Promise<Map<number, Wanted[]>> {
  const wanted = new Map<number, Wanted[]>();
  for (const [at, size] of index.sizes.entries()) {
    const row = index.pages[at];
    if (at < lastPage || !row) continue;
    const pictures = readPage(row, size).blocks.filter(({ kind }) => kind === 'picture');
    const cuts = pictures.map(({ rect, start, end }) => ({ rect, hasText: end > start }));
    if (cuts.length > 0) wanted.set(at + 1, cuts);
    // This runs on the server's event loop.
    if (at % 50 === 0) await turn();
  }
  return wanted;
}

/** The next pack of a book, if it needs one. A page that crashes its worker is left out. */
export async function cutPack(
  index: IndexContent,
  before: PackProgress,
  worker: PdfWorker,
): Promise<Pack | undefined> {
  const wanted = await picturesAfter(index, before.lastPage);
  if (wanted.size === 0) return undefined;
  const budget = index.sizes.length * PICTURE_BYTES_PER_PAGE * USABLE_SHARE - before.bytes;
  let weightLeft = weightOfAll([...wanted.values()].flat());
  const pictures: Picture[] = [];
  let [bytes, pages, failed, lastPage] = [0, 0, 0, 0];
  const deadline = performance.now() + MAX_PACK_MS;
  const givenUp = (): boolean =>
    failed > MAX_FAILED_PAGES || before.bytes + bytes >= MAX_BOOK_BYTES;

  for (const [page, blocks] of wanted) {
    const size = index.sizes[page - 1];
    if (!size || bytes >= MAX_PACK_BYTES || pages === MAX_PACK_PAGES) break;
    const rate = Math.max(budget - bytes, 1) / weightLeft;
    const cuts = blocks.map((block) => ({ ...block, allowance: weightOf(block) * rate }));
    const images = await worker.run('pictures', page, size, cuts).catch((error: unknown) => {
      if (!(error instanceof PdfRefusal)) throw error;
      failed++;
      return [];
    });
    for (const [at, { rect }] of blocks.entries()) {
      const image = images[at];
      if (image) pictures.push({ page, rect, image });
      bytes += image?.length ?? 0;
    }
    weightLeft -= weightOfAll(blocks);
    lastPage = page;
    pages++;
    // Failures in a row are counted within one pack, however long they take.
    if (givenUp() || (images.length > 0 && performance.now() > deadline)) break;
  }
  return { content: writePack(pictures), lastPage, final: pages === wanted.size || givenUp() };
}
