/** Phones have the app installed, and get its updates from their store. */
export const cacheAppForOffline: (onUpdate: (restart: () => void) => void) => void = () =>
  undefined;
