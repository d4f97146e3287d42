import type { CookieSerializeOptions } from '@fastify/cookie';
import { tokenTransportHeader, type Tokens } from '@textbook/contract';
import type { Row } from '../../db/schema';
import type { Context } from '../../http/handler';
import { DAY } from '../../time';
import { SESSION_MS } from './expiry';
import type { Session } from './sessions';
import { toUser } from './user';

export type Exchange = Pick<Context<'refresh'>, 'request' | 'reply' | 'signer'>;

const COOKIE = 'refresh_token';

/** The server cannot see a browser close, so it ends such a sign-in once it has lain unused. */
const BROWSER_SESSION_MS = 4 * DAY;

export function authCookie({ request }: Exchange): CookieSerializeOptions {
  // The origin covers a proxy that does not say which protocol it was reached by.
  const secure = request.protocol === 'https' || /^https:/.test(request.headers.origin ?? '');
  return { path: '/auth', httpOnly: true, sameSite: 'strict', secure };
}

const endsWithBrowser = ({ request }: Exchange): boolean =>
  request.headers[tokenTransportHeader] === 'session-cookie';

/** No other site can send this header, so none can make a browser use the cookie. */
const usesCookie = (exchange: Exchange): boolean =>
  exchange.request.headers[tokenTransportHeader] === 'cookie' || endsWithBrowser(exchange);

/** How long the sign-in lasts unused. */
export const lifetimeOf = (exchange: Exchange): number =>
  endsWithBrowser(exchange) ? BROWSER_SESSION_MS : SESSION_MS;

export function heldToken(context: Context<'refresh' | 'signOut'>): string | undefined {
  return usesCookie(context) ? context.request.cookies[COOKIE] : context.body.refreshToken;
}

export function handOverTokens(exchange: Exchange, user: Row<'users'>, session: Session): Tokens {
  const { sessionId, refreshToken } = session;
  const tokens = { user: toUser(user), accessToken: exchange.signer.sign(user.id, sessionId) };
  if (!usesCookie(exchange)) return { ...tokens, refreshToken };
  const maxAge = endsWithBrowser(exchange) ? undefined : SESSION_MS / 1000;
  exchange.reply.setCookie(COOKIE, refreshToken, { ...authCookie(exchange), maxAge });
  return tokens;
}

export function takeBackToken(exchange: Exchange): void {
  if (usesCookie(exchange)) exchange.reply.clearCookie(COOKIE, authCookie(exchange));
}
