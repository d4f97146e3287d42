import { expect, test } from 'vitest';
import { aComment, aQuote } from '../../wall/testing/records';
import { WHOLE_PAGE } from '../stage/camera';
import { passageAt, passagesOf, pinsIn } from './askedPassages';

const line = (y) => [{ x: 0.1, y, w: 0.5, h: 0.02 }];
const asked = (id, y) => ({
  question: aComment({ id, quote: { ...aQuote('Cells'), rects: line(y) } }),
});

test('questions on the same words share a pin, and no pin covers another', () => {
  const passages = passagesOf([asked('a', 0.53), asked('b', 0.5), asked('c', 0.5)], 1, undefined);
  expect(passages.map(({ questions }) => questions.map(({ question }) => question.id))).toEqual([
    ['b', 'c'],
    ['a'],
  ]);

  const marks = [{ id: 'note', text: 'Exam!', rects: line(0.5) }];
  const margin = { passages, marks, size: { width: 390, height: 550 }, crop: WHOLE_PAGE };
  const pins = pinsIn(margin);
  const tops = pins.map(({ at }) => at.y * 550).sort((a, b) => a - b);
  for (const index of [1, 2]) expect(tops[index] - tops[index - 1]).toBeGreaterThan(20);
  expect(pins.map(({ at }) => passageAt(margin, at)?.id)).toEqual([undefined, 'b', 'a']);
  expect(passageAt(margin, { x: 0.3, y: 0.51 })).toBeUndefined();
});
