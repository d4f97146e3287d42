// Phones have the app installed, and get its updates from their store.

/** Starts the app again, in its newest release. */
export const reloadApp: (() => void) | null = null;

/** `required` says that the server no longer takes this release. */
export const checkForUpdate: (options?: { required: boolean }) => void = () => undefined;

/** Whether `reloadApp` would bring a newer release. */
export const useUpdateIsReady = (): boolean => false;
