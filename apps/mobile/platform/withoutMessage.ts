/** An error's kind and stack frames. Its message is left out, as it may quote a name, a text or a grade. */
export function withoutMessage(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error('A value that is not an Error was thrown');
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(thrown.name), { stack: [thrown.name, ...frames].join('\n') });
}
