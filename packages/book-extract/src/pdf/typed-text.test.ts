import { openRows, splitIndex } from '@textbook/book-text';
import { PDFName, PDFString } from 'pdf-lib';
import { beforeAll, expect, test } from 'vitest';
import { makeIndex } from '../testing';
import { drawPdf, show } from '../testing/drawing';

let book;
beforeAll(async () => {
  const pdf = await drawPdf([show('Worksheet')], (document) => {
    const page = document.getPage(0);
    function fill(text, y, more = {}) {
      const field = document.getForm().createTextField(text);
      field.setText(text);
      field.addToPage(page, { x: 300, y, width: 150, height: 20, ...more });
      return field;
    }
    function typeOn(text, y) {
      const { context } = document;
      const Resources = page.node.Resources();
      const N = context.stream(show(text, 2, 6), {
        Subtype: 'Form',
        BBox: [0, 0, 150, 20],
        Resources,
      });
      const note = context.obj({
        Subtype: 'FreeText',
        Rect: [300, y, 450, y + 20],
        Contents: PDFString.of(text),
        DA: PDFString.of('/Helv 12 Tf 0 g'),
        AP: { N: context.register(N) },
      });
      page.node.addAnnot(context.register(note));
    }
    const Helvetica = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };
    document
      .getForm()
      .acroForm.dict.set(PDFName.of('DR'), document.context.obj({ Font: { Helvetica } }));
    fill('Mitochondria', 600);
    fill('Solution', 500, { hidden: true });
    typeOn('Ribosome', 400);
    fill('Vacuole', 300).acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
  });
  book = await openRows(splitIndex(await makeIndex(pdf)));
});

test.each([
  ['a form field', 'mitochondria', 600],
  ['a note typed on the page', 'ribosome', 400],
  ['a field that the file leaves to its viewer to draw', 'vacuole', 300],
])('text in %s is found where it stands', async (_what, query, y) => {
  const hits = await (await book.search(query)).onPage(1);
  expect(hits).toHaveLength(1);
  const [rect] = hits[0].rects;
  expect(Math.abs(rect.x * 600 - 302)).toBeLessThan(5);
  expect(Math.abs((1 - rect.y - rect.h / 2) * 800 - (y + 10))).toBeLessThan(5);
});

test('a hidden field is not found', async () => {
  expect((await book.search('solution')).count).toBe(0);
});
