type Listener = (state: ReturnType<typeof current>) => void;

const listeners = new Set<Listener>();
let connected = true;

const current = () => ({
  type: connected ? 'wifi' : 'none',
  isConnected: connected,
  isInternetReachable: connected,
});

export function setConnected(value: boolean) {
  connected = value;
  for (const listener of listeners) listener(current());
}

export function addEventListener(listener: Listener) {
  listeners.add(listener);
  listener(current());
  return () => void listeners.delete(listener);
}

export const configure = () => undefined;
export const fetch = async () => current();

export default { addEventListener, configure, fetch, refresh: fetch };
