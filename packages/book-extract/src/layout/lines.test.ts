import { findInText, rangeRects } from '@textbook/book-text';
import { expect, test } from 'vitest';
import { around, PLAIN } from './glyph';
import { intoLines } from './lines';
import { pageContent } from './page-content';

/** Glyphs from left to right, whatever their script. A space is only a gap. */
function row(text, { x = 100, y = 100, size = 10, tracking = 0 } = {}) {
  return [...text].flatMap((character, at) => {
    const left = x + at * (size / 2 + tracking);
    const space = text[at - 1] === ' ' || tracking ? 'guessed' : 'none';
    const box = { left, right: left + size / 2, top: y, bottom: y + size };
    return character === ' ' ? [] : { text: character, turn: 0, space, ...box };
  });
}

const visual = (text) => [...text].reverse().join('');
const SIZE = { width: 512, height: 512 };
const pageOf = (...rows) =>
  pageContent(
    [
      {
        kind: 'paragraph',
        lines: intoLines(rows.flat().map((glyph) => ({ ...glyph, face: PLAIN }))),
        box: around(rows.flat()),
      },
    ],
    SIZE,
  );

test.each([
  [visual('שלום עולם'), 'שלום עולם'],
  [`.${visual('خلية')} 3.14 ${visual('في')} 25`, '25 في 3.14 خلية.'],
  [
    `${visual('השמים')} (Calvin cycle) ${visual('את הארץ הזאת')}`,
    'את הארץ הזאת (Calvin cycle) השמים',
  ],
  [`The word ${visual('שלום עולם')} means hello`, 'The word שלום עולם means hello'],
])('a line with right-to-left text is put in reading order: %#', (drawn, read) => {
  expect(pageOf(row(drawn)).text).toBe(read);
});

test('the first word of a right-to-left line is marked at its right', () => {
  const page = pageOf(row(visual('שלום עולם')));
  const [{ x, w }] = rangeRects(page, findInText(page.text, 'שלום')[0]);
  expect([x * 512, w * 512]).toEqual([125, 20]);
});

test('spread letters are found as a word', () => {
  const { text } = pageOf(row('CHAPTER ONE', { tracking: 2 }));
  expect(text.replaceAll('\u200a', '')).toBe('CHAPTER ONE');
  expect(findInText(text, 'chapter one', { wholeWord: true })).toHaveLength(1);
});

test('a space hidden under a ligature does not split its word', () => {
  const [ligature] = row('x', { x: 110 });
  const [first, ...rest] = row('ne', { x: 115 });
  const { text } = pageOf(
    row('de'),
    [
      { ...ligature, text: 'fi' },
      { ...first, space: 'drawn' },
    ],
    rest,
  );
  expect(findInText(text, 'define')).toHaveLength(1);
});

test('a footnote number is not part of its word, and an exponent stays with its letter', () => {
  const raised = (x) => row('2', { x, y: 98, size: 7 });
  const { text } = pageOf(row('Mitosis'), raised(135));
  expect(findInText(text, 'mitosis', { wholeWord: true })).toHaveLength(1);
  expect(pageOf(row('mc'), raised(110)).text).toBe('mc2');
});

test('letters drawn later, in another font, fill their holes', () => {
  expect(pageOf(row('Erd s wrote'), row('ő', { x: 115 })).text).toBe('Erdős wrote');
});

test.each([
  ['िकताब', 'किताब'],
  ['िस्थत', 'स्थित'],
])('an Indic vowel drawn before its consonants is read after them: %#', (drawn, typed) => {
  expect(pageOf(row(drawn)).text).toBe(typed);
});

test('a drop capital joins its word', () => {
  const { text } = pageOf(
    row('D', { x: 85, size: 30 }),
    row('Title', { y: 50 }),
    row('arwin sailed'),
  );
  expect(findInText(text, 'darwin sailed')).toHaveLength(1);
});

test('readings over Japanese words do not split them', () => {
  const ruby = (text, x) => row(text, { x, y: 95, size: 5 });
  const page = pageOf(row('光'), ruby('こう', 100), row('合成', { x: 105 }), ruby('ごうせい', 105));
  expect(page.text).toBe('光合成\nこうごうせい');
});

test('text that runs down the page makes one rectangle a column', () => {
  const page = pageOf(...[...'吾輩は猫'].map((text, at) => row(text, { y: 100 + at * 10 })));
  const [rect, more] = rangeRects(page, findInText(page.text, '輩は猫')[0]);
  expect([rect.y * 512, rect.h * 512, more]).toEqual([110, 30, undefined]);
});

test('the gap between two cells of a table is not marked', () => {
  const page = pageOf(row('name'), row('score', { x: 300 }));
  expect(rangeRects(page, findInText(page.text, 'name score')[0])).toHaveLength(2);
});
