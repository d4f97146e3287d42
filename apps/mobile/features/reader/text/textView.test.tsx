import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { Share, View } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fill, openApp, press, restartApp, school, setOnline } from '@/testing';
import { makeIllustratedPdf } from '../../../../../packages/book-extract/src/testing/pdfs';
import { layOut, perform } from '../testing/book';

const PAGES = ['Green leaves need light for photo-\nsynthesis to work.', 'Roots drink water.'];
const [ADVANCE, LINE, COLUMNS, INSET] = [10, 26, 30, 20];
const hidden = { includeHiddenElements: true };

const textOf = (node: { children: unknown[] } | string): string =>
  typeof node === 'string' ? node : node.children.map((child) => textOf(child as never)).join('');

/** Reports lines as the phones do: each with its text, and the space or line feed that ends it. */
async function reportLines(testID: string) {
  for (const node of await screen.findAllByTestId(testID, hidden)) {
    const texts = textOf(node).match(new RegExp(`.{1,${COLUMNS}}(?:[ \n]|$)`, 'g'))!;
    const lines = texts.map((text, row) => {
      const width = text.replace(/[\n\u200e]/g, '').length * ADVANCE;
      return { text, x: 0, y: row * LINE, width, height: LINE };
    });
    await act(() => node.props.onTextLayout({ nativeEvent: { lines } }));
  }
}

async function setText() {
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_outer, report) => report(INSET, INSET, 350, 2 * LINE));
  await reportLines('flowed-text');
  await reportLines('ruler');
}

const at = (row: number, column: number) => ({
  x: INSET + column * ADVANCE,
  y: INSET + (row + 0.5) * LINE,
});

const inked = (name: string) => screen.getAllByTestId(`ink-${name}`).map(textOf).join('');

test('the text view marks, finds and enlarges offline, and its notes outlive the download', async () => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const pdf = await makeIllustratedPdf(PAGES);
  const { id } = await teacher.upload(pdf, { title: 'Plants', groupIds: [group.id] });
  await waitFor(
    async () =>
      expect((await teacher.call('getMaterial', { params: { id } })).packs).toHaveLength(1),
    { timeout: 60_000, interval: 250 },
  );
  await openApp(student, `read/${id}`);
  await press('Download');
  await press('Read as text');
  setOnline(false);
  await screen.findByText('Green leaves need light for photosynthesis to work.');

  // The lines are "Green leaves need light for " and "photosynthesis to work."
  await setText();
  await perform('text-hold', at(0, 20));
  expect(inked('selection')).toBe('light');
  const { x, y } = at(1, 14);
  const end = at(0, 23);
  await perform(
    'end-handle-drag',
    { absoluteX: end.x, absoluteY: end.y },
    { absoluteX: x, absoluteY: y },
  );
  expect(inked('selection')).toBe('light for photosynthesis');
  await press('Green');
  await waitFor(() => expect(inked('highlight')).toBe('light for photosynthesis'));

  // A tap begins a long press that never comes about. `fireGestureHandler` would see it through.
  await act(async () => getByGestureTestId('text-hold').handlers.onBegin(at(1, 3)));
  await fireEvent.press(screen.getByTestId('text-view'));
  await press('Note');
  await fill('Your note', 'Why green?');
  await press('Save');
  await screen.findByRole('button', { name: 'Your note: Why green?' });

  await press('Enlarge picture');
  await screen.findByTestId('large-picture');
  await press('Close');
  await perform('text-swipe', { translationX: 0 }, { translationX: -200, velocityX: -300 });
  await screen.findByText('Roots drink water.');

  await restartApp(`read/${id}`);
  await screen.findByText('Roots drink water.');
  await press('Search this book');
  await fill('Search this book', 'leaves');
  await press(/^Page 1/);
  await waitFor(() => expect(inked('current-hit')).toBe('leaves'));
  await press('Page view');
  await layOut();
  await waitFor(() => expect(screen.getAllByTestId('ink-highlight')).toHaveLength(2));

  await restartApp();
  await press('More options for Plants');
  await press('Remove download');
  await press('Remove');
  await screen.findByText('1 material · 0 on this device');
  await press('More options for Plants');
  await press('Your notes');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share notes');
  await press('Share as text');
  expect(share).toHaveBeenCalledWith({
    message: 'Plants\n\nPage 1 · Green\n“light for photosynthesis”\nWhy green?',
  });
  await press('Share notes');
  await press('Print or save as PDF');
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      html: expect.stringContaining('Why green?'),
      margins: { top: 48, right: 48, bottom: 48, left: 48 },
    }),
  );
});
