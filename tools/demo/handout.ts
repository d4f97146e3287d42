import { PDFDocument, StandardFonts } from 'pdf-lib';

export interface Handout {
  title: string;
  /** Each starts a page. */
  parts: { heading: string; paragraphs: string[] }[];
}

const [WIDTH, HEIGHT, MARGIN] = [420, 595, 44];

/** A plain A5 handout, as a teacher would type one. */
export async function drawHandout({ title, parts }: Handout): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const column = { x: MARGIN, maxWidth: WIDTH - 2 * MARGIN };
  for (const { heading, paragraphs } of parts) {
    const page = pdf.addPage([WIDTH, HEIGHT]);
    page.drawText(title, { ...column, y: HEIGHT - 50, font, size: 10, opacity: 0.6 });
    page.drawText(heading, { ...column, y: HEIGHT - 80, font: bold, size: 18 });
    const body = paragraphs.join('\n \n');
    page.drawText(body, { ...column, y: HEIGHT - 115, font, size: 12, lineHeight: 18 });
  }
  return pdf.save();
}
