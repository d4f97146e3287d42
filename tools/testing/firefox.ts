import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import puppeteer, { type ElementHandle } from 'puppeteer-core';

/** It only bounds a failure. */
const PATIENCE_MS = 120_000;
const CONTROLS = 'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';

/** Runs in the page. Screens beneath the one on top stay in it, unseen. */
function lastShown(selector: string, pattern: string) {
  // Icons are characters of the private area.
  const wordsOf = ({ innerText }: HTMLElement) => innerText.replace(/[\s\p{Co}]+/gu, ' ').trim();
  return [...document.querySelectorAll<HTMLElement>(selector)].findLast(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden=true], [aria-disabled=true]') &&
      new RegExp(pattern).test(element.ariaLabel ?? wordsOf(element)),
  );
}

/** Debian's Firefox at a phone's size. Playwright drives only a build of its own. */
export async function startFirefox() {
  const downloads = mkdtempSync(join(tmpdir(), 'textbook-firefox-'));
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: '/usr/bin/firefox-esr',
    timeout: PATIENCE_MS,
    extraPrefsFirefox: {
      'browser.download.folderList': 2,
      'browser.download.dir': downloads,
      'ui.prefersReducedMotion': 1,
    },
  });
  const page = await browser.newPage();
  page.setDefaultTimeout(PATIENCE_MS);
  await page.setViewport({ width: 390, height: 844 });

  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(String(error)));
  await page.evaluateOnNewDocument(() =>
    addEventListener('securitypolicyviolation', ({ blockedURI }) => {
      throw new Error(`The security policy refused ${blockedURI}`);
    }),
  );

  /** Waits for an element whose label, or else its text, matches. */
  async function see(name: RegExp, selector = '[dir=auto]') {
    const found = page.waitForFunction(lastShown, { polling: 100 }, selector, name.source);
    return (await found.catch(async (cause) => {
      const shown = await page.evaluate(() => document.body.innerText);
      throw new Error(`No ${selector} matches ${name} in:\n${shown}`, { cause });
    })) as ElementHandle<HTMLElement>;
  }

  /** From within the page, so that the control need not be at rest or clear of a toast. */
  async function press(name: RegExp, selector = CONTROLS) {
    await (await see(name, selector)).evaluate((control) => control.click());
  }

  return {
    page,
    /** Uncaught errors, and whatever the page's security policy refused. */
    problems,
    see,
    press,
    async type(label: RegExp, words: string) {
      await (await see(label, 'input, textarea')).type(words);
    },
    /** Goes to an address under `/app/` without starting the app again. */
    navigate: (path: string) =>
      page.evaluate((path) => {
        history.pushState(null, '', `/app/${path}`);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path),
    async chooseFile(button: RegExp, path: string) {
      // A driven Firefox cancels its file dialog at once.
      await page.evaluate(() =>
        addEventListener('cancel', (event) => event.stopPropagation(), true),
      );
      await press(button);
      await (await page.waitForSelector('input[type=file]'))!.uploadFile(path);
    },
    /** The bytes of the download with this ending, once it is whole. */
    downloaded(ending: string) {
      const names = readdirSync(downloads);
      const name = names.find((one) => one.endsWith(ending));
      const whole = name && !names.some((one) => one.endsWith('.part'));
      return whole ? readFileSync(join(downloads, name)) : Buffer.alloc(0);
    },
    async close() {
      await browser.close();
      rmSync(downloads, { recursive: true });
    },
  };
}
