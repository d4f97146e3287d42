import { errors, type ErrorCode } from '@textbook/contract';

/** One of the contract's errors. Thrown inside a write, it undoes that write. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = errors[code].message) {
    super(message);
    this.code = code;
  }
}

export function refuse(code: ErrorCode, message?: string): never {
  throw new Refusal(code, message);
}

/** Refuses if `wanted` is more than `limit`. `what` completes "at most 10 …". */
export function checkLimit(wanted: number, limit: number, what: string): void {
  if (wanted <= limit) return;
  refuse('limitReached', `${errors.limitReached.message}: at most ${limit} ${what}`);
}
