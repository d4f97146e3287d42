import fs from 'node:fs';

/** What reached the share sheet in this test, with the file as it was at that moment. */
export const shared: { uri: string; bytes: Buffer; options: unknown }[] = [];

afterEach(() => void shared.splice(0));

export async function shareAsync(uri: string, options: unknown) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  shared.push({ uri, bytes: fs.readFileSync(new URL(uri)), options });
}
