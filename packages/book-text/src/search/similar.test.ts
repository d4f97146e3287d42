import { expect, test } from 'vitest';
import { SimilarTexts } from './similar';

const among = (...pairs) => {
  const texts = new SimilarTexts(pairs.map(([text, context = '']) => ({ text, context })));
  return (typed) => texts.like(typed).map(({ text }) => text);
};

const green = 'Why are leaves green?';
const respire = 'Do plants stop respiring while they photosynthesise?';
const goggles = 'Can I wear the goggles over my glasses?';
const english = among(
  [green, 'Chlorophyll reflects green light.'],
  [respire, 'No, they respire all the time, also at night.'],
  [goggles, 'Yes. The large pairs are in the blue tray.'],
  ['Is question 4 part of the homework?', 'No.'],
  ['When is the homework due?', 'On Monday.'],
);

test.each([
  ['what makes LEAVES so green', [green]],
  ['does a plant respire at night?', [respire]],
  ['glasses and goggles', [goggles]],
  ['can we wear gogg', [goggles]],
  ['do we have to do question 4', ['Is question 4 part of the homework?']],
  ['homework due when', ['When is the homework due?']],
  ['Why is the', []],
  ['Why is the sky blue?', []],
  ['monday', []],
  ['How tall do plants grow?', []],
  ['', []],
])('%j is like %j', (typed, expected) => expect(english(typed)).toEqual(expected));

test('the language is that of the texts, and accents do not matter', () => {
  const question = '¿Por qué las células necesitan energía?';
  const like = among([question, 'Para crecer y para que se dividan.'], ['¿Cuándo es el examen?']);
  expect(like('para que necesita energia una celula')).toEqual([question]);
  expect(like('por que es el')).toEqual([]);
});

test('a script without spaces is compared too', () => {
  expect(among(['为什么叶子是绿色的'], ['作业什么时候交'])('叶子为什么是绿色')).toEqual([
    '为什么叶子是绿色的',
  ]);
});
