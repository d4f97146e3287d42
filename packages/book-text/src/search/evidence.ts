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
/** Words of one term have no more than this between them, as in "value of a variable". */
const MAX_GAP = 12;
const CUE_REACH = 100;
const DEFINITION_REACH = 400;
/** A line of code that heads an entry has at most so many characters before and after its name. */
const SYNOPSIS = { before: 15, after: 110 };
/** The keyword or types before a declared name: "def ", "static int[] ". */
const DECLARING = /(?:^|[;{}:)] )(?:[\w[\]<>]+ ){1,3}$/;
const ASIDES: BlockKind[] = ['caption', 'picture', 'footnote'];
/** "Definition 2.1" in the languages that have a grammar. */
const DEFINITION = /(?:^|[.:] )(?:defini(?:tion|cion|cao|zione|tie)|определение)(?: [\d(]|[.:])/;

interface FoldedBlock extends TextRange {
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

/** How long the words would be with nothing but a space between them. */
function wordsLength({ words }: Window): number {
  let length = -1;
  for (const { start, end } of words) length += end - start + 1;
  return length;
}

/** Whether the words may be one term. */
export const isTogether = (window: Window): boolean =>
  lengthOf(window) <= wordsLength(window) + MAX_GAP;

/** By how many characters a style is longer than the words that start in it. */
const slackOf = (style: FoldedStyle, window: Window): number =>
  style.end < (window.words[0]?.end ?? 0) ? Infinity : lengthOf(style) - wordsLength(window);

const STRESS = EMPHASIS.bold | EMPHASIS.italic;

/** Whether the words are bold or italic, and those around them are not. */
export const isStressed = (style: FoldedStyle, window: Window): boolean =>
  (style.emphasis & STRESS) !== 0 && slackOf(style, window) <= SLACK.alone;

/** Whether a hyphen or the like makes the words part of a longer name. */
const isJoined = (text: string, sign: number, beyond: number): boolean =>
  '-_./'.includes(text[sign] ?? ' ') && continuesWord(text, beyond);

const isQuestion = (text: string, from: number): boolean =>
  /^[^.]*\?/.test(text.slice(from, from + 100));

/** Whether a word that carries meaning follows, as "frame" does in "data frame". */
function startsWithContent(after: string, language: Language): boolean {
  const [, word] = /^ (\p{L}+)/u.exec(after) ?? [];
  return word !== undefined && !language.isStopWord(word);
}

/** What the words and the text around them say for or against a passage. Most are 0 or 1. */
export interface Evidence {
  /** The worst fit of a word. */
  inflected: number;
  derived: number;
  begun: number;
  /** Part of a longer name, as "list" is of "list-ref". */
  joined: number;
  /** The logarithm of how far apart the words are. */
  spread: number;
  reordered: number;
  /** The words are in different sentences. */
  split: number;
  /** In prose, they may only qualify the next word. */
  qualifies: number;
  heading: number;
  /** How much of the heading they are. */
  headingShare: number;
  stressed: number;
  /** That stress is bold, which books keep for new terms more than they do italics. */
  bold: number;
  inStressedTerm: number;
  /** In code type, amid prose. */
  code: number;
  opensBlock: number;
  /** It also does so in other type, as in a glossary or a reference. */
  opensEntry: number;
  /** It is the line or the bracketed form that heads such an entry. */
  isEntry: number;
  /** The first name with brackets in a block of code, as where a function is declared. */
  signature: number;
  /** It follows a keyword or a type, and has brackets: "def area(". */
  declared: number;
  /** It is near the start of a short line of code that a paragraph goes on to explain. */
  synopsis: number;
  /** It stands twice in a row, as where an entry's name is followed by its usage. */
  repeated: number;
  /** In code, it is only passed or assigned to something else. */
  passed: number;
  /** "Enzymes are …" */
  subject: number;
  /** "… called enzymes" */
  named: number;
  /** "… enzyme is a …" */
  explained: number;
  inDefinition: number;
  question: number;
  /** In a caption, figure, table or footnote. */
  aside: number;
  inCodeBlock: number;
}

export function evidenceAt(page: SearchPage, window: Window, language: Language): Evidence {
  const { text } = page;
  const { start, end, words } = window;
  const block = blockAt(page, start);
  const style = styleAt(page, start);
  const length = wordsLength(window);
  const fit = Math.max(...words.map((word) => word.fit));
  const before = text.slice(Math.max(block.start, start - CUE_REACH), start);
  // Of words that stand apart, the first may be what the sentence explains.
  const termEnd = isTogether(window) ? end : (words[0]?.end ?? end);
  const after = text.slice(termEnd, termEnd + CUE_REACH);

  const isHeading = block.kind === 'heading' || (style.size >= LARGE && block.kind !== 'picture');
  const heading = block.kind === 'heading' ? block : style;
  const title = isHeading
    ? text.slice(heading.start, heading.end).trim().replace(NUMBERING, '')
    : '';
  const slack = isHeading ? Infinity : slackOf(style, window);
  const alone = slack <= SLACK.alone;
  const stressed = (style.emphasis & STRESS) !== 0 && slack <= SLACK.inTerm;
  const opens = !isHeading && start - block.start <= 2;
  const opensEntry = opens && style.emphasis !== 0 && slack <= SLACK.inTerm;
  const isCode = (style.emphasis & EMPHASIS.code) !== 0;
  // Without blocks, a heading cannot be told from the start of the sentence under it.
  const isProse = !isCode && !isHeading && page.blocks.length > 0;
  const amidCode = isCode && style.start < start;
  const rest = text.slice(end, Math.min(block.end, end + CUE_REACH));
  // A definition's label may be a block of its own.
  const leadStart = Math.max(
    blockAt(page, Math.max(0, block.start - 1)).start,
    start - DEFINITION_REACH,
  );

  return {
    inflected: Number(fit === FIT.inflected),
    derived: Number(fit === FIT.derived),
    begun: Number(fit >= FIT.begun),
    joined: Number(isJoined(text, start - 1, start - 2) || isJoined(text, end, end + 1)),
    spread: Math.log(1 + Math.max(0, end - start - length) / 8),
    reordered: Number(!window.inOrder),
    split: Number(words.length > 1 && (end > block.end || /[.?!] /.test(text.slice(start, end)))),
    qualifies: Number(isProse && !opensEntry && startsWithContent(rest, language)),
    heading: Number(isHeading),
    headingShare: isHeading ? Math.min(1, length / title.length) : 0,
    stressed: Number(stressed && alone),
    bold: Number(stressed && alone && (style.emphasis & EMPHASIS.bold) !== 0),
    inStressedTerm: Number(stressed && !alone),
    code: Number(isCode && alone),
    opensBlock: Number(opens),
    opensEntry: Number(opensEntry),
    isEntry: Number(opens && style.emphasis !== 0 && lengthOf(block) - length <= SLACK.inTerm),
    signature: Number(
      block.kind === 'code' &&
        text[end] === '(' &&
        /^[^(=.]*$/.test(text.slice(block.start, start)),
    ),
    declared: Number(amidCode && text[end] === '(' && DECLARING.test(before)),
    synopsis: Number(
      isCode &&
        start - block.start <= SYNOPSIS.before &&
        block.end - end <= SYNOPSIS.after &&
        block.end < text.length &&
        blockAt(page, block.end).kind === 'paragraph',
    ),
    repeated: Number(rest.startsWith(` ${text.slice(start, end)}`)),
    passed: Number(amidCode && /[=(,] ?$/.test(before.slice(-2))),
    subject: Number(language.afterSubject.test(after) && language.beforeSubject.test(before)),
    named: Number(language.naming.test(before)),
    explained: Number(language.explaining.test(after)),
    inDefinition: Number(DEFINITION.test(text.slice(leadStart, start))),
    question: Number(isQuestion(text, end)),
    aside: Number(ASIDES.includes(block.kind)),
    inCodeBlock: Number(block.kind === 'code'),
  };
}
