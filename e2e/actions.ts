import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page, type Route } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

// Screens beneath the one on top stay in the page, so these look only at what is visible.
export const button = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });
export const heading = (scope: Scope, name: Name) =>
  scope.getByRole('heading', { name, exact: true });
export const field = (scope: Scope, label: Name) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope: Scope, words: Name) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Picks an option of a `Select`. */
export async function choose(page: Page, label: string, option: Name) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await page
    .getByRole('radiogroup', { name: label, exact: true })
    .getByRole('radio', { name: option })
    .click();
}

/** In any language. Unless told otherwise, it stays signed in, as a phone does. */
export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
  { stay = true } = {},
) {
  await page.locator('input[autocomplete=email]').fill(email);
  if (stay) {
    for (const choice of await page.getByRole('switch', { checked: false }).all())
      await choice.click();
  }
  await page.locator('input[autocomplete=current-password]').fill(password);
  await page.keyboard.press('Enter');
}

/** Goes to an address under `/app/` without starting the app again, as Back and Forward do. */
export function navigate(page: Page, path: string) {
  return page.evaluate((path) => {
    history.pushState(null, '', new URL(path, `${location.origin}/app/`));
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/**
 * Holds back the app's first call to install its service worker, until `installServiceWorker`.
 * Copying the whole app costs the browser as much as starting it, and few tests use the copy.
 */
export function deferServiceWorker(page: Page) {
  return page.addInitScript(() => {
    const { serviceWorker } = navigator;
    if (!serviceWorker || serviceWorker.controller) return;
    const register = serviceWorker.register.bind(serviceWorker);
    const wanted = new Promise((resolve) => addEventListener('service-worker-wanted', resolve));
    serviceWorker.register = (...args) => wanted.then(() => register(...args));
  });
}

/** Waits until the browser holds its copy of the app. */
export async function installServiceWorker(page: Page) {
  const state = () => {
    dispatchEvent(new Event('service-worker-wanted'));
    return navigator.serviceWorker.controller?.state;
  };
  await expect.poll(() => page.evaluate(state), { intervals: [100] }).toBe('activated');
}

/** Airplane mode, once the browser holds its copy of the app, so that `page.reload()` works. */
export async function goOffline(page: Page) {
  await installServiceWorker(page);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

async function seriousViolations(axe: AxeBuilder) {
  // Legacy mode runs in the page itself. The other needs a second tab.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Changes the system's theme to the other one, and waits until the app has followed. */
async function flipTheme(page: Page) {
  const [dark, ground] = await page.evaluate(
    () =>
      [
        matchMedia('(prefers-color-scheme: dark)').matches,
        getComputedStyle(document.body).backgroundColor,
      ] as const,
  );
  await page.emulateMedia({ colorScheme: dark ? 'light' : 'dark' });
  await expect(page.locator('body')).not.toHaveCSS('background-color', ground);
}

/** iOS zooms into a text field under 16 px when it is tapped, and stays there. */
function smallFields(page: Page) {
  return page
    .locator('input:read-write, textarea')
    .evaluateAll((fields) =>
      fields
        .filter((field) => parseFloat(getComputedStyle(field).fontSize) < 16)
        .map((field) => field.outerHTML),
    );
}

/** axe finds no serious violation in either theme, and nothing sticks out sideways. */
export async function expectAccessible(page: Page) {
  expect(await seriousViolations(new AxeBuilder({ page }))).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth)).toBe(true);
  expect(await smallFields(page)).toEqual([]);
  await flipTheme(page);
  const colors = new AxeBuilder({ page }).withRules(['color-contrast', 'link-in-text-block']);
  expect(await seriousViolations(colors)).toEqual([]);
  await flipTheme(page);
}

/** For `page.route`: the server acts on the request, and the app never hears back. */
export async function loseReply(route: Route) {
  await route.fetch();
  await route.abort();
}
