// Installs a browser for the tests on a machine that has none.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { findChromium, installCommand } from './chromium';

const OS_RELEASE = '/etc/os-release';

if (!findChromium()) {
  const osRelease = existsSync(OS_RELEASE) ? readFileSync(OS_RELEASE, 'utf8') : '';
  const command = installCommand(osRelease, process.getuid?.() === 0);
  console.error(`Installing Chromium for the browser tests: ${command}`);
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  if (status !== 0 || !findChromium()) {
    console.error('Chromium could not be installed. Install it or Chrome, and run this again.');
    process.exitCode = 1;
  }
}
