import fs from 'node:fs';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { fill, launchApp, openApp, press, restartApp, school, setOnline } from '@/testing';
import { installDatabase } from '@/testing/native/expo-sqlite';
import { makePdf } from '../../../packages/book-extract/src/testing/pdfs';
import { openAppDevice, selectAllRecords } from '.';

const FIXTURES = path.join(__dirname, '../../../fixtures');
const releases = fs.readdirSync(FIXTURES).filter((name) => /^\d/.test(name));
const books = path.join(Paths.document.path, 'books');
const rects = [{ x: 0.125, y: 0.08, w: 0.3, h: 0.02 }];

const account = async () => (await openAppDevice()).store.getState().account!;

afterEach(() => fs.rmSync(books, { recursive: true, force: true }));

/** Ana downloads a book, marks it, and goes offline with a comment unsent and another half typed. */
async function spendADay() {
  const [teacher, ana] = [await school.teacher(), await school.student()];
  const groupIds = [(await school.group(teacher, [ana])).id];
  const pdf = await makePdf(['Cells are small.', 'En español: la fotosíntesis.']);
  const book = await teacher.indexed(await teacher.upload(pdf, { title: 'Plants', groupIds }));
  const { items } = await teacher.call('createPost', {
    body: { body: 'Read page 2 🌱', groupIds },
  });
  await openApp(ana);
  await press('Download Plants');
  await screen.findByText('Downloaded');

  const { save, store } = await account();
  const place = { materialId: book.id, page: 2 };
  const highlight = { kind: 'highlight', color: 'green', text: 'Exam!', rects } as const;
  await save('annotations', { id: crypto.randomUUID(), ...place, ...highlight });
  await waitFor(() => expect(store.getState().outbox).toEqual([]));
  setOnline(false);
  await save('annotations', { id: crypto.randomUUID(), ...place, kind: 'bookmark' });

  await restartApp(`posts/${items[0]!.id}`);
  await fill('Add a comment', '¿Y de noche?');
  await press('Send');
  await screen.findByText('Sending…');
  await fill('Add a comment', 'And what about');
}

async function expectThatDay() {
  await screen.findByRole('button', { name: /^Downloaded Plants/ });
  const state = (await account()).store.getState();
  expect(selectAllRecords(state, 'groups')).toMatchObject([{ teaches: false }]);
  const marks = selectAllRecords(state, 'annotations').sort((a, b) => a.kind.localeCompare(b.kind));
  expect(marks).toMatchObject([
    { kind: 'bookmark', page: 2 },
    { kind: 'highlight', page: 2, color: 'green', text: 'Exam!', rects },
  ]);

  await press('Search inside your books');
  await fill('Search all downloaded books', 'FOTOSINTESIS');
  await screen.findByRole('button', { name: /Page 2.*la fotosíntesis/ });

  const post = selectAllRecords(state, 'posts').find(({ body }) => body === 'Read page 2 🌱')!;
  await restartApp(`posts/${post.id}`);
  await screen.findByText('¿Y de noche?');
  await screen.findByText('Sending…');
  await screen.findByDisplayValue('And what about');
  expect(state.outbox.filter(({ route }) => route !== 'postViews')).toMatchObject([
    { route: 'annotations', body: { changes: [{ kind: 'bookmark' }] } },
    { route: 'addComment', params: { id: post.id }, body: { body: '¿Y de noche?' } },
  ]);
}

/** For tools/make-fixtures.ts. The address of this test's server is replaced by one that is nobody's. */
async function saveFixture(folder: string) {
  const { database } = await account();
  const server = 'https://school.example';
  await database.run('update accounts set server = ?', server);
  await database.run(`update local_values set json = json_quote(?) where key = 'server'`, server);
  fs.rmSync(path.join(folder, 'device.sqlite'), { force: true });
  fs.rmSync(path.join(folder, 'device-books'), { recursive: true, force: true });
  await database.run('vacuum into ?', path.join(folder, 'device.sqlite'));
  fs.cpSync(books, path.join(folder, 'device-books'), { recursive: true });
}

test('the app opens what it has written', async () => {
  await spendADay();
  await restartApp();
  await expectThatDay();
  if (process.env.FIXTURE_DIR) await saveFixture(process.env.FIXTURE_DIR);
});

test.each(releases)('the app opens what release %s wrote', async (release) => {
  installDatabase('textbook.db', fs.readFileSync(path.join(FIXTURES, release, 'device.sqlite')));
  fs.cpSync(path.join(FIXTURES, release, 'device-books'), books, { recursive: true });
  setOnline(false);
  await launchApp();
  await expectThatDay();
});
