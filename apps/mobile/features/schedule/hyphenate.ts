const SOFT_HYPHEN = '\u00ad';
/** Shorter words fit in the narrowest block. */
const LONG_WORD = /\p{L}{7,}/gu;
/** The consonants that begin a syllable, near enough for English and Spanish. */
const ONSET = /(?:[cpst]h|ll|rr|[bcdfgpt]r|[bcfgp]l|[b-df-hj-np-tv-xzñ])(?=[aeiouyáéíóú])/gi;
const MIN_PART = 3;

/** Lets long words break between syllables. iOS and browsers would break a name at any letter. */
export const hyphenate = (text: string): string =>
  text.replace(LONG_WORD, (word) =>
    word.replace(ONSET, (onset, at: number) =>
      at >= MIN_PART && word.length - at >= MIN_PART ? SOFT_HYPHEN + onset : onset,
    ),
  );
