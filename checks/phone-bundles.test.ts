import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fonts } from '../apps/mobile/contexts/tokens';
import { expo } from '../tools/expo';

const PLATFORMS = ['ios', 'android'];

/** Hermes's compiler refuses syntax and regular expressions that a phone cannot run. */
function compileWithHermes(bundle: string) {
  const system = process.platform === 'darwin' ? 'osx' : 'linux64';
  const hermesc = resolve(`node_modules/hermes-compiler/hermesc/${system}-bin/hermesc`);
  const emulator = system === 'linux64' && process.arch !== 'x64' ? ['qemu-x86_64'] : [];
  const [program, ...words] = [...emulator, hermesc, '-w', '-O0', '-emit-binary', '-out'];
  execFileSync(program, [...words, `${bundle}.hbc`, bundle]);
}

const output = mkdtempSync(join(tmpdir(), 'textbook-bundle-'));
const read = (path: string) => readFileSync(join(output, path), 'utf8');
afterAll(() => rmSync(output, { recursive: true }));

// A release does not minify what it gives to Hermes either.
beforeAll(() => {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  return expo(['export', ...platforms, '--no-bytecode', '--no-minify', '--output-dir', output]);
}, 1_200_000);

test.each(PLATFORMS)(
  'the %s bundle builds, with its styles and nothing meant for browsers',
  (platform) => {
    const { bundle, assets } = JSON.parse(read('metadata.json')).fileMetadata[platform];
    const kinds = assets.map(({ ext }) => ext);
    expect(kinds.filter((kind) => kind === 'ttf')).toHaveLength(7);
    expect(kinds).not.toContain('wasm');
    const code = read(bundle);
    for (const [name, family] of Object.entries(fonts)) {
      const compiled = new RegExp(`"font-${name}":.*?fontFamily:"(.*?)"`).exec(code);
      expect(compiled?.[1], name).toBe(family);
    }
    expect(code.includes('service-worker.js'), 'a web twin').toBe(false);
    compileWithHermes(join(output, bundle));
  },
);
