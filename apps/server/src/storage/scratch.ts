import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join, resolve } from 'node:path';

/** Lends `use` the path for a file, which is removed afterwards. */
export type Scratch = <Result>(use: (path: string) => Promise<Result>) => Promise<Result>;

/** With more than the process id, since a restarted container gets the same one again. */
const OWN_PREFIX = `${process.pid}.${randomUUID()}.`;

function isAbandoned(name: string): boolean {
  const pid = Number.parseInt(name);
  if (pid === process.pid) return !name.startsWith(OWN_PREFIX);
  try {
    return !process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/** Clears what killed processes left, and spares the files of running ones that share `root`. */
export async function openScratch(root: string): Promise<Scratch> {
  const folder = resolve(root, hostname());
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const remove = (name: string): Promise<void> => rm(join(folder, name), { force: true });
  await Promise.all((await readdir(folder)).filter(isAbandoned).map(remove));

  return (use) => {
    const name = OWN_PREFIX + randomUUID();
    return use(join(folder, name)).finally(() => remove(name));
  };
}
