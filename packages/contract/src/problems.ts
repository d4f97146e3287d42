/** What can be wrong with a field, in English. The app translates by key. */
export const problems = {
  required: 'This is required',
  tooShort: 'Use at least {{limit}} characters',
  tooLong: 'Use at most {{limit}} characters',
  tooBulky: 'This takes too much room. Use fewer emoji, or shorten it.',
  tooMany: 'Choose at most {{limit}}',
  email: 'Enter an e-mail address, like name@school.org',
  chooseGroup: 'Choose at least one group',
  date: 'Enter a date, like 2027-01-06',
  year: 'Check the year. Write all four digits, like 2027.',
  time: 'Enter a time, like 09:30',
  past: 'Choose a time in the future',
  dueBeforePost: 'Choose a time after the post appears',
  endBeforeStart: 'End must be after start',
  notPositive: 'Enter a number above 0',
  negative: 'Enter 0 or more',
  tooLarge: 'Enter at most {{limit}}',
  decimals: 'Use at most two decimals',
  oneDecimal: 'Use at most one decimal',
  repeated: 'This is already in the list',
  notDescending: 'Enter less than the grade above',
  notFromZero: 'The lowest grade starts at 0',
} as const;

export type ProblemKey = keyof typeof problems;

export interface Problem {
  key: ProblemKey;
  limit?: number;
}

/** Packs a problem into a zod issue's message, the one part that form libraries pass on. */
export function problem(key: ProblemKey, limit?: number): string {
  return limit === undefined ? key : `${key}:${limit}`;
}

/** Unpacks `problem`. Zod's own messages, for input that no form can produce, give `null`. */
export function readProblem(message: string): Problem | null {
  const [key = '', limit] = message.split(':');
  if (!Object.hasOwn(problems, key)) return null;
  return { key: key as ProblemKey, limit: limit === undefined ? undefined : Number(limit) };
}

/** A zod issue's message as an English sentence. */
export function describeProblem(message: string): string {
  const found = readProblem(message);
  return found ? problems[found.key].replace('{{limit}}', String(found.limit)) : message;
}
