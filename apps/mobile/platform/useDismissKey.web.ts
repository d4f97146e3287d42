import { useEffect, useEffectEvent } from 'react';

const listeners: unknown[] = [];

/** Escape dismisses the caller that was mounted last. */
export function useDismissKey(dismiss: () => void): void {
  const onEscape = useEffectEvent(dismiss);

  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && listeners.at(-1) === onKey) onEscape();
    };
    listeners.push(onKey);
    // Late, and on the window: a dialog on top takes the key's release at the document.
    window.addEventListener('keyup', onKey);
    return () => {
      listeners.splice(listeners.indexOf(onKey), 1);
      window.removeEventListener('keyup', onKey);
    };
  }, []);
}
