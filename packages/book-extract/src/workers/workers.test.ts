import { execFileSync, spawn } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { constants } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createExtractor } from '..';
import { makeScannedPdf, withFile } from '../testing';
import { bundleExtractor } from '../testing/bundle';

let outdir;

beforeAll(async () => {
  outdir = await bundleExtractor();
  await writeFile(
    join(outdir, 'main.js'),
    `import { indexFully } from './extract.js';
    const limits = {  stepMs: 600000 };
    console.log((await indexFully(process.argv[2], { limits })).hasText);`,
  );
});
afterAll(() => rm(outdir, { recursive: true }));

function processes() {
  const table = execFileSync('ps', ['-A', '-o', 'pid=,ppid=,nice=,rss=,stat='], {
    encoding: 'utf8',
  });
  return table
    .trim()
    .split('\n')
    .map((row) => row.trim().split(/\s+/))
    .filter((row) => !row[4].startsWith('Z'))
    .map(([pid, parent, nice, rss]) => ({
      pid: +pid,
      parent: +parent,
      nice: +nice,
      kilobytes: +rss,
    }));
}

const childrenOf = ({ pid }) => processes().filter(({ parent }) => parent === pid);
const windows = process.platform === 'win32';

test.skipIf(windows)(
  'a bundle reads a scan at the lowest priority, and then lets its process end',
  async () => {
    await withFile(await makeScannedPdf(['Leaves make sugar']), async (path) => {
      const server = spawn(process.execPath, [join(outdir, 'main.js'), path]);
      const output = text(server.stdout);
      const lowest = expect.objectContaining({ nice: constants.priority.PRIORITY_LOW });
      await expect.poll(() => childrenOf(server)).toContainEqual(lowest);
      expect(await output).toBe('true\n');
    });
  },
);

/** Opening a pipe that nobody writes to blocks for ever, as a PDF that hangs PDFium would. */
function endlessFile(name) {
  execFileSync('mkfifo', [join(outdir, name)]);
  return join(outdir, name);
}

test.skipIf(windows)('a file that hangs its worker is refused at the time limit', async () => {
  const { inspect } = createExtractor({ limits: { stepMs: 100 } });
  await expect(inspect(endlessFile('slow.pdf'))).rejects.toMatchObject({ reason: 'damaged' });
});

test.skipIf(windows)('a worker that is stuck does not outlive a killed server', async () => {
  const server = spawn(process.execPath, [join(outdir, 'main.js'), endlessFile('stuck.pdf')]);
  let worker;
  try {
    // It has started and stuck once its memory stands still.
    await vi.waitUntil(
      () => {
        const before = worker?.kilobytes;
        [worker] = childrenOf(server);
        return worker && worker.kilobytes === before;
      },
      { interval: 300, timeout: 40_000 },
    );
  } finally {
    server.kill('SIGKILL');
  }
  await expect.poll(() => processes().map(({ pid }) => pid)).not.toContain(worker.pid);
});
