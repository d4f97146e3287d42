import { randomUUID } from 'node:crypto';
import { File, Paths } from './expo-file-system';

/** Like the library, it leaves a file of a random name in the cache. Here that holds the HTML. */
export const printToFileAsync = jest.fn(async ({ html }: { html: string }) => {
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
});
