/** Every error that would have left the device. */
export const sent: unknown[] = [];

/** As in the real package, the first call takes over the global error handler. */
export function getCrashlytics() {
  ErrorUtils.setGlobalHandler((error) => void sent.push(error));
  return {};
}

export const recordError = (_: unknown, error: Error) => void sent.push(error);
