// Global setup: the tests' servers serve a copy of the web build whose every script, in a page or a
// worker, first takes from Chromium all that one of the oldest supported browsers lacks.
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { missingFeatures } from '../tools/browsers/features.js';
import { filesIn } from '../tools/build/part';

/** The tests themselves need these. */
const KEPT = [
  /^Error\.stackTraceLimit$/,
  /^Element\.prototype\.checkVisibility$/,
  /^Clipboard\.prototype\.readText$/,
  /^NotificationEvent\b/,
];

function remove(paths: string[]) {
  // Only once, or a script that loads later would undo a library's own stand-in.
  if ('featuresRemoved' in globalThis) return;
  Object.assign(globalThis, { featuresRemoved: true });
  for (const path of paths) {
    const names = path.split('.');
    const last = names.pop()!;
    const owner = names.reduce((object, name) => object?.[name], globalThis);
    if (owner) Reflect.deleteProperty(owner, last);
  }
}

export default function serveWithoutNewFeatures() {
  const paths = [...missingFeatures().keys()].filter(
    (path) => !KEPT.some((kept) => kept.test(path)),
  );
  const removal = `(${remove})(${JSON.stringify(paths)});`;

  const copy = mkdtempSync(join(tmpdir(), 'textbook-web-'));
  cpSync('apps/mobile/dist', copy, { recursive: true, filter: (file) => !/\.js\.\w+$/.test(file) });
  for (const script of filesIn(copy).filter((file) => file.endsWith('.js'))) {
    writeFileSync(script, removal + readFileSync(script, 'utf8'));
  }
  process.env.WEB_DIR = copy;
  return () => rmSync(copy, { recursive: true });
}
