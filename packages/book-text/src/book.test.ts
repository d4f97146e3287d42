import { describe, expect, test, vi } from 'vitest';
import { chapterOf, findPage, openBook, printedLabel, splitIndex, suggestAmong } from '.';
import { bookOf, indexOf } from './testing/books';

const pages = ['A cell', 'no hit', 'Cells and cell\nwalls', '', 'the last CELL'];
const outline = [
  { title: 'One', page: 2, depth: 0 },
  { title: 'Walls', page: 3, depth: 1 },
  { title: 'Empty', page: 4, depth: 0 },
  { title: 'Three', page: 5, depth: 0 },
];

describe('search', () => {
  test('counts hits, and gives any stretch of them', async () => {
    const results = await (await bookOf(pages)).search('cell');
    expect(results.count).toBe(4);
    expect([0, 1, 2, 3].map((index) => results.pageOf(index))).toEqual([1, 3, 3, 5]);
    expect([1, 2, 4, 6].map((page) => results.firstFrom(page))).toEqual([0, 1, 3, 4]);
    expect(await results.hits(2, 99)).toMatchObject([
      { index: 2, page: 3, snippet: { text: 'Cells and cell walls', start: 10, end: 14 } },
      { index: 3, page: 5, range: { start: 9, end: 13 } },
    ]);
    expect((await results.hits(0, 2)).map(({ index }) => index)).toEqual([0, 1]);
  });

  test('gives a rectangle for each line of a hit', async () => {
    const results = await (await bookOf(pages)).search('cell walls');
    const [hit] = await results.onPage(3);
    expect(hit.rects).toEqual([
      { x: 576 / 4096, y: 256 / 4096, w: 128 / 4096, h: 48 / 4096 },
      { x: 256 / 4096, y: 320 / 4096, w: 160 / 4096, h: 48 / 4096 },
    ]);
    expect(await results.onPage(1)).toEqual([]);
  });

  test('groups hits by chapter', async () => {
    const results = await (await bookOf(pages, { outline })).search('cell');
    expect(
      results.groups().map(({ chapter, first, count }) => [chapter?.title, first, count]),
    ).toEqual([
      [undefined, 0, 1],
      ['One', 1, 2],
      ['Three', 3, 1],
    ]);
  });

  test('reads the text parts once, and only the pages whose hits are shown', async () => {
    const rows = splitIndex(indexOf(Array.from({ length: 300 }, (_, at) => `cell ${at}`)));
    const readRows = vi.fn(async (positions) => positions.map((position) => rows[position]));
    const book = await openBook(readRows);
    await (await book.search('cell')).hits(10, 13);
    await (await book.search('cel')).hits(11, 14);
    expect(readRows.mock.calls.flat()).toEqual([[0], [301, 302, 303], [11, 12, 13], [14]]);
    expect(await (await book.search('cell')).hits(0, 300)).toHaveLength(300);
  });

  test('tries again after a failed read', async () => {
    const rows = splitIndex(indexOf(pages));
    const readRows = vi.fn(async (positions) => positions.map((position) => rows[position]));
    const book = await openBook(readRows);
    readRows.mockRejectedValueOnce(new Error('database is locked'));
    await expect(book.search('cell')).rejects.toThrow('locked');
    expect((await book.search('cell')).count).toBe(4);
  });
});

test.each([
  ['photosinthesis', 'photosynthesis'],
  ['fotosinthesis', 'photosynthesis'],
  ['cabron dioxyde', 'carbon dioxide'],
  ['Munchn', 'München'],
  ['клетко', 'клетка'],
  ['cet', 'cat'],
  ['¿photosinthesis?', 'photosynthesis'],
  ['carbondioxide', 'carbon dioxide'],
  ['photo synthesis', 'photosynthesis'],
  ['??', null],
  ['dioxide carbon', null],
  ['zebra', null],
])('for %j the book offers %j', async (typed, offered) => {
  const text =
    'PHOTOSYNTHESIS\nphotosynthesis uses carbon dioxide. München клетка cut cat cat X-ray';
  expect(await (await bookOf([text])).suggest(typed)).toBe(offered);
});

test('of several books, the one with the nearest word is heard', async () => {
  const books = await Promise.all(
    ['leaf', 'chloroplast', 'chromoplast'].map((text) => bookOf([text])),
  );
  expect(await suggestAmong(books, 'chromoplest')).toBe('chromoplast');
  expect(await suggestAmong(books.slice(0, 2), 'chromoplest')).toBe('chloroplast');
  expect(await suggestAmong(books, 'zebra')).toBeNull();
});

test.each([
  [[''], { extracted: false }, { kind: 'indexing' }],
  [['', ''], { scan: { total: 2, pending: [2] } }, { kind: 'scanning', done: 1, total: 2 }],
  [['', ''], { scan: { total: 2, pending: [] } }, { kind: 'unavailable' }],
  [['', 'text'], {}, { kind: 'ready' }],
])('search state %#', async (texts, progress, state) => {
  expect((await bookOf(texts, progress)).searchState).toEqual(state);
});

describe('navigation', () => {
  const layout = { sizes: pages, labels: ['Cover', 'xii', '1', '2', '5'], outline };

  test('the printed number comes before the position', () => {
    const typed = [' XII ', 'cover', '2', '02', '٢', '3', '0', '6', '', 'x'];
    expect(typed.map((text) => findPage(layout, text))).toEqual([
      2,
      1,
      4,
      4,
      4,
      3,
      null,
      null,
      null,
      null,
    ]);
  });

  test.each(['p. 2', 'P2', 'page 2', 'pág. 2', '2.'])('%j is the page printed 2', (typed) => {
    expect(findPage(layout, typed)).toBe(4);
  });

  test('a label is shown only where it differs', () => {
    expect([2, 3, 5].map((page) => printedLabel(layout, page))).toEqual(['xii', '1', null]);
  });

  test('a lone top entry is the title, not a chapter', () => {
    const nested = outline.map((entry) => ({ ...entry, depth: entry.depth + 1 }));
    const titled = { ...layout, outline: [{ title: 'Book', page: 1, depth: 0 }, ...nested] };
    expect([1, 3, 5].map((page) => chapterOf(titled, page)?.title)).toEqual([
      undefined,
      'One',
      'Three',
    ]);
  });
});
