import type { IndexContent, PageSize } from '@textbook/book-text';
import { finishIndex } from '../finish-index';
import { cutPage, drawCover, type Cut } from '../images/draw';
import { readLayout } from '../pdf/book-layout';
import { openPdf, setDrawing } from '../pdf/open';
import { extractPage } from '../pdf/page-text';
import { createRecogniser } from '../scan/recogniser';
import { scanPage } from '../scan/scan-page';
import { Speller } from '../scan/spelling';
import type { WorkerJob } from './protocol';

/** What a worker process can be asked about its one PDF. */
export interface Tasks {
  open(): void;
  layout(): ReturnType<typeof readLayout>;
  text(page: number, size: PageSize): ReturnType<typeof extractPage>;
  scan(page: number, size: PageSize): ReturnType<typeof scanPage>;
  finish(index: IndexContent): IndexContent;
  cover(size: PageSize): ReturnType<typeof drawCover>;
  pictures(page: number, size: PageSize, cuts: Cut[]): ReturnType<typeof cutPage>;
}

export function tasksFor({ path, limits, ocrFolder }: WorkerJob): Tasks {
  let document: number | undefined;
  const recogniser = createRecogniser(ocrFolder);
  const speller = new Speller(recogniser);
  function pdf({ drawing = false } = {}): number {
    setDrawing(drawing);
    return (document ??= openPdf(path));
  }
  return {
    open: () => void pdf(),
    layout: () => readLayout(pdf(), limits.pages),
    text: (page, size) => extractPage(speller, pdf(), page, size),
    finish: finishIndex,
    scan: (page, size) => scanPage(recogniser, pdf(), page, size),
    cover: (size) => drawCover(pdf({ drawing: true }), size),
    pictures: (page, size, cuts) => cutPage(pdf({ drawing: true }), page, size, cuts),
  };
}
