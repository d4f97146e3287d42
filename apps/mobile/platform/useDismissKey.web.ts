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
    // Captured, because text inputs stop their key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => {
      listeners.splice(listeners.indexOf(onKey), 1);
      document.removeEventListener('keydown', onKey, true);
    };
  }, []);
}
