import {
  fromFlowed,
  overlaps,
  rangeRects,
  rangesIn,
  type FlowBlock,
  type PageText,
  type Rect,
} from '@textbook/book-text';
import { useEffectEvent, useLayoutEffect, useRef, type RefCallback } from 'react';
import type { View } from 'react-native';
import { boundsOf } from '../marks/placement';
import type { FlowLayout } from './useFlowLayout';
import type { TextScroll } from './useTextScroll';

interface Options {
  text: PageText;
  blocks: readonly FlowBlock[];
  layout: FlowLayout;
  scroll: TextScroll;
  covered: number;
  /** A part of the page to keep in view. */
  rects: readonly Rect[] | undefined;
}

/** Scrolls to the words under `rects`, or else to the block there. Gives each block's view its ref. */
export function useReveal(options: Options): (block: FlowBlock) => RefCallback<View> {
  const { text, blocks, layout, scroll, covered, rects = [] } = options;
  const views = useRef(new WeakMap<FlowBlock, View | null>());
  const focus = boundsOf(rects);

  const reveal = useEffectEvent(() => {
    if (!focus) return;
    const ranges = rangesIn(text, rects);
    const range = { start: ranges[0]?.start ?? 0, end: ranges.at(-1)?.end ?? 0 };
    const words = boundsOf(rangeRects(layout.measure({ range }), range));
    if (words) {
      const size = fromFlowed({ x: words.w, y: words.h });
      const top = fromFlowed(words).y;
      return scroll.reveal(top, top + size.y, covered);
    }
    const block =
      blocks.find((other) => overlaps(other, range)) ??
      blocks.find(({ rect }) => rect.y + rect.h > focus.y);
    const frame = block && layout.frameOf(views.current.get(block));
    if (frame) scroll.reveal(frame.y, frame.y + frame.h, covered);
  });

  useLayoutEffect(() => {
    reveal();
    return layout.subscribe(() => reveal());
  }, [layout, covered, focus?.x, focus?.y, focus?.w, focus?.h]);

  return (block) => (view) => void views.current.set(block, view);
}
