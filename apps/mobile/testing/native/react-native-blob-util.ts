import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

export default {
  fs: {
    hash: async (path: string, algorithm: string) =>
      createHash(algorithm).update(readFileSync(path)).digest('hex'),
  },
};
