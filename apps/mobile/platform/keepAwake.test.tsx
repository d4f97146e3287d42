import { awakeTags } from 'expo-keep-awake';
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
