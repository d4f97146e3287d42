import { firstWhere } from '../bisect';
import { EMPHASIS, type SearchPage } from '../format/text-part';
import { BLOCK_KINDS, type BlockKind } from '../page/structure';
import { continuesWord, type TextRange } from '../text/characters';
import { NUMBERING } from './book-text';
import type { Language } from './language';
import type { Window } from './near';
import { FIT } from './term';

/** Type from this size up, in percent of the body's, is a heading's. */
const LARGE = 110;
/** A stressed term may take its punctuation along, or be part of a longer term. */
const SLACK = { alone: 3, inTerm: 30 };
const CUE_REACH = 48;
/** "Definition 2.1" in the languages that have a grammar. */
const DEFINITION = /(?:^|[.:] )(?:defini(?:tion|cion|cao|zione|tie)|определение)(?: [\d(]|[.:])/;

export interface FoldedBlock extends TextRange {
  kind: BlockKind;
}

/** The block that holds an offset. In version 1, all that is known is where the body lies. */
export function blockAt(page: SearchPage, offset: number): FoldedBlock {
  const { blocks, text, start, end } = page;
  if (blocks.length === 0) {
    if (offset < start) return { kind: 'footnote', start: 0, end: start };
    if (offset > end) return { kind: 'footnote', start: end, end: text.length };
    return { kind: 'paragraph', start, end: Math.min(end + 1, text.length) };
  }
  const next = 2 * firstWhere(blocks.length >> 1, (block) => (blocks[2 * block] ?? 0) > offset);
  const kind = BLOCK_KINDS[blocks[next - 1] ?? 0] ?? 'paragraph';
  return { kind, start: blocks[next - 2] ?? 0, end: blocks[next] ?? text.length };
}

interface FoldedStyle extends TextRange {
  emphasis: number;
  size: number;
}

/** The type at an offset, and how far it reaches. */
export function styleAt({ styles, text }: SearchPage, offset: number): FoldedStyle {
  const at = 4 * firstWhere(styles.length >> 2, (style) => (styles[4 * style + 1] ?? 0) > offset);
  const start = styles[at] ?? text.length;
  if (start > offset) return { start: styles[at - 3] ?? 0, end: start, emphasis: 0, size: 100 };
  const [end = 0, emphasis = 0, size = 100] = styles.slice(at + 1, at + 4);
  return { start, end, emphasis, size };
}

const lengthOf = ({ start, end }: TextRange): number => end - start;

/** Whether a hyphen or the like makes the words part of a longer name. */
const isJoined = (text: string, sign: number, beyond: number): boolean =>
  '-_./'.includes(text[sign] ?? ' ') && continuesWord(text, beyond);

function isQuestion(text: string, from: number): boolean {
  const mark = text.indexOf('?', from);
  return mark >= 0 && mark - from < 100 && !text.slice(from, mark).includes('. ');
}

/** What the words and the text around them say for or against a passage. Most are 0 or 1. */
export function evidenceAt(page: SearchPage, window: Window, language: Language) {
  const { text } = page;
  const { start, end, words } = window;
  const block = blockAt(page, start);
  const style = styleAt(page, start);
  const length = words.reduce((sum, word) => sum + lengthOf(word) + 1, -1);
  const fit = Math.max(...words.map((word) => word.fit));
  const before = text.slice(Math.max(0, start - CUE_REACH), start);
  const after = text.slice(end, end + CUE_REACH);

  const isHeading = block.kind === 'heading' || (style.size >= LARGE && block.kind !== 'picture');
  const heading = block.kind === 'heading' ? block : style;
  const title = text.slice(heading.start, heading.end).trim().replace(NUMBERING, '');
  const slack = isHeading || style.end < (words[0]?.end ?? 0) ? Infinity : lengthOf(style) - length;
  const alone = slack <= SLACK.alone;
  const has = (emphasis: number): boolean => (style.emphasis & emphasis) !== 0;
  const stressed = has(EMPHASIS.bold | EMPHASIS.italic);
  const opens = !isHeading && start - block.start <= 2;
  const lead = text.slice(blockAt(page, Math.max(0, block.start - 1)).start, start).slice(-400);

  return {
    inflected: Number(fit === FIT.inflected),
    derived: Number(fit === FIT.derived),
    begun: Number(fit >= FIT.begun),
    joined: Number(isJoined(text, start - 1, start - 2) || isJoined(text, end, end + 1)),
    spread: Math.log(1 + Math.max(0, end - start - length) / 8),
    reordered: Number(!window.inOrder),
    heading: Number(isHeading),
    headingShare: isHeading ? Math.min(1, length / title.length) : 0,
    stressed: Number(stressed && alone),
    inStressedTerm: Number(stressed && !alone && slack <= SLACK.inTerm),
    code: Number(has(EMPHASIS.code) && alone),
    opensBlock: Number(opens),
    opensEntry: Number(opens && style.emphasis !== 0 && slack <= SLACK.inTerm),
    quoted: Number(/["']$/.test(before) && /^[,.]?["']/.test(after)),
    named: Number(language.naming.test(before)),
    explained: Number(language.explaining.test(after)),
    inDefinition: Number(DEFINITION.test(lead)),
    question: Number(isQuestion(text, end)),
    aside: Number(block.kind === 'caption' || block.kind === 'picture'),
    footnote: Number(block.kind === 'footnote'),
    listing: Number(block.kind === 'code'),
  };
}
