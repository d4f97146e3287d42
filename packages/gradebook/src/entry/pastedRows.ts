import Papa from 'papaparse';
import type { NameFinder } from './nameFinder';
import { looksLikeScore } from './score';

export interface PastedRow {
  /** Counted from 1, as in the spreadsheet. */
  line: number;
  cells: string[];
}

const LONGEST_NAME_IN_WORDS = 12;
const LIST_MARK = /^(\d+[.)]|[•*])\s+/;

function split(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // Some spreadsheets copy a quotation mark as it is, which would swallow the rows after it.
  const rows = errors.length === 0 ? data : text.split('\n').map((line) => line.split(delimiter));
  return rows.map((cells) => cells.map((cell) => cell.trim()));
}

/** A line typed without a separator, such as "1. Ana Ruiz: 7,5", is cut after the student's name. */
function cutAfterName(line: string, find: NameFinder): string[] {
  if (looksLikeScore(line)) return [line];
  const words = line.replace(LIST_MARK, '').split(/[\s:=]+/);
  for (let count = Math.min(words.length, LONGEST_NAME_IN_WORDS); count > 0; count--) {
    const name = words.slice(0, count).join(' ');
    if (find(name).length > 0) return [name, words.slice(count).join(' ')];
  }
  return [line];
}

function setsNameApart(cells: string[], find: NameFinder): boolean {
  const words = cells.filter((cell) => !looksLikeScore(cell));
  const names = [...words, words.slice(0, 2).join(' ')];
  return words.length < cells.length && names.some((name) => find(name).length > 0);
}

/**
 * Splits pasted text into rows and cells, in the way that gives the most students a score, since
 * a comment may hold any separator. Commas come last, as they may be decimal marks.
 */
export function pastedRows(pasted: string, find: NameFinder): PastedRow[] {
  const text = pasted.replace(/\r\n?/g, '\n').replace(/\n$/, '');
  const by = (separator: string): string[][][] =>
    text.includes(separator) ? [split(text, separator)] : [];
  const typed = split(text, '\t').map(([line = '', ...cells]) =>
    cells.length > 0 ? [line, ...cells] : cutAfterName(line, find),
  );
  return [...by('\t'), ...by(';'), typed, ...by(',')]
    .map((rows) => ({ rows, scored: rows.filter((cells) => setsNameApart(cells, find)).length }))
    .reduce((best, reading) => (reading.scored > best.scored ? reading : best))
    .rows.map((cells, index) => ({ line: index + 1, cells }));
}
