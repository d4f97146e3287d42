import {
  flowedPage,
  overlaps,
  type PageText,
  type Rect,
  type ShownText,
  type TextRange,
} from '@textbook/book-text';
import { useMemo, type RefObject } from 'react';
import type { View } from 'react-native';
import { frameIn } from '@/platform/text/MeasuredText';
import type { MeasuredTextRef } from '@/platform/text/types';

/** One text on the screen: a block, or an item's marker or body. */
interface Piece {
  shown: ShownText;
  view: RefObject<View | null>;
  text: RefObject<MeasuredTextRef | null>;
}

/** Where the text view has put a page's words. Positions are in points, from the top of `content`. */
export interface FlowLayout {
  /** Both return the way to take it out again. */
  add: (piece: Piece) => () => void;
  subscribe: (listener: () => void) => () => void;
  /** Tells the subscribers that words have moved. */
  changed: () => void;
  frameOf: (view: View | null | undefined) => Rect | undefined;
  /** The page as it is laid out, measured only level with `y` and at the ends of `range`. */
  measure: (where: { y?: number; range?: TextRange | null }) => PageText;
}

const rangeOf = ({ offsets }: ShownText): TextRange => ({
  start: offsets[0] ?? 0,
  end: (offsets.at(-1) ?? -1) + 1,
});

function createLayout(pageText: string, content: RefObject<View | null>): FlowLayout {
  const pieces = new Set<Piece>();
  const listeners = new Set<() => void>();
  const frameOf: FlowLayout['frameOf'] = (view) =>
    view && content.current ? frameIn(view, content.current) : undefined;

  function measure({ y, range }: Parameters<FlowLayout['measure']>[0]): PageText {
    const framed = [...pieces]
      .flatMap((piece) => {
        const frame = frameOf(piece.view.current);
        if (!frame) return [];
        const away = y === undefined ? NaN : Math.max(0, frame.y - y, y - frame.y - frame.h);
        return { ...piece, ...rangeOf(piece.shown), frame, away };
      })
      .sort((a, b) => a.start - b.start);
    const nearest = Math.min(...framed.map(({ away }) => away));
    const inRange = range ? framed.filter((piece) => overlaps(piece, range)) : [];
    const placed = framed
      .filter((piece) => piece.away === nearest || piece === inRange[0] || piece === inRange.at(-1))
      .map(({ shown, text, frame }) => ({
        ...shown,
        boxes: (text.current?.boxes(frame.w) ?? []).map(
          (box) =>
            box && {
              from: box.from + frame.x,
              to: box.to + frame.x,
              top: box.top + frame.y,
              bottom: box.bottom + frame.y,
            },
        ),
      }));
    return flowedPage(pageText, placed);
  }

  return {
    frameOf,
    measure,
    add(piece) {
      pieces.add(piece);
      return () => void pieces.delete(piece);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    changed: () => listeners.forEach((listener) => listener()),
  };
}

export function useFlowLayout(pageText: string, content: RefObject<View | null>): FlowLayout {
  return useMemo(() => createLayout(pageText, content), [pageText, content]);
}
