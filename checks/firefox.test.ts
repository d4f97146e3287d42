// The main job in a second engine, on the web build as it ships. FIREFOX_SHOTS names a folder for
// a picture of each step.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makeIndex, makePdf } from '@textbook/book-extract/testing';
import { openRows, splitIndex, findPassage, rangeRects } from '@textbook/book-text';
import { readSheets } from '@textbook/gradebook/testing';
import { spawnTestServer } from '@textbook/server/testing/spawn';
import { expect, onTestFinished, test } from 'vitest';
import { build } from '../tools/build';
import { startFirefox } from '../tools/testing/firefox';
import { classWithQuiz } from '../tools/testing/gradebook';
import { School } from '../tools/testing/school';

const SENTENCE = 'Leaves capture light for photosynthesis.';
const QUESTION = 'Which pages should we read before the quiz on Friday?';
const patiently = { timeout: 120_000 };

test('a teacher shares a book and exports grades, and a new student reads it offline', async () => {
  await build('web');
  const folder = mkdtempSync(join(tmpdir(), 'textbook-book-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const pdf = await makePdf(['Cells divide.', SENTENCE, 'Roots take up water.']);
  writeFileSync(join(folder, 'Plants.pdf'), pdf);
  const server = await spawnTestServer({ DATABASE_URL: '' });
  onTestFinished(() => server.close());
  const school = new School(server.url);
  const { teacher, group } = await classWithQuiz(school, { Ben: 15 });

  const { page, see, press, type, navigate, chooseFile, downloaded, problems, close } =
    await startFirefox();
  onTestFinished(close);
  const painted = (number: number) => see(/^/, `[data-testid=page-${number}][aria-busy=false]`);
  async function picture(name: string) {
    const shots = process.env.FIREFOX_SHOTS;
    if (shots) await page.screenshot({ path: `${join(shots, name)}.png` });
  }

  // The teacher uploads and exports.
  await page.goto(server.url);
  await type(/^E-mail$/, teacher.email);
  await type(/^Password$/, teacher.password);
  await press(/^Sign in$/);
  await see(/^Library$/, '[role=heading]');
  await press(/^Upload Material$/);
  await chooseFile(/Choose a PDF/, join(folder, 'Plants.pdf'));
  await see(/Plants\.pdf/);
  await press(/Biology 2B/, '[role=checkbox]');
  await picture('upload');
  await press(/^Upload$/);
  await see(/^Library$/, '[role=heading]');

  await press(/Groups/, '[role=tab]');
  await see(/^Groups$/, '[role=heading]');
  await press(/Biology 2B/);
  await press(/^Grades$/);
  await press(/^Export$/);
  await press(/^Export xlsx$/);
  await expect.poll(() => downloaded('.xlsx').length, patiently).toBeGreaterThan(0);
  expect((await readSheets(downloaded('.xlsx'))).Grades).toContainEqual(['Ben', 75, 75]);
  await picture('export');

  await navigate('settings');
  await press(/Sign out/);
  await press(/^Sign out$/, '[aria-modal] [role=button]');

  // A student signs up, joins and comments.
  await press(/^Create an account$/);
  await press(/Student/, '[role=radio]');
  await type(/^Name$/, 'Ana Ruiz');
  await type(/^E-mail$/, school.newEmail());
  await type(/^Password$/, 'long enough');
  await press(/^Sign up$/);
  await press(/Groups/, '[role=tab]');
  await see(/^Groups$/, '[role=heading]');
  await press(/^Join$/);
  await type(/^Group code$/, group.joinCode!);
  await press(/^Join$/);
  await press(/Biology 2B/);
  await press(/^Comment$/);
  await type(/^Add a comment$/, QUESTION);
  const box = await see(/^Add a comment$/, 'textarea');
  expect(await box.evaluate((area) => area.scrollHeight - area.clientHeight)).toBe(0);
  await picture('comment');
  await press(/^Send$/);
  const { items: posts } = await teacher.call('listPosts', { params: { id: group.id } });
  const comments = async () =>
    (await teacher.call('listComments', { params: { id: posts[0]!.id } })).items;
  await expect.poll(comments, patiently).toMatchObject([{ body: QUESTION }]);

  // She downloads the book. With the server gone, she starts the app again, searches and marks.
  const id = posts[0]!.materialIds[0]!;
  const book = () => teacher.call('getMaterial', { params: { id } });
  await expect.poll(book, patiently).toMatchObject({ processing: 'ready' });
  await navigate(`read/${id}`);
  await press(/^Download$/);
  await painted(1);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await server.kill();
  await page.reload();
  await painted(1);

  await press(/^Search this book$/);
  await type(/^Search/, 'PHOTOSYNTHESIS');
  await see(/Page 2.*capture light/, '[data-testid=hit]');
  await picture('search');
  await press(/Page 2/, '[data-testid=hit]');
  const paper = await painted(2);
  const darkPixels = await paper.$eval('canvas', (canvas) => {
    const context = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d')!;
    context.drawImage(canvas, 0, 0);
    const { data } = context.getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((value, at) => at % 4 === 1 && value < 170 && data[at + 2] === 255).length;
  });
  expect(darkPixels).toBeGreaterThan(100);

  await see(/capture light/, '[role=article]');
  const words = await (await openRows(splitIndex(await makeIndex(pdf)))).page(2);
  const [line] = rangeRects(words, findPassage(words, SENTENCE)!);
  await paper.asLocator().hover();
  const { x, y, width, height } = (await paper.boundingBox())!;
  const middle = y + (line!.y + line!.h / 2) * height;
  await page.mouse.move(x + line!.x * width, middle);
  await page.mouse.down();
  await page.mouse.move(x + (line!.x + line!.w) * width, middle, { steps: 6 });
  await page.mouse.up();
  await press(/^Green$/);
  await page.waitForSelector('[data-testid=ink-highlight]');
  await picture('mark');

  expect(problems).toEqual([]);
});
