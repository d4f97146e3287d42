import { isInstalled, isPhone } from './browserKind';
import type { BrowserSession, HeldTokens, TokenVault } from './tokenVault.types';

// A cookie without an expiry marks the browser session, since it outlives a reload and a tab but not
// the browser. Some browsers restore such cookies, and on a Mac closing the last window keeps them,
// so it also holds the time at which the app was last open.
const MARK = 'last_open';
const MARK_EVERY_MS = 30_000;
const MAX_AWAY_MS = 5 * 60_000;

let held: HeldTokens = {};
let marking: ReturnType<typeof setInterval> | undefined;

function mark(): void {
  document.cookie = `${MARK}=${Date.now()}; path=/app; samesite=strict`;
}

const browserSession: BrowserSession = {
  offered: !isPhone && !isInstalled(),
  isOpen() {
    const [, lastOpen] = new RegExp(`(?:^|; )${MARK}=(\\d+)`).exec(document.cookie) ?? [];
    // A browser that is short of memory unloads a tab which its user has not closed.
    // eslint-disable-next-line browsers/supported-features -- only Chrome says so
    const wasDiscarded = 'wasDiscarded' in document && document.wasDiscarded === true;
    return lastOpen !== undefined && (wasDiscarded || Date.now() - Number(lastOpen) < MAX_AWAY_MS);
  },
  start() {
    mark();
    marking ??= setInterval(mark, MARK_EVERY_MS);
    addEventListener('pagehide', mark);
  },
  stop() {
    clearInterval(marking);
    marking = undefined;
    removeEventListener('pagehide', mark);
  },
};

/** The access token lasts as long as the page. The refresh token is in an HttpOnly cookie. */
export const tokenVault: TokenVault = {
  get transport() {
    return marking === undefined ? 'cookie' : 'session-cookie';
  },
  browserSession,
  read: async () => held,
  async write(tokens) {
    held = tokens;
  },
};
