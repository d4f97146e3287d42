import type { IndexContent, PageSize } from '@textbook/book-text';
import type { Worker } from 'tesseract.js';
import { finishIndex } from '../finish-index';
import { readLayout } from '../pdf/book-layout';
import { openPdf } from '../pdf/open';
import { extractPage } from '../pdf/page-text';
import { startRecogniser } from '../scan/recogniser';
import { scanPage } from '../scan/scan-page';
import type { WorkerJob } from './protocol';

/** What a worker process can be asked about its one PDF. */
export interface Tasks {
  open(): void;
  layout(): ReturnType<typeof readLayout>;
  text(page: number, size: PageSize): ReturnType<typeof extractPage>;
  scan(page: number, size: PageSize): ReturnType<typeof scanPage>;
  finish(index: IndexContent): IndexContent;
}

export function tasksFor({ path, limits, ocrFolder }: WorkerJob): Tasks {
  let document: number | undefined;
  let recogniser: Worker | undefined;
  const pdf = (): number => (document ??= openPdf(path));
  return {
    open: () => void pdf(),
    layout: () => readLayout(pdf(), limits.pages),
    text: (page, size) => extractPage(pdf(), page, size),
    finish: finishIndex,
    async scan(page, size) {
      recogniser ??= await startRecogniser(ocrFolder);
      return scanPage(recogniser, pdf(), page, size);
    },
  };
}
