export interface HeldTokens {
  accessToken?: string;
  refreshToken?: string;
}

/** A sign-in that ends when the browser closes. */
export interface BrowserSession {
  /** Whether one is on offer: only in a desktop browser, which may be a classroom's. */
  offered: boolean;
  /** Whether one was started, and the browser has not closed since. */
  isOpen(): boolean;
  start(): void;
  stop(): void;
}

export interface TokenVault {
  /**
   * `cookie` asks the server to keep the refresh token where scripts cannot read it. While a browser
   * session runs it is `session-cookie`, so read it for each request.
   */
  readonly transport: 'body' | 'cookie' | 'session-cookie';
  browserSession?: BrowserSession;
  read(): Promise<HeldTokens>;
  write(tokens: HeldTokens): Promise<void>;
}
