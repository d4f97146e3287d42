/** The index is damaged, or is in a version of the format that this code does not know. */
export class IndexFormatError extends Error {
  override readonly name = 'IndexFormatError';
}

/** Fetching it again cannot help. */
export class NewerIndexError extends IndexFormatError {}

export function check(condition: boolean, what: string): asserts condition {
  if (!condition) throw new IndexFormatError(`The book's index has a bad ${what}`);
}

export function readJson(row: string | undefined, what: string): unknown {
  try {
    return JSON.parse(row ?? '');
  } catch {
    throw new IndexFormatError(`The book's index has a bad ${what}`);
  }
}

export const isList = (value: unknown): value is unknown[] => Array.isArray(value);

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export const isIntegers = (value: unknown): value is number[] =>
  isList(value) && value.every(Number.isSafeInteger);

export const isCount = (value: unknown, most = Infinity): value is number =>
  Number.isSafeInteger(value) && Number(value) >= 0 && Number(value) <= most;
