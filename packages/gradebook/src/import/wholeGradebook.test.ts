import { describe, expect, test } from 'vitest';
import { offered, pasted, previewOf } from '../testing/imports';

const onGradebook = (text: string) => offered(previewOf(pasted(text)));
const both = ['Ana Ruiz, Cells: 15', 'Ben Cole, Cells: 7.5'];

describe('imported into the gradebook', () => {
  const all = ['Ana Ruiz, Cells: 15', 'Ana Ruiz, Quiz 1: 3', 'Ben Cole, Cells: 7.5'];

  test.each([
    [
      'titles in other spellings',
      'Name | CELLS | quiz#01 | Total | %\nAna Ruiz | 15 | 3 | 18 | 45\nBen Cole | 7.5 | | 7.5 | 37.5',
    ],
    [
      'maxima and dates in rows',
      'Name | Cells | Quiz 1\nDate | 4 Jan | 5 Jan\nMax | 20 | 20\nWeight | 2 | 1\nAna Ruiz | 15 | 3\nBen Cole | 7.5 | -',
    ],
    [
      'maxima above the titles',
      'Out of | 20 | 20\nName | Cells | Quiz 1\nAna Ruiz | 15 | 3\nBen Cole | 7.5',
    ],
    [
      'maxima in the headings',
      'Name | Cells (20 pts) | Quiz 1/20\nAna Ruiz | 15 | 3\nBen Cole | 7.5',
    ],
    [
      'titles over maxima',
      ' | Cells | Quiz 1\nName | /20 | /20\nAna Ruiz | 15 | 3\nBen Cole | 7.5',
    ],
    ['maxima under titles', 'Name | Cells | Quiz 1\n | 20 | 20\nAna Ruiz | 15 | 3\nBen Cole | 7.5'],
    [
      'merged titles',
      ' | Cells | | Quiz 1 | \nName | Score | % | Score | %\nAna Ruiz | 15 | 75 | 3 | 15\nBen Cole | 7.5 | 37.5',
    ],
    [
      'merged titles beside the name',
      'Name | Cells | | Quiz 1 | \n | % | Mark | % | Mark\nAna Ruiz | 75 | 15 | 15 | 3\nBen Cole | 37.5 | 7.5',
    ],
    [
      'units over titles',
      ' | Unit 1 | Unit 2\nName | Cells | Quiz 1\nAna Ruiz | 15 | 3\nBen Cole | 7.5',
    ],
    [
      'percents under their titles',
      'Name | Cells (%) | Quiz 1 %\nAna Ruiz | 75 | 15\nBen Cole | 37.5',
    ],
    [
      'weights in the headings',
      'Name | Cells (30%) | Quiz 1 (70%)\nAna Ruiz | 15 | 3\nBen Cole | 7.5',
    ],
    [
      'dates in the headings',
      'Name | Cells (Jan 4) | Quiz 1 - 5 de ene\nAna Ruiz | 15 | 3\nBen Cole | 7.5',
    ],
    [
      'halves of names along the top',
      'Apellidos | Ruiz | Cole\nNombre | Ana | Ben\nCells | 15 | 7,5\nQuiz 1 | 3',
    ],
    ['students along the top', 'Biology\n,Max,Ana Ruiz,Ben Cole\nCells,20,15,7.5\nQuiz 1,20,3,'],
    [
      'Classroom',
      'Last Name,First Name,Email Address,Cells,Quiz 1\nDate,,,Jan 4,Jan 5\nPoints,,,20,20\nClass average,,,11.25,3\nRuiz,Ana,ana@school.test,15,3\nCole,Ben,ben@school.test,7.5,',
    ],
    [
      'Canvas',
      'Student,ID,Section,Cells (482),Quiz 1 (48214),Quizzes Current Points,Final Score\n,,,Manual Posting,,,\n    Points Possible,,,20.00,20.00,(read only),(read only)\n"Ruiz, Ana",1,Bio,15.00,3.00,18,45\n"Cole, Ben",2,Bio,7.50,N/A,7.5,37.5\n"Student, Test",3,Bio,1,1,2,5',
    ],
    [
      'Moodle in Spanish',
      'Nombre,Apellido(s),"Número de ID","Dirección de correo","Cuestionario: Cells (Real)","Cuestionario: Cells (Porcentaje)","Tarea: Quiz 1 (Real)","Total del curso (Real)"\nAna,Ruiz,,ana@school.test,"15,00","75,00 %","3,00","18,00"\nBen,Cole,,ben@school.test,"7,50","37,50 %",-,"7,50"',
    ],
    [
      'Blackboard',
      '"Last Name","First Name","Username","Cells [Total Pts: 20 Score]","Quiz 1 [Total Pts: 20 Score]"\nRuiz,Ana,ar1,15.00,3.00\nCole,Ben,bc1,7.50,',
    ],
    [
      'Gradescope',
      'Name,SID,Cells,Cells - Max Points,Quiz 1,Quiz 1 - Max Points\nAna Ruiz,1,15.0,20.0,3.0,20.0\nBen Cole,2,7.5,20.0,,20.0',
    ],
    [
      'Teams',
      'First Name,Last Name,Cells,Points,Feedback,Quiz 1,Points,Feedback\nAna,Ruiz,15,20,,3,20,\nBen,Cole,7.5,20,,,20,',
    ],
    [
      'a row for each mark',
      'Full Name,Assignments,Points,Max Points\nAna Ruiz,Cells,15,20\nAna Ruiz,Quiz 1,3,20\nBen Cole,Cells,7.5,20',
    ],
    [
      'days under the titles',
      'Name | Cells | Quiz 1\n | 4/1 | 5/1\nAna Ruiz | 15 | 3\nBen Cole | 7.5',
    ],
    [
      'days around the titles',
      'Name | 4/1 Cells | Quiz 1 (5 de enero)\nAna Ruiz | 15 | 3\nBen Cole | 7.5',
    ],
    [
      'topics under the titles',
      'Name | Cells | Quiz 1\n | Plants | Animals\nAna Ruiz | 15 | 3\nBen Cole | 7.5',
    ],
    [
      '"Name" alone under the titles',
      'Assessment | Cells | Quiz 1\nDate | 4/1/27 | 5/1/27\nMax | 20 | 20\nName\nAna Ruiz | 15 | 3\nBen Cole | 7.5',
    ],
    [
      'a date beside each mark',
      'Name | Cells | | Quiz 1 | \n | Date | Mark | Date | Mark\nAna Ruiz | 4 | 15 | 5 | 3\nBen Cole | 4 | 7.5',
    ],
    [
      'a maximum before each mark',
      'Name | Max | Cells | Max | Quiz 1 | Max | Quiz 2\nAna Ruiz | 20 | 15 | 20 | 3 | 25 | 9\nBen Cole | 20 | 7.5',
    ],
    [
      'one heading over both names',
      'Name | | Cells | Quiz 1\nRuiz | Ana | 15 | 3\nCole | Ben | 7.5',
    ],
    [
      'one heading over numbers and names',
      'Alumno | | Cells | Quiz 1\n1 | Ana Ruiz | 15 | 3\n2 | Ben Cole | 7.5',
    ],
    [
      'a corner that heads the titles',
      'Assessment | Ana Ruiz | Ben Cole\nCells | 15 | 7.5\nQuiz 1 | 3',
    ],
  ])('%s', (_, text) => expect(onGradebook(text)).toEqual(all));

  test('a sheet’s title says what its scores are of', () => {
    const table = 'No. | Name | Score\n1 | Ana Ruiz | 15\n2 | Ben Cole | 7.5';
    expect(onGradebook(`Biology 2B – Cells\n${table}`)).toEqual(both);
    expect(onGradebook(table)).toEqual([]);
  });

  test('headings that have slipped over the names place nothing', () => {
    expect(onGradebook('Cells | Quiz 1\nAna Ruiz | 15 | 3')).toEqual([]);
  });

  test('a part under a merged title is not the whole', () => {
    const text =
      'Name | Cells | | \n | Part A | Part B | Total\nAna Ruiz | 9 | 6 | 15\nBen Cole | 4 | 3.5 | 7.5';
    expect(onGradebook(text)).toEqual(both);
  });

  test('scores beside a second list are not the first list’s', () => {
    const text =
      'Name | Cells | Name | Quiz 1\nAna Ruiz | 15 | Ben Cole | 3\nBen Cole | 7.5 | Ana Ruiz | 4';
    expect(onGradebook(text)).toEqual(both);
  });

  test('comments go with their own assessment, and one about the term with none', () => {
    expect(onGradebook('Name | Cells | Comment | Quiz 1 | Comment\nKim | | a | | b')).toEqual([
      'Kim, Cells: a',
      'Kim, Quiz 1: b',
    ]);
    expect(onGradebook('Name | Cells | Quiz 1 | Cells comment\nKim | | | a')).toEqual([
      'Kim, Cells: a',
    ]);
    expect(onGradebook('Name | Cells | Quiz 1 | Comments\nKim | | | A good term')).toEqual([]);
  });

  test('offers to create the work that is missing, and nothing else', () => {
    const text =
      'Nº | Name | Age | Cells | HW 3 (/5) | Exam | Average | Attendance %\n1 | Kim | 14 | 1 | 2 | 3 | 2 | 90';
    const missing = previewOf(pasted(text)).columns.filter(({ isMissing }) => isMissing);
    expect(missing.map(({ proposal }) => proposal)).toEqual([
      { title: 'HW 3', kind: 'homework', maxScore: 5 },
      { title: 'Exam', kind: 'quiz' },
    ]);
  });
});
