import { describe, expect, test } from 'vitest';
import { en } from './en';
import { es } from './es';

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholdersOf = (tree: object) =>
  Object.fromEntries(
    flatten(tree).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}|<\/?\w+>/g))].sort()]),
  );

describe.each(Object.keys(en))('%s', (namespace) => {
  test('Spanish has the keys and placeholders of English', () => {
    expect(placeholdersOf(es[namespace])).toEqual(placeholdersOf(en[namespace]));
  });

  test('no text is empty, and every singular has its plural', () => {
    const texts = [...flatten(en[namespace]), ...flatten(es[namespace])];
    const keys = texts.map(([key]) => key);
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
    expect(keys.filter((key) => !keys.includes(key.replace(/_one$/, '_other')))).toEqual([]);
  });
});
