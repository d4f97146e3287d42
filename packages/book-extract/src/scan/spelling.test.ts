import { openRows, splitIndex } from '@textbook/book-text';
import { PDFName } from 'pdf-lib';
import { beforeAll, expect, test } from 'vitest';
import { makeIndex } from '../testing';
import { drawPdf } from '../testing/drawing';

/** Glyphs at codes from 1 that the font's Unicode map gets wrong, and what it says they are. */
const WRONG = [
  ['fi', 'E001'],
  ['fl', '0000'],
  ['seven', 'F737'],
  ['N', 'E05E'],
  ['A', 'E051'],
  ['T', 'E064'],
  ['O', 'E05F'],
];
const CASES = [
  [
    'a ligature with a private code',
    'the \\201rst \\201sh was de\\201ned',
    'the first fish was defined',
  ],
  [
    'a ligature with a control code',
    'the \\202ower can re\\202ect light',
    'the flower can reflect light',
  ],
  ['a figure', 'printed in 19\\2035 and in 18\\2032 too', 'printed in 1975 and in 1872 too'],
  ['small capitals', 'members of \\204\\205\\206\\207 agreed', 'members of NATO agreed'],
];

let book;
beforeAll(async () => {
  const pages = CASES.map(([, drawn]) => `BT /G 10 Tf 100 700 Td (${drawn}) Tj ET`);
  const pdf = await drawPdf(pages, (document) => {
    const { context } = document;
    const pairs = WRONG.map(([, code], at) => `<${(0x81 + at).toString(16)}> <${code}>`);
    const map = `1 begincodespacerange <00> <FF> endcodespacerange ${pairs.length} beginbfchar ${pairs.join(' ')} endbfchar`;
    const font = context.obj({
      Type: 'Font',
      Subtype: 'Type1',
      BaseFont: 'Times-Roman',
      Encoding: { Differences: [0x81, ...WRONG.map(([name]) => name)] },
      ToUnicode: context.register(context.stream(map)),
    });
    for (const page of document.getPages()) page.node.setFontDictionary(PDFName.of('G'), font);
  });
  book = await openRows(splitIndex(await makeIndex(pdf)));
});

test.each(CASES.map(([name, , text], at) => [name, text, at + 1]))(
  '%s is read from its shape',
  async (_name, text, page) => {
    expect((await book.page(page)).text).toBe(text);
  },
);
