// Installs a browser for the tests on a machine that has none.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { findChromium } from './chromium';

const OS_RELEASE = '/etc/os-release';

function installCommand(): string {
  const debian = existsSync(OS_RELEASE) && /^ID=debian$/m.test(readFileSync(OS_RELEASE, 'utf8'));
  if (!debian) return 'npx playwright install --with-deps --no-shell chromium';
  const apt = `${process.getuid?.() === 0 ? '' : 'sudo '}apt-get`;
  return `${apt} update && ${apt} install --yes --no-install-recommends chromium fonts-noto-core`;
}

if (!findChromium()) {
  console.error('Installing Chromium for the browser tests…');
  execSync(installCommand(), { stdio: 'inherit' });
}
