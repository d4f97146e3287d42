import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findInText, foldQuery, snippetAround } from '..';
import { pageText, seeded } from '../testing/arbitraries';

const found = (text, query, options?) =>
  findInText(text, query, options).map(({ start, end }) => text.slice(start, end));

describe('folding', () => {
  test.each([
    ['Straße', 'STRASSE'],
    ['STRAẞE', 'strasse'],
    ['cœur', 'coeur'],
    ['Ærø', 'aero'],
    ['Łódź', 'lodz'],
    ['ışık', 'ISIK'],
    ['İstanbul', 'istanbul'],
    ['οδός', 'ΟΔΟΣ'],
    ['ещё', 'ЕЩЕ'],
    ['Việt', 'viet'],
    ['cafe\u0301', 'café'],
    ['الضَّوْءُ', 'الضوء'],
    ['أحـــمد', 'احمد'],
    ['ﻻ', 'لا'],
    ['٢٥', '25'],
    ['בְּרֵאשִׁית', 'בראשית'],
    ['oﬃce', 'office'],
    ['ＤＮＡ１', 'dna1'],
    ['ｶﾞｽ', 'ガス'],
    ['か\u3099', 'が'],
    ['⻑⼤', '長大'],
    ['“it’s”', '"it\'s"'],
    ['1990–95', '1990-95'],
    ['CO₂', 'co2'],
    ['5\u00a0µm', '5 μm'],
    ['𝑥𝑦', 'xy'],
    ['Mu¨nchen', 'munchen'],
    ['soft\u00adware', 'software'],
    ['한글'.normalize('NFD'), '한글'],
  ])('%s and %s find each other', (one, other) => {
    expect(found(`« ${one} »`, other)).toEqual([one]);
    expect(found(`« ${other} »`, one)).toEqual([other]);
  });

  test.each([
    ['バッシュ', 'ハッシュ'],
    ['がき', 'かき'],
    ['किताब', 'कताब'],
    ['ไม้', 'ไม่'],
    ['мой', 'мои'],
    ['a≠b', 'a=b'],
    ['top-heavy', 'ph'],
    ['re-cover', 'recover'],
    ['the rapist', 'therapist'],
  ])('%s and %s stay apart', (one, other) => {
    expect([...found(one, other), ...found(other, one)]).toEqual([]);
  });

  test('a query is text, never a pattern', () => {
    expect(found('a.c abc 100% (x) \\d', 'a.c')).toEqual(['a.c']);
    expect(found('100 1000 100%', '100%')).toEqual(['100%']);
    expect(found('[a] (b', ' (b')).toEqual(['(b']);
    expect(found('any text', ' \u0301 ')).toEqual([]);
  });

  test('a folded query folds to itself', () => {
    fc.assert(
      fc.property(pageText, (text) => {
        expect(foldQuery(foldQuery(text))).toBe(foldQuery(text));
      }),
      seeded,
    );
  });
});

describe('line ends', () => {
  test.each([
    ['carbon\ndioxide', ' carbon   dioxide '],
    ['photo-\nsynthesis', 'photosynthesis'],
    ['photo\u00ad\nsynthesis', 'photosynthesis'],
    ['naï‐\nveté', 'naivete'],
    ['breadth-\nfirst', 'breadth-first'],
    ['breadth-\nfirst', 'breadth first'],
    ['pre-\nand post-war', 'pre- and post-war'],
    ['state-of-\nthe-art photo-\ngraphs', 'state-of-the-art photographs'],
    ['1990–\n1995', '1990-1995'],
    ['wait—\nnow', 'wait—now'],
    ['and/\nor', 'and/or'],
    ['赤黒\n木', '赤黒木'],
    ['2-4 木と\nAVL 木', '2-4木とavl木'],
    ['광합\n성', '광합성'],
    ['식물이\n빛을', '식물이 빛을'],
    ['log\u200an', 'log n'],
    ['p\u200ar\u200aint', 'print'],
  ])('%j is found by %j', (text, query) => {
    expect(found(`. ${text} .`, query)).toEqual([text]);
  });

  test.each([
    ['10-\n20', '1020'],
    ['a -\nb', 'ab'],
    ['carbon\ndioxide', 'carbondioxide'],
  ])('%j is not found by %j', (text, query) => {
    expect(found(text, query)).toEqual([]);
  });

  test('broken and unbroken matches come once each, in order', () => {
    expect(found('non-\nnormal, Non-normal, non-\nNormal', 'non-normal')).toEqual([
      'non-\nnormal',
      'Non-normal',
      'non-\nNormal',
    ]);
  });
});

