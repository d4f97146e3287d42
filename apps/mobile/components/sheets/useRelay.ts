import {
  createElement,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

function createRelay(first: ReactNode): { outlet: ReactNode; pass: (next: ReactNode) => void } {
  let content = first;
  const listeners = new Set<() => void>();
  const subscribe = (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const Outlet = (): ReactNode => useSyncExternalStore(subscribe, () => content);
  return {
    outlet: createElement(Outlet),
    pass(next) {
      content = next;
      for (const listener of listeners) listener();
    },
  };
}

/**
 * Carries content through a portal within the same update. The sheet's own portal is one render
 * late, which makes a controlled input drop keystrokes.
 */
export function useRelay(content: ReactNode): ReactNode {
  const [relay] = useState(() => createRelay(content));
  useLayoutEffect(() => relay.pass(content), [relay, content]);
  return relay.outlet;
}
