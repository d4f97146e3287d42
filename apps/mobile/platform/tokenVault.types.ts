export interface HeldTokens {
  accessToken?: string;
  refreshToken?: string;
}

export interface TokenVault {
  /** `cookie` asks the server to keep the refresh token where scripts cannot read it. */
  transport: 'body' | 'cookie';
  read(): Promise<HeldTokens>;
  write(tokens: HeldTokens): Promise<void>;
}
