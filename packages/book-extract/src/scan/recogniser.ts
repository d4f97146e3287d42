import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import type { Line, Worker } from 'tesseract.js';
import type { Bitmap } from '../pdf/render';
import { PdfRefusal } from '../refusal';

const MODEL = '.traineddata';
/** Tesseract's models for page orientation and for equations, which are not languages. */
const NOT_LANGUAGES = ['osd', 'equ'];

async function languagesIn(folder: string): Promise<string[]> {
  return (await readdir(folder))
    .filter((name) => name.endsWith(MODEL))
    .map((name) => basename(name, MODEL))
    .filter((language) => !NOT_LANGUAGES.includes(language));
}

/** Tesseract with English and every language in `folder`, all read from the disk. */
async function startTesseract(folder: string | undefined): Promise<Worker> {
  const { createWorker, OEM } = (await import('tesseract.js')).default;
  const english = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  const languages = new Set([...(folder ? await languagesIn(folder) : []), 'eng']);
  let started = false;
  const recogniser = await createWorker([...languages], OEM.LSTM_ONLY, {
    langPath: join(english, '4.0.0_best_int'),
    // Tesseract looks in its cache first, which is how it can take models from a second folder.
    cachePath: folder,
    cacheMethod: folder ? 'readOnly' : 'none',
    // A failed start would never settle, so it ends the process. Later failures reject their call.
    errorHandler(error: unknown) {
      if (!started) throw error;
    },
  });
  started = true;
  return recogniser;
}

export interface Recogniser {
  read(bitmap: Bitmap, layout: 'page' | 'line'): Promise<Line[]>;
}

/** Tesseract takes a second to start, so it is started by the first thing to read. */
export function createRecogniser(folder: string | undefined): Recogniser {
  let started: Worker | undefined;
  return {
    async read({ pixels, width, height }, layout) {
      const { PSM } = (await import('tesseract.js')).default;
      started ??= await startTesseract(folder);
      const mode = layout === 'page' ? PSM.AUTO : PSM.SINGLE_LINE;
      await started.setParameters({ tessedit_pageseg_mode: mode });
      const image = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
      const { data } = await started
        .recognize(image, {}, { text: false, blocks: true })
        .catch((cause: unknown) => Promise.reject(new PdfRefusal('damaged', { cause })));
      return (data.blocks ?? []).flatMap(({ paragraphs }) =>
        paragraphs.flatMap(({ lines }) => lines),
      );
    },
  };
}
