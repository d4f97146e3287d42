import { runEnd } from '../page/runs';
import { PAGE_UNITS, type PageText, type Point, type Run } from '../page/types';
import type { ShownText } from './flow';

/** Where the screen has put one UTF-16 unit, in points. In right-to-left text `to` is the lesser. */
export interface CharacterBox {
  from: number;
  to: number;
  top: number;
  bottom: number;
}

/** Shown text with a box for each unit that is drawn. */
export interface PlacedText extends ShownText {
  boxes: readonly (CharacterBox | undefined)[];
}

/** In points: the gap that kerning or rounding may leave between neighbours. */
const MAX_GAP = 2;

function continues(run: Run, { from, top, bottom }: CharacterBox): boolean {
  const middle = (top + bottom) / 2;
  const adjoins = Math.abs(from - (run.edges.at(-1) ?? 0)) <= MAX_GAP;
  return adjoins && run.top < middle && middle < run.bottom;
}

function runsOf({ offsets, boxes }: PlacedText): Run[] {
  const runs: Run[] = [];
  offsets.forEach((offset, index) => {
    const box = boxes[index];
    if (!box || offset === offsets[index + 1]) return;
    const run = runs.at(-1);
    if (run && continues(run, box)) {
      // What is not shown, such as a mended hyphen, takes no room.
      while (runEnd(run) < offset) run.edges.push(box.from);
      run.edges.push(box.to);
    } else {
      const { top, bottom, from, to } = box;
      runs.push({ start: offset, vertical: false, top, bottom, edges: [from, to] });
    }
  });
  return runs;
}

/**
 * A page's text where the text view has put it, so that the functions that select on a page work
 * there too, and give the same offsets. One page unit is one point of the screen.
 */
export function flowedPage(text: string, placed: readonly PlacedText[]): PageText {
  const runs = placed.flatMap(runsOf).sort((a, b) => a.start - b.start);
  return { text, runs, size: { width: PAGE_UNITS, height: PAGE_UNITS } };
}

export const toFlowed = ({ x, y }: Point): Point => ({ x: x / PAGE_UNITS, y: y / PAGE_UNITS });
export const fromFlowed = ({ x, y }: Point): Point => ({ x: x * PAGE_UNITS, y: y * PAGE_UNITS });
