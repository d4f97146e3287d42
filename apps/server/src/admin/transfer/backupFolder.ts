import { statSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { folderStore } from '../../storage/folderStore';
import { checksumOf } from './files';

// A backup's layout. Later releases must read it: see docs/formats.md.

/** Not the name that a server uses, so that none can run on a backup and skip the restore. */
export const DATABASE = 'database.sqlite';
export const FILES = 'files';
/** Written last, in the format of `sha256sum`. */
const CHECKSUMS = 'SHA256SUMS';

/** Marks the backup as whole. */
export async function seal(folder: string, keys: string[]): Promise<void> {
  const contents = await folderStore(folder);
  let lines = '';
  for (const name of [DATABASE, ...keys.map((key) => `${FILES}/${key}`)]) {
    lines += `${await checksumOf(contents, name)}  ${name}\n`;
  }
  await contents.create(CHECKSUMS, (path) => writeFile(path, lines, { mode: 0o600 }));
}

export async function verify(folder: string): Promise<void> {
  const listPath = join(folder, CHECKSUMS);
  if (!statSync(listPath, { throwIfNoEntry: false })) {
    throw new Error(`${folder} is not a whole backup: it has no ${CHECKSUMS}.`);
  }
  const contents = await folderStore(folder);
  for (const line of (await readFile(listPath, 'utf8')).trimEnd().split('\n')) {
    const [checksum, name = DATABASE] = line.split('  ');
    if (checksum !== (await checksumOf(contents, name))) {
      throw new Error(`The backup ${folder} is damaged: ${name} is missing or changed.`);
    }
  }
}
