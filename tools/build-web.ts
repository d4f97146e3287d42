// Builds the web app into apps/mobile/dist, unless it was last built from the same sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { appFolder, expo } from './expo';

const BASE_URL = '/app';
const SOURCES = ['apps/mobile', 'packages'];
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|testing|.*\.test\.tsx?)$/;

const output = join(appFolder, 'dist');
const stamp = join(output, '.sources');

function filesIn(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skip?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, skip) : [path];
    });
}

function hashSources(): string {
  const hash = createHash('sha256');
  const sources = SOURCES.flatMap((folder) => filesIn(folder, NOT_SOURCE));
  for (const file of [...sources, 'package-lock.json', 'tools/build-web.ts']) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Keeps the whole app in the browser, so that it starts without a connection. */
async function writeServiceWorker(): Promise<void> {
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

function writeCompressedCopies(): void {
  for (const file of filesIn(output).filter((path) => /\.(js|css|wasm|ttf)$/.test(path))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

const sources = hashSources();
if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== sources) {
  console.error('Building the web app…');
  await expo(['export', '--platform', 'web'], { env: { WEB_BASE_URL: BASE_URL } });
  await writeServiceWorker();
  writeCompressedCopies();
  writeFileSync(stamp, sources);
}
