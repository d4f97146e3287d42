import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listRows, nameClasses, noFilter, type LibraryRow } from './rows';
import {
  colorsOf,
  sortIntoSubjects,
  subjectNamed,
  subjectPlacementId,
  type LibraryBook,
} from './subjects';

const groups = [
  { id: 'g9', name: 'Year 9', term: 'Spring' },
  { id: 'g10', name: 'Year 10', term: 'Spring' },
];

const book = (id: string, subject: string, more: Partial<LibraryBook> = {}): LibraryBook => ({
  id,
  subject,
  groupIds: ['g9'],
  createdAt: '2027-01-01T00:00:00.000Z',
  shared: true,
  ...more,
});

const own = (id: string, name: string) => ({ id, name, color: '#112233' });

const outline = (rows: LibraryRow[]) =>
  rows.map((row) => {
    if (row.kind === 'subject') return `# ${row.subject.name}`;
    if (row.kind === 'book') return row.book.id;
    return `## ${typeof row.shelf === 'string' ? row.shelf : nameClasses(row.shelf).replace(' · Spring', '')}`;
  });

describe('the library', () => {
  const books = [
    book('atlas', 'History'),
    book('cells', 'Biology', { groupIds: ['g10', 'g9'] }),
    book('genes', 'BIOLOGY', { createdAt: '2027-02-01T00:00:00.000Z' }),
    book('draft', 'Biology', { groupIds: [] }),
    book('old', 'Biology', { groupIds: [], shared: false }),
  ];

  it('is grouped by subject, then class, with a book of several classes once', () => {
    expect(outline(listRows(sortIntoSubjects(books, [], []), groups, noFilter))).toEqual([
      ...['# Biology', '## Year 9, Year 10', 'cells', '## Year 9', 'genes'],
      ...['## private', 'draft', '## kept', 'old', '# History', '## Year 9', 'atlas'],
    ]);
  });

  it('filters by subject and by group', () => {
    const subjects = sortIntoSubjects(books, [own('s', 'Exams')], []);
    const shown = (filter: object) =>
      outline(listRows(subjects, groups, { ...noFilter, ...filter }));
    expect(shown({ groupId: 'g10' })).toEqual(['# Biology', '## Year 10', 'cells']);
    expect(shown({ subjectKey: 'history' })).toEqual(['# History', '## Year 9', 'atlas']);
    expect(shown({ subjectKey: 'history', groupId: 'g10' })).toEqual([]);
    expect(shown({ subjectKey: 'exams' })).toEqual(['# Exams']);
  });

  it('gives a teacher’s subject the name and colour of the user’s own, whatever the spelling', () => {
    const subjects = sortIntoSubjects(
      [book('a', 'QUIMICA')],
      [own('s', 'Química'), own('t', 'química')],
      [],
    );
    expect(subjects).toMatchObject([
      { name: 'Química', color: '#112233', ids: ['s', 't'], books: [{ id: 'a' }] },
    ]);
  });

  it('gives eight subjects eight colours, and a later one changes none', () => {
    const names = 'Maths Biology History English Art Music Chemistry Physics'.split(' ');
    const shared = names.map((name, at) => book(name, name, { createdAt: `2027-01-0${at + 1}` }));
    const colors = (count: number) =>
      sortIntoSubjects(shared.slice(0, count), [], []).map(({ name, color }) => [name, color]);
    expect(new Set(colors(8).map(([, color]) => color)).size).toBe(8);
    expect(colors(8)).toEqual(expect.arrayContaining(colors(3)));
  });

  it('lends the schedule its colours, and finds others for subjects without books', () => {
    const subjects = sortIntoSubjects([book('a', 'Biology')], [], []);
    const names = ['Maths', 'Choir', ' BIOLOGY', 'maths'];
    const [maths, choir, biology, mathsAgain] = names.map(colorsOf(names, subjects));
    expect([biology, mathsAgain]).toEqual([subjects[0].color, maths]);
    expect(new Set([maths, choir, biology]).size).toBe(3);
  });

  it('keeps the colours shown in the schedule when a subject comes before them', () => {
    const names = ['Maths', 'Choir', 'Art', 'Latin', 'Physics'];
    const before = names.map(colorsOf(names, []));
    const shown = Object.fromEntries(names.map((name, at) => [name.toLowerCase(), before[at]]));
    const [added, ...after] = ['Shtam', ...names].map(colorsOf(['Shtam', ...names], [], shown));
    expect(after).toEqual(before);
    expect(before).not.toContain(added);
  });

  it('puts later books of a renamed subject under its new name', () => {
    expect(subjectPlacementId('a')).toBe('d228cb69-6f1a-8caf-7891-2b704e4a8964');
    const placements = [{ id: subjectPlacementId('biology'), subjectId: 's' }];
    const subjects = sortIntoSubjects([book('a', 'BIOLOGY')], [own('s', 'Life')], placements);
    expect(subjects).toMatchObject([{ name: 'Life', books: [{ id: 'a' }] }]);
    expect(subjectNamed('Biology', subjects)).toBe(subjects[0]);
  });

  it('follows a move, until that subject is deleted', () => {
    const placements = [{ id: 'a', subjectId: 's' }];
    const under = (subjects: ReturnType<typeof own>[]) =>
      sortIntoSubjects([book('a', 'Biology')], subjects, placements).map(({ name }) => name);
    expect(under([own('s', 'Exams')])).toEqual(['Exams']);
    expect(under([])).toEqual(['Biology']);
  });

  it('shows each book once, and gives each row its own key', () => {
    const name = fc.oneof(fc.constantFrom('Art', 'art', 'kept', '/'), fc.string({ minLength: 1 }));
    const details = fc.record({
      subject: name,
      groupIds: fc.subarray(['g9', 'g10', 'left']),
      shared: fc.boolean(),
      movedTo: fc.constantFrom(null, 's0', 's1', 'deleted'),
    });
    fc.assert(
      fc.property(fc.array(details), fc.array(name, { maxLength: 3 }), (all, names) => {
        const books = all.map((one, at) => book(`b${at}`, one.subject, one));
        const placements = all.map(({ movedTo }, at) => ({ id: `b${at}`, subjectId: movedTo }));
        const subjects = names.map((name, at) => own(`s${at}`, name));
        const rows = listRows(sortIntoSubjects(books, subjects, placements), groups, noFilter);
        const shown = rows.flatMap((row) => (row.kind === 'book' ? [row.book] : []));
        expect(shown).toHaveLength(books.length);
        expect(new Set(shown)).toEqual(new Set(books));
        expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
      }),
      { seed: 7 },
    );
  });
});
