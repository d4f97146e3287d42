import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aComment, aPost, aQuote } from './testing/records';
import { searchWall, snippetOf } from './wallSearch';

const titleOf = (id: string) => ({ book: 'The Living World' })[id];
const entries = [
  aPost({ id: 'quiz', body: 'The quiz on\nFotosíntesis is on Friday' }),
  aPost({ id: 'reading', body: 'Read this', materialIds: ['book', 'deleted'] }),
  aComment({ id: 'question', body: 'Why? (a+b)', quote: aQuote('Chlorophyll absorbs light') }),
];

test.each([
  ['FOTOSINTESIS', ['quiz'], 'Fotosíntesis'],
  ['  friday   quiz ', ['quiz'], 'Friday'],
  ['on fotosintesis', ['quiz'], 'on Fotosíntesis'],
  ['living world', ['reading'], 'Living World'],
  ['chlorophyll', ['question'], 'Chlorophyll'],
  ['(a+b)', ['question'], '(a+b)'],
])('finds %j', (query, ids, marked) => {
  const found = searchWall(entries, query, titleOf);
  expect(found.map(({ id }) => id)).toEqual(ids);
  const { text, start, end } = snippetOf(found[0], query, titleOf);
  expect(text.slice(start, end)).toBe(marked);
});

test.each(['quiz chlorophyll', '.*', '   ', '\u00ad'])('finds nothing for %j', (query) => {
  expect(searchWall(entries, query, titleOf)).toEqual([]);
});

test('finds a post by any of its words, in any order and case', () => {
  const chosenWords = fc
    .lorem({ maxCount: 30 })
    .chain((body) =>
      fc.tuple(fc.constant(body), fc.shuffledSubarray(body.split(' '), { minLength: 1 })),
    );
  fc.assert(
    fc.property(chosenWords, ([body, words]) => {
      const post = aPost({ body });
      const query = words.join(' ').toUpperCase();
      expect(searchWall([post], query, titleOf)).toEqual([post]);
      const { text, start, end } = snippetOf(post, query, titleOf);
      expect(text.slice(start, end)).toContain(words[0]);
    }),
    { seed: 1 },
  );
});
