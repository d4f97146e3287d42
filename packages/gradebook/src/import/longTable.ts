import { isWords } from './cells';
import { sheetOf, type Sheet } from './sheet';
import { identifies, labelsWork, termOf, type Term } from './vocabulary';

/** Turns a table with a row for each student and assessment into one with a row for each student. */
export function widen(sheet: Sheet): Sheet {
  const top = sheet.rows.slice(0, 30).findIndex((row) => row.map(termOf).some(identifies));
  const headings = sheet.rows[top] ?? [];
  const terms = headings.map(
    (text) => termOf(text) ?? (labelsWork(text) && !/\d/.test(text) ? 'assessment' : undefined),
  );
  const columnsOf = (fits: (term: Term | undefined) => boolean): number[] =>
    terms.flatMap((term, column) => (fits(term) ? column : []));
  const [title = -1, comment = -1, maximum = -1] = (
    ['assessment', 'comment', 'maximum'] as const
  ).map((term) => terms.indexOf(term));
  const [score, rival] = columnsOf(
    (term) => term === 'score' || term === 'points' || term === 'grade',
  );
  const records = sheet.rows.slice(top + 1).filter((row) => row[title]);
  if (score === undefined || rival !== undefined || sheet.brokenRows?.length || sheet.known)
    return sheet;
  if (records.length === 0 || !records.every((row) => isWords(row[title] ?? ''))) return sheet;

  const identity = columnsOf(identifies);
  const pick = (row: string[]): string[] => identity.map((column) => row[column] ?? '');
  // The same title out of another maximum is another column, which the preview then asks about.
  const headingOf = (row: string[]): string =>
    row[maximum] ? `${row[title]} /${row[maximum]}` : (row[title] ?? '');
  const titles = [...new Set(records.map(headingOf))];
  const people = new Map<string, { who: string[]; marks: Map<string, string[]> }>();
  for (const record of records) {
    let key = pick(record).join('\t');
    // A second mark for the same work gets its own row, so that neither is taken unasked.
    while (people.get(key)?.marks.has(headingOf(record))) key += '\t';
    const person = people.get(key) ?? { who: pick(record), marks: new Map() };
    people.set(key, person);
    person.marks.set(headingOf(record), record);
  }
  const parts = comment < 0 ? [score] : [score, comment];
  return sheetOf(sheet.name, [
    [
      ...pick(headings),
      ...titles.flatMap((text) => parts.map((at) => (at === score ? text : (headings[at] ?? '')))),
    ],
    ...[...people.values()].map(({ who, marks }) => [
      ...who,
      ...titles.flatMap((text) => parts.map((at) => marks.get(text)?.[at] ?? '')),
    ]),
  ]);
}
