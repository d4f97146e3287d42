import { degrees, PDFDocument } from 'pdf-lib';

/** That of A4, in points. */
const LONG_SIDE = 842;

export interface PhotoPage {
  jpeg: Uint8Array;
  /** Quarter turns, clockwise. */
  turns: number;
}

/** A page for each photo, in the photo's own shape. The JPEGs go in as they are. */
export async function photosPdf(photos: PhotoPage[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const { jpeg, turns } of photos) {
    // The library reads the whole buffer behind a view, so it is given one of its own.
    const image = await pdf.embedJpg(new Uint8Array(jpeg));
    const size = image.scaleToFit(LONG_SIDE, LONG_SIDE);
    const [width, height] = turns % 2 === 0 ? [size.width, size.height] : [size.height, size.width];
    // The image turns about its own bottom left, which ends in another corner of the page.
    const [x, y] = [turns % 4 >= 2 ? width : 0, [1, 2].includes(turns % 4) ? height : 0];
    pdf.addPage([width, height]).drawImage(image, { x, y, ...size, rotate: degrees(-90 * turns) });
  }
  return pdf.save();
}
