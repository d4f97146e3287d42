import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findInText, indexPage, rangeRects } from '..';
import { seeded } from '../testing/arbitraries';
import { bookOf, typeset } from '../testing/books';

const PROSE = 'and so the lesson goes on\nfor as long as it has to\nline after line of it';

/** A page with a running head, a footnote in small type, and its number at the foot. */
function printed(body: string, turn = 0) {
  const gap = '\n'.repeat(48 - body.split('\n').length);
  const page = typeset(`CHAPTER 5. CELLS\n\n${body}\n1 See the appendix${gap}57`, turn);
  const footnote = page.runs.at(-2);
  footnote.top += (footnote.bottom - footnote.top) / 4;
  return page;
}

const pagesOf = (ending: string, opening: string, turn = 0) => [
  printed(`${PROSE}\n${ending}`, turn),
  printed(`${opening}\n${PROSE}`, turn),
];
const bookWith = (pages) => bookOf(['', ''], { pages: pages.map(indexPage) });

async function matches(ending: string, opening: string, query: string, wholeWord = false) {
  const results = await (await bookWith(pagesOf(ending, opening))).search(query, { wholeWord });
  const hits = await results.hits(0, results.count);
  return hits.map(({ snippet }) => snippet.text.slice(snippet.start, snippet.end));
}

test.each([
  ['takes in Carbon', 'dioxide by day', 'carbon dioxide', ['Carbon dioxide']],
  ['takes in carbon', 'dioxide by day', 'carbondioxide', []],
  ['this is photo-', 'synthesis', 'photosynthesis', ['photosynthesis']],
  ['it is breadth-', 'first search', 'breadth-first', ['breadth-first']],
  ['a ﬁne Größe', 'ändert sich', 'fine grosse andert', ['ﬁne Größe ändert']],
  ['a non-\nnormal check', 'list', 'non-normal check list', ['non-normal check list']],
  ['いずれかがリ', 'ストの先頭', 'リスト', ['リスト']],
  ['pages 10–', '12 of it', '10-12', ['10–12']],
])('%j, then %j on the next page: %j finds %j', async (ending, opening, query, found) => {
  expect(await matches(ending, opening, query)).toEqual(found);
});

test('whole words hold over a page end', async () => {
  const whole = (query: string) => matches('in carbon', 'dioxide', query, true);
  expect(await Promise.all(['carbon dioxide', 'bon dioxide', 'carbon di'].map(whole))).toEqual([
    ['carbon dioxide'],
    [],
    [],
  ]);
});

test.each([0, 1, 2, 3])('it is one hit, marked on both pages, at turn %i', async (turn) => {
  const pages = pagesOf('red cell, red', 'cell and red cell', turn);
  const results = await (await bookWith(pages)).search('red cell');
  expect((await results.hits(0, 9)).map(({ page }) => page)).toEqual([1, 1, 2]);
  const rectsOf = (page, start, length) => rangeRects(page, { start, end: start + length });
  expect((await results.marksOn(1))[1]).toMatchObject({
    index: 1,
    rects: rectsOf(pages[0], pages[0].text.lastIndexOf('red'), 3),
  });
  expect(await results.marksOn(2)).toMatchObject([
    { index: 1, rects: rectsOf(pages[1], pages[1].text.indexOf('cell'), 4) },
    { index: 2 },
  ]);
});

test('a page end matches as a line end does', async () => {
  const word = fc.constantFrom('leaf', 'Größe', 'ﬁre', 'ещё', '赤黒木', '광합성', 'a/', '(see)');
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(word, fc.constantFrom('', ',', '/'), word, fc.constantFrom('', ' ')),
      async ([left, mark, right, typed]) => {
        const query = left + mark + typed + right;
        const onLines = findInText(`${left}${mark}\n${right}`, query);
        expect(await matches(left + mark, right, query)).toHaveLength(onLines.length);
      },
    ),
    seeded,
  );
});
