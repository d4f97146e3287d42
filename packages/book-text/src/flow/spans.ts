import { firstWhere } from '../bisect';
import type { Style } from '../page/structure';
import type { TextRange } from '../text/characters';
import type { ShownText } from './flow';

/** A stretch of shown text in one style, under the same layers. */
export interface Span<Layer> {
  text: string;
  style: Style | undefined;
  layers: Layer[];
}

/** Cuts shown text wherever a style or a layer, such as a mark, begins or ends in the page's text. */
export function spansOf<Layer extends TextRange>(
  { text, offsets }: ShownText,
  styles: readonly Style[],
  layers: readonly Layer[],
): Span<Layer>[] {
  const indexOf = (offset: number): number =>
    firstWhere(offsets.length, (index) => (offsets[index] ?? 0) >= offset);
  const spans: Span<Layer>[] = [];
  for (let from = 0; from < text.length;) {
    const offset = offsets[from] ?? 0;
    const style = styles[firstWhere(styles.length, (index) => (styles[index]?.end ?? 0) > offset)];
    const ahead = layers.flatMap(({ start, end }) => [start, end]).filter((at) => at > offset);
    const end = indexOf(Math.min(style?.end ?? Infinity, ...ahead));
    // A style holds the space after it, which in code type would be too wide, and if raised too narrow.
    const setApart =
      style && (style.code || style.raised || style.lowered) && (offsets[end] ?? 0) >= style.end;
    const letters = setApart ? text.slice(from, end).trimEnd().length : end - from;
    const to = letters > 0 ? from + letters : end;
    spans.push({
      text: text.slice(from, to),
      style: letters > 0 ? style : undefined,
      layers: layers.filter(({ start, end }) => start <= offset && offset < end),
    });
    from = to;
  }
  return spans;
}
