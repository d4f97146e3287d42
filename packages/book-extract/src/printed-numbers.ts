/** Fewer pages than this can agree by chance. */
const MIN_PAGES = 8;
const AGREEMENT = 0.7;
const NUMBER_AT_AN_END = /^\d{1,4}(?= |$)|(?<= )\d{1,4}$/g;

/** The numbers that begin or end a page's first and last lines. */
export function marginNumbers(text: string): number[] {
  const lines = text.split('\n');
  const outer = [...lines.slice(0, 2), ...lines.slice(-2)];
  return [...new Set(outer.flatMap((line) => line.match(NUMBER_AT_AN_END) ?? []))].map(Number);
}

/**
 * Many PDFs state no labels, though their printed numbers lag behind their positions. Where the
 * margins of a stretch of pages agree on one lag, these are their labels. Otherwise there are none.
 */
export function labelsFrom(numbers: number[][]): string[] {
  const pagesByLag = new Map<number, number[]>();
  numbers.forEach((printed, index) => {
    for (const lag of printed.map((number) => index + 1 - number)) {
      if (!pagesByLag.get(lag)?.push(index)) pagesByLag.set(lag, [index]);
    }
  });
  const [lag = 0, agreeing = []] =
    [...pagesByLag].sort(([, a], [, b]) => b.length - a.length)[0] ?? [];
  const [first = 0, last = 0] = [agreeing[0], agreeing.at(-1)];
  const enough = Math.max(MIN_PAGES, numbers.length / 2, AGREEMENT * (last - first + 1));
  if (lag === 0 || agreeing.length < enough) return [];
  return numbers.map((_printed, index) =>
    index >= lag && index <= last ? `${index + 1 - lag}` : '',
  );
}
