import { tokenTransportHeader, type Tokens } from '@textbook/contract';
import type { Row } from '../../db/schema';
import type { Context } from '../../http/handler';
import { SESSION_MS, type Session } from './sessions';
import { toUser } from './user';

export type Exchange = Pick<Context<'refresh'>, 'request' | 'reply' | 'signer'>;

const COOKIE = 'refresh_token';
export const authCookie = {
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
} as const;

/** No other site can send this header, so none can make a browser use the cookie. */
const usesCookie = ({ request }: Exchange): boolean =>
  request.headers[tokenTransportHeader] === 'cookie';

export function heldToken(context: Context<'refresh' | 'signOut'>): string | undefined {
  return usesCookie(context) ? context.request.cookies[COOKIE] : context.body.refreshToken;
}

export function handOverTokens(exchange: Exchange, user: Row<'users'>, session: Session): Tokens {
  const { sessionId, refreshToken } = session;
  const tokens = { user: toUser(user), accessToken: exchange.signer.sign(user.id, sessionId) };
  if (!usesCookie(exchange)) return { ...tokens, refreshToken };
  exchange.reply.setCookie(COOKIE, refreshToken, { ...authCookie, maxAge: SESSION_MS / 1000 });
  return tokens;
}

export function takeBackToken(exchange: Exchange): void {
  if (usesCookie(exchange)) exchange.reply.clearCookie(COOKIE, authCookie);
}
