import type { PageSize, Point } from '@textbook/book-text';

/** The knob of a selection's handle. */
export interface Grip {
  end: 'start' | 'end';
  /** Where it meets the text. */
  tip: Point;
  /** The direction in which it stands off from the text. */
  outward: Point;
}

/** The radius of a grip's target, in points on the screen. */
const REACH = { finger: 24, mouse: 10 };

/** The nearest grip that a press can mean, on a page that is `shown` this large. */
export function gripAt(
  grips: readonly Grip[],
  point: Point,
  shown: PageSize,
  byMouse: boolean,
): Grip | undefined {
  'worklet';
  const reach = byMouse ? REACH.mouse : REACH.finger;
  let [nearest, least] = [undefined as Grip | undefined, reach];
  for (const grip of grips) {
    // Each target leans away from the text, so that the two of a short word stay apart.
    const distance = Math.hypot(
      (grip.tip.x - point.x) * shown.width + (grip.outward.x * reach) / 2,
      (grip.tip.y - point.y) * shown.height + (grip.outward.y * reach) / 2,
    );
    if (distance <= least) [nearest, least] = [grip, distance];
  }
  return nearest;
}
