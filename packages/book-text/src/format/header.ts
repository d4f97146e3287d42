import type { PageSize } from '../page/types';
import { check, isCount, isIntegers, isList, isRecord, NewerIndexError, readJson } from './read';

const FORMAT = 'textbook-index';
/** Version 2 only adds fields, so an app that knows version 1 still reads it. */
const READ_VERSION = 1;
export const INDEX_VERSION = 2;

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

/** What the text of a whole book shows. */
export interface BookTraits {
  /** An ISO 639-1 code, or "" where it is unknown. */
  language: string;
  /** The size of its ordinary type in PDF points, or 0 where it is unknown. */
  bodySize: number;
}

export interface IndexHeader extends BookLayout, BookProgress, BookTraits {
  /** Pages have styles, blocks and links from version 2. */
  version: number;
  hasText: boolean;
}

export function writeHeader(header: Omit<IndexHeader, 'version'>): string {
  const { sizes, labels, outline, extracted, scan, language, bodySize, hasText } = header;
  const format = { format: FORMAT, version: READ_VERSION, writeVersion: INDEX_VERSION };
  const content = { extracted, scan, language, bodySize, hasText };
  return JSON.stringify({ ...format, sizes, labels, outline, ...content });
}

const isLength = (value: unknown): boolean => Number.isFinite(value) && Number(value) > 0;

const isSize = (size: unknown): size is PageSize =>
  isRecord(size) && isLength(size.width) && isLength(size.height);

export function readHeader(row: string | undefined): IndexHeader {
  const header = readJson(row, 'header');
  check(isRecord(header) && header.format === FORMAT, 'header');
  if (header.version !== READ_VERSION) {
    throw new NewerIndexError("The book's index needs a newer app");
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
  const { writeVersion: version = 1, language = '', bodySize = 0 } = header;
  check(isCount(version) && typeof language === 'string' && typeof bodySize === 'number', 'header');
  const progress = { extracted, scan: { total, pending } };
  return { version, sizes, labels, outline, ...progress, language, bodySize, hasText };
}
