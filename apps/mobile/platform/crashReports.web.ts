/** Crashlytics has no browser client. React logs what it catches to the console. */
export const startCrashReports = (): Promise<void> => Promise.resolve();

export const reportCrash: (error: unknown) => void = () => undefined;
