import { edgeAt, runEnd } from '../page/runs';
import { blockText, type Block, type PageStructure } from '../page/structure';
import type { PageContent } from '../page/types';

/** Text as the text view shows it, and where each of its UTF-16 units is in the page's text. */
export interface ShownText {
  text: string;
  /** They never fall. What the page lacks, such as an indent, has the offset of what follows it. */
  offsets: number[];
}

export interface FlowBlock extends Block, ShownText {
  rtl: boolean;
  /** The length of an item's bullet or number with its space, or 0. */
  markerLength: number;
  /** Of an item: how many lists its own is inside. */
  depth: number;
  /** How many times larger its largest type is than the book's body. */
  scale: number;
}

const SPACE = /\s/;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const LETTER = /\p{L}/gu;
const ITEM_MARKER = /^(?:[^\p{L}\p{N}\s]|\(?(?:\p{Nd}{1,3}|\p{L}|[ivx]{2,4})[.)]) (?=\S)/u;
/** The dots that lead to a page number, after the first three. */
const LEADER = /([.·] ?[.·] ?[.·])(?: ?[.·]){3,}/g;
const MAX_INDENT = 24;
/** How far an inner list is set in, in fractions of the page. Less is a longer number, more a column. */
const LIST_INDENT = { min: 0.02, max: 0.12 };

/** `shown` is the page's text from `start`, less some characters, and with spaces for line ends. */
function align(shown: string, source: string, { start, end }: Block): number[] {
  const offsets: number[] = [];
  let at = start;
  for (let index = 0; index < shown.length; index++) {
    const wanted = shown.charAt(index);
    let found = at;
    if (wanted !== ' ') found = source.indexOf(wanted, at);
    else if (!SPACE.test(source.charAt(at))) found = -1;
    const present = found >= 0 && found < end;
    offsets.push(present ? found : Math.min(at, end - 1));
    if (present) at = found + 1;
  }
  return offsets;
}

/** A listing's indents are only in its geometry. */
function indented(page: PageContent, block: Block, text: string): string {
  const lines = text.split('\n');
  let start = block.start;
  const places = page.text
    .slice(block.start, block.end)
    .split('\n')
    .map((line) => {
      const from = start;
      start += line.length + 1;
      const run = page.runs.find((other) => runEnd(other) > from);
      if (!run) return { edge: 0, advance: 0 };
      const advance = (edgeAt(run, Infinity) - edgeAt(run, 0)) / (run.edges.length - 1);
      return { edge: edgeAt(run, from), advance };
    });
  const advance = places.map((place) => place.advance).sort((a, b) => a - b)[places.length >> 1];
  if (!advance || places.length !== lines.length) return text;
  const columns = places.map(({ edge }) => edge / advance);
  const first = Math.min(...columns);
  return lines
    .map((line, row) => {
      const indent = Math.round((columns[row] ?? first) - first);
      return ' '.repeat(Math.min(indent, MAX_INDENT)) + line;
    })
    .join('\n');
}

function shownText(page: PageContent, block: Block): string {
  if (block.kind === 'picture') return '';
  const text = blockText(page, block);
  return block.kind === 'code' ? indented(page, block, text) : text.replace(LEADER, '$1');
}

/** Right-to-left prose is often thick with Latin terms, and seldom the other way round. */
function readsRightToLeft(text: string): boolean {
  const count = text.match(RIGHT_TO_LEFT)?.length ?? 0;
  return count > 0 && count * 4 > (text.match(LETTER)?.length ?? 0);
}

/** Follows the indents of one item after another. Any other block ends the lists. */
function listDepths(): (block: Block, rtl: boolean) => number {
  let open: number[] = [];
  return ({ kind, rect }, rtl) => {
    const edge = rtl ? -rect.x - rect.w : rect.x;
    const outer = open.filter((other) => edge - other > LIST_INDENT.min);
    const inside = edge - (outer.at(-1) ?? edge) < LIST_INDENT.max;
    open = kind === 'item' ? [...(inside ? outer : []), edge] : [];
    return Math.max(0, open.length - 1);
  };
}

/** A page's blocks as the text view shows them. Those of the kind `margin` are for it to leave out. */
export function flowPage(page: PageContent & PageStructure, bodySize: number): FlowBlock[] {
  const depthOf = listDepths();
  return page.blocks.map((block) => {
    const text = shownText(page, block);
    const rtl = block.kind !== 'code' && readsRightToLeft(text);
    const sizes = page.styles
      .filter(({ start, end }) => start < block.end && end > block.start)
      .map(({ size }) => size);
    return {
      ...block,
      text,
      offsets: align(text, page.text, block),
      rtl,
      depth: depthOf(block, rtl),
      markerLength: block.kind === 'item' ? (ITEM_MARKER.exec(text)?.[0].length ?? 0) : 0,
      scale: bodySize > 0 && sizes.length > 0 ? Math.max(...sizes) / bodySize : 1,
    };
  });
}

export const sliceShown = ({ text, offsets }: ShownText, from: number, to?: number): ShownText => ({
  text: text.slice(from, to),
  offsets: offsets.slice(from, to),
});
