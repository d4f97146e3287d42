import { writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import type { Db } from '../../db/schema';
import type { FileStore } from '../../storage/store';
import { digest, random } from '../../tokens';

const KEY = 'token-secret';

async function readSecret(files: FileStore): Promise<string> {
  const stored = await files.read(KEY);
  return stored ? text(stored) : '';
}

function createSecret(db: Db, files: FileStore): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    // Locks the clock, so that servers that start together take turns.
    await transaction
      .updateTable('clock')
      .set(({ ref }) => ({ ms: ref('ms') }))
      .execute();
    const secret = await readSecret(files);
    if (secret) return secret;
    const made = random();
    await files.create(KEY, (path) => writeFile(path, made, { mode: 0o600 }));
    return made;
  });
}

/**
 * Unless one is `configured`, the secret is made on first start and kept with the files, which all
 * servers share. Forging a token takes it and a sign-in's id, so neither a copy of the database nor
 * one of the files is enough. Servers with the same files and secret get the same `fingerprint`.
 */
export async function loadSecret(
  db: Db,
  files: FileStore,
  configured: string | undefined,
): Promise<{ secret: string; fingerprint: string }> {
  const stored = (await readSecret(files)) || (await createSecret(db, files));
  const secret = configured ?? stored;
  return { secret, fingerprint: digest(stored + secret).slice(0, 16) };
}
