import type { CharacterBox, Rect } from '@textbook/book-text';
import { useImperativeHandle, useRef, type CSSProperties, type ReactNode } from 'react';
import type { View } from 'react-native';
import { SCRIPT_SCALE, type MeasuredTextProps, type TextSpan } from './types';

export const typefaces = {
  serif: 'Charter, "Sitka Text", Cambria, "Noto Serif", serif',
  sans: 'system-ui, sans-serif',
  mono: 'ui-monospace, Menlo, Consolas, monospace',
};

export function frameIn(view: View, outer: View): Rect | undefined {
  if (!(view instanceof HTMLElement && outer instanceof HTMLElement)) return undefined;
  const [own, origin] = [view.getBoundingClientRect(), outer.getBoundingClientRect()];
  return { x: own.x - origin.x, y: own.y - origin.y, w: own.width, h: own.height };
}

function boxesIn(element: HTMLElement): (CharacterBox | undefined)[] {
  const origin = element.getBoundingClientRect();
  const range = document.createRange();
  const nodes = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const rects: (DOMRect | undefined)[] = [];
  while (nodes.nextNode()) {
    let offset = 0;
    for (const { length } of nodes.currentNode.nodeValue ?? '') {
      range.setStart(nodes.currentNode, offset);
      range.setEnd(nodes.currentNode, (offset += length));
      // After a line break, Safari also gives an empty rectangle on the line before.
      const rect = [...range.getClientRects()].findLast(({ width }) => width > 0);
      rects.push(...Array.from({ length }, () => rect));
    }
  }
  const adjoin = (left?: DOMRect, right?: DOMRect): boolean =>
    !!left && !!right && Math.abs(left.right - right.left) < 1 && left.top === right.top;
  return rects.map((rect, index) => {
    if (!rect) return undefined;
    const [before, after] = [rects[index - 1], rects[index + 1]];
    const backwards =
      element.dir === 'rtl'
        ? !adjoin(before, rect) && !adjoin(rect, after)
        : adjoin(rect, before) || adjoin(after, rect);
    const [from, to] = backwards ? [rect.right, rect.left] : [rect.left, rect.right];
    const [top, bottom] = [rect.top - origin.y, rect.bottom - origin.y];
    return { from: from - origin.x, to: to - origin.x, top, bottom };
  });
}

/** Plain elements, since a page of formulas has hundreds of spans. */
function spanElement({ text, style, script, testID, onPress }: TextSpan, key: number): ReactNode {
  const css: CSSProperties = {
    ...style,
    ...(style.textDecorationLine && { textDecorationThickness: 2, textUnderlineOffset: 3 }),
    ...(script && { verticalAlign: script, fontSize: `${SCRIPT_SCALE}em`, lineHeight: 0 }),
  };
  return onPress ? (
    <a
      key={key}
      href="#"
      data-testid={testID}
      style={{ ...css, pointerEvents: 'auto' }}
      draggable={false}
      onClick={(event) => {
        event.preventDefault();
        event.stopPropagation();
        onPress();
      }}
    >
      {text}
    </a>
  ) : (
    <span key={key} data-testid={testID} style={css}>
      {text}
    </span>
  );
}

export function MeasuredText(props: MeasuredTextProps): ReactNode {
  const { ref, spans, font, rtl, heading, language } = props;
  const element = useRef<HTMLParagraphElement>(null);
  useImperativeHandle(ref, () => ({
    boxes: () => (element.current ? boxesIn(element.current) : []),
  }));
  const Tag = heading ? 'h2' : 'p';
  return (
    <Tag
      ref={element}
      dir={rtl ? 'rtl' : 'ltr'}
      lang={language || undefined}
      style={{
        ...font,
        lineHeight: `${font.lineHeight}px`,
        margin: 0,
        fontWeight: 'normal',
        whiteSpace: 'pre-wrap',
        overflowWrap: 'anywhere',
        // A touch ends when the element that it began on goes, and selecting replaces the spans.
        pointerEvents: 'none',
      }}
    >
      {spans.map(spanElement)}
    </Tag>
  );
}
