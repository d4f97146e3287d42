import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import type { Worker } from 'tesseract.js';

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
export async function startRecogniser(folder: string | undefined): Promise<Worker> {
  const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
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
  await recogniser.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
  return recogniser;
}
