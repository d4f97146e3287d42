import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { providedContent } from 'expo-document-picker';

export default {
  fs: {
    hash: async (path: string, algorithm: string) =>
      createHash(algorithm).update(readFileSync(path)).digest('hex'),

    /** Makes no folder, and leaves what it wrote when the stream breaks. */
    async cp(uri: string, path: string) {
      const content = providedContent.get(uri);
      writeFileSync(path, content ?? '');
      if (content === undefined) throw new Error('Read failed');
    },
  },
};
