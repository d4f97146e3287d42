import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openRows, splitIndex, suggestAmong } from '..';
import { pageText, seeded } from '../testing/arbitraries';
import { bookOf, finished, indexOf, typeset } from '../testing/books';

const PLAIN = {
  size: 10,
  bold: false,
  italic: false,
  code: false,
  math: false,
  raised: false,
  lowered: false,
};
const RECT = { x: 0, y: 0, w: 1, h: 1 };

const KINDS = { '# ': 'heading', '^ ': 'margin', '> ': 'code' };
const TYPES = { '*': 'italic', '+': 'bold', '`': 'code' };

/** Blank lines part blocks. `KINDS` start a block, and `TYPES` enclose a word, as in *this*. */
function styled(markup: string) {
  let text = '';
  const [styles, blocks] = [[], []];
  for (const source of markup.split('\n\n')) {
    const kind = KINDS[source.slice(0, 2)] ?? 'paragraph';
    const start = text.length;
    for (const piece of `${source.replace(/^[#^>] /, '')}\n`.split(/([*+`]\w+[*+`])/)) {
      const type = TYPES[piece[0]];
      styles.push({
        ...PLAIN,
        code: kind === 'code',
        ...(type && { [type]: true }),
        start: text.length,
        end: (text += type ? piece.slice(1, -1) : piece).length,
      });
    }
    blocks.push({ kind, start, end: text.length - 1, rect: RECT });
  }
  return finished({ ...typeset(text), styles, blocks }, PLAIN.size);
}

const styledBook = (pages: string[], more = {}) =>
  bookOf(pages, { pages: pages.map(styled), ...more });
const bracketed = ({ text, marks }) =>
  marks.reduceRight(
    (line, { start, end }) =>
      `${line.slice(0, start)}[${line.slice(start, end)}]${line.slice(end)}`,
    text,
  );
const best = async (book, query, options?) =>
  (await (await book.search(query, options)).best()).passages;
const pagesOf = async (book, query) => (await best(book, query)).map(({ page }) => page);
const scoreOf = async (page) => (await best(await styledBook([page]), 'heap'))[0].score;
const listed = async (hits) =>
  (await hits.hits(0, hits.count)).map(({ snippet }) => bracketed(snippet));
const filler = (count: number) => Array(count).fill('Nothing of note is here.');
const CONTENTS = ['Cells', 'Enzymes', 'Osmosis', 'Leaves', 'Roots']
  .map((title, place) => `${title} . . . . . . . . . . ${3 * place + 2}`)
  .join('\n');

