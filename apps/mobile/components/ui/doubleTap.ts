/** Where and when a finger or a mouse button went down. The time is the event's own, in ms. */
export interface Touch {
  x: number;
  y: number;
  time: number;
}

const DOUBLE_TAP_MS = 450;
/** How far apart the two halves of a double tap can land. A finger's is less than half a row. */
export const SLOP = { finger: 24, mouse: 4 };

let latest: (Touch & { claimed?: true }) | undefined;

/** Says that the latest touch has done something, so a second tap on its spot must do nothing. */
export function claimTap(): void {
  if (latest) latest.claimed = true;
}

/** Takes note of a touch, and tells whether it is the second half of a tap that was claimed. */
export function isSecondTap(touch: Touch, slop: number): boolean {
  const second =
    latest?.claimed === true &&
    touch.time - latest.time < DOUBLE_TAP_MS &&
    Math.hypot(touch.x - latest.x, touch.y - latest.y) <= slop;
  if (!second) latest = touch;
  return second;
}

/** For a touch that looked like a second tap, and that the system says is not one. */
export function startNewTap(touch: Touch): void {
  latest = touch;
}
