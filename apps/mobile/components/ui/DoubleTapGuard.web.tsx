import { useEffect, type ReactNode } from 'react';
import { isSecondTap, SLOP, startNewTap, type Touch } from './doubleTap';

const touchOf = ({ clientX, clientY, timeStamp }: MouseEvent): Touch => ({
  x: clientX,
  y: clientY,
  time: timeStamp,
});

function swallowSecondTaps(): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let second = false;
  let byMouse = false;

  function onPointerDown(event: PointerEvent): void {
    byMouse = event.pointerType === 'mouse';
    second = isSecondTap(touchOf(event), byMouse ? SLOP.mouse : SLOP.finger);
    // Gestures, such as a tap on a book's page, begin with this event.
    if (second) event.stopPropagation();
  }

  /** `detail` counts the clicks in a row, by the user's own settings. A key's click has none. */
  function onMouseEvent(event: MouseEvent): void {
    if (!second || event.detail === 0) return;
    if (byMouse && event.detail === 1) {
      second = false;
      return startNewTap(touchOf(event));
    }
    event.stopPropagation();
    event.preventDefault();
  }

  window.addEventListener('pointerdown', onPointerDown, options);
  window.addEventListener('mousedown', onMouseEvent, options);
  window.addEventListener('click', onMouseEvent, options);
  return () => listening.abort();
}

/** Browsers press on `click`, whichever view responded to the touch, so this stops their events. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(swallowSecondTaps, []);
  return children;
}
