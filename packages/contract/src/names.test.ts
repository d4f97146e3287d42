import { expect, test } from 'vitest';
import { findNamesakes, nameKey, nameOf } from './names';

test.each([
  ['case', 'Ana Díaz', 'ANA díaz'],
  ['case in Cyrillic', 'Иван Петров', 'иван петров'],
  ['spacing', 'Ana Díaz', 'Ana\u00a0 Dí az.'],
  ['accents', 'Łukasz Núñez', 'Lukasz Nunez'],
  ['composition', 'José', 'Jose\u0301'],
  ['invisible characters', 'Ana Díaz', 'A\u200bna\u3164Dí\u00adaz'],
  ['Cyrillic look-alikes', 'Ben Okafor', 'Вen Окаfоr'],
  ['Greek look-alikes', 'Ben Okafor', 'Βen Οkafοr'],
  ['styled letters', 'Ana', '𝐀ɴɑ'],
  ['Latin look-alikes', 'Ian Olmo', 'lan 0Irno'],
])('names that differ only in %s are one name', (_, name, twin) => {
  expect(nameKey(twin)).toBe(nameKey(name));
});

test('names that read differently stay apart', () => {
  const names = [
    'Ana',
    'Anna',
    'Lee Morgan',
    'Morgan Lee',
    'Иван',
    'Ивана',
    '李明',
    '李朋',
    '김민수',
  ];
  expect(new Set(names.map(nameKey)).size).toBe(names.length);
});

test('a name cannot be drawn backwards', () => {
  expect(nameOf({ displayName: '\u202ezaíD anA' })).toBe('zaíD anA');
});

test('a register name settles a clash, but a classmate cannot take the name behind it', () => {
  const ana = { displayName: 'Ana Díaz', registerName: 'Díaz Soto, Ana' };
  const ben = { displayName: 'Ana Díaz', registerName: 'Okafor, Ben' };
  const cai = { displayName: 'ana diaz' };
  expect([...findNamesakes([ana, ben])]).toEqual([]);
  expect([...findNamesakes([ana, ben, cai])]).toEqual([cai]);
});
