import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { palettes } from '../../apps/mobile/contexts/tokens';
import { appFolder, expo } from '../expo';
import { filesIn, type Part } from './part';

const BASE_URL = '/app';

/** The files that a browser needs before it can show the sign-in screen. */
const FIRST_VISIT = /[\\/](index-|__|worker-|wa-sqlite\.)[^\\/]*$/;

async function linkFonts(output: string): Promise<void> {
  // Like Workbox below, loading it takes longer than finding that nothing has changed.
  const { writeFonts } = await import('./fonts');
  const link = `<link rel="stylesheet" href="${BASE_URL}/${await writeFonts(output)}">`;
  const page = join(output, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${link}</head>`));
}

/** What lets a browser install the app. tools/draw-icons.ts draws the icons. */
function writeManifest(output: string): void {
  const icon = (name: string, size: number, purpose: string): object => ({
    src: `icons/${name}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose,
  });
  const manifest = {
    id: `${BASE_URL}/`,
    name: 'Textbook',
    start_url: `${BASE_URL}/`,
    scope: `${BASE_URL}/`,
    display: 'standalone',
    // For the splash screen. Once it runs, the app sets the colour of its own theme.
    background_color: palettes.dark.page,
    theme_color: palettes.dark.page,
    icons: [icon('192', 192, 'any'), icon('512', 512, 'any'), icon('maskable', 512, 'maskable')],
  };
  writeFileSync(join(output, 'manifest.webmanifest'), JSON.stringify(manifest));
}

/** Keeps the whole app in the browser, so that it starts without a connection. */
async function writeServiceWorker(output: string): Promise<void> {
  const { getManifest } = await import('workbox-build');
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: output,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', 'icons/*'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    // Names that hold a hash of their content can come from the browser's HTTP cache.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: [join(appFolder, 'platform/serviceWorker.ts')],
    outfile: join(output, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(manifestEntries) },
  });
}

async function writeCompressedCopies(file: string): Promise<void> {
  const content = readFileSync(file);
  // The highest quality saves another tenth, and takes twenty times as long.
  const params = { [constants.BROTLI_PARAM_QUALITY]: FIRST_VISIT.test(file) ? 11 : 9 };
  writeFileSync(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(content, { params }));
}

export const web: Part = {
  title: 'the web app',
  app: 'apps/mobile',
  async build(output) {
    await expo(['export', '--platform', 'web'], { env: { WEB_BASE_URL: BASE_URL } });
    await linkFonts(output);
    writeManifest(output);
    await writeServiceWorker(output);
    const compressible = filesIn(output).filter((file) => /\.(js|css|wasm)$/.test(file));
    await Promise.all(compressible.map(writeCompressedCopies));
  },
};
