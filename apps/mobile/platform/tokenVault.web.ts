import type { HeldTokens, TokenVault } from './tokenVault.types';

let held: HeldTokens = {};

/** The access token lasts as long as the page. The refresh token is in an HttpOnly cookie. */
export const tokenVault: TokenVault = {
  transport: 'cookie',
  read: async () => held,
  async write(tokens) {
    held = tokens;
  },
};
