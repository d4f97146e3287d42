import { expect, test } from 'vitest';
import lockfile from '../package-lock.json';

const entries = Object.entries(lockfile.packages);

/** Whether Node would find `name` from the package at `path`. */
function isLocked(name: string, path: string) {
  const parts = path.split('/');
  const folders = parts.map((_, depth) => parts.slice(0, depth + 1));
  return [[], ...folders].some(
    (folder) => lockfile.packages[[...folder, 'node_modules', name].join('/')]?.version,
  );
}

// npm leaves out, without a word, those that a registry lacks. `npm ci` then refuses the lockfile,
// and `npm install` on another system goes without its binaries.
test("the lockfile has every system's optional packages", () => {
  const missing = entries.flatMap(([path, { optionalDependencies = {} }]) =>
    Object.keys(optionalDependencies).filter((name) => !isLocked(name, path)),
  );
  expect(missing).toEqual([]);
});

test('the lockfile names no registry', () => {
  expect(entries.filter(([, { resolved, link }]) => resolved && !link)).toEqual([]);
});
