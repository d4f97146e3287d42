import { errorReply, errors, type ErrorCode } from '@textbook/contract';
import { z } from 'zod';

/** Failures that the app finds by itself, with the status of the refusal that each is most like. */
const ownErrors = {
  noConnection: { status: 503, message: 'No connection' },
  serverTooOld: { status: 426, message: 'The server is too old for this app' },
  /** The request worked, but the reply holds a value of a newer contract. */
  unreadableReply: { status: 426, message: 'This app cannot read the reply' },
  unknownRefusal: { status: 400, message: 'Refused with a code of a newer contract' },
};

const failures = { ...errors, ...ownErrors };

export type FailureCode = keyof typeof failures;

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string = failures[code].message,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** Whether the same request may succeed later. Anything else is a refusal. */
  get transient(): boolean {
    const { status } = failures[this.code];
    return status === 401 || status === 426 || status === 429 || status >= 500;
  }
}

const anyErrorReply = errorReply.extend({ code: z.string() });

/** What an error code of a newer contract is taken for. */
function codeForStatus(status: number): FailureCode {
  if (status >= 500 || status === 408) return 'unavailable';
  const codes: Record<number, ErrorCode> = {
    401: 'unauthenticated',
    426: 'appTooOld',
    429: 'throttled',
  };
  return codes[status] ?? 'unknownRefusal';
}

/** The error for a failed reply. One that is not ours came from a proxy or a Wi-Fi login page. */
export function errorFromReply(status: number, body: unknown): ApiError {
  const { data } = anyErrorReply.safeParse(body);
  if (!data) return new ApiError(status === 413 ? 'requestTooLarge' : 'noConnection');
  const known = errorReply.shape.code.safeParse(data.code);
  return new ApiError(known.data ?? codeForStatus(status), data.message);
}

export function hasCode(error: unknown, code: FailureCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export type VersionMismatch = 'appTooOld' | 'serverTooOld';

/** Which side has to be updated, if that is what the error says. */
export function mismatchOf(error: unknown): VersionMismatch | undefined {
  if (hasCode(error, 'serverTooOld')) return 'serverTooOld';
  return hasCode(error, 'appTooOld') || hasCode(error, 'unreadableReply') ? 'appTooOld' : undefined;
}
