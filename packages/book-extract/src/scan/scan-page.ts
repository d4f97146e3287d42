import { indexPage, type IndexedPage, type PageSize } from '@textbook/book-text';
import type { Worker } from 'tesseract.js';
import type { Line } from '../layout/glyph';
import { pageContent } from '../layout/page-content';
import { loadPage } from '../pdf/open';
import { renderGrey } from '../pdf/render';

export async function scanPage(
  recogniser: Worker,
  document: number,
  number: number,
  size: PageSize,
): Promise<IndexedPage> {
  const scale = 2200 / Math.max(size.width, size.height);
  const [width, height] = [Math.ceil(size.width * scale), Math.ceil(size.height * scale)];
  const pixels = renderGrey(loadPage(document, number), width, height);
  const image = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
  const { data } = await recogniser.recognize(image, {}, { text: false, blocks: true });
  const lines = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
    .map((line): Line =>
      line.words
        .filter((word) => word.confidence >= 30)
        .map(({ text, bbox }) => ({
          text,
          turn: 0,
          space: 'drawn',
          left: bbox.x0 / scale,
          right: bbox.x1 / scale,
          top: line.bbox.y0 / scale,
          bottom: line.bbox.y1 / scale,
        })),
    );
  return indexPage(pageContent(lines, size));
}
