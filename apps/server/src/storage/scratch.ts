import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join, resolve } from 'node:path';
import { DAY } from '../time';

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

/** Whether another host's process still runs is unknown, so its files go by their age. */
async function clearOldFiles(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    if ((await stat(path)).mtimeMs < Date.now() - DAY) await rm(path, { force: true });
  }
}

/** Clears what killed processes left, and spares the files of running ones that share `root`. */
export async function openScratch(root: string): Promise<Scratch> {
  const folder = resolve(root, hostname());
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const remove = (name: string): Promise<void> => rm(join(folder, name), { force: true });
  await Promise.all((await readdir(folder)).filter(isAbandoned).map(remove));
  const others = (await readdir(root)).filter((host) => host !== hostname());
  // Their files come and go meanwhile. What is missed waits for the next start.
  await Promise.allSettled(others.map((host) => clearOldFiles(join(root, host))));

  return (use) => {
    const name = OWN_PREFIX + randomUUID();
    return use(join(folder, name)).finally(() => remove(name));
  };
}
