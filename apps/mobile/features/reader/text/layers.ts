import {
  rangesIn,
  type BlockKind,
  type Link,
  type PageText,
  type Span,
  type TextRange,
} from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';
import { typefaces } from '@/platform/text/MeasuredText';
import type { TextSpan } from '@/platform/text/types';
import { papers, type Paper } from '../appearance/paper';
import { colorOf } from '../marks/colors';
import type { Tint } from '../marks/Ink';

/** A mark, a tint or a link, on the words that it covers on the page. A later one lies on top. */
export interface Layer extends TextRange {
  name: string;
  background?: string;
  color?: string;
  underline?: string;
  mark?: Annotation;
  link?: Link;
}

const CURRENT_HIT = '#ffa53d';

/** On dark paper the letters are light, so what lies under them has to stay dark. */
export const washOf = (color: string, { dark }: Paper): string =>
  color.slice(0, 7) + (dark ? '55' : color.slice(7) || 'a0');

export function linkLayers(page: PageText, links: readonly Link[], paper: Paper): Layer[] {
  return links.flatMap((link) =>
    rangesIn(page, [link.rect]).map((range) => ({
      ...range,
      name: 'link',
      color: paper.link,
      link,
    })),
  );
}

/** The shortest come last, so that a mark inside another shows, and is the one that a tap means. */
export function markLayers(page: PageText, marks: readonly Annotation[], paper: Paper): Layer[] {
  return marks
    .flatMap((mark) => {
      const color = colorOf(mark);
      const look =
        mark.kind === 'underline' ? { underline: color } : { background: washOf(color, paper) };
      return rangesIn(page, mark.rects).map((range) => ({
        ...range,
        ...look,
        name: mark.kind,
        mark,
      }));
    })
    .sort((a, b) => b.end - b.start - (a.end - a.start));
}

export function tintLayers(page: PageText, tints: readonly Tint[], paper: Paper): Layer[] {
  return tints.flatMap(({ name, rects, color, ring }) => {
    // A span of text can have no ring, so it stands out by a solid ground.
    const look = ring
      ? { background: CURRENT_HIT, color: papers.white.ink }
      : { background: washOf(color, paper) };
    return rangesIn(page, rects).map((range) => ({ ...range, ...look, name }));
  });
}

export function dress(
  { text, style: face, layers }: Span<Layer>,
  kind: BlockKind,
  onLink?: (link: Link) => void,
): TextSpan {
  const { name, background, color, underline, link } = layers.reduce<Partial<Layer>>(
    (below, layer) => ({ ...below, ...layer }),
    {},
  );
  const line = underline ?? (link && color);
  return {
    text,
    style: {
      ...((face?.bold || kind === 'heading') && { fontWeight: 'bold' }),
      ...(face?.italic && { fontStyle: 'italic' }),
      ...(face?.code && { fontFamily: typefaces.mono }),
      ...(background && { backgroundColor: background }),
      ...(color && { color }),
      ...(line && { textDecorationLine: 'underline', textDecorationColor: line }),
    },
    script: face?.raised ? 'super' : face?.lowered ? 'sub' : undefined,
    testID: name && `ink-${name}`,
    onPress: link && onLink && (() => onLink(link)),
  };
}
