import { expect, test } from 'vitest';
import { marksOf } from './marks';

const classes = (...names: string[]) =>
  names.map((name, at) => ({ id: `00${at}`, name, archived: false, joinedAt: `${at}` }));
const letters = (...names: string[]) =>
  Object.values(marksOf(classes(...names))).map((mark) => mark.letters);

test('the letters are those that tell a class from the user’s others', () => {
  expect(letters('Biology 2B', 'History 2B')).toEqual(['Bi', 'Hi']);
  expect(letters('Biology 2A', 'Biology 10B', 'Art')).toEqual(['2A', '10B', 'Ar']);
  expect(letters('Year 9 Maths', 'Year 10 Maths', 'Year 9 Physics')).toEqual(['Ma', '10', 'Ph']);
});

test('eight classes have eight colours, and a ninth changes none of them', () => {
  const colors = (names: string) =>
    Object.values(marksOf(classes(...names))).map(({ color }) => color);
  expect(new Set(colors('abcdefgh')).size).toBe(8);
  expect(colors('abcdefghi').slice(0, 8)).toEqual(colors('abcdefgh'));
});
