import {
  finishPage,
  readPage,
  type Block,
  type BlockKind,
  type IndexContent,
  type PageContent,
  type PageStructure,
} from '@textbook/book-text';
import { LARGE_TYPE, MAX_HEADING_LENGTH } from './blocks/kinds';
import { SENTENCE_END } from './blocks/labels';
import { findLoneNumbers, findRunningHeads } from './blocks/running-heads';
import { EMPTY_PAGE } from './built-index';
import { commonest } from './commonest';
import { findCompounds } from './hyphens';
import { languageOf } from './language';

type Page = PageContent & PageStructure;

/** A slide's title may come again on the next slide, but a running head is never so large. */
const MAX_HEAD_SIZE = 1.25;

function typeSize({ styles }: Page, { start, end }: Block): number {
  const shares = styles.filter((style) => style.start < end && style.end > start);
  return (
    commonest(shares, (style) => [
      style.size,
      Math.min(style.end, end) - Math.max(style.start, start),
    ]) ?? 0
  );
}

const isTitle = (text: string): boolean => /\p{L}{2}/u.test(text) && !SENTENCE_END.test(text);

/** A collection may have pages in larger type than most of its others. */
function bodySizeOn(page: Page, bodySize: number): number {
  const first = page.blocks.find(
    ({ kind, start, end }) =>
      (kind === 'paragraph' || kind === 'item') && end - start > MAX_HEADING_LENGTH,
  );
  return Math.max(bodySize, first ? typeSize(page, first) : 0);
}

/** A title page has no ordinary type of its own to show that its lines are large. */
function settledKind(page: Page, block: Block, running: boolean, bodySize: number): BlockKind {
  const short = block.kind === 'paragraph' && block.end - block.start <= MAX_HEADING_LENGTH;
  if (!running && !short) return block.kind;
  const size = typeSize(page, block) / bodySize;
  if (running && size <= MAX_HEAD_SIZE) return 'margin';
  return short && size > LARGE_TYPE && isTitle(page.text.slice(block.start, block.end))
    ? 'heading'
    : block.kind;
}

const shownKind = ({ kind }: Block): BlockKind => (kind === 'margin' ? 'paragraph' : kind);

/** Adds to an index what only the whole book shows. It runs again whenever more scans are read. */
export function finishIndex(index: IndexContent): IndexContent {
  const pages = index.sizes.map((size, at) => readPage(index.pages[at] ?? EMPTY_PAGE, size));
  const styles = pages.flatMap((page) => page.styles);
  // Listings are often smaller than the text, and may be longer.
  const bodySize =
    commonest(styles, ({ size, code, start, end }) => [size, (end - start) / (code ? 10 : 1)]) ?? 0;
  const heads = findRunningHeads(pages);
  const lone = findLoneNumbers(pages, index.labels);
  const settled = pages.map((page) => {
    const size = bodySizeOn(page, bodySize);
    return page.blocks.map((block) => ({
      ...block,
      kind: lone.has(block) ? shownKind(block) : settledKind(page, block, heads.has(block), size),
    }));
  });
  const paragraphs = pages.flatMap(({ text }, at) =>
    (settled[at] ?? [])
      .filter(({ kind }) => kind === 'paragraph' || kind === 'item')
      .map(({ start, end }) => text.slice(start, end)),
  );
  const language = languageOf(paragraphs);
  const compounds = findCompounds(
    pages.map(({ text }) => text),
    language,
  );
  const finished = pages.map(({ text, anchors, styles }, at) => {
    const page = {
      text,
      anchors,
      styles,
      blocks: settled[at] ?? [],
      compounds: compounds[at] ?? [],
    };
    return finishPage(index.pages[at] ?? EMPTY_PAGE, page, bodySize);
  });
  return { ...index, pages: finished, bodySize, language };
}
