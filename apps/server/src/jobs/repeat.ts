/** Runs `work` now, and again `pauseMs` after each run ends. Gives the way to stop it. */
export function repeat(
  pauseMs: number,
  work: () => unknown,
  report: (error: unknown) => void,
): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let lastFailure: string | undefined;
  let running = run();

  async function run(): Promise<void> {
    try {
      await Promise.resolve().then(work);
      lastFailure = undefined;
    } catch (error) {
      // An outage would otherwise fill the log with one line, several times a second.
      if (String(error) !== lastFailure) report(error);
      lastFailure = String(error);
    }
    timer = setTimeout(() => (running = run()), pauseMs);
  }

  return async () => {
    await running;
    clearTimeout(timer);
  };
}
