// Runs before the `prepare` build, and acts only under `npm install --global git+…`.
// npm prepares its temporary clone with a second `npm install`, which inherits `--global`. That one
// installs no build tools, and replaces the half-installed package with a link to the clone.
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const { env } = process;
const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';
const isTemporaryClone = process.cwd().includes(`${sep}_cacache${sep}tmp${sep}`);

/** The build needs no install scripts, and the first npm runs those of the package's libraries. */
function npm(command, cwd) {
  const local = '--global=false --location=project --prefix=. --ignore-scripts --no-audit';
  // Only a global install may name the scripts that it allows.
  const { npm_config_allow_scripts, ...inherited } = env;
  execSync(`npm ${command} ${local}`, { cwd, env: inherited, stdio: ['ignore', 2, 2] });
}

if (isGlobal && isTemporaryClone) {
  const { name, dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const target = join(execSync('npm root --global').toString().trim(), name);
  rmSync(target, { recursive: true, force: true, maxRetries: 3 });
  mkdirSync(target);
  if (!existsSync('node_modules/.package-lock.json')) npm('ci --include=dev', '.');
  // The libraries that the first npm had unpacked there went with the folder.
  writeFileSync(join(target, 'package.json'), JSON.stringify({ dependencies }));
  npm('install --no-package-lock', target);
}
