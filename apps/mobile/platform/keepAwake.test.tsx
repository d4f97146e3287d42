import { appWindow, awakeTags } from 'expo-keep-awake';
import { serverUrl } from '@/testing/network';
import { keepingAwake } from './keepAwake';
import { fileFromBytes } from './pickFile';

const request = (signal: AbortSignal) => ({
  url: `${serverUrl}/health`,
  headers: {},
  signal,
  onProgress: () => undefined,
});

test('the screen stays on until the last transfer has ended, however it ends', async () => {
  const file = fileFromBytes('Cells.pdf', 'application/pdf', Buffer.from('%PDF-'));
  const cancel = new AbortController();

  const download = keepingAwake(fetch(`${serverUrl}/health`));
  const upload = file.upload({ ...request(cancel.signal), method: 'POST', fields: {} });
  expect(awakeTags.size).toBe(2);

  cancel.abort();
  expect(await Promise.allSettled([download, upload])).toMatchObject([
    { status: 'fulfilled' },
    { status: 'rejected' },
  ]);
  expect(awakeTags.size).toBe(0);
});

test('a transfer that ended while the app had no window does not spoil the next', async () => {
  const first = keepingAwake(Promise.resolve());
  Object.assign(appWindow, { open: false, keptOn: false });
  await first;

  appWindow.open = true;
  const second = keepingAwake(Promise.resolve());
  expect(appWindow.keptOn).toBe(true);
  await second;
  expect(appWindow.keptOn).toBe(false);
});
