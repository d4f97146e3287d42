import { blockText, openRows, splitIndex } from '@textbook/book-text';
import { PDFName, PDFString, StandardFonts } from 'pdf-lib';
import { beforeAll, expect, test } from 'vitest';
import { makeIndex } from '../testing';
import { drawPdf } from '../testing/drawing';

const FONTS = {
  B: StandardFonts.HelveticaBold,
  I: StandardFonts.HelveticaOblique,
  C: StandardFonts.Courier,
  S: StandardFonts.Symbol,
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
  [
    'double spacing parts no paragraph',
    FIRST.map((row, at) => rows([row], 60, 600 - 27 * at)).join(''),
    [['paragraph', first]],
  ],
  [
    'a narrow justified column is no table',
    ['Green leaves make', 'sugar', 'water', 'their growing cells.']
      .map(
        (row, at) =>
          rows([row], 60, 600 - 12 * at) +
          (row.length < 6 ? rows(['under'], 118, 600 - 12 * at) : ''),
      )
      .join(''),
    [['paragraph', 'Green leaves make sugar under water under their growing cells.']],
  ],
  [
    'bullets that are drawn as shapes begin items',
    `52 601 4 4 re f 52 589 4 4 re f ${rows(['Leaves make their sugar from light.', 'Roots draw their water from soil.'], 62, 600)}`,
    [
      ['item', '• Leaves make their sugar from light.'],
      ['item', '• Roots draw their water from soil.'],
    ],
  ],
  [
    'a small fraction in a line is written out',
    `${rows(['The share of green leaves is'], 60, 600)}${rows(['1+2'], 190, 604.5, 'S', 7)}190 602.3 11 .4 re f ` +
      `${rows(['4'], 193.7, 596, 'S', 7)}${rows(['of their whole number.'], 205, 600)}`,
    [['paragraph', 'The share of green leaves is (1+2)/4 of their whole number.']],
  ],
  [
    'a line with a formula that was pasted in as an image is a picture',
    `${rows(['The share of green leaves is'], 60, 600)}${rows(['of their whole number.'], 225, 600)}` +
      'q 30 0 0 11 190 597 cm BI /W 1 /H 1 /BPC 8 /CS /G /F /AHx ID 80> EI Q ',
    [['picture', 'The share of green leaves is of their whole number.']],
  ],
  [
    'a figure with a sentence over it is kept beside that sentence',
    `q 300 0 0 200 50 420 cm BI /W 1 /H 1 /BPC 8 /CS /G /F /AHx ID 80> EI Q ${rows(FIRST, 60, 600)}`,
    [
      ['paragraph', first],
      ['picture', ''],
    ],
  ],
  [
    'a hyphen stays where the book spells the word with it, and an address stays whole',
    rows(
      [
        'These leaves are grown under strong well-',
        'known lamps which are sold at https://',
        'example.org for everybody.',
      ],
      60,
      600,
    ),
    [
      [
        'paragraph',
        'These leaves are grown under strong well-known lamps which are sold at https://example.org for everybody.',
      ],
    ],
  ],
  [
    'a short line is a paragraph',
    rows(['That is well-known.'], 60, 600),
    [['paragraph', 'That is well-known.']],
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
    const addresses = [
      'https://example.org/leaf',
      'javascript:alert(1)',
      'https://school.example@example.org/',
      // As UTF-8: a Cyrillic "а", and the mark that turns what follows round.
      'https://ex\\320\\260mple.org/\\342\\200\\256fdp.exe',
    ];
    for (const target of [inside, ...addresses.map(uri)]) {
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
    const texts = page.blocks.map(({ start, end }) => page.text.slice(start, end));
    expect(texts.filter(Boolean).join('\n')).toBe(page.text);
  },
);

test('a picture’s rectangle covers its drawing', async () => {
  const { rect } = (await book.page(6)).blocks.find(({ kind }) => kind === 'picture');
  expect(
    [rect.x * 600, rect.y * 800, rect.h * 800].map((points) => Math.round(points / 10)),
  ).toEqual([10, 26, 10]);
});

test('a paragraph in two columns has a rectangle in each', async () => {
  const { parts } = (await book.page(2)).blocks[2];
  expect(parts.map(({ x }) => Math.round(x * 60))).toEqual([6, 32]);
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

test('links lead into the book or to the web, and never to a script or under a false name', async () => {
  const rect = { x: 0.25, y: 0.25, w: 0.25, h: 0.25 };
  expect((await book.page(1)).links).toEqual([
    { rect, page: 3, y: 0.25 },
    { rect, url: 'https://example.org/leaf' },
    { rect, url: 'https://xn--exmple-4nf.org/%E2%80%AEfdp.exe' },
  ]);
});

test('a numbered exercise at the foot of a page is no running foot', async () => {
  const exercise = 'BT /F 10 Tf 60 140 Td (7) Tj 60 0 Td (Explain why leaves are green.) Tj ET';
  const pdf = await drawPdf([rows(FIRST, 60, 600) + exercise]);
  const { blocks } = await (await openRows(splitIndex(await makeIndex(pdf)))).page(1);
  expect(blocks.map(({ kind }) => kind)).not.toContain('margin');
});

async function kindsOn(contents: string[], change?) {
  const made = await openRows(splitIndex(await makeIndex(await drawPdf(contents, change))));
  const pages = await Promise.all(contents.map((_content, at) => made.page(at + 1)));
  return pages.map(({ blocks }) => blocks.map(({ kind }) => kind).join(' '));
}

test('a number at the edge is hidden only if it is a page number', async () => {
  const ending = (number) => rows(FIRST, 60, 600) + rows([`${number}`], 300, 100);
  expect(await kindsOn([31, 32, 420, 34, 7].map(ending))).toEqual(
    ['margin', 'margin', 'paragraph', 'margin', 'paragraph'].map((kind) => `paragraph ${kind}`),
  );
  expect(await kindsOn([ending(42)])).toEqual(['paragraph paragraph']);
});

test('a photograph under a page of prose is shown, and a template that pages share is not', async () => {
  const over = (image) =>
    `q 600 0 0 800 0 0 cm /${image} Do Q ` +
    rows([...FIRST, ...SECOND, ...FIRST, ...SECOND], 60, 600);
  const kinds = await kindsOn(['Paper', 'Photo', 'Paper'].map(over), (document) => {
    const format = { Subtype: 'Image', ColorSpace: 'DeviceGray', BitsPerComponent: 8, Height: 1 };
    for (const [name, Width] of Object.entries({ Paper: 1, Photo: 9 })) {
      const pixels = document.context.stream(new Uint8Array(Width).fill(200), { ...format, Width });
      const image = document.context.register(pixels);
      for (const page of document.getPages()) page.node.setXObject(PDFName.of(name), image);
    }
  });
  const prose = 'paragraph paragraph paragraph paragraph';
  expect(kinds).toEqual([prose, `picture ${prose}`, prose]);
});

test('the header has the book’s language and usual type', () => {
  expect(book.header).toMatchObject({ version: 2, language: 'en', bodySize: 10 });
});
