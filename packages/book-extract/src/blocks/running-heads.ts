import type { Block, PageContent } from '@textbook/book-text';
import { MARGIN } from './margins';

/** A running head comes again within this many pages. */
const REACH = 4;
const MAX_LENGTH = 200;
/** As a share of the page's height. */
const SAME_PLACE = 0.006;
/** How many blocks at each end of a page are looked at. */
const DEPTH = 3;

interface Page extends PageContent {
  blocks: readonly Block[];
}

interface Candidate {
  block: Block;
  /** Its text without the numbers, which change from page to page. */
  words: string;
}

const areLevel = ({ rect: a }: Block, { rect: b }: Block): boolean =>
  Math.abs(a.y - b.y) < SAME_PLACE && Math.abs(a.h - b.h) < SAME_PLACE;

function candidatesOf({ text, blocks }: Page): Candidate[] {
  const inner = blocks.filter(({ kind }) => kind !== 'margin');
  return blocks.flatMap((block) => {
    const { y, h } = block.rect;
    const beyond = (isOuter: (other: Block) => boolean): number => inner.filter(isOuter).length;
    const atTop = y + h < MARGIN && beyond(({ rect }) => rect.y + rect.h < y) < DEPTH - 1;
    const atFoot = y > 1 - MARGIN && beyond(({ rect }) => rect.y > y + h) < DEPTH - 1;
    if (!(atTop || atFoot) || block.end - block.start > MAX_LENGTH) return [];
    const words = text.slice(block.start, block.end).replace(/[\p{Nd}\s]+/gu, '');
    return block.end > block.start ? { block, words } : [];
  });
}

/** The blocks at the edges of pages that nearby pages repeat, and those in the same place as many. */
export function findRunningHeads(pages: Page[]): Set<Block> {
  const candidates = pages.map(candidatesOf);
  const nearby = (page: number): Candidate[] =>
    candidates
      .slice(Math.max(0, page - REACH), page + REACH + 1)
      .flatMap((some, at) => (at === Math.min(page, REACH) ? [] : some));
  const heads = new Set<Block>();
  candidates.forEach((own, page) => {
    const others = nearby(page);
    for (const { block, words } of own) {
      const level = others.filter((other) => areLevel(other.block, block));
      const repeats = level.filter((other) => other.words === words).length;
      if (
        block.kind === 'margin' ||
        (block.kind !== 'picture' && repeats >= Math.min(2, pages.length - 1) && repeats > 0)
      )
        heads.add(block);
    }
  });
  // A short section's title is the head of only one page.
  return new Set(
    candidates.flatMap((own, page) => {
      const others = nearby(page).map(({ block }) => block);
      return own
        .map(({ block }) => block)
        .filter((block) => {
          const level = others.filter((other) => areLevel(other, block));
          const running = level.filter((other) => heads.has(other)).length;
          return heads.has(block) || (running >= 2 && running > level.length / 2);
        });
    }),
  );
}
