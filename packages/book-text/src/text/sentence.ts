import { clusterStart, type TextRange } from './characters';

/** The most that is shown of a sentence, on either side of the words that were found. */
const MAX_CONTEXT = 260;

/** A full stop, with the quote or note number that may follow it, before what can start a sentence. */
const SENTENCE_END =
  /[.!?]["'”’»)]?\u200a?[⁰¹²³⁴-⁹]*(?=\s+["'“‘«„¿¡(•]?\s?[\p{Lu}\p{Lo}]|\s\d+[.)]\s)|[。！？؟।]/gu;
/** "Fig.", "e.g." and the initial of a name do not end a sentence. */
const ABBREVIATION = /(?:^|[\s(.])(?:\p{Lu}|[eigz]|Fig|Eq|Dr|Mrs?|St|cf|vs|bzw)$/u;
/** The bullet or number of a list's item. */
const ITEM_MARK = /^\s*(?:[•◦▪‣–*]|\(?(?:\d{1,2}|[a-z])[.)])\s+/;

/**
 * The sentence of a paragraph that holds `words`, or else its first. `open` says on which side it
 * was cut short. Hermes has no `Intl.Segmenter`.
 */
export function sentenceAround(
  text: string,
  words: readonly TextRange[],
): TextRange & { open: [boolean, boolean] } {
  const [mark = ''] = ITEM_MARK.exec(text) ?? [];
  const first = Math.min(mark.length, words[0]?.start ?? Infinity);
  const held = { start: words[0]?.start ?? first, end: words.at(-1)?.end ?? first + 1 };
  const from = Math.max(first, held.start - MAX_CONTEXT);
  const to = Math.min(text.length, held.end + MAX_CONTEXT);
  const stretch = text.slice(from, to);
  let start = from > first ? undefined : from;
  let end = to < text.length ? undefined : to;
  for (const { index, 0: stop } of stretch.matchAll(SENTENCE_END)) {
    if (ABBREVIATION.test(stretch.slice(Math.max(0, index - 4), index))) continue;
    const after = from + index + stop.length;
    if (after <= held.start) start = after;
    else if (after >= held.end) {
      end = after;
      break;
    }
  }
  const [firstSpace, lastSpace] = [text.indexOf(' ', from), text.lastIndexOf(' ', to)];
  return {
    start:
      start ?? (firstSpace >= 0 && firstSpace < held.start ? firstSpace : clusterStart(text, from)),
    end: end ?? (lastSpace >= held.end ? lastSpace : clusterStart(text, to)),
    open: [start === undefined, end === undefined],
  };
}
