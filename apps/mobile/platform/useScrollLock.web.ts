import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

/** Keeps a finger that is already down on a view from scrolling it, while `isLocked` says so. */
export function useScrollLock(view: RefObject<View | null>, isLocked: () => boolean): void {
  const hold = useEffectEvent((event: Event) => {
    if (event.cancelable && isLocked()) event.preventDefault();
  });

  useEffect(() => {
    const element = view.current;
    if (!(element instanceof HTMLElement)) return;
    element.addEventListener('touchmove', hold, { passive: false });
    return () => element.removeEventListener('touchmove', hold);
  }, [view]);
}
