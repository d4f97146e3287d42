import { expect, test } from 'vitest';
import { withoutMessage } from './withoutMessage';

const everythingIn = (error: Error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

test('keeps the kind of an error and where it happened', () => {
  const report = withoutMessage(new TypeError('Ana Ruiz scored 4'));
  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('withoutMessage.test.ts');
});

test.each([
  new Error('Ana Ruiz scored 4'),
  new Error('Cannot send "meet me\n  at the gate, Ana Ruiz"'),
  new Error('Failed', { cause: 'Ana Ruiz' }),
  Object.assign(new Error('Failed'), { config: { data: 'Ana Ruiz' } }),
  'Ana Ruiz',
  { name: 'Ana Ruiz' },
])('holds nothing that a user wrote: %s', (thrown) => {
  expect(everythingIn(withoutMessage(thrown))).not.toContain('Ana');
});
