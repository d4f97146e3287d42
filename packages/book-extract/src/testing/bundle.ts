import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/**
 * Bundles this package as the server does, into `extract.js` in a new folder for the caller to
 * remove. The folder is inside the project, so that the bundle finds its packages.
 */
export async function bundleExtractor(): Promise<string> {
  const outdir = await mkdtemp(here('../../../../node_modules/.book-bundle-'));
  await build({
    entryPoints: { extract: here('../index.ts'), 'book-worker': here('../workers/book-worker.ts') },
    external: ['@embedpdf/pdfium', '@jsquash/webp', 'tesseract.js'],
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  await writeFile(join(outdir, 'package.json'), '{"type":"module"}');
  return outdir;
}
