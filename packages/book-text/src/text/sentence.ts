import { clusterStart, type TextRange } from './characters';

/** The most that is shown of a sentence, on either side of the words that were found. */
const MAX_CONTEXT = 260;

/** A full stop, with the quote or note number that may follow it, before what can start a sentence. */
const SENTENCE_END =
  /[.!?]["'”’»)]?(?:\u200a?\d{1,3}(?<=\p{L}[.!?].?\u200a?\d+))?(?=\s+["'“‘«„¿¡(]?[\p{Lu}\p{Lo}])|[。！？؟।]/gu;
/** "Fig.", "e.g." and the initial of a name do not end a sentence. */
const ABBREVIATION = /(?:^|[\s(.])(?:\p{Lu}|[eig]|Fig|Eq|Dr|Mrs?|St|cf|vs|z|bzw)$/u;

/**
 * The sentence that holds `words`, within a block of a text. `open` says on which side it was cut
 * short. Hermes has no `Intl.Segmenter`.
 */
export function sentenceAround(
  text: string,
  block: TextRange,
  words: TextRange,
): TextRange & { open: [boolean, boolean] } {
  const from = Math.max(Math.min(block.start, words.start), words.start - MAX_CONTEXT);
  const to = Math.min(Math.max(block.end, words.end), words.end + MAX_CONTEXT);
  const stretch = text.slice(from, to);
  let start = from > block.start ? undefined : from;
  let end = to < block.end ? undefined : to;
  for (const { index, 0: stop } of stretch.matchAll(SENTENCE_END)) {
    if (ABBREVIATION.test(stretch.slice(Math.max(0, index - 4), index))) continue;
    const after = from + index + stop.length;
    if (after <= words.start) start = after;
    else if (after >= words.end) {
      end = after;
      break;
    }
  }
  const [firstSpace, lastSpace] = [text.indexOf(' ', from), text.lastIndexOf(' ', to)];
  return {
    start:
      start ??
      (firstSpace >= 0 && firstSpace < words.start ? firstSpace : clusterStart(text, from)),
    end: end ?? (lastSpace >= words.end ? lastSpace : clusterStart(text, to)),
    open: [start === undefined, end === undefined],
  };
}
