/** The cause of a failure on one line, without the password of any address in it. */
export function reasonFor(error: unknown): string {
  // Connecting to a host with several addresses fails once for each, and has no message itself.
  if (error instanceof AggregateError) return reasonFor(error.errors[0]);
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/(:\/\/[^:\s]*:).*@/gs, '$1…@').replace(/\s+/g, ' ');
}

/** Runs `work`, and has its failure say what was being tried. */
export async function attempt<Result>(
  aim: string,
  work: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (cause) {
    throw new Error(`Cannot ${aim}: ${reasonFor(cause)}`, { cause });
  }
}
