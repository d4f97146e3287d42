import { errorReply, errors, type ErrorCode } from '@textbook/contract';

export type FailureCode = ErrorCode | 'noConnection';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string = code === 'noConnection' ? 'No connection' : errors[code].message,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** Whether the same request may succeed later. Anything else is a refusal. */
  get transient(): boolean {
    if (this.code === 'noConnection') return true;
    const { status } = errors[this.code];
    return status === 401 || status === 429 || status >= 500;
  }
}

/** The error for a failed reply. One that is not ours came from a proxy or a Wi-Fi login page. */
export function errorFromReply(status: number, body: unknown): ApiError {
  const { data } = errorReply.safeParse(body);
  if (data) return new ApiError(data.code, data.message);
  return new ApiError(status === 413 ? 'requestTooLarge' : 'noConnection');
}

export function hasCode(error: unknown, code: FailureCode): boolean {
  return error instanceof ApiError && error.code === code;
}
