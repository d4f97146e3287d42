import type { HeldTokens, TokenVault } from '@/platform/tokenVault.types';
import { ApiError, hasCode } from './ApiError';
import type { Http } from './http';

export interface Credentials {
  accessToken(): Promise<string>;
  /** A token newer than `rejected`. However many ask at once, the server is asked once. */
  renew(rejected: string): Promise<string>;
  /** Runs `attempt`, and once more with a fresh token if it throws `unauthenticated`. */
  authorized<T>(attempt: (token: string) => Promise<T>): Promise<T>;
}

interface Options {
  http: Http;
  vault: TokenVault;
  userId: string;
  signal: AbortSignal;
  /** The server refused a refresh. A network failure never comes here. */
  onEnded(): void;
}

export function createCredentials({ http, vault, userId, signal, onEnded }: Options): Credentials {
  let held: HeldTokens | undefined;
  let refreshing: Promise<string> | null = null;

  async function refresh(refreshToken: string | undefined): Promise<string> {
    try {
      const { user, ...tokens } = await http.send(
        'refresh',
        { body: { refreshToken } },
        { signal },
      );
      // A browser's cookie may by now be someone else's.
      if (user.id !== userId || signal.aborted) throw new ApiError('unauthenticated');
      await vault.write(tokens);
      held = tokens;
      return tokens.accessToken;
    } catch (error) {
      if (!hasCode(error, 'unauthenticated') && !hasCode(error, 'accountDisabled')) throw error;
      onEnded();
      throw new ApiError('unauthenticated');
    } finally {
      refreshing = null;
    }
  }

  async function tokenOtherThan(rejected?: string): Promise<string> {
    if (!held) {
      const stored = await vault.read();
      held ??= stored;
    }
    if (refreshing) return refreshing;
    if (held.accessToken && held.accessToken !== rejected) return held.accessToken;
    return (refreshing = refresh(held.refreshToken));
  }

  return {
    accessToken: () => tokenOtherThan(),
    renew: tokenOtherThan,
    async authorized(attempt) {
      const token = await tokenOtherThan();
      try {
        return await attempt(token);
      } catch (error) {
        if (!hasCode(error, 'unauthenticated')) throw error;
        return attempt(await tokenOtherThan(token));
      }
    },
  };
}
