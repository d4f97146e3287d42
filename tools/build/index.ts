import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { filesIn, NOT_SOURCE, type Part } from './part';
import { server } from './server';
import { web } from './web';

function hashSources({ app }: Part): string {
  const hash = createHash('sha256');
  const sources = [app, 'packages', 'tools/build'].flatMap((folder) => filesIn(folder, NOT_SOURCE));
  for (const file of [...sources, 'package.json', 'package-lock.json']) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function update(part: Part): Promise<void> {
  const output = join(part.app, 'dist');
  const stamp = join(output, '.sources');
  const sources = hashSources(part);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;
  console.error(`Building ${part.title}…`);
  rmSync(output, { recursive: true, force: true });
  await part.build(output);
  writeFileSync(stamp, sources);
}

/** Builds the parts named, or all, unless they were last built from the same sources. */
export async function build(...names: string[]): Promise<void> {
  for (const [name, part] of Object.entries({ server, web })) {
    if (names.length === 0 || names.includes(name)) await update(part);
  }
}
