/** Set only in browsers, where each server serves its own copy of the app. */
export const visitServer: ((origin: string) => void) | undefined = undefined;
