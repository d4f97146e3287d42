import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pdfViews } from 'react-native-pdf';
import { fill, openApp, press, pressSystemBack, restartApp, school, setOnline } from '@/testing';
import { makePdf, type PageSpec } from '../../../../packages/book-extract/src/testing/pdfs';

const LESSONS = [
  'Cells are small.',
  'Photosynthesis needs light.',
  'Roots drink.',
  'No photosynthesis at night.',
  '',
];

/** The stage is as large as an A4 page in points, so a place on one is the same on the other. */
const A4 = { width: 595, height: 842 };
const FIRST_WORD = { x: 85, y: 81 };

async function layOut(size = A4) {
  await fireEvent(await screen.findByTestId('stage'), 'layout', { nativeEvent: { layout: size } });
}

async function expectPage(page: number) {
  await screen.findByRole('img', { name: `Page ${page}`, busy: false });
  await screen.findByRole('article');
  expect(pdfViews.filter(({ mounted }) => mounted)).toMatchObject([{ page }]);
}

async function openBook(pages: (string | PageSpec)[] = LESSONS) {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const { id } = await teacher.upload(await makePdf(pages), { groupIds: [group.id] });
  await waitFor(
    async () =>
      expect(await teacher.call('getMaterial', { params: { id } })).toMatchObject({
        processing: 'ready',
      }),
    { timeout: 60_000, interval: 250 },
  );
  await openApp(student, `read/${id}`);
  await press('Download');
  await layOut();
  await expectPage(1);
  return { student, id };
}

async function perform(gesture: string, ...events: object[]) {
  const [first, last] = [events[0], events.at(-1)];
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gesture), [
      { ...first, state: State.BEGAN },
      ...events.map((event) => ({ ...event, state: State.ACTIVE })),
      { ...last, state: State.END },
    ]),
  );
}

const swipe = (by: number) =>
  perform(
    'page-drag',
    { x: 300, y: 400, translationX: 0 },
    { x: 300 + by, y: 400, translationX: by, velocityX: by },
  );

beforeEach(() => {
  pdfViews.length = 0;
});

test('a note being typed outlives a revoked sign-in', async () => {
  const { student, id } = await openBook(['Cells are small.']);
  await press('Add a note to this page');
  await fill('Your note', 'Half a thought');
  const { email, password } = student;
  await student.call('changePassword', {
    body: { currentPassword: password, newPassword: password },
  });
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
  await screen.findByDisplayValue('Half a thought');

  await restartApp(`read/${id}`);
  await screen.findByDisplayValue('Half a thought');
  await press('Save');
  await layOut();
  await screen.findByTestId('note-pin');
  await restartApp(`read/${id}`);
  await layOut();
  expect(screen.queryByDisplayValue('Half a thought')).toBeNull();
});

