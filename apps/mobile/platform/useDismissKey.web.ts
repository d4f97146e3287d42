import { useEffect } from 'react';

/** While the caller is mounted, Escape dismisses it. */
export function useDismissKey(dismiss: () => void): void {
  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') dismiss();
    };
    // Captured, because text inputs stop their key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [dismiss]);
}
