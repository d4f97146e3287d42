import {
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFString,
  StandardFonts,
  degrees,
  rgb,
} from 'pdf-lib';

export interface PageSpec {
  /** Windows-1252 text in 14-point Helvetica, from (72, 72) at the top left. "\n" ends a line. */
  text: string;
  size?: [width: number, height: number];
  rotation?: 0 | 90 | 180 | 270;
  /** Makes the first line a link, to a page or to the web. */
  link?: number | string;
}

/** A PDF with one A4 page for each text. */
export async function makePdf(pages: (string | PageSpec)[]): Promise<Buffer> {
  return Buffer.from(await (await drawPages(pages)).save());
}

/** One page, in a file that is about this large. */
export async function makeHeavyPdf(bytes: number): Promise<Buffer> {
  const pdf = await drawPages(['Cells']);
  pdf.context.register(pdf.context.stream(new Uint8Array(bytes)));
  return Buffer.from(await pdf.save());
}

async function drawPages(pages: (string | PageSpec)[]) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const spec of pages) {
    const {
      text,
      size = [595, 842],
      rotation = 0,
    }: PageSpec = typeof spec === 'string' ? { text: spec } : spec;
    const page = pdf.addPage([size[0], size[1]]);
    page.setRotation(degrees(rotation));
    const place = { x: 72, y: size[1] - 86, maxWidth: size[0] - 144 };
    if (text) page.drawText(text, { ...place, font, size: 14, lineHeight: 20 });
  }
  pages.forEach((spec, index) => typeof spec !== 'string' && addLink(pdf, index, spec.link));
  return pdf;
}

/** Each page has its text, and under it a red disc with a blue one on its right. */
export async function makeIllustratedPdf(
  pages: (string | PageSpec)[],
  radius = 20,
): Promise<Buffer> {
  const pdf = await drawPages(pages);
  for (const page of pdf.getPages()) {
    page.drawCircle({ x: 300 - radius, y: 500, size: radius, color: rgb(1, 0, 0) });
    page.drawCircle({ x: 300 + radius, y: 500, size: radius, color: rgb(0, 0, 1) });
  }
  return Buffer.from(await pdf.save());
}

function addLink(pdf: PDFDocument, index: number, link: PageSpec['link']) {
  if (link === undefined) return;
  const page = pdf.getPage(index);
  const target =
    typeof link === 'string'
      ? { A: { S: 'URI', URI: PDFString.of(link) } }
      : { Dest: [pdf.getPage(link - 1).ref, 'Fit'] };
  const Rect = [70, page.getHeight() - 90, page.getWidth() / 2, page.getHeight() - 72];
  const annotation = pdf.context.obj({ Type: 'Annot', Subtype: 'Link', Rect, ...target });
  page.node.addAnnot(pdf.context.register(annotation));
}

/** A PDF that needs a password, which nobody knows. */
export async function makeLockedPdf(): Promise<Buffer> {
  const pdf = await drawPages(['Locked']);
  const key = (byte: string) => PDFHexString.of(byte.repeat(32));
  pdf.context.trailerInfo.ID = pdf.context.obj([key('01'), key('01')]);
  pdf.context.trailerInfo.Encrypt = pdf.context.register(
    pdf.context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: key('ab'), U: key('cd') }),
  );
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

/** The start of a PDF, as a download that broke off leaves it. */
export async function makeDamagedPdf(): Promise<Buffer> {
  return (await makePdf(['Damaged'])).subarray(0, 120);
}

/** A PDF whose pages are only pictures of the given texts. An empty text gives a blank picture. */
export async function makeScannedPdf(pages: (string | PageSpec)[]): Promise<Buffer> {
  return scanOf(await Promise.all(pages.map((spec) => makePdf([spec]))));
}

/** A PDF with a picture of the first page of each of these. */
export async function scanOf(originals: Buffer[]): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const original of originals) {
    const { width, height, pixels } = await photograph(original);
    const image = pdf.context.flateStream(pixels, {
      Subtype: 'Image',
      Width: width * 2,
      Height: height * 2,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    });
    const page = pdf.addPage([width, height]);
    const name = page.node.newXObject('Scan', pdf.context.register(image));
    const content = pdf.context.stream(`${width} 0 0 ${height} 0 0 cm ${name} Do`);
    page.node.addContentStream(pdf.context.register(content));
  }
  return Buffer.from(await pdf.save());
}

async function photograph(bytes: Buffer) {
  const { pdfium, runtime } = await import('../pdf/pdfium');
  const { renderGrey } = await import('../pdf/render');
  const buffer = pdfium.malloc(bytes.length);
  runtime.HEAPU8.set(bytes, buffer);
  const page = pdfium.FPDF_LoadPage(pdfium.FPDF_LoadMemDocument(buffer, bytes.length, ''), 0);
  const [width, height] = [pdfium.FPDF_GetPageWidthF(page), pdfium.FPDF_GetPageHeightF(page)];
  return { width, height, pixels: renderGrey(page, { width, height }, 2).pixels };
}

/** A cover page with another PDF attached. As a portfolio, the cover only stands in for that one. */
export async function makePdfWithAttachment({
  portfolio,
}: {
  portfolio: boolean;
}): Promise<Buffer> {
  const pdf = await drawPages(['Cover']);
  await pdf.attach(await makePdf(['Inside']), 'inside.pdf');
  if (portfolio) pdf.catalog.set(PDFName.of('Collection'), pdf.context.obj({ Type: 'Collection' }));
  return Buffer.from(await pdf.save());
}
