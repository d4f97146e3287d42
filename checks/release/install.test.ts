// Installs the package outside the checkout, as docs/running-a-server.md says to, and uses it.
// NODE_24_DIR is a folder that holds Node 24, with its `bin` and `include`.
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { chromium } from '@playwright/test';
import { openIndex } from '@textbook/book-extract';
import { makePdf, makeScannedPdf } from '@textbook/book-extract/testing';
import { seedClass, spawnTestServer } from '@textbook/server/testing';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { signIn } from '../../e2e/actions';
import manifest from '../../package.json';
import { findChromium } from '../../tools/chromium';

const checkout = process.cwd();
const scratch = await mkdtemp(join(tmpdir(), 'textbook-install-'));
const newFolder = () => mkdtemp(join(scratch, 'school-'));
afterAll(() => rm(scratch, { recursive: true }));

// SQLite is compiled rather than downloaded, and without optimising, which is most of that work.
const COMPILE = { npm_config_build_from_source: 'true', CFLAGS: '-O0', CXXFLAGS: '-O0' };

async function run([program, ...words]: string[], cwd: string, env = {}) {
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: Infinity };
  return (await promisify(execFile)(program, words, options)).stdout.trim();
}

function node24() {
  const folder = process.env.NODE_24_DIR;
  if (!folder) throw new Error('Set NODE_24_DIR to a folder that holds Node 24');
  return { PATH: join(folder, 'bin') + delimiter + process.env.PATH, npm_config_nodedir: folder };
}

/** A teacher shares a typeset book and a scan. A student fetches both, and sees them in a browser. */
async function useAsASchool(command: string, cwd: string, env = {}) {
  expect(await run([command, '--version'], cwd, env)).toBe(manifest.version);
  expect(await run([command, '--help'], cwd, env)).toContain('DATA_DIR');
  const server = await spawnTestServer(env, { command: [command], cwd });
  onTestFinished(server.close);
  const { teacher, group, students } = await seedClass(server.url);
  const student = students[0];

  for (const [title, make] of Object.entries({ Typeset: makePdf, Scanned: makeScannedPdf })) {
    const pdf = await make(['Leaves make sugar']);
    const material = await teacher.upload(pdf, { title, groupIds: [group.id] });
    expect(await teacher.indexed(material)).toMatchObject({ processing: 'ready' });
    const download = async (route) =>
      (await student.send(route, { params: { id: material.id } })).arrayBuffer();
    expect(pdf.equals(Buffer.from(await download('downloadFile')))).toBe(true);
    const book = await openIndex(gzipSync(await download('downloadIndex')));
    expect(await (await book.search('sugar')).onPage(1), title).toHaveLength(1);
  }

  const browser = await chromium.launch({ executablePath: findChromium() });
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(120_000);
  await page.goto(server.url);
  await signIn(page, student);
  await page.getByText('Scanned').first().waitFor();
  const layout = await page
    .locator('.flex-row')
    .first()
    .evaluate((row) => getComputedStyle(row).flexDirection);
  expect(layout, 'the style sheet').toBe('row');
  // The service worker takes over only if the server gave it every file of the app.
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  expect(await server.kill('SIGTERM')).toBe(0);
}

describe('the tarball', () => {
  let tarball: string;
  let files: string[];

  beforeAll(async () => {
    const [packed] = JSON.parse(
      await run(['npm', 'pack', '--json', '--silent', '--pack-destination', scratch], checkout),
    );
    tarball = join(scratch, packed.filename);
    files = packed.files.map(({ path }) => path);
  });

  async function installGlobally(env = {}) {
    const prefix = await newFolder();
    const scripts = '--allow-scripts=better-sqlite3,tesseract.js';
    await run(['npm', 'install', '--global', scripts, '--prefix', prefix, tarball], prefix, {
      ...COMPILE,
      ...env,
    });
    return { prefix, command: join(prefix, 'bin', manifest.name) };
  }

  test('holds the two builds and no sources', () => {
    const others = files.filter((path) => !/^apps\/(server|mobile)\/dist\//.test(path));
    expect(others.sort()).toEqual(['README.md', 'package.json']);
    expect(files.filter((path) => /\.(tsx?|map)$/.test(path))).toEqual([]);
  });

  test('serves a school, on the database and file store that the environment offers', async () => {
    const { prefix, command } = await installGlobally();
    await useAsASchool(command, prefix);
  });

  test('serves a school on Node 24', async () => {
    expect(await run(['node', '--version'], scratch, node24())).toMatch(/^v24\./);
    const { prefix, command } = await installGlobally(node24());
    await useAsASchool(command, prefix, { ...node24(), DATABASE_URL: '' });
  });
});

test('the last commit serves a school from its git URL, and brings no build tools', async () => {
  const folder = await newFolder();
  await writeFile(join(folder, 'package.json'), '{"allowScripts":{"better-sqlite3":true}}');
  const url = `git+${pathToFileURL(checkout)}`;
  await run(['npm', 'install', '--allow-git=all', url], folder, COMPILE);

  const installed = await readdir(join(folder, 'node_modules'));
  expect(installed.filter((name) => /expo|react|textbook|tsx|esbuild/.test(name))).toEqual([
    manifest.name,
  ]);
  await useAsASchool(join(folder, 'node_modules/.bin', manifest.name), folder, {
    DATABASE_URL: '',
  });
}, 1_200_000);

test('the last commit also installs globally from its git URL', async () => {
  const prefix = await newFolder();
  const allowed = ['--allow-git=all', '--allow-scripts=better-sqlite3,tesseract.js'];
  const url = `git+${pathToFileURL(checkout)}`;
  await run(['npm', 'install', '--global', ...allowed, '--prefix', prefix, url], prefix, COMPILE);
  await useAsASchool(join(prefix, 'bin', manifest.name), prefix, { DATABASE_URL: '' });
}, 1_200_000);
