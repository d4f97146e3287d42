import type { PageSize, Rect } from '@textbook/book-text';
import type { BookFile } from '../bookFolder';
import type { Tone } from './Toned';

/** The part of a magnified page that is in view. */
export interface CloseUp {
  region: Rect;
  zoom: number;
}

export interface PdfPageProps {
  file: BookFile;
  /** Of every page, from the book's index. */
  sizes: readonly PageSize[];
  page: number;
  /** The page's box before any zoom, in points. The view fills it. */
  frame: PageSize;
  tone: Tone;
  /** Whether the book's pages are photographs, which are slow to draw. */
  scanned: boolean;
  /** How far this page is from the one being read. */
  ahead: number;
  closeUp: CloseUp | null;
  /** False while another screen covers this one. */
  focused: boolean;
  /** Names the page that can be seen, or `null` when that has gone blank again. */
  onPainted: (page: number | null) => void;
  onError: (page: number) => void;
}

export interface PdfAbilities {
  /** Whether a book may have a view for each page beside the one being read. */
  neighbours: boolean;
  /** Whether the view uses `closeUp`. */
  closeUps: boolean;
}

/** A window on a page that is `pageWidth` by `pageHeight`. All are whole pixels. */
export interface PaintRequest {
  page: number;
  pageWidth: number;
  pageHeight: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The file comes with the first request for it, and stays open. */
export type PaintMessage = PaintRequest & { file?: Blob };

export type PaintReply = { bitmap: ImageBitmap } | { error: string };
