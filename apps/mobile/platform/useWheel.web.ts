import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Wheel } from './useWheel';

/** Takes over the mouse wheel and the trackpad above a view. */
export function useWheel(view: RefObject<View | null>, onWheel: (wheel: Wheel) => void): void {
  const report = useEffectEvent(onWheel);

  useEffect(() => {
    const element = view.current;
    if (!(element instanceof HTMLElement)) return;
    const listener = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const { clientX, clientY, deltaX, deltaY, ctrlKey, metaKey } = event;
      report({ x: clientX - left, y: clientY - top, deltaX, deltaY, zooming: ctrlKey || metaKey });
    };
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [view]);
}
