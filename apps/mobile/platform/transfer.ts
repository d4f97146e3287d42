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

/**
 * The device cannot keep a file. It has no room, its browser gives this page no storage, or its
 * disk failed in another way.
 */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly reason: 'noSpace' | 'noStorage' | 'diskFailed';

  constructor(reason: StorageError['reason']) {
    super(reason);
    this.reason = reason;
  }
}
