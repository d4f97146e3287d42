/** A request that moves a file. It is made outside the API client, so that the file is streamed. */
export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

/** What the server answered. A transfer that gets no answer rejects instead. */
export interface TransferReply {
  status: number;
  body: string;
}

/** The device cannot keep a file: it has no room, or its browser gives this page no storage or is too old. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly reason: 'noSpace' | 'noStorage' | 'oldBrowser';

  constructor(reason: StorageError['reason']) {
    super(reason);
    this.reason = reason;
  }
}
