import Papa from 'papaparse';
import { isFigure, isMark, isWords } from './cells';
import type { Directory } from './names';
import { importLimits, sheetOf, UnreadableSheet, type Sheet } from './sheet';
import { identifies, termOf } from './vocabulary';

const MAX_TYPED_WORDS = 16;
/** Enough lines to tell what separates the cells. */
const SAMPLE_LINES = 60;
const TYPED = ' ';
const ALIGNED = '  ';

function split(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // Some spreadsheets copy a quotation mark as it is, which would swallow the rows after it.
  const rows = errors.length === 0 ? data : text.split('\n').map((line) => line.split(delimiter));
  return rows.map((cells) => cells.map((cell) => cell.trim()));
}

/** A line typed without a separator, such as "1. Ana Ruiz: 7,5", is cut before its mark. */
function cutTypedLine(line: string, directory: Directory): string[] {
  const words = line.split(/[\s:=]+/);
  if (words.length > MAX_TYPED_WORDS || !isWords(line) || termOf(line)) return [line];
  const cuts = words
    .slice(1)
    .map((_, at) => [words.slice(0, at + 1).join(' '), words.slice(at + 1).join(' ')] as const);
  const isStudent = (name: string): boolean => directory.byName(name).students.length > 0;
  const cut =
    cuts.find(([name, rest]) => isStudent(name) && isMark(rest)) ??
    cuts.findLast(([name]) => identifies(termOf(name))) ??
    (isStudent(line) ? undefined : cuts.find(([, rest]) => isFigure(rest)));
  return cut ? [...cut] : [line];
}

/** Cuts columns that spaces line up where every line has a gap, so that a blank cell keeps its place. */
function splitAligned(text: string): string[][] {
  const lines = text.normalize().split('\n');
  const isAligned = (line: string): boolean => /\S {2,}\S/.test(line);
  const filled: boolean[] = [];
  for (const line of lines.filter(isAligned)) {
    for (let at = 0; at < line.length; at++) filled[at] ||= line[at] !== ' ';
  }
  const starts = filled.flatMap((is, at) => (is && !filled[at - 1] && !filled[at - 2] ? at : []));
  if (starts.length * lines.length > importLimits.cells) return lines.map((line) => [line.trim()]);
  return lines.map((line) =>
    isAligned(line)
      ? starts.map((start, at) => line.slice(start, starts[at + 1]).trim())
      : [line.trim()],
  );
}

function rowsOf(text: string, separator: string, directory: Directory): string[][] {
  if (separator === ALIGNED) return splitAligned(text);
  if (separator !== TYPED) return split(text, separator);
  return split(text, '\t').map(([line = '', ...cells]) =>
    cells.length > 0 ? [line, ...cells] : cutTypedLine(line, directory),
  );
}

/** How much of a register shows in the rows: names beside marks, and headings. */
function clarityOf(rows: string[][], directory: Directory): number {
  const isStudent = (text: string): boolean => directory.byName(text).students.length > 0;
  let clarity = 0;
  for (const cells of rows.filter((row) => row.length > 1)) {
    const words = cells.filter(isWords);
    const names = [...words, words.slice(0, 2).join(' ')].filter(
      (text) => isStudent(text) || (!/[,;|]/.test(text) && directory.byEmail(text)),
    );
    if (names.length === 0) clarity += words.filter(termOf).length;
    else clarity += cells.some(isMark) ? 2 : 1;
  }
  return clarity;
}

/** Rows that an unquoted comma, as in 7,5, has made longer than the headings. */
function brokenRows(rows: string[][]): number[] {
  const top = rows.findIndex((cells) => cells.some((cell) => identifies(termOf(cell))));
  const width = rows[top]?.length ?? Infinity;
  return rows.flatMap((cells, index) => {
    if (index < top || cells.length <= width) return [];
    return cells.slice(width).some(Boolean) || /,\d+,\d\d?,/.test(cells.join()) ? index : [];
  });
}

/**
 * Splits pasted cells or a CSV file in the way that shows the most of a register, since a comment
 * may hold any separator. Commas come last, as they may be decimal marks.
 */
export function splitText(whole: string, directory: Directory): Sheet {
  if (whole.length > importLimits.characters) throw new UnreadableSheet('tooLarge');
  const text = whole.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const sample = text.split('\n', SAMPLE_LINES).join('\n');
  const { separator } = ['\t', ';', '|', TYPED, ',', ALIGNED]
    .filter((candidate) => candidate === TYPED || sample.includes(candidate))
    .map((candidate) => ({
      separator: candidate,
      clarity: clarityOf(rowsOf(sample, candidate, directory), directory),
    }))
    .reduce((best, reading) => (reading.clarity > best.clarity ? reading : best));
  const rows = rowsOf(text, separator, directory);
  return { ...sheetOf('', rows), brokenRows: separator === ',' ? brokenRows(rows) : [] };
}
