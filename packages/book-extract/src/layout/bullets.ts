import { baselineOf, heightOf, PLAIN, sizeOf, widthOf, type Box, type Line } from './glyph';

// In ems of the line that it stands before.
const SIZE = { min: 0.2, max: 0.65 };
const GAP = { min: 0.15, max: 2.2 };
const RISE = { min: 0.1, max: 0.6 };
/** In points. A page with more dots is a plot. */
const DOTS = { size: 14, count: 100 };

const isWithin = (value: number, { min, max }: typeof SIZE): boolean => value > min && value < max;

/** Browsers and slide programs draw a list's bullets as shapes. Makes them text, and gives the rest. */
export function readBullets<Shape extends Box>(lines: Line[], shapes: Shape[]): Shape[] {
  const dots = shapes.filter(
    (dot) =>
      widthOf(dot) < DOTS.size && Math.abs(widthOf(dot) - heightOf(dot)) < 0.25 * widthOf(dot),
  );
  if (dots.length === 0 || dots.length > DOTS.count) return shapes;
  const bullets = new Set<Box>();
  for (const line of lines) {
    const [first] = line;
    if (!first || first.turn !== 0 || first.face.math || line.length < 3) continue;
    const em = sizeOf(first);
    const dot = dots.find(
      (shape) =>
        isWithin(widthOf(shape) / em, SIZE) &&
        isWithin((baselineOf(first) - (shape.top + shape.bottom) / 2) / em, RISE) &&
        isWithin((first.leftwards ? shape.left - first.right : first.left - shape.right) / em, GAP),
    );
    if (!dot) continue;
    bullets.add(dot);
    line.unshift({ ...first, left: dot.left, right: dot.right, text: '•', face: PLAIN });
    first.space = 'drawn';
  }
  return shapes.filter((shape) => !bullets.has(shape));
}