describe('spacing', () => {
  test.each([
    ['37 °C', '37°C'],
    ['37° C', '37 °C'],
    ['10 ml', '10ml'],
    ['Figure 9.4', 'figure9.4'],
    ['x = -1', 'x=-1'],
    ['a - b', 'a-b'],
    ['f (x, y)', 'f(x,y)'],
    ['não-linear', 'nao linear'],
    ['Gauss–Seidel', 'gauss seidel'],
    ['a b', 'a-b'],
    ['COVID-19', 'covid 19'],
  ])('%j and %j find each other', (one, other) => {
    expect(found(`so ${one} too`, other)).toEqual([one]);
    expect(found(`so ${other} too`, one)).toEqual([other]);
  });

  test.each([
    ['1 0', '10'],
    ['x = 1', 'x = -1'],
    ['x1', 'x-1'],
    ['5 3', '5 - 3'],
    ['9 4', '9.4'],
  ])('%j is not found by %j', (text, query) => {
    expect(found(text, query)).toEqual([]);
  });

  test('any stretch of a text is found in it', () => {
    const text = fc.string({ unit: fc.constantFrom(...'ab1- .='), maxLength: 20 });
    fc.assert(
      fc.property(text, text, text, (before, query, after) => {
        fc.pre(query.trim() !== '');
        expect(found(before + query + after, query)).not.toEqual([]);
      }),
      seeded,
    );
  });
});

test('whole words', () => {
  const whole = { wholeWord: true };
  expect(findInText('other the-\nory (the) thé', 'the', whole)).toEqual([
    { start: 16, end: 19 },
    { start: 21, end: 24 },
  ]);
  expect(found('клетка клетками', 'клетка', whole)).toHaveLength(1);
  expect(found('これは赤黒木です', '赤黒木', whole)).toEqual(['赤黒木']);
  expect(found('식물이\n빛을', '빛을', whole)).toEqual(['빛을']);
  expect(found('aaa aa', 'aa', whole)).toHaveLength(1);
});

describe('snippets', () => {
  function marked(text, query) {
    const { text: line, start, end } = snippetAround(text, findInText(text, query)[0], query);
    return `${line.slice(0, start)}[${line.slice(start, end)}]${line.slice(end)}`;
  }

  test.each([
    ['Die\nGröße der\nZelle', 'grosse', 'Die [Größe] der Zelle'],
    ['by photo-\nsynthesis in', 'photosynthesis', 'by [photosynthesis] in'],
    ['by photo-\nsynthesis in', 'synthesis', 'by photo[synthesis] in'],
    ['a breadth-\nfirst walk', 'breadth-first', 'a [breadth-first] walk'],
    ['well-known or well-\nknown', 'or', 'well-known [or] well-known'],
    ['an anti-\nDarwin view', 'view', 'an anti-Darwin [view]'],
    ['これは赤\n黒木\nです', '赤黒木', 'これは[赤黒木]です'],
  ])('%j searched for %j', (text, query, snippet) => {
    expect(marked(text, query)).toBe(snippet);
  });

  test('long context is cut between words', () => {
    const snippet = marked(`${'before '.repeat(20)}match${' after'.repeat(30)}`, 'match');
    expect(snippet).toMatch(/^…(before ){3,6}\[match\]( after){8,14}…$/);
  });

  test('no character is cut in half', () => {
    expect(marked(`x${'🌱'.repeat(60)}.ab.${'🌱'.repeat(60)}`, 'ab').isWellFormed()).toBe(true);
  });
});
