import { isUnspaced } from '../text/characters';
import { foldQuery } from '../text/fold';
import { Language, LANGUAGES } from './language';

/** How much of what was typed, by weight, a text must share to be like it. */
const MIN_SHARE = 0.5;
/** Against a word of the text itself. */
const CONTEXT_WEIGHT = 0.6;
/** From this length, the word being typed matches those that it begins. */
const MIN_BEGUN = 4;
/** Enough to tell the language by. */
const SAMPLE_WORDS = 1000;

/** Scripts without spaces give every pair of neighbouring characters. */
function wordsOf(text: string): string[] {
  return (foldQuery(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).flatMap((word) => {
    const characters = [...word];
    if (!characters.some(isUnspaced)) return word.length > 1 || /\d/.test(word) ? word : [];
    return characters.slice(1).map((character, before) => characters[before] + character);
  });
}

let languages: Language[] | undefined;

/** The one with most of its commonest words among these. */
function languageOf(words: string[]): Language {
  languages ??= LANGUAGES.map((code) => new Language(code, { forms: true }));
  const count = (language: Language): number =>
    words.filter((word) => language.isStopWord(word)).length;
  return languages.reduce((best, next) => (count(next) > count(best) ? next : best));
}

/** A short text, and what goes with it but says less about it, such as a question's answer. */
export interface Comparable {
  text: string;
  context: string;
}

/** Finds, among short texts, those about the same thing as another, in any word order and form. */
export class SimilarTexts<Item extends Comparable> {
  private readonly language: Language;
  /** By stem: the items that have it, and what it counts for in each. */
  private readonly postings = new Map<string, Map<Item, number>>();
  private readonly stemOfWord = new Map<string, string>();
  private readonly size: number;

  constructor(items: readonly Item[]) {
    const split = items.map((item) => [item, wordsOf(item.context), wordsOf(item.text)] as const);
    this.size = items.length;
    this.language = languageOf(
      split.flatMap(([, context, text]) => [...context, ...text]).slice(0, SAMPLE_WORDS),
    );
    for (const [item, context, text] of split) {
      this.add(item, context, CONTEXT_WEIGHT);
      this.add(item, text, 1);
    }
  }

  private add(item: Item, words: string[], weight: number): void {
    for (const word of words) {
      if (this.language.isStopWord(word)) continue;
      const stem = this.language.stem(word);
      this.stemOfWord.set(word, stem);
      this.postings.set(stem, (this.postings.get(stem) ?? new Map()).set(item, weight));
    }
  }

  /** Best first. The last word may be unfinished. */
  like(typed: string): Item[] {
    const words = wordsOf(typed);
    const unfinished = /[\p{L}\p{M}]$/u.test(typed) ? words.at(-1) : undefined;
    const stems = new Set(
      words
        .filter((word) => !this.language.isStopWord(word))
        .flatMap((word) => (word === unfinished ? this.completed(word) : this.language.stem(word))),
    );

    const found = new Map<Item, { score: number; shared: number }>();
    let total = 0;
    for (const stem of stems) {
      const items = this.postings.get(stem) ?? new Map<Item, number>();
      // A rare word tells more. One that no text has tells no more than the rarest.
      const rarity = Math.log(1 + this.size / Math.max(1, items.size));
      total += rarity;
      for (const [item, weight] of items) {
        const { score = 0, shared = 0 } = found.get(item) ?? {};
        found.set(item, { score: score + weight * rarity, shared: shared + weight });
      }
    }
    // One word in common is chance, unless it is all that was typed and is in the text itself.
    const enough = (shared: number): boolean => (stems.size > 1 ? shared > 1 : shared === 1);
    return [...found]
      .filter(([, { score, shared }]) => enough(shared) && score >= MIN_SHARE * total - 1e-9)
      .sort(([, a], [, b]) => b.score - a.score)
      .map(([item]) => item);
  }

  /** The stem of a known word that this one is or begins. A start of none is left out for now. */
  private completed(word: string): string | [] {
    const stem = this.language.stem(word);
    if (this.postings.has(stem)) return stem;
    if (word.length < MIN_BEGUN) return [];
    for (const [known, itsStem] of this.stemOfWord) if (known.startsWith(word)) return itsStem;
    return stem;
  }
}
