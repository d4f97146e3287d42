import { expect, test } from 'vitest';
import { byChapter, digestHtml, digestText, shadeOf } from './digest';

const note = (page: number, more: object) =>
  ({
    page,
    kind: 'highlight',
    color: null,
    rects: [],
    passage: null,
    text: null,
    ...more,
  }) as never;

const OUTLINE = [
  { title: 'Cells', page: 3, depth: 0 },
  { title: 'Plants', page: 8, depth: 0 },
  { title: 'Cells', page: 12, depth: 0 },
];

const digestOf = (title: string, notes: never[]) => ({
  title,
  chapters: byChapter(notes, OUTLINE),
  describe: ({ page }: { page: number }) => `Page ${page}`,
});

test('notes go under their chapters in the order of the book, and chapters of one name stay apart', () => {
  const notes = [
    note(12, { passage: 'Last' }),
    note(3, { passage: 'Low', rects: [{ y: 0.8 }], text: 'Why?\nAsk.' }),
    note(3, { passage: 'High', rects: [{ y: 0.1 }] }),
    note(1, { kind: 'note', text: 'Preface' }),
  ];
  expect(digestText(digestOf('Biology', notes)).split('\n\n')).toEqual([
    'Biology',
    'Page 1\nPreface',
    '== Cells ==',
    'Page 3\n“High”',
    'Page 3\n“Low”\nWhy?\nAsk.',
    '== Cells ==',
    'Page 12\n“Last”',
  ]);
});

test('a mark without a colour is filed by its kind, and a highlight as the yellow that it shows', () => {
  const marks = [{ color: 'pink', kind: 'underline' }, { kind: 'underline' }, { kind: 'note' }, {}];
  expect(marks.map((mark) => shadeOf(note(1, mark)))).toEqual([
    'pink',
    'underline',
    'note',
    'yellow',
  ]);
});

test('what was typed stays text in print', () => {
  const notes = [note(3, { passage: 'a < b & c', text: '</p><script>x()</script>' })];
  const html = digestHtml(digestOf('</title><img>', notes), 'en');
  expect(html).not.toMatch(/<script|<img/);
  expect(html).toContain('a &lt; b &amp; c');
});
