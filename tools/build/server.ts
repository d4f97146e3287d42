import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build, type Metafile } from 'esbuild';
import manifest from '../../package.json';
import type { Part } from './part';

/** CommonJS libraries call `require`, which an ES module has to make for itself. */
const REQUIRE = `import { createRequire as makeRequire } from 'node:module';
const require = makeRequire(import.meta.url);`;

/** The licences of the libraries in the bundle, which ask to be passed on with their code. */
function licencesOf({ inputs }: Metafile): string {
  const folders = Object.keys(inputs).flatMap(
    (path) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(path) ?? [],
  );
  const notices = [...new Set(folders)].sort().map((folder) => {
    const read = (file: string): string => readFileSync(join(folder, file), 'utf8');
    const { name, version, license } = JSON.parse(read('package.json'));
    const texts = readdirSync(folder).filter((file) => /^(licen[cs]e|notice)/i.test(file));
    return [`${name} ${version} (${license})`, ...texts.map(read)].join('\n\n');
  });
  return notices.join(`\n\n${'='.repeat(80)}\n`);
}

/**
 * The bundle holds every library at the version that was tested. Only those that bring machine
 * code, wasm or data stay outside, and they are the root package's `dependencies`.
 */
export const server: Part = {
  title: 'the server',
  app: 'apps/server',
  async build(output) {
    const { metafile } = await build({
      entryPoints: {
        main: './apps/server/src/main.ts',
        'book-worker': '@textbook/book-extract/book-worker',
      },
      outdir: output,
      external: Object.keys(manifest.dependencies),
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      banner: { js: REQUIRE },
      metafile: true,
    });
    writeFileSync(join(output, 'LICENSES.txt'), licencesOf(metafile));
  },
};
