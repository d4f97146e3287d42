import type { PageContent } from '../page/types';
import { DOUBTFUL_SPACE, isUnspaced } from './characters';

const BROKEN_WORD = /([\p{L}\p{M}]{0,3})([-\u2010\u2011\u00ad])$/u;
const WORD_START = /^\p{L}{1,3}/u;
const ENDS_IN_TIE = /[^ ][-–—/]$|[\p{L}\d]_$|[^ ]\($/u;
/** Code and addresses are broken between any two characters, and without a hyphen. */
const STARTS_WITH_STOP = /^(?:[,)]|\.(?!\.| \.|\d))/;
const BROKEN_ADDRESS = /(?:https?:|www\.|https?:\/\/\S*[.=_?&])$/;
const MAX_ADDRESS_LENGTH = 100;

function join(before: string, line: string, evidence: string): string {
  const ending = before.slice(-4);
  const [, left, hyphen] = BROKEN_WORD.exec(ending) ?? [];
  const [right] = WORD_START.exec(line) ?? [];
  if (left && right) {
    const capitalised = /\p{Ll}$/u.test(left) && /^\p{Lu}/u.test(right);
    const belongs = capitalised || evidence.includes(`${left}${hyphen}${right}`);
    return (belongs ? before : before.slice(0, -1)) + line;
  }
  const unspaced = isUnspaced(before.slice(-1)) && isUnspaced(line.charAt(0));
  const inAddress = /^[a-z/]/.test(line) && BROKEN_ADDRESS.test(before.slice(-MAX_ADDRESS_LENGTH));
  const tied = unspaced || inAddress || ENDS_IN_TIE.test(ending) || STARTS_WITH_STOP.test(line);
  return before + (tied ? '' : ' ') + line;
}

/** What shows `joinLines` the hyphens to keep on a page. */
export const compoundsOf = ({ text, compounds = [] }: PageContent): string =>
  [text, ...compounds].join(' ');

/**
 * Puts text on one line as a reader would: no space inside Chinese or Japanese, and a word broken
 * at a line end made whole. Its hyphen stays if `evidence` has the same compound.
 */
export function joinLines(text: string, evidence: string): string {
  const lines = text.replaceAll(DOUBTFUL_SPACE, '').split('\n');
  return lines.reduce((joined, line) => join(joined, line, evidence));
}
