import { describe, expect, test } from 'vitest';
import { offered, pasted, previewOf } from '../testing/imports';

const onCells = (text: string) => offered(previewOf(pasted(text), 'Cells'));
const both = ['Ana Ruiz, Cells: 15', 'Ben Cole, Cells: 7.5'];

describe('pasted on one assessment', () => {
  test.each([
    ['names and scores', 'Ben Cole | 7,5\nAna Ruiz | 15'],
    ['other spellings', '\ufeffRUIZ, ANA | 15\n benny  | 7½'],
    ['last name first', 'Ruiz Ana | 15\nCole Ben | 7.5'],
    ['two name columns', 'Ruiz | Ana | 15\nCole | Ben | 7.5'],
    ['addresses', 'ana@school.test | 15\nBen@School.test | 7.5'],
    ['row numbers and remarks', '1 | Ana Ruiz | 15 | good\n2 | Ben Cole | 7.5 | "two\nlines"'],
    ['long ids', '5521 | Ana Ruiz | 15\n5533 | Ben Cole | 7.5'],
    ['scores before names', '15 | Ana Ruiz\n7.5 | Ben Cole'],
    ['points beside their percents', 'Ana Ruiz | 15 | 75%\nBen Cole | 7.5 | 37.5%'],
    [
      'mostly absences',
      'Name | Marks obtained\nAna Ruiz | 15\nBen Cole | 7.5\nKim | ill\nRyan Scott | ill\nJosé Núñez | ill',
    ],
    ['a sex column', 'Ana Ruiz | F | 15\nBen Cole | M | 7.5'],
    ['a class column first', '2B | Ana Ruiz | 15\n2B | Ben Cole | 7.5'],
    ['semicolons', 'Ana Ruiz;15\r\nBen Cole;7,5\r\n'],
    ['commas and quotes', '"Ruiz, Ana",15\nBen Cole,"7,5"'],
    ['a separator line', 'sep=;\nName;Score\nAna Ruiz;15\nBen Cole;7,5'],
    ['other separators in remarks', 'Ana Ruiz,15,good; neat\nBen Cole,7.5,a\tb\nKim,,'],
    ['typed lines', 'Ana Ruiz 15/20\n\nCole, Ben 7,5'],
    ['a typed list', '1. Ana Ruiz:15\n• Ben Cole = 7,5'],
    ['typed headings', 'Name Score\nAna Ruiz 15\nBen Cole 7.5'],
    ['a title and no headings', 'Biology 2B\nAna Ruiz | 15\nBen Cole | 7.5'],
    ...[
      'Marks',
      'Spring term 2027',
      'Class 2B',
      'Test results',
      'Cell test',
      'Escala 0-20',
      ' | 20',
      ' | 2027',
      ' | 1',
    ].map((title) => [
      `the title "${title}"`,
      `${title}\nName | Score\nAna Ruiz | 15\nBen Cole | 7.5`,
    ]),
    ['groups within the class', 'Name | Score\nGroup A\nAna Ruiz | 15\nGroup B\nBen Cole | 7.5'],
    ['one score with its maximum', 'Ana Ruiz | 15/20\nBen Cole | 7.5'],
    ['a topic after the title', 'Name | Cells (Plants)\nAna Ruiz | 15\nBen Cole | 7.5'],
    [
      'columns lined up by spaces, with blanks',
      'Name       Quiz 1   Cells\nAna Ruiz            15\nBen Cole   3        7.5\nKim        4',
    ],
    ['a stranger on top', 'Zed Adams | 3 | good\nAna Ruiz | 15\nBen Cole | 7.5'],
    [
      'title rows',
      'Hill School\nTeacher: | Ms Day\n\nNo. | Pupil | Mark\n1 | Ana Ruiz | 15\n2 | Ben Cole | 7.5',
    ],
    ['a pupil in the title', 'Class rep | Kim | 2\nName | Score\nAna Ruiz | 15\nBen Cole | 7.5'],
    ['an empty corner', ' | Quiz 1 | Cells\nAna Ruiz | 1 | 15\nBen Cole | 2 | 7.5'],
    ['an indented table', '\n\n | | Name | Score\n | | Ana Ruiz | 15\n | | Ben Cole | 7.5'],
    ['a maximum in the heading', 'Name | Score (out of 20)\nAna Ruiz | 15\nBen Cole | 7.5'],
    ['only a maximum', 'Name | /20\nAna Ruiz | 15\nBen Cole | 7.5'],
    [
      'scores and percents',
      'Name | % | Score | Grade\nAna Ruiz | 75 | 15 | B\nBen Cole | 37.5 | 7.5 | F',
    ],
    ['percents alone', 'Name | Percent\nAna Ruiz | 75\nBen Cole | 37,5'],
    ['a school year', 'Name | Grade | Score\nAna Ruiz | 9 | 15\nBen Cole | 10 | 7.5'],
    [
      'a summary',
      'Name | Score\nAna Ruiz | 15\nBen Cole | 7.5\nAverage | 11.25\nMax | 15\nMin | 7.5',
    ],
    ['a partner first', 'Partner | Name | Score\nKim | Ana Ruiz | 15\nJosé Núñez | Ben Cole | 7.5'],
    [
      'a partner between',
      'Name | Lab partner | Score\nAna Ruiz | Ben Cole | 15\nBen Cole | Ana Ruiz | 7.5',
    ],
    [
      'a parent’s address',
      'Name | Parent e-mail | Score\nAna Ruiz | jose@school.test | 15\nBen Cole | x@y.test | 7.5',
    ],
    [
      'addresses of another system',
      'Name | E-mail | Score\nAna Ruiz | ar@lms.test | 15\nBen Cole | bc@lms.test | 7.5',
    ],
    ['student numbers', 'Student no. | Score\n412 | 15\n00413 | 7.5'],
    ['ids alone', 'ID | Score\n412 | 15\n413 | 7.5'],
    ['Spanish headings', 'Nº;Apellidos;Nombre;Nota\n1;Ruiz;Ana;15\n2;Cole;Ben;7,5'],
    [
      'Spanish, in one column',
      'Alumno/a;Edad;Puntuación (sobre 20)\nRuiz, Ana;14;15\nCole, Ben;15;7,5',
    ],
    [
      'points and a mark out of ten',
      'Apellidos y nombre | Puntos | Nota\nRuiz Ana | 15 | 7,5\nCole Ben | 7,5 | 3,75',
    ],
    [
      'two last names',
      'Primer apellido | Segundo apellido | Nombre | Calificación\nRuiz | | Ana | 15\nCole | | Ben | 7,5',
    ],
    ['headings in a third language', 'Schüler | Cells\nAna Ruiz | 15\nBen Cole | 7,5'],
    [
      'a form’s replies',
      'Timestamp,Email Address,Score,2 + 2?\n1/4/2027 9:00,ana@school.test,15 / 20,4\n1/4/2027 9:01,ben@school.test,7.5 / 20,5',
    ],
    [
      'a Moodle quiz report',
      'Surname,First name,Email address,State,Time taken,Grade/20.00,Q. 1 /10.00\nRuiz,Ana,ana@school.test,Finished,5 mins,15.00,9.00\nCole,Ben,ben@school.test,Finished,6 mins,7.50,2.00\nOverall average,,,,,11.25,5.50',
    ],
    [
      'a Moodle worksheet',
      'Identifier,Full name,Status,Grade,Maximum Grade\nParticipant 1,Ana Ruiz,Submitted,15.00,20.00\nParticipant 2,Ben Cole,Submitted,7.50,20.00',
    ],
    [
      'a form’s total',
      'Name | Total points | 2 + 2? | Points - 2 + 2?\nAna Ruiz | 15 | 4 | 1\nBen Cole | 7.5 | 5 | 0',
    ],
    ['a page’s headings again', 'Name | Score\nAna Ruiz | 15\nName | Score\nBen Cole | 7.5'],
    [
      'a row for each mark',
      'Student | Assessment | Score\nAna Ruiz | Cells | 15\nKim | Quiz 1 | 3\nBen Cole | Cells | 7.5',
    ],
    ['students along the top', 'Name | Ana Ruiz | Ben Cole\nAge | 14 | 15\nScore | 15 | 7.5'],
    ['its title over the names', 'Cells | Score\nAna Ruiz | 15\nBen Cole | 7.5'],
    ['a title after the word for score', 'Name | Score: Cells\nAna Ruiz | 15\nBen Cole | 7.5'],
    ['an abbreviation', 'Nombre | Calif.\nAna Ruiz | 15\nBen Cole | 7.5'],
    ['numbered names', '1 Ana Ruiz | 15\n2.- Ben Cole | 7.5'],
    ['marks in words and with an apostrophe', "Ana Ruiz | 15 pts\nBen Cole | 7'5 sobre 20"],
    [
      'the points on offer, first',
      'Name | Points | Grade\nAna Ruiz | 20 | 15\nBen Cole | 20 | 7.5',
    ],
    [
      'the points on offer, last',
      'Name | Earned | Points\nAna Ruiz | 15 | 20\nBen Cole | 7.5 | 20',
    ],
    [
      'the total of unmarked parts',
      'Name | A | B | Total /20\nAna Ruiz | 10 | 5 | 15\nBen Cole | 5 | 2.5 | 7.5\nKim | | | 0',
    ],
    ['retakes below', 'Name | Score\nAna Ruiz | 15\nBen Cole | 7.5\n\nRetakes\nKim | 9'],
    [
      'new work below',
      'Name | Score\nAna Ruiz | 15\nBen Cole | 7.5\n\nQuiz 5\nName | Score\nKim | 9',
    ],
    [
      'a column of titles',
      'Alumno | Examen | Nota\nAna Ruiz | Cells | 15\nBen Cole | Cells | 7.5\nKim | Quiz 2 | 9',
    ],
    [
      'a reviewer first',
      'Reviewer | Author | Score\nKim | Ana Ruiz | 15\nJosé Núñez | Ben Cole | 7.5',
    ],
  ])('%s', (_, text) => expect(onCells(text)).toEqual(both));

  test.each([
    ['by their headings', 'Apellidos | Nombre | Nota\nScott | Ryan | 18\nRyan | Scott | 7'],
    ['by their commas', 'Scott, Ryan | 18\nRyan, Scott | 7'],
    ['as written', 'Ryan Scott | 18\nScott Ryan | 7'],
    [
      'by a heading that puts last names first',
      'Apellidos y nombre | Nota\nScott Ryan | 18\nRyan Scott | 7',
    ],
    ['like the other rows', 'Ruiz Ana | \nScott Ryan | 18\nRyan Scott | 7'],
    ['like the other rows, in two columns', 'Ruiz | Ana | \nScott | Ryan | 18\nRyan | Scott | 7'],
  ])('tells mirrored names apart %s', (_, text) => {
    expect(onCells(text)).toEqual(['Ryan Scott, Cells: 18', 'Scott Ryan, Cells: 7']);
  });

  test('a second table is not read under the first one’s headings', () => {
    const text =
      'Name | Score | Age\nAna Ruiz | 15 | 14\n\nName | Age | Score\nBen Cole | 15 | 7.5';
    expect(onCells(text)).toEqual(['Ana Ruiz, Cells: 15']);
    expect(onCells('Cells\nAna Ruiz | 15\nQuiz 1\nBen Cole | 3')).toEqual(['Ana Ruiz, Cells: 15']);
  });

  test('"Quiz" is the quiz that it was pasted on, and "Homework 3" is not', () => {
    const onQuiz = (text: string) => offered(previewOf(pasted(text), 'Quiz 1'));
    expect(onQuiz('Name | Quiz\nKim | 15')).toEqual(['Kim, Quiz 1: 15']);
    expect(onQuiz('Name | Quiz 1 (Plants)\nKim | 15')).toEqual(['Kim, Quiz 1: 15']);
    expect(onQuiz('Homework 3\nName | Score\nKim | 15')).toEqual([]);
  });

  test.each([
    'Full marks',
    'Total possible',
    'Maximum possible score',
    'Marked out of',
    'Máximo de puntos',
  ])('a row called "%s" gives the maximum', (label) => {
    expect(onCells(`Name | Cells\n${label} | 10\nKim | 8`)).toEqual([]);
    expect(onCells(`Name | Cells\n${label} | 20\nKim | 8`)).toEqual(['Kim, Cells: 8']);
  });

  test('a second list of the same students is not the next page', () => {
    const text = 'Name | Score\nAna Ruiz | 15\nKim | 4\n\nName | Score\nAna Ruiz | 3\nBen Cole | 7';
    expect(onCells(text)).toEqual(['Kim, Cells: 4']);
  });

  test('one slip among scores is refused alone', () => {
    const preview = previewOf(
      pasted('Ana Ruiz | 15\nBen Cole | 7.5\nKim | 150\nJosé Núñez | ill'),
      'Cells',
    );
    expect(offered(preview)).toEqual(both);
    expect(preview.rows.slice(2).map(({ outcomes }) => outcomes[1])).toMatchObject([
      { problem: 'outOfRange' },
      { problem: 'notANumber' },
    ]);
  });

  test('reads statuses, lateness and comments', () => {
    const text =
      'Nombre | Nota | Observaciones\nAna Ruiz | 15 tarde | Bien\nBen Cole | NE\nKim | exento\nJosé Núñez | -';
    expect(onCells(text)).toEqual([
      'Ana Ruiz, Cells: 15 L',
      'Ana Ruiz, Cells: Bien',
      'Ben Cole, Cells: NH',
      'Kim, Cells: EX',
    ]);
  });
});
