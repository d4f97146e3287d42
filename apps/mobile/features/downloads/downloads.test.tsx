import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { awakeTags } from 'expo-keep-awake';
import { link } from 'expo/fetch';
import { disk } from 'expo-file-system';
import { openApp, openTab, press, restartApp, school, setOnline } from '@/testing';
import { makeHeavyPdf, makePdf } from '../../../../packages/book-extract/src/testing/pdfs';
import { attempts, copies, parts } from './copies';
import { downloadsOf } from './downloads';
import { openIndexRows } from './indexRows';
import {
  account,
  download,
  failSavesWhile,
  holdDownloads,
  openPaused,
  openStalled,
  openWithBook,
  savedParts,
  watchRanges,
} from './testing/books';

test('a downloaded book is searchable after a restart without a connection', async () => {
  const { pdf, copy, expectStored } = await openWithBook();
  await download();
  await waitFor(async () => expect((await copy()).processing).toBe('ready'));
  await expectStored(pdf);

  setOnline(false);
  await restartApp();
  await screen.findByText('Downloaded');
  const book = await openIndexRows(await account()).open((await copy()).indexName);
  expect((await (await book.search('LEAVES')).hits(0, 5)).map(({ page }) => page)).toEqual([2]);
});

test('a download waits for the text of a new book, and says so if it ends without', async () => {
  const { teacher, id, copy } = await openWithBook();
  const { apply, local } = await account();
  const ready = await waitFor(async () => {
    const material = await teacher.call('getMaterial', { params: { id } });
    expect(material.processing).toBe('ready');
    return material;
  });
  const stampIn = (year: number) => ready.stamp.replace(/^\d+/, String(year));
  const pending = { ...ready, processing: 'pending', indexVersion: 1, stamp: stampIn(3000) };
  await act(() => apply({ materials: [pending] }));

  await press('Download Cells');
  await screen.findByText(/has not all arrived/);
  await downloadsOf(await account()).store.sweep();
  expect(local.get(attempts, id)).toMatchObject({ progress: 0.99 });
  setOnline(false);
  await screen.findByRole('button', { name: /^Downloaded Cells.*has not all arrived/ });

  setOnline(true);
  await act(() => apply({ materials: [{ ...ready, stamp: stampIn(3001) }] }));
  await waitFor(() => expect(screen.queryByText(/has not all arrived/)).toBeNull());
  expect((await copy()).indexVersion).toBe(ready.indexVersion);
});

test('a better index is fetched without the book', async () => {
  const { id, pdf, copy, expectStored } = await openWithBook();
  await download();
  await waitFor(async () => expect((await copy()).processing).toBe('ready'));
  const before = await copy();
  link.onChunk = jest.fn();

  await (await account()).local.set(copies, id, { ...before, indexVersion: 1 });
  await waitFor(async () => expect((await copy()).indexVersion).toBe(before.indexVersion));
  expect((await copy()).indexName).not.toBe(before.indexName);
  expect((await copy()).fileName).toBe(before.fileName);
  expect(link.onChunk).not.toHaveBeenCalled();
  await expectStored(pdf);
});

test('an index in a format that is too new is fetched once, and the old one stays', async () => {
  const { id, copy } = await openWithBook();
  await download();
  await waitFor(async () => expect((await copy()).processing).toBe('ready'));
  const before = { ...(await copy()), indexVersion: 1 };
  const headers = { 'x-contract-version': '1' };
  const data = '{"format":"textbook-index","version":9}\n';
  const get = jest.spyOn(axios, 'get').mockResolvedValue({ status: 200, headers, data });

  await act(async () => (await account()).local.set(copies, id, before));
  await downloadsOf(await account()).refresh();
  await downloadsOf(await account()).refresh();
  expect(get.mock.calls.filter(([url]) => url.includes('/index'))).toHaveLength(1);
  get.mockRestore();
  expect(await copy()).toEqual(before);
  const book = await openIndexRows(await account()).open(before.indexName);
  expect((await book.search('leaves')).count).toBe(1);
});

