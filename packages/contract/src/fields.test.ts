import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  annotation,
  countCharacters,
  describeProblem,
  fields,
  firstCharacters,
  routes,
  slotDetails,
} from './index';

const complaint = (schema, value) =>
  describeProblem(schema.safeParse(value).error.issues[0].message);

describe('typed input', () => {
  test('an e-mail address ignores case and stray spaces', () => {
    expect(fields.email.parse('  Ana.Diaz@School.ORG\u00a0')).toBe('ana.diaz@school.org');
    expect(complaint(fields.email, 'ana@school')).toMatch(/^Enter an e-mail address/);
  });

  test.each(['k7qx3m', ' K7Q X3M ', 'k7q-x3m', 'Ｋ７ＱＸ３Ｍ', '\u200bK7QX3M\n'])(
    'the join code %j is K7QX3M',
    (code) => expect(routes.joinGroup.body.parse({ code })).toEqual({ code: 'K7QX3M' }),
  );

  test('a line loses stray white space, and text keeps its line breaks', () => {
    expect(fields.line(20).parse(' Biology \t 2B\n')).toBe('Biology 2B');
    expect(fields.text(20).parse(' one\r\ntwo\0\ud83d ')).toBe('one\ntwo');
    expect(complaint(fields.line(20), '   ')).toBe('This is required');
  });

  test('a password is the same however its accents are spelt', () => {
    expect(fields.newPassword.parse('cafe\u0301 noir ')).toBe('caf\u00e9 noir ');
    expect(complaint(fields.newPassword, 'seven77')).toBe('Use at least 8 characters');
  });

  test('instants are brought to UTC with milliseconds', () => {
    expect(fields.instant.parse('2027-01-06T10:00:00+01:00')).toBe('2027-01-06T09:00:00.000Z');
    expect(fields.instant.safeParse('yesterday').success).toBe(false);
  });

  test.each([
    '\u200b',
    '\u200d\u200c',
    ' \u2060\ufeff\n',
    '\u3164',
    '\u2800',
    '\u202e\u00ad\ufe0f',
    '\u0007',
    '\u{e0061}',
  ])('the invisible text %j counts as empty', (typed) => {
    expect(complaint(fields.line(60), typed)).toBe('This is required');
    expect(complaint(fields.text(60), typed)).toBe('This is required');
    expect(fields.optionalText(60).parse(typed)).toBe('');
  });

  test.each(['می\u200cخواهم', 'അവന്\u200d', '❤\ufe0f', '👩\u200d🔬', '.'])(
    '%j keeps its joiners',
    (typed) => expect(fields.line(60).parse(typed)).toBe(typed),
  );

  test.each(['0027-01-06', '0202-01-06', '9999-01-06'])('the date %s is refused', (day) => {
    const assessment = { kind: 'quiz', title: 'Cells', maxScore: 20, date: day };
    const post = { body: 'Hi', groupIds: [crypto.randomUUID()], scheduledFor: `${day}T08:00:00Z` };
    expect(complaint(routes.createAssessment.body, assessment)).toMatch(/^Check the year/);
    expect(complaint(routes.updateAssessment.body, assessment)).toMatch(/^Check the year/);
    expect(complaint(routes.createPost.body, post)).toMatch(/^Check the year/);
    expect(complaint(routes.updatePost.body, post)).toMatch(/^Check the year/);
  });

  test('a slot must end after it starts', () => {
    const slot = { weekday: 1, start: '10:00', end: '09:00', subject: 'Maths' };
    expect(complaint(slotDetails, slot)).toBe('End must be after start');
  });

  test('every score of two decimals is accepted, and a third decimal is not', () => {
    const { body } = routes.putGrade;
    fc.assert(
      fc.property(fc.nat(10_000_000), (cents) => body.safeParse({ score: cents / 100 }).success),
      { seed: 1 },
    );
    expect(complaint(body, { score: 1.005 })).toBe('Use at most two decimals');
  });
});

describe('characters', () => {
  const family = '👨‍👩‍👧‍👦';

  test('limits count what people see', () => {
    expect(fields.line(3).safeParse(family.repeat(3)).success).toBe(true);
    expect(complaint(fields.line(3), family.repeat(4))).toBe('Use at most 3 characters');
    expect(fields.line(3).safeParse('e' + '\u0301'.repeat(100)).success).toBe(false);
  });

  test.each(['प्रकाश संश्लेषण की प्रक्रिया ', 'क्षि', '光', '🌱', '👍🏽', '🇪🇸', `Look! ${family}`])(
    '4,000 characters of %j fit',
    (words) => {
      const text = firstCharacters(words.repeat(4000), 4000);
      expect(fields.text(4000).parse(text)).toBe(text.trim());
    },
  );

  test('4,000 family emoji take too much room', () => {
    expect(complaint(fields.text(4000), family.repeat(4000))).toMatch(/^This takes too much room/);
  });

  test('a record that was stored under laxer rules still opens', () => {
    const id = crypto.randomUUID();
    const held = {
      id,
      userId: id,
      updatedAt: '2027-01-04T08:00:00.000Z',
      stamp: '',
      deleted: false,
    };
    const note = { materialId: id, page: 1, kind: 'note', text: family.repeat(2000) };
    expect(annotation.parse({ ...held, ...note })).toMatchObject(note);
    const quiz = { groupId: id, kind: 'quiz', title: '\u200b', date: '0027-01-06', maxScore: 20 };
    expect(routes.createAssessment.reply.parse({ ...held, ...quiz })).toMatchObject(quiz);
  });

  test('cutting keeps whole characters', () => {
    const characters = fc.array(fc.constantFrom('a', 'e\u0301', family, '🇪🇸', '한', '👍🏽'));
    fc.assert(
      fc.property(characters, fc.nat(12), (parts, count) => {
        expect(countCharacters(parts.join(''))).toBe(parts.length);
        expect(firstCharacters(parts.join(''), count)).toBe(parts.slice(0, count).join(''));
      }),
      { seed: 1 },
    );
  });
});
