import { act, screen, waitFor } from '@testing-library/react-native';
import { link } from 'expo/fetch';
import { openApp, press, pressSystemBack, restartApp, school, setOnline } from '@/testing';
import { makeIllustratedPdf } from '../../../../packages/book-extract/src/testing/pdfs';
import { bytesUsed, copies } from './copies';
import { downloadsOf } from './downloads';
import { readingPositions } from './reading';
import { account } from './testing/books';

const WEBP = /^data:image\/webp;base64,UklGR/;

test('pictures and the cover come with a book, reach an older copy, and need no connection', async () => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const pdf = await makeIllustratedPdf(['Cells divide', 'Leaves are green', 'Roots drink']);
  const { id } = await teacher.upload(pdf, { title: 'Cells', groupIds: [group.id] });
  await waitFor(
    async () =>
      expect((await teacher.call('getMaterial', { params: { id } })).packs).toHaveLength(1),
    { timeout: 90_000, interval: 250 },
  );
  await openApp(student);
  const copy = async () => (await account()).local.get(copies, id)!;
  const fileCount = async () => (await downloadsOf(await account()).store.files.list()).length;
  async function picture() {
    const { indexes, pictures } = downloadsOf(await account()).store;
    const { indexName, packs } = await copy();
    const { blocks } = await (await indexes.open(indexName)).page(2);
    return pictures.read(packs![0]!, 2, blocks.find(({ kind }) => kind === 'picture')!.rect);
  }

  // The pictures arrive damaged, and the book reads without them until they come whole.
  link.onChunk = async (chunk) =>
    chunk.includes('WEBP') ? Buffer.alloc(chunk.length, '<') : chunk;
  await press('Download Cells');
  await screen.findByText('Downloaded');
  await act(async () => downloadsOf(await account()).refresh());
  expect((await copy()).packs).toEqual([]);
  link.onChunk = async (chunk) => chunk;
  await act(async () => downloadsOf(await account()).refresh());
  expect(await picture()).toMatch(WEBP);

  // As 0.1.0 left it.
  const whole = await copy();
  const old = { ...whole, packs: undefined, cover: undefined };
  expect(bytesUsed([whole]) - bytesUsed([old])).toBe(whole.packs![0]!.bytes);
  await act(async () => (await account()).local.set(copies, id, old));
  await act(async () => downloadsOf(await account()).refresh());
  expect(await copy()).toMatchObject({ fileName: whole.fileName, cover: whole.cover });
  await waitFor(async () => expect(await fileCount()).toBe(2));

  await act(async () => (await account()).local.set(readingPositions, id, 2));
  setOnline(false);
  await restartApp();
  const cover = await screen.findByTestId('cover', { includeHiddenElements: true });
  expect([cover.props.source].flat()[0].uri).toMatch(WEBP);
  expect(await picture()).toMatch(WEBP);
  expect(screen.getByRole('progressbar', { name: 'Read so far in Cells' })).toHaveTextContent(
    '50%',
  );
  await press('Continue reading Cells. Page 2, 50% read');
  await screen.findByTestId('stage');
  await pressSystemBack();

  await act(async () => downloadsOf(await account()).remove([id]));
  expect(await fileCount()).toBe(0);
  expect(screen.queryByRole('button', { name: /^Continue reading/ })).toBeNull();
});
