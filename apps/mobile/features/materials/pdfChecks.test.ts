import { materialDetails, maxUploadBytes } from '@textbook/contract';
import { expect, it } from 'vitest';
import { refusalOf, titleFrom } from './pdfChecks';

const file = (text: string, size = text.length, name = 'Unit 3.2') => ({
  name,
  size,
  firstBytes: async (count: number) => Buffer.from(text).subarray(0, count),
});

it.each([
  ['a PDF', file('%PDF-1.7'), null],
  ['a PDF after a mailer’s preamble', file(`${' '.repeat(1000)}%PDF-1.4`), null],
  ['a PDF of exactly the limit', file('%PDF-1.7', maxUploadBytes), null],
  ['a PDF one byte over', file('%PDF-1.7', maxUploadBytes + 1), 'fileTooLarge'],
  ['an empty file', file(''), 'notPdf'],
  ['a Word document', file('PK\u0003\u0004'), 'notPdf'],
  [
    'a film, which no shrinking would help',
    file('ftypmp42', maxUploadBytes * 2, 'Trip.MP4'),
    'notPdf',
  ],
])('judges %s', async (_name, picked, refusal) => {
  expect(await refusalOf(picked)).toBe(refusal);
});

it.each([
  ['Cell_biology.PDF', 'Cell biology'],
  [' Unit 3.2  notes .pdf', 'Unit 3.2 notes'],
  ['cell-biology-notes.pdf', 'cell biology notes'],
  ['X-rays.pdf', 'X-rays'],
  ['quiz-2027-01-04.pdf', 'quiz-2027-01-04'],
  ['.pdf', '.pdf'],
  [`${'🧬'.repeat(130)}.pdf`, '🧬'.repeat(120)],
])('makes a valid title of %s', (name, title) => {
  expect(materialDetails.shape.title.parse(titleFrom(name))).toBe(title);
});
