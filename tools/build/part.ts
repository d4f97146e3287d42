import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Something that is built from a folder of `apps`, into the `dist` folder there. */
export interface Part {
  title: string;
  app: string;
  build(output: string): Promise<void>;
}

export const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|testing|.*\.test\.tsx?)$/;

/** Every file below `folder`, leaving out the files and folders whose name matches `skip`. */
export function filesIn(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skip?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, skip) : [path];
    });
}
