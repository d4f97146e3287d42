import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { Linter } from 'eslint';
import typescript from 'typescript-eslint';
import { afterAll, describe, expect, test } from 'vitest';
import { missingFeatures, oldestVersions } from './features.js';
import { supportedFeatures } from './lintRule.js';

describe('the lint rule', () => {
  // A project of its own, since loading ours takes many seconds.
  const cwd = mkdtempSync(join(tmpdir(), 'textbook-lint-'));
  const compilerOptions = { lib: ['esnext', 'dom'], types: [], moduleDetection: 'force' };
  writeFileSync(join(cwd, 'tsconfig.json'), JSON.stringify({ compilerOptions }));
  writeFileSync(join(cwd, 'sample.ts'), '');
  afterAll(() => rmSync(cwd, { recursive: true }));

  function lint(code) {
    const parserOptions = { projectService: true, tsconfigRootDir: cwd };
    const config = {
      files: ['*.ts'],
      languageOptions: { parser: typescript.parser, parserOptions },
      plugins: { browsers: { rules: { supportedFeatures } } },
      rules: { 'browsers/supportedFeatures': 'error' },
    };
    const problems = new Linter({ cwd }).verify(code, config, join(cwd, 'sample.ts'));
    return problems.map(({ message }) => message);
  }

  test.each([
    ['(file: FileSystemFileHandle) => file.createWritable()', /createWritable .* iOS 16.4/],
    ['navigator.storage?.estimate?.()', /^StorageManager.prototype.estimate .* iOS 16.4/],
    ['const { estimate } = navigator.storage', /estimate/],
    ['(list: readonly number[]) => list.toSorted()', /toSorted .* Chrome 109.* Firefox 111/],
    ['new Set().union(new Set())', /union/],
    ['Promise.withResolvers()', /withResolvers/],
    ['URL.canParse("")', /canParse/],
    ['new Intl.Segmenter()', /Segmenter .* Firefox 111/],
    ['(frame: HTMLIFrameElement) => frame.inert', /^HTMLElement.prototype.inert/],
    ['requestIdleCallback(() => {})', /requestIdleCallback/],
    ['window.requestIdleCallback(() => {})', /requestIdleCallback/],
  ])('refuses %s', (code, message) => {
    expect(lint(code)).toEqual([expect.stringMatching(message)]);
  });

  test('allows what all have, and our own things of the same names', () => {
    const code = `
      [1].map(String).findLast(Boolean);
      navigator.storage.getDirectory();
      const scheduler = { estimate() {} };
      scheduler.estimate();
      interface Highlight { size: number }
      (mark: Highlight) => mark.size`;
    expect(lint(code)).toEqual([]);
  });
});

describe.each(Object.entries(oldestVersions))('on %s %s', (browser, oldest) => {
  const script = readFileSync('apps/mobile/public/browser-check.js', 'utf8');

  /** What the page says in a browser that has all but what MDN says it lacks. */
  function noticeIn(version) {
    const missing = missingFeatures({ [browser]: version });
    const having = (prefix) => new Proxy({}, { has: (_, name) => !missing.has(prefix + name) });
    const document = { documentElement: having('HTMLElement.prototype.'), head: {}, body: {} };
    runInNewContext(script, { window: having(''), document, navigator: { language: 'en' } });
    return document.body.innerHTML;
  }

  test('the app starts, and the version before is told which to get, in both languages', () => {
    expect(noticeIn(oldest)).toBeUndefined();
    expect(noticeIn(oldest - 0.1).split(` ${oldest}`)).toHaveLength(3);
  });
});
