import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { resetPdf } from 'react-native-pdf';
import { fill, press, pressSystemBack, restartApp, setOnline } from '@/testing';
import { expectPage, FIRST_WORD, layOut, openBook, perform, swipe } from './testing/book';

beforeEach(resetPdf);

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
