import { providedContent, willPick } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { clearPickedFiles, pickFiles } from './pickFile';

const copies = () => new Directory(Paths.cache, 'DocumentPicker').list();

async function pickOnAndroid(statedSize?: number | null) {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  willPick('Cells.pdf', '%PDF-1.7', statedSize);
  const [file] = await pickFiles('application/pdf');
  platform.restore();
  return file;
}

beforeEach(clearPickedFiles);

test('Android gives the size of a file without copying it', async () => {
  expect(await pickOnAndroid(4e9)).toMatchObject({ name: 'Cells.pdf', size: 4e9 });
  expect(copies()).toEqual([]);
});

test.each([8, 3, null])('a file whose provider states the size %s is read whole', async (size) => {
  const file = await pickOnAndroid(size);
  expect(String(await file.firstBytes(100))).toBe('%PDF-1.7');
  expect(file.size).toBe(8);
  file.release();
  await new Promise(setImmediate);
  expect(copies()).toEqual([]);
});

test('a provider that breaks off leaves no copy', async () => {
  const file = await pickOnAndroid();
  providedContent.clear();
  await expect(file.firstBytes(100)).rejects.toThrow('Read failed');
  expect(copies()).toEqual([]);
});
