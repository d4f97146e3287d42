import {
  readHeader,
  writeHeader,
  type BookLayout,
  type BookProgress,
  type BookTraits,
} from './header';
import type { IndexedPage } from './page-row';
import { check, isList, readJson } from './read';
import { readSearchPage, writeSearchPage, type SearchPage } from './text-part';

// Row 0 is the header, rows 1 to N are the N pages, and the rest are parts of the folded text.
const PAGES_IN_PART = 128;

/** A whole index, as the server builds it. */
export interface IndexContent extends BookLayout, BookProgress, BookTraits {
  pages: IndexedPage[];
}

export function partRows(pageCount: number): number[] {
  const length = Math.ceil(pageCount / PAGES_IN_PART);
  return Array.from({ length }, (_none, part) => pageCount + 1 + part);
}

export const hasText = (pages: IndexedPage[]): boolean =>
  pages.some(({ folded }) => folded.text !== '');

/** The lines of an index document, each with its line end, made one at a time. */
export function* writeIndex({ pages, ...header }: IndexContent): Generator<string> {
  yield `${writeHeader({ ...header, hasText: hasText(pages) })}\n`;
  for (const { row } of pages) yield `${row}\n`;
  for (let first = 0; first < pages.length; first += PAGES_IN_PART) {
    const part = pages.slice(first, first + PAGES_IN_PART);
    yield `${JSON.stringify(part.map(({ folded }) => writeSearchPage(folded)))}\n`;
  }
}

/**
 * Cuts a downloaded index into its rows, to be stored under their positions, from 0.
 * Throws `IndexFormatError` if it is not an index, is cut short, or is in an unknown version.
 */
export function splitIndex(document: string): string[] {
  const rows = document.split('\n');
  const pageCount = readHeader(rows[0]).sizes.length;
  check(rows.pop() === '' && rows.length === 1 + pageCount + partRows(pageCount).length, 'length');
  return rows;
}

export function readPart(row: string | undefined): SearchPage[] {
  const part = readJson(row, 'text part');
  check(isList(part) && part.every(isList), 'text part');
  return part.map(readSearchPage);
}

/** Reads back what `writeIndex` wrote, to go on building it. */
export function readIndex(document: string): IndexContent & { version: number } {
  const rows = splitIndex(document);
  const { hasText: _derived, ...header } = readHeader(rows[0]);
  const pageCount = header.sizes.length;
  const parts = rows.slice(pageCount + 1).flatMap(readPart);
  check(parts.length === pageCount, 'text part');
  const pages = parts.map((folded, index) => ({
    row: rows[index + 1] ?? '',
    folded,
  }));
  return { ...header, pages };
}
