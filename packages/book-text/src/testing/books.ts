import {
  finishPage,
  indexPage,
  openRows,
  readPage,
  splitIndex,
  writeIndex,
  type IndexContent,
} from '..';

export const SIZE = { width: 600, height: 800 };
/** In page units: every character is this wide, and every line this high. */
const [ADVANCE, LEADING, MARGIN] = [32, 64, 256];

/** Sets text in a monospaced grid, on a page turned clockwise by `turn` quarters. */
export function typeset(text: string, turn = 0) {
  const along = (units: number) => (turn < 2 ? units : 4096 - units);
  const across = (units: number) => (turn === 0 || turn === 3 ? units : 4096 - units);
  let start = 0;
  const runs = text.split('\n').map((line, row) => {
    const run = {
      start,
      vertical: turn % 2 === 1,
      top: across(MARGIN + row * LEADING),
      bottom: across(MARGIN + (row + 0.75) * LEADING),
      edges: Array.from({ length: line.length + 1 }, (_, at) => along(MARGIN + at * ADVANCE)),
    };
    start += line.length + 1;
    return run;
  });
  return { text, runs: runs.filter(({ edges }) => edges.length > 1), size: SIZE };
}

/** A page with styles, blocks or links, as the server would store it. */
export function finished(content: Parameters<typeof indexPage>[0], bodySize: number) {
  const page = indexPage(content);
  return finishPage(page, readPage(page, SIZE), bodySize);
}

export function indexOf(texts: string[], more: Partial<IndexContent> = {}) {
  const content = {
    sizes: texts.map(() => SIZE),
    labels: [],
    outline: [],
    extracted: true,
    scan: { total: 0, pending: [] },
    language: '',
    bodySize: 0,
    pages: texts.map((text) => indexPage(typeset(text))),
    ...more,
  };
  return [...writeIndex(content)].join('');
}

export const bookOf = (texts: string[], more?: Partial<IndexContent>) =>
  openRows(splitIndex(indexOf(texts, more)));
