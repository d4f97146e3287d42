import { PASSWORD, startTestServer } from '@textbook/server/testing';
import { afterAll, describe, expect, test } from 'vitest';
import { classWithPost, signedInDevice } from './testing/testDevice';

const server = await startTestServer();
afterAll(() => server.close());

const deviceState = (phone) => phone.device.store.getState();

/** Gives the device a browser's sessions, from its next start. */
function asBrowser(phone, { offered = true } = {}) {
  let open = false;
  const browserSession = { offered, isOpen: () => open, start: () => (open = true), stop() {} };
  phone.vault.browserSession = browserSession;
  return { browserSession, close: () => (open = false) };
}

describe('closing a desktop browser', () => {
  async function signedInUntilClosed() {
    const school = await classWithPost(server.url);
    const { phone, ana } = school;
    await phone.device.signOut();
    const browser = asBrowser(phone);
    await phone.restart();
    await phone.signIn(ana);
    await phone.settled();
    return { ...school, browser };
  }

  test('clears the cached records offline, and keeps books and unsent work', async () => {
    const { phone, post, ana, browser } = await signedInUntilClosed();
    phone.setOnline(false);
    await phone.comment(post, 'Which pages?');
    await phone.restart();
    expect(phone.records('posts')).toHaveLength(1);

    browser.close();
    await phone.restart();
    expect(deviceState(phone)).toMatchObject({ account: null, ended: null });
    expect(phone.disk.contents()).not.toContain(post.body);
    expect(phone.erasedBooks).toEqual([]);

    phone.setOnline(true);
    await phone.signIn(ana);
    await expect.poll(() => phone.records('comments')).toMatchObject([{ body: 'Which pages?' }]);
  });

  test('changes nothing once the user has asked to stay', async () => {
    const { phone, browser } = await signedInUntilClosed();
    await phone.device.setStaySignedIn(true);
    browser.close();
    await phone.restart();
    expect(phone.records('posts')).toHaveLength(1);
  });

  test('changes nothing once the app is installed', async () => {
    const { phone, browser } = await signedInUntilClosed();
    browser.browserSession.offered = false;
    await phone.restart();
    await phone.settled();
    browser.close();
    await phone.restart();
    expect(phone.records('posts')).toHaveLength(1);
  });

  test('changes nothing for a sign-in from before there was a choice', async () => {
    const { phone } = await classWithPost(server.url);
    asBrowser(phone);
    await phone.restart();
    expect(phone.records('posts')).toHaveLength(1);
  });
});

describe('an account that is deleted on another device', () => {
  async function deleteElsewhere(email) {
    const other = await signedInDevice(server.url, email);
    await other.device.deleteAccount({ password: PASSWORD });
  }

  test.each([true, false])('is erased, and the device says why (online: %s)', async (online) => {
    const { phone, ana } = await classWithPost(server.url);
    const { key } = phone.account;
    phone.setOnline(online);
    await deleteElsewhere(ana);
    if (!online) await phone.restart();
    phone.setOnline(true);

    await expect.poll(() => deviceState(phone)).toMatchObject({ account: null, ended: 'deleted' });
    await expect.poll(phone.disk.contents).not.toContain(key);
    expect(phone.erasedBooks).toContain(key);
  });

  test('is erased where it had signed out, and whoever is there now is left alone', async () => {
    const { phone, ana, ben } = await classWithPost(server.url);
    const { key } = phone.account;
    await phone.device.signOut();
    await phone.signIn(ben);
    await deleteElsewhere(ana);
    await phone.restart();

    await expect.poll(() => phone.erasedBooks).toEqual([key]);
    await phone.settled();
    expect(phone.records('posts')).toHaveLength(1);
  });
});
