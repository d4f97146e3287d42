import { firstCharacters, gradeRoutes, maxLength } from '@textbook/contract';
import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { en } from '../../../locales/en';
import { es } from '../../../locales/es';
import { createFormats } from '../../../locales/formats';
import { markMessage } from './markMessage';

const i18n = createInstance();
await i18n.init({ resources: { en, es }, interpolation: { escapeValue: false } });

const mark = { score: 7.5, maxScore: 20, status: null, late: true, comment: 'See {{me}}' };
const write = (language, contents) =>
  markMessage(
    contents,
    i18n.getFixedT(language, 'term'),
    createFormats(language, i18n.getFixedT(language)),
  );

test('a message gives the work, the mark and the comment', () => {
  expect(
    write('en', { subject: 'Cells · 2B', mark, corrects: false }).split('\n').slice(1),
  ).toEqual(['', 'Cells · 2B', '7.5 / 20 (37.5%) · Late', '', 'See {{me}}']);
});

test.each(
  ['en', 'es'].flatMap((language) => [
    [language, false],
    [language, true],
  ]),
)(
  'in %s, a lock screen shows the same for any mark, and the longest is taken (correction: %s)',
  (language, corrects) => {
    const long = (length) => '👍🏽'.repeat(length);
    const longest = { ...mark, score: 0, status: 'missing', comment: long(maxLength.gradeComment) };
    const body = write(language, {
      subject: long(maxLength.assessmentTitle + maxLength.groupName),
      mark: longest,
      corrects,
    });
    expect(firstCharacters(body, 80)).toBe(
      firstCharacters(write(language, { subject: 'A', mark, corrects }), 80),
    );
    const messages = [{ studentId: crypto.randomUUID(), mark: longest, body }];
    expect(gradeRoutes.sendMarks.body.safeParse({ messages }).success).toBe(true);
  },
);