describe('best matches', () => {
  test.each([
    ['a stressed term', 'We now meet *osmosis* at last.'],
    ['a heading', '# 2.1 Osmosis\n\nWater moves.'],
    ['a statement of what it is', 'Water moves. Osmosis is the reason.'],
    ['a naming', 'Water moves, and this is called osmosis.'],
    ['a glossary', '*osmosis*: how water moves.'],
  ])('%s comes before a mention', async (_kind, taught) => {
    const book = await styledBook(['See osmosis below.', 'Roots.', taught, 'Use osmosis now.']);
    expect(await pagesOf(book, 'osmosis')).toEqual([3, 1, 4]);
  });

  test.each([
    ['a term, and one that qualifies another', 'Use a heap for it.', 'Use a heap sort.'],
    ['bold, and italic', 'Use a +heap+.', 'Use a *heap*.'],
    ['a declaration, and a call', '> x = 1; def heap(x)', '> x = 1; heap(x)'],
    [
      'a line of code that is explained, and one that is not',
      '> heap -n\n\nSorts it.',
      '> heap -n\n\n# Sort',
    ],
    ['uses in prose, and in a listing', 'Use a heap. Try a heap.', 'Use a heap.\n\n> go heap'],
    ['an entry with its usage, and two uses', '> heap heap -n', '> heap -n heap'],
    ['a name, and an argument', '> sort; heap', '> sort(heap)'],
    ['prose with an example, and without', 'Use `heap`.\n\n> go heap', 'Use `heap`. Go heap.'],
  ])('of %s, the first scores higher', async (_kinds, better, worse) => {
    expect(await scoreOf(better)).toBeGreaterThan(await scoreOf(worse));
  });

  test("a glossary's entry does not qualify the first word of its definition", async () => {
    expect(await scoreOf('+Heap+ Sorted tree.')).toBe(await scoreOf('+Heap+ A sorted tree.'));
  });

  test('a term that returns after a pause scores higher than one that goes on', async () => {
    const scoreAfter = async (pause) => {
      const book = await styledBook(['Use a heap.', ...filler(pause), 'Try a heap.']);
      return (await best(book, 'heap')).find(({ page }) => page > 1).score;
    };
    expect(await scoreAfter(8)).toBeGreaterThan(await scoreAfter(2));
  });

  test('contents, running heads and review questions are no answer', async () => {
    const book = await styledBook([
      CONTENTS,
      '^ OSMOSIS\n\nRoots.',
      'What is osmosis?',
      'Plants drink by osmosis.',
    ]);
    expect(await pagesOf(book, 'What is osmosis?')).toEqual([4]);
  });

  test("the book's own index is believed, by printed page", async () => {
    const index = 'Index\nacid, 2\nbase, 3, 4\nosmosis, 5\nreverse osmosis, 1\nsalt, 7\nwater, 1';
    const pages = [...filler(2), 'Try osmosis.', ...filler(3), 'Use osmosis.', ...filler(2), index];
    const labels = pages.map((_page, at) => String(at - 1));
    expect(await pagesOf(await styledBook(pages, { labels }), 'osmosis')).toEqual([7, 3]);
  });

  test('each has its section, a whole sentence and its place on the page', async () => {
    const outline = [
      { title: '1 Cells', page: 1, depth: 0 },
      { title: '1.2 Roots', page: 2, depth: 1 },
    ];
    const page =
      'Look at Fig. 2. As Dr. Ames saw, osmo-\nsis moves 2.5 ml (e.g. Water). Next.\n\n# 1.2 Roots';
    const [passage] = await best(await styledBook(['# 1 Cells', page], { outline }), 'osmosis');
    expect(passage.section.text).toBe('1 Cells');
    expect(bracketed(passage.sentence)).toBe(
      'As Dr. Ames saw, [osmosis] moves 2.5 ml (e.g. Water).',
    );
    expect(passage.rects()).toHaveLength(2);
  });

  test('a sentence goes on over a page end, and a heading shows the prose under it', async () => {
    const book = await styledBook(
      ['# Roots\n\n1. Dig. Then osmosis draws', '^ PLANTS\n\nwater upwards. Stop.'],
      { outline: [{ title: 'Roots', page: 1, depth: 0 }] },
    );
    const sentence = async (query) => bracketed((await best(book, query))[0].sentence);
    expect(await sentence('osmosis')).toBe('Then [osmosis] draws water upwards.');
    expect(await sentence('upwards')).toBe('Then osmosis draws water [upwards].');
    expect(await sentence('roots')).toBe('Dig.');
    expect(bracketed((await best(book, 'root'))[0].section)).toBe('[Roots]');
  });

  test('an unfinished word counts only where the book lacks it as a word', async () => {
    const book = await styledBook([
      '# Photosynthesis\n\nLight.',
      'Measure the pH.',
      'Ein Vektorraum.',
    ]);
    expect(await pagesOf(book, 'photosyn')).toEqual([1]);
    expect(await pagesOf(book, 'ph')).toEqual([2]);
    expect(await pagesOf(book, 'raum')).toEqual([3]);
    expect(await best(book, 'photosyn', { wholeWord: true })).toEqual([]);
  });

  test('a question is answered without the word that its answer lacks, and says so', async () => {
    const book = await styledBook(['# Enzymes\n\nEnzymes are catalysts.', 'Work in pairs.']);
    expect(await (await book.search('how do enzymes work?')).best()).toMatchObject({
      passages: [{ page: 1 }],
      without: ['work'],
    });
    expect(await best(book, '"enzymes work"')).toEqual([]);
  });

  test('without styles and blocks, as in version 1, the outline and the wording count', async () => {
    const outline = [{ title: 'Roots', page: 3, depth: 0 }];
    const book = await bookOf(['Roots and osmosis.', 'Osmosis is the flow.', 'Roots\ngrow.'], {
      outline,
    });
    expect([await pagesOf(book, 'osmosis'), await pagesOf(book, 'roots')]).toEqual([
      [2, 1],
      [3, 1],
    ]);
  });
});

test('whatever is asked of any text, what is marked lies within what is shown', async () => {
  const query = pageText.map((text) => text.slice(0, 12));
  await fc.assert(
    fc.asyncProperty(
      pageText,
      pageText,
      query,
      fc.boolean(),
      async (one, other, typed, hasStyles) => {
        const results = await (await (hasStyles ? styledBook : bookOf)([one, other])).search(typed);
        const shown = [
          ...(await results.best()).passages.map(({ sentence }) => sentence),
          ...(await results.near.hits(0, 9)).map(({ snippet }) => snippet),
        ];
        for (const { text, marks } of shown) {
          const edges = marks.flatMap(({ start, end }) => [start, end]);
          expect([0, ...edges, text.length]).toEqual(
            [0, ...edges, text.length].sort((a, b) => a - b),
          );
          expect(marks.every(({ start, end }) => start < end)).toBe(true);
        }
      },
    ),
    seeded,
  );
});

