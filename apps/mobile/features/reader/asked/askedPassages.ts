import {
  findPassage,
  rangeRects,
  type PageSize,
  type PageText,
  type Point,
  type Rect,
} from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import type { Question } from '@/features/comments';
import { distanceTo, PIN_REACH, placeBeside, placePins, sharePlace } from '../marks/placement';

/** Words of a page, with the questions that quote them. */
export interface AskedPassage {
  /** Its first question's. */
  id: string;
  rects: Rect[];
  questions: Question[];
}

/** From the top. A question about another version of the book counts if the page still has its words. */
export function passagesOf(questions: Question[], version: number, text: PageText): AskedPassage[] {
  const passages: AskedPassage[] = [];
  for (const one of questions) {
    const { id, quote } = one.question;
    if (!quote) continue;
    const stored = quote.version === version && quote.rects.length > 0;
    const range = !stored && quote.text !== '' && findPassage(text, quote.text, quote.rects[0]);
    const rects = stored ? quote.rects : range ? rangeRects(text, range) : [];
    const same = passages.find((passage) => sharePlace(passage.rects, rects));
    if (same) same.questions.push(one);
    else if (rects.length > 0) passages.push({ id, rects, questions: [one] });
  }
  return passages.sort((a, b) => (a.rects[0]?.y ?? 0) - (b.rects[0]?.y ?? 0));
}

export const isAnswered = ({ questions }: AskedPassage): boolean =>
  questions.some(({ answer }) => answer);

/** What shares a page's margin. */
export interface Margin {
  passages: readonly AskedPassage[];
  marks: readonly Annotation[];
  size: PageSize;
  crop: Rect;
}

/** All its pins: those of notes, and then the passages' in the room that is left. */
export function pinsIn({
  passages,
  marks,
  size,
  crop,
}: Margin): { at: Point; passage?: AskedPassage }[] {
  const pins: ReturnType<typeof pinsIn> = placePins(marks, size, crop);
  for (const passage of passages) {
    const taken = pins.map(({ at }) => at);
    pins.push({ passage, at: placeBeside(passage.rects, taken, size, crop) });
  }
  return pins;
}

/** The passage whose pin a tap means, unless a note's is nearer. */
export function passageAt(margin: Margin, point: Point): AskedPassage | undefined {
  return pinsIn(margin)
    .map(({ at, passage }) => ({
      passage,
      miss: distanceTo({ ...at, w: 0, h: 0 }, point, margin.size),
    }))
    .filter(({ miss }) => miss <= PIN_REACH)
    .sort((a, b) => a.miss - b.miss)[0]?.passage;
}
