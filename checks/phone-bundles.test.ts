import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { fonts } from '../apps/mobile/contexts/tokens';
import { expo } from '../tools/expo';

/** Hermes's compiler refuses syntax and regular expressions that a phone cannot run. */
const hermesc =
  process.platform === 'linux' &&
  process.arch === 'x64' &&
  'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';

test.each(['ios', 'android'])(
  'the %s bundle builds, with its styles and nothing meant for browsers',
  async (platform) => {
    const output = mkdtempSync(join(tmpdir(), 'textbook-bundle-'));
    onTestFinished(() => rmSync(output, { recursive: true }));

    await expo(['export', '--platform', platform, '--no-bytecode', '--output-dir', output]);

    const read = (path: string) => readFileSync(join(output, path), 'utf8');
    const { bundle, assets } = JSON.parse(read('metadata.json')).fileMetadata[platform];
    const kinds = assets.map(({ ext }) => ext);
    expect(kinds.filter((kind) => kind === 'ttf')).toHaveLength(7);
    expect(kinds).not.toContain('wasm');
    for (const [name, family] of Object.entries(fonts)) {
      const compiled = new RegExp(`"font-${name}":.*?fontFamily:"(.*?)"`).exec(read(bundle));
      expect(compiled?.[1], name).toBe(family);
    }
    expect(read(bundle).includes('service-worker.js'), 'a web twin').toBe(false);
    if (hermesc) {
      const compile = ['-w', '-O0', '-emit-binary', '-out', 'bundle.hbc', bundle];
      execFileSync(resolve(hermesc), compile, { cwd: output });
    }
  },
);
