import type { OutlineEntry } from '@textbook/book-text';
import { highlightColors, quoteOf, type Annotation } from '@textbook/contract';
import { escapeMarkup } from '@textbook/gradebook';
import { colorOf } from './colors';

/** What notes are filtered by: their colour, or for those without one, their kind. */
export const shades = [...highlightColors, 'underline', 'note'] as const;
export type Shade = (typeof shades)[number];

export function shadeOf({ kind, color }: Annotation): Shade {
  return color ?? (kind === 'underline' || kind === 'note' ? kind : 'yellow');
}

export interface Chapter {
  /** `null` before the first chapter, and in a book without any. */
  title: string | null;
  notes: Annotation[];
}

const topOf = ({ rects }: Annotation): number => rects[0]?.y ?? 0;

/** Notes in the order of the book, under the chapters that have any. */
export function byChapter(
  notes: readonly Annotation[],
  outline: readonly OutlineEntry[],
): Chapter[] {
  const chapters = new Map<OutlineEntry | undefined, Chapter>();
  for (const note of [...notes].sort((a, b) => a.page - b.page || topOf(a) - topOf(b))) {
    const entry = outline.findLast(({ page }) => page <= note.page);
    const chapter = chapters.get(entry) ?? { title: entry?.title ?? null, notes: [] };
    chapter.notes.push(note);
    chapters.set(entry, chapter);
  }
  return [...chapters.values()];
}

/** A book's notes, to be taken out of the app. */
export interface Digest {
  title: string;
  chapters: readonly Chapter[];
  /** A note's page and colour, in words. */
  describe: (note: Annotation) => string;
}

export function digestText({ title, chapters, describe }: Digest): string {
  const entry = (note: Annotation): string =>
    [describe(note), quoteOf(note) && `“${note.passage}”`, note.text].filter(Boolean).join('\n');
  const parts = chapters.flatMap((chapter) => [
    ...(chapter.title === null ? [] : [`== ${chapter.title} ==`]),
    ...chapter.notes.map(entry),
  ]);
  return [title, ...parts].join('\n\n');
}

/** In points, on every side. */
export const PRINT_MARGIN = 48;

// Only the system's fonts, and borders rather than grounds: printers wait for no font, and drop grounds.
const STYLES = `
@page { margin: ${PRINT_MARGIN}pt }
body { margin: 0; font: 11pt/1.45 system-ui, sans-serif; color: #111; overflow-wrap: anywhere }
h1 { margin: 0 0 12pt; font: bold 20pt/1.25 Georgia, serif }
h2 { margin: 18pt 0 8pt; font-size: 13pt; break-after: avoid }
section { margin-bottom: 11pt; break-inside: avoid }
small { display: block; font-size: 9pt; color: #555 }
blockquote { margin: 2pt 0; padding-inline-start: 8pt; border-inline-start: 3pt solid; font-family: Georgia, serif }
p { margin: 3pt 0 0; white-space: pre-wrap }`;

export function digestHtml({ title, chapters, describe }: Digest, language: string): string {
  const element = (tag: string, text: string | null, attributes = ''): string =>
    text ? `<${tag} dir="auto"${attributes}>${escapeMarkup(text)}</${tag}>` : '';
  const entry = (note: Annotation): string =>
    `<section>${[
      element('small', describe(note)),
      element('blockquote', quoteOf(note), ` style="border-color:${colorOf(note)}"`),
      element('p', note.text),
    ].join('')}</section>`;
  const body = chapters.map(
    (chapter) => element('h2', chapter.title) + chapter.notes.map(entry).join(''),
  );
  return [
    `<!doctype html><html lang="${escapeMarkup(language)}"><head><meta charset="utf-8">`,
    `<title>${escapeMarkup(title)}</title><style>${STYLES}</style></head>`,
    `<body>${element('h1', title)}${body.join('')}</body></html>`,
  ].join('');
}
