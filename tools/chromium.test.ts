import { expect, test } from 'vitest';
import { installCommand } from './chromium';

test('Debian installs its own Chromium, through sudo unless it runs as root', () => {
  const debian = 'NAME="Debian GNU/Linux"\nID=debian\n';
  expect(installCommand(debian, false)).toMatch(/^sudo .*update && sudo .*install .*chromium/);
  expect(installCommand(debian, true)).toBe(installCommand(debian, false).replaceAll('sudo ', ''));
});

test.each([
  ['Ubuntu', 'ID=ubuntu\nID_LIKE=debian\n', '--with-deps --no-shell'],
  ['Mint', 'ID=linuxmint\nID_LIKE="ubuntu debian"\n', '--with-deps --no-shell'],
  ['Fedora', 'ID=fedora\n', '--no-shell'],
  ['macOS or Windows', '', '--no-shell'],
])("%s takes Playwright's, with its libraries only where apt is", (_system, osRelease, flags) => {
  expect(installCommand(osRelease, false)).toBe(`npx playwright install ${flags} chromium`);
});
