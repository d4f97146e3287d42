/** Resolves once no other copy of the app is running. A phone never runs two. */
export const becomeSoleInstance: (onWait: () => void) => Promise<void> = () => Promise.resolve();
