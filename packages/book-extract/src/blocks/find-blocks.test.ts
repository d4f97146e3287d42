import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PLAIN } from '../layout/glyph';
import { findBlocks } from './find-blocks';

const SIZE = { width: 600, height: 800 };
const TEXTS = [
  'Green leaves make their sugar from the light',
  'and water around them, as these plants do.',
  'Figure 2: A leaf',
  '1. Fill the beaker',
  '• Leaves',
  'y = 2 x',
  'Roots . . . . . . 12',
  'Oak      tall      old',
  '赤黒木の性質について述べる',
  '7',
];
const step = (count, size) => fc.nat(count).map((steps) => steps * size);

function lineOf({ text, x, y, size, turn, flag }) {
  const face = { ...PLAIN, [flag]: true };
  return [...text].flatMap((letter, at) => {
    const left = x + (at * size) / 2;
    const box = { left, right: left + size / 2, top: y, bottom: y + 1.1 * size };
    const space = text[at - 1] === ' ' ? 'drawn' : 'none';
    return letter === ' ' ? [] : { ...box, text: letter, turn, space, face };
  });
}

const line = fc
  .record({
    text: fc.constantFrom(...TEXTS),
    x: step(4, 70),
    y: step(64, 12),
    size: fc.constantFrom(10, 10, 10, 7, 16),
    turn: fc.constantFrom(0, 0, 0, 0, 0, 1),
    flag: fc.constantFrom('plain', 'plain', 'bold', 'code', 'math'),
  })
  .map(lineOf);
const drawing = fc
  .tuple(step(8, 50), step(16, 50), step(6, 50), step(6, 50), fc.boolean())
  .map(([left, top, w, h, plain]) => ({ left, top, right: left + w, bottom: top + h, plain }));

test('every line is in exactly one block, and every block has a place', () => {
  const lines = fc.array(line, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(lines, fc.array(drawing), (all, drawings) => {
      const blocks = findBlocks(all, drawings, SIZE);
      const places = blocks.flatMap((block) => block.lines).map((one) => all.indexOf(one));
      expect(places.sort((a, b) => a - b)).toEqual([...all.keys()]);
      for (const { box } of blocks)
        expect(box.right - box.left + box.bottom - box.top).toBeGreaterThan(0);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a plot of 50,000 dots is one picture, and leaves the text under it alone', () => {
  const dots = Array.from({ length: 50_000 }, (_none, at) => {
    const [left, top] = [100 + (at % 250) * 1.5, 100 + Math.floor(at / 250) * 1.5];
    return { left, top, right: left + 0.5, bottom: top + 0.5, plain: true };
  });
  const text = lineOf({ text: TEXTS[0], x: 100, y: 500, size: 10, turn: 0, flag: 'plain' });
  expect(findBlocks([text], dots, SIZE).map(({ kind }) => kind)).toEqual(['picture', 'paragraph']);
});
