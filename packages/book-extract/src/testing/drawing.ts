import { PDFDocument, PDFName, StandardFonts } from 'pdf-lib';

/** One page for each content stream, with Helvetica as /F. `change` may alter the document. */
export async function drawPdf(
  contents: (string | Uint8Array)[],
  change?: (pdf: PDFDocument) => void,
) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  for (const content of contents) {
    const page = pdf.addPage([600, 800]);
    page.node.setFontDictionary(PDFName.of('F'), font.ref);
    page.node.addContentStream(pdf.context.register(pdf.context.flateStream(content)));
  }
  change?.(pdf);
  return Buffer.from(await pdf.save({ updateFieldAppearances: false }));
}

export const show = (text: string, x = 100, y = 700) => `BT /F 10 Tf ${x} ${y} Td (${text}) Tj ET `;

/** The content `/Bomb Do` then draws a form that draws ten more, and so on, a million million times. */
export function addBomb(pdf: PDFDocument) {
  const form = (content: string, XObject = {}) =>
    pdf.context.register(
      pdf.context.stream(content, {
        Subtype: 'Form',
        BBox: [0, 0, 600, 800],
        Resources: { XObject },
      }),
    );
  let bomb = form('0 0 1 1 re f');
  for (let depth = 0; depth < 12; depth++) bomb = form('/Bomb Do '.repeat(10), { Bomb: bomb });
  for (const page of pdf.getPages()) page.node.setXObject(PDFName.of('Bomb'), bomb);
}
