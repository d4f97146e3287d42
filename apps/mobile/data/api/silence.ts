/**
 * Gives `work` a signal that is aborted with `outer`, or after `limit` milliseconds without a call of
 * `onProgress`. A slow link can take any time over a large reply, so only silence ends a request.
 */
export async function abortOnSilence<T>(
  limit: number,
  outer: AbortSignal | undefined,
  work: (signal: AbortSignal, onProgress: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(stop, limit);
  outer?.addEventListener('abort', stop);
  if (outer?.aborted) stop();
  try {
    return await work(controller.signal, () => {
      // axios can report progress after the reply.
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = setTimeout(stop, limit);
    });
  } finally {
    clearTimeout(timer);
    timer = undefined;
    outer?.removeEventListener('abort', stop);
  }
}
