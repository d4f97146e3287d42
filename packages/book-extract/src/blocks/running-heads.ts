import type { Block, PageContent } from '@textbook/book-text';
import { PAGE_NUMBER } from './labels';
import { MARGIN } from './margins';

/** A running head comes again within this many pages. */
const REACH = 4;
const MAX_LENGTH = 200;
/** As a share of the page's height. */
const SAME_PLACE = 0.006;
/** A head may have this many blocks between it and the page's edge. */
const MAX_OUTSIDE = 1;
/** A logo lies within this share of the page from its edge. */
const LOGO_MARGIN = 0.13;

interface Page extends PageContent {
  blocks: readonly Block[];
}

interface Candidate {
  block: Block;
  /** Its letters. For a picture, also its place. */
  words: string;
  numbers: string[];
}

const areLevel = ({ rect: a }: Block, { rect: b }: Block): boolean =>
  Math.abs(a.y - b.y) < SAME_PLACE && Math.abs(a.h - b.h) < SAME_PLACE;

/** Only its page number changes, where exercises that are worded alike differ in more. */
const repeats = (one: Candidate, other: Candidate): boolean =>
  one.words === other.words &&
  one.numbers.filter((number) => !other.numbers.includes(number)).length <= 1;

function candidatesOf({ text, blocks }: Page): Candidate[] {
  const inner = blocks.filter(({ kind }) => kind !== 'margin').map(({ rect }) => rect);
  return blocks.flatMap((block) => {
    const { kind, start, end, rect } = block;
    const [top, bottom] = [rect.y, rect.y + rect.h];
    const atTop = bottom < MARGIN && inner.filter(({ y, h }) => y + h < top).length <= MAX_OUTSIDE;
    const atFoot = top > 1 - MARGIN && inner.filter(({ y }) => y > bottom).length <= MAX_OUTSIDE;
    if (!(atTop || atFoot) || end - start > MAX_LENGTH) return [];
    const own = text.slice(start, end);
    const [words, numbers] = [own.replace(/\P{L}+/gu, ''), own.match(/\p{Nd}+/gu) ?? []];
    if (kind !== 'picture') return { block, words, numbers };
    const mayBeLogo = bottom < LOGO_MARGIN || top > 1 - LOGO_MARGIN;
    return mayBeLogo ? { block, words: [words, rect.x, rect.w].join(), numbers } : [];
  });
}

/** The blocks at the edges of pages that nearby pages repeat, and those in the same place as many. */
export function findRunningHeads(pages: Page[]): Set<Block> {
  const candidates = pages.map(candidatesOf);
  const placed = candidates.flatMap((own, page) => {
    const before = candidates.slice(Math.max(0, page - REACH), page);
    const nearby = [...before, ...candidates.slice(page + 1, page + 1 + REACH)].flat();
    return own.map((one) => ({
      ...one,
      level: nearby.filter(({ block }) => areLevel(block, one.block)),
    }));
  });
  const enough = pages.length > 2 ? 2 : 1;
  const repeated = placed.filter(
    (one) =>
      one.block.kind === 'margin' ||
      (one.words !== '' && one.level.filter((other) => repeats(one, other)).length >= enough),
  );
  const sure = new Set(repeated.map(({ block }) => block));
  // A short section's title is the head of only one page.
  const alike = placed.filter(({ block, level }) => {
    if (block.kind === 'picture') return false;
    const heads = level.filter((other) => sure.has(other.block)).length;
    return heads >= 2 && heads > level.length / 2;
  });
  return new Set([...sure, ...alike.map(({ block }) => block)]);
}

/**
 * The numbers at the edges of pages that nothing shows to be page numbers, such as an answer or a
 * chapter's number. A page number counts on from a nearby page's, or is the page's label or position.
 */
export function findLoneNumbers(pages: Page[], labels: readonly string[]): Set<Block> {
  const candidates = pages.map(candidatesOf);
  const lone = pages.flatMap(({ text }, page) =>
    (candidates[page] ?? []).filter(({ block, numbers: [digits] }) => {
      const own = text.slice(block.start, block.end);
      if (!PAGE_NUMBER.test(own) || (digits ?? own) === labels[page]) return false;
      const value = Number(digits);
      const first = Math.max(0, page - REACH);
      const agrees = (other: Candidate, step: number): boolean => {
        const level = areLevel(block, other.block);
        // Roman numerals, and the digits of other scripts, go by their place alone.
        if (Number.isNaN(value)) return level;
        return other.numbers.some((at) => +at === value + step || (level && +at === value));
      };
      const confirmed = candidates
        .slice(first, page + 1 + REACH)
        .some(
          (others, at) =>
            first + at !== page && others.some((other) => agrees(other, first + at - page)),
        );
      return !confirmed && value !== page + 1;
    }),
  );
  return new Set(lone.map(({ block }) => block));
}
