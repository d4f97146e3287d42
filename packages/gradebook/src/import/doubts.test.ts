import { describe, expect, test } from 'vitest';
import { biology, offered, pasted, previewOf } from '../testing/imports';

test.each([
  ['a bare column', '15\n7.5\n0', 'noName'],
  ['another class', 'Xia Wu | 1\nYan Li | 2', 'unknownStudent'],
  ['first names', 'Ana | 15\nBen | 7', 'similarName'],
  ['other vowels', 'Ben Coele | 15\nJosé Nuenez | 7', 'similarName'],
  ['one student twice', 'Ben Cole | 4\nbenny | 5', 'repeatedStudent'],
  ['an unquoted decimal comma', 'Name,Score\nAna Ruiz,7,5', 'brokenRow'],
  [
    'an address and another’s name',
    'Name | E-mail | Score\nAna Ruiz | ben@school.test | 15',
    'conflicting',
  ],
  [
    'a stranger with a student’s number',
    'Student ID | Name | Score\n412 | Zed Adams | 15',
    'conflicting',
  ],
  [
    'a namesake with another number',
    'Student ID | Name | Score\n999 | Ana Ruiz | 15',
    'conflicting',
  ],
  ['half of a stranger’s name', 'Torres | Kim | 4', 'similarName'],
  [
    'first and last names exchanged',
    'Last name | First name | Score\nAna | Ruiz | 15',
    'similarName',
  ],
  ['mirrored names without headings', 'Ryan | Scott | 18\nScott | Ryan | 7', 'severalStudents'],
  ['a stranger’s partner', 'Zed Adams | 6 | Ana Ruiz', 'unknownStudent'],
])('asks about the rows of %s', (_, text, doubt) => {
  const preview = previewOf(pasted(text), 'Cells');
  expect(offered(preview)).toEqual([]);
  expect(preview.rows.at(-1)?.doubt).toBe(doubt);
});

