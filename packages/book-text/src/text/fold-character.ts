/** Letters and signs that Unicode's compatibility decomposition leaves alone. */
const PLAIN_FORMS: Record<string, string> = {
  ss: 'ß',
  oe: 'œ',
  ae: 'æ',
  th: 'þ',
  o: 'ø',
  l: 'ł',
  i: 'ıɨ',
  j: 'ȷ',
  d: 'đð',
  h: 'ħ',
  t: 'ŧ',
  σ: 'ς',
  δ: '∆',
  ا: 'ٱ',
  ي: 'ىی',
  ك: 'ک',
  "'": '‘’‚‛′‵ʼʻʹ`‹›׳',
  '"': '“”„‟«»״',
  '-': '‐‒–—―−⁃־',
  '/': '⁄∕',
  '*': '∗',
  '~': '∼〜',
  '|': '∣',
  '·': '⋅∙',
};

const plainForm = new Map(
  Object.entries(PLAIN_FORMS).flatMap(([plain, forms]) => [...forms].map((form) => [form, plain])),
);
// A font that draws a character and its radical with one glyph often names the radical.
const RADICALS = '⺠⻁⻄⻅⻆⻉⻋⻑⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻨⻩⻫⻬⻭⻮⻯⻰⻲';
const CHARACTERS = '民虎西见角贝车長长门青韦页风飞食马骨鬼鱼鸟麦黄斉齐歯齿竜龙亀';
[...RADICALS].forEach((radical, index) => plainForm.set(radical, CHARACTERS.charAt(index)));
for (const zero of [0x660, 0x6f0]) {
  for (let digit = 0; digit < 10; digit++) {
    plainForm.set(String.fromCharCode(zero + digit), String(digit));
  }
}

/**
 * Accents, and Hebrew and Arabic vowel marks. Other marks make another letter and stay: kana
 * voicing, Indic and Thai vowel signs, and the stroke that turns = into ≠.
 */
const ACCENTS = new RegExp(
  '[\\u0300-\\u0337\\u0339-\\u036f]|[\\u0483-\\u0489]|[\\u1ab0-\\u1aff]|[\\u1dc0-\\u1dff]|' +
    '[\\u20d0-\\u20ff]|[\\ufe00-\\ufe0f]|[\\ufe20-\\ufe2f]|[\\u{e0100}-\\u{e01ef}]|' +
    '(?=\\p{M})[\\u0591-\\u06ed]',
  'gu',
);
/** Controls, joiners, soft hyphens, the Arabic stretch, and accents that stand beside a letter. */
const IGNORED = /^[\p{Cc}\p{Cf}\u0640¨¯¸ˆˇ˘˙˚˛˜˝]/u;
/** Cyrillic letters in their own right, though Unicode spells them with an accent. */
const OWN_LETTERS = /^[йїў]/;

function fold(cluster: string): string {
  if (/^\s/.test(cluster)) return ' ';
  if (IGNORED.test(cluster)) return '';
  if (cluster === '´') return "'";
  const ownLetter = OWN_LETTERS.exec(cluster.toLowerCase().normalize('NFC'));
  if (ownLetter) return ownLetter[0];
  const bare = cluster.normalize('NFKD').toLowerCase().replace(ACCENTS, '').trim();
  return [...bare]
    .map((character) => plainForm.get(character) ?? character)
    .join('')
    .normalize('NFC');
}

// `normalize` is slow on Hermes, and a text has few distinct characters.
const known = new Map<string, string>();
const MAX_KNOWN = 20_000;

/** One character with its marks, as search compares it: none, one or several plain characters. */
export function foldCharacter(cluster: string): string {
  let folded = known.get(cluster);
  if (folded === undefined) {
    if (known.size >= MAX_KNOWN) known.clear();
    folded = fold(cluster);
    known.set(cluster, folded);
  }
  return folded;
}
