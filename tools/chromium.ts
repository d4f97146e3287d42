import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const onPath = (command: string): string[] =>
  (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, command));

/** The machine's own Chromium or Chrome, or else one that Playwright has downloaded. */
export function findChromium(): string | undefined {
  return [...COMMANDS.flatMap(onPath), ...USUAL_PLACES, chromium.executablePath()].find(existsSync);
}

/** Chromium without its windows, where the machine has it. It opens a page for much less work. */
export function findHeadlessShell(): string | undefined {
  return onPath('chromium-headless-shell').find(existsSync);
}

/** The shell command that installs Chromium, given the text of `/etc/os-release` if there is one. */
export function installCommand(osRelease: string, asRoot: boolean): string {
  if (/^ID="?debian"?$/m.test(osRelease)) {
    const apt = `${asRoot ? '' : 'sudo '}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
    return `${apt} update && ${apt} install --no-install-recommends chromium chromium-headless-shell fonts-noto-core`;
  }
  // Ubuntu's own Chromium is a snap. Playwright fetches the system's libraries only through apt.
  const hasApt = /^ID(_LIKE)?=.*(ubuntu|debian)/m.test(osRelease);
  return `npx playwright install ${hasApt ? '--with-deps ' : ''}--no-shell chromium`;
}
