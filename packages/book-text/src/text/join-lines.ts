import type { PageContent } from '../page/types';
import { DOUBTFUL_SPACE, isUnspaced } from './characters';

const BROKEN_WORD = /([\p{L}\p{M}]{0,3})([-\u2010\u2011\u00ad])$/u;
const WORD_START = /^\p{L}{1,3}/u;
const ENDS_IN_TIE = /[^ ][-–—/]$|[\p{L}\d]_$|[^ ]\($/u;
const STARTS_WITH_STOP = /^(?:[,)]|\.(?:$| [^.]))/;
/** As in "Ein- und Ausgang", where the hyphen stands for the end of a later word. */
const AFTER_SUSPENDED_HYPHEN = /^(?:und|oder|sowie|bzw\.) /;
/** Addresses and file names are broken after a dot, and without a hyphen. */
const ADDRESS_START = /(?:https?:|www\.|(?:[@/_]|\w\w\.\w\w)\S*[.=?&])$/;
const ADDRESS_END = /^(?:[a-z]{2,}[./@]\w|(?:org|com|net|gov|edu|txt|html|pdf)\b)/;
const MAX_ADDRESS_LENGTH = 60;

const isInAddress = (before: string, line: string): boolean =>
  /^[a-z/]/.test(line) &&
  /[:.=?&]/.test(before.slice(-1)) &&
  (ADDRESS_START.test(before.slice(-MAX_ADDRESS_LENGTH)) ||
    (/\w\w\./.test(before.slice(-3)) && ADDRESS_END.test(line)));

function join(before: string, line: string, evidence: string): string {
  const ending = before.slice(-4);
  const [, left, hyphen] = BROKEN_WORD.exec(ending) ?? [];
  const [right] = WORD_START.exec(line) ?? [];
  if (left && right) {
    if (AFTER_SUSPENDED_HYPHEN.test(line)) return `${before} ${line}`;
    const capitalised = /\p{Ll} \p{Lu}| \p{Lu}\p{Ll}/u.test(`${left} ${right}`);
    const belongs = capitalised || evidence.includes(`${left}${hyphen}${right}`);
    return (belongs ? before : before.slice(0, -1)) + line;
  }
  const unspaced = isUnspaced(before.slice(-1)) && isUnspaced(line.charAt(0));
  const tied =
    unspaced ||
    isInAddress(before, line) ||
    ENDS_IN_TIE.test(ending) ||
    STARTS_WITH_STOP.test(line);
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
