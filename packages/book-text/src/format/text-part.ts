import { BLOCK_KINDS, type PageStructure, type Style } from '../page/structure';
import { foldedOffsets, type Anchors, type FoldedPage } from '../text/fold';
import { check, isCount, isIntegers } from './read';

export const EMPHASIS = { bold: 1, italic: 2, code: 4 };
/** Type within this many percent of the body's size counts as that size. */
const SAME_SIZE = 4;

/** What ranking needs of a page's styles and blocks, in folded offsets. Empty in version 1. */
export interface FoldedStructure {
  /** `start, end, EMPHASIS bits, size in percent of the body's` wherever type is not the body's. */
  styles: number[];
  /** `start, place in BLOCK_KINDS` of each block that has text. It ends where the next starts. */
  blocks: number[];
}

/** A page's share of the text that search reads. */
export type SearchPage = FoldedPage & FoldedStructure;

const emphasisOf = ({ bold, italic, code }: Style): number =>
  (bold ? EMPHASIS.bold : 0) + (italic ? EMPHASIS.italic : 0) + (code ? EMPHASIS.code : 0);

export function foldStructure(
  page: Omit<PageStructure, 'links'> & { text: string; anchors: Anchors },
  folded: FoldedPage,
  bodySize: number,
): FoldedStructure {
  const offsetOf = foldedOffsets(page.anchors, folded.text.length);
  const styles: number[] = [];
  let open = '';
  // The letters of a formula stress nothing, and do not interrupt a heading.
  for (const style of page.styles.filter(
    ({ math, raised, lowered }) => !(math || raised || lowered),
  )) {
    const percent = Math.round((100 * style.size) / (bodySize || style.size || 1));
    const size = Math.abs(percent - 100) <= SAME_SIZE ? 100 : percent;
    const emphasis = emphasisOf(style);
    const { length } = page.text.slice(style.start, style.end).trimEnd();
    const [start, end] = [offsetOf(style.start), offsetOf(style.start + length)];
    const type = emphasis === 0 && size === 100 ? '' : `${emphasis} ${size}`;
    if (type && type === open) styles[styles.length - 3] = end;
    else if (type) styles.push(start, end, emphasis, size);
    open = type;
  }
  const blocks = page.blocks.flatMap(({ kind, start, end }) =>
    end > start ? [offsetOf(start), BLOCK_KINDS.indexOf(kind)] : [],
  );
  return { styles, blocks };
}

/** Of each `stride` numbers, the first `offsets` are stored as the step from the offset before. */
function recode(list: number[], stride: number, offsets: number, sign: 1 | -1): number[] {
  let last = 0;
  return list.map((value, at) => {
    if (at % stride >= offsets) return value;
    const recoded = value + sign * last;
    last = sign > 0 ? recoded : value;
    return recoded;
  });
}

export function writeSearchPage(page: SearchPage): unknown[] {
  const { text, hyphens, breaks, start, end, hyphenated } = page;
  const [styles, blocks] = [recode(page.styles, 4, 2, -1), recode(page.blocks, 2, 1, -1)];
  return [text, hyphens, breaks, start, end, Number(hyphenated), styles, blocks];
}

export function readSearchPage(fields: unknown[]): SearchPage {
  const [text, hyphens, breaks, start, end, hyphenated, styles = [], blocks = []] = fields;
  check(typeof text === 'string' && isIntegers(hyphens) && isIntegers(breaks), 'text part');
  check(isCount(start, text.length) && isCount(end, text.length), 'text part');
  check(isIntegers(styles) && isIntegers(blocks), 'text part');
  const structure = { styles: recode(styles, 4, 2, 1), blocks: recode(blocks, 2, 1, 1) };
  return { text, hyphens, breaks, start, end, hyphenated: hyphenated === 1, ...structure };
}