test.each([
  ['before it starts', () => (disk.freeBytes = 100)],
  [
    'on the way',
    () =>
      (disk.onWrite = () => {
        disk.freeBytes = 0;
        throw new Error('write failed: ENOSPC');
      }),
  ],
])('a disk that is full %s shows "Not enough space"', async (_when, fillDisk) => {
  const { pdf, expectStored } = await openWithBook();
  const healthy = { ...disk };
  fillDisk();
  await press('Download Cells');
  await screen.findByText('Not enough space');
  await expectStored();

  Object.assign(disk, healthy);
  await download();
  await expectStored(pdf);
});

test('a file that is not the book is a failure', async () => {
  const { expectStored } = await openWithBook();
  link.onChunk = async (chunk) => chunk.reverse();
  await press('Download Cells');
  await screen.findByText(/did not arrive whole/);
  await expectStored();
});

test('a download can be cancelled and started again at once', async () => {
  const { pdf, expectStored } = await openWithBook();
  const release = holdDownloads();
  await press('Download Cells');
  await press('Cancel the download of Cells');
  await press('Download Cells');
  await screen.findByText('Downloading 0%');
  release();
  await screen.findByText('Downloaded');
  await expectStored(pdf);
});

test('a download goes on by itself from each place where it broke off', async () => {
  const { pdf, expectStored } = await openWithBook(await makeHeavyPdf(1_000_000));
  const ranges = watchRanges();
  link.onChunk = async (chunk, offset) => {
    if (offset < 400_000) return chunk;
    await new Promise(setImmediate);
    throw new Error('Software caused connection abort');
  };
  await download();
  await expectStored(pdf);
  const starts = ranges.map((range) => Number(/\d+/.exec(range)));
  expect(starts.map((start) => Math.floor(start / 400_000))).toEqual([0, 1, 2]);
});

test('after a kill, a download keeps its part, loses its leftovers, and continues', async () => {
  const { pdf, folder, expectStored } = await openStalled();
  expect(awakeTags.size).toBe(1);
  await openIndexRows(await account()).write('half-written', ['row']);
  setOnline(false);
  await restartApp();
  await screen.findByText('It continues when the connection returns.');
  const [{ size }] = folder.list();
  expect(size).toBeGreaterThanOrEqual(262_144);
  await screen.findByText(`Paused at ${Math.floor((100 * size) / pdf.length)}%`);

  const ranges = watchRanges();
  setOnline(true);
  await screen.findByText('Downloaded');
  expect(new Set(ranges)).toEqual(new Set([`bytes=${size}-${pdf.length - 1}`]));
  await expectStored(pdf);
});

test('a book that is replaced while its download waits starts afresh', async () => {
  const { replaceWith, expectStored } = await openPaused();
  const second = await makePdf(['A', 'second', 'edition']);
  await replaceWith(second);
  setOnline(true);
  await screen.findByText('Downloaded');
  await expectStored(second);
});

test('a part counts as storage used, and goes with "Remove downloads"', async () => {
  const { expectStored } = await openPaused();
  await openTab('Settings');
  await screen.findByText(/^[23]\d\d(\.\d)? kB$/i);
  await press(/Remove downloads/);
  await press('Remove');
  await expectStored();
  expect(await savedParts()).toEqual([]);
});

test.each([
  ['has gained nothing for a week', { activeAt: 0 }, 'No connection'],
  ['has closed the app three times', { kills: 3 }, /could not save the book/],
])('a download that %s fails, and its part is deleted', async (_why, change, cause) => {
  const { id, expectStored } = await openStalled();
  const { local } = await account();
  await act(() => local.set(parts, id, { ...local.get(parts, id), ...change }));
  setOnline(false);
  await restartApp();
  await screen.findByRole('button', { name: 'Retry Cells' });
  expect(screen.getByText(cause)).toBeOnTheScreen();
  await expectStored();
});

test('closing the app while it waits for the index does not count against the book', async () => {
  const { id } = await openWithBook();
  const get = jest.spyOn(axios, 'get').mockReturnValue(new Promise(() => undefined));
  await press('Download Cells');
  await waitFor(() => expect(get.mock.calls.join()).toContain('/index'));
  get.mockRestore();
  expect((await account()).local.get(parts, id)).toMatchObject({ kills: 0 });
});

test('a download that is cancelled on a full disk does not come back', async () => {
  const { folder } = await openStalled();
  await failSavesWhile(() => folder.list().length > 0);
  await press('Cancel the download of Cells');
  await waitFor(async () => expect(await savedParts()).toEqual([]));
});

