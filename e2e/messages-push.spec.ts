import { conversationIn } from '../tools/testing/conversation';
import { findChromium } from '../tools/chromium';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  heading,
  installServiceWorker,
  openTab,
  test,
  text,
  type Page,
} from './fixtures';

declare global {
  interface Window {
    shown: Notification[];
  }
}

// The headless shell has no notifications.
test.use({ launchOptions: { executablePath: findChromium() } });

const allowed = { permissions: ['notifications'] };

/** Lets the page's real notifications be read and clicked, once it is up to date. */
async function watchTray(page: Page) {
  await page.evaluate(() => {
    window.shown = [];
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        window.shown.push(this);
      }
    };
  });
  await openTab(page, 'Messages');
  await expect(heading(page, 'No messages yet').or(button(page, /^Ana Ruiz/))).toBeVisible();
  return () => page.evaluate(() => window.shown.map(({ title, body }) => [title, body]));
}

/** A headless page is always visible, so it is told otherwise. */
function setVisibility(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('Acceptance 9: Messages and push', async ({ school, open }) => {
  const [teacher, student] = [await school.teacher(), await school.student()];
  await school.group(teacher, [student]);
  const teachers = await open(teacher, undefined, allowed);
  const tray = await watchTray(teachers);
  await openTab(teachers, 'Library');
  await setVisibility(teachers, 'hidden');

  const first80 = `${'a'.repeat(79)}👩‍🔬`;
  const students = await open(student, 'messages/new');
  await button(students, /Marta Rivera/).click();
  await field(students, 'Message').fill(`${first80} and the rest`);
  await button(students, 'Send').click();
  await expect.poll(tray).toEqual([['Ana Ruiz', first80]]);

  await teachers.evaluate(() => window.shown[0]!.dispatchEvent(new Event('click')));
  await setVisibility(teachers, 'visible');
  await expect(heading(teachers, 'Ana Ruiz')).toBeVisible();
  await expect(text(teachers, `${first80} and the rest`)).toBeVisible();
  expect(await tray()).toHaveLength(1);
});

test('only a message that the user cannot see notifies, and only once', async ({
  school,
  open,
}) => {
  const { teacher, student, say } = await conversationIn(school);
  const page = await open(teacher, undefined, allowed);
  const tray = await watchTray(page);
  await say(teacher, 'My own');
  await button(page, /^Ana Ruiz/).click();
  await say(student, 'On screen');
  await expect(text(page, 'On screen')).toBeVisible();

  await setVisibility(page, 'hidden');
  await say(student, 'Tab hidden');
  await expect.poll(tray).toHaveLength(1);
  await goOffline(page);
  await say(student, 'Caught up');
  await goOnline(page);
  await expect.poll(tray).toEqual([
    ['Ana Ruiz', 'Tab hidden'],
    ['Ana Ruiz', 'Caught up'],
  ]);
});

test('a browser that cannot notify from a page does it through the worker', async ({
  school,
  open,
}) => {
  const { teacher, student, say } = await conversationIn(school);
  const page = await open(teacher, undefined, allowed);
  await watchTray(page);
  await installServiceWorker(page);
  await page.evaluate(() => {
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor');
      },
    });
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = async function (...notification) {
      await showNotification.apply(this, notification);
      document.body.dataset.notified = 'yes';
    };
  });
  await say(student, 'From a phone’s browser');
  // Asked for its list, Chromium can forget a notification that it has stored but not yet displayed.
  await expect(page.locator('body')).toHaveAttribute('data-notified');
  const bodies = () =>
    page.evaluate(async () => {
      const shown = await (await navigator.serviceWorker.ready).getNotifications();
      return shown.map(({ body }) => body);
    });
  await expect.poll(bodies).toEqual(['From a phone’s browser']);

  await page.context().serviceWorkers()[0]!.evaluate(`
    registration.getNotifications().then(([notification]) =>
      dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);
  await expect(heading(page, 'Ana Ruiz')).toBeVisible();
  await expect.poll(bodies).toEqual([]);
});

test('the toggle silences notifications, and badges still work', async ({ school, open }) => {
  const { teacher, student, say } = await conversationIn(school);
  const page = await open(teacher, undefined, allowed);
  const tray = await watchTray(page);
  await openTab(page, 'Settings');
  const toggle = page.getByRole('switch', { name: 'Private messages' });
  await expect(text(page, 'Notifications are off')).toBeHidden();
  await toggle.uncheck();
  await say(student, 'Quiet');
  await expect(page.getByRole('tab', { name: 'Messages, 1 new' })).toBeVisible();

  await toggle.check();
  await say(student, 'Loud');
  await expect.poll(tray).toEqual([['Ana Ruiz', 'Loud']]);
});

test('Settings says when the browser does not allow notifications', async ({ school, open }) => {
  const page = await open(await school.student(), 'settings', { permissions: [] });
  await expect(text(page, 'Notifications are off')).toBeVisible();
});
