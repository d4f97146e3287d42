import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expo } from '../expo';
import { filesIn, type Part } from './part';

const BASE_URL = '/app';

/** Keeps the whole app in the browser, so that it starts without a connection. */
async function writeServiceWorker(output: string): Promise<void> {
  // Loading it takes longer than finding that nothing has changed.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: output,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    // Names that hold a hash of their content can come from the browser's HTTP cache.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: `${BASE_URL}/index.html`,
    swDest: join(output, 'service-worker.js'),
    importScripts: ['notification-clicks.js'],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

function writeCompressedCopies(output: string): void {
  for (const file of filesIn(output).filter((path) => /\.(js|css|wasm|ttf)$/.test(path))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

export const web: Part = {
  title: 'the web app',
  app: 'apps/mobile',
  async build(output) {
    await expo(['export', '--platform', 'web'], { env: { WEB_BASE_URL: BASE_URL } });
    await writeServiceWorker(output);
    writeCompressedCopies(output);
  },
};
