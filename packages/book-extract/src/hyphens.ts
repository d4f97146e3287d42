const WORDS = /\p{L}+(?:[-\u2010]\p{L}+)*/gu;
const LAST_WORD = /([-\u2010/]?)(\p{L}+)([-\u2010])$/u;
const FIRST_WORD = /^(\p{L}+)([-\u2010/]\p{L})?/u;
const MAX_WORD_LENGTH = 40;
/** These write a compound as one word, so its halves being words says nothing. */
const COMPOUNDING = new Set(['de', 'nl', 'sv', 'da', 'no', 'nb', 'fi', 'hu']);
const MIN_PART_LENGTH = 3;
/** A book of so many lines has no hyphenation if so few end in a hyphen, and so few of those in a word. */
const UNHYPHENATED = { lines: 100, breaks: 0.03, inWords: 0.15 };

/** A word with a hyphen and a line end in it. Its halves are in lower case. */
interface Break {
  left: string;
  right: string;
  /** Whether another hyphen or a slash ties more to either half, as in "day-to-day". */
  inChain: boolean;
  /** The hyphen with the letters around it, as `joinLines` looks it up. */
  compound: string;
}

/** A page's broken words, and its text without them. */
function takeBreaks(text: string): { breaks: Break[]; rest: string } {
  const breaks: Break[] = [];
  const pieces = text.split(/(?<=[-\u2010])\n/);
  for (let at = 1; at < pieces.length; at++) {
    const [above = '', below = ''] = [pieces[at - 1], pieces[at]];
    const [ending, before, left, hyphen] = LAST_WORD.exec(above.slice(-MAX_WORD_LENGTH)) ?? [];
    const [, right, after] = FIRST_WORD.exec(below) ?? [];
    if (!ending || !left || !right) continue;
    breaks.push({
      left: left.toLowerCase(),
      right: right.toLowerCase(),
      inChain: Boolean(before || after),
      compound: `${left.slice(-3)}${hyphen}${right.slice(0, 3)}`,
    });
    pieces[at - 1] = above.slice(0, -ending.length);
    pieces[at] = below.slice(right.length);
  }
  return { breaks, rest: pieces.join(' ') };
}

/** How often a book has each word, and each two that a hyphen joins. */
function countWords(texts: string[]): (word: string) => number {
  const counts = new Map<string, number>();
  const add = (word: string): unknown => counts.set(word, (counts.get(word) ?? 0) + 1);
  for (const word of texts.flatMap((text) => text.toLowerCase().match(WORDS) ?? [])) {
    word.split(/[-\u2010]/).forEach((part, at, parts) => {
      add(part);
      if (at > 0) add(`${parts[at - 1]}-${part}`);
    });
  }
  return (word) => counts.get(word) ?? 0;
}

/** For each page, the hyphens at its line ends that belong to their words, as the whole book shows. */
export function findCompounds(texts: string[], language: string): string[][] {
  const pages = texts.map(takeBreaks);
  const all = pages.flatMap(({ breaks }) => breaks);
  if (all.length === 0) return [];
  const count = countWords(pages.map(({ rest }) => rest));
  const lines = texts.reduce((sum, text) => sum + text.split('\n').length, 0);
  const inWords = all.filter(({ left, right }) => count(left + right) > count(`${left}-${right}`));
  const unhyphenated =
    lines >= UNHYPHENATED.lines &&
    all.length < UNHYPHENATED.breaks * lines &&
    inWords.length < UNHYPHENATED.inWords * all.length;
  const isWord = (half: string): boolean => half.length >= MIN_PART_LENGTH && count(half) > 0;

  function belongs({ left, right, inChain }: Break): boolean {
    const [joined, tied] = [count(left + right), count(`${left}-${right}`)];
    if (joined + tied > 0) return tied > joined;
    if (unhyphenated || (inChain && count(left) > 0 && count(right) > 0)) return true;
    return !COMPOUNDING.has(language) && isWord(left) && isWord(right);
  }
  return pages.map(({ breaks }) => breaks.filter(belongs).map(({ compound }) => compound));
}
