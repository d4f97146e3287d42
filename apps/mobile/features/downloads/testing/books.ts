import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { link } from 'expo/fetch';
import { openAppDevice } from '@/data';
import { openApp, press, restartApp, school, setOnline } from '@/testing';
import { makeHeavyPdf, makePdf } from '../../../../../packages/book-extract/src/testing/pdfs';
import { copies, parts } from '../copies';
import { openIndexRows } from '../indexRows';

export const account = async () => (await openAppDevice()).store.getState().account!;

export async function openWithBook(given?: Buffer) {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const pdf = given ?? (await makePdf(['Cells divide', 'Leaves are green']));
  const { id } = await teacher.upload(pdf, { title: 'Cells', groupIds: [group.id] });
  await openApp(student);
  const folder = new Directory(Paths.document, 'books', (await account()).key);
  const copy = async () => (await account()).local.get(copies, id)!;

  /** Each stored book is one file and one index. */
  const expectStored = (...pdfs: Buffer[]) =>
    waitFor(async () => {
      const files = folder.exists ? folder.list() : [];
      expect(files.map(({ size }) => size)).toEqual(pdfs.map(({ length }) => length));
      expect(await openIndexRows(await account()).list()).toHaveLength(pdfs.length);
    });

  async function replaceWith(next: Buffer) {
    const file = new File(Paths.cache, 'next.pdf');
    file.write(next);
    const { email, password } = teacher;
    const { accessToken } = await teacher.call('signIn', { body: { email, password } });
    await file.upload(`${school.url}/materials/${id}/file`, {
      httpMethod: 'PUT',
      fieldName: 'file',
      parameters: {},
      headers: { authorization: `Bearer ${accessToken}` },
    });
  }

  return { teacher, id, pdf, folder, copy, expectStored, replaceWith };
}

export async function download() {
  await press(/^(Download|Retry|Update) Cells/);
  await screen.findByText('Downloaded');
}

/** Holds downloads at their first piece until the result is called. */
export function holdDownloads() {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  link.onChunk = (chunk) => released.then(() => chunk);
  return release;
}

/** A download of 1 MB that has written its first 256 kB, and then hears nothing more. */
export async function openStalled() {
  const book = await openWithBook(await makeHeavyPdf(1_000_000));
  link.onChunk = (chunk, offset) =>
    offset < 300_000 ? Promise.resolve(chunk) : new Promise(() => undefined);
  await press('Download Cells');
  await screen.findByText('Downloading 26%');
  link.onChunk = async (chunk) => chunk;
  return book;
}

export async function openPaused() {
  const book = await openStalled();
  setOnline(false);
  await restartApp();
  await screen.findByText(/^Paused at \d\d%/);
  return book;
}

/** The Range of each request for a book from now on. */
export function watchRanges() {
  const ranges: string[] = [];
  link.onRequest = (url, headers) => {
    if (url.includes('/file')) ranges.push(headers.range);
    return headers;
  };
  return ranges;
}

/** The unfinished downloads that the next start would find. */
export const savedParts = async () =>
  (await account()).database.all('select key from local_values where name = ?', parts.name);

export async function failSavesWhile(diskIsFull: () => boolean) {
  const { database } = await account();
  const { save } = database;
  database.save = async (...statement) => {
    if (diskIsFull()) throw new Error('database or disk is full');
    return save(...statement);
  };
}
