import { baselineOf, PLAIN, sizeOf, type Glyph, type Line } from '../layout/glyph';
import type { Bitmap } from '../pdf/render';

/** Against the page's usual word, a bold one has stems this much thicker for its size. */
const BOLD_STEMS = 1.25;
/** Italics lean by about this much across for each step up. */
const SLANT = 0.22;
/** Undoing that lean makes the stems of an italic word line up this much better. */
const ITALIC_GAIN = 1.08;
/** A shorter word has too few stems to tell, and goes with its neighbours. */
const MIN_LETTERS = 3;
/** In ems: the small letters' height, where stems are free of serifs. */
const BAND = { from: 0.08, to: 0.38 };

interface Stems {
  /** In ems. */
  thickness: number;
  italic: boolean;
}

const median = (values: number[]): number =>
  values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0;

function stemsOf(word: Glyph, { pixels, width, scale, x, y }: Bitmap, ink: number): Stems {
  const em = sizeOf(word) * scale;
  const baseline = (baselineOf(word) - y) * scale;
  const [left, right] = [Math.floor((word.left - x) * scale), Math.ceil((word.right - x) * scale)];
  const columns = [0, SLANT].map(() => new Map<number, number>());
  const strokes: number[] = [];
  for (let rise = Math.round(BAND.from * em); rise < BAND.to * em; rise++) {
    const row = Math.round(baseline - rise) * width;
    let stroke = 0;
    for (let at = left; at <= right; at++) {
      if (at < right && (pixels[row + at] ?? 255) < ink) {
        stroke++;
        columns.forEach((counts, leaning) => {
          const column = Math.round(at - leaning * SLANT * rise);
          counts.set(column, (counts.get(column) ?? 0) + 1);
        });
      } else if (stroke > 0) {
        strokes.push(stroke);
        stroke = 0;
      }
    }
  }
  const [straight = 0, leaning = 0] = columns.map((counts) =>
    [...counts.values()].reduce((sum, count) => sum + count ** 2, 0),
  );
  // The longest strokes are bars, and the shortest are hairlines.
  const stems = strokes.sort((a, b) => a - b).slice(strokes.length * 0.25, strokes.length * 0.65);
  const thickness = stems.reduce((sum, stroke) => sum + stroke, 0) / Math.max(stems.length, 1) / em;
  return { thickness, italic: leaning > ITALIC_GAIN * straight };
}

/** Gives the words of a scan bold and italic faces, by the thickness and the lean of their stems. */
export function withFaces(lines: Line[], bitmap: Bitmap, ink: number): Line[] {
  const isLong = ({ text }: Glyph): boolean =>
    (text.match(/[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]/gu)?.length ?? 0) >= MIN_LETTERS;
  const long = lines.flat().filter(isLong);
  const stems = new Map(long.map((word) => [word, stemsOf(word, bitmap, ink)]));
  const usual = median([...stems.values()].map(({ thickness }) => thickness));
  return lines.map((line) =>
    line.map((word, at) => {
      const witnesses = isLong(word)
        ? [word]
        : [line.slice(0, at).findLast(isLong), line.slice(at + 1).find(isLong)];
      const seen = witnesses.flatMap((witness) => (witness && stems.get(witness)) ?? []);
      if (seen.length === 0) return word;
      const bold = seen.every(({ thickness }) => thickness > BOLD_STEMS * usual);
      return { ...word, face: { ...PLAIN, bold, italic: seen.every(({ italic }) => italic) } };
    }),
  );
}
