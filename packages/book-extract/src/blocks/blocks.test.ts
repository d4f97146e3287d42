import { blockText, openRows, splitIndex } from '@textbook/book-text';
import { PDFName, PDFString, StandardFonts } from 'pdf-lib';
import { beforeAll, expect, test } from 'vitest';
import { makeIndex } from '../testing';
import { drawPdf } from '../testing/drawing';

const FONTS = {
  B: StandardFonts.HelveticaBold,
  I: StandardFonts.HelveticaOblique,
  C: StandardFonts.Courier,
};

/** Rows under each other, the first at `y`. A row's leading spaces indent it. */
const rows = (texts, x, y, font = 'F', size = 10) =>
  texts
    .map((text, row) => {
      const place = `${x + 5 * (text.length - text.trimStart().length)} ${y - 1.2 * size * row}`;
      return `BT /${font} ${size} Tf ${place} Td (${text.trimStart()}) Tj ET `;
    })
    .join('');

const FIRST = [
  '  Green leaves make their sugar from the light',
  'and water around them, through the photo-',
  'synthesis that happens inside their cells.',
];
const SECOND = [
  '  Roots draw water from the ground below them',
  'and pass it upward through the growing stem.',
];
const BROKEN = [
  '  Every animal depends upon those plants for',
  'the food that it eats and also for all of the clean',
];
const REST = ['oxygen that it breathes during each moment of', 'its life.'];
const joined = (...texts) => texts.flat().join(' ').trim().replace('- ', '');
const [first, second] = [joined(FIRST), joined(SECOND)];

const CASES = [
  [
    'paragraphs part at an indent, under their heading',
    rows(['Plants'], 60, 600, 'F', 16) + rows([...FIRST, ...SECOND], 60, 570),
    [
      ['heading', 'Plants'],
      ['paragraph', first],
      ['paragraph', second],
    ],
  ],
  [
    'a paragraph goes on in the next column, past a footnote',
    rows([...FIRST, ...BROKEN], 60, 600) +
      rows(['1 Some bacteria depend upon other things.'], 60, 520, 'F', 8) +
      rows(REST, 320, 600),
    [
      ['paragraph', first],
      ['paragraph', joined(BROKEN, REST)],
      ['footnote', '1 Some bacteria depend upon other things.'],
    ],
  ],
  [
    'text that is drawn out of order is read from the top',
    rows(SECOND, 60, 500) + rows(FIRST, 60, 600),
    [
      ['paragraph', first],
      ['paragraph', second],
    ],
  ],
  [
    'each item of a list is a block',
    rows(
      [
        '1. Fill the beaker with water and leave it standing',
        '  until the next morning.',
        '2. Add the leaf.',
      ],
      60,
      600,
    ),
    [
      ['item', '1. Fill the beaker with water and leave it standing until the next morning.'],
      ['item', '2. Add the leaf.'],
    ],
  ],
  [
    'a listing keeps its lines',
    rows(FIRST, 60, 600) + rows(['for leaf in tree:', '  grow[leaf] = 1'], 60, 550, 'C'),
    [
      ['paragraph', first],
      ['code', 'for leaf in tree:\ngrow[leaf] = 1'],
    ],
  ],
  [
    'a figure holds its labels, and not its caption',
    `${rows(FIRST, 60, 600)} 100 440 120 100 re S ${rows(['Stoma'], 225, 480, 'F', 8)}${rows(['Figure 2: A leaf'], 110, 425)}`,
    [
      ['paragraph', first],
      ['picture', 'Stoma'],
      ['caption', 'Figure 2: A leaf'],
    ],
  ],
  [
    'a tinted box is no figure',
    `.9 g 50 565 240 50 re f 0 g ${rows(FIRST, 60, 600)}`,
    [['paragraph', first]],
  ],
  [
    'a table without rules is a picture',
    ['Oak', 'Elm', 'Ash']
      .map((tree, row) => rows([tree], 60, 600 - 12 * row) + rows(['tall'], 160, 600 - 12 * row))
      .join(''),
    [['picture', 'Oak tall Elm tall Ash tall']],
  ],
  [
    'a displayed formula is a picture',
    rows(FIRST, 60, 600) + rows(['y = 2 x + 1'], 130, 550) + rows(SECOND, 60, 525),
    [
      ['paragraph', first],
      ['picture', 'y = 2 x + 1'],
      ['paragraph', second],
    ],
  ],
];
const STYLED =
  'BT /F 10 Tf 60 600 Td (An ) Tj /B 10 Tf (enzyme ) Tj /I 10 Tf (in vitro ) Tj /C 10 Tf (len ) Tj ' +
  '/F 10 Tf (CO) Tj /F 7 Tf -3 Ts (2) Tj 0 Ts ET ';

let book;
beforeAll(async () => {
  const pages = [...CASES.map(([, content]) => content), STYLED].map(
    (content, at) => rows([`${at + 1}`], 300, 40) + content + rows(['The Living World'], 60, 720),
  );
  const pdf = await drawPdf(pages, (document) => {
    for (const [name, font] of Object.entries(FONTS)) {
      const { ref } = document.embedStandardFont(font);
      for (const page of document.getPages()) page.node.setFontDictionary(PDFName.of(name), ref);
    }
    const uri = (address) => ({ A: { S: 'URI', URI: PDFString.of(address) } });
    const inside = { Dest: [document.getPage(2).ref, 'XYZ', 0, 600, null] };
    for (const target of [inside, uri('https://example.org/leaf'), uri('javascript:alert(1)')]) {
      const link = document.context.obj({ Subtype: 'Link', Rect: [150, 400, 300, 600], ...target });
      document.getPage(0).node.addAnnot(document.context.register(link));
    }
  });
  book = await openRows(splitIndex(await makeIndex(pdf)));
});

test.each(CASES.map(([name, , blocks], at) => [name, blocks, at + 1]))(
  '%s',
  async (_name, blocks, number) => {
    const page = await book.page(number);
    expect(page.blocks.map((block) => [block.kind, blockText(page, block)])).toEqual([
      ['margin', 'The Living World'],
      ...blocks,
      ['margin', `${number}`],
    ]);
    expect(page.blocks.map(({ start, end }) => page.text.slice(start, end)).join('\n')).toBe(
      page.text,
    );
  },
);

test('a picture’s rectangle covers its drawing', async () => {
  const { rect } = (await book.page(6)).blocks.find(({ kind }) => kind === 'picture');
  expect(
    [rect.x * 600, rect.y * 800, rect.h * 800].map((points) => Math.round(points / 10)),
  ).toEqual([10, 26, 10]);
});

test('styles give the emphasis and size of each stretch', async () => {
  const { text, styles } = await book.page(CASES.length + 1);
  const where = (flag) =>
    styles
      .filter((style) => style[flag])
      .map(({ start, end, size }) => [text.slice(start, end).trim(), size]);
  expect(['bold', 'italic', 'code', 'lowered'].flatMap(where)).toEqual([
    ['enzyme', 10],
    ['in vitro', 10],
    ['len', 10],
    ['2', 7],
  ]);
});

test('links lead into the book or to the web, and never to a script', async () => {
  const rect = { x: 0.25, y: 0.25, w: 0.25, h: 0.25 };
  expect((await book.page(1)).links).toEqual([
    { rect, page: 3, y: 0.25 },
    { rect, url: 'https://example.org/leaf' },
  ]);
});

test('the header has the book’s language and usual type', () => {
  expect(book.header).toMatchObject({ version: 2, language: 'en', bodySize: 10 });
});
