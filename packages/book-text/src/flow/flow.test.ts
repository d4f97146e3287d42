import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  flowedPage,
  flowPage,
  offsetAt,
  rangeRects,
  rangesIn,
  rangeText,
  spansOf,
  toFlowed,
  wordAt,
  type BlockKind,
} from '..';
import { pageText, seeded } from '../testing/arbitraries';
import { typeset } from '../testing/books';
import { clusterStart } from '../text/characters';

const plain = { size: 10, bold: false, italic: false, code: false, math: false };
const face = { ...plain, raised: false, lowered: false };

function pageOf(texts: string[], kind: BlockKind = 'paragraph', turn = 0) {
  const page = typeset(texts.join('\n'), turn);
  let start = 0;
  const blocks = texts.map(({ length }) => {
    const block = { kind, start, end: start + length, rect: { x: 0, y: 0, w: 1, h: 1 } };
    start += length + 1;
    return block;
  });
  return { ...page, blocks, styles: [{ ...face, start: 0, end: page.text.length }], links: [] };
}

const flowOf = (text: string, kind?: BlockKind) => flowPage(pageOf([text], kind), 10)[0]!;

/** Sets a page's blocks on a screen, `columns` characters to the line, from either side. */
function onScreen(page: ReturnType<typeof pageOf>, columns: number, advance: number) {
  let row = 0;
  const placed = flowPage(page, 10).map((block) => {
    const boxes = block.offsets.map((_, index) => {
      const top = 30 * (row + Math.floor(index / columns));
      const from = 500 + advance * (index % columns);
      return { from, to: from + advance, top, bottom: top + 20 };
    });
    row += Math.ceil(boxes.length / columns);
    return { ...block, boxes };
  });
  const units = placed.flatMap(({ text, offsets, boxes }) =>
    boxes.map((box, index) => ({ ...box, unit: text[index]!, offset: offsets[index]! })),
  );
  return { placed, units, flowed: flowedPage(page.text, placed) };
}

const letters = (text: string) => text.replace(/[-\s]/g, '');

const anyPage = fc
  .tuple(
    fc.array(pageText, { minLength: 1, maxLength: 3 }),
    fc.constantFrom<BlockKind>('paragraph', 'item', 'code'),
    fc.nat(3),
  )
  .map((parts) => pageOf(...parts));

test('words selected in the text view are the same words on the page, and again in the text view', () => {
  const screen = fc.tuple(fc.integer({ min: 3, max: 40 }), fc.constantFrom(10, -10));
  fc.assert(
    fc.property(anyPage, screen, fc.nat(), fc.nat(), (page, setting, one, other) => {
      const { placed, units, flowed } = onScreen(page, ...setting);
      const starts = units.filter(
        ({ unit, offset }) => letters(unit) && clusterStart(page.text, offset) === offset,
      );
      fc.pre(starts.length > 1);
      const [first, last] = [one, other]
        .map((pick) => starts[pick % starts.length]!)
        .sort((a, b) => a.offset - b.offset);
      const [start, end] = [first!, last!].map(({ from, to, top }) =>
        offsetAt(flowed, toFlowed({ x: from + (to - from) / 10, y: top + 10 })),
      );
      const range = { start: start!, end: end! };
      const dragged = units.slice(units.indexOf(first!), units.indexOf(last!));
      const words = letters(dragged.map(({ unit }) => unit).join(''));
      expect(letters(rangeText(page, range))).toBe(words);

      const rects = rangeRects(page, range);
      const ranges = rangesIn(page, rects);
      expect(ranges.flatMap((found) => rangeRects(page, found))).toEqual(rects);
      const spans = placed.flatMap((block) => spansOf(block, page.styles, ranges));
      const marked = spans.filter(({ layers }) => layers.length > 0);
      expect(letters(marked.map(({ text }) => text).join(''))).toBe(words);
      expect(spans.map(({ text }) => text).join('')).toBe(placed.map(({ text }) => text).join(''));
    }),
    seeded,
  );
});

test('every letter of a page is shown once, in order, and leads back to itself', () => {
  fc.assert(
    fc.property(anyPage, (page) => {
      const blocks = flowPage(page, 10);
      const shown = blocks.flatMap(({ offsets, text }) =>
        offsets.filter((_, index) => letters(text[index]!)),
      );
      const printed = page.text.split('').flatMap((unit, at) => (letters(unit) ? at : []));
      expect(shown).toEqual(printed);
    }),
    seeded,
  );
});

test('a long press takes a mended word whole', () => {
  const page = pageOf(['Green photo-\nsynthesis works']);
  const { flowed, placed } = onScreen(page, 40, 10);
  expect(placed[0]!.text).toBe('Green photosynthesis works');
  const word = wordAt(flowed, toFlowed({ x: 575, y: 10 }))!;
  expect(rangeText(page, word)).toBe('photosynthesis');
  expect(rangeRects(page, word)).toHaveLength(2);
});

test('a rectangle that another program drew takes the letters whose middles it covers', () => {
  const page = pageOf(['one two\nsix ten']);
  const ranges = rangesIn(page, [{ x: 0.093, y: 0.06, w: 0.1, h: 0.04 }]);
  expect(ranges.map((range) => rangeText(page, range))).toEqual(['two', 'ten']);
});

test('code gets its indents back', () => {
  const page = pageOf(['if x:\nreturn 1\nend'], 'code');
  page.runs[1]!.edges = page.runs[1]!.edges.map((edge) => edge + 4 * 32);
  const [block] = flowPage(page, 10);
  expect(block!.text).toBe('if x:\n    return 1\nend');
  expect(page.text[block!.offsets[block!.text.indexOf('return')]!]).toBe('r');
});

test('the space after code type is an ordinary one', () => {
  const styles = [
    { ...face, code: true, start: 0, end: 6 },
    { ...face, start: 6, end: 11 },
  ];
  const spans = spansOf(flowOf('ls -l lists'), styles, []);
  expect(spans.map(({ text, style }) => [text, style?.code])).toEqual([
    ['ls -l', true],
    [' ', undefined],
    ['lists', false],
  ]);
});

test('items hang from their marker, and lose most of their dot leaders', () => {
  const markers = ['• Leaf', '12. Leaf', '(b) Leaf', 'iv) Leaf', 'A leaf'].map((text) =>
    text.slice(0, flowOf(text, 'item').markerLength),
  );
  expect(markers).toEqual(['• ', '12. ', '(b) ', 'iv) ', '']);
  const entry = flowOf('Cells . . . . . . . . 12', 'item');
  expect(entry.text).toBe('Cells . . . 12');
  expect(entry.offsets.slice(-2)).toEqual([22, 23]);
});

test('an inner list is set in, and a list that goes on in the next column is not', () => {
  const edges = [0.108, 0.1, 0.14, 0.18, 0.14, 0.1, 0.55];
  const page = pageOf(
    edges.map(() => '• Leaf'),
    'item',
  );
  page.blocks.forEach((block, at) => (block.rect.x = edges[at]!));
  expect(flowPage(page, 10).map(({ depth }) => depth)).toEqual([0, 0, 1, 2, 1, 0, 0]);
});

test('a block reads from the right by its letters, not by its first word', () => {
  expect(flowOf('LSTM – ذاكرة طويلة').rtl).toBe(true);
  expect(flowOf('The Hebrew word שלום means peace').rtl).toBe(false);
});