describe('words near each other', () => {
  const pages = [
    'A cell membrane is thin.',
    'The membranes of a cell bend.',
    `A cell. ${'More. '.repeat(50)}A membrane.`,
    'A cell has, among very many other parts that we will meet in time, a membrane.',
  ];

  test('follow the phrase, in any order and form, each with its own mark', async () => {
    const results = await (await bookOf(pages)).search('cell membrane');
    expect(await listed(results)).toEqual(['A [cell membrane] is thin.']);
    expect(await listed(results.near)).toEqual([
      'The [membranes] of a [cell] bend.',
      'A [cell] has, among … in time, a [membrane].',
    ]);
    expect((await results.near.marksOn(2))[0].rects).toHaveLength(2);
  });

  test.each([
    '"cell membrane"',
    '“cell membrane”',
    '« cell membrane »',
    '„cell membrane“',
    '‘cell membrane’',
    '"cell membrane',
  ])('%s is the exact phrase', async (query) => {
    const results = await (await bookOf(pages)).search(query);
    expect([results.count, results.near.count]).toEqual([1, 0]);
  });

  test('a word that remains alone is no result beside the phrase', async () => {
    const results = await (
      await bookOf(['It is not linear.', 'It is linear.'])
    ).search('not linear');
    expect([results.count, results.near.count]).toEqual([1, 0]);
  });

  test('a quoted phrase may stand beside other words', async () => {
    const { near } = await (await bookOf(pages)).search('thin "cell membrane"');
    expect(await listed(near)).toEqual(['A [cell membrane] is [thin].']);
  });

  test.each([
    ['en', 'What is osmosis?', 'osmosis'],
    ['en', 'define osmosis', 'osmosis'],
    ['es', '¿Qué es el trabajo?', 'trabajo'],
    ['fr', "qu'est-ce que l'osmose", 'osmose'],
    ['de', 'Was ist eine Metrik', 'Metrik'],
    ['pt', 'o que é interpolação', 'interpolação'],
    ['ru', 'что такое дисперсия', 'дисперсия'],
  ])('in %s, %j asks for %j', async (language, query, word) => {
    const { leading } = await (await bookOf([`1 ${word} 2`], { language })).search(query);
    expect(await listed(leading)).toEqual([`1 [${word}] 2`]);
  });
});

test.each([
  ['en', 'chloroplasts', 'chloroplast'],
  ['en', 'studies', 'study'],
  ['pt', 'interpolações', 'interpolação'],
  ['pt', 'funcao', 'funções'],
  ['de', 'Mannigfaltigkeiten', 'Mannigfaltigkeit'],
  ['es', 'ecuaciones', 'ecuación'],
  ['fr', 'dérivées', 'dérivée'],
  ['ru', 'вероятностей', 'вероятность'],
])('in %s, %j is offered %j, which is a best match too', async (language, query, word) => {
  const results = await (await bookOf([`1 ${word} 2 ${word}`], { language })).search(query);
  expect(await results.forms()).toEqual([{ word, count: 2 }]);
  expect((await results.best()).passages).toMatchObject([{ page: 1 }]);
});

test('a version 1 index names no language, and so has no word forms', async () => {
  const index = indexOf(['One chloroplast.']).replace('"writeVersion":2,', '');
  const results = await (await openRows(splitIndex(index))).search('chloroplasts');
  expect(await results.forms()).toEqual([]);
  expect((await results.best()).passages).toEqual([]);
});

describe('contents and index pages', () => {
  const groupsOf = async (pages: string[]) =>
    (await (await bookOf(pages)).search('osmosis')).groups().map(({ listing }) => listing);

  test('are set apart, with leaders or without', async () => {
    const index = 'acid, 2\nbase, 3, 4\nosmosis, 5\nsalt, 7\nwater, 1';
    for (const contents of [CONTENTS, CONTENTS.replaceAll(' .', '')]) {
      expect(await groupsOf([contents, ...filler(20), 'Osmosis.', index])).toEqual([
        true,
        false,
        true,
      ]);
    }
  });

  test('are not confused with a worksheet or a numbered list', async () => {
    const worksheet =
      'Osmosis is ..........\n2 Name ..........\n3 Date ..........\n4 Class ..........';
    const steps = 'Osmosis 1 Cut 2 Weigh 3 Soak 4 Dry 5 Weigh 6 Note';
    expect(await groupsOf([steps, ...filler(10), worksheet, ...filler(10)])).toEqual([false]);
  });

  test('show their own line, without its leader', async () => {
    expect(await listed(await (await bookOf([CONTENTS])).search('osmosis'))).toEqual([
      '[Osmosis] 8',
    ]);
  });
});

describe('suggestions', () => {
  const text = `Gauss-Seidel Mannigfaltigkeit Пуассона ${'Runge-Kutta, '.repeat(9)}Runge-Kuta. Water passes a membrane.`;

  test.each([
    ['Gaus Seidel', 'Gauss-Seidel'],
    ['Manigfaltig', 'Mannigfaltigkeit'],
    ['Пуасон', 'Пуассона'],
    ['Runge Kuta', 'Runge-Kutta'],
    ['Runge Kutta', null],
    ['membrne water', 'membrane water'],
    ['what is a membrne', 'what is a membrane'],
    ['stomatta', 'Stomata'],
  ])('for %j it is %j', async (typed, offered) => {
    expect(await suggestAmong([await bookOf([text])], typed, {}, ['Stomata on Friday'])).toBe(
      offered,
    );
  });
});
