/** Storage that is written at once, and so can be while a page is closing. */
export interface Journal {
  read(): string | null;
  write(text: string | null): void;
  watchClosing(listener: () => void): void;
}

/** A phone has no reload, and lets an app finish its writes when it is left. */
export const journal: Journal | undefined = undefined;
