/** Phones have the app installed, and get its updates from their store. */
export const keepAppOffline: (onUpdate: (restart: () => void) => void) => void = () => undefined;
