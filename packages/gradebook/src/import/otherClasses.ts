import type { GradeTable } from '../table';
import type { RowKind } from './sheet';
import { keyOf } from './words';

const CLASS = '(?:class|clase|form|curso|period|periodo|section|seccion)';
const YEAR_AND_LETTER = /\b(\d\d?) (?:o )?(?:eso )?([a-z])\b/;
const NUMBER_OR_LETTER = new RegExp(`\\b${CLASS} (\\d\\d?|[a-z])$`);
const MAX_DIVIDER_LENGTH = 60;

/** The "2c" in "Class 2C" or "2º C". "Group A" has none, as it may be a part of one class. */
function classCodeIn(text: string): string | undefined {
  const key = keyOf(text);
  return (YEAR_AND_LETTER.exec(key) ?? NUMBER_OR_LETTER.exec(key))?.slice(1).join('');
}

interface List {
  /** The text of the row that it stands under. */
  divider?: string;
  rows: number[];
  students: number;
}

const isMostlyStudents = ({ rows, students }: List): boolean => students * 2 > rows.length;

/** The lists under another class's code. */
function otherByCode(lists: List[], name: string): List[] {
  const codeOf = (list?: List): string | undefined => classCodeIn(list?.divider ?? '');
  // Where the class's name does not tell, its list is the one with most of its students.
  const [fullest, next] = [...lists].sort((a, b) => b.students - a.students);
  const own = classCodeIn(name);
  const isNamed = own && lists.some((list) => codeOf(list) === own);
  const isFullestOwn = !isNamed && (fullest?.students ?? 0) > (next?.students ?? 0);
  return lists.filter((list) => {
    const code = codeOf(list);
    if (!code || code === own) return false;
    if (lists.length === 1) return own && !isMostlyStudents(list);
    return !(isFullestOwn && code === codeOf(fullest));
  });
}

/** Beside the class's own list, those that are half strangers or more, whatever they are called. */
const otherByStrangers = (lists: List[]): List[] =>
  lists.some(isMostlyStudents) ? lists.filter((list) => !isMostlyStudents(list)) : [];

/** Sets aside the rows under another class's name, where a student's name is a namesake's. */
export function setAsideOtherClasses(
  rows: string[][],
  kinds: RowKind[],
  isStudents: boolean[],
  { name }: GradeTable['group'],
): RowKind[] {
  function listsUnder(divides: (text: string) => unknown): List[] {
    let list: List = { rows: [], students: 0 };
    const lists = [list];
    for (const [index, row] of rows.entries()) {
      const [text = '', second] = row.filter(Boolean);
      const isLabel = !isStudents[index] && !second && text.length <= MAX_DIVIDER_LENGTH;
      if (isLabel && divides(text)) {
        list = { divider: text, rows: [], students: 0 };
        lists.push(list);
      } else if (text && kinds[index] === 'body') {
        list.rows.push(index);
        if (isStudents[index]) list.students++;
      }
    }
    return lists.filter((each) => each.rows.length > 0);
  }

  const others = new Set(
    [
      ...otherByCode(listsUnder(classCodeIn), name),
      ...otherByStrangers(listsUnder(Boolean)).filter(({ students }) => students > 0),
    ].flatMap((list) => list.rows),
  );
  return kinds.map((kind, index) => (others.has(index) ? 'otherTable' : kind));
}
