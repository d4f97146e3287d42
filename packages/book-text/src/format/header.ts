import type { PageSize } from '../page/types';
import { check, IndexFormatError, isCount, isIntegers, isList, isRecord, readJson } from './read';

const FORMAT = 'textbook-index';
const VERSION = 1;

export interface OutlineEntry {
  title: string;
  page: number;
  /** 0 for a chapter, 1 for a section in it, and so on. */
  depth: number;
}

/** What a PDF says of itself. Pages count from 1 everywhere; these lists start with page 1. */
export interface BookLayout {
  sizes: PageSize[];
  /** The number printed on each page. Empty where the PDF gives none. */
  labels: string[];
  /** The table of contents, in its own order. */
  outline: OutlineEntry[];
}

export interface BookProgress {
  /** False in the first index of a book, which has only its layout. */
  extracted: boolean;
  /** How many pages had no text of their own, and those of them still to be read as scans. */
  scan: { total: number; pending: number[] };
}

export interface IndexHeader extends BookLayout, BookProgress {
  hasText: boolean;
}

export function writeHeader(header: IndexHeader): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, ...header });
}

const isLength = (value: unknown): boolean => Number.isFinite(value) && Number(value) > 0;

const isSize = (size: unknown): size is PageSize =>
  isRecord(size) && isLength(size.width) && isLength(size.height);

export function readHeader(row: string | undefined): IndexHeader {
  const header = readJson(row, 'header');
  check(isRecord(header) && header.format === FORMAT, 'header');
  if (header.version !== VERSION) {
    throw new IndexFormatError(`The book's index is not in version ${VERSION} of the format`);
  }
  const { sizes, labels, outline, extracted, scan, hasText } = header;
  check(isList(sizes) && sizes.length > 0 && sizes.every(isSize), 'page size');
  const isPage = (page: unknown): boolean => isCount(page, sizes.length) && page > 0;
  const isEntry = (entry: unknown): entry is OutlineEntry =>
    isRecord(entry) &&
    typeof entry.title === 'string' &&
    isPage(entry.page) &&
    isCount(entry.depth);
  check(isList(labels) && labels.every((label) => typeof label === 'string'), 'page label');
  check(labels.length <= sizes.length, 'page label');
  check(isList(outline) && outline.every(isEntry), 'outline');
  check(typeof extracted === 'boolean' && typeof hasText === 'boolean' && isRecord(scan), 'header');
  const { total, pending } = scan;
  check(isIntegers(pending) && pending.every(isPage), 'scan progress');
  check(isCount(total, sizes.length) && total >= pending.length, 'scan progress');
  return { sizes, labels, outline, extracted, scan: { total, pending }, hasText };
}
