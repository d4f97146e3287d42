import fc from 'fast-check';

const WORDS = [
  ...'the The thee a aa aaa leaf photo synthesis Größe ﬁre œuf İzmir ΟΔΟΣ ещё e\u0301te\u0301'.split(
    ' ',
  ),
  ...'赤黒木 ハッシュ 광합성 الضَّوْء किताब 🌱 𝑥 10 3.14 (see) it’s ¨ … - — a/b X-ray'.split(' '),
];
const GAPS = [' ', ' ', ' ', '\n', '-\n', '\u200a', ', ', '-', '—\n'];

/** The text of a page, thick with what makes matching hard. */
export const pageText = fc
  .array(fc.tuple(fc.constantFrom(...GAPS), fc.constantFrom(...WORDS)), {
    minLength: 1,
    maxLength: 16,
    size: 'max',
  })
  .map((pieces) => pieces.flat().slice(1).join(''));

export const seeded = { seed: 20270106, numRuns: 500 };
