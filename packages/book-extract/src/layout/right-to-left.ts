import { middleOf, type Glyph, type Line, type Space } from './glyph';
import { spaceByGap } from './spaces';

export const RIGHT_TO_LEFT = /(?=\p{L})[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;
const BRACKETS = ['()', '[]', '{}', '«»'];

/** R and L are letters of each direction, D is a digit, B a bracket; S may stand inside a number. */
function kindOf({ text }: Glyph): string {
  if (RIGHT_TO_LEFT.test(text)) return 'R';
  if (/\p{L}/u.test(text)) return 'L';
  if (/\p{N}/u.test(text)) return 'D';
  if (BRACKETS.some((pair) => pair.includes(text))) return 'B';
  return /[.,:/٫٬]/.test(text) ? 'S' : '-';
}

/** In a line that runs one way, the stretches that run the other way; `_` is a space. */
const WITHIN_RIGHT_TO_LEFT = /D*L(?:[^RB]*(?:[LD]|B[^RB]*B))*|D+(?:SD+)*/g;
const WITHIN_LEFT_TO_RIGHT = /R(?:[^L]*R)?/g;

/** A glyph, or the space between two. */
type Item = Glyph | Space;

const isGlyph = (item: Item | undefined): item is Glyph => typeof item === 'object';

const kindsOf = (items: Item[]): string =>
  items.map((item) => (isGlyph(item) ? kindOf(item) : '_')).join('');

function fromTheLeft(line: Line): Item[] {
  const drawnAt = new Map(line.map((glyph, index) => [glyph, index]));
  const sorted = line.toSorted((a, b) => middleOf(a) - middleOf(b));
  return sorted.flatMap((glyph, index) => {
    const left = sorted[index - 1];
    if (!left) return [glyph];
    // A tail can reach across a space, so the gap decides only where PDFium had the two apart.
    const step = (drawnAt.get(glyph) ?? 0) - (drawnAt.get(left) ?? 0);
    const later = step === 1 ? glyph : step === -1 ? left : undefined;
    const space = later?.space ?? spaceByGap(left, glyph);
    return space === 'none' ? [glyph] : [space, glyph];
  });
}

/** Applies `inner` to each stretch that the pattern finds, and `outer` to those between. */
function mapStretches(
  items: Item[],
  pattern: RegExp,
  inner: (stretch: Item[]) => Item[],
  outer: (stretch: Item[]) => Item[],
): Item[][] {
  const stretches: Item[][] = [];
  let done = 0;
  for (const { 0: found, index } of kindsOf(items).matchAll(pattern)) {
    stretches.push(outer(items.slice(done, index)));
    done = index + found.length;
    stretches.push(inner(items.slice(index, done)));
  }
  return [...stretches, outer(items.slice(done))];
}

const asDrawn = (items: Item[]): Item[] => items;
const reversed = (items: Item[]): Item[] =>
  items.map((item) => (isGlyph(item) ? { ...item, leftwards: true } : item)).reverse();
const readLeftwards = (items: Item[]): Item[] =>
  mapStretches(items, WITHIN_RIGHT_TO_LEFT, asDrawn, reversed).reverse().flat();
const readRightwards = (items: Item[]): Item[] =>
  mapStretches(items, WITHIN_LEFT_TO_RIGHT, readLeftwards, asDrawn).flat();

/**
 * Files differ on whether a mirrored bracket is named by its look or its meaning. Spacing tells, or
 * between two scripts the brackets that are still `open`.
 */
function bracketFor(
  { text, leftwards }: Glyph,
  open: Set<string>,
  before?: Item,
  after?: Item,
): string {
  const pair = BRACKETS.find((brackets) => brackets.includes(text));
  if (!pair) return text;
  const [next = '', last = ''] = [after, before].map((item) =>
    isGlyph(item) ? kindOf(item).replace(/[^RLD]/, '') : '',
  );
  let opens = /RL|LR/.test(next + last) ? !open.has(pair) : text === pair[0];
  // In a formula a bracket may stand before a sign, as in "f(-1)".
  const isSpaced = leftwards || !isGlyph(next ? before : after);
  if (!next !== !last && isSpaced) opens = next !== '';
  if (open.has(pair) && (!isGlyph(after) || kindOf(after) === 'S')) opens = false;
  if (opens) open.add(pair);
  else open.delete(pair);
  return pair.charAt(opens ? 0 : 1);
}

function isMostlyRightToLeft(glyphs: Glyph[]): boolean {
  const kinds = glyphs.map(kindOf);
  return kinds.filter((kind) => kind === 'R').length > kinds.filter((kind) => kind === 'L').length;
}

/** Puts each line with Arabic or Hebrew in it into reading order, going by where its glyphs are. */
export function intoReadingOrder(lines: Line[]): Line[] {
  let pageRunsLeft: boolean | undefined;
  return lines.map((line) => {
    if (!line.some(({ text }) => text.charCodeAt(0) >= 0x590 && RIGHT_TO_LEFT.test(text)))
      return line;
    pageRunsLeft ??= isMostlyRightToLeft(lines.flat());
    const read = pageRunsLeft || isMostlyRightToLeft(line) ? readLeftwards : readRightwards;
    const open = new Set<string>();
    return read(fromTheLeft(line)).flatMap((item, index, items) => {
      if (!isGlyph(item)) return [];
      const [before, after] = [items[index - 1], items[index + 1]];
      return {
        ...item,
        text: bracketFor(item, open, before, after),
        space: typeof before === 'string' ? before : 'none',
      };
    });
  });
}
