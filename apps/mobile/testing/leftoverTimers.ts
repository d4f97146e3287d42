// Libraries leave timers running after an unmount, as the charts do. Fired once this file's
// modules are gone, they would fail whichever test the worker runs next.

const { setTimeout: start } = globalThis;
const started = [];

globalThis.setTimeout = (...args) => {
  const timer = start(...args);
  started.push(timer);
  return timer;
};

afterAll(() => started.forEach((timer) => clearTimeout(timer)));
