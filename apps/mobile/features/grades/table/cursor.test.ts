import { expect, test } from 'vitest';
import { moveCursor } from './cursor';

test.each([
  [[1, 1], { key: 'Enter' }, [2, 1]],
  [[1, 1], { key: 'Enter', shiftKey: true }, [0, 1]],
  [[29, 1], { key: 'Enter' }, [29, 1]],
  [[1, 2], { key: 'Tab' }, [2, 0]],
  [[1, 0], { key: 'Tab', shiftKey: true }, [0, 2]],
  [[1, 0], { key: 'ArrowLeft' }, [1, 0]],
  [[1, 1], { key: 'PageDown' }, [11, 1]],
  [[1, 1], { key: 'End' }, [1, 2]],
  [[1, 1], { key: 'ArrowDown', metaKey: true }, [29, 1]],
  [[5, 1], { key: 'Home', ctrlKey: true }, [0, 0]],
])('from %j, %j goes to %j', ([row, column], key, to) => {
  expect(moveCursor({ row, column }, key, 30, 3)).toEqual({ row: to[0], column: to[1] });
});

test('Tab leaves the table at either end, and other keys are not its own', () => {
  expect(moveCursor({ row: 29, column: 2 }, { key: 'Tab' }, 30, 3)).toBeUndefined();
  expect(moveCursor({ row: 0, column: 0 }, { key: 'Tab', shiftKey: true }, 30, 3)).toBeUndefined();
  expect(moveCursor({ row: 0, column: 0 }, { key: '7' }, 30, 3)).toBeUndefined();
});