test('a disk that fails is not taken for a lost connection', async () => {
  await openWithBook();
  disk.onWrite = () => {
    throw new Error('write failed: EIO');
  };
  await press('Download Cells');
  await screen.findByText(/could not save the book/);
});

test.each([
  ['title', { title: 'Old title' }],
  ['index', { indexVersion: 1 }],
])('a new %s that cannot be saved is not tried for ever', async (_what, outdated) => {
  const { id, copy } = await openWithBook();
  await download();
  await waitFor(async () => expect((await copy()).processing).toBe('ready'));
  const [before, signedIn] = [await copy(), await account()];
  const { local } = signedIn;
  const set = local.set;
  const saves = jest.spyOn(local, 'set').mockImplementation(async (...change) => {
    await set(...change);
    throw new Error('database or disk is full');
  });

  await act(() => set(copies, id, { ...before, ...outdated }));
  await waitFor(() => expect(saves).toHaveBeenCalled());
  await act(downloadsOf(signedIn).refresh);
  saves.mockClear();
  await act(downloadsOf(signedIn).refresh);
  expect(saves).not.toHaveBeenCalled();
  expect(await copy()).toMatchObject({ title: 'Cells', indexName: before.indexName });
});

test('a book whose file the system deleted can be downloaded again', async () => {
  const { pdf, folder, expectStored } = await openWithBook();
  await download();
  folder.delete();
  await restartApp();
  await screen.findByText('Not downloaded');
  await download();
  await expectStored(pdf);
});

test('an expired token is refreshed', async () => {
  await openWithBook();
  link.onRequest = jest
    .fn(link.onRequest)
    .mockImplementationOnce((_url, headers) => ({ ...headers, authorization: 'Bearer old' }));
  await download();
  expect(link.onRequest).toHaveBeenCalledTimes(2);
});

test.each([
  [500, 'Something went wrong on the server'],
  [503, 'The server is busy. Try again shortly.'],
])('a download that gets a %i names the server', async (status, cause) => {
  await openWithBook();
  const transfer = jest.spyOn(await account(), 'transfer').mockResolvedValue({ status, body: '' });
  await press('Download Cells');
  await screen.findByText(cause);
  transfer.mockRestore();
});

test('a failed update says that the old copy opens, and ends when the server is back', async () => {
  const { pdf, copy, expectStored, replaceWith } = await openWithBook();
  await download();
  const second = await makePdf(['A', 'second', 'edition']);
  await replaceWith(second);
  await screen.findByText('Update available');

  setOnline(false);
  await press('Update Cells');
  await screen.findByText('Update failed');
  expect(screen.getByText('The copy that you have still opens.')).toBeOnTheScreen();
  await expectStored(pdf);
  expect(await copy()).toMatchObject({ version: 1, pageCount: 2 });

  setOnline(true);
  await screen.findByText('Downloaded');
  await expectStored(second);
  expect(await copy()).toMatchObject({ version: 2, pageCount: 3 });
});

test('a teacher’s own book is never "No longer shared"', async () => {
  const teacher = await school.teacher();
  const pdf = await makePdf(['Cells divide']);
  const [here, elsewhere] = ['Cells', 'Genes'];
  await teacher.upload(pdf, { title: here });
  const { id } = await teacher.upload(pdf, { title: elsewhere });
  await openApp(teacher);
  await press(`Download ${here}`);
  await press(`Download ${elsewhere}`);
  await waitFor(() => expect(screen.getAllByText('Downloaded')).toHaveLength(2));

  await press(`More options for ${here}`);
  await press('Delete material');
  await press('Delete');
  await teacher.call('deleteMaterial', { params: { id } });
  await screen.findByText('1 material · 1 on this device');
  await screen.findByRole('button', { name: /^Only on this device Genes/ });
});

test('a deleted material stays as a copy, until downloads are removed', async () => {
  const { teacher, id, pdf, expectStored } = await openWithBook();
  await download();
  await teacher.call('deleteMaterial', { params: { id } });
  await screen.findByText('No longer shared');
  await expectStored(pdf);

  await openTab('Settings');
  await press(/Remove downloads/);
  await screen.findByText(/“Cells” is no longer shared/);
  await press('Remove');
  await screen.findByText('0 books on this device');
  await expectStored();
});