test('the native view is mounted once, and its props never change', async () => {
  await openBook();
  await swipe(-250);
  await expectPage(2);
  await perform('page-tap', { x: 580, y: 400 });
  await expectPage(3);
  await perform(
    'page-pinch',
    { scale: 1, focalX: 90, focalY: 90 },
    { scale: 2, focalX: 90, focalY: 90, numberOfPointers: 2 },
  );
  await press('Bookmark this page');
  await layOut({ width: 842, height: 595 });
  await press('Search this book');
  await fill('Search this book', 'night');
  await press(/^Page 4/);
  await expectPage(4);
  await fireEvent(screen.getByLabelText('Position in the book'), 'slidingComplete', 1);
  await expectPage(1);

  expect(pdfViews).toHaveLength(1);
  expect(pdfViews[0]!.renders).toHaveLength(1);
  expect(pdfViews[0]!.renders[0]).toMatchObject({
    source: { uri: expect.stringMatching(/^file:\/\//) },
    singlePage: Platform.OS === 'ios',
    spacing: 0,
    fitPolicy: 0,
    scale: 1,
    minScale: 1,
    maxScale: 1,
    scrollEnabled: false,
    trustAllCerts: false,
  });
});

test('pages of mixed sizes get a view each on Android, and none for a page that is skipped', async () => {
  await openBook(['Upright', 'Skipped', { text: 'Turned', rotation: 90 }]);
  await act(async () => {
    for (let turn = 0; turn < 2; turn++)
      fireGestureHandler(getByGestureTestId('page-tap'), [{ x: 580, y: 400 }]);
  });
  await expectPage(3);
  expect(
    pdfViews.map(({ renders }) => renders.map(({ page, singlePage }) => ({ page, singlePage }))),
  ).toEqual((Platform.OS === 'android' ? [1, 3] : [1]).map((page) => [{ page, singlePage: true }]));
});

test('marks made offline outlive a kill, and sync later', async () => {
  const { student, id } = await openBook();
  setOnline(false);
  await perform('page-hold', FIRST_WORD);
  await screen.findByTestId('end-handle');
  await perform('page-drag', { x: 103, y: 96 }, { x: 400, y: 96 });
  await press('Green');
  await screen.findByTestId('ink-highlight');
  await press(/^Go to page/);
  await fill('Page number', '5');
  await press('Go');
  await expectPage(5);
  await press('Bookmark this page');
  await press('Add a note to this page');
  await fill('Your note', 'Draw the leaf here');
  await press('Save');
  await screen.findByTestId('note-pin');

  await restartApp(`read/${id}`);
  await layOut();
  await expectPage(5);
  await screen.findByRole('button', { name: 'Remove bookmark' });
  await press('Contents, bookmarks and notes');
  await press('Notes', 'radio');
  await screen.findByText('Draw the leaf here');
  await press(/Cells are small\./);
  await expectPage(1);
  await screen.findByTestId('ink-highlight');

  setOnline(true);
  await waitFor(async () => {
    const { items } = await student.call('annotations', { body: { changes: [] } });
    expect(items.map(({ kind, page, color }) => `${kind} ${page} ${color}`).sort()).toEqual([
      'bookmark 5 null',
      'highlight 1 green',
      'note 5 null',
    ]);
  });
});

test('a word is copied, underlined, deleted and brought back', async () => {
  await openBook();
  await perform('page-hold', FIRST_WORD);
  await press('Copy');
  await waitFor(async () => expect(await getStringAsync()).toBe('Cells'));

  await perform('page-hold', FIRST_WORD);
  await press('Underline');
  await screen.findByTestId('ink-underline');
  await perform('page-tap', FIRST_WORD);
  await press('Delete');
  await screen.findByText('Underline deleted');
  expect(screen.queryByTestId('ink-underline')).toBeNull();
  await press('Undo');
  await screen.findByTestId('ink-underline');
});

test('search works offline, in a book and from the Library', async () => {
  await openBook();
  setOnline(false);
  await press('Search this book');
  await fill('Search this book', 'photosinthesis');
  await press(/^Search for “photosynthesis”/i);
  await screen.findByText('2 results');
  await press(/^Page 2/);
  await expectPage(2);
  await screen.findByTestId('ink-current-hit');
  await press('Next result');
  await expectPage(4);
  await screen.findByText('2 of 2');

  await press('Back to the results');
  await screen.findByText('2 results');
  await pressSystemBack();
  await press('Back to page 1');
  await expectPage(1);

  await restartApp('search');
  await fill('Search all downloaded books', 'roots');
  await press(/^Page 3/);
  await layOut();
  await expectPage(3);
  await screen.findByTestId('ink-current-hit');
});

test('best matches, nearby words, word forms and a look-up work offline', async () => {
  await openBook([
    'Osmosis comes later, with chloroplasts.',
    'Osmosis is the flow of water through a membrane. It needs no energy.',
    'A chloroplast is green.',
  ]);
  setOnline(false);
  await perform('page-hold', FIRST_WORD);
  await press('Look up in this book');
  await screen.findByText('Osmosis is the flow of water through a membrane.');
  await expectPage(1);
  await press(/^Osmosis is the flow/);
  await expectPage(2);
  await screen.findByText('Best match 1 of 2');

  await press('Back to the results');
  await fill('Search this book', 'membrane osmosis');
  await screen.findByText('1 result');
  await press(/^Page 2/);
  await waitFor(() => expect(screen.getAllByTestId('ink-current-hit')).toHaveLength(2));

  await press('Back to the results');
  await fill('Search this book', 'chloroplasts');
  await press('Also 1 for “chloroplast”');
  await screen.findByText('2 results');
});

test('a note is suggested and shown, and a Library hit keeps the reading place', async () => {
  const { id } = await openBook();
  await swipe(-250);
  await press('Add a note to this page');
  await fill('Your note', 'Ask about stomata');
  await press('Save');
  await screen.findByTestId('note-pin');
  await swipe(-250);
  await expectPage(3);

  await restartApp('search');
  await fill('Search all downloaded books', 'stomatta');
  await press('Search for “stomata”');
  await press(/^Your note/);
  await layOut();
  await expectPage(2);
  await screen.findByRole('button', { name: 'Edit note' });
  await screen.findByRole('button', { name: 'Back to page 3' });

  await restartApp(`read/${id}`);
  await layOut();
  await expectPage(3);
});
