import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { PDFDocument } from 'pdf-lib';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { pdfEngine, pdfViews, releaseLoads, resetPdf } from 'react-native-pdf';
import { press, pressSystemBack, restartApp, setOnline } from '@/testing';
import { makePdf } from '../../../../packages/book-extract/src/testing/pdfs';
import { rendererFailure } from '../../withSafePdfClose';
import { expectPage, FIRST_WORD, layOut, openBook, perform, swipe } from './testing/book';

const android = Platform.OS === 'android';

beforeEach(resetPdf);

/** How wide, in pixels, each native view is laid out. */
const sheetWidths = () =>
  screen.getAllByTestId('pdf', { hidden: true }).map((view) => {
    while (!StyleSheet.flatten(view.props.style)?.width) view = view.parent!;
    return Math.round(StyleSheet.flatten(view.props.style).width * PixelRatio.get());
  });

/** A page that is one picture, with a stamp on it. */
async function makeScan() {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([595, 842]);
  const picture = {
    Subtype: 'Image',
    Width: 1,
    Height: 1,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 8,
  };
  const image = pdf.context.register(pdf.context.stream(Uint8Array.of(250), picture));
  const content = `q 595 0 0 842 0 0 cm ${page.node.newXObject('Scan', image)} Do Q`;
  page.node.addContentStream(pdf.context.register(pdf.context.stream(content)));
  page.drawText('School library', { x: 72, y: 40, size: 10 });
  return Buffer.from(await pdf.save());
}

const pinch = (scale: number) =>
  perform(
    'page-pinch',
    { scale: 1, focalX: 90, focalY: 90 },
    { scale, focalX: 90, focalY: 90, numberOfPointers: 2 },
  );

test('no native view is ever given new props, and a long book opens by parsing one page', async () => {
  await openBook(['Cells are small.', 'Skipped', ...Array(40).fill('More.'), 'At night.']);
  expect(pdfEngine.pagesParsed).toBe(android ? 1 : 0);
  await swipe(-250);
  await expectPage(2);
  await perform('page-tap', { x: 580, y: 400 });
  await expectPage(3);
  await pinch(2);
  await layOut({ width: 842, height: 595 });
  await press('Appearance');
  await press('Night', 'radio');
  await screen.findAllByTestId('night-paper', { hidden: true });
  await press('Close');
  await fireEvent(screen.getByLabelText('Position in the book'), 'slidingComplete', 43);
  await expectPage(43);

  if (!android) expect(pdfViews).toHaveLength(1);
  for (const { renders } of pdfViews) {
    expect(renders).toMatchObject([
      {
        source: { uri: expect.stringMatching(/^file:\/\//) },
        singlePage: true,
        spacing: 0,
        fitPolicy: 0,
        scale: 1,
        minScale: 1,
        maxScale: 1,
        scrollEnabled: false,
        trustAllCerts: false,
      },
    ]);
  }
});

test('covering the reader while it draws is survived, and the right page shows on return', async () => {
  await openBook(['Cover', 'Cells are small.', { text: 'Turned', rotation: 90 }]);
  await swipe(-250);
  await expectPage(2);
  await perform('page-hold', FIRST_WORD);
  await press('Ask about this');
  await screen.findByText(/· Page 2$/);

  pdfEngine.heldLoads = [];
  await pressSystemBack();
  if (android) await screen.findByRole('img', { name: 'Page 2', busy: true });
  if (android) await screen.findByLabelText(/^Loading/);
  await act(async () => releaseLoads());
  await expectPage(2);
  await swipe(-250);
  await expectPage(3);

  expect(pdfEngine.uncaught.length > 0).toBe(android);
  for (const { thread, exception } of pdfEngine.uncaught) {
    expect(thread).toBe(rendererFailure.thread);
    expect(rendererFailure.exceptions).toContain(exception);
  }
});

test('a broken page fails alone', async () => {
  pdfEngine.brokenPages = [2];
  await openBook(['First', 'Broken', 'Third']);
  await swipe(-250);
  if (android) await screen.findByText('This page could not be shown');
  await swipe(-250);
  await expectPage(3);
});

test('Android draws a scan small at first, and larger once it is magnified', async () => {
  await openBook(await makeScan());
  expect(sheetWidths()).toEqual([android ? 1080 : 2000]);
  await press('Appearance');
  await press('Sepia', 'radio');
  await press('Close');
  await pinch(3);
  await waitFor(() => expect(sheetWidths()).toEqual(android ? [1080, 2000] : [2000]));
  // The larger is clear until it has drawn, so a film on each would tint the page twice.
  expect(screen.getAllByTestId('sepia-paper', { hidden: true })).toHaveLength(1);
});

test('links work offline: inside the book with a way back, and to the web once its address is shown', async () => {
  const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const url = 'https://example.org/cells';
  await openBook([{ text: 'Cells', link: 3 }, 'Between', { text: 'More on the web', link: url }]);
  setOnline(false);
  await perform('page-tap', FIRST_WORD);
  await expectPage(3);
  await screen.findByRole('link', { name: `More on the web, ${url}` });
  await perform('page-tap', { ...FIRST_WORD, x: 170 });
  await screen.findByText(url);
  expect(opened).not.toHaveBeenCalled();
  await press('Open');
  await waitFor(() => expect(opened).toHaveBeenCalledWith(url));
  await press('Back to page 1');
  await expectPage(1);
});

test('after a page is added, a mark is not painted on other words, and can be moved to its own', async () => {
  const { teacher, student, id } = await openBook(['Cells are small.']);
  await perform('page-hold', FIRST_WORD);
  await press('Green');
  await screen.findByTestId('ink-highlight');
  await press('Bookmark this page');
  await screen.findByRole('button', { name: 'Remove bookmark' });
  const past = { id: crypto.randomUUID(), materialId: id, page: 9, kind: 'note', text: 'Lost' };
  await student.call('annotations', {
    body: { changes: [{ ...past, updatedAt: new Date().toISOString() }] },
  });
  await teacher.replaceFile({ id }, await makePdf(['Preface to this edition', 'Cells are small.']));
  await teacher.indexed({ id });
  await restartApp('library');
  await press(/^Update/);
  await screen.findByText(/^Downloaded/);

  await restartApp(`read/${id}`);
  await layOut();
  await press('Contents, bookmarks and notes');
  await press('Bookmarks', 'radio');
  await press(/Page 1.*From an earlier version/);
  await press(/2 marks from an earlier version/);
  expect(screen.queryByTestId('ink-highlight')).toBeNull();
  await screen.findByRole('button', { name: 'Move to page 2' });
  await press('Keep on this page');
  await press(/1 mark from an earlier version/);
  await press('Move to page 2');
  await expectPage(2);
  await screen.findByTestId('ink-highlight');

  await press('Contents, bookmarks and notes');
  await press('Notes', 'radio');
  await press(/From an earlier version.*Lost/);
  await screen.findByText(/now ends before this mark \(PDF page 9\)/);
});