test.each([
  ['an unknown heading', 'Name | Height\nAna Ruiz | 15', 'unknownHeading'],
  ['a typed unknown heading', 'Name Height\nAna Ruiz 15', 'unknownHeading'],
  ['a retake', 'Name | Cells retake\nAna Ruiz | 15', 'unknownHeading'],
  ['a school year', 'Name | Grade\nAna Ruiz | 9\nBen Cole | 9', 'unknownHeading'],
  ['row numbers', '1 | Ana Ruiz\n2 | Ben Cole', 'unknownHeading'],
  [
    'two school years',
    'Name | Grade | Test\nAna Ruiz | 8 | 15\nBen Cole | 9 | 3',
    'unknownHeading',
  ],
  ['a range in the heading', 'Nombre | Nota (0-10)\nAna Ruiz | 8', 'otherMaximum'],
  ['a total over the students', 'Name | Cells\nTotal | 25\nAna Ruiz | 18', 'otherMaximum'],
  ['a neighbour of percents', 'Name | Cells | Quiz 1\nAna Ruiz | 15 | 75', 'mayBePercents'],
  ['seats', '12 | Ana Ruiz\n7 | Ben Cole', 'unknownHeading'],
  ['parts and their total', 'Name | A | B | Total\nAna Ruiz | 5 | 6 | 11', 'unknownHeading'],
  ['another assessment', 'Name | Quiz 1\nAna Ruiz | 15', 'otherAssessment'],
  [
    'another assessment’s title',
    'Results of Quiz 2, spring\nName | Score\nAna Ruiz | 15',
    'otherTitle',
  ],
  ['a title over the names', 'Quiz 2 | Score\nAna Ruiz | 15', 'otherTitle'],
  ['two columns of figures', 'Ana Ruiz | 1 | 2', 'severalColumns'],
  ['two tries', 'Name | Cells | Cells\nAna Ruiz | 1 | 2', 'severalColumns'],
  ['another maximum', 'Name | Score /10\nAna Ruiz | 8', 'otherMaximum'],
  ['another maximum in its row', 'Name | Cells\nMax | 25\nAna Ruiz | 18', 'otherMaximum'],
  [
    'another maximum under the students',
    'Name | Cells\nAna Ruiz | 18\nOut of | 25',
    'otherMaximum',
  ],
  ['another maximum in each cell', 'Ana Ruiz | 8/10', 'otherMaximum'],
  ['another maximum in a column', 'Name | Mark | Out of\nAna Ruiz | 8 | 10', 'otherMaximum'],
  [
    'another maximum in the title',
    'Cells (out of 25)\nName | Score\nAna Ruiz | 18',
    'otherMaximum',
  ],
  [
    'another maximum above the table',
    'Maximum: | 25\n\nNo | Name | Score\n1 | Ana Ruiz | 18',
    'otherMaximum',
  ],
  ['percents without their sign', 'Name | Cells\nAna Ruiz | 15\nBen Cole | 90', 'overMaximum'],
  ['fractions of one', 'Name | Cells\nAna Ruiz | 0.75\nBen Cole | 1', 'mayBePercents'],
  ['our own low percents', 'Student | Cells | Average\nAna Ruiz | 15.0 | 15.0', 'mayBePercents'],
  ['letters', 'Name | Cells\nAna Ruiz | A\nBen Cole | M\nKim | B', 'notScores'],
  [
    'another maximum before the scores',
    'Name | Max marks | Marks obtained\nAna Ruiz | 25 | 15',
    'otherMaximum',
  ],
  [
    'another total beside them',
    'Name | Score | Total\nAna Ruiz | 15 | 25\nBen Cole | 7 | 25',
    'otherMaximum',
  ],
  ['another maximum after a slash', 'Ana Ruiz | 15 | /25', 'otherMaximum'],
  [
    'another maximum behind the percents',
    'Ana Ruiz | 15 | 60%\nBen Cole | 7 | 28%',
    'otherMaximum',
  ],
  [
    'another total in the title',
    'Cells | Total marks: 25\nName | Score\nAna Ruiz | 15\nBen Cole | 7.5',
    'otherMaximum',
  ],
  [
    'another maximum among the titles',
    'Cells | Max: | 25\nName | Score\nAna Ruiz | 15\nBen Cole | 7.5',
    'otherMaximum',
  ],
  [
    'another maximum in the corner',
    'Cells /25 | Score\nAna Ruiz | 15\nBen Cole | 7.5',
    'otherMaximum',
  ],
  [
    'another maximum in a note',
    'Name | Score\nAna Ruiz | 15\nBen Cole | 7.5\n\nAll marks out of 25',
    'otherMaximum',
  ],
  [
    'another maximum beside the average',
    'Name | Cells\nAna Ruiz | 15\nBen Cole | 7.5\nOut of | 25\nAverage | 11',
    'otherMaximum',
  ],
  [
    'a score before its bonus',
    'Name | Score | Bonus | Total\nAna Ruiz | 13 | 2 | 15',
    'severalColumns',
  ],
  [
    'a title merged over unheaded parts',
    'Name | Cells | | \nAna Ruiz | 5 | 10 | 15',
    'severalColumns',
  ],
  ['rows about other work', 'Name | Title | Score\nAna Ruiz | Quiz 2 | 15', 'otherTitle'],
  [
    'a total of other work',
    'Name | Quiz 3 | Quiz 4 | Total /20\nAna Ruiz | 5 | 4 | 9',
    'otherTitle',
  ],
  [
    'a sheet of retakes',
    'Recuperación de Cells\nNombre | Nota\nAna Ruiz | 15\nBen Cole | 7.5',
    'otherTitle',
  ],
  ['a sheet of absences', 'Faltas de asistencia\nAna Ruiz | 15\nBen Cole | 7.5', 'otherTitle'],
  ['row numbers with a gap', 'Ana Ruiz | 1\nBen Cole | 2\nKim | 4', 'unknownHeading'],
  ['another maximum over the heading', ' | /10\nName | Cells\nAna Ruiz | 8', 'otherMaximum'],
  [
    'another maximum behind titled percents',
    'Name | Cells | Cells %\nAna Ruiz | 15 | 60\nBen Cole | 7 | 28',
    'otherMaximum',
  ],
  ['a sheet of percents', 'Results in percent\nName | Score\nAna Ruiz | 18', 'mayBePercents'],
  ['other work, unnumbered', 'Midterm exam\nName | Score\nAna Ruiz | 15', 'otherTitle'],
  ['other work, without headings', 'Examen de plantas\nAna Ruiz | 15\nKim | 3', 'otherTitle'],
  ['a list of ages', 'Ages of class 2B\nAna Ruiz | 15\nBen Cole | 14', 'otherTitle'],
  ['a scale in the title', 'Escala 0-10\nNombre | Nota\nAna Ruiz | 8', 'otherMaximum'],
  ['a scale in words', 'Scale: 1 to 10\nAna Ruiz | 8\nKim | 3', 'otherMaximum'],
  ['a bare number over the heading', ' | 25\nName | Cells\nAna Ruiz | 18', 'otherMaximum'],
  ['bare scores beside one fraction', 'Ana Ruiz | 15/25\nBen Cole | 18\nKim | 7', 'otherMaximum'],
  ['a retake in brackets', 'Name | Cells (retake)\nAna Ruiz | 15', 'unknownHeading'],
  ['a part in brackets', 'Name | Cells (part A)\nAna Ruiz | 15', 'unknownHeading'],
  ['two topics', 'Name | Cells (Plants) | Cells (Animals)\nKim | 5 | 6', 'unknownHeading'],
  ['two years in one class', 'Name | Grade\nAna Ruiz | 9\nBen Cole | 10', 'unknownHeading'],
])('asks about the column of %s', (_, text, doubt) => {
  const preview = previewOf(pasted(text), 'Cells');
  expect(offered(preview)).toEqual([]);
  expect(preview.columns.map((column) => column.doubt)).toContain(doubt);
});

describe.each(['Biology 2B', 'Biology'])('in %s, a namesake in another class', (name) => {
  const table = { ...biology, group: { ...biology.group, name } };
  const own = 'Ana Ruiz | 15\nBen Cole | 7';
  test.each([
    `Name | Score\n${own}\nClass 2C\nKim | 9`,
    `Class 2B\n${own}\n\n2º C\nKim | 9\nXia Wu | 4`,
    `Name | Score\nClass 2C\nXia Wu | 4\nKim | 9\nClass 2B\n${own}`,
    `Name | Score\nMorning class\n${own}\nAfternoon class\nXia Wu | 4\nKim | 9\nYan Li | 2`,
    `Name | Score\nXia Wu | 4\nKim | 9\nYan Li | 2\nMs Day's set\n${own}`,
  ])('is asked about: %j', (text) => {
    const preview = previewOf(pasted(text, table), 'Cells', table);
    expect(offered(preview, table)).toEqual(['Ana Ruiz, Cells: 15', 'Ben Cole, Cells: 7']);
    expect(preview.rows.find(({ label }) => label === 'Kim')?.doubt).toBe('otherTable');
  });
});
