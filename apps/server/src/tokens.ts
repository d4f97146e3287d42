import { createHash, createHmac, randomBytes } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { MAX_SKEW_MS } from './time';

export interface AccessClaims {
  userId: string;
  sessionId: string;
  expiresAt: number;
}

/**
 * A refresh token is `family.secret`. The family names the sign-in for good, and the secret turns
 * over with each refresh.
 */
export interface TokenSigner {
  sign(userId: string, sessionId: string): string;
  /** `null` for a token that is missing, forged or expired. */
  verify(accessToken: unknown): AccessClaims | null;
  /** The refresh token that follows. It is derived, so a repeated refresh gets the same one. */
  successor(refreshToken: string): string;
  /** Start `input` with its purpose, so that no other use of the secret gives the same. */
  mac(input: string): string;
}

export const random = (): string => randomBytes(32).toString('base64url');

export const firstRefreshToken = (): string => `${random()}.${random()}`;
export const familyOf = (refreshToken: string): string => refreshToken.replace(/\..*/s, '');
export const digest = (token: string): string => createHash('sha256').update(token).digest('hex');

export function createTokenSigner(secret: string, accessTokenSeconds: number): TokenSigner {
  const mac = (input: string): string => createHmac('sha256', secret).update(input).digest('hex');
  const key = mac('access');
  const sign = createSigner({ key, algorithm: 'HS256', expiresIn: accessTokenSeconds * 1000 });
  const verify = createVerifier({ key, algorithms: ['HS256'] });

  return {
    sign: (sub, sid) => sign({ sub, sid }),
    verify(accessToken) {
      try {
        const claims: { sub: string; sid: string; exp: number } = verify(String(accessToken));
        const expiresAt = claims.exp * 1000;
        // One that was signed while the clock was fast must not last until then.
        if (expiresAt > Date.now() + accessTokenSeconds * 1000 + MAX_SKEW_MS) return null;
        return { userId: claims.sub, sessionId: claims.sid, expiresAt };
      } catch {
        return null;
      }
    },
    successor: (token) => `${familyOf(token)}.${mac(`refresh ${token}`)}`,
    mac,
  };
}
