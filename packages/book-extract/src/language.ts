import { francAll } from 'franc';
import { commonest } from './commonest';

/** franc reads only the start of a long text, so places all through the book each get a vote. */
const SAMPLES = 7;
const SAMPLE_LENGTH = 1500;
const MIN_LETTERS = 60;

/** Of franc's guesses, the best with a two-letter code. Those without are rare in textbooks. */
function guess(sample: string): string {
  for (const [code] of francAll(sample, { minLength: MIN_LETTERS })) {
    const { language } = new Intl.Locale(code);
    if (language?.length === 2) return language;
  }
  return '';
}

/** The ISO 639-1 code of a book's prose, or "". A PDF's own `Lang` is often just its author's locale. */
export function languageOf(paragraphs: string[]): string {
  const prose = paragraphs.join(' ');
  const count = Math.min(SAMPLES, Math.ceil(prose.length / SAMPLE_LENGTH));
  const votes = Array.from({ length: count }, (_none, sample) => {
    const start = Math.max(0, (prose.length * (sample + 0.5)) / count - SAMPLE_LENGTH / 2);
    return guess(prose.slice(start, start + SAMPLE_LENGTH));
  }).filter(Boolean);
  return commonest(votes, (language) => [language, 1]) ?? '';
}
