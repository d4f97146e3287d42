import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { expo } from '../tools/expo';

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
    expect(read(bundle).includes('"bg-page":'), 'compiled styles').toBe(true);
    expect(read(bundle).includes('service-worker.js'), 'a web twin').toBe(false);
  },
);
