import { PDFHexString, PDFName, type PDFDocument, type PDFRef } from 'pdf-lib';

export interface Bookmark {
  title: string;
  page: number;
  children: Bookmark[];
}

type Links = Record<string, PDFRef | number | undefined>;

function writeLevel(pdf: PDFDocument, bookmarks: Bookmark[], parent: PDFRef): Links {
  const items = bookmarks.map((bookmark) => ({ ...bookmark, ref: pdf.context.nextRef() }));
  items.forEach(({ title, page, children, ref }, place) => {
    const item = pdf.context.obj({
      Title: PDFHexString.fromText(title),
      Dest: [pdf.getPage(page - 1).ref, 'Fit'],
      Parent: parent,
      Prev: items[place - 1]?.ref,
      Next: items[place + 1]?.ref,
      ...writeLevel(pdf, children, ref),
    });
    pdf.context.assign(ref, item);
  });
  return { First: items[0]?.ref, Last: items.at(-1)?.ref };
}

export function addOutline(pdf: PDFDocument, bookmarks: Bookmark[]): void {
  const root = pdf.context.nextRef();
  const outline = pdf.context.obj({ Type: 'Outlines', ...writeLevel(pdf, bookmarks, root) });
  pdf.context.assign(root, outline);
  pdf.catalog.set(PDFName.of('Outlines'), root);
}

/** Numbers the front pages i, ii, iii, and the rest by their position. */
export function addPageLabels(pdf: PDFDocument, frontPages: number): void {
  const Nums = [0, { S: 'r' }, frontPages, { S: 'D', St: frontPages + 1 }];
  pdf.catalog.set(PDFName.of('PageLabels'), pdf.context.obj({ Nums }));
}
